import type { Outcome } from '../outcomes';

/**
 * A picture of many days as four SVG paths, one for each ink. Skia, the widgets and the printed
 * sheet all draw from these.
 */
export interface Layers {
  /** Filled with the track colour, underneath. */
  track: string;
  /** Filled with the line colour. */
  line: string;
  /** Filled with the habit's colour. */
  solid: string;
  /** Stroked with the habit's colour, `outlineWidth` wide. */
  outline: string;
  outlineWidth: number;
}

export interface Point {
  x: number;
  y: number;
}

/** The shapes that one day's place in a picture can take. */
export interface Shapes {
  whole: string;
  half: string;
  outline: string;
  dot: string;
  thin: string;
}

/** Shape carries the meaning, so that a picture reads without colour. */
export function paint(
  outcomes: readonly Outcome[],
  places: readonly Shapes[],
  outlineWidth: number,
): Layers {
  const layers = { track: '', line: '', solid: '', outline: '', outlineWidth };
  places.forEach((shapes, index) => {
    switch (outcomes[index] ?? 'outside') {
      case 'full':
        layers.solid += shapes.whole;
        break;
      case 'minimum':
        layers.track += shapes.whole;
        layers.solid += shapes.half;
        break;
      case 'missed':
      case 'lapsed':
        layers.outline += shapes.outline;
        break;
      case 'rest':
      case 'paused':
        layers.track += shapes.whole;
        layers.solid += shapes.dot;
        break;
      case 'unscheduled':
      case 'outside':
        layers.line += shapes.thin;
        break;
      case 'open':
      case 'upcoming':
        layers.track += shapes.whole;
    }
  });
  return layers;
}

/** Tags an SVG path, rounding its numbers to keep it short. */
export function path(parts: TemplateStringsArray, ...numbers: number[]): string {
  return String.raw({ raw: parts }, ...numbers.map((value) => Math.round(value * 100) / 100));
}

export function circlePath({ x, y }: Point, r: number): string {
  return path`M${x - r} ${y}A${r} ${r} 0 1 1 ${x + r} ${y}A${r} ${r} 0 1 1 ${x - r} ${y}Z`;
}
