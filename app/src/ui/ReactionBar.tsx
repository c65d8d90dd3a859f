import { REACTIONS } from '@crews/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { RADIUS, TOUCH, useTheme } from './theme';
import { Touchable } from './Touchable';

type Emoji = (typeof REACTIONS)[number];

/** Pressing the chosen one again takes it back. Screen readers name each emoji themselves. */
export function ReactionBar({
  label,
  value,
  onChange,
}: {
  label: string;
  value: Emoji | null;
  onChange: (emoji: Emoji | null) => void;
}) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.bar}>
      {REACTIONS.map((emoji) => (
        <Touchable
          key={emoji}
          label={emoji}
          role="radio"
          aria-checked={emoji === value}
          onPress={() => onChange(emoji === value ? null : emoji)}
          style={[
            styles.reaction,
            {
              backgroundColor: colors.track,
              borderColor: emoji === value ? colors.ink : colors.track,
            },
          ]}
        >
          <Text variant="figure" allowFontScaling={false}>
            {emoji}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-between', gap: 3 },
  reaction: {
    flex: 1,
    maxWidth: 54,
    minHeight: TOUCH + 2,
    borderWidth: 2,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
