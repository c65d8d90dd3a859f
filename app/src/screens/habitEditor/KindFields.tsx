import { CHALLENGE_LENGTHS, HABIT_KINDS } from '@crews/core';
import { useController } from 'react-hook-form';
import { useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { describeInvalid } from '../../i18n/describeError';
import { Card, Section } from '../../ui/Card';
import { Chips, Segmented } from '../../ui/Choices';
import { DateField } from '../../ui/DateField';
import { FieldError } from '../../ui/Field';
import { Text } from '../../ui/Text';
import { lastDayOf, type Footing, type HabitForm } from './habitForm';

export function KindFields({ footing }: { footing: Footing }) {
  const { t } = useWords();
  const { field: kind } = useController<HabitForm, 'kind'>({ name: 'kind' });
  return (
    <Section title={t('editor.kind')}>
      <Card>
        <Segmented
          label={t('editor.kind')}
          value={kind.value}
          onChange={kind.onChange}
          options={HABIT_KINDS.map((value) => ({
            value,
            label: t(`editor.kinds.${value}`),
          }))}
        />
        <Text variant="detail" color="muted">
          {t(`editor.kindHints.${kind.value}`)}
        </Text>
        {kind.value === 'challenge' && <LengthFields footing={footing} />}
      </Card>
    </Section>
  );
}

/** The length alone, for a challenge whose kind is settled. */
export function LengthSection({ footing }: { footing: Footing }) {
  return (
    <Section title={useWords().t('editor.length')}>
      <Card>
        <LengthFields footing={footing} />
      </Card>
    </Section>
  );
}

function LengthFields({ footing }: { footing: Footing }) {
  const words = useWords();
  const { t, format } = words;
  const today = useToday();
  const { field: length } = useController<HabitForm, 'length'>({
    name: 'length',
    rules: { deps: 'end' },
  });
  const { field: end, fieldState } = useController<HabitForm, 'end'>({ name: 'end' });
  const lastDay = lastDayOf({ length: length.value, end: end.value }, footing);
  return (
    <>
      <Chips<HabitForm['length']>
        label={t('editor.length')}
        value={length.value}
        onChange={length.onChange}
        options={[
          ...CHALLENGE_LENGTHS.map((count) => ({
            value: count,
            label: t('editor.days', { count }),
          })),
          { value: 'date', label: t('editor.untilDate') },
        ]}
      />
      {length.value === 'date' ? (
        <DateField
          label={t('editor.lastDay')}
          value={end.value}
          earliest={today}
          onChange={end.onChange}
        />
      ) : (
        <Text variant="detail" color="muted">
          {t('editor.endsOn', { date: format.date(lastDay, 'day') })}
        </Text>
      )}
      <FieldError error={describeInvalid(words, fieldState.error?.message)} />
    </>
  );
}
