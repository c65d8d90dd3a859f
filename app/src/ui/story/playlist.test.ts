import { expect, test } from 'vitest';
import { withCards } from './playlist';

test.each([
  ['the playing card is removed', 'ac', 'ac', 'c'],
  ['an earlier card is removed', 'bc', 'bc', 'b'],
  ['a card arrives at the front', 'dabc', 'abcd', 'b'],
  ['the rest goes as another arrives', 'ad', 'ad', 'd'],
  ['the rest goes', 'a', 'a', undefined],
])('playing b of abc: %s', (_, cards, order, playing) => {
  const { keys, at } = withCards({ keys: [...'abc'], at: 1 }, [...cards]);
  expect([keys.join(''), keys[at]]).toEqual([order, playing]);
});

test('sorting the cards again changes nothing', () => {
  const playlist = { keys: [...'abc'], at: 0 };
  expect(withCards(playlist, [...'cba'])).toBe(playlist);
});
