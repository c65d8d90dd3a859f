import { draftOf, scheduleSchema, type Habit, type Schedule, type Streak } from '@crews/core';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { describeStreak } from '../../i18n/describe';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { formOf, scheduleOf } from '../habitEditor/habitForm';
import { ScheduleFields } from '../habitEditor/ScheduleFields';

interface Props {
  habit: Habit;
  streakUnder: (schedule: Schedule) => Streak;
  onPick: (schedule: Schedule) => void;
  onClose: () => void;
}

export function ScheduleSheet({ habit, streakUnder, onPick, onClose }: Props) {
  const words = useWords();
  const { t, format } = words;
  const footing = { start: habit.start, cycleStart: habit.start, weekStart: habit.weekStart };
  const form = useForm({ defaultValues: formOf(draftOf(habit), footing, useToday(), format) });
  const schedule = scheduleOf(useWatch({ control: form.control, name: 'schedule' }), footing);
  const isValid = scheduleSchema.safeEncode(schedule).success;
  return (
    <Sheet title={habit.name} body={t('importing.preview.scheduleBody')} onClose={onClose}>
      <FormProvider {...form}>
        <ScheduleFields footing={footing} />
      </FormProvider>
      <Text variant="heading" color={isValid ? 'ink' : 'danger'} centered aria-live="polite">
        {isValid ? describeStreak(words, streakUnder(schedule)) : t('invalid.noWeekday')}
      </Text>
      <Button
        label={t('importing.preview.useSchedule')}
        disabled={!isValid}
        onPress={() => {
          onPick(schedule);
          onClose();
        }}
      />
      <Button tone="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
