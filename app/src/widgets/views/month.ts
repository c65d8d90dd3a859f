import { attendanceOf, isWeekly, monthSpan, outcomesIn, ruleOn, type Day } from '@crews/core';
import { describeDrawing } from '../../i18n/describe';
import type { Words } from '../../i18n/words';
import { links } from '../../navigation/links';
import type { Tracked } from '../../store/tracked';
import type { Picture } from '../pictures';
import { caption, column, FILL, fitting, grid, isWide, scene, text } from '../scene';
import type { Scene, Size } from '../scene';

const MOST_RINGS = 4;

export interface MonthView {
  type: 'month';
  title: string;
  rings: { name: string; label: string; picture: Picture; figure: string; outOf: string }[];
}

export function monthView(words: Words, habits: readonly Tracked[], day: Day): MonthView {
  const { t, format } = words;
  const span = monthSpan(day);
  const period = format.title(day, 'month');
  return {
    type: 'month',
    title: period,
    rings: habits.slice(0, MOST_RINGS).map(({ habit, history }) => {
      const { name } = habit;
      const outcomes = outcomesIn(habit, history, span, day);
      const { done, due } = attendanceOf(outcomes);
      return {
        name,
        label: describeDrawing(words, name, period, outcomes),
        picture: { shape: 'ring', ink: habit.color, outcomes, marked: day - span.from },
        figure: format.number(done),
        outOf: isWeekly(ruleOn(habit.schedules, day))
          ? t('streak.days.unit', { count: done })
          : t('month.of', { due }),
      };
    }),
  };
}

export function monthScene({ title, rings }: MonthView, size: Size): Scene {
  const lines = fitting(size.height, 140);
  const across = isWide(size) ? Math.ceil(rings.length / lines) : 1;
  const shown = rings.slice(0, lines * across);
  const roomy = across <= 2;
  const cells = shown.map(({ name, label, picture, figure, outOf }) =>
    column(
      { ...FILL, gap: 5, centred: true, press: { label, link: links.month } },
      {
        type: 'picture',
        picture,
        size: 'fill',
        middle: column({ centred: true }, text('headline', figure), roomy && caption(outOf)),
      },
      text('footnote', name),
    ),
  );
  return scene(
    { label: title, link: links.month },
    { gap: 8 },
    (isWide(size) || lines > 1) && text('headline', title),
    ...grid(cells, across, { height: 'fill', gap: 8 }),
  );
}
