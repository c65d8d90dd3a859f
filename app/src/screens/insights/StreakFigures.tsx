import { attendanceOf, outcomesIn, type Day } from '@crews/core';
import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/useWords';
import { streakOn, type Tracked } from '../../store/tracked';
import { Figures } from '../../ui/Figures';

/** A habit's headline numbers. The current streak leads to its explanation. */
export function StreakFigures({ tracked, today }: { tracked: Tracked; today: Day }) {
  const navigation = useNavigation();
  const { t } = useWords();
  const { habit } = tracked;
  const { current, best, unit } = streakOn(tracked, today);
  const { done } = attendanceOf(
    outcomesIn(habit, tracked.history, { from: habit.start, to: today }, today),
  );
  return (
    <Figures
      figures={[
        {
          label: t('history.current'),
          value: current,
          unit: t(`streak.${unit}.unit`, { count: current }),
          action: {
            label: t('run.open', { name: habit.name }),
            onPress: () => navigation.navigate('Streak', { habitId: habit.id }, { pop: true }),
          },
        },
        { label: t('history.best'), value: best, unit: t(`streak.${unit}.unit`, { count: best }) },
        {
          label: habit.kind === 'break' ? t('breakOutcome.full') : t('history.total'),
          value: done,
          unit: t('streak.days.unit', { count: done }),
        },
      ]}
    />
  );
}
