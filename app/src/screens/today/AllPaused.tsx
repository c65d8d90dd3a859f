import { runningPause, type Day, type Habit } from '@crews/core';
import Pause from 'lucide-react-native/icons/pause';
import { resumeHabits } from '../../commands/habits';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** The way back from "Pause all", where the user will look for it. */
export function AllPaused({ habits, today }: { habits: Habit[]; today: Day }) {
  const { store } = usePhone();
  const { t } = useWords();
  const attempt = useAttempt();
  if (!habits.every(({ pauses }) => runningPause(pauses, 'user', today))) return null;
  const ids = habits.map(({ id }) => id);
  return (
    <Notice icon={Pause} text={t('pause.paused', { count: ids.length })}>
      <Button
        small
        label={t('pause.resume')}
        onPress={() => attempt(() => resumeHabits(store, ids))}
      />
    </Notice>
  );
}
