import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useTheme } from '../../ui/theme';

const PIECES = 48;

/** One burst from the middle of its parent. With Reduce Motion it is over before it shows. */
export function Confetti() {
  const colors = Object.values(useTheme().colors.habit);
  const flight = useSharedValue(0);
  useEffect(
    () =>
      flight.set(
        withDelay(350, withTiming(1, { duration: 2200, easing: Easing.out(Easing.cubic) })),
      ),
    [flight],
  );
  return (
    <View aria-hidden style={styles.sky}>
      {Array.from({ length: PIECES }, (_, index) => (
        <Piece key={index} index={index} color={colors[index % colors.length]} flight={flight} />
      ))}
    </View>
  );
}

function Piece({
  index,
  color,
  flight,
}: {
  index: number;
  color?: string;
  flight: SharedValue<number>;
}) {
  const angle = (index / PIECES) * 2 * Math.PI;
  const reach = 30 + ((index * 37) % 90);
  const style = useAnimatedStyle(() => {
    const flown = flight.get();
    const distance = 110 + reach * flown;
    return {
      opacity: Math.min(1, flown * 20, (1 - flown) * 8),
      transform: [
        { translateX: Math.sin(angle) * distance },
        { translateY: 50 * flown ** 4 - Math.cos(angle) * distance },
        { rotate: `${angle + flown * (4 + (index % 5))}rad` },
      ],
    };
  });
  return <Animated.View style={[styles.piece, { backgroundColor: color }, style]} />;
}

const styles = StyleSheet.create({
  sky: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  piece: { position: 'absolute', width: 7, height: 13, borderRadius: 2 },
});
