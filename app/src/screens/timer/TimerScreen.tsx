import { MINUTE_MS } from '@crews/contract/zones';
import { closureOf, ruleOn } from '@crews/core';
import { isDoubtful, isTimed, lastReached, milestonesOf, minutesToAdd } from '@crews/core/timer';
import Calendar from 'lucide-react-native/icons/calendar';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhone } from '../../hooks/usePhone';
import { useToday, useTracked } from '../../hooks/useStore';
import { useWatched } from '../../hooks/useWatched';
import { useWords } from '../../hooks/useWords';
import { describeMinimum, describeProgress } from '../../i18n/describe';
import type { ScreenProps } from '../../navigation/routes';
import { entryOn, type Tracked } from '../../store/tracked';
import { TIMERS } from '../../timer/timers';
import { Button, IconButton } from '../../ui/Button';
import { StackHeader } from '../../ui/Header';
import { Notice } from '../../ui/Notice';
import { Pair } from '../../ui/Pair';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { HabitGone } from '../HabitGone';
import { NotificationNotice } from '../settings/NotificationNotice';
import { CorrectionSheet } from './CorrectionSheet';
import { TimerRing } from './TimerRing';
import { useElapsed } from './useElapsed';
import { useTimerActions } from './useTimerActions';

export function TimerScreen({ route }: ScreenProps<'Timer'>) {
  const tracked = useTracked(route.params.habitId);
  return tracked ? <HabitTimer tracked={tracked} /> : <HabitGone />;
}

function HabitTimer({ tracked }: { tracked: Tracked }) {
  const { store, ports } = usePhone();
  const words = useWords();
  const { t, format } = words;
  const today = useToday();
  const { habit } = tracked;
  const timer = useWatched(store.record(TIMERS, habit.id));
  const { running, ms, text } = useElapsed(timer);
  const actions = useTimerActions(habit);
  const [correcting, setCorrecting] = useState(false);

  const day = timer?.day ?? today;
  const goal = ruleOn(habit.goals, day);
  const header = (
    <StackHeader title={habit.name} subtitle={format.title(day, 'day')}>
      {timer && <IconButton icon={Trash} label={t('timer.discard')} onPress={actions.discard} />}
    </StackHeader>
  );
  if (!isTimed(goal)) {
    return (
      <Screen header={header}>
        <Notice icon={Lock} text={t('timer.notMinutes')} />
      </Screen>
    );
  }

  const entry = entryOn(tracked, day);
  const earlier = entry.count ?? 0;
  const closure = closureOf(habit, day, day);
  const milestones = milestonesOf(goal, entry);
  const reached = lastReached(milestones, ms);
  const minutes = minutesToAdd(milestones, ms);
  const doubtful = timer !== undefined && isDoubtful(timer, goal, ports.clock.now());
  const amount = goal.type === 'count' && describeMinimum(words, goal);
  const standing = reached
    ? t(`timer.reached.${reached.name}`)
    : amount && t('goal.minimum', { amount });

  const footer = timer ? (
    <Pair>
      <Button
        tone="quiet"
        icon={running ? Pause : Play}
        label={running ? t('timer.pause') : t('timer.resume')}
        onPress={() => actions.setRunning(!running)}
      />
      <Button
        icon={Square}
        label={t('timer.stop')}
        disabled={closure !== null}
        onPress={() => (doubtful ? setCorrecting(true) : actions.stop(minutes))}
      />
    </Pair>
  ) : (
    <Button
      icon={Play}
      label={t('timer.start')}
      disabled={closure !== null}
      onPress={actions.start}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <TimerRing goal={goal} minutes={earlier + ms / MINUTE_MS} color={habit.color}>
        <Text
          role="timer"
          variant={ms < 60 * MINUTE_MS ? 'hero' : 'title'}
          color={running ? 'ink' : 'muted'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.time}
        >
          {text}
        </Text>
      </TimerRing>
      <View style={styles.words}>
        <Text variant="figure" centered>
          {describeProgress(words, goal, earlier + Math.floor(ms / MINUTE_MS))}
        </Text>
        {standing ? (
          <Text variant={reached ? 'heading' : 'body'} color={reached ? 'ink' : 'muted'} centered>
            {standing}
          </Text>
        ) : null}
      </View>
      {closure && <Notice icon={Lock} text={t(`refusal.${closure}`)} />}
      {day !== today && (
        <Notice icon={Calendar} text={t('timer.goesTo', { date: format.date(day, 'day') })} />
      )}
      {timer && !closure && (
        <View style={styles.words}>
          <Button
            small
            tone="quiet"
            icon={Pencil}
            label={t('timer.correct')}
            onPress={() => setCorrecting(true)}
          />
        </View>
      )}
      <Text variant="detail" color="muted" centered>
        {timer && !running ? t('timer.paused') : t('timer.runsOn')}
      </Text>
      {running && <NotificationNotice text={t('timer.silent')} />}
      {correcting && (
        <CorrectionSheet
          body={doubtful ? t('timer.doubtful', { time: text }) : undefined}
          suggested={doubtful ? null : minutes}
          onAdd={actions.stop}
          onClose={() => setCorrecting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'] },
  words: { alignItems: 'center', gap: 4 },
});
