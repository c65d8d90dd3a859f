import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import {
  dayOf,
  latestChange,
  parseIsoDate,
  roundCount,
  scheduleSchema,
  standingOf,
  toIsoDate,
  type Day,
} from '@crews/core';
import {
  DATE_ORDERS,
  IMPORT_LIMITS,
  readImport,
  type ImportPreview,
  type Question,
  type Refusal,
} from '@crews/core/import/index';
import { openDatabaseCopy } from './openDatabaseCopy';

const USAGE = `Usage: npm run -s import:preview -- FILE [--date-order ${DATE_ORDERS.join('|')}] [--from-loop yes|no] [--today YYYY-MM-DD]`;

const REASONS: Record<Refusal['code'], string> = {
  empty: 'The file is empty.',
  unrecognised: 'This is no export of a known app, nor a table with a header and dates.',
  notUtf8: 'The file is not UTF-8 text. From a spreadsheet, save it as "CSV UTF-8".',
  noHabits: 'The file holds no habits.',
  clockWrong: "Today's date cannot be right.",
  damagedJson: 'The JSON is cut off or damaged. Export it again.',
  damagedZip: 'The zip is cut off or damaged. Export it again.',
  damagedDatabase: 'The database is cut off or damaged. Export it again.',
  useRestore: "This is the app's own export. Open it with Restore.",
  saveAsCsv: 'This is a workbook. Save the sheet as "CSV UTF-8".',
  useWholeZip: "This is one part of Loop's export. Pick the whole zip.",
  brokenRow: 'A row has a stray quote, or never ends.',
  columnMissing: 'A column is missing.',
  columnsUnclear: 'There are more names than columns. Put quotes around names that hold a comma.',
  nothingReadable: 'No mark could be read.',
  tooManyBytes: 'The file has too many bytes.',
  tooManyUnpackedBytes: 'The zip unpacks to too many bytes.',
  tooManyHabits: 'The file has too many habits.',
  tooManyMarks: 'The file has too many rows or marks.',
  tooManyGoalChanges: 'A habit has too many changes of goal.',
  tooManyYears: 'A date lies too many years back.',
};

const isoOrNull = (day: Day | null) => (day === null ? null : toIsoDate(day));

function explainRefusal(refusal: Refusal): string {
  const limit = 'limit' in refusal ? ` The limit is ${refusal.limit}.` : '';
  if (!('value' in refusal)) return REASONS[refusal.code] + limit;
  const where = refusal.line === null ? 'Found' : `Line ${refusal.line}`;
  return `${REASONS[refusal.code]}${limit} ${where}: ${JSON.stringify(refusal.value)}`;
}

function explainQuestion(question: Question): string {
  if (question.code === 'fromLoop') {
    return "The numbers may be Loop's codes or your own counts. Pass --from-loop yes or no.";
  }
  const options = question.options.map(
    ({ answer, day }) => `--date-order ${answer} (${isoOrNull(day) ?? 'no date'})`,
  );
  return `Line ${question.line}: the date "${question.value}" is ambiguous. Pass ${options.join(' or ')}.`;
}

function summarise(preview: ImportPreview, today: Day) {
  const { format, habits } = preview;
  const remarks = (kind: 'skipped' | 'adjusted') => [
    ...preview[kind],
    ...habits.flatMap((it) => it[kind].map((remark) => ({ habit: it.habit.name, ...remark }))),
  ];
  return {
    format,
    habits: habits.length,
    completedDays: habits.reduce((sum, { completedDays }) => sum + completedDays, 0),
    skipped: remarks('skipped'),
    adjusted: remarks('adjusted'),
    details: habits.map(({ habit, entries, completedDays, first, last, streak }) => {
      const days = { full: 0, minimum: 0, rest: 0, missed: 0, unmarked: 0 };
      for (const { status } of entries) days[status]++;
      return {
        name: habit.name,
        kind: habit.kind,
        archived: standingOf(habit, today) === 'archived',
        goal: latestChange(habit.goals).rule,
        schedule: scheduleSchema.encode(latestChange(habit.schedules).rule),
        completedDays,
        days,
        total: roundCount(entries.reduce((sum, { count }) => sum + (count ?? 0), 0)),
        notes: entries.filter(({ note }) => note !== '').length,
        first: isoOrNull(first),
        last: isoOrNull(last),
        streak: { current: streak.current, best: streak.best, unit: streak.unit },
      };
    }),
  };
}

async function readArguments() {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'date-order': text, 'from-loop': text, today: text },
  });
  const choice = <Option>(flag: keyof typeof values, options: readonly Option[]) => {
    const chosen = options.find((option) => option === values[flag]);
    if (chosen !== values[flag]) throw new Error(`--${flag} takes ${options.join(' or ')}.`);
    return chosen;
  };
  const fromLoop = choice('from-loop', ['yes', 'no'] as const);
  const answers = {
    dateOrder: choice('date-order', DATE_ORDERS),
    fromLoop: fromLoop && fromLoop === 'yes',
  };
  const clock = new Date();
  const today = values.today
    ? parseIsoDate(values.today)
    : dayOf(clock.getFullYear(), clock.getMonth() + 1, clock.getDate());
  if (today === null) throw new Error('--today takes a date such as 2027-01-31.');
  const [file] = positionals;
  if (file === undefined || positionals.length > 1) throw new Error('Name one file.');
  // npm runs scripts in the project's root. One byte past the limit is enough to be refused.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  const bytes = await buffer(createReadStream(path, { end: IMPORT_LIMITS.tooManyBytes }));
  return { bytes, answers, today, now: clock.getTime() };
}

const { bytes, ...given } = await readArguments().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exit(1);
});
const result = await readImport(bytes, { ...given, weekStart: 1, openDatabase: openDatabaseCopy });
if ('preview' in result) {
  console.log(JSON.stringify(summarise(result.preview, given.today), null, 2));
} else {
  const reason =
    'refusal' in result ? explainRefusal(result.refusal) : explainQuestion(result.question);
  const withIsoDays = (key: string, value: unknown) =>
    key === 'day' && typeof value === 'number' ? toIsoDate(value) : value;
  console.log(JSON.stringify({ ...result, reason }, withIsoDays, 2));
  console.error(reason);
  process.exitCode = 1;
}
