import { ringOf, type HabitColor, type Outcome } from '@crews/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

const SIZE = 140;
const SPECTRUM: HabitColor[] = [
  'coral',
  'amber',
  'green',
  'teal',
  'sky',
  'indigo',
  'violet',
  'rose',
];
const SLICES = SPECTRUM.flatMap((color) => [color, color, color]);
const RING = ringOf(SLICES.length, SIZE);
const MINIMUM_DAYS = [4, 12, 17];
const outcomeOf = (day: number): Outcome => (MINIMUM_DAYS.includes(day) ? 'minimum' : 'full');
const ARCS = SPECTRUM.map((color) => ({
  color,
  ...RING.draw(SLICES.map((it, day) => (it === color ? outcomeOf(day) : 'outside'))),
}));
const TRACK = ARCS.map(({ track }) => track).join('');

/** Pro's emblem: a closed ring in all of a theme's colours. `children` stands in its middle. */
export function ProRing({ size, children }: { size: number; children?: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
        <Path d={TRACK} fill={colors.line} opacity={0.6} />
        {ARCS.map(({ color, solid }) => (
          <Path key={color} d={solid} fill={colors.habit[color]} />
        ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.middle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ middle: { alignItems: 'center', justifyContent: 'center' } });
