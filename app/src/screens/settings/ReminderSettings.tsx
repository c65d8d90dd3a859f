import { allowanceOf, takesSlot } from '@crews/core';
import { PLAN } from '../../commands/plan';
import { usePhone } from '../../hooks/usePhone';
import { useHabits, useSlot, useToday } from '../../hooks/useStore';
import { useWatched } from '../../hooks/useWatched';
import { useWords } from '../../hooks/useWords';
import { Section } from '../../ui/Card';
import { DailyReminder } from './DailyReminder';
import { NotificationNotice } from './NotificationNotice';

export function ReminderSettings() {
  const { reminders } = usePhone();
  const { t } = useWords();
  const today = useToday();
  const allowed = allowanceOf(useSlot(PLAN)).reminders;
  const daily = useWatched(reminders.daily);
  const denied = useWatched(reminders.permission) === 'denied';
  const habits = useHabits().filter((habit) => takesSlot(habit, today));
  const count = habits.flatMap((habit) => habit.reminders).length;
  const expected = daily !== null || count > 0 || habits.some(({ crewId }) => crewId !== null);
  const kept = count > 0 ? t('reminders.kept', { count }) : null;

  return (
    <Section title={t('reminders.title')} note={allowed ? t('reminders.inEditor') : kept}>
      {(expected || denied) && <NotificationNotice />}
      <DailyReminder />
    </Section>
  );
}
