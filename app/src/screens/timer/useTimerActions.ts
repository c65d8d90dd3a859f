import type { Habit } from '@crews/core';
import { useNavigation } from '@react-navigation/native';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';
import { joinPhrases } from '../../i18n/describe';
import { discardTimer, setTimerRunning, startTimer, stopTimer, undoStop } from '../../timer/timers';
import { useAsk } from '../../ui/Question';
import { useToast } from '../../ui/Toast';
import { useGate } from '../paywall/useGate';
import { useAskToNotify } from '../settings/NotificationNotice';

export function useTimerActions({ id, name }: Habit) {
  const navigation = useNavigation();
  const { store } = usePhone();
  const { t, format } = useWords();
  const gate = useGate();
  const ask = useAsk();
  const toast = useToast();
  const attempt = useAttempt();
  const askToNotify = useAskToNotify();

  async function add(count: number) {
    if (count === 0) {
      await discardTimer(store, id);
      return toast({ text: t('timer.tooShort') });
    }
    const stopped = await stopTimer(store, id, count);
    if (!stopped) return;
    const { day } = stopped.timer;
    toast({
      text: joinPhrases(
        t('timer.added', { name, count }),
        day !== store.today.get() && format.date(day, 'day'),
      ),
      action: { label: t('common.undo'), run: () => attempt(() => undoStop(store, stopped)) },
    });
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    start: () =>
      gate('timer', async () => (await attempt(() => startTimer(store, id))) && askToNotify()),
    setRunning: (running: boolean) => attempt(() => setTimerRunning(store, id, running)),
    stop: (minutes: number) => attempt(() => add(minutes)),
    async discard() {
      const answer = await ask({
        title: t('timer.discardTitle'),
        body: t('timer.discardBody'),
        answers: [{ value: 'discard', label: t('unsaved.discard'), tone: 'danger' }],
      });
      if (answer) await attempt(() => discardTimer(store, id));
    },
  };
}
