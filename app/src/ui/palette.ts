import type { HabitColor } from '@crews/core';

export type Scheme = 'light' | 'dark';

export interface Palette {
  background: string;
  card: string;
  /** The chosen segment, on a track. */
  raised: string;
  ink: string;
  muted: string;
  track: string;
  line: string;
  warning: string;
  /** For errors and deletion only: a missed day is never red. */
  danger: string;
  habit: Record<HabitColor, string>;
}

export const PAPER: Record<Scheme, Palette> = {
  light: {
    background: '#F7F4EE',
    card: '#FFFFFF',
    raised: '#FFFFFF',
    ink: '#1D1B18',
    muted: '#6B655C',
    track: '#EFEBE3',
    line: '#DDD7CC',
    warning: '#9A5B00',
    danger: '#B3321C',
    habit: {
      coral: '#DB4F35',
      teal: '#0F8A7E',
      indigo: '#5560D8',
      amber: '#B87508',
      violet: '#7B5AA6',
      green: '#4A8A2F',
      rose: '#CC4580',
      sky: '#1F7FC2',
    },
  },
  dark: {
    background: '#141311',
    card: '#201E1B',
    raised: '#48433D',
    ink: '#F4F1EA',
    muted: '#A59E92',
    track: '#2E2B27',
    line: '#3B3732',
    warning: '#F2B544',
    danger: '#FF9580',
    habit: {
      coral: '#FF8468',
      teal: '#3CCBB9',
      indigo: '#98A0FF',
      amber: '#F2B544',
      violet: '#C4A1F2',
      green: '#8FD16E',
      rose: '#FF8FBD',
      sky: '#6BBDF5',
    },
  },
};
