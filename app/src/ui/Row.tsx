import type { LucideIcon } from 'lucide-react-native';
import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Card } from './Card';
import { useArrows } from './Directed';
import { Text } from './Text';
import { useLargeText } from './textSize';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** For a screen reader, where the title alone does not say enough. */
  spokenLabel?: string;
  detail?: string | null;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** A control of its own. A row that is pressed as a whole gets a chevron instead. */
  trailing?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  spokenLabel,
  detail,
  icon: Icon,
  leading,
  trailing,
  danger,
  disabled,
  onPress,
}: Props) {
  const { colors } = useTheme();
  const { Forward } = useArrows();
  const large = useLargeText();
  const ink = danger ? 'danger' : 'ink';
  const content = (
    <>
      {Icon && !large ? <Icon size={21} color={colors[ink]} /> : leading}
      <View style={[styles.words, large && styles.largeWords]}>
        <Text variant="label" color={ink}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && !large && <Forward size={18} color={colors.muted} />)}
    </>
  );
  if (!onPress) return <View style={[styles.row, styles.wrapping]}>{content}</View>;
  return (
    <Touchable
      label={spokenLabel ?? title}
      accessibilityHint={spokenLabel ? undefined : (detail ?? undefined)}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

interface SwitchProps extends Pick<Props, 'title' | 'detail' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (on: boolean) => void;
}

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchProps) {
  const { colors } = useTheme();
  const trackColor = { true: colors.habit.teal, false: colors.line };
  return (
    <Row
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={trackColor}
          {...WHITE_THUMB}
        />
      }
    />
  );
}

const WHITE_THUMB = { thumbColor: 'white', activeThumbColor: 'white' };

/** Rows in one card, with a line between them. */
export function Rows({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Card style={styles.rows}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && { borderTopWidth: 1, borderColor: colors.track }}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { padding: 0, gap: 0, overflow: 'hidden' },
  row: {
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  // A control goes beneath the words when it would squeeze them.
  wrapping: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end', rowGap: 2 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '35%' },
  largeWords: { flexBasis: '60%' },
});
