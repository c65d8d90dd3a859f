import type { Habit } from '@crews/core';
import type { Timer } from '@crews/core/timer';
import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import TimerIcon from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useHabits } from '../../hooks/useStore';
import { useWatched } from '../../hooks/useWatched';
import { useWords } from '../../hooks/useWords';
import { setTimerRunning, TIMERS } from '../../timer/timers';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useElapsed } from './useElapsed';

/** Every timer that has not been stopped, so that none is forgotten. */
export function RunningTimers() {
  const timers = useWatched(usePhone().store.records(TIMERS));
  return useHabits().map((habit) => {
    const timer = timers.get(habit.id);
    return timer && <RunningTimer key={habit.id} habit={habit} timer={timer} />;
  });
}

function RunningTimer({ habit: { id, name, color }, timer }: { habit: Habit; timer: Timer }) {
  const navigation = useNavigation();
  const { store } = usePhone();
  const { t } = useWords();
  const { colors } = useTheme();
  const attempt = useAttempt();
  const { running, text } = useElapsed(timer);
  return (
    <Card style={[styles.card, { borderColor: running ? colors.habit[color] : colors.line }]}>
      <Touchable
        label={t('timer.open', { name })}
        accessibilityHint={text}
        onPress={() => navigation.navigate('Timer', { habitId: id })}
        style={styles.summary}
      >
        <TimerIcon size={22} color={running ? colors.habit[color] : colors.muted} />
        <View style={styles.words}>
          <Text variant="label" style={styles.name}>
            {name}
          </Text>
          <Text variant="figure" color={running ? 'ink' : 'muted'} style={styles.time}>
            {text}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={running ? Pause : Play}
        label={t(running ? 'timer.pauseFor' : 'timer.resumeFor', { name })}
        onPress={() => attempt(() => setTimerRunning(store, id, !running))}
      />
    </Card>
  );
}

const ACROSS = { flexDirection: 'row', alignItems: 'center' } as const;

const styles = StyleSheet.create({
  card: { ...ACROSS, paddingVertical: 0, paddingEnd: 8, borderWidth: 1.5 },
  summary: { ...ACROSS, flex: 1, gap: 12, minHeight: 60, paddingVertical: 8 },
  words: { ...ACROSS, flex: 1, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  name: { flexShrink: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
