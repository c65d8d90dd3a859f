import { expect, test } from 'vitest';
import { pauseHabit } from './editing';
import { standingOf } from './habit';
import { aHabit, idOf, marks, START } from './habit.fixture';
import { fitToPlan, hasFreeSlot } from './plan';
import { streakOf } from './streak';

const habits = (count) => Array.from({ length: count }, (_, order) => aHabit({ order }));

function fitted(all, plan, today) {
  const changed = fitToPlan(all, plan, today);
  return all.map((habit) => changed.find(({ id }) => id === habit.id) ?? habit);
}

const locked = (all, today) =>
  all.filter((habit) => standingOf(habit, today) === 'locked').map(({ order }) => order);

test('archived habits and finished challenges free their slots', () => {
  const [first, ...rest] = habits(4);
  expect(hasFreeSlot([first, ...rest], 'free', START)).toBe(false);
  expect(hasFreeSlot([first, ...rest], 'pro', START)).toBe(true);
  expect(hasFreeSlot([pauseHabit(first, 'archive', START, null), ...rest], 'free', START)).toBe(
    true,
  );
  expect(hasFreeSlot([{ ...first, end: START }, ...rest], 'free', START + 1)).toBe(false);
  expect(hasFreeSlot([{ ...first, end: START }, ...rest], 'free', START + 2)).toBe(true);
});

test('over the limit, crew habits stay active first, and archiving one activates the next', () => {
  const all = habits(6).map((habit) => (habit.order === 5 ? { ...habit, crewId: idOf(9) } : habit));
  const [first, ...rest] = fitted(all, 'free', START);
  expect(locked(rest, START)).toEqual([3, 4]);
  const archived = pauseHabit(first, 'archive', START + 1, null);
  expect(locked(fitted([archived, ...rest], 'free', START + 1), START + 1)).toEqual([4]);
});

test('a streak outlasts the time that its habit was locked', () => {
  const lapsed = fitted(habits(5), 'free', START + 3);
  const back = fitted(lapsed, 'pro', START + 60);
  expect(locked(back, START + 60)).toEqual([]);
  expect(streakOf(back[4], marks('FFF'), START + 60).current).toBe(3);
});
