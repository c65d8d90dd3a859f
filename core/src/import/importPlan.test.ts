import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toIsoDate } from '../days';
import { standingOf } from '../habit';
import { aHabit, idOf, pages, STOP } from '../habit.fixture';
import { historyOf } from '../history';
import { totalsOf } from '../insights/totals';
import { streakOf } from '../streak';
import { anEntry, lettersByName, lettersOf, MOMENT, previewOf, TODAY } from './files.fixture';
import { matchHabits, planImport, receiptOf, suggestChoices, undoImport } from './index';

const FIRST = TODAY - 20;

/** A Table Habit export with a letter a day, where `n` is only a note. */
function fileOf(habits, { everyN = 1, ...options } = {}) {
  const recordOf = (letter, index) => ({
    record_date: FIRST + index,
    record_type: { F: 1, x: 1, r: 2 }[letter] ?? 0,
    record_value: letter === 'F' ? 1 : 0,
    reason: letter === 'n' ? 'Note' : '',
  });
  const frequency = { freq_type: everyN === 7 ? 1 : 3, freq_custom: `[1,${everyN}]` };
  const list = Object.entries(habits).map(([name, letters]) => ({
    name,
    ...frequency,
    records: [...letters].map(recordOf),
  }));
  return previewOf({ habits: list }, options);
}

/** Writes a plan or an Undo as the phone's store would. */
function apply(here, steps) {
  const store = new Map(here.map((local) => [local.habit.id, local]));
  for (const { habit, change, entries = [], remove = [], restore = [] } of steps) {
    const all = [...(store.get(habit.id)?.entries ?? []), ...entries, ...restore];
    const dated = new Map(all.map((entry) => [entry.date, entry]));
    for (const day of remove) dated.delete(day);
    if (change === 'removed') store.delete(habit.id);
    else
      store.set(habit.id, { habit, entries: [...dated.values()].sort((a, b) => a.date - b.date) });
  }
  return [...store.values()];
}

function planAll(preview, here, moment = MOMENT) {
  const choices = preview.habits.map(({ habit }) => ({ id: habit.id, active: true }));
  return planImport(preview, choices, here, moment);
}

const undone = (plan, here) => apply(here, undoImport(plan.map(receiptOf), here, MOMENT));

test('the user picks which habits come and which stay active', async () => {
  const preview = await fileOf({ A: 'F', B: 'FFF', C: 'FF', D: 'F' });
  const habits = [aHabit({ order: 0 }), aHabit({ order: 7 })];
  const choices = suggestChoices(preview, habits, 'free', TODAY);
  expect(choices.map(({ active }) => active)).toEqual([false, true, true, false]);
  const plan = planImport(
    preview,
    choices.slice(0, 2),
    habits.map((habit) => ({ habit, entries: [] })),
    MOMENT,
  );
  expect(plan.map(({ habit }) => [habit.name, habit.order, standingOf(habit, TODAY)])).toEqual([
    ['A', 8, 'archived'],
    ['B', 9, 'active'],
  ]);
});

test('a newer file adds only the new days, even after a rename here', async () => {
  const [first] = apply([], planAll(await fileOf({ Run: 'FrF' }), []));
  const here = apply(
    [first],
    [{ habit: { ...first.habit, name: 'Jog' }, entries: [anEntry(FIRST + 3, 'unmarked')] }],
  );
  const plan = planAll(await fileOf({ Run: 'FFFFF', Swim: 'F' }), here);
  expect(plan[0]).toMatchObject({
    change: 'kept',
    entries: [{ date: FIRST + 4 }],
    conflicts: [FIRST + 1, FIRST + 3],
  });
  expect(lettersByName({ habits: apply(here, plan) })).toEqual({ Jog: 'FrF.F', Swim: 'F' });
});

test('a newer file keeps the streak under the rhythm that the habit has here', async () => {
  const earlier = { today: FIRST + 4, now: 1 };
  const here = apply(
    [],
    planAll(await fileOf({ Run: 'F..F' }, { everyN: 3, ...earlier }), [], earlier),
  );
  const newer = await fileOf({ Run: 'F..F.F..F..F..F..F' }, { everyN: 3 });
  const [{ habit, entries }] = apply(here, planAll(newer, here));
  expect(streakOf(habit, historyOf(entries), TODAY).since).toBe(FIRST);
});

test('a newer HabitKit file carries a clean run on, though it holds no new slip', async () => {
  const exportedOn = (offset) =>
    previewOf({
      habits: [
        { id: 'a', name: 'Sweets', isInverse: true },
        { id: 'b', name: 'Run' },
      ],
      completions: Object.entries({ a: FIRST, b: FIRST + offset }).map(([habitId, day]) => ({
        habitId,
        date: `${toIsoDate(day)}T12:00:00Z`,
        timezoneOffsetInMinutes: 0,
      })),
    });
  const here = apply([], planAll(await exportedOn(2), []));
  expect(lettersOf(apply(here, planAll(await exportedOn(5), here))[0])).toBe('xFFFFF');
});

test('a habit of the same name and kind takes on the past, unless the user keeps them apart', async () => {
  const preview = await fileOf({ READ: 'FF' });
  const { id } = preview.habits[0].habit;
  const here = [{ habit: aHabit({ start: FIRST + 2 }), entries: [anEntry(FIRST + 2, 'minimum')] }];
  expect(
    apply(here, planAll(preview, here)).map((it) => [it.habit.name, it.habit.start, lettersOf(it)]),
  ).toEqual([['Read', FIRST, 'FFm']]);
  const apart = apply(
    here,
    planImport(preview, [{ id, active: true, separate: true }], here, MOMENT),
  );
  expect(apply(apart, planAll(preview, apart)).map(lettersOf)).toEqual(['m', 'FF']);
  expect(matchHabits(preview, [aHabit({ kind: 'break', goal: STOP })]).size).toBe(0);
});

test.each([
  ['Read', ['5', '30', '1', '20', '20'], 'mFmFF', pages(20, 2), 76],
  ['Read', ['5 pages', 'x', '0', '20'], 'mFxF', pages(20, 2), 25],
  ['Read', ['x', '1'], 'FF', pages(20, 2), undefined],
  ['Habit,Status,Amount', ['Read,done,5', 'Read,,5'], 'Fm', pages(20, 2), 10],
  ['Habit,Amount,Target', ['Read,5,10', 'Read,10,10'], 'mF', pages(10, 5), 15],
  ['Read', ['5 min', '30'], 'FF', { unit: 'minutes', target: 5 }, 35],
])(
  '%s with %j takes what it lacks from the habit that it joins',
  async (header, cells, letters, rule, sum) => {
    const rows = cells.map((cell, index) => `${toIsoDate(FIRST + index)},${cell}`);
    const preview = await previewOf([`Date,${header}`, ...rows].join('\n'));
    const here = [{ habit: aHabit({ start: FIRST + 4, goal: pages(20, 2) }), entries: [] }];
    const plan = planAll(preview, here);
    const after = apply(here, plan);
    const [{ habit, entries }] = after;
    expect(lettersOf(after[0])).toBe(letters);
    expect(habit.goals[0]).toMatchObject({ from: FIRST, rule });
    expect(totalsOf(habit, entries, { from: FIRST, to: TODAY }, TODAY)[0]?.sum).toBe(sum);
    expect(planAll(preview, after)).toMatchObject([{ change: 'kept', entries: [], conflicts: [] }]);
    expect(undone(plan, after)).toEqual([
      { habit: { ...here[0].habit, updatedAt: expect.any(Number) }, entries: [] },
    ]);
  },
);

test('Undo keeps what was marked or noted since, and the habit that holds it', async () => {
  const plan = planAll(await fileOf({ Run: 'FFFFn', Swim: 'FF' }), []);
  const noted = { note: 'Best run', notedAt: 9 };
  const since = [
    { ...plan[0].entries[2], ...noted },
    anEntry(FIRST + 4, 'minimum', { note: 'Note' }),
  ];
  const here = apply(apply([], plan), [{ habit: plan[0].habit, entries: since }]);
  expect(undone(plan, here)).toMatchObject([
    {
      habit: { name: 'Run', start: FIRST + 2 },
      entries: [
        { status: 'unmarked', updatedAt: 0, ...noted },
        { status: 'minimum', note: '' },
      ],
    },
  ]);
});

test('a day takes the mark or the note that it lacks, and keeps a note written or erased here', async () => {
  const onlyNoted = (offset, note) =>
    anEntry(FIRST + offset, 'unmarked', { updatedAt: 0, note, notedAt: 9 });
  const entries = [
    onlyNoted(0, 'Mine'),
    anEntry(FIRST + 1, 'minimum'),
    onlyNoted(2, 'Mine'),
    onlyNoted(3, ''),
  ];
  const here = [{ habit: aHabit({ start: FIRST }), entries }];
  const plan = planAll(await fileOf({ Read: 'Fnnn' }), here);
  expect(plan[0]).toMatchObject({
    entries: [
      { status: 'full', note: 'Mine', notedAt: 9 },
      { status: 'minimum', source: 'manual', note: 'Note' },
    ],
    conflicts: [FIRST + 2, FIRST + 3],
  });
  expect(undone(plan, apply(here, plan))).toEqual(here);
});

test('Undo leaves the days of a crew that the habit has joined since', async () => {
  const plan = planAll(await fileOf({ Run: 'FFFF' }), []);
  const [{ habit, entries }] = plan;
  const here = [{ habit: { ...habit, crewId: idOf(9) }, entries, joinedOn: FIRST + 3 }];
  expect(undone(plan, here)).toMatchObject([
    { habit: { start: FIRST + 3 }, entries: [entries[3]] },
  ]);
});

test('whatever the files: own marks stay, a repeat adds nothing, and Undo gives back what was', () => {
  const anyLetters = fc.string({
    unit: fc.constantFrom(...'FFrnxx...'),
    maxLength: 20,
    size: 'max',
  });
  const unstamped = (store) => store.map((it) => ({ ...it, habit: { ...it.habit, updatedAt: 0 } }));
  const madeHere = (entries) =>
    entries.flatMap(({ date, status, source, note, notedAt }) => {
      if (notedAt) return [date, note];
      return source === 'manual' ? [date, status] : [];
    });
  return fc.assert(
    fc.asyncProperty(
      anyLetters,
      anyLetters,
      fc.integer({ min: 1, max: 7 }),
      fc.uniqueArray(fc.nat(10)),
      async (older, newer, everyN, own) => {
        const entries = own
          .sort((a, b) => a - b)
          .map((offset) =>
            offset % 2 === 0
              ? anEntry(FIRST + 10 + offset, 'missed', { updatedAt: 1 })
              : anEntry(FIRST + 10 + offset, 'unmarked', {
                  updatedAt: 0,
                  note: 'Mine',
                  notedAt: 1,
                }),
          );
        let here = own.length > 0 ? [{ habit: aHabit({ start: FIRST + 10 }), entries }] : [];
        for (const letters of [older, newer]) {
          const plan = planAll(await fileOf({ Read: letters }, { everyN }), here);
          const after = apply(here, plan);
          expect(madeHere(after[0].entries)).toEqual(madeHere(entries));
          expect(unstamped(undone(plan, after))).toEqual(unstamped(here));
          const later = { today: TODAY + 30, now: MOMENT.now + 1 };
          const repeat = planAll(
            await fileOf({ Read: letters }, { everyN, ...later }),
            after,
            later,
          );
          expect(repeat).toMatchObject([{ change: 'kept', entries: [] }]);
          here = after;
        }
      },
    ),
    { examples: [['', 'FFFFFFFFxnnx..x', 7, [0]]] },
  );
});
