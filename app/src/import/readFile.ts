import {
  IMPORT_LIMITS,
  readImport,
  suggestChoices,
  type Answers,
  type ImportChoice,
  type ImportPreview,
  type Question,
  type Refusal,
} from '@crews/core/import/index';
import { PLAN } from '../commands/plan';
import type { PhoneBase } from '../phone';
import type { PickedFile } from '../ports';
import { readFor } from './commands';
import { foreseer, type Prospect } from './prospects';

/** A readable file, a first choice for each habit, and a way to weigh other choices. */
export interface Offer {
  preview: ImportPreview;
  prospects: Prospect[];
  foresee: (choice: ImportChoice) => Prospect;
}

interface Options {
  answers: Answers;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Each pause costs a frame, and this many still let Cancel answer at once. */
const BUSY_MS = 60;
/** The rest of the bar is for comparing the file with what is here. */
const READING_SHARE = 0.85;

/** Changes nothing. It rejects once `signal` is aborted. */
export async function readFile(
  { ports, store }: Pick<PhoneBase, 'ports' | 'store'>,
  file: PickedFile,
  { answers, signal, onProgress }: Options,
): Promise<{ offer: Offer } | { question: Question } | { refusal: Refusal }> {
  const limit = IMPORT_LIMITS.tooManyBytes;
  if (file.size > limit) return { refusal: { code: 'tooManyBytes', limit } };

  let busySince = performance.now();
  async function report(fraction: number) {
    if (performance.now() - busySince > BUSY_MS) {
      onProgress(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      busySince = performance.now();
    }
    if (signal.aborted) throw new Error('The import was cancelled');
  }

  const moment = store.moment();
  const result = await readImport(await file.bytes(), {
    ...moment,
    answers,
    weekStart: ports.locale.weekStart(),
    openDatabase: ports.openCopy,
    onProgress: (fraction) => report(fraction * READING_SHARE),
  });
  if (!('preview' in result)) return result;

  const { preview } = result;
  const here = await store.read((reader) => readFor(reader, preview));
  const foresee = foreseer(preview, here, moment);
  const choices = suggestChoices(preview, store.habits.get(), store.slot(PLAN).get(), moment.today);
  const prospects = [];
  for (const choice of choices) {
    prospects.push(foresee(choice));
    await report(READING_SHARE + ((1 - READING_SHARE) * prospects.length) / choices.length);
  }
  return { offer: { preview, prospects, foresee } };
}
