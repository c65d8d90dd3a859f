import { entrySchema, habitSchema, hasFaultyGoal } from '@crews/core';
import { aLife, previewOf, read } from '@crews/core/import/files.fixture';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { openDatabaseCopy as openDatabase } from '../../../dev/scripts/openDatabaseCopy';
import { exportOf, FORMATS } from './loopBackup.fixture';

const life = aLife(2, 6, (habit, index) => index !== habit + 1);

const SPLINTERS = [
  ...'",;\n\r\0-.09{[',
  'null',
  '1e308',
  '99999999',
  '\\ud800',
  '__proto__',
  '🌿',
  '',
];

const anyPlace = fc.noBias(fc.nat());
const anyChange = fc.oneof(
  {
    weight: 1,
    arbitrary: fc.record({ at: anyPlace, cut: fc.constant(Infinity), put: fc.constant([]) }),
  },
  {
    weight: 4,
    arbitrary: fc.record({ at: anyPlace, cut: fc.constant(1), put: fc.tuple(fc.nat(255)) }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      at: anyPlace,
      cut: fc.nat(3),
      put: fc.constantFrom(...SPLINTERS).map((text) => new TextEncoder().encode(text)),
    }),
  },
);

function expectStorable({ format, habits }) {
  expect(new Set(habits.map(({ habit }) => habit.id)).size).toBe(habits.length);
  for (const { habit, entries } of habits) {
    expect(habitSchema.parse(habitSchema.encode(habit))).toEqual(habit);
    expect(entries.map((entry) => entrySchema.parse(entrySchema.encode(entry)))).toEqual(entries);
    expect(entries.every(({ source }) => source === 'import')).toBe(true);
    expect(
      entries.every(({ date }, index) => date > (entries[index - 1]?.date ?? habit.start - 1)),
    ).toBe(true);
    // This app's own export may hold a faulty goal, which the Editor then repairs.
    expect(hasFaultyGoal(habit) && format !== 'crewsCsv').toBe(false);
  }
}

describe.each(FORMATS)('%s', (format) => {
  const file = exportOf(format, life);

  test('is recognised, and brings the same days and streaks as every other', async () => {
    const preview = await previewOf(file, { openDatabase });
    expectStorable(preview);
    expect(preview).toMatchObject({
      format,
      skipped: [],
      habits: life.map(({ name, marks }) => ({
        habit: { name },
        first: marks[0].day,
        completedDays: 5,
        streak: { current: 5 },
        skipped: [],
      })),
    });
  });

  test('cut or altered, it gives habits fit to store, a question or a named refusal', () =>
    fc.assert(
      fc.asyncProperty(fc.array(anyChange, { minLength: 1, maxLength: 3 }), async (changes) => {
        const bytes = [...file];
        for (const { at, cut, put } of changes) bytes.splice(at % (bytes.length + 1), cut, ...put);
        const { preview, question, refusal } = await read(Uint8Array.from(bytes), { openDatabase });
        if (preview) expectStorable(preview);
        else expect((question ?? refusal).code).toMatch(/^[a-z]\w+$/);
      }),
    ));
});
