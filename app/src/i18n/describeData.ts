import type { RestoreSummary } from '../commands/backup';
import type { Snapshot } from '../snapshots/rotation';
import { joinPhrases } from './describe';
import type { Words } from './words';

/** A sentence for each kind of change, and so none when there is nothing to restore. */
export function describeRestore({ t }: Words, summary: RestoreSummary): string[] {
  return [
    ...(['addedHabits', 'updatedHabits', 'days', 'changedDays'] as const)
      .filter((kind) => summary[kind] > 0)
      .map((kind) => t(`backup.${kind}`, { count: summary[kind] })),
    ...(summary.settings ? [t('backup.settings')] : []),
  ];
}

/** "4 habits · 312 days" */
export function describeContents({ t }: Words, { habits, marks }: Snapshot): string {
  return joinPhrases(
    t('importing.habits', { count: habits }),
    t('importing.days', { count: marks }),
  );
}

/** "21 Jan 2027, 09:30" */
export function describeTaken({ t, format }: Words, { day, minute }: Snapshot): string {
  return t('snapshots.when', { date: format.date(day, 'dated'), time: format.time(minute) });
}
