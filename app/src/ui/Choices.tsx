import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useLargeText } from './textSize';
import { RADIUS, TOUCH, useTheme } from './theme';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** What is being chosen, for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; disabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few, side by side. */
export function Segmented<Value>({ label, options, value, onChange }: Props<Value>) {
  const { colors } = useTheme();
  const large = useLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {options.map(({ value: option, ...control }) => {
        const chosen = option === value;
        return (
          <Touchable
            key={String(option)}
            {...control}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option)}
            style={[styles.segment, options.length === 2 && !large && styles.half]}
          >
            <View style={[styles.segmentFace, chosen && { backgroundColor: colors.raised }]}>
              <Text variant="emphasis" color={chosen ? 'ink' : 'muted'} centered>
                {control.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** One of several, wrapping onto as many lines as they need. */
export function Chips<Value>({ label, options, value, onChange }: Props<Value>) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map(({ value: option, ...control }) => {
        const chosen = option === value;
        return (
          <Touchable
            key={String(option)}
            {...control}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option)}
            style={styles.chip}
          >
            <View
              style={[styles.chipFace, { backgroundColor: chosen ? colors.ink : colors.track }]}
            >
              <Text variant="emphasis" color={chosen ? 'background' : 'ink'}>
                {control.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 14 },
  half: { flexBasis: '50%' },
  segment: { flexGrow: 1, maxWidth: '100%', minHeight: TOUCH, padding: 3 },
  segmentFace: { flexGrow: 1, justifyContent: 'center', padding: 4, borderRadius: 11 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -4 },
  chip: { minHeight: TOUCH, maxWidth: '100%', paddingVertical: 3, justifyContent: 'center' },
  chipFace: { paddingHorizontal: 13, paddingVertical: 9, borderRadius: RADIUS.round },
});
