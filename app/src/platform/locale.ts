import { WEEKDAYS } from '@crews/core';
import { getCalendars } from 'expo-localization';
import { getLocales, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale } from '../ports';

export const locale: DeviceLocale = {
  tags: () => getLocales().map(({ languageTag }) => languageTag),
  // react-native-localize does not know the week's first day. Expo counts it from Sunday as 1.
  weekStart: () => WEEKDAYS.at((getCalendars()[0].firstWeekday ?? 2) - 2) ?? 1,
  uses24HourClock,
};
