import { WEEKDAYS, type Weekday } from '@crews/core';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../hooks/useWords';
import { Text } from './Text';
import { RADIUS, TOUCH, useTheme } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  weekStart: Weekday;
  value: readonly Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayPicker({ label, weekStart, value, onChange }: Props) {
  const { colors } = useTheme();
  const { format } = useWords();
  const week = [...WEEKDAYS.slice(weekStart - 1), ...WEEKDAYS.slice(0, weekStart - 1)];
  const toggle = (toggled: Weekday) =>
    onChange(WEEKDAYS.filter((day) => value.includes(day) !== (day === toggled)));
  return (
    <View role="group" aria-label={label} style={styles.week}>
      {week.map((day) => {
        const chosen = value.includes(day);
        return (
          <Touchable
            key={day}
            label={format.weekday(day, 'weekday')}
            role="checkbox"
            aria-checked={chosen}
            onPress={() => toggle(day)}
            style={styles.day}
          >
            <View style={[styles.face, { backgroundColor: chosen ? colors.ink : colors.track }]}>
              <Text
                variant="emphasis"
                maxFontSizeMultiplier={1.5}
                color={chosen ? 'background' : 'ink'}
              >
                {format.weekday(day, 'weekdayLetter')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', marginHorizontal: -12, justifyContent: 'center' },
  day: {
    minHeight: TOUCH,
    flex: 1,
    maxWidth: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
  face: {
    width: '88%',
    maxWidth: 40,
    aspectRatio: 1,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
