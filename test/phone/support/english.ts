import { wordsOf } from '@crews/app/src/i18n/words';
import { texts } from '@crews/app/src/i18n/locales/en';

/** English, on a device with this locale. */
export const wordsIn = (tag) =>
  wordsOf('en', texts, { tags: () => [tag], uses24HourClock: () => true });
