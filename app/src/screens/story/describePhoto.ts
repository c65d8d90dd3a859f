import { DAY_MS, HOUR_MS, localTime } from '@crews/contract';
import type { Words } from '../../i18n/words';
import type { ShownPhoto } from '../../photos/shown';

export function describePhoto({ t }: Words, { own, seen, author }: ShownPhoto): string {
  if (own) return t('photos.yours');
  return t(seen ? 'widgets.crew.photo' : 'widgets.crew.newPhoto', { name: author.name });
}

/** On the viewer's clock: "06:42" for a day, and "19 Jan" after that. */
export function describeWhen({ format }: Words, at: number, now: number, timeZone: string): string {
  const { day, minute } = localTime(at, timeZone);
  return now - at < DAY_MS ? format.time(minute) : format.date(day, 'short');
}

/** "gone in 7 days" */
export function describeTimeLeft({ t }: Words, leftMs: number): string {
  return leftMs < DAY_MS
    ? t('story.goneInHours', { count: Math.max(1, Math.round(leftMs / HOUR_MS)) })
    : t('story.goneInDays', { count: Math.round(leftMs / DAY_MS) });
}
