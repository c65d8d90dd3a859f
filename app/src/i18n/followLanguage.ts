import { SETTINGS } from '../commands/settings';
import type { Ports } from '../ports';
import type { Store } from '../store/store';
import { variable } from '../store/watched';
import { wordsFor } from './words';

/** The words in use, following Settings and, since Android restarts no app for it, the device. */
export async function followLanguage({ locale, active }: Ports, store: Store) {
  const settings = store.slot(SETTINGS);
  const wanted = () =>
    JSON.stringify([settings.get().language, locale.tags(), locale.uses24HourClock()]);
  const load = () => wordsFor(locale, settings.get().language);
  let loaded = wanted();
  const words = variable(await load());

  async function follow() {
    const target = wanted();
    if (target === loaded) return;
    const next = await load();
    if (target !== wanted()) return;
    loaded = target;
    words.set(next);
  }

  const stops = [settings.subscribe(follow), active.subscribe(follow)];
  return { words, stop: () => stops.forEach((stop) => stop()) };
}
