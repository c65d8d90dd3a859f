import { describeError } from '../i18n/describeError';
import { useToast } from '../ui/Toast';
import { useWords } from './useWords';

/** Runs what the user asked for, and tells them if it fails. Resolves to whether it worked. */
export function useAttempt() {
  const toast = useToast();
  const words = useWords();
  return async (action: () => Promise<unknown>, failure?: string): Promise<boolean> => {
    try {
      await action();
      return true;
    } catch (error) {
      toast({ text: describeError(words, error, failure), error: true });
      return false;
    }
  };
}
