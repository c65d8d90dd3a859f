/** A value that changes. `get` returns the same object until it does. */
export interface Watched<Value> {
  get: () => Value;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}

export interface Variable<Value> extends Watched<Value> {
  set: (value: Value) => void;
}

/** For state that ends with the process. What must outlive it goes in the store. */
export function variable<Value>(initial: Value): Variable<Value> {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      if (Object.is(value, current)) return;
      current = value;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
