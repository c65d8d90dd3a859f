import { ringOf, type Outcome } from '@crews/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from './Text';
import { useTheme } from './theme';

const SIZE = 116;
const HARD_DAYS: Partial<Record<number, Outcome>> = { 3: 'minimum', 7: 'missed', 11: 'minimum' };
const EMBLEM = ringOf(20, SIZE).draw(
  Array.from({ length: 20 }, (_, day) => HARD_DAYS[day] ?? (day < 14 ? 'full' : 'upcoming')),
);

/** The app's emblem: a ring well under way. */
function Emblem() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} style={styles.emblem}>
      <Path d={EMBLEM.track} fill={colors.line} opacity={0.6} />
      <Path d={EMBLEM.solid} fill={colors.habit.coral} />
      <Path
        d={EMBLEM.outline}
        fill="none"
        stroke={colors.habit.coral}
        strokeWidth={EMBLEM.outlineWidth}
      />
    </Svg>
  );
}

/** `children` is the way forward. */
export function EmptyState({
  title,
  body,
  children,
}: {
  title: string;
  body?: string;
  children?: ReactNode;
}) {
  return (
    <View style={styles.empty}>
      <Emblem />
      <Text role="heading" variant="figure" centered>
        {title}
      </Text>
      {body ? (
        <Text color="muted" centered style={styles.body}>
          {body}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { paddingTop: 16, paddingHorizontal: 12, gap: 8 },
  emblem: { alignSelf: 'center', marginBottom: 10 },
  body: { marginBottom: 10 },
});
