import type { HabitColor } from '@crews/core';

/** The app's colours, light and dark. */
const COLORS = {
  background: ['#F7F4EE', '#141311'],
  card: ['#FFFFFF', '#201E1B'],
  ink: ['#1D1B18', '#F4F1EA'],
  muted: ['#6B655C', '#A59E92'],
  track: ['#EFEBE3', '#2E2B27'],
  warning: ['#9A5B00', '#F2B544'],
  ...({
    coral: ['#DB4F35', '#FF8468'],
    teal: ['#0F8A7E', '#3CCBB9'],
    indigo: ['#5560D8', '#98A0FF'],
    amber: ['#B87508', '#F2B544'],
    violet: ['#7B5AA6', '#C4A1F2'],
    green: ['#4A8A2F', '#8FD16E'],
    rose: ['#CC4580', '#FF8FBD'],
    sky: ['#1F7FC2', '#6BBDF5'],
  } satisfies Record<HabitColor, string[]>),
};

const variables = (scheme: 0 | 1) =>
  Object.entries(COLORS)
    .map(([name, values]) => `--${name}: ${values[scheme]};`)
    .join(' ');

export const STYLE = `
:root { color-scheme: light dark; ${variables(0)} }
@media (prefers-color-scheme: dark) { :root { ${variables(1)} } }
* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; gap: 20px; min-height: 100svh; max-width: 42rem;
  margin: auto; padding: 24px 16px 8px; background: var(--background); color: var(--ink);
  font: 1rem/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
}
header { color: var(--muted); font-weight: 600; text-align: center; }
main { display: grid; gap: 10px; align-content: start; flex: 1; width: 100%; }
main.centred { align-content: center; max-width: 26rem; margin: auto; text-align: center; }
h1 { font-size: 2rem; line-height: 1.2; letter-spacing: -0.03em; }
h2 { font-size: 1.0625rem; font-weight: 600; }
p { color: var(--muted); }
a { color: var(--ink); }
hgroup { display: grid; gap: 6px; padding: 4px 4px 12px; }
section { display: grid; gap: 8px; padding: 20px; border-radius: 20px; background: var(--card); }
svg { width: 9rem; margin: 4px auto 12px; }
.code { color: var(--ink); font-size: 1.75rem; font-weight: 700; letter-spacing: 0.1em; user-select: all; }
.warning { color: var(--warning); font-weight: 600; }
.button { padding: 14px; border-radius: 16px; background: var(--ink); color: var(--background); font-weight: 600; text-decoration: none; }
.button.quiet { background: var(--track); color: var(--ink); }
a:active { opacity: 0.7; }
footer { display: flex; flex-wrap: wrap; justify-content: center; font-size: 0.875rem; }
footer a { padding: 12px; color: var(--muted); }
`;
