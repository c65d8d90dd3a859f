import { ringOf, type HabitColor, type MeasuredGoal, type Outcome } from '@crews/core';
import { aimOf } from '@crews/core/timer';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

const SIZE = 340;
const SLICES = 30;

interface Props {
  goal: MeasuredGoal;
  /** The day's minutes, the timer's included. */
  minutes: number;
  color: HabitColor;
  /** Sits in the middle. */
  children: ReactNode;
}

/** Fills slice by slice towards the target. A dot marks the minimum until it is reached. */
export function TimerRing({ goal, minutes, color, children }: Props) {
  const { colors } = useTheme();
  const slicesOf = (count: number) => (count / (aimOf(goal) || 1)) * SLICES;
  const halves = Math.min(2 * SLICES, Math.floor(2 * slicesOf(minutes)));
  const dot = Math.ceil(slicesOf((goal.type === 'count' && goal.minimum) || 0)) - 1;
  const layers = useMemo(() => {
    const outcomes = Array.from({ length: SLICES }, (_, slice): Outcome => {
      if (halves > 2 * slice) return halves === 2 * slice + 1 ? 'minimum' : 'full';
      return slice === dot ? 'rest' : 'upcoming';
    });
    return ringOf(SLICES, SIZE).draw(outcomes);
  }, [halves, dot]);

  return (
    <View style={styles.ring}>
      <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${SIZE} ${SIZE}`}>
        <Path d={layers.track} fill={colors.line} opacity={0.6} />
        <Path d={layers.solid} fill={colors.habit[color]} />
      </Svg>
      <View style={styles.middle}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: '100%',
    maxWidth: SIZE,
    aspectRatio: 1,
    alignSelf: 'center',
    marginTop: 28,
    marginBottom: 16,
  },
  middle: { position: 'absolute', inset: '22%', alignItems: 'center', justifyContent: 'center' },
});
