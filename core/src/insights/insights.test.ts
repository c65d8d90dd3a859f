import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blankEntry } from '../entry';
import { aHabit, anyLife, CHECK, coffees, marks, pages, START, weekly } from '../habit.fixture';
import { attendanceOf, outcomesIn } from '../outcomes';
import { forEachPeriod } from '../periods';
import { streakOf } from '../streak';
import { explainStreak } from './explanation';
import { noteSearch, splitAtMatches } from './notes';
import { recapOf } from './recap';
import { runsOf } from './runs';
import { byWeekday, gradesOf, rateOf, strongest, tallyOf } from './tally';
import { averageOf, totalsOf } from './totals';

/** From a Monday on; the last letter is today. */
function life(days, draft = {}) {
  const history = marks(days);
  const today = START + history.letters.length - 1;
  return { habit: aHabit(draft), history, today, span: { from: START, to: today } };
}

const MON_WED_FRI = { schedule: { type: 'weekdays', weekdays: [1, 3, 5] } };
const THRICE = { schedule: weekly(3) };

test.each([
  ['rest and an open today cost nothing', 'Fmrx..', {}, { done: 2, of: 4, percent: 50 }],
  ['a day that is not due cannot be missed', 'FxF..F.', MON_WED_FRI, { done: 3, of: 4 }],
  ['a week owes only what it fell short by', 'F.F.F.. F...... ..', THRICE, { done: 4, of: 6 }],
  ['rest days make up a week', 'Frr.... .', THRICE, { done: 1, of: 1 }],
  ['one miss is never rounded away', `x${'F'.repeat(400)}`, {}, { percent: 99 }],
  ['nor is one day done', `F${'x'.repeat(400)}`, {}, { percent: 1 }],
  ['nothing due has no rate', '.', {}, { percent: null }],
])('rate: %s', (_, days, draft, rate) => {
  const { habit, history, span, today } = life(days, draft);
  expect(rateOf(tallyOf([gradesOf(habit, history, span, today)], span))).toMatchObject(rate);
});

test('by weekday, a weekly habit shows which days it is done on', () => {
  const { habit, history, span, today } = life('F.F.F.. ..F.... .', THRICE);
  const weekdays = byWeekday([gradesOf(habit, history, span, today)], span, 7);
  expect(weekdays.map(({ rate }) => rate.percent)).toEqual([0, 50, 0, 100, 0, 50, 0]);
  expect(strongest(weekdays).weekday).toBe(3);
  expect(strongest([weekdays[1], weekdays[5]])).toBeUndefined();
});

test.each([
  ['FmF', {}, 0, 0],
  ['FxF', {}, 0, 1],
  ['Fx.', {}, 0, 0],
  ['Fxm', {}, 1, 1],
  ['FmxF', {}, 1, 1],
  ['FmmmmF', {}, 1, 0],
  ['FmxxF', {}, 0, 0],
  ['xmF', {}, 0, 0],
  ['FxrxF', {}, 0, 2],
  ['FFF.... F...... FFm', THRICE, 1, 1],
  ['FFF.... F...... FFmF', THRICE, 0, 1],
])('saves in %s', (days, draft, minimum, forgiven) => {
  const { habit, history, span, today } = life(days, draft);
  expect(runsOf(habit, history, span, today).saves).toEqual({ minimum, forgiven });
});

test.each([
  ['xFFx..mxr.', {}, 'idle began counted firstZero secondZero idle began forgiven excused open'],
  ['FF..FF', MON_WED_FRI, 'began extra forgiven counted extra'],
  ['FFF.... F...... FFm.... F', THRICE, 'began forgiven counted open'],
])('%s explains itself', (days, draft, effects) => {
  const { habit, history, today } = life(days, draft);
  const { steps } = explainStreak(habit, history, today);
  expect(steps.map(({ effect }) => effect).join(' ')).toBe(effects);
});

test('an explanation adds up to the streak, under any schedules and pauses', () => {
  fc.assert(
    fc.property(anyLife, ({ habit, history, today }) => {
      const { current, unit, since, best } = streakOf(habit, history, today);
      const { steps, began, forgiven, lastEnd } = explainStreak(habit, history, today);
      const run = began ? steps.slice(steps.indexOf(began)) : [];
      const added = run
        .filter(({ effect }) => effect === 'began' || effect === 'counted')
        .reduce((sum, { done }) => sum + (unit === 'weeks' ? 1 : done), 0);
      expect([added, began?.from ?? null]).toEqual([current, since]);
      expect(forgiven).toEqual(run.filter(({ effect }) => effect === 'forgiven'));
      if (best > current) expect(lastEnd[0][unit]).toBeGreaterThan(lastEnd[1][unit]);
    }),
  );
});

test('figures agree with rings and streaks, however time is cut into months', () => {
  fc.assert(
    fc.property(anyLife, fc.nat(), ({ habit, history, today }, offset) => {
      const cut = START + (offset % (today - START + 1));
      const span = { from: START, to: today };
      const [whole, before, after] = [span, { ...span, to: cut }, { ...span, from: cut + 1 }].map(
        (part) => ({
          ...gradesOf(habit, history, part, today),
          ...runsOf(habit, history, part, today),
        }),
      );
      expect([...before.days, ...after.days]).toEqual(whole.days);
      for (const by of ['minimum', 'forgiven'])
        expect(before.saves[by] + after.saves[by]).toBe(whole.saves[by]);
      expect(whole.peak.count).toBe(streakOf(habit, history, today).best);
      expect(rateOf(tallyOf([whole], span)).done).toBe(
        attendanceOf(outcomesIn(habit, history, span, today)).done,
      );
      forEachPeriod(habit, history, START, today, (period) => {
        const { done, of } = rateOf(tallyOf([whole], period));
        expect(done < of).toBe(period.verdict === 'zero');
      });
    }),
  );
});

const entries = (field, values) =>
  values.map((value, index) => ({ ...blankEntry(START + index), [field]: value }));

test('totals keep units apart, and leave out days that have not come', () => {
  const minutes = { ...pages(30), unit: 'minutes' };
  const goals = [pages(20), minutes, CHECK, pages(5)].map((rule, index) => ({
    from: START + 2 * index,
    rule,
  }));
  const counts = entries('count', [0.1, 0.2, 30, 45, 1, null, 7, 0, 99]);
  const span = { from: START, to: START + 30 };
  const totals = totalsOf({ ...aHabit(), goals }, counts, span, START + 7);
  expect(totals).toEqual([
    { goal: pages(5), sum: 7.3, days: 3, most: { day: START + 6, count: 7 } },
    { goal: minutes, sum: 75, days: 2, most: { day: START + 3, count: 45 } },
  ]);
  expect(totals.map(averageOf)).toEqual([2.4, 37.5]);

  const limited = aHabit({ kind: 'break', goal: coffees(2) });
  expect(totalsOf(limited, entries('count', [3, 0]), span, span.to).map(averageOf)).toEqual([1.5]);
});

test('notes are found by every word, in any case and without accents', () => {
  const search = noteSearch(
    entries('note', ['Café in İzmir', '', 'cafe (a+b)', '朝の読書', 'ılık']),
  );
  const found = (query) => search(query).map(({ date }) => date - START);
  expect(found(' ')).toEqual([4, 3, 2, 0]);
  expect(['CAFE', 'izmir café', '(a+', '読書', 'ILIK', '.*'].map(found)).toEqual([
    [2, 0],
    [0],
    [2],
    [3],
    [4],
    [],
  ]);
  expect(splitAtMatches('At the Café, late', 'cafe')).toEqual(['At the ', 'Café', ', late']);
});

test('a recap ranks its habits, and draws the best of each day', () => {
  const lives = [
    life('.....F', { name: 'New', start: START + 5 }),
    life('FFmxFF', { name: 'Steady' }),
    life('......', { name: 'Untouched' }),
  ];
  const recap = recapOf(lives, { from: START + 1, to: START + 6 }, START + 5);
  expect(recap.habits.map(({ habit }) => habit.name)).toEqual(['Steady', 'New']);
  expect(recap.outcomes).toEqual(['full', 'minimum', 'missed', 'full', 'full', 'upcoming']);
  expect(recap.rate).toMatchObject({ done: 5, of: 6 });
  expect(recap.longest.peak).toMatchObject({ count: 5, unit: 'days' });
  expect(recapOf(lives.slice(2), lives[2].span, START + 5)).toBeNull();
});
