import type { Point } from '@crews/core';

/** An SVG path, scaled and then moved to its point. */
export interface Shape extends Point {
  d: string;
  scale?: number;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

/** One line, centred on its point, so that a page reads the same in either direction. */
export interface Line extends Point {
  text: string;
  size: number;
  color: string;
  bold?: boolean;
}

/** What is on one page, in points. The preview and the printed HTML both draw this. */
export type Page = (Shape | Line)[];

export interface Sheet {
  title: string;
  width: number;
  height: number;
  /** Each is laid out when it is asked for, so a preview costs only the pages in view. */
  pages: (() => Page)[];
}

/** A generous guess, in ems: the printer's fonts cannot be measured from here. */
function widthOf(character: string): number {
  if (character >= '\u1100') return 1.25;
  if (/[MWmw@%ÆŒæœЖМФШЩЫЮжмфшщыю]/.test(character)) return 1.1;
  return character === character.toLowerCase() ? 0.66 : 0.82;
}

/** The line, in type small enough to fit a width. */
export function fitted(line: Line, width: number): Line {
  const ems = [...line.text].reduce((sum, character) => sum + widthOf(character), 0);
  return { ...line, size: Math.min(line.size, width / ems) };
}

export function transformOf({ x, y, scale = 1 }: Shape): string {
  return `translate(${x} ${y}) scale(${scale})`;
}
