import { crewNameSchema, MAX_CREW_NAME } from '@crews/contract';
import {
  draftOf,
  freshColor,
  latestChange,
  MAX_HABIT_NAME,
  PLAIN_DRAFT,
  type Draft,
} from '@crews/core';
import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { actInCrew, startCrew } from '../../commands/crews';
import { useAttempt } from '../../hooks/useAttempt';
import { useMembership, usePending } from '../../hooks/useCrews';
import { usePhone } from '../../hooks/usePhone';
import { useHabits } from '../../hooks/useStore';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { useWords } from '../../hooks/useWords';
import { describeInvalid } from '../../i18n/describeError';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { ColorPicker } from '../../ui/ColorPicker';
import { Field } from '../../ui/Field';
import { StackHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { CrewGone } from '../crews/CrewGone';
import { HabitChoice } from '../crews/HabitChoice';
import { useEnterCrew } from '../crews/useEnterCrew';
import { WhatCrewSees } from '../crews/WhatCrewSees';
import { FormField } from '../habitEditor/FormField';
import { GoalFields } from '../habitEditor/GoalFields';
import { KindFields, LengthSection } from '../habitEditor/KindFields';
import { ScheduleFields } from '../habitEditor/ScheduleFields';
import { useHabitForm } from '../habitEditor/useHabitForm';

/** Starts a crew, from a new habit or one of the user's, or lets its admin edit it. */
export function CrewEditorScreen({ navigation, route: { params } }: ScreenProps<'CrewEditor'>) {
  const phone = usePhone();
  const words = useWords();
  const { t } = words;
  const attempt = useAttempt();
  const habits = useHabits();
  // Made once, so that trying again after a lost reply starts no second crew.
  const [crewId] = useState(() => params.crewId ?? phone.ports.newId());
  const crew = useMembership(params.crewId)?.crew;
  const unsent = usePending(crewId).find((action) => action.name === 'editCrew')?.input;
  const [habitId, setHabitId] = useState(params.habitId);
  const shared = habits.find(({ id }) => id === habitId);

  const [saved] = useState({
    name: unsent?.name ?? crew?.name ?? '',
    color: unsent?.color ?? crew?.color ?? shared?.color ?? freshColor(habits),
  });
  const [name, setName] = useState(saved.name);
  const [color, setColor] = useState(saved.color);
  const checkedName = crewNameSchema.safeParse(name);

  function initialDraft(): Draft {
    if (!crew) return shared ? { ...draftOf(shared), healthSource: null } : PLAIN_DRAFT;
    const { goals, schedules, start, weekStart, ...plain } = crew.habit;
    return {
      ...PLAIN_DRAFT,
      ...plain,
      goal: latestChange(goals).rule,
      schedule: latestChange(schedules).rule,
      ...unsent?.habit,
    };
  }

  const { form, footing } = useHabitForm(initialDraft(), crew?.habit ?? shared, habitId);
  const { isDirty, isSubmitted, isValid } = form.formState;
  const kind = useWatch({ control: form.control, name: 'kind' });
  const { leave } = useUnsavedGuard(isDirty || name !== saved.name || color !== saved.color);
  const [busy, enter] = useEnterCrew('ownCrews');
  if (params.crewId && !crew) return <CrewGone />;

  function showInvite() {
    navigation.popTo('Tabs', { screen: 'Crews', params: { crewId } });
    navigation.navigate('Invite', { crewId });
  }

  const save = form.handleSubmit(async (habit) => {
    if (!checkedName.success) return;
    const input = { crewId, name: checkedName.data, color, habit };
    if (!crew) {
      const start = () => startCrew(phone, { ...input, weekStart: footing.weekStart }, habitId);
      enter({ habitId, enter: start, onEntered: () => leave(showInvite) });
    } else if (await attempt(() => actInCrew(phone.store, { name: 'editCrew', input }))) {
      leave();
    }
  });

  return (
    <FormProvider {...form}>
      <Screen
        header={<StackHeader closes title={crew ? t('crewEditor.edit') : t('crews.start')} />}
        footer={
          <>
            {isSubmitted && !(isValid && checkedName.success) && (
              <Text variant="detail" color="danger" centered>
                {t('editor.fixErrors')}
              </Text>
            )}
            <Button
              label={crew ? t('common.save') : t('crewEditor.start')}
              busy={busy}
              onPress={() => save()}
            />
          </>
        }
      >
        <Card>
          <Field
            label={t('crewEditor.name')}
            placeholder={t('crewEditor.namePlaceholder')}
            value={name}
            onChangeText={setName}
            error={
              isSubmitted
                ? describeInvalid(words, checkedName.error?.issues[0]?.message, MAX_CREW_NAME)
                : undefined
            }
          />
          <ColorPicker value={color} onChange={setColor} />
        </Card>
        {!crew && <WhatCrewSees kind={kind} />}
        {!crew && (
          <HabitChoice note={t('crewEditor.shareNote')} value={habitId} onChange={setHabitId} />
        )}
        <Section title={t('crewEditor.habit')} note={crew && t('crewEditor.appliesToAll')}>
          <Card>
            <FormField
              name="name"
              label={t('crewEditor.habitName')}
              placeholder={t('editor.namePlaceholder')}
              longest={MAX_HABIT_NAME}
            />
          </Card>
        </Section>
        {crew || shared ? (
          kind === 'challenge' && <LengthSection footing={footing} />
        ) : (
          <KindFields footing={footing} />
        )}
        <GoalFields />
        <ScheduleFields footing={footing} lived={crew?.habit.schedules} />
      </Screen>
    </FormProvider>
  );
}
