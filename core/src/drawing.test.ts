import { expect, test } from 'vitest';
import { toIsoDate } from './days';
import { ringOf } from './drawing/ring';
import { yearGridOf } from './drawing/yearGrid';

test.each([1, 28, 31, 100, 366])(
  'a tap on any of %i slices finds it, clockwise from the top',
  (slices) => {
    const ring = ringOf(slices, 200);
    const all = Array.from({ length: slices }, (_, slice) => slice);
    expect(all.map((slice) => ring.sliceAt(ring.pointOf(slice, 80)))).toEqual(all);
    expect([ring.sliceAt({ x: 100.1, y: 0 }), ring.sliceAt({ x: 99.9, y: 0 })]).toEqual([
      0,
      slices - 1,
    ]);
    expect(ring.draw(all.map(() => 'missed')).outline).not.toMatch(/NaN|Infinity/);
  },
);

test('each outcome has a shape of its own, so a picture reads without colour', () => {
  const outcomes = ['full', 'minimum', 'missed', 'rest', 'unscheduled', 'upcoming'];
  for (const picture of [ringOf(31, 200), yearGridOf(2027, 310)]) {
    const drawn = outcomes.map((outcome) => JSON.stringify(picture.draw([outcome])));
    expect(new Set(drawn).size).toBe(outcomes.length);
  }
});

test('a tap on the year goes to the nearest day', () => {
  const dateAt = (x, y) => toIsoDate(yearGridOf(2028, 310).dayAt({ x, y }));
  expect([dateAt(25, 25), dateAt(305, 15), dateAt(-5, 500)]).toEqual([
    '2028-03-03',
    '2028-02-29',
    '2028-12-01',
  ]);
});
