import {
  attendanceOf,
  isWeekly,
  monthSpan,
  nearestDay,
  outcomesIn,
  ruleOn,
  takesSlot,
  type Day,
} from '@crews/core';
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useTracked } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { describeChallengeDay, describeDrawing, describeStreak } from '../../i18n/describe';
import { streakOn } from '../../store/tracked';
import { Card } from '../../ui/Card';
import { HabitRing, RingFigure } from '../../ui/drawing/HabitRing';
import { Text } from '../../ui/Text';
import { TOUCH, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  habitId: string;
  /** The month's first day. */
  month: Day;
  today: Day;
  width: number;
}

export const MonthCard = memo(function MonthCard({ habitId, month, today, width }: Props) {
  const navigation = useNavigation();
  const words = useWords();
  const { t, format } = words;
  const { colors } = useTheme();
  const tracked = useTracked(habitId);
  const outcomes = useMemo(
    () => (tracked ? outcomesIn(tracked.habit, tracked.history, monthSpan(month), today) : []),
    [tracked, month, today],
  );
  if (!tracked) return null;

  const { habit } = tracked;
  const span = monthSpan(month);
  const { done, due } = attendanceOf(outcomes);
  const full = outcomes.filter((outcome) => outcome === 'full').length;
  const latest = nearestDay(span, Math.min(today, habit.end ?? today));
  const weekly = isWeekly(ruleOn(habit.schedules, latest));
  const detail =
    today <= span.to && takesSlot(habit, today)
      ? (describeChallengeDay(words, habit, today) ??
        describeStreak(words, streakOn(tracked, today)))
      : t('month.split', { full, minimum: done - full });

  return (
    <Card style={styles.card}>
      <HabitRing
        label={describeDrawing(words, habit.name, format.date(month, 'monthWithYear'), outcomes)}
        habit={habit}
        span={span}
        outcomes={outcomes}
        color={colors.habit[habit.color]}
        size={Math.min(220, Math.round(width * 0.8))}
        marked={today}
        onPress={(day) => navigation.navigate('HabitDay', { habitId, day: day ?? latest })}
      >
        <RingFigure
          figure={done}
          caption={weekly ? t('streak.days.unit', { count: done }) : t('month.of', { due })}
        />
      </HabitRing>
      <Touchable
        label={`${habit.name}, ${detail}`}
        accessibilityHint={t('day.history')}
        onPress={() => navigation.navigate('History', { habitId })}
        style={styles.words}
      >
        <Text variant="heading" centered>
          {habit.name}
        </Text>
        <Text variant="detail" color="muted" centered>
          {detail}
        </Text>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingTop: 20,
    paddingBottom: 12,
    gap: 10,
  },
  words: { alignSelf: 'stretch', minHeight: TOUCH, gap: 1 },
});
