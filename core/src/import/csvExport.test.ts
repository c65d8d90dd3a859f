import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { aHabit, anyLife, pages, START } from '../habit.fixture';
import { statusOn } from '../history';
import { streakOf } from '../streak';
import { anEntry, countsOf, lettersByName, MOMENT, previewOf } from './files.fixture';
import { planImport, writeCsv } from './index';

const anyText = fc
  .string({ unit: fc.constantFrom(...'=+-@\'",; \t\r\na1é🌿'), maxLength: 8 })
  .map((text) => text.trim());

test('an export holds no formula, and comes back with the same text, rules and streak', () =>
  fc.assert(
    fc.asyncProperty(anyLife, anyText.filter(Boolean), anyText, async (life, name, note) => {
      const { history, today } = life;
      const habit = {
        ...life.habit,
        name,
        goals: [{ from: START, rule: { ...pages(1), unit: 'custom', unitName: name } }],
      };
      const entries = [...history.letters].map((_, index) =>
        anEntry(START + index, statusOn(history, START + index), { count: 1.234, note }),
      );
      const csv = writeCsv([{ habit, entries }]);
      expect(
        Papa.parse(csv, { delimiter: ',' })
          .data.flat()
          .filter((cell) => /^\s*[=+\-@]/.test(cell)),
      ).toEqual([]);

      const preview = await previewOf(csv, { today, now: 1 });
      const [back] = preview.habits;
      const plain = (all) => JSON.stringify(all, ['date', 'status', 'count', 'note']);
      expect(back.habit).toEqual(habit);
      expect(plain(back.entries)).toBe(plain(entries));
      expect(back.streak).toEqual(streakOf(habit, history, today));
      const again = planImport(
        preview,
        [{ id: habit.id, active: true }],
        [{ habit, entries }],
        MOMENT,
      );
      expect(again).toMatchObject([{ change: 'kept', entries: [], conflicts: [] }]);
    }),
    { numRuns: 60 },
  ));

test('it survives a spreadsheet that sorts it, adds a row and saves it the German way', async () => {
  const entries = [anEntry(START, 'full', { count: 1234.5 }), anEntry(START + 1, 'rest')];
  const csv = writeCsv([
    { habit: aHabit({ goal: pages(20) }), entries },
    { habit: aHabit({ order: 1, name: 'New' }), entries: [] },
  ]);
  expect(csv).toContain('\r\nRead,2027-01-04,full,1234.5,pages,,');

  const [header, ...rows] = Papa.parse(csv.trim()).data;
  const german = [...rows.reverse(), ['read', '2027-01-03', 'Done', '21']].map(
    ([name, date, status, count, ...rest]) => [
      name,
      date.split('-').reverse().join('.'),
      status,
      count.replace('1234.5', '1.234,5'),
      ...rest,
    ],
  );
  const preview = await previewOf(Papa.unparse([header, ...german], { delimiter: ';' }));
  expect(lettersByName(preview)).toEqual({ New: '', Read: 'FFr' });
  expect(countsOf(preview.habits[1])).toEqual([21, 1234.5, null]);
  expect(preview.habits[1].habit.start).toBe(START - 1);
  expect(preview.skipped).toEqual([]);
});
