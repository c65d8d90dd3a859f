/** iOS's widget sizes on its smallest phone, in points. Android tells the size of each widget. */
export const FAMILIES = {
  systemSmall: { width: 148, height: 148 },
  systemMedium: { width: 321, height: 148 },
  systemLarge: { width: 321, height: 324 },
  accessoryCircular: { width: 68, height: 68 },
  accessoryRectangular: { width: 153, height: 68 },
  accessoryInline: { width: 225, height: 26 },
};

export type Family = keyof typeof FAMILIES;

/** A `nativeName` names a Swift type and a Java class. Changing one empties the placed widgets. */
export const WIDGETS = {
  today: { nativeName: 'TodayWidget', families: ['systemSmall', 'systemMedium', 'systemLarge'] },
  month: { nativeName: 'MonthWidget', families: ['systemSmall', 'systemMedium', 'systemLarge'] },
  crew: { nativeName: 'CrewWidget', families: ['systemSmall', 'systemMedium', 'systemLarge'] },
  year: { nativeName: 'YearWidget', families: ['systemMedium', 'systemLarge'] },
  streak: {
    nativeName: 'StreakWidget',
    families: ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'],
  },
} satisfies Record<string, { nativeName: string; families: Family[] }>;

export type WidgetName = keyof typeof WIDGETS;

export const HOME_SCREEN_WIDGETS = ['today', 'month', 'crew', 'year'] as const;
export const ALL_WIDGETS = [...HOME_SCREEN_WIDGETS, 'streak'] as const;
