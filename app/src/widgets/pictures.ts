import { ringOf, type Layers, type Outcome, type Ring, type YearGrid } from '@crews/core';
import { circlePath, path } from '@crews/core/drawing/layers';
import type { Direction } from '../i18n/direction';
import { directedGrid } from '../ui/drawing/directedGrid';
import type { Ink, Inks } from './inks';

interface Circle {
  shape: 'circle';
  outcome: Outcome;
  /** How much of a count has been done, from 0 to 1. */
  progress?: number;
  /** A tap adds a step, which a plus sign shows. */
  adds?: boolean;
}

/** What to draw. The paths are made only where it is shown. */
export type Picture = { ink: Ink } & (
  | Circle
  | { shape: 'ring'; outcomes: Outcome[]; marked: number }
  | { shape: 'year'; outcomes: Outcome[]; year: number; direction: Direction }
  /** Goes around a photo, and holds the place of one that cannot be read. */
  | { shape: 'frame' }
);

/** An SVG path, filled unless it has the width of a stroke. */
type Shape = [path: string, ink: Ink, stroke?: number];

export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
}

const RING_SIZE = 110;
const MIDDLE = { x: 20, y: 20 };

const rings: Record<number, Ring> = {};
const grids: Record<string, YearGrid> = {};

function shapesOf(layers: Layers, ink: Ink): Shape[] {
  const shapes: Shape[] = [
    [layers.track, 'track'],
    [layers.line, 'line'],
    [layers.solid, ink],
    [layers.outline, ink, layers.outlineWidth],
  ];
  return shapes.filter(([drawn]) => drawn !== '');
}

function progressArc(progress: number): string {
  const [radius, angle] = [17.6, progress * 2 * Math.PI];
  const [x, y] = [20 + radius * Math.sin(angle), 20 - radius * Math.cos(angle)];
  return path`M20 ${20 - radius}A${radius} ${radius} 0 ${progress > 0.5 ? 1 : 0} 1 ${x} ${y}`;
}

function circleShapes({ outcome, progress = 0, adds }: Circle, ink: Ink): Shape[] {
  const disc = (fill: Ink, radius = 20): Shape => [circlePath(MIDDLE, radius), fill];
  const rim = (stroke: Ink): Shape => [circlePath(MIDDLE, 18.8), stroke, 2.4];
  const arc: Shape[] = progress > 0 && progress < 1 ? [[progressArc(progress), ink, 4.8]] : [];
  const plus: Shape[] = adds ? [['M14.5 20h11M20 14.5v11', ink, 2.4]] : [];
  switch (outcome) {
    case 'full':
      return [disc(ink), ['M12.7 20.7l5 5 9.6-10.7', 'card', 3]];
    case 'minimum':
      return [rim(ink), ['M1 20a19 19 0 0 0 38 0z', ink], ...arc];
    case 'rest':
    case 'paused':
      return [disc('track'), disc(ink, 4.3)];
    case 'missed':
    case 'lapsed':
      return [rim('muted'), ['M14 20h12', 'muted', 2.4]];
    case 'open':
      return [rim(ink), ...arc, ...plus];
    default:
      return [disc('track')];
  }
}

export function drawingOf(picture: Picture): Drawing {
  const { ink } = picture;
  switch (picture.shape) {
    case 'circle':
      return { width: 40, height: 40, shapes: circleShapes(picture, ink) };
    case 'frame': {
      const rim: Shape = [circlePath({ x: 30, y: 30 }, 28.8), ink, 2.4];
      return { width: 60, height: 60, shapes: [rim, [circlePath({ x: 30, y: 30 }, 24), 'track']] };
    }
    case 'ring': {
      const slices = picture.outcomes.length;
      const ring = (rings[slices] ??= ringOf(slices, RING_SIZE));
      const marker: Shape = [circlePath(ring.pointOf(picture.marked, ring.inner - 4), 1.7), 'ink'];
      const shapes = [...shapesOf(ring.draw(picture.outcomes), ink), marker];
      return { width: ring.size, height: ring.size, shapes };
    }
    case 'year': {
      const { year, direction } = picture;
      const { width, height, draw } = (grids[year + direction] ??= directedGrid(
        year,
        279,
        direction,
      ));
      return { width, height, shapes: shapesOf(draw(picture.outcomes), ink) };
    }
  }
}

export function svgOf({ width, height, shapes }: Drawing, inks: Inks): string {
  const paths = shapes.map(([d, ink, stroke]) =>
    stroke
      ? `<path d="${d}" fill="none" stroke="${inks[ink]}" stroke-width="${stroke}"/>`
      : `<path d="${d}" fill="${inks[ink]}"/>`,
  );
  const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  const ends = 'stroke-linecap="round" stroke-linejoin="round"';
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} ${ends}>${paths.join('')}</svg>`;
}
