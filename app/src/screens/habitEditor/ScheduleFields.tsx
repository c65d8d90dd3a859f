import {
  EVERY_N_DAYS,
  latestChange,
  reschedule,
  TIMES_PER_WEEK,
  type Dated,
  type Schedule,
} from '@crews/core';
import { useController } from 'react-hook-form';
import { useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { describeSchedule } from '../../i18n/describe';
import { describeInvalid } from '../../i18n/describeError';
import { announce } from '../../ui/announce';
import { Card, Section } from '../../ui/Card';
import { Chips } from '../../ui/Choices';
import { FieldError } from '../../ui/Field';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { WeekdayPicker } from '../../ui/WeekdayPicker';
import { scheduleOf, type Footing, type HabitForm } from './habitForm';

const TYPES = ['daily', 'weekdays', 'timesPerWeek', 'everyNDays'] as const;

const STEPPED = {
  timesPerWeek: { key: 'timesPerWeek', range: TIMES_PER_WEEK },
  everyNDays: { key: 'everyN', range: EVERY_N_DAYS },
  daily: null,
  weekdays: null,
} as const;

interface Props {
  footing: Footing;
  /** The schedules of a habit that has earlier marks, for which a change may have to wait. */
  lived?: Dated<Schedule>;
}

export function ScheduleFields({ footing, lived }: Props) {
  const words = useWords();
  const { t, format } = words;
  const today = useToday();
  const {
    field: { value, onChange },
    formState,
  } = useController<HabitForm, 'schedule'>({ name: 'schedule' });
  const change = (changes: Partial<HabitForm['schedule']>) => onChange({ ...value, ...changes });
  const schedule = scheduleOf(value, footing);
  const stepped = STEPPED[value.type];
  const starts = lived ? latestChange(reschedule(lived, schedule, today, true)).from : today;

  return (
    <Section
      title={t('editor.schedule')}
      note={starts > today ? t('editor.scheduleWaits', { date: format.date(starts, 'day') }) : null}
    >
      <Card>
        <Chips
          label={t('editor.schedule')}
          value={value.type}
          onChange={(type) => change({ type })}
          options={TYPES.map((type) => ({ value: type, label: t(`editor.schedules.${type}`) }))}
        />
        {value.type === 'weekdays' && (
          <>
            <WeekdayPicker
              label={t('editor.weekdays')}
              weekStart={footing.weekStart}
              value={value.weekdays}
              onChange={(weekdays) => change({ weekdays })}
            />
            <FieldError
              error={describeInvalid(words, formState.errors.schedule?.weekdays?.message)}
            />
          </>
        )}
        {stepped && (
          <Stepper
            value={value[stepped.key]}
            range={stepped.range}
            onStep={(step) => {
              const next = { ...value, [stepped.key]: value[stepped.key] + step };
              onChange(next);
              announce(describeSchedule(words, scheduleOf(next, footing)));
            }}
          >
            <Text variant="heading" centered>
              {describeSchedule(words, schedule)}
            </Text>
          </Stepper>
        )}
      </Card>
    </Section>
  );
}
