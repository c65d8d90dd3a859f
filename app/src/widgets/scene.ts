import type { Day } from '@crews/core';
import type { Ink } from './inks';
import type { Picture } from './pictures';
import type { Offer } from './taps';

/**
 * A widget laid out in the few parts that SwiftUI and Android's views have in common, so that each
 * widget is designed once. It is plain data, because iOS draws it in another process.
 */
export type Scene = Box & { press: Press };

export type Part = Box | Line | Figure | Photo | Outlook;

export interface Size {
  width: number;
  height: number;
}

/** `fill` takes an equal share of the room that is left. Its box must have an extent as well. */
export type Extent = number | 'fill';

export interface Press {
  /** All that a screen reader says of the box. */
  label: string;
  link: string;
  /** Marks instead of opening the link, where the system lets a widget have buttons. */
  offer?: Offer;
}

export interface Box {
  type: 'row' | 'column';
  parts: Part[];
  width?: Extent;
  height?: Extent;
  gap?: number;
  padX?: number;
  padY?: number;
  /** Otherwise a column starts at the top, and a row is centred on its height alone. */
  centred?: boolean;
  press?: Press;
}

interface Line {
  type: 'text';
  text: string;
  style: keyof typeof TEXT_STYLES;
  ink: Ink;
  lines?: number;
}

interface Figure {
  type: 'picture';
  picture: Picture;
  size: Extent;
  middle?: Part;
}

export interface Thumbnail {
  id: string;
  uri: string;
}

interface Photo {
  type: 'photo';
  thumbnail: Thumbnail;
  size: number;
}

/** How taps show before the app has heard of them: each threshold that they reach turns one face. */
interface Outlook {
  type: 'outlook';
  day: Day;
  thresholds: { habitId: string; taps: number }[];
  faces: [Part, ...Part[]];
}

/** Named after iOS's text styles, whose sizes these are. */
export const TEXT_STYLES = {
  title2: { size: 22, weight: 'bold' },
  headline: { size: 17, weight: 'bold' },
  footnote: { size: 13, weight: 'semibold' },
  caption2: { size: 11, weight: 'regular' },
} as const;

export const FONT_WEIGHTS = { regular: '400', semibold: '600', bold: '700' } as const;

export const MARGIN = 14;
export const FILL = { width: 'fill', height: 'fill' } as const;

type Options = Omit<Box, 'type' | 'parts'>;
type Parts = (Part | false | undefined)[];

const box =
  (type: Box['type']) =>
  (options: Options, ...parts: Parts): Box => ({
    type,
    ...options,
    parts: parts.filter((part) => !!part),
  });

export const row = box('row');
export const column = box('column');

export function scene(press: Press, options: Options, ...parts: Parts): Scene {
  return { ...column({ ...FILL, padX: MARGIN, padY: MARGIN, ...options }, ...parts), press };
}

export function text(style: Line['style'], text: string, ink: Ink = 'ink'): Line {
  return { type: 'text', style, text, ink };
}

export function caption(words: string): Line {
  return text('caption2', words, 'muted');
}

/** Rows of cells that fill their width. A short last row keeps to the same columns. */
export function grid(cells: Part[], columns: number, options: Options): Box[] {
  const cell = (index: number) => cells[index] ?? row({ width: 'fill' });
  return Array.from({ length: Math.ceil(cells.length / columns) }, (_, line) =>
    row(
      { width: 'fill', ...options },
      ...Array.from({ length: columns }, (_, place) => cell(line * columns + place)),
    ),
  );
}

export function isWide({ width }: Size): boolean {
  return width >= 250;
}

/** How many things of this extent there is room for. At least one. */
export function fitting(room: number, each: number): number {
  return Math.max(1, Math.floor(room / each));
}

/** Whole phrases, as a screen reader says them one after another. */
export function spoken(...phrases: string[]): string {
  return phrases.join(', ');
}
