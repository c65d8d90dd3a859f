import fc from 'fast-check';
import { expect, test } from 'vitest';
import { union, without } from './intervals';

const anyInterval = fc.record({ start: fc.nat(40), end: fc.nat(40) });
const moments = (intervals) =>
  intervals.flatMap(({ start, end }) => Array.from({ length: end - start }, (_, at) => start + at));

test('intervals join and subtract as the sets of their moments do', () => {
  fc.assert(
    fc.property(anyInterval, fc.array(anyInterval), (whole, others) => {
      const covered = new Set(moments(others));
      expect(moments(union(others))).toEqual([...covered].sort((a, b) => a - b));
      expect(moments(without(whole, others))).toEqual(
        moments([whole]).filter((it) => !covered.has(it)),
      );
    }),
  );
});
