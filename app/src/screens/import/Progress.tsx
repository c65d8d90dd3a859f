import { ringOf } from '@crews/core';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

const SIZE = 168;
const SLICES = 30;
const RING = ringOf(SLICES, SIZE);

/** A ring that fills slice by slice. */
export function Progress({ title, fraction }: { title: string; fraction: number }) {
  const { colors } = useTheme();
  const { track, solid } = RING.draw(
    Array.from({ length: SLICES }, (_, slice) =>
      slice <= fraction * SLICES ? 'full' : 'upcoming',
    ),
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.progress}
    >
      <Svg width={SIZE} height={SIZE}>
        <Path d={track} fill={colors.line} opacity={0.6} />
        <Path d={solid} fill={colors.habit.coral} />
      </Svg>
      <Text variant="figure" centered>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { alignItems: 'center', gap: 20, paddingTop: 96 } });
