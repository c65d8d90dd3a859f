import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Badge } from './Badge';
import { Text } from './Text';
import { useLargeText } from './textSize';
import { RADIUS, TOUCH, useTheme } from './theme';
import { Touchable } from './Touchable';

const TONES = {
  primary: { fill: 'ink', ink: 'background' },
  quiet: { fill: 'track', ink: 'ink' },
  danger: { fill: 'track', ink: 'danger' },
  plain: { fill: null, ink: 'ink' },
} as const;

export type Tone = keyof typeof TONES;

interface Common {
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
}

interface ButtonProps extends Common {
  /** For a screen reader, where the label alone does not say what it acts on. */
  spokenLabel?: string;
  icon?: LucideIcon;
  /** A pill that sits in a row. */
  small?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  spokenLabel,
  icon: Icon,
  tone = 'primary',
  small,
  busy,
  disabled,
  onPress,
}: ButtonProps) {
  const { colors } = useTheme();
  const large = useLargeText();
  const { fill, ink } = TONES[tone];
  return (
    <Touchable
      label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.face,
          small ? styles.small : styles.large,
          fill && { backgroundColor: colors[fill] },
        ]}
      >
        {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
        {Icon && !busy && !large && <Icon size={small ? 16 : 20} color={colors[ink]} />}
        <Text
          variant={small ? 'emphasis' : 'heading'}
          color={ink}
          centered
          maxFontSizeMultiplier={small ? undefined : 1.5}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function IconButton({
  icon: Icon,
  tone = 'quiet',
  badge,
  ...props
}: Common & { icon: LucideIcon; badge?: { count: number; spoken: string } }) {
  const { colors } = useTheme();
  const { fill, ink } = TONES[tone];
  return (
    <Touchable
      {...props}
      accessibilityHint={badge?.spoken}
      style={[styles.round, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon size={22} color={colors[ink]} />
      {badge && <Badge count={badge.count} style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, maxWidth: '100%', justifyContent: 'center' },
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  large: { minHeight: 52, padding: 12, borderRadius: RADIUS.control },
  small: { minHeight: 34, paddingHorizontal: 14, paddingVertical: 4, borderRadius: RADIUS.round },
  label: { flexShrink: 1 },
  badge: { position: 'absolute', top: -3, end: -3 },
  round: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
