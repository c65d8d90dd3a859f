import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { withRule } from './dated';
import { pauseHabit } from './editing';
import { aHabit, anyLife, DAILY, marks, START, weekly } from './habit.fixture';
import { withStatus } from './history';
import { periodOn } from './periods';
import { checkpointOf, streakOf } from './streak';

function streakAfter(habit, letters) {
  const history = marks(letters);
  return streakOf(habit, history, START + history.letters.length - 1);
}

describe('the minimum keeps the streak', () => {
  test.each([
    ['FF..', DAILY, true],
    ['FF.m', DAILY, false],
    ['FFF.', DAILY, false],
    ['FF.r.', DAILY, false],
    ['..', DAILY, false],
    ['F...', { type: 'weekdays', weekdays: [1, 3, 5] }, false],
    ['F....', { type: 'weekdays', weekdays: [1, 3, 5] }, true],
    ['FFF.... F...... ....', weekly(3), false],
    ['FFF.... F...... .....', weekly(3), true],
  ])('%s under %o: %s', (letters, schedule, atRisk) => {
    expect(streakAfter(aHabit({ schedule }), letters).atRisk).toBe(atRisk);
  });
});

test('a run goes on across a schedule change, and hit weeks add their days', () => {
  const habit = aHabit({ schedule: weekly(2) });
  const changed = { ...habit, schedules: withRule(habit.schedules, START + 14, DAILY) };
  expect(streakAfter(changed, 'FFm.... F.F....')).toMatchObject({ current: 2, unit: 'weeks' });
  expect(streakAfter(changed, 'FFm.... F.F.... FF')).toMatchObject({ current: 7, unit: 'days' });
});

test('pausing in the evening keeps the mark of that day', () => {
  expect(streakAfter(pauseHabit(aHabit(), 'user', START + 2, null), 'FFF....').current).toBe(3);
  expect(streakAfter(pauseHabit(aHabit(), 'user', START + 2, null), 'Fxx....').current).toBe(0);
});

test('the days after a challenge cost nothing', () => {
  const challenge = aHabit({ kind: 'challenge', end: START + 2 });
  expect(streakAfter(challenge, 'FFF......')).toMatchObject({ current: 3, since: START });
});

test('an entry in the future counts when its date comes', () => {
  const streaks = [1, 2].map((offset) => streakOf(aHabit(), marks('FFF'), START + offset).current);
  expect(streaks).toEqual([2, 3]);
});

test('a week knows its days so far, also when asked about last Sunday', () => {
  const habit = aHabit({ schedule: weekly(3) });
  const history = marks('F.m.... F');
  expect(periodOn(habit, history, START + 6, START + 7)).toMatchObject({
    done: 2,
    verdict: 'zero',
  });
  expect(periodOn(habit, history, START + 7, START + 7)).toMatchObject({
    done: 1,
    verdict: 'open',
  });
});

describe('for any habit and history', () => {
  const holds = (check) =>
    fc.assert(
      fc.property(anyLife, fc.nat(), (life, pick) =>
        check({ ...life, day: START + (pick % life.history.letters.length) }),
      ),
      { numRuns: 500 },
    );

  test.each([
    ['missed', 'rest'],
    ['missed', 'minimum'],
    ['unmarked', 'full'],
    ['rest', 'full'],
  ])('turning %s into %s never shortens a streak', (worse, better) => {
    holds(({ habit, history, today, day }) => {
      const before = streakOf(habit, withStatus(history, day, worse), today);
      const after = streakOf(habit, withStatus(history, day, better), today);
      expect(after.current).toBeGreaterThanOrEqual(before.current);
      expect(after.best).toBeGreaterThanOrEqual(before.best);
    });
  });

  test('a pause never shortens a streak', () => {
    holds(({ habit, history, today, day }) => {
      const paused = { ...habit, pauses: [...habit.pauses, { from: day, to: day + 3 }] };
      expect(streakOf(paused, history, today).current).toBeGreaterThanOrEqual(
        streakOf(habit, history, today).current,
      );
    });
  });

  test('a checkpoint from any earlier day gives the same streak without the days before it', () => {
    holds(({ habit, history, today, day }) => {
      const checkpoint = checkpointOf(habit, history, day);
      const from = checkpoint.through + 1;
      const recent = marks(history.letters.slice(from - START), from);
      expect(streakOf(habit, recent, today, checkpoint)).toEqual(streakOf(habit, history, today));
      expect(checkpointOf(habit, recent, today, checkpoint)).toEqual(
        checkpointOf(habit, history, today),
      );
    });
  });

  test('a checkpoint made while the clock ran ahead is ignored', () => {
    holds(({ habit, history, today, day }) => {
      const ahead = checkpointOf(habit, history, today);
      expect(streakOf(habit, history, day, ahead)).toEqual(streakOf(habit, history, day));
    });
  });
});
