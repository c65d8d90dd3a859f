import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

interface Props {
  title: string;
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
  detail,
  icon: Icon,
  leading,
  trailing,
  danger,
  disabled,
  onPress,
}: Props) {
  const { colors } = useTheme();
  const ink = danger ? 'danger' : 'ink';
  const content = (
    <>
      {Icon ? <Icon size={21} color={colors[ink]} /> : leading}
      <View style={styles.words}>
        <Text variant="label" color={ink}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <ChevronRight size={18} color={colors.muted} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={title}
      accessibilityHint={detail ?? undefined}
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
  words: { flex: 1 },
});
