import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { NO_MARK } from './entry';
import { aHabit, CHECK, coffees, pages, START, STOP } from './habit.fixture';
import { historyOf } from './history';
import { decideMark, HOLD, regrade, TAP } from './marks';
import { streakOf } from './streak';

const count = (count) => ({ type: 'count', count });
const choose = (status) => ({ type: 'choose', status });
const ONE_MORE = { type: 'add', amount: 1 };
const after = (goal, actions) =>
  actions.reduce((mark, action) => decideMark(goal, mark, action), NO_MARK);

test.each([
  ['a tap completes a check', CHECK, [TAP], 'full', null],
  ['a tap completes the target', pages(20, 1), [TAP], 'full', 20],
  ['a second tap clears', pages(20, 1), [TAP, TAP], 'unmarked', null],
  ['a tap makes a minimum full', pages(20, 1), [HOLD, TAP], 'full', 20],
  ['a tap adds the step', pages(8, 2, 1), [TAP, TAP], 'minimum', 2],
  ['steps go past the target', pages(2, null, 1), [TAP, TAP, TAP], 'full', 3],
  ['tenths add up exactly', pages(0.8, null, 0.1), Array(8).fill(TAP), 'full', 0.8],
  ['a hold marks the minimum', pages(20, 2), [HOLD], 'minimum', 2],
  ['a hold keeps a higher count', pages(20, 2), [count(9), HOLD], 'minimum', 9],
  ['a hold keeps a full day', pages(20, 2), [TAP, HOLD], 'full', 20],
  ['a hold needs no minimum count', CHECK, [HOLD], 'minimum', null],
  ['a step keeps a held minimum', pages(8, null, 1), [HOLD, TAP], 'minimum', 1],
  ['a small count is kept, unmarked', pages(20, 5), [count(3)], 'unmarked', 3],
  ['Done keeps a count above the target', pages(20), [count(35), choose('full')], 'full', 35],
  ['Minimum lowers a full count', pages(20, 2), [TAP, choose('minimum')], 'minimum', 2],
  ['Missed drops a count that disagrees', pages(20, 2), [TAP, choose('missed')], 'missed', null],
  ['a tap keeps a break habit', STOP, [TAP], 'full', null],
  ['a second tap takes that back', STOP, [TAP, TAP], 'unmarked', null],
  ['any count is a slip when stopping', STOP, [TAP, ONE_MORE], 'missed', 1],
  ['a tap leaves a logged count', coffees(2), [ONE_MORE, TAP], 'full', 1],
  ['a tap leaves a slip', coffees(2), [count(3), TAP], 'missed', 3],
  ['a break habit has no minimum', coffees(2), [HOLD], 'unmarked', null],
  ['Slipped sets a count over the limit', coffees(2), [choose('missed')], 'missed', 3],
  ['a limit of zero can be kept', coffees(0), [count(0)], 'full', 0],
])('%s', (_, goal, actions, status, count) => {
  expect(after(goal, actions)).toEqual({ status, count });
});

test('a hold never lowers a mark', () => {
  const action = fc.oneof(
    fc.constantFrom(TAP, HOLD, ...['full', 'minimum', 'rest', 'missed'].map(choose)),
    fc.nat(30).map(count),
  );
  const goal = fc.constantFrom(CHECK, pages(20), pages(20, 5), pages(5, 5), pages(8, 2, 1));
  fc.assert(
    fc.property(goal, fc.array(action), (goal, actions) => {
      const before = after(goal, actions);
      const held = decideMark(goal, before, HOLD);
      expect(before.status === 'full' ? ['full'] : ['full', 'minimum']).toContain(held.status);
      expect(held.count ?? 0).toBeGreaterThanOrEqual(before.count ?? 0);
    }),
  );
});

test('with a limit of two, one slip is forgiven and two in a row end the run', () => {
  const goal = coffees(2);
  const entries = [0, 2, 3, 1, 3, 3].map((cups, index) => ({
    date: START + index,
    ...after(goal, [count(cups)]),
  }));
  const streaks = entries.map(
    ({ date }) => streakOf(aHabit({ goal }), historyOf(entries), date).current,
  );
  expect(streaks).toEqual([1, 2, 2, 3, 3, 0]);
});

describe('after a goal edit, the mark of today', () => {
  const done = { status: 'full', count: 10 };
  test('follows its count', () => {
    expect(regrade(done, pages(10), pages(30, 5))).toEqual({ status: 'minimum', count: 10 });
  });
  test('keeps its status when the unit changed', () => {
    expect(regrade(done, pages(10), { ...pages(30), unit: 'minutes' })).toEqual({
      status: 'full',
      count: null,
    });
  });
  test('keeps what was logged when a break habit gains or loses its limit', () => {
    expect(regrade({ status: 'full', count: 2 }, coffees(2), STOP)).toEqual({
      status: 'missed',
      count: 2,
    });
    expect(regrade({ status: 'missed', count: 1 }, STOP, coffees(5))).toEqual({
      status: 'full',
      count: 1,
    });
  });
  test('stays a rest day', () => {
    expect(regrade({ status: 'rest', count: 2 }, pages(10, 5), pages(10, 1)).status).toBe('rest');
  });
});
