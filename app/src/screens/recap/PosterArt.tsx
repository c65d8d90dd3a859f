import { dayOf, monthSpan, ringOf, type Outcome } from '@crews/core';
import { circlePath } from '@crews/core/drawing/layers';
import type { HabitRecap } from '@crews/core/insights/recap';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useWords } from '../../hooks/useWords';
import { directedGrid } from '../../ui/drawing/directedGrid';
import { useTheme } from '../../ui/theme';
import { PosterText } from './Poster';

const SIDE = 300;

/** Posters draw in SVG: a picture of the screen can miss what a Skia canvas holds. */
function Art({ height = SIDE, children }: { height?: number; children: ReactNode }) {
  return (
    <View style={styles.fill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SIDE} ${height}`}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Svg>
    </View>
  );
}

interface DaysProps {
  outcomes: readonly Outcome[];
  /** Set when the days are a whole year, which is a grid and not a ring. */
  year: number | null;
  color?: string;
}

function DaysArt({ outcomes, year, color }: DaysProps) {
  const { colors } = useTheme();
  const { direction } = useWords();
  const grid = year === null ? null : directedGrid(year, SIDE, direction);
  const layers = (grid ?? ringOf(outcomes.length, SIDE)).draw(outcomes);
  const ink = color ?? colors.ink;
  return (
    <Art height={grid?.height}>
      <Path d={layers.track} fill={colors.track} />
      <Path d={layers.line} fill={colors.line} />
      <Path d={layers.solid} fill={ink} />
      <Path d={layers.outline} fill="none" stroke={ink} strokeWidth={layers.outlineWidth} />
    </Art>
  );
}

/** One large ring, or for a year, one for each month. */
export function RingsArt({ outcomes, year }: Omit<DaysProps, 'color'>) {
  const { format } = useWords();
  if (year === null) return <DaysArt outcomes={outcomes} year={null} />;
  const first = dayOf(year, 1, 1);
  return (
    <View style={styles.grid}>
      {Array.from({ length: 12 }, (_, offset) => monthSpan(first, offset)).map(({ from, to }) => (
        <View key={from} style={styles.month}>
          <DaysArt outcomes={outcomes.slice(from - first, to - first + 1)} year={null} />
          <View style={styles.letter}>
            <PosterText variant="label" size={13}>
              {format.monthLetter(from)}
            </PosterText>
          </View>
        </View>
      ))}
    </View>
  );
}

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const MOST_SEEDS = 1000;

/** A sunflower, with a seed for each day or week of a streak. */
export function StreakArt({ count }: { count: number }) {
  const { colors } = useTheme();
  const seeds = Math.min(count, MOST_SEEDS);
  const spacing = SIDE / 2 / (Math.sqrt(Math.max(seeds, 6)) + 0.7);
  const path = Array.from({ length: seeds }, (_, seed) => {
    const [radius, angle] = [spacing * Math.sqrt(seed + 0.5), seed * GOLDEN_ANGLE];
    const at = { x: SIDE / 2 + radius * Math.sin(angle), y: SIDE / 2 - radius * Math.cos(angle) };
    return circlePath(at, spacing * (0.46 + (0.26 * seed) / seeds));
  });
  return (
    <Art>
      <Path d={path.join('')} fill={colors.ink} />
    </Art>
  );
}

/** The half-filled circle of a minimum day. */
export function MinimumArt() {
  const { ink } = useTheme().colors;
  return (
    <Art>
      <Circle cx={150} cy={150} r={140} fill="none" stroke={ink} strokeWidth={12} />
      <Path d="M10 150a140 140 0 0 0 280 0z" fill={ink} />
    </Art>
  );
}

export function TotalsArt({ totals }: { totals: readonly { amount: string; name: string }[] }) {
  const { colors } = useTheme();
  const long = totals.some(({ amount }) => amount.length > 14);
  return (
    <View style={styles.fill}>
      {totals.map(({ amount, name }, index) => (
        <View key={index} style={[styles.total, { borderColor: colors.line }]}>
          <PosterText variant="title" size={long ? 28 : 40} numberOfLines={2}>
            {amount}
          </PosterText>
          <PosterText size={17} numberOfLines={1}>
            {name}
          </PosterText>
        </View>
      ))}
    </View>
  );
}

/** Several habits side by side, each in its own colour. */
export function HabitsArt({
  habits,
  year,
}: {
  habits: readonly HabitRecap[];
  year: number | null;
}) {
  const { t } = useWords();
  const { colors } = useTheme();
  const columns = habits.length > (year === null ? 2 : 3) ? 2 : 1;
  const cell = {
    width: `${100 / columns}%`,
    height: `${Math.floor(100 / Math.ceil(habits.length / columns))}%`,
  } as const;
  return (
    <View style={styles.grid}>
      {habits.map(({ habit, outcomes, rate }) => (
        <View key={habit.id} style={[styles.habit, cell]}>
          <DaysArt outcomes={outcomes} year={year} color={colors.habit[habit.color]} />
          <View>
            <PosterText variant="label" size={13} centered numberOfLines={1}>
              {habit.name}
            </PosterText>
            <PosterText size={11} color="muted" centered>
              {t('run.length.days', { count: rate.done })}
            </PosterText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  total: { flex: 1, justifyContent: 'center', borderTopWidth: 1.5 },
  grid: {
    position: 'absolute',
    inset: -6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  month: { width: '25%', height: '33%', padding: 4 },
  letter: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  habit: { padding: 6, gap: 5 },
});
