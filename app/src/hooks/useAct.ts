import { actInCrew } from '../commands/crews';
import type { CrewAction } from '../sync/outbox';
import { useToast } from '../ui/Toast';
import { useAttempt } from './useAttempt';
import { usePhone } from './usePhone';

/** Puts an action in the outbox, and says `done`, or why not. Resolves to whether it worked. */
export function useAct() {
  const { store } = usePhone();
  const attempt = useAttempt();
  const toast = useToast();
  return (action: CrewAction, done?: string) =>
    attempt(async () => {
      await actInCrew(store, action);
      if (done) toast({ text: done });
    });
}
