import { MAX_COUNT, stepOf, type Goal } from '@crews/core';
import { StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { describeUnit } from '../../i18n/describe';
import { describeInvalid } from '../../i18n/describeError';
import { Card } from '../../ui/Card';
import { FieldError, Input } from '../../ui/Field';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { FONTS, TYPE } from '../../ui/theme';
import type { DayForm } from './useDayForm';

export function CountCard({
  goal,
  form,
  disabled,
}: {
  goal: Goal;
  form: DayForm;
  disabled: boolean;
}) {
  const words = useWords();
  return (
    <Card style={styles.card}>
      <Stepper
        value={form.mark.count ?? 0}
        range={{ min: 0, max: MAX_COUNT }}
        disabled={disabled}
        onStep={(direction) => form.add(direction * stepOf(goal))}
      >
        <Input
          label={words.t('day.count')}
          inputMode="decimal"
          selectTextOnFocus
          readOnly={disabled}
          placeholder={words.format.number(0)}
          value={form.countText}
          onChangeText={form.typeCount}
          style={styles.count}
        />
        <Text variant="caption" color="muted" centered style={styles.unit}>
          {describeUnit(words, goal, form.mark.count ?? 0)}
        </Text>
      </Stepper>
      <FieldError error={describeInvalid(words, form.countError)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, gap: 4 },
  // The input reaches under the unit, so that the two make one target for a thumb.
  count: {
    fontFamily: FONTS.bold,
    fontSize: TYPE.figure.fontSize,
    textAlign: 'center',
    paddingTop: 2,
    paddingBottom: 16,
    borderRadius: 8,
  },
  unit: { marginTop: -17, pointerEvents: 'none' },
});
