import { MAX_UNIT_NAME, UNITS } from '@crews/core';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { Card, Section } from '../../ui/Card';
import { Segmented } from '../../ui/Choices';
import { useTextScale } from '../../ui/textSize';
import { FormField } from './FormField';
import type { HabitForm } from './habitForm';

export function GoalFields() {
  const { t } = useWords();
  const breaks = useWatch<HabitForm, 'kind'>({ name: 'kind' }) === 'break';
  const { field: measured } = useController<HabitForm, 'goal.measured'>({ name: 'goal.measured' });
  const { field: unit } = useController<HabitForm, 'goal.unit'>({ name: 'goal.unit' });

  return (
    <Section
      title={t('editor.measure')}
      note={measured.value && !breaks ? t('editor.minimumHint') : null}
    >
      <Card>
        <Segmented
          label={t('editor.measure')}
          value={measured.value}
          onChange={measured.onChange}
          options={[
            { value: false, label: breaks ? t('editor.stop') : t('editor.check') },
            { value: true, label: breaks ? t('editor.stayUnder') : t('editor.count') },
          ]}
        />
        {measured.value && (
          <>
            <Segmented
              label={t('editor.unit')}
              value={unit.value}
              onChange={unit.onChange}
              options={UNITS.map((value) => ({ value, label: t(`units.${value}.choice`) }))}
            />
            {unit.value === 'custom' && (
              <FormField
                name="goal.unitName"
                label={t('editor.unitName')}
                placeholder={t('editor.unitPlaceholder')}
                autoCapitalize="none"
                longest={MAX_UNIT_NAME}
              />
            )}
            {breaks ? (
              <FormField name="goal.limit" label={t('editor.limit')} inputMode="decimal" />
            ) : (
              <TargetFields />
            )}
          </>
        )}
      </Card>
    </Section>
  );
}

function TargetFields() {
  const { t } = useWords();
  const half = { flexGrow: 1, flexBasis: 100 * useTextScale() };
  return (
    <>
      <View style={styles.pair}>
        <View style={half}>
          <FormField
            name="goal.target"
            label={t('editor.target')}
            inputMode="decimal"
            affects={['goal.minimum', 'goal.step']}
          />
        </View>
        <View style={half}>
          <FormField
            name="goal.minimum"
            label={t('editor.minimum')}
            inputMode="decimal"
            placeholder={t('editor.optional')}
          />
        </View>
      </View>
      <FormField
        name="goal.step"
        label={t('editor.step')}
        inputMode="decimal"
        placeholder={t('editor.stepPlaceholder')}
      />
    </>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 } });
