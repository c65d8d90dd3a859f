import { expect, test } from 'vitest';
import { writeBackup } from '../backup/format';
import { DEFAULT_SETTINGS } from '../settings';
import {
  aLife,
  HABIT_BULL,
  lines,
  LOOP_HABITS,
  previewOf,
  read,
  remarksOf,
  WRITERS,
  zipOf,
} from './files.fixture';
import { IMPORT_LIMITS } from './index';

const backup = writeBackup({ exportedAt: 1, settings: DEFAULT_SETTINGS, habits: [] }, {});
const crowd = aLife(IMPORT_LIMITS.tooManyHabits + 1, 1, () => true);

test.each([
  [{ code: 'empty' }, '\uFEFF \n'],
  [{ code: 'unrecognised' }, 'Dear diary, today I ran.'],
  [{ code: 'unrecognised' }, '{"name":"a package"}'],
  [{ code: 'notUtf8' }, Uint8Array.from('Date,Caf\xE9\n', (it) => it.charCodeAt(0))],
  [{ code: 'noHabits' }, HABIT_BULL],
  [{ code: 'damagedJson' }, '{"habits":[{"name"'],
  [{ code: 'damagedZip' }, zipOf({ 'Habits.csv': LOOP_HABITS }).slice(0, -30)],
  [{ code: 'useRestore' }, backup],
  [{ code: 'useRestore' }, backup.slice(0, 70)],
  [
    { code: 'useRestore' },
    `\uFEFF${JSON.stringify({ habits: [], ...JSON.parse(backup) }, null, 2)}`,
  ],
  [{ code: 'saveAsCsv' }, zipOf({ 'xl/workbook.xml': '' })],
  [{ code: 'useWholeZip' }, LOOP_HABITS],
  [{ code: 'useWholeZip' }, lines('Date,Run,', '2027-03-14,0.2557,')],
  [{ code: 'columnMissing', line: 1, value: 'Value' }, HABIT_BULL.replace('Value,', '')],
  [{ code: 'brokenRow', line: 2 }, lines('Date,Run', '2027-03-13,"x', '2027-03-14,x')],
  [{ code: 'brokenRow', line: 2 }, lines('Date,Run', '2027-03-13,"x', 'x'.repeat(1_000_000))],
  [{ code: 'nothingReadable', line: 2, value: '5 Jan' }, lines('Date,Run', '5 Jan,x')],
  [
    { code: 'tooManyYears', limit: 40, line: 2, value: '1927-03-14' },
    lines('Date,Run', '1927-03-14,x'),
  ],
  [{ code: 'tooManyBytes' }, new Uint8Array(IMPORT_LIMITS.tooManyBytes + 1)],
  [{ code: 'tooManyHabits', limit: 500 }, WRITERS.habitBull(crowd)],
  [{ code: 'tooManyHabits', limit: 500 }, WRITERS.beaver(crowd)],
  [
    { code: 'tooManyMarks' },
    `{"habits":[{"records":[${'0,'.repeat(IMPORT_LIMITS.tooManyMarks)}0]}]}`,
  ],
])('refusal %j', async (refusal, file) => {
  expect(await read(file)).toMatchObject({ refusal });
});

test('a phone with a lost clock imports nothing', async () => {
  expect(await read('Date,Run\n2027-03-14,x', { today: 0 })).toEqual({
    refusal: { code: 'clockWrong' },
  });
});

test('names and notes are made to fit, and that is listed', async () => {
  const long = '👩‍🔬'.repeat(41);
  const records = [{ day: '2027-03-14', text: 'a'.repeat(2001) }];
  const { habits } = await previewOf({
    habits: [{ name: long, records }, { name: ' A\0\n b ' }, {}],
  });
  expect(habits.map(({ habit }) => habit.name)).toEqual([`${'👩‍🔬'.repeat(39)}…`, 'A b', '#3']);
  expect(habits.map(remarksOf)).toEqual([
    { nameShortened: [long], noteShortened: ['2027-03-14'] },
    {},
    { nameMissing: [] },
  ]);
});

test('a long file reports rising progress, loses nothing between slices, and can be cancelled', async () => {
  const note = 'é "🌿",\r\n'.repeat(5).trim();
  const [{ marks }] = aLife(1, 6000, () => true);
  const file = lines(
    HABIT_BULL,
    marks.map(({ date }) => `Run,,,${date},1,"${note.replaceAll('"', '""')}"\r`),
  );
  const heard = [];
  const { habits } = await previewOf(file, { onProgress: (fraction) => void heard.push(fraction) });
  expect(habits[0].entries.filter((entry) => entry.note === note)).toHaveLength(6000);
  expect(heard.length).toBeGreaterThan(10);
  expect(heard).toEqual([...heard].sort((a, b) => a - b));
  expect(heard.at(-1)).toBe(1);

  const onProgress = async (fraction) => {
    if (fraction > 0.2) throw new Error('cancelled');
  };
  await expect(read(file, { onProgress })).rejects.toThrow('cancelled');
});
