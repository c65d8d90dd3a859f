import { yearGridOf, type YearGrid } from '@crews/core';
import { path } from '@crews/core/drawing/layers';
import type { Direction } from '../../i18n/direction';

/** A year whose months run the way that the language is read. */
export function directedGrid(year: number, width: number, direction: Direction): YearGrid {
  const grid = yearGridOf(year, width);
  if (direction === 'ltr') return grid;

  // A square is symmetrical, and placed by its one absolute move.
  const { pitch } = grid;
  const across = (x: number) => width - pitch - x + 2 * (x % pitch);
  const mirror = (squares: string) =>
    squares.replace(/M([\d.]+)/g, (_, x: string) => path`M${across(Number(x))}`);
  return {
    ...grid,
    dayAt: ({ x, y }) => grid.dayAt({ x: width - x, y }),
    draw(outcomes) {
      const { track, line, solid, outline, outlineWidth } = grid.draw(outcomes);
      return {
        track: mirror(track),
        line: mirror(line),
        solid: mirror(solid),
        outline: mirror(outline),
        outlineWidth,
      };
    },
  };
}
