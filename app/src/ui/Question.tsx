import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useWords } from '../hooks/useWords';
import { Button, type Tone } from './Button';
import { Sheet } from './Sheet';

interface Question<Value> {
  title: string;
  body?: string;
  answers: { value: Value; label: string; tone?: Tone }[];
  /** The label of the way out, when "Cancel" does not fit. */
  dismiss?: string;
}

/** Resolves to null when the user backs out. */
type Ask = <const Value extends string>(question: Question<Value>) => Promise<Value | null>;

const AskContext = createContext<Ask | null>(null);

export function useAsk(): Ask {
  const ask = use(AskContext);
  if (!ask) throw new Error('Questions need a screen');
  return ask;
}

/** Asks before something that cannot be taken back. */
export function useConfirm() {
  const ask = useAsk();
  return async (title: string, body: string, label: string) =>
    (await ask({ title, body, answers: [{ value: 'yes', label, tone: 'danger' }] })) !== null;
}

/** Each screen has its own, because iOS can show a sheet only from the screen that is on top. */
export function QuestionProvider({ children }: { children: ReactNode }) {
  const [sheet, setSheet] = useState<ReactNode>(null);
  const ask = useCallback<Ask>(
    (question) =>
      new Promise((resolve) => {
        // A form's keyboard would cover the answers.
        Keyboard.dismiss();
        setSheet(
          <QuestionSheet
            {...question}
            onAnswer={(value) => {
              setSheet(null);
              // What iOS opens next, it would open on this sheet, and close along with it.
              if (Platform.OS === 'ios') requestAnimationFrame(() => resolve(value));
              else resolve(value);
            }}
          />,
        );
      }),
    [],
  );
  return (
    <AskContext value={ask}>
      {children}
      {sheet}
    </AskContext>
  );
}

function QuestionSheet<Value extends string>({
  title,
  body,
  answers,
  dismiss,
  onAnswer,
}: Question<Value> & { onAnswer: (value: Value | null) => void }) {
  const { t } = useWords();
  const informs = answers.length === 0;
  return (
    <Sheet title={title} body={body} onClose={() => onAnswer(null)}>
      {answers.map(({ value, ...button }) => (
        <Button key={value} {...button} onPress={() => onAnswer(value)} />
      ))}
      <Button
        tone={informs ? 'primary' : 'plain'}
        label={dismiss ?? (informs ? t('common.ok') : t('common.cancel'))}
        onPress={() => onAnswer(null)}
      />
    </Sheet>
  );
}
