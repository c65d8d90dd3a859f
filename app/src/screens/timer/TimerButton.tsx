import { allowanceOf, type Goal } from '@crews/core';
import { isTimed } from '@crews/core/timer';
import { useNavigation } from '@react-navigation/native';
import TimerIcon from 'lucide-react-native/icons/timer';
import { PLAN } from '../../commands/plan';
import { usePhone } from '../../hooks/usePhone';
import { useSlot } from '../../hooks/useStore';
import { useWatched } from '../../hooks/useWatched';
import { useWords } from '../../hooks/useWords';
import { joinPhrases } from '../../i18n/describe';
import { TIMERS } from '../../timer/timers';
import { Row, Rows } from '../../ui/Row';
import { useGate } from '../paywall/useGate';
import { useElapsed } from './useElapsed';

interface Props {
  habitId: string;
  goal: Goal;
  /** The day has unsaved changes, which would be saved over the timer's minutes. */
  disabled: boolean;
}

export function TimerButton({ habitId, goal, disabled }: Props) {
  const navigation = useNavigation();
  const { t } = useWords();
  const gate = useGate();
  const allowed = allowanceOf(useSlot(PLAN)).timer;
  const timer = useWatched(usePhone().store.record(TIMERS, habitId));
  const { running, text } = useElapsed(timer);
  if (!isTimed(goal)) return null;

  const open = () => navigation.navigate('Timer', { habitId });
  const detail = timer
    ? joinPhrases(t(running ? 'timer.running' : 'timer.paused'), text)
    : t(allowed ? 'timer.detail' : 'timer.withPro');
  return (
    <Rows>
      <Row
        icon={TimerIcon}
        title={t('timer.title')}
        detail={disabled ? t('timer.saveFirst') : detail}
        disabled={disabled}
        // A timer that outlives Pro can still be finished.
        onPress={timer ? open : () => gate('timer', open)}
      />
    </Rows>
  );
}
