import { createContext, use } from 'react';
import { PAPER, type Palette, type Scheme } from './palette';

export interface Theme {
  scheme: Scheme;
  colors: Palette;
}

export const ThemeContext = createContext<Theme>({ scheme: 'light', colors: PAPER.light });

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** The space between a screen's edge and its cards. */
export const GUTTER = 16;
/** The space between cards. */
export const GAP = 10;
export const RADIUS = { card: 20, control: 16, field: 12, round: 999 };
/** The least size of anything that can be tapped. */
export const TOUCH = 44;

export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPE = {
  hero: { fontFamily: FONTS.bold, fontSize: 44, lineHeight: 50, letterSpacing: -1 },
  title: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 39, letterSpacing: -0.9 },
  figure: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 27, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: FONTS.regular, fontSize: 13.5, lineHeight: 19 },
  emphasis: { fontFamily: FONTS.semibold, fontSize: 13.5, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 15 },
  tiny: { fontFamily: FONTS.semibold, fontSize: 9, lineHeight: 12 },
} as const;
