import { monthSpan, outcomesIn, withStatus, type Day, type Status } from '@crews/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWidth } from '../../hooks/useWidth';
import { useWords } from '../../hooks/useWords';
import { describeStreak } from '../../i18n/describe';
import { streakOn, type Tracked } from '../../store/tracked';
import { DrawingSurface } from '../../ui/drawing/DrawingSurface';
import { HabitRing, RingFigure } from '../../ui/drawing/HabitRing';
import { Switcher } from '../../ui/Header';
import { useTheme } from '../../ui/theme';

interface Props {
  tracked: Tracked;
  day: Day;
  today: Day;
  /** The choice that is not saved yet: ring and streak show what it would do. */
  status: Status;
  onDay: (day: Day) => void;
}

export function DayRing({ tracked, day, today, status, onDay }: Props) {
  const words = useWords();
  const { t, format } = words;
  const { colors } = useTheme();
  const [width, onLayout] = useWidth();
  const { habit } = tracked;

  const { outcomes, streak } = useMemo(() => {
    const previewed = { ...tracked, history: withStatus(tracked.history, day, status) };
    return {
      outcomes: outcomesIn(tracked.habit, previewed.history, monthSpan(day), today),
      streak: streakOn(previewed, today),
    };
  }, [tracked, day, today, status]);

  return (
    <View onLayout={onLayout}>
      <DrawingSurface style={styles.surface}>
        <HabitRing
          numbered
          label={t('day.ring', {
            name: habit.name,
            period: format.date(day, 'monthWithYear'),
            summary: describeStreak(words, streak),
          })}
          habit={habit}
          span={monthSpan(day)}
          outcomes={outcomes}
          color={colors.habit[habit.color]}
          size={width > 0 && width < 320 ? 250 : 286}
          marked={day}
          onPress={(pressed) => pressed !== null && onDay(pressed)}
        >
          <RingFigure
            large
            figure={streak.current}
            caption={t(`streak.${streak.unit}.caption`, { count: streak.current })}
          />
        </HabitRing>
      </DrawingSurface>
      <View style={styles.switcher}>
        <Switcher
          previous={{ label: t('day.previous'), disabled: day <= habit.start }}
          next={{ label: t('day.next'), disabled: day >= Math.min(today, habit.end ?? today) }}
          onStep={(step) => onDay(day + step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { alignItems: 'center' },
  switcher: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
