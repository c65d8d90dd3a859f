import type { Phone } from '../phone';

/** All that is due when the app wakes with no screen up. Time is short, so the quickest is first. */
export async function catchUp({ widgets, crews, photos, push }: Phone): Promise<void> {
  // A widget's taps become marks here, which the round then sends. Should drawing fail, it still runs.
  await Promise.allSettled([widgets.refresh(), push.dismissForeign()]);
  await crews.sync('crews', 'boards');
  await photos.refresh();
  await Promise.all([widgets.refresh(), photos.uploads.resume()]);
}
