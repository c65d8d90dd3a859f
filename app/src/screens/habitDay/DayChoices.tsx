import { isBreakGoal, type Goal, type Status } from '@crews/core';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { describeGoal, describeMinimum } from '../../i18n/describe';
import type { Words } from '../../i18n/words';
import { StatusGlyph } from '../../ui/StatusGlyph';
import { Text } from '../../ui/Text';
import { lettersIn, useTextScale } from '../../ui/textSize';
import { GAP, RADIUS, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

function choicesFor(
  words: Words,
  goal: Goal,
  missEndsStreak: boolean,
): { status: Status; title: string; detail: string }[] {
  const { t } = words;
  const target = describeGoal(words, goal) ?? t('day.fullDetail');
  const missed = missEndsStreak ? t('day.missedEnds') : t('day.missedDetail');
  const rest = { status: 'rest', title: t('status.rest'), detail: t('day.restDetail') } as const;
  if (isBreakGoal(goal)) {
    return [
      { status: 'full', title: t('breakOutcome.full'), detail: target },
      { status: 'missed', title: t('breakOutcome.missed'), detail: missed },
      rest,
    ];
  }
  const minimum = goal.type === 'count' ? describeMinimum(words, goal) : null;
  return [
    { status: 'full', title: t('status.full'), detail: target },
    { status: 'minimum', title: t('status.minimum'), detail: minimum ?? t('day.minimumDetail') },
    rest,
    { status: 'missed', title: t('status.missed'), detail: missed },
  ];
}

/** The glyph, the padding and the border. */
const AROUND_WORDS = 63;
const LETTER_WIDTH = 11;

interface Props {
  goal: Goal;
  color: string;
  value: Status;
  missEndsStreak: boolean;
  disabled: boolean;
  /** Pressing the chosen one again gives `unmarked`. */
  onChange: (status: Status) => void;
}

export function DayChoices({ goal, color, value, missEndsStreak, disabled, onChange }: Props) {
  const words = useWords();
  const { colors } = useTheme();
  const choices = choicesFor(words, goal, missEndsStreak);
  // Two to a line, unless a title would have to break.
  const letters = Math.max(...choices.map(({ title }) => lettersIn(title)));
  const flexBasis = AROUND_WORDS + letters * LETTER_WIDTH * useTextScale();
  return (
    <View role="radiogroup" aria-label={words.t('day.choices')} style={styles.choices}>
      {choices.map(({ status, title, detail }) => {
        const chosen = status === value;
        return (
          <Touchable
            key={status}
            label={title}
            accessibilityHint={detail}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(chosen ? 'unmarked' : status)}
            style={[
              styles.choice,
              { flexBasis, backgroundColor: colors.card },
              chosen && { borderColor: color, opacity: 1 },
            ]}
          >
            <StatusGlyph status={status} color={color} />
            <View style={styles.words}>
              <Text variant="heading">{title}</Text>
              <Text variant="detail" color="muted">
                {detail}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  choice: {
    flexGrow: 1,
    minWidth: '40%',
    maxWidth: '100%',
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 13,
    paddingEnd: 6,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  words: { flex: 1 },
});
