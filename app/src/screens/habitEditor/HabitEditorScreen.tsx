import { draftOf, freshColor, hasMarksBefore, MAX_HABIT_NAME, PLAIN_DRAFT } from '@crews/core';
import { useState } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { addHabit, updateHabit } from '../../commands/habits';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useToday, useTracked } from '../../hooks/useStore';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { useWords } from '../../hooks/useWords';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { ColorPicker } from '../../ui/ColorPicker';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { suggestionOf } from '../today/suggestions';
import { FormField } from './FormField';
import { GoalFields } from './GoalFields';
import { HabitActions } from './HabitActions';
import { KindFields, LengthSection } from './KindFields';
import { ScheduleFields } from './ScheduleFields';
import { useHabitForm } from './useHabitForm';
import { CrewFields } from './CrewFields';
import { HealthFields } from './HealthFields';
import { ReminderFields } from './ReminderFields';

export function HabitEditorScreen({ navigation, route }: ScreenProps<'HabitEditor'>) {
  const { store, ports, usage } = usePhone();
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const attempt = useAttempt();
  const { habitId, suggestion, sequelTo } = route.params;
  const tracked = useTracked(habitId ?? '');
  const challenge = useTracked(sequelTo ?? '')?.habit;

  const { form, footing } = useHabitForm(
    tracked
      ? draftOf(tracked.habit)
      : {
          ...PLAIN_DRAFT,
          color: freshColor(store.habits.get()),
          ...(suggestion && suggestionOf(words, suggestion)),
          ...(challenge && { ...draftOf(challenge), kind: 'build', end: null }),
        },
    tracked?.habit,
  );
  const { isDirty, isSubmitting, isSubmitted, isValid } = form.formState;
  const { leave, leaving, mayDiscard } = useUnsavedGuard(isDirty);
  const [sharing, setSharing] = useState(false);
  const hasPast = tracked !== undefined && hasMarksBefore(tracked.history, today);

  const save = form.handleSubmit((draft) =>
    attempt(async () => {
      const id = habitId ?? ports.newId();
      await (habitId
        ? updateHabit(store, id, draft)
        : addHabit(store, draft, id, footing.weekStart));
      if (!habitId) usage.count('habitCreated');
      leave(sharing ? () => navigation.replace('CrewEditor', { habitId: id }) : navigation.goBack);
    }),
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <StackHeader closes title={habitId ? t('editor.editTitle') : t('editor.newTitle')} />
        }
        footer={
          <>
            {isSubmitted && !isValid ? (
              <Text variant="detail" color="danger" centered>
                {t('editor.fixErrors')}
              </Text>
            ) : (
              hasPast &&
              isDirty && (
                <Text variant="caption" color="muted" centered>
                  {t('editor.appliesFromToday')}
                </Text>
              )
            )}
            <Button
              label={t('common.save')}
              disabled={isSubmitting || leaving}
              onPress={() => save()}
            />
          </>
        }
      >
        <Card>
          <FormField
            name="name"
            label={t('editor.name')}
            placeholder={t('editor.namePlaceholder')}
            longest={MAX_HABIT_NAME}
            autoFocus={!habitId && !suggestion}
            enterKeyHint="done"
          />
          <Controller
            control={form.control}
            name="color"
            render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
          />
        </Card>
        {!tracked?.habit.crewId && (
          <>
            {hasPast ? (
              tracked.habit.end !== null && <LengthSection footing={footing} />
            ) : (
              <KindFields footing={footing} />
            )}
            <GoalFields />
            <ScheduleFields
              footing={footing}
              lived={hasPast ? tracked.habit.schedules : undefined}
            />
          </>
        )}
        <HealthFields />
        <ReminderFields weekStart={footing.weekStart} />
        <CrewFields habit={tracked?.habit} sharing={sharing} onSharing={setSharing} />
        {tracked && (
          <Section title={t('editor.manage')}>
            <HabitActions
              tracked={tracked}
              mayLeave={mayDiscard}
              onMoved={() => leave(navigation.popToTop)}
            />
          </Section>
        )}
      </Screen>
    </FormProvider>
  );
}
