import {
  allowanceOf,
  MAX_REMINDERS,
  minuteOfDay,
  WEEKDAYS,
  type Reminder,
  type Weekday,
} from '@crews/core';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { PLAN } from '../../commands/plan';
import { usePhone } from '../../hooks/usePhone';
import { useSlot } from '../../hooks/useStore';
import { useWatched } from '../../hooks/useWatched';
import { useWords } from '../../hooks/useWords';
import { describeInvalid } from '../../i18n/describeError';
import { IconButton } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { FieldError } from '../../ui/Field';
import { Row, Rows } from '../../ui/Row';
import { WeekdayPicker } from '../../ui/WeekdayPicker';
import { useGate } from '../paywall/useGate';
import { DailyReminder } from '../settings/DailyReminder';
import { NotificationNotice, useAskToNotify } from '../settings/NotificationNotice';
import type { HabitForm } from './habitForm';

/** Nine in the morning, and then the hour after the last one. */
function nextReminder(last: Reminder | undefined): Reminder {
  const hour = last ? (Math.floor(minuteOfDay(last.time) / 60) + 1) % 24 : 9;
  return { time: `${String(hour).padStart(2, '0')}:00`, weekdays: [...WEEKDAYS] };
}

export function ReminderFields({ weekStart }: { weekStart: Weekday }) {
  const phone = usePhone();
  const words = useWords();
  const { t } = words;
  const gate = useGate();
  const askToNotify = useAskToNotify();
  const allowed = allowanceOf(useSlot(PLAN)).reminders;
  const daily = useWatched(phone.reminders.daily);
  const {
    field: { value: reminders, onChange },
    formState: { errors },
  } = useController<HabitForm, 'reminders'>({ name: 'reminders' });
  const { TimePicker } = phone.ports.pickers;
  const count = reminders.length;

  const add = () =>
    gate('reminders', () => {
      // Reminders that were kept through a lapse are what the user came for.
      if (allowed || count === 0) onChange([...reminders, nextReminder(reminders.at(-1))]);
      return askToNotify();
    });
  const change = (at: number, changes: Partial<Reminder>) =>
    onChange(reminders.map((it, index) => (index === at ? { ...it, ...changes } : it)));

  if (!allowed && !errors.reminders) {
    return (
      <Section title={t('reminders.title')}>
        <DailyReminder>
          <Row
            icon={BellPlus}
            title={t('reminders.own')}
            detail={count > 0 ? t('reminders.kept', { count }) : t('reminders.ownDetail')}
            onPress={add}
          />
        </DailyReminder>
        {daily !== null && <NotificationNotice />}
      </Section>
    );
  }

  return (
    <Section title={t('reminders.title')} note={count > 0 ? t('reminders.ownNote') : null}>
      {reminders.map(({ time, weekdays }, index) => (
        <Card key={index}>
          <View style={styles.time}>
            <TimePicker
              label={t('reminders.timeOf', { number: index + 1 })}
              value={time}
              onChange={(picked) => change(index, { time: picked })}
            />
            <IconButton
              icon={X}
              tone="plain"
              label={t('reminders.remove', { number: index + 1 })}
              onPress={() => onChange(reminders.filter((_, other) => other !== index))}
            />
          </View>
          <WeekdayPicker
            label={t('reminders.daysOf', { number: index + 1 })}
            weekStart={weekStart}
            value={weekdays}
            onChange={(picked) => change(index, { weekdays: picked })}
          />
          <FieldError
            error={describeInvalid(words, errors.reminders?.[index]?.weekdays?.message)}
          />
        </Card>
      ))}
      {count < MAX_REMINDERS && (
        <Rows>
          <Row icon={BellPlus} title={t('reminders.add')} onPress={add} />
        </Rows>
      )}
      {count > 0 && <NotificationNotice />}
    </Section>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
