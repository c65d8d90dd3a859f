import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ruleOn } from '../dated';
import { entrySchema } from '../entry';
import { idOf, lived, pages } from '../habit.fixture';
import { DEFAULT_SETTINGS } from '../settings';
import { MAX_BACKUP_BYTES, readBackup, writeBackup } from './format';
import { mergeHabits, mergeSettings } from './merge';

const backup = { exportedAt: 5, settings: DEFAULT_SETTINGS, habits: [lived({ days: 'FmF' })] };
const text = writeBackup(backup, {});

describe('reading a file', () => {
  test('that an editor has reformatted gives the same data', () => {
    const pretty = `\ufeff${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}\r\n`;
    expect(readBackup(pretty)).toEqual({ backup });
  });

  test('that is cut off anywhere says so', () => {
    const reasons = Array.from(
      text.slice(1),
      (_, end) => readBackup(text.slice(0, end + 1)).fault.reason,
    );
    expect(new Set(reasons)).toEqual(new Set(['truncated']));
  });

  test.each([
    ['empty', ' \n'],
    ['foreign', 'Date,Read\n2027-01-01,2'],
    ['foreign', '{"habits":[]}'],
    ['foreign', '['.repeat(100_000)],
    ['newer', text.replace('"version":1', '"version":2')],
    ['oversized', ' '.repeat(MAX_BACKUP_BYTES + 1)],
  ])('that is %s says so', (reason, content) => {
    expect(readBackup(content)).toEqual({ fault: { reason } });
  });

  test.each([
    ['"date":"2027-01-20"', '"date":"2027-02-30"', 'habits[0].entries[1].date'],
    ['"date":"2027-01-20"', '"date":"2027-01-19"', 'habits[0].entries'],
    ['"count":null', '"count":-1', 'habits[0].entries[0].count'],
    ['"name":"Read"', '"name":""', 'habits[0].name'],
  ])('with %s changed to %s names the place', (before, after, where) => {
    expect(readBackup(text.replace(before, after))).toEqual({
      fault: { reason: 'invalid', where },
    });
  });
});

test('an entry is read and written exactly as its schema says', () => {
  const file = JSON.parse(text);
  const [plain] = file.habits[0].entries;
  const nearMisses = fc.constantFrom(
    ...[undefined, null, -1, 2.5, 1e6, 1e6 + 1, '5', '', ' note ', 'rest', 'timer', ['2027-01-19']],
    ...['2027-02-29', '2028-02-29', '1969-12-31', '2200-01-01'].flatMap((date) =>
      ['', 'T23:59:59.999Z', 'T24:00:00.000Z', 'T10:00:00+02:00', 'T10:60:00.000Z'].map(
        (time) => date + time,
      ),
    ),
  );
  const fields = fc.constantFrom(...Object.keys(entrySchema.shape));
  const altered = fc
    .tuple(fields, nearMisses)
    .map(([field, value]) => ({ ...plain, [field]: value }));
  fc.assert(
    fc.property(fc.oneof({ arbitrary: altered, weight: 9 }, nearMisses), (item) => {
      const { backup } = readBackup(
        JSON.stringify({ ...file, habits: [{ ...file.habits[0], entries: [item] }] }),
      );
      const { data } = entrySchema.safeParse(item);
      expect(backup?.habits[0].entries[0]).toEqual(data);
      if (!data) return;
      expect(JSON.parse(writeBackup(backup, {})).habits[0].entries).toEqual([
        entrySchema.encode(data),
      ]);
    }),
    { numRuns: 1000 },
  );
});

describe('merging', () => {
  const {
    habit,
    entries: [first, second],
  } = lived({ days: 'FF' });

  test('takes the later mark and the later note, each by its own stamp', () => {
    const cleared = { ...first, status: 'unmarked', updatedAt: first.updatedAt + 1 };
    const noted = { ...first, note: 'Chapter 3', notedAt: first.updatedAt + 9 };
    const older = { ...second, status: 'missed', updatedAt: second.updatedAt - 1 };
    const [merge] = mergeHabits(
      [{ habit, entries: [noted, second] }],
      [{ habit, entries: [cleared, older] }],
    );
    expect(merge).toEqual({
      habit,
      change: 'kept',
      entries: [{ ...cleared, note: 'Chapter 3', notedAt: noted.notedAt }],
    });
  });

  test('matches a crew habit by its crew, and brings back the time before joining', () => {
    const crewId = idOf(99);
    const inCrew = ({ habit, entries }) => ({ habit: { ...habit, crewId }, entries });
    const fromServer = inCrew(lived({ order: 1, days: 'F.', goal: pages(30) }));
    const fromFile = inCrew(lived({ order: 2, days: 'FFFF.', goal: pages(10) }));
    const [{ habit, entries }] = mergeHabits([fromServer], [fromFile]);
    expect(habit).toMatchObject({ id: fromServer.habit.id, start: fromFile.habit.start });
    expect([habit.start, habit.start + 4].map((day) => ruleOn(habit.goals, day).target)).toEqual([
      10, 30,
    ]);
    expect(entries).toHaveLength(3);
  });

  test('keeps the choices made on this phone', () => {
    const here = { ...DEFAULT_SETTINGS, analyticsOn: false };
    expect(mergeSettings(here, { ...DEFAULT_SETTINGS, appearance: 'dark' })).toEqual({
      ...here,
      appearance: 'dark',
    });
  });
});
