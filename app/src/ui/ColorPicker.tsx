import { HABIT_COLORS, type HabitColor } from '@crews/core';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../hooks/useWords';
import { RADIUS, TOUCH, useTheme } from './theme';
import { Touchable } from './Touchable';

const HALVES = [HABIT_COLORS.slice(0, 4), HABIT_COLORS.slice(4)];

/** One line of swatches, or two even ones where a line is too narrow for thumbs. */
export function ColorPicker({
  value,
  onChange,
}: {
  value: HabitColor;
  onChange: (color: HabitColor) => void;
}) {
  const { t } = useWords();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('editor.color')} style={styles.picker}>
      {HALVES.map((half) => (
        <View key={half[0]} style={styles.half}>
          {half.map((color) => (
            <Touchable
              key={color}
              label={t(`colors.${color}`)}
              role="radio"
              aria-checked={color === value}
              onPress={() => onChange(color)}
              style={styles.target}
            >
              <View style={[styles.swatch, { backgroundColor: colors.habit[color] }]}>
                {color === value && <Check size={18} strokeWidth={3} color={colors.card} />}
              </View>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -13 },
  half: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around' },
  target: { width: TOUCH, height: TOUCH, padding: 7 },
  swatch: { flex: 1, borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
});
