import type { HabitColor, Plan, Settings } from '@crews/core';
import type { Scheme } from '../ui/palette';
import { themeInForce, THEMES } from '../ui/themes';

/** A colour by name, so that one scene serves light and dark. */
export type Ink = 'card' | 'ink' | 'muted' | 'track' | 'line' | 'warning' | HabitColor;
export type Inks = Record<Ink, string>;

/** For each of the system's schemes. An app that is set to light or dark has its widgets so too. */
export function inksOf(settings: Settings, plan: Plan): Record<Scheme, Inks> {
  function under(system: Scheme): Inks {
    const scheme = settings.appearance === 'system' ? system : settings.appearance;
    const { card, ink, muted, track, line, warning, habit } =
      THEMES[themeInForce(settings.theme, plan)][scheme];
    return { card, ink, muted, track, line, warning, ...habit };
  }
  return { light: under('light'), dark: under('dark') };
}
