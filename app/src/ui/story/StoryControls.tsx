import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useWords } from '../../hooks/useWords';
import { Text } from '../Text';
import { TOUCH, useTheme } from '../theme';
import { Touchable } from '../Touchable';

const HOLD_MS = 300;

interface ZoneProps {
  onPrevious: () => void;
  onNext: () => void;
  onHold: (held: boolean) => void;
}

/** The two sides of a card are real buttons, in a row that right-to-left layout mirrors. */
export function TapZones({ onPrevious, onNext, onHold }: ZoneProps) {
  const { t } = useWords();
  const zone = {
    role: 'button',
    delayLongPress: HOLD_MS,
    onPressIn: () => onHold(true),
    // With this handler set, letting go after a hold is not a press.
    onLongPress: () => onHold(true),
    onPressOut: () => onHold(false),
  } as const;
  return (
    <View collapsable={false} style={styles.zones}>
      <Pressable
        {...zone}
        aria-label={t('player.previous')}
        onPress={onPrevious}
        style={styles.previous}
      />
      <Pressable {...zone} aria-label={t('player.next')} onPress={onNext} style={styles.next} />
    </View>
  );
}

/** Says what a swipe up does, and does it. */
export function SwipeUpButton({ label, onPress }: { label: string; onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <Touchable label={label} onPress={onPress} style={styles.swipeUp}>
      <ChevronUp size={18} color={colors.muted} />
      <Text variant="detail" color="muted">
        {label}
      </Text>
    </Touchable>
  );
}

/** Eased, since a straight fade shows its edges. */
const SHADE = [0.64, 0.62, 0.59, 0.52, 0.39, 0.24, 0.11, 0.03, 0];

/** Keeps the header readable over a bright photo. */
export function HeaderShade() {
  return (
    <View aria-hidden style={styles.shade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="storyShade" x1="0" y1="0" x2="0" y2="1">
            {SHADE.map((opacity, index) => (
              <Stop
                key={index}
                offset={index / (SHADE.length - 1)}
                stopColor="black"
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#storyShade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  zones: { position: 'absolute', inset: 0, flexDirection: 'row' },
  previous: { flex: 1 },
  next: { flex: 2 },
  swipeUp: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  shade: { position: 'absolute', top: 0, start: 0, end: 0, bottom: -150, pointerEvents: 'none' },
});
