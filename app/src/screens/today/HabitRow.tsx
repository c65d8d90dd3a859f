import type { Day } from '@crews/core';
import { memo } from 'react';
import { useTracked } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { joinPhrases } from '../../i18n/describe';
import { streakOn } from '../../store/tracked';
import { useCrewLine } from '../crews/useCrewLine';
import { describeDay } from './describeDay';
import { HabitCard } from './HabitCard';

interface Props {
  habitId: string;
  day: Day;
  today: Day;
  quiet: boolean;
}

/** It watches its own habit and no other, so a mark re-renders one row. */
export const HabitRow = memo(function HabitRow({ habitId, ...card }: Props) {
  const words = useWords();
  const tracked = useTracked(habitId);
  const crew = useCrewLine(tracked?.habit.crewId, card.day);
  if (!tracked) return null;

  const streak = streakOn(tracked, card.today);
  const { state, warning } = describeDay(words, tracked, streak, card.day, card.today);
  return (
    <HabitCard
      {...card}
      tracked={tracked}
      streak={streak}
      title={tracked.habit.name}
      state={joinPhrases(state, crew)}
      warning={warning}
    />
  );
});
