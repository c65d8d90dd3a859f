import type { Outcome } from '../outcomes';
import { circlePath, paint, path, type Layers, type Point, type Shapes } from './layers';

const INNER_RADIUS = 0.6;
const TURN = 2 * Math.PI;

/** One slice a day, clockwise from the top, in a square whose corner is at 0,0. */
export interface Ring {
  size: number;
  slices: number;
  /** The outer and inner radius. */
  outer: number;
  inner: number;
  draw(outcomes: readonly Outcome[]): Layers;
  /** The point on a slice's middle line, this far from the centre. */
  pointOf(slice: number, radius: number): Point;
  /** The slice nearest to a tap. */
  sliceAt(point: Point): number;
}

/** Make it once for a screen: every habit's ring shares the shapes. */
export function ringOf(slices: number, size: number): Ring {
  const outer = size / 2;
  const inner = outer * INNER_RADIUS;
  const middle = (outer + inner) / 2;
  const angle = TURN / slices;
  const width = angle * inner;
  const gap = Math.min(width * 0.2, Math.max(2.2, size * 0.014));
  const stroke = Math.min(width * 0.2, Math.max(1, size * 0.007));

  const at = (turned: number, radius: number): Point => ({
    x: outer + radius * Math.sin(turned),
    y: outer - radius * Math.cos(turned),
  });

  const sector = (slice: number, near: number, far: number, margin = gap / 2) => {
    const corners = (radius: number) =>
      [
        at(slice * angle + margin / radius, radius),
        at((slice + 1) * angle - margin / radius, radius),
      ] as const;
    const [a, b] = corners(far);
    const [d, c] = corners(near);
    const large = slices === 1 ? 1 : 0;
    return (
      path`M${a.x} ${a.y}A${far} ${far} 0 ${large} 1 ${b.x} ${b.y}` +
      path`L${c.x} ${c.y}A${near} ${near} 0 ${large} 0 ${d.x} ${d.y}Z`
    );
  };

  const pointOf = (slice: number, radius: number) => at((slice + 0.5) * angle, radius);

  const places = Array.from({ length: slices }, (_, slice): Shapes => ({
    whole: sector(slice, inner, outer),
    half: sector(slice, inner, middle),
    outline: sector(slice, inner + stroke / 2, outer - stroke / 2, (gap + stroke) / 2),
    dot: circlePath(pointOf(slice, middle), Math.min(width * 0.33, size * 0.02)),
    thin: sector(slice, inner, inner + Math.max(1.5, size * 0.012)),
  }));

  return {
    size,
    slices,
    outer,
    inner,
    pointOf,
    draw: (outcomes) => paint(outcomes, places, stroke),
    sliceAt: ({ x, y }) => Math.floor((Math.atan2(x - outer, outer - y) + TURN) / angle) % slices,
  };
}
