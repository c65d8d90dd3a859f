import { elapsedMs, type Timer } from '@crews/core/timer';
import { useCallback, useSyncExternalStore } from 'react';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';

/** Several looks a second, so that no second is shown twice or skipped. */
const LOOK_MS = 200;

/** A timer's time to the second, and the same as "1:02:03". */
export function useElapsed(timer: Timer | undefined) {
  const { clock } = usePhone().ports;
  const { format } = useWords();
  const running = timer !== undefined && timer.runningSince !== null;
  const subscribe = useCallback(
    (look: () => void) => {
      const looking = running ? setInterval(look, LOOK_MS) : undefined;
      return () => clearInterval(looking);
    },
    [running],
  );
  const seconds = useSyncExternalStore(subscribe, () =>
    timer ? Math.floor(elapsedMs(timer, clock.now()) / 1000) : 0,
  );

  const twoDigits = (value: number) => format.number(value).padStart(2, format.number(0));
  const hours = Math.floor(seconds / 3600);
  const rest = `${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
  return {
    running,
    ms: seconds * 1000,
    text: hours > 0 ? `${format.number(hours)}:${rest}` : rest,
  };
}
