import fc from 'fast-check';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { toIsoDate } from '../../days';
import { standingOf } from '../../habit';
import { CHECK, DAILY, day, pages, weekly } from '../../habit.fixture';
import {
  countsOf,
  lettersByName,
  lines,
  LOOP_HABITS,
  previewOf,
  read,
  remarksOf,
  TODAY,
  zipOf,
} from '../files.fixture';
import { IMPORT_LIMITS } from '../index';

const marks = (...rows) => lines('Date,Value,Notes', rows);

test('a zip brings dates, counts, targets and schedules, and lists what it leaves out', async () => {
  const preview = await previewOf(
    zipOf({
      'Habits.csv': lines(
        LOOP_HABITS,
        '001,"Row, then swim",YES_NO,Did you?,,3,7,#FF8F00,,,,false',
        '002,Read,NUMERICAL,,,1,1,#00897B,Pages,AT_LEAST,20.0,false',
        '003,Coffee,NUMERICAL,,,1,1,#D32F2F,cups,AT_MOST,2.0,false',
        '004,書道,NUMERICAL,,,1,7,#8E24AA,km,AT_LEAST,14.0,true',
        '005,Unexported,YES_NO,,,1,1,#757575,,,,false',
      ),
      '001 Row then swim/Checkmarks.csv': marks(
        '2027-03-12,YES_AUTO,Sore',
        '2027-03-11,YES_MANUAL,"Cold, ""fresh"""',
        '2027-03-10,SKIP,',
        '2027-03-09,YES_MANUAL,',
        '2027-03-08,YES_MANUAL,',
      ),
      '002 Read/Checkmarks.csv': marks(
        '2027-03-14,20000,',
        '2027-03-13,NO,',
        '2027-03-12,SKIP,',
        '2027-03-11,5500,',
        '2027-03-10,lots,',
      ),
      '003 Coffee/Checkmarks.csv': marks('2027-03-14,NO,', '2027-03-13,3000,', '2027-03-12,2000,'),
      '004/Checkmarks.csv': marks('2026-05-04,3000,'),
    }),
  );
  expect(lettersByName(preview)).toEqual({
    'Row, then swim': 'FFrF.',
    Read: 'mrxF',
    Coffee: 'FxF',
    書道: 'F',
    Unexported: '',
  });
  const [row, reading, coffee, archived, unexported] = preview.habits;
  expect(row).toMatchObject({
    first: day('2027-03-08'),
    last: day('2027-03-12'),
    completedDays: 3,
    streak: { current: 1, unit: 'weeks' },
  });
  expect(row.habit).toMatchObject({
    color: 'amber',
    goals: [{ rule: CHECK }],
    schedules: [{ rule: weekly(3) }],
  });
  expect(row.entries.map(({ note }) => note).slice(-2)).toEqual(['Cold, "fresh"', 'Sore']);
  expect(remarksOf(row)).toEqual({ description: ['Did you?'] });
  expect(reading.habit).toMatchObject({
    goals: [{ rule: pages(20, 5.5) }],
    schedules: [{ rule: DAILY }],
  });
  expect(countsOf(reading)).toEqual([5.5, null, 0, 20]);
  expect(reading.skipped).toEqual([
    { code: 'valueUnreadable', count: 1, places: [{ line: 6, value: 'lots' }] },
  ]);
  expect(coffee.habit).toMatchObject({
    kind: 'break',
    goals: [{ rule: { limit: 2, unitName: 'cups' } }],
  });
  expect(archived.habit.goals[0].rule.target).toBe(2);
  expect(standingOf(archived.habit, TODAY)).toBe('archived');
  expect(remarksOf(archived)).toEqual({ targetMadeDaily: ['14/7'] });
  expect(remarksOf(unexported)).toEqual({ historyMissing: [] });
});

test('an old zip has no headers or types, and may have been zipped again', async () => {
  const { habits } = await previewOf(
    zipOf({
      'Loop/Habits.csv': lines(
        'Position,Name,Description,NumRepetitions,Interval,Color',
        '001,Run,,1,1,#fff',
      ),
      'Loop/001 Run/Checkmarks.csv': lines('2027-03-14,4200', '2027-03-13,0', '2027-03-12,3000'),
      '__MACOSX/Loop/._Habits.csv': '\0',
    }),
  );
  expect(countsOf(habits[0])).toEqual([3, 0, 4.2]);
  expect(remarksOf(habits[0])).toEqual({ targetGuessed: ['3'] });
});

test('a run that met any frequency in Loop is alive and whole here', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom([1, 2], [1, 3], [2, 3], [1, 7], [3, 7], [6, 7], [3, 14], [5, 30], [1, 90]),
      fc.array(fc.nat(100), { minLength: 30, maxLength: 60 }),
      async ([times, days], choices) => {
        // Back from yesterday, each tick lies anywhere that leaves no stretch short of ticks.
        const ticks = Array.from({ length: times }, (_, index) => TODAY - 1 - index);
        for (const choice of choices) {
          const room = ticks.at(-1) - (ticks.at(-times) - days);
          ticks.push(ticks.at(-1) - 1 - (choice % room));
        }
        const { habits } = await previewOf(
          zipOf({
            'Habits.csv': lines(LOOP_HABITS, `001,A,YES_NO,,,${times},${days},,,,,false`),
            '001 A/Checkmarks.csv': marks(...ticks.map((it) => `${toIsoDate(it)},YES_MANUAL,`)),
          }),
        );
        const [{ streak, completedDays }] = habits;
        expect(completedDays).toBe(ticks.length);
        expect(streak.current).toBeGreaterThan(0);
        expect(streak.current).toBe(streak.best);
      },
    ),
  ));

test.each([
  ['words', 'Date,A,B,', '2027-03-14,YES_MANUAL,1500,', '2027-03-13,SKIP,UNKNOWN,'],
  ['codes', 'Date,A,B,', '2027-03-14,2,1500,', '2027-03-13,3,-1,'],
  ['a spreadsheet', '\uFEFFDATE;A;B\r', '03-02-27;2;1.500\r', '03-01-27;3;-1\r'],
  [
    'Loop 2.0',
    'Date,A,B,',
    '2027-03-14,Entry(timestamp=2027-03-14, value=2),Entry(timestamp=2027-03-14, value=1500),',
    '2027-03-13,Entry(timestamp=2027-03-13, value=3),Entry(timestamp=2027-03-13, value=-1),',
  ],
])('a lone Checkmarks.csv in the spelling of %s', async (_, ...rows) => {
  const preview = await previewOf(lines(rows));
  expect([preview.format, lettersByName(preview)]).toEqual(['loopCheckmarks', { A: 'rF', B: 'F' }]);
  expect(countsOf(preview.habits[1])).toEqual([1.5]);
});

test("years of different amounts are still Loop's", async () => {
  const rows = Array.from(
    { length: 900 },
    (_, back) => `${toIsoDate(TODAY - back)},${back * 1000 || -1}`,
  );
  expect(countsOf((await previewOf(lines('Date,Steps', rows))).habits[0])[0]).toBe(899);
});

test('automatic days become Rest only where the streak needs them', async () => {
  const rows = [...'211212'].map((code, index) => `${toIsoDate(TODAY - 1 - index)},${code},`);
  const preview = await previewOf(lines('Date,Sweep, then mop,', rows));
  expect(lettersByName(preview)).toEqual({ 'Sweep, then mop': 'F.FrrF' });
  expect(preview.habits[0].streak.current).toBe(3);
  expect((await read(lines('Date,Sweep,mop,', rows))).refusal.code).toBe('columnsUnclear');
});

test("bare numbers that could be Loop's or someone's own are asked about", async () => {
  const file = lines('Date,Tea', '2027-03-14,2', '2027-03-13,1', '2027-03-12,2');
  expect(await read(file)).toEqual({ question: { code: 'fromLoop' } });
  const answered = (fromLoop) => previewOf(file, { answers: { fromLoop } });
  expect(lettersByName(await answered(true))).toEqual({ Tea: 'F.F' });
  expect(countsOf((await answered(false)).habits[0])).toEqual([2, 1, 2]);
});

test('a zip is held to the sizes that it states', async () => {
  const stating = async (size) => {
    const zip = zipSync({ 'Habits.csv': new Uint8Array(1000) }, { level: 0 });
    const view = new DataView(zip.buffer);
    view.setUint32(view.getUint32(zip.length - 6, true) + 24, size, true);
    return (await read(zip)).refusal.code;
  };
  expect(await stating(IMPORT_LIMITS.tooManyUnpackedBytes + 1)).toBe('tooManyUnpackedBytes');
  expect(await stating(200)).toBe('damagedZip');
});
