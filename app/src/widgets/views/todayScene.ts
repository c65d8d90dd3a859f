import { showedUp } from '@crews/core';
import { links } from '../../navigation/links';
import { caption, column, FILL, fitting, grid, isWide, row, scene, spoken, text } from '../scene';
import type { Part, Scene, Size } from '../scene';
import { mostPressing, type Face, type TodayRow, type TodayView } from './today';

const ROW_HEIGHT = { least: 44, most: 66 };
const HEADER_AND_MARGINS = 56;

function habitRow({ name, offer, faces: [now, ...later] }: TodayRow, room: Size): Part {
  const { habitId, day } = offer;
  const link = links.habitDay(habitId, day);
  const roomy = isWide(room) || room.height >= ROW_HEIGHT.most;
  const width = Math.min(room.height, 52);

  function draw({ circle, detail, brief, warning, action }: Face): Part {
    const open = { label: spoken(name, warning ?? detail), link };
    const press = action ? { label: action, link, offer } : open;
    const state = warning ? text('caption2', warning, 'warning') : caption(roomy ? detail : brief);
    return row(
      FILL,
      row(
        { width, height: 'fill', centred: true, press },
        { type: 'picture', picture: circle, size: width - 14 },
      ),
      row(
        { ...FILL, press: open },
        column({ width: 'fill' }, text('footnote', name), { ...state, lines: 2 }),
      ),
    );
  }

  const thresholds = later.map((_, index) => ({ habitId, taps: index + 1 }));
  return { type: 'outlook', day, thresholds, faces: [draw(now), ...later.map(draw)] };
}

function tally({ day, rows, tallies: [now, ...later] }: TodayView): Part {
  const thresholds = rows
    .map(({ offer, faces }) => ({
      habitId: offer.habitId,
      taps: faces.findIndex(({ status }) => showedUp(status)),
    }))
    .filter(({ taps }) => taps > 0);
  const draw = (words: string) => text('footnote', words, 'muted');
  return { type: 'outlook', day, thresholds, faces: [draw(now), ...later.map(draw)] };
}

export function todayScene(view: TodayView, size: Size): Scene {
  const { width, height } = size;
  const wide = isWide(size);
  const room = height - HEADER_AND_MARGINS;
  const lines = fitting(room, ROW_HEIGHT.least);
  const columns = wide && view.rows.length > lines ? 2 : 1;
  const rows = mostPressing(view.rows, lines * columns, ({ faces }) => faces[0].status);
  const share = Math.floor(room / Math.ceil(rows.length / columns));
  const rowHeight = Math.min(ROW_HEIGHT.most, Math.max(ROW_HEIGHT.least, share));

  return scene(
    { label: spoken(view.title, view.date, view.tallies[0]), link: links.today },
    // A circle's target reaches into the margin.
    { padX: 7, padY: 8 },
    column(
      { width: 'fill', padX: 7, padY: 3 },
      caption(wide ? view.date : view.weekday),
      row({ width: 'fill' }, column({ width: 'fill' }, text('headline', view.title)), tally(view)),
    ),
    ...grid(
      rows.map((habit) => habitRow(habit, { width: width / columns, height: rowHeight })),
      columns,
      { height: share > ROW_HEIGHT.most ? rowHeight : 'fill' },
    ),
  );
}
