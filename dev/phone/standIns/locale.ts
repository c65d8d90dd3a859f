import { locale as real } from '@crews/app/src/platform/locale';
import type { DeviceLocale } from '@crews/app/src/ports';
import { WEEKDAYS } from '@crews/core';

type LocaleWithWeek = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** The real adapter, except for the week's first day, which Expo cannot tell in a browser. */
export const locale: DeviceLocale = {
  ...real,
  weekStart() {
    const week = (new Intl.Locale(navigator.language) as LocaleWithWeek).getWeekInfo?.();
    return WEEKDAYS.find((day) => day === week?.firstDay) ?? 1;
  },
};
