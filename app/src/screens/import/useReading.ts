import type { Answers, Question, Refusal } from '@crews/core/import/index';
import { useEffect, useRef, useState } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhone } from '../../hooks/usePhone';
import { useWords } from '../../hooks/useWords';
import { loadImporter } from '../../import/loadImporter';
import type { Offer } from '../../import/readFile';
import type { PickedFile } from '../../ports';

export type Failure = Refusal | { code: 'notRead' };

type Outcome =
  { fraction: number } | { question: Question } | { refusal: Failure } | { offer: Offer };

/** Takes a file from the picker to an offer, a question or a refusal. Null is before any file. */
export function useReading() {
  const phone = usePhone();
  const { t } = useWords();
  const attempt = useAttempt();
  const [reading, setReading] = useState<({ file: PickedFile; answers: Answers } & Outcome) | null>(
    null,
  );
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function read(file: PickedFile, answers: Answers) {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const show = (outcome: Outcome) => {
      if (!signal.aborted) setReading({ file, answers, ...outcome });
    };
    const onProgress = (fraction: number) => show({ fraction });
    onProgress(0);
    try {
      const { readFile } = await loadImporter();
      show(await readFile(phone, file, { answers, signal, onProgress }));
    } catch {
      show({ refusal: { code: 'notRead' } });
    }
  }

  return {
    reading,
    choose: () =>
      attempt(async () => {
        const file = await phone.ports.files.pick();
        if (file) await read(file, {});
      }, t('errors.notRead')),
    answer: (answers: Answers) => reading && read(reading.file, { ...reading.answers, ...answers }),
    startOver() {
      running.current?.abort();
      setReading(null);
    },
  };
}
