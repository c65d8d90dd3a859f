import { isMeasured, outcomeOn, ruleOn, type Day, type Entry } from '@crews/core';
import { splitAtMatches } from '@crews/core/insights/notes';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { describeOutcome, describePart, joinPhrases } from '../../i18n/describe';
import { setApart } from '../../i18n/direction';
import type { Tracked } from '../../store/tracked';
import { Card } from '../../ui/Card';
import { StatusGlyph } from '../../ui/StatusGlyph';
import { Text } from '../../ui/Text';
import { FONTS, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  tracked: Tracked;
  entry: Entry;
  today: Day;
  query: string;
}

export const NoteCard = memo(function NoteCard({ tracked, entry, today, query }: Props) {
  const navigation = useNavigation();
  const words = useWords();
  const { habit } = tracked;
  const color = useTheme().colors.habit[habit.color];
  const { date: day, status, count, note } = entry;
  const goal = ruleOn(habit.goals, day);
  const date = words.format.title(day, 'dayWithYear');
  const state = joinPhrases(
    describeOutcome(words, goal, outcomeOn(habit, tracked.history, day, today)),
    isMeasured(goal) && count !== null && describePart(words, goal, count),
  );
  const found = { fontFamily: FONTS.semibold, backgroundColor: `${color}33` };

  return (
    <Touchable
      label={[date, state, note].join(', ')}
      onPress={() => navigation.navigate('HabitDay', { habitId: habit.id, day })}
    >
      <Card style={styles.card}>
        <View style={styles.day}>
          <StatusGlyph status={status} color={color} />
          <View style={styles.words}>
            <Text variant="label">{date}</Text>
            <Text variant="caption" color="muted">
              {state}
            </Text>
          </View>
        </View>
        <Text>
          {splitAtMatches(setApart(note, words.direction), query).map((piece, index) =>
            index % 2 === 0 ? (
              piece
            ) : (
              <Text key={index} style={found}>
                {piece}
              </Text>
            ),
          )}
        </Text>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10 },
  day: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1 },
});
