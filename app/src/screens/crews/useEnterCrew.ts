import { Refusal } from '@crews/contract';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useTask } from '../../hooks/useTask';
import { isAllowed, useGate } from '../paywall/useGate';
import { useAskToNotify } from '../settings/NotificationNotice';
import { useSignedIn } from '../signIn/useSignedIn';

interface Entry {
  /** Without one, the crew needs a free slot for its habit. */
  habitId: string | undefined;
  enter: () => Promise<unknown>;
  onEntered: () => void;
  onRefused?: () => void;
}

/** Starts or joins a crew, by way of Sign-in and the Paywall where they are needed. */
export function useEnterCrew(limit: 'joinedCrews' | 'ownCrews') {
  const { store } = usePhone();
  const signedIn = useSignedIn();
  const gate = useGate();
  const attempt = useAttempt();
  const askToNotify = useAskToNotify();
  const [busy, run] = useTask();

  const tryToEnter = (entry: Entry): Promise<boolean> =>
    attempt(async () => {
      try {
        await run(entry.enter);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        if (error.code === 'proRequired' && !isAllowed(store, limit))
          return gate(limit, () => tryToEnter(entry));
        entry.onRefused?.();
        throw error;
      }
      entry.onEntered();
      void askToNotify();
    });

  const enter = (entry: Entry) =>
    signedIn(() => (entry.habitId ? tryToEnter(entry) : gate('habits', () => tryToEnter(entry))));
  return [busy, enter] as const;
}
