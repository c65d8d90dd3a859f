import type { CountGoal, HabitColor, Unit } from '@crews/core';
import type { Words } from '../../i18n/words';

export const SUGGESTIONS = ['read', 'walk', 'water', 'meditate'] as const;
export type SuggestionName = (typeof SUGGESTIONS)[number];

function count(unit: Unit, target: number, minimum: number): CountGoal {
  return { type: 'count', unit, unitName: '', target, minimum, step: null };
}

export function suggestionOf(
  { t }: Words,
  suggestion: SuggestionName,
): { name: string; color: HabitColor; goal: CountGoal } {
  const name = t(`suggestions.${suggestion}`);
  switch (suggestion) {
    case 'read':
      return { name, color: 'coral', goal: count('pages', 20, 1) };
    case 'walk':
      return { name, color: 'teal', goal: count('steps', 8000, 2000) };
    case 'water':
      return {
        name,
        color: 'sky',
        goal: { ...count('custom', 8, 3), unitName: t('suggestions.glasses'), step: 1 },
      };
    case 'meditate':
      return { name, color: 'violet', goal: count('minutes', 10, 2) };
  }
}
