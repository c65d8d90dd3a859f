import { expect, test } from 'vitest';
import { day, pages } from '../../habit.fixture';
import {
  countsOf,
  lettersByName,
  lettersOf,
  lines,
  previewOf,
  read,
  remarksOf,
} from '../files.fixture';

async function columnOf(cells, delimiter = ',') {
  const rows = cells.map((cell, index) => `2027-02-${10 + index}${delimiter}"${cell}"`);
  const preview = await previewOf(lines(`Date${delimiter}Run`, rows));
  return {
    ...preview.habits[0],
    remarks: { ...remarksOf(preview), ...remarksOf(preview.habits[0]) },
  };
}

test.each([
  ['a column per habit', 'Date,Yoga,Run', '2027-03-13,x,2.5', '2027-03-14,rest,4'],
  [
    'what Excel makes of it',
    '\uFEFFsep=;\r',
    'My year;;\r',
    'Date;15.03.2027;\r',
    ';;\r',
    'DATE;Yoga;Run\r',
    '13.03.2027;X;2,5\r',
    ';;\r',
    '14.03.2027; Rest ;4',
  ],
  [
    'tabs and no heading for the dates',
    '\tYoga\tRun',
    'Sat, 13 Mar 2027\t✔️\t2.5',
    'March 14th, 2027\tskip\t4',
  ],
  [
    'a weekday beside the date',
    'Tag,Datum,Yoga,Run,Summe',
    'Sa,13. März 2027,ja,"2,5",2',
    'So,14. März 2027,Pause,4,1',
  ],
  ['a row per habit', 'Habit,3/13/27,3/14/27,Total', 'Yoga,TRUE,off,1', 'Run,2.5,4,2'],
  [
    'a row per mark',
    'Habit,Date,Status,Amount',
    'Yoga,46459,Done,',
    'yoga ,46460,Skipped,',
    'Run,46459,,2.5',
    'Run,46460,Done,4',
  ],
  [
    'headings of its own',
    'What, When, Value',
    '"Yoga", 2027/3/13, 1',
    'Yoga, 2027年3月14日, 休み',
    'Run, ٢٠٢٧/٣/١٣, ٢٫٥',
    'Run, 14-Mar-27 11:30 PM, ４',
  ],
])('a sheet with %s', async (_, ...rows) => {
  const preview = await previewOf(lines(rows));
  expect([preview.format, lettersByName(preview)]).toEqual([
    'spreadsheet',
    { Yoga: 'Fr', Run: 'FF' },
  ]);
  expect(preview.habits.map(countsOf)).toEqual([
    [null, null],
    [2.5, 4],
  ]);
  expect(preview.habits.map(({ first }) => first)).toEqual([day('2027-03-13'), day('2027-03-13')]);
});

test('a text column beside many columns of ticks does not make a log', async () => {
  const preview = await previewOf(lines('Date,Activity,A,B,C', '2027-03-14,Swim,x,no,x'));
  expect(lettersByName(preview)).toEqual({ A: 'F', B: 'x', C: 'F' });
  expect(remarksOf(preview).column).toEqual(['Activity']);
});

test('ticks as people type them', async () => {
  expect(
    lettersOf(
      await columnOf(['x', 'Yes.', '👍🏽', '1', 'Sí', '½', '-', 'FALSE', '', '0', '❌', 'No']),
    ),
  ).toBe('FFFFFm...xxx');
  const opposed = await columnOf(['✓', 'x', '✓']);
  expect([lettersOf(opposed), opposed.remarks.xReadAsMissed]).toEqual(['FxF', []]);
  const mixed = await columnOf(['✓', 'x', 'yes']);
  expect([lettersOf(mixed), mixed.remarks.xReadAsDone]).toEqual(['FFF', []]);
});

test('a number follows the decimal sign that the file shows, and a guess is listed', async () => {
  const shown = await columnOf(['8.500', '2,5']);
  expect([countsOf(shown), shown.remarks.readAsThousands]).toEqual([[8500, 2.5], undefined]);
  const guessed = await columnOf(['8,500', '900']);
  expect([countsOf(guessed), guessed.remarks.readAsThousands]).toEqual([[8500, 900], ['8,500']]);
  expect((await columnOf(['8,500'], ';')).remarks.readAsDecimal).toEqual(['8,500']);
  expect(countsOf(await columnOf(['$5', '2.5 $']))).toEqual([5, 2.5]);
  const timed = await columnOf(['20 min', '30 minutes', '1 h']);
  expect([countsOf(timed), timed.remarks.valueUnreadable]).toEqual([[20, 30, null], ['1 h']]);
  expect(timed.habit.goals[0].rule.unit).toBe('minutes');
});

test('a log may give targets, units and notes, or nothing but habit and date', async () => {
  const preview = await previewOf(
    lines(
      'Date,Habit,Amount,Unit,Target,Note',
      '2027-03-14,Read,5,pages,20,Tired',
      '2027-03-13,Read,25,pages,20,',
      '2027-03-14,Floss,,,,',
    ),
  );
  expect(lettersByName(preview)).toEqual({ Read: 'Fm', Floss: 'F' });
  expect(preview.habits[0]).toMatchObject({
    habit: { goals: [{ rule: pages(20, 5) }] },
    entries: [{}, { note: 'Tired' }],
  });
});

test('everything left out is listed with its line and value', async () => {
  const preview = await previewOf(
    lines(
      'Date,Run,Weather',
      '2027-03-12,2000000,fog',
      '',
      '2027-03-13,x,sun,oops',
      '2027-03-14,#REF!,',
      '2027-02-30,x,',
      '2031-01-01,x,',
      '1970-01-01,x,',
      'Total,4,',
    ),
  );
  const listed = [...preview.skipped, ...preview.habits[0].skipped].flatMap(({ code, places }) =>
    places.map(({ line, value }) => `${line} ${code} ${value}`),
  );
  expect(listed.sort()).toEqual([
    '1 column Weather',
    '2 amountTooLarge 2000000',
    '4 extraCells oops',
    '5 valueUnreadable #REF!',
    '6 dateUnreadable 2027-02-30',
    '7 dateInFuture 2031-01-01',
    '8 dateUnreadable 1970-01-01',
    '9 dateUnreadable Total',
  ]);
  expect(lettersByName(preview)).toEqual({ Run: 'FF' });
});

const ticked = (...dates) =>
  lines(
    'Date,Run',
    dates.map((date) => `"${date}",x`),
  );

test('day and month that cannot be told apart are a question, and the answer settles it', async () => {
  const file = ticked('01/01/2026', '02/03/2026');
  const { question } = await read(file);
  expect(question).toEqual({
    code: 'dateOrder',
    line: 3,
    value: '02/03/2026',
    options: [
      { answer: 'dayFirst', day: day('2026-03-02') },
      { answer: 'monthFirst', day: day('2026-02-03') },
    ],
  });
  for (const { answer, day } of question.options) {
    expect((await previewOf(file, { answers: { dateOrder: answer } })).habits[0].last).toBe(day);
  }
  const answersTo = async (...dates) =>
    (await read(ticked(...dates))).question?.options.map(({ answer }) => answer);
  expect(await answersTo('26/01/13', '26/01/14')).toEqual(['dayFirst', 'yearFirst']);
  expect(await answersTo('13/01/2026', '01/14/2026')).toEqual(['dayFirst', 'monthFirst']);
});

test.each([
  ['02/03/2026', '13/03/2026'],
  ['3/2/26', '3/13/26'],
  ['02/03/26', '13/03/26'],
  ['02.03.2026', '03.03.2026'],
  ['mar., 2 de marzo de 2026', '20260303'],
])('%s beside %s needs no question', async (...dates) => {
  const { habits } = await previewOf(ticked(...dates));
  expect(habits[0]).toMatchObject({ first: day('2026-03-02'), completedDays: 2 });
});
