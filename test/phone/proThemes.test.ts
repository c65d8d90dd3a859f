import { themeInForce, THEMES } from '@crews/app/src/ui/themes';
import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import lab from 'colord/plugins/lab';
import { expect, test } from 'vitest';

extend([a11y, lab]);

const SURFACES = ['background', 'card', 'track'];

/** Each colour that text is set in, with the grounds that it stands on. */
const TEXT = {
  ink: [...SURFACES, 'raised'],
  muted: SURFACES,
  warning: SURFACES,
  danger: SURFACES,
  background: ['ink', 'danger'],
  card: ['ink'],
};

const PALETTES = Object.entries(THEMES).flatMap(([name, theme]) =>
  Object.entries(theme).map(([scheme, colors]) => ({ name, scheme, colors })),
);

/** `least` is in CIEDE2000 units, of which an eye can just see about 1. */
function expectApart(colors, least) {
  colors.forEach(([name, color], index) => {
    for (const [otherName, other] of colors.slice(index + 1)) {
      expect.soft(100 * colord(color).delta(other), `${name}, ${otherName}`).toBeGreaterThan(least);
    }
  });
}

test.each(PALETTES)('$name, $scheme, meets WCAG AA and tells habits apart', ({ colors }) => {
  const contrast = (name, color, ground) =>
    expect.soft(colord(color).contrast(colors[ground]), `${name} on ${ground}`);
  for (const [ink, grounds] of Object.entries(TEXT)) {
    for (const ground of grounds) contrast(ink, colors[ink], ground).toBeGreaterThanOrEqual(4.5);
  }
  for (const [name, color] of Object.entries(colors.habit)) {
    for (const ground of SURFACES) contrast(name, color, ground).toBeGreaterThanOrEqual(3);
  }
  expectApart(Object.entries(colors.habit), 7);
});

test.each(['light', 'dark'])('the eight %s themes each have a ground of their own', (scheme) => {
  const grounds = Object.entries(THEMES).map(([name, theme]) => [name, theme[scheme].background]);
  expect(grounds).toHaveLength(8);
  expectApart(grounds, 3);
});

test('a theme that this version does not know shows as the free one', () => {
  expect(themeInForce('constructor', 'pro')).toBe('paper');
});
