import {
  closureOf,
  MAX_NOTE,
  outcomeOn,
  ruleOn,
  standingOf,
  withStatus,
  yearOf,
  type Day,
  type Status,
} from '@crews/core';
import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { saveDay } from '../../commands/mark';
import { Refusal } from '../../commands/refusal';
import { useAttempt } from '../../hooks/useAttempt';
import { useMarking } from '../../hooks/useMarking';
import { usePhone } from '../../hooks/usePhone';
import { useToday, useTracked } from '../../hooks/useStore';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { useWords } from '../../hooks/useWords';
import { describeChallengeDay, describeOutcome, joinPhrases } from '../../i18n/describe';
import { describeInvalid } from '../../i18n/describeError';
import type { ScreenProps } from '../../navigation/routes';
import { entryOn, streakOn, type Tracked } from '../../store/tracked';
import { announce } from '../../ui/announce';
import { Button, IconButton } from '../../ui/Button';
import { FieldError, Input } from '../../ui/Field';
import { StackHeader } from '../../ui/Header';
import { Notice } from '../../ui/Notice';
import { Row, Rows } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { RADIUS, useTheme } from '../../ui/theme';
import { useToast } from '../../ui/Toast';
import { HabitGone } from '../HabitGone';
import { CountCard } from './CountCard';
import { DayChoices } from './DayChoices';
import { DayRing } from './DayRing';
import { useDayForm } from './useDayForm';
import { TimerButton } from '../timer/TimerButton';

export function HabitDayScreen(props: ScreenProps<'HabitDay'>) {
  const { store } = usePhone();
  const { t } = useWords();
  const toast = useToast();
  const { habitId, day } = props.route.params;
  const tracked = useTracked(habitId);
  const year = yearOf(day);
  useEffect(() => {
    store.loadYear(habitId, year).catch(() => toast({ text: t('errors.notRead'), error: true }));
  }, [store, habitId, year, toast, t]);
  return tracked ? <HabitDay {...props} tracked={tracked} /> : <HabitGone />;
}

function HabitDay({ navigation, route, tracked }: ScreenProps<'HabitDay'> & { tracked: Tracked }) {
  const { store } = usePhone();
  const words = useWords();
  const { t, format } = words;
  const { colors } = useTheme();
  const today = useToday();
  const attempt = useAttempt();
  const { offerUndo } = useMarking();

  const { habitId, day } = route.params;
  const { habit } = tracked;
  const goal = ruleOn(habit.goals, day);
  const form = useDayForm(goal, entryOn(tracked, day));
  const { mayDiscard, leave } = useUnsavedGuard(form.unsaved);
  const closure = closureOf(habit, day, today);
  const outcome = outcomeOn(habit, tracked.history, day, today);
  const takesNotes = standingOf(habit, today) === 'active' && outcome !== 'outside';
  const streakIf = (status: Status) =>
    streakOn({ ...tracked, history: withStatus(tracked.history, day, status) }, today).current;

  async function goTo(other: Day) {
    if (other === day || !(await mayDiscard())) return;
    navigation.setParams({ day: other });
    const went = outcomeOn(habit, tracked.history, other, today);
    announce(
      joinPhrases(
        format.date(other, 'day'),
        describeOutcome(words, ruleOn(habit.goals, other), went),
      ),
    );
  }

  const save = () =>
    attempt(async () => {
      if (closure && form.changes.action) {
        // The day closed while it was open here. Its note can still be saved.
        await saveDay(store, { habitId, day, note: form.changes.note });
        form.dropMark();
        throw new Refusal(closure);
      }
      const marked = await saveDay(store, { habitId, day, ...form.changes });
      if (marked) offerUndo(habit, marked);
      leave();
    });

  const subtitle = joinPhrases(
    format.title(day, yearOf(day) === yearOf(today) ? 'day' : 'dayWithYear'),
    ['lapsed', 'paused', 'unscheduled'].includes(outcome) && describeOutcome(words, goal, outcome),
  );

  return (
    <Screen
      header={
        <StackHeader title={habit.name} subtitle={subtitle}>
          {closure !== 'completed' && (
            <IconButton
              icon={Pencil}
              label={t('day.edit')}
              onPress={() => navigation.navigate('HabitEditor', { habitId })}
            />
          )}
        </StackHeader>
      }
      footer={
        (!closure || form.unsaved) && (
          <Button
            label={t('common.save')}
            disabled={!!(form.countError ?? form.noteError)}
            onPress={save}
          />
        )
      }
    >
      <DayRing tracked={tracked} day={day} today={today} status={form.mark.status} onDay={goTo} />
      {closure && <Notice icon={Lock} text={t(`refusal.${closure}`)} />}
      <DayChoices
        goal={goal}
        color={colors.habit[habit.color]}
        value={form.mark.status}
        disabled={closure !== null}
        missEndsStreak={streakIf('missed') === 0 && streakIf('rest') > 0}
        onChange={form.choose}
      />
      {goal.type !== 'check' && <CountCard goal={goal} form={form} disabled={closure !== null} />}
      {day === today && !closure && (
        <TimerButton habitId={habitId} goal={goal} disabled={form.unsaved} />
      )}
      {(takesNotes || form.note !== '') && (
        <Input
          multiline
          label={t('day.note')}
          placeholder={t('day.addNote')}
          readOnly={!takesNotes}
          value={form.note}
          onChangeText={form.typeNote}
          style={[styles.note, { backgroundColor: colors.card }]}
        />
      )}
      <FieldError error={describeInvalid(words, form.noteError, MAX_NOTE)} />
      <Rows>
        {habit.end !== null && (
          <Row
            icon={Flag}
            title={t('challenge.title')}
            detail={describeChallengeDay(words, habit, today)}
            onPress={() => navigation.navigate('Challenge', { habitId })}
          />
        )}
        <Row
          icon={Calendar}
          title={t('day.history')}
          onPress={() => navigation.navigate('History', { habitId }, { pop: true })}
        />
      </Rows>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 52, padding: 16, borderRadius: RADIUS.card, verticalAlign: 'top' },
});
