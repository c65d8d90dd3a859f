import { attendanceOf, daysOf, outcomesIn, yearOf, yearSpan, type Day } from '@crews/core';
import { describeDrawing, joinPhrases } from '../../i18n/describe';
import type { Words } from '../../i18n/words';
import { links } from '../../navigation/links';
import type { Tracked } from '../../store/tracked';
import type { Picture } from '../pictures';
import { caption, column, FILL, fitting, row, scene, text, type Scene, type Size } from '../scene';

const MOST_GRIDS = 2;

export interface YearView {
  type: 'year';
  title: string;
  grids: { name: string; label: string; detail: string; picture: Picture }[];
}

export function yearView(words: Words, habits: readonly Tracked[], day: Day): YearView {
  const { t, format, direction } = words;
  const year = yearOf(day);
  const period = format.date(day, 'year');
  return {
    type: 'year',
    title: period,
    grids: habits.slice(0, MOST_GRIDS).map(({ habit, history }) => {
      const { name } = habit;
      const outcomes = outcomesIn(habit, history, yearSpan(year), day);
      return {
        name,
        label: describeDrawing(words, name, period, outcomes),
        detail: joinPhrases(period, t('year.daysDone', { count: attendanceOf(outcomes).done })),
        picture: { shape: 'year', ink: habit.color, year, outcomes, direction },
      };
    }),
  };
}

/** The squares with no habit in them, which shows a free user what the widget is. */
export function blankYear({ direction }: Words, today: Day): Picture {
  const year = yearOf(today);
  const outcomes = daysOf(yearSpan(year)).map(() => 'full' as const);
  return { shape: 'year', ink: 'line', year, outcomes, direction };
}

export function yearScene({ title, grids }: YearView, { height }: Size): Scene {
  const cards = grids.map(({ name, label, detail, picture }) =>
    column(
      { ...FILL, gap: 5, press: { label, link: links.year } },
      row(
        { width: 'fill', gap: 8 },
        column({ width: 'fill' }, text('footnote', name)),
        caption(detail),
      ),
      { type: 'picture', picture, size: 'fill' },
    ),
  );
  const shown = cards.slice(0, fitting(height, 140));
  return scene({ label: title, link: links.year }, { gap: 10, padY: 11 }, ...shown);
}
