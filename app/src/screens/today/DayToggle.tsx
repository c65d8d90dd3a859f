import { closureOf, outcomeOn } from '@crews/core';
import { useSyncExternalStore } from 'react';
import { usePhone } from '../../hooks/usePhone';
import { useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { Segmented } from '../../ui/Choices';

export function DayToggle({
  yesterday,
  onChange,
}: {
  yesterday: boolean;
  onChange: (yesterday: boolean) => void;
}) {
  const { store } = usePhone();
  const { t } = useWords();
  const today = useToday();
  const count = useSyncExternalStore(
    store.onHabitsOrMarks,
    () =>
      store.habits.get().filter((habit) => {
        const marks = store.tracked(habit.id).get()?.history;
        return (
          marks &&
          outcomeOn(habit, marks, today - 1, today) === 'lapsed' &&
          !closureOf(habit, today - 1, today)
        );
      }).length,
  );
  return (
    <Segmented
      label={t('today.whichDay')}
      value={yesterday}
      onChange={onChange}
      options={[
        {
          value: true,
          label: count > 0 ? t('today.yesterdayOpen', { count }) : t('today.yesterday'),
        },
        { value: false, label: t('tabs.today') },
      ]}
    />
  );
}
