import {
  daysOf,
  isWeekly,
  NO_HISTORY,
  outcomeOn,
  ringOf,
  ruleOn,
  type Habit,
  type Outcome,
  type Point,
  type Span,
} from '@crews/core';
import { describeGoal, describeMinimum, describeSchedule, joinPhrases } from '../i18n/describe';
import type { Words } from '../i18n/words';
import { PAPER } from '../ui/palette';
import { fitted, type Line, type Page, type Shape } from './page';

const { ink, muted, line: faint, habit: habitColors } = PAPER.light;

/** A ring's part of the page, from its top left corner. */
interface Cell extends Point {
  width: number;
  height: number;
}

function describeRules(words: Words, habit: Habit, { to }: Span): string[] {
  const goal = ruleOn(habit.goals, to);
  const amount = goal.type === 'count' && describeMinimum(words, goal);
  return [
    joinPhrases(describeGoal(words, goal), amount && words.t('goal.minimum', { amount })),
    describeSchedule(words, ruleOn(habit.schedules, to)),
  ].filter(Boolean);
}

function lineToWriteOn({ x, y }: Point, length: number): Shape {
  return { d: `M${-length / 2} 0h${length}`, x, y, stroke: muted, strokeWidth: 0.6 };
}

/** A month's ring to fill in by hand. With no habit, it has a line for a name. */
export function blankRing(words: Words, habit: Habit | null, month: Span, cell: Cell): Page {
  const { t, format } = words;
  const unit = Math.min(1.6, cell.width / 230, cell.height / 230);
  const [rim, captions] = [14 * unit, 50 * unit];
  const size = Math.min(cell.width, cell.height - captions) - 2 * rim;
  const days = daysOf(month);
  const ring = ringOf(days.length, size);
  const x = cell.x + cell.width / 2;
  const y = cell.y + (cell.height - captions) / 2;
  const corner = { x: x - ring.outer, y: y - ring.outer };
  const color = habit ? habitColors[habit.color] : ink;

  // Seen from the eve of the month, every day that the schedule offers is still to come.
  const due = days.map(
    (day) => !habit || outcomeOn(habit, NO_HISTORY, day, month.from - 1) === 'upcoming',
  );
  const slices = (ifDue: Outcome, ifNot: Outcome) =>
    ring.draw(due.map((is) => (is ? ifDue : ifNot)));
  const { track: whole, solid: innerHalf } = slices('minimum', 'outside');

  const around = (radius: number, size: number, textOf: (slice: number) => string) =>
    days.map((_, slice): Line => {
      const at = ring.pointOf(slice, radius);
      const baseline = corner.y + at.y + size * 0.35;
      return { text: textOf(slice), x: corner.x + at.x, y: baseline, size, color: muted };
    });

  const counted = !habit || !isWeekly(ruleOn(habit.schedules, month.to));
  const outOf = counted ? t('month.of', { due: due.filter(Boolean).length }) : t('print.days');
  const below = y + ring.outer + rim + 17 * unit;
  const caption = (text: string, row: number): Line => ({
    text,
    x,
    y: below + row * 13 * unit,
    ...(row === 0 ? { size: 14 * unit, color: ink, bold: true } : { size: 9 * unit, color: muted }),
  });

  return [
    { ...corner, d: slices('outside', 'upcoming').track, stroke: faint, strokeWidth: 0.6 },
    { ...corner, d: habit?.kind === 'break' ? '' : innerHalf, stroke: color, strokeWidth: 0.25 },
    { ...corner, d: whole, stroke: color, strokeWidth: 0.8 * unit },
    ...around(ring.outer + 8 * unit, 7 * unit, (slice) => format.number(slice + 1)),
    ...around(ring.inner - 6 * unit, 5.5 * unit, (slice) =>
      format.date(month.from + slice, 'weekdayLetter'),
    ),
    lineToWriteOn({ x, y: y + 6 * unit }, ring.inner * 0.7),
    { text: outOf, x, y: y + 19 * unit, size: 9 * unit, color: muted },
    ...(habit
      ? [habit.name, ...describeRules(words, habit, month)].map((text, row) =>
          fitted(caption(text, row), cell.width),
        )
      : [lineToWriteOn({ x, y: below + 16 * unit }, size * 0.6)]),
  ];
}
