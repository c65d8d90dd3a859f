import { locale as real } from '@crews/app/src/platform/locale';
import type { DeviceLocale } from '@crews/app/src/ports';
import type { Weekday } from '@crews/core';

type LocaleWithWeek = Intl.Locale & { getWeekInfo?: () => { firstDay: Weekday } };

/** The real adapter, except for the week's first day, which Expo cannot tell in a browser. */
export const locale: DeviceLocale = {
  ...real,
  weekStart: () =>
    (new Intl.Locale(navigator.language) as LocaleWithWeek).getWeekInfo?.().firstDay ?? 1,
};
