import type { Watched } from './watched';

/** Worked out when it is read, and again only after one of its sources has changed. */
export function derived<Value>(sources: Watched<unknown>[], compute: () => Value): Watched<Value> {
  let known: { from: unknown[]; value: Value } | undefined;
  return {
    get() {
      const from = sources.map(({ get }) => get());
      if (!known?.from.every((it, index) => it === from[index])) known = { from, value: compute() };
      return known.value;
    },
    subscribe(listener) {
      const stops = sources.map(({ subscribe }) => subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },
  };
}
