import type { ImportFormat } from '@crews/core/import/index';
import type { Words } from '../../i18n/words';

/** Names are the same in every language. */
const NAMES = {
  loop: 'Loop Habit Tracker',
  habitBull: 'HabitBull',
  habitKit: 'HabitKit',
  streaks: 'Streaks',
  tableHabit: 'Table Habit',
  habo: 'Habo',
  beaver: 'Beaver Habits',
  habitica: 'Habitica',
  spreadsheet: null,
};

type Source = keyof typeof NAMES;

export const SOURCES = Object.keys(NAMES) as Source[];

export function sourceOf(format: ImportFormat): Source {
  if (format === 'loopBackup' || format === 'loopZip' || format === 'loopCheckmarks') return 'loop';
  return format === 'crewsCsv' ? 'spreadsheet' : format;
}

export function describeSource({ t }: Words, source: Source): string {
  return NAMES[source] ?? t('importing.spreadsheet');
}
