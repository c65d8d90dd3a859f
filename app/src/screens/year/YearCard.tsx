import {
  attendanceOf,
  dayOf,
  nearestDay,
  outcomesIn,
  streakOf,
  yearSpan,
  type Day,
} from '@crews/core';
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTracked } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { describeDrawing, joinPhrases } from '../../i18n/describe';
import { Card } from '../../ui/Card';
import { directedGrid } from '../../ui/drawing/directedGrid';
import { Drawing } from '../../ui/drawing/DrawingSurface';
import { TapArea } from '../../ui/drawing/TapArea';
import { Text } from '../../ui/Text';
import { FONTS, useTheme } from '../../ui/theme';

export const LEAST_YEAR_WIDTH = 320;

const PADDING = 14;
const LETTERS_WIDTH = 13;
const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

interface Props {
  /** Whichever of the two tells this card from its neighbours. */
  titled: 'habit' | 'year';
  habitId: string;
  year: number;
  today: Day;
  width: number;
}

export const YearCard = memo(function YearCard({ titled, habitId, year, today, width }: Props) {
  const navigation = useNavigation();
  const words = useWords();
  const { t, format, direction } = words;
  const { colors } = useTheme();
  const tracked = useTracked(habitId);
  const grid = useMemo(
    () => directedGrid(year, width - 2 * PADDING - LETTERS_WIDTH, direction),
    [year, width, direction],
  );
  const outcomes = useMemo(
    () => (tracked ? outcomesIn(tracked.habit, tracked.history, yearSpan(year), today) : []),
    [tracked, year, today],
  );
  const layers = useMemo(() => grid.draw(outcomes), [grid, outcomes]);
  if (!tracked) return null;

  const { habit } = tracked;
  const span = yearSpan(year);
  const period = format.date(span.from, 'year');
  const lived = { from: nearestDay(span, habit.start), to: nearestDay(span, habit.end ?? span.to) };
  const { best, unit } = streakOf(
    { ...habit, start: lived.from, end: lived.to },
    tracked.history,
    today,
  );
  const open = (day: Day) => navigation.navigate('HabitDay', { habitId, day });

  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <Text role="heading" variant="heading" style={styles.title}>
          {titled === 'habit' ? habit.name : period}
        </Text>
        <Text variant="detail" color="muted">
          {joinPhrases(
            t('year.daysDone', { count: attendanceOf(outcomes).done }),
            t(`year.best.${unit}`, { count: best }),
          )}
        </Text>
      </View>
      <View style={styles.year}>
        <View aria-hidden style={styles.letters}>
          {MONTHS.map((month) => (
            <Text
              key={month}
              color="muted"
              allowFontScaling={false}
              style={[styles.letter, { lineHeight: grid.pitch, height: grid.pitch }]}
            >
              {format.monthLetter(dayOf(year, month, 1))}
            </Text>
          ))}
        </View>
        <TapArea
          label={describeDrawing(words, habit.name, period, outcomes)}
          habit={habit}
          span={span}
          outcomes={outcomes}
          onTap={(point) => open(nearestDay(lived, grid.dayAt(point)))}
          onDay={open}
        >
          <Drawing
            layers={layers}
            color={colors.habit[habit.color]}
            width={grid.width}
            height={grid.height}
          />
        </TapArea>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: PADDING, gap: 8 },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  title: { flexShrink: 1 },
  year: { flexDirection: 'row' },
  letters: { width: LETTERS_WIDTH },
  letter: { fontFamily: FONTS.regular, fontSize: 8 },
});
