import { allowanceOf, type Plan } from '@crews/core';
import { PAPER } from '../palette';
import { BLOSSOM } from './blossom';
import { CLAY } from './clay';
import { DUSK } from './dusk';
import { FOREST } from './forest';
import { GRAPHITE } from './graphite';
import { HONEY } from './honey';
import { OCEAN } from './ocean';

export const THEMES = {
  paper: PAPER,
  ocean: OCEAN,
  forest: FOREST,
  dusk: DUSK,
  blossom: BLOSSOM,
  clay: CLAY,
  honey: HONEY,
  graphite: GRAPHITE,
};

export type ThemeName = keyof typeof THEMES;

export const THEME_NAMES = Object.keys(THEMES) as ThemeName[];
export const FREE_THEME: ThemeName = 'paper';

/** Without Pro the chosen theme stays stored, and the free one shows. */
export function themeInForce(chosen: string, plan: Plan): ThemeName {
  const known = THEME_NAMES.find((name) => name === chosen);
  return known && allowanceOf(plan).themes ? known : FREE_THEME;
}
