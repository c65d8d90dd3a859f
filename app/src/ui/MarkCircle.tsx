import type { Status } from '@crews/core';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useKeyHold } from './keys';
import { StatusGlyph } from './StatusGlyph';
import { useTheme } from './theme';

const SIZE = 46;
const HOLD_MS = 400;
const LEVELS = { full: 1, minimum: 0.5, rest: 0, missed: 0, unmarked: 0 };

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  label: string;
  status: Status;
  color: string;
  /** How much of a count has been done, from 0 to 1. */
  progress: number;
  /** A tap adds a step, which a plus sign shows. */
  adds: boolean;
  /** A hold marks the minimum, so the lower half fills under the finger. */
  fillsOnHold: boolean;
  /** The day is closed. The circle can still be pressed, to learn why. */
  dimmed: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

export function MarkCircle({
  label,
  status,
  color,
  progress,
  adds,
  fillsOnHold,
  dimmed,
  ...press
}: Props) {
  const { colors } = useTheme();
  const keys = useKeyHold(press.onPress, press.onLongPress);
  const level = useSharedValue(LEVELS[status]);
  const held = useSharedValue(0);
  const scale = useSharedValue(1);
  useEffect(() => level.set(withTiming(LEVELS[status], { duration: 160 })), [level, status]);

  const squeeze = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const fill = useAnimatedStyle(() => ({
    transform: [{ translateY: SIZE * (1 - Math.max(level.get(), held.get())) }],
  }));

  function pressIn() {
    scale.set(withTiming(0.92, { duration: 90 }));
    if (fillsOnHold) held.set(withTiming(0.5, { duration: HOLD_MS, easing: Easing.linear }));
  }

  function pressOut() {
    scale.set(withTiming(1, { duration: 220, easing: Easing.out(Easing.back(3)) }));
    held.set(withTiming(0, { duration: 200 }));
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      {...press}
      {...keys}
      delayLongPress={HOLD_MS}
      onPressIn={pressIn}
      onPressOut={pressOut}
      style={[styles.target, dimmed && styles.dimmed]}
    >
      <Animated.View style={[styles.circle, squeeze]}>
        {status === 'rest' || status === 'missed' ? (
          <StatusGlyph status={status} color={color} size={SIZE} />
        ) : (
          <View
            style={[
              styles.rim,
              { borderColor: color },
              status === 'unmarked' && { backgroundColor: `${color}14` },
            ]}
          />
        )}
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: color }, fill]} />
        {progress > 0 && progress < 1 && <ProgressArc progress={progress} color={color} />}
        <View style={styles.sign}>
          {status === 'full' && <Check size={26} strokeWidth={2.8} color={colors.card} />}
          {status === 'unmarked' && adds && <Plus size={18} strokeWidth={2.5} color={color} />}
        </View>
      </Animated.View>
    </Pressable>
  );
}

function ProgressArc({ progress, color }: { progress: number; color: string }) {
  const centre = SIZE / 2;
  const radius = centre - 2.75;
  const angle = progress * 2 * Math.PI;
  const end = `${centre + radius * Math.sin(angle)} ${centre - radius * Math.cos(angle)}`;
  return (
    <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
      <Path
        d={`M${centre} ${centre - radius}A${radius} ${radius} 0 ${progress > 0.5 ? 1 : 0} 1 ${end}`}
        fill="none"
        stroke={color}
        strokeWidth={5.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  target: { paddingStart: 16, paddingEnd: 14, paddingVertical: 15 },
  dimmed: { opacity: 0.4 },
  circle: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  rim: { flex: 1, borderRadius: SIZE / 2, borderWidth: 2.5 },
  sign: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
