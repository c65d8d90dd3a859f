import { HABIT_COLORS, type HabitColor } from '../habit';

/** Each of our colours takes the hues below its bound, in degrees. */
const HUE_BOUNDS: [number, HabitColor][] = [
  [22, 'coral'],
  [65, 'amber'],
  [155, 'green'],
  [190, 'teal'],
  [218, 'sky'],
  [250, 'indigo'],
  [305, 'violet'],
  [350, 'rose'],
  [360, 'coral'],
];

const NEAREST = new Map<string, HabitColor>([
  ['red', 'coral'],
  ['orange', 'coral'],
  ['yellow', 'amber'],
  ['lime', 'green'],
  ['emerald', 'green'],
  ['cyan', 'teal'],
  ['blue', 'sky'],
  ['purple', 'violet'],
  ['fuchsia', 'violet'],
  ['pink', 'rose'],
]);

/** The nearest of our colours to 0xRRGGBB. A grey has none. */
export function colorOfRgb(rgb: number): HabitColor | undefined {
  const [red, green, blue] = [(rgb >> 16) & 255, (rgb >> 8) & 255, rgb & 255];
  if (red === green && green === blue) return undefined;
  const angle = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  const hue = ((angle * 180) / Math.PI + 360) % 360;
  return HUE_BOUNDS.find(([bound]) => hue < bound)?.[1];
}

export function colorOfName(name: string): HabitColor | undefined {
  return HABIT_COLORS.find((color) => color === name) ?? NEAREST.get(name);
}
