import { createContext, use } from 'react';
import type { Words } from '../i18n/words';

export const WordsContext = createContext<Words | null>(null);

export function useWords(): Words {
  const words = use(WordsContext);
  if (!words) throw new Error('No language is loaded');
  return words;
}
