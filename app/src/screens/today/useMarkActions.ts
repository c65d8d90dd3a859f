import {
  closureOf,
  decideMark,
  HOLD,
  isBreakGoal,
  ruleOn,
  TAP,
  type Day,
  type MarkAction,
} from '@crews/core';
import type { AccessibilityProps } from 'react-native';
import { useMarking } from '../../hooks/useMarking';
import { useWords } from '../../hooks/useWords';
import { entryOn, type Tracked } from '../../store/tracked';

const DONE: MarkAction = { type: 'choose', status: 'full' };

/** What a screen reader offers by name on a habit, in place of the tap and the hold. */
export function useMarkActions(tracked: Tracked, day: Day, today: Day): AccessibilityProps {
  const { t } = useWords();
  const { mark } = useMarking();
  const { habit } = tracked;
  const goal = ruleOn(habit.goals, day);

  function offered() {
    if (closureOf(habit, day, today)) return [];
    if (!isBreakGoal(goal)) {
      return [
        { name: 'done', label: t('status.full'), action: DONE },
        { name: 'minimum', label: t('status.minimum'), action: HOLD },
      ];
    }
    const keeps = decideMark(goal, entryOn(tracked, day), TAP).status === 'full';
    return keeps ? [{ name: 'kept', label: t('breakOutcome.full'), action: TAP }] : [];
  }

  const actions = offered();
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction({ nativeEvent }) {
      const chosen = actions.find(({ name }) => name === nativeEvent.actionName);
      if (chosen) void mark(habit, day, chosen.action);
    },
  };
}
