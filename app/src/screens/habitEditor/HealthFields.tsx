import { HEALTH_SOURCES, type HealthSource } from '@crews/core';
import { fitsSource, HEALTH_GOALS } from '@crews/core/health/filling';
import { useEffect, useTransition } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useWords } from '../../hooks/useWords';
import { Card, Section } from '../../ui/Card';
import { Segmented } from '../../ui/Choices';
import { Text } from '../../ui/Text';
import { useGate } from '../paywall/useGate';
import { HealthNotice, useHealthLink } from '../settings/HealthNotice';
import type { HabitForm } from './habitForm';

export function HealthFields() {
  const { t, format } = useWords();
  const gate = useGate();
  const { allowed, link } = useHealthLink();
  const [linking, startLinking] = useTransition();
  const { getValues, setValue } = useFormContext<HabitForm>();
  const {
    field: { value: source, onChange },
    formState: { isSubmitted },
  } = useController<HabitForm, 'healthSource'>({ name: 'healthSource' });
  const [kind, measured, unit] = useWatch<HabitForm, ['kind', 'goal.measured', 'goal.unit']>({
    name: ['kind', 'goal.measured', 'goal.unit'],
  });

  const counted = measured && kind !== 'break';
  const unfit = source !== null && !(counted && fitsSource({ type: 'count', unit }, source));
  useEffect(() => {
    if (unfit) onChange(null);
  }, [unfit, onChange]);

  function pick(picked: HealthSource) {
    const change = { shouldDirty: true, shouldValidate: isSubmitted };
    const { target, minimum } = getValues('goal');
    const suggested = (field: 'target' | 'minimum', of: HealthSource | null) =>
      format.countField(of && HEALTH_GOALS[of][field]);
    setValue('goal.measured', true, change);
    setValue('goal.unit', HEALTH_GOALS[picked].unit, change);
    // Numbers that the user typed stay as they are.
    if (target === suggested('target', source) && minimum === suggested('minimum', source)) {
      setValue('goal.target', suggested('target', picked), change);
      setValue('goal.minimum', suggested('minimum', picked), change);
    }
    onChange(picked);
    startLinking(async () => void (await link([picked])));
  }

  if (kind === 'break') return null;
  const pitch = allowed ? t('health.offHint') : t('health.offHintFree');
  return (
    <Section title={t('health.title')} note={source && allowed ? t('health.manualWins') : null}>
      <Card>
        <Segmented<HealthSource | null>
          label={t('health.title')}
          value={source}
          onChange={(picked) => (picked ? gate('health', () => pick(picked)) : onChange(null))}
          options={[
            { value: null, label: t('health.off') },
            ...HEALTH_SOURCES.map((value) => ({ value, label: t(`health.sources.${value}`) })),
          ]}
        />
        <Text variant="detail" color="muted">
          {source ? t(`health.hints.${source}`) : pitch}
        </Text>
      </Card>
      {source && !linking && <HealthNotice sources={[source]} />}
    </Section>
  );
}
