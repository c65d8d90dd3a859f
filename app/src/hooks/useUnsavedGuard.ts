import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAsk } from '../ui/Question';
import { useWords } from './useWords';

/** Asks before a screen with unsaved changes is left, by button, swipe or Android's back. */
export function useUnsavedGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const ask = useAsk();
  const { t } = useWords();
  const [exit, setExit] = useState<{ go: () => void }>();

  async function mayDiscard(): Promise<boolean> {
    if (!unsaved) return true;
    const answer = await ask({
      title: t('unsaved.title'),
      body: t('unsaved.body'),
      answers: [{ value: 'discard', label: t('unsaved.discard'), tone: 'danger' }],
      dismiss: t('unsaved.keep'),
    });
    return answer === 'discard';
  }

  usePreventRemove(unsaved && !exit, async ({ data }) => {
    if (await mayDiscard()) navigation.dispatch(data.action);
  });
  useEffect(() => exit?.go(), [exit]);

  return {
    mayDiscard,
    leaving: exit !== undefined,
    /** Leaves without asking, once the guard has been lifted. */
    leave: (go: () => void = navigation.goBack) => setExit((first) => first ?? { go }),
  };
}
