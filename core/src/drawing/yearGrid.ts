import { dayOf, monthSpan, spanLength, type Day } from '../days';
import type { Outcome } from '../outcomes';
import { paint, path, type Layers, type Point, type Shapes } from './layers';

/** Twelve rows of up to 31 squares, the first of January at the top left. */
export interface YearGrid {
  width: number;
  height: number;
  /** From one square to the next. */
  pitch: number;
  /** Takes one outcome for each day of the year. */
  draw(outcomes: readonly Outcome[]): Layers;
  /** The day nearest to a tap. */
  dayAt(point: Point): Day;
}

/** In relative commands, so that one outline serves every square after a move to its corner. */
function box(x: number, y: number, width: number, height: number, r: number): string {
  const [across, down] = [width - 2 * r, height - 2 * r];
  return (
    path`m${x + r} ${y}h${across}a${r} ${r} 0 0 1 ${r} ${r}v${down}a${r} ${r} 0 0 1 ${-r} ${r}` +
    path`h${-across}a${r} ${r} 0 0 1 ${-r} ${-r}v${-down}a${r} ${r} 0 0 1 ${r} ${-r}z`
  );
}

export function yearGridOf(year: number, width: number): YearGrid {
  const pitch = width / 31;
  const side = pitch * 0.82;
  const corner = side * 0.24;
  const stroke = Math.max(0.8, side * 0.11);

  const whole = box(0, 0, side, side, corner);
  const half = box(0, side / 2, side, side / 2, corner);
  const outline = box(stroke / 2, stroke / 2, side - stroke, side - stroke, corner);
  const dot = box(side / 3, side / 3, side / 3, side / 3, side / 6);
  const thin = box(side * 0.2, side * 0.42, side * 0.6, side * 0.16, side * 0.08);

  const square = (move: string): Shapes => ({
    whole: move + whole,
    half: move + half,
    outline: move + outline,
    dot: move + dot,
    thin: move + thin,
  });

  const places: Shapes[] = [];
  const inset = (pitch - side) / 2;
  for (let row = 0; row < 12; row++) {
    const length = spanLength(monthSpan(dayOf(year, row + 1, 1)));
    for (let column = 0; column < length; column++) {
      places.push(square(path`M${column * pitch + inset} ${row * pitch + inset}`));
    }
  }

  const nearest = (offset: number, count: number) =>
    Math.min(count - 1, Math.max(0, Math.floor(offset / pitch)));

  return {
    width,
    height: pitch * 12,
    pitch,
    draw: (outcomes) => paint(outcomes, places, stroke),
    dayAt({ x, y }) {
      const month = monthSpan(dayOf(year, nearest(y, 12) + 1, 1));
      return month.from + nearest(x, spanLength(month));
    },
  };
}
