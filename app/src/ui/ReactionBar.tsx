import { REACTIONS } from '@crews/contract';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../hooks/useWords';
import { joinPhrases } from '../i18n/describe';
import { Text } from './Text';
import { RADIUS, TOUCH, useTheme } from './theme';
import { Touchable } from './Touchable';

type Emoji = (typeof REACTIONS)[number];

/** Pressing the chosen one again takes it back. Screen readers name each emoji themselves. */
export function ReactionBar({
  label,
  value,
  given = [],
  onChange,
}: {
  label: string;
  value: Emoji | null;
  /** Everyone's reactions, which are counted on each emoji. */
  given?: readonly { emoji: Emoji | null }[];
  onChange: (emoji: Emoji | null) => void;
}) {
  const { colors } = useTheme();
  const { format } = useWords();
  function countOf(emoji: Emoji) {
    const count = given.filter((it) => it.emoji === emoji).length;
    return count > 0 && format.number(count);
  }
  return (
    <View role="radiogroup" aria-label={label} style={styles.bar}>
      {REACTIONS.map((emoji) => (
        <Touchable
          key={emoji}
          label={joinPhrases(emoji, countOf(emoji))}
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
          {countOf(emoji) !== false && (
            <Text
              variant="caption"
              maxFontSizeMultiplier={1.3}
              centered
              style={[styles.count, { backgroundColor: colors.raised }]}
            >
              {countOf(emoji)}
            </Text>
          )}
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
  count: {
    position: 'absolute',
    end: -3,
    bottom: -6,
    minWidth: 19,
    padding: 2,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
  },
});
