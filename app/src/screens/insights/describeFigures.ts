import type { Habit } from '@crews/core';
import type { Rate } from '@crews/core/insights/tally';
import type { Words } from '../../i18n/words';

/** One shows up for a habit, or keeps off it. */
export function voiceOf({ kind }: Habit): 'build' | 'break' {
  return kind === 'break' ? 'break' : 'build';
}

/** "18 of 20 days" */
export function describeRate({ t }: Words, { done, of }: Rate): string {
  return of === 0 ? t('insights.nothingDue') : t('insights.rate', { done, count: of });
}

/** "90%" */
export function describePercent({ t }: Words, { percent }: Rate): string {
  return percent === null ? '–' : t('insights.percent', { percent });
}
