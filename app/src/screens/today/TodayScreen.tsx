import { isClockWrong, isDueOn, standingOf, takesSlot, type Day, type Habit } from '@crews/core';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHabits, useToday } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { IconButton } from '../../ui/Button';
import { SectionTitle } from '../../ui/Card';
import { useWide } from '../../ui/Columns';
import { TabHeader } from '../../ui/Header';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { GAP } from '../../ui/theme';
import { ChallengeFinale } from '../challenge/ChallengeFinale';
import { useAddHabit } from '../habitEditor/useAddHabit';
import { AllPaused } from './AllPaused';
import { DayToggle } from './DayToggle';
import { FirstHabit } from './FirstHabit';
import { HabitRow } from './HabitRow';
import { NudgeNotices } from '../crews/NudgeNotice';
import { LapseNotice } from '../paywall/LapseNotice';
import { RunningTimers } from '../timer/RunningTimers';
import { UsageLine } from '../settings/UsageSettings';

export function TodayScreen() {
  const { t, format } = useWords();
  const today = useToday();
  const habits = useHabits().filter((habit) => takesSlot(habit, today));
  const addHabit = useAddHabit();
  // Held as a date, so that a screen left on Yesterday shows Today again after midnight.
  const [chosen, setChosen] = useState<Day | null>(null);
  const yesterday = chosen === today - 1 && habits.length > 0;
  const day = yesterday ? today - 1 : today;

  const header = (
    <TabHeader
      title={yesterday ? t('today.yesterday') : t('tabs.today')}
      subtitle={format.title(day, 'day')}
    >
      <IconButton
        icon={Plus}
        tone="primary"
        label={t('today.add')}
        onPress={() => {
          setChosen(null);
          addHabit();
        }}
      />
    </TabHeader>
  );

  return (
    <Screen inTabs spreads={habits.length > 0} header={header} scroll={habits.length === 0}>
      <ChallengeFinale />
      {habits.length === 0 ? (
        <>
          <FirstHabit />
          <UsageLine />
        </>
      ) : (
        <HabitList
          habits={habits}
          day={day}
          today={today}
          onYesterday={(on) => setChosen(on ? today - 1 : null)}
        />
      )}
    </Screen>
  );
}

interface ListProps {
  habits: Habit[];
  day: Day;
  today: Day;
  onYesterday: (yesterday: boolean) => void;
}

function HabitList({ habits, day, today, onYesterday }: ListProps) {
  const { t } = useWords();
  const yesterday = day < today;
  const shown = yesterday ? habits.filter(({ start }) => start <= day) : habits;
  const locked = shown.filter((habit) => standingOf(habit, today) === 'locked');
  const due = shown.filter((habit) => !locked.includes(habit) && isDueOn(habit, day));
  const notDue = shown.filter((habit) => !locked.includes(habit) && !isDueOn(habit, day));
  const gestures = due.some(({ kind }) => kind !== 'break') && t('today.hint');
  const hint = yesterday ? t('today.yesterdayHint') : gestures;
  const columns = useWide() ? 2 : 1;

  /** Only the habits that are due have no title above them. */
  const linesOf = (some: Habit[], title?: string) =>
    Array.from({ length: Math.ceil(some.length / columns) }, (_, line) => {
      const ids = Array.from({ length: columns }, (_, place) => some[line * columns + place]?.id);
      return { key: ids.join(), ids, title: line === 0 && title, quiet: title !== undefined };
    });

  return (
    <List
      data={[
        ...linesOf(due),
        ...linesOf(notDue, yesterday ? t('today.notDueYesterday') : t('today.notDue')),
        ...linesOf(locked, t('today.locked')),
      ]}
      ListHeaderComponent={
        <View style={styles.top}>
          {isClockWrong(today) && <Notice icon={Clock} text={t('refusal.clockWrong')} />}
          <LapseNotice />
          <RunningTimers />
          <DayToggle yesterday={yesterday} onChange={onYesterday} />
          <NudgeNotices />
          <AllPaused habits={habits} today={today} />
        </View>
      }
      renderItem={({ item: { title, ids, quiet } }) => (
        <View style={styles.item}>
          {title ? <SectionTitle>{title}</SectionTitle> : null}
          <View style={styles.line}>
            {ids.map((id) => (
              <View key={id ?? 'empty'} style={styles.cell}>
                {id ? <HabitRow habitId={id} day={day} today={today} quiet={quiet} /> : null}
              </View>
            ))}
          </View>
        </View>
      )}
      ListFooterComponent={
        <Text variant="detail" color="muted" centered style={styles.hint}>
          {shown.length === 0 ? t('today.nothingYesterday') : hint}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  top: { gap: GAP, marginBottom: 4 },
  item: { gap: 8 },
  line: { flexDirection: 'row', gap: GAP },
  cell: { flex: 1 },
  hint: { paddingTop: 6 },
});
