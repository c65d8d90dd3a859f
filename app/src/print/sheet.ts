import { monthSpan, type Day, type Habit, type Point } from '@crews/core';
import { circlePath } from '@crews/core/drawing/layers';
import { encode } from 'uqr';
import type { Words } from '../i18n/words';
import { PAPER } from '../ui/palette';
import { blankRing } from './blankRing';
import { fitted, type Page, type Shape, type Sheet } from './page';
import { PAPER_SIZES, type PaperName } from './paper';

const { ink, muted } = PAPER.light;

/** Wider than the edge that a home printer cannot reach. */
export const MARGIN = 32;
const TITLE_HEIGHT = 42;
const QR_SIDE = 76;
const FOOTER_HEIGHT = QR_SIDE + 10;
const CELL_GAP = 14;
/** With more, the slices are too thin for a pen. */
const MOST_ON_A_PAGE = 4;

export interface SheetOrder {
  month: Day;
  /** With none, the sheet has one ring with no name. */
  habits: readonly Habit[];
  paper: PaperName;
  onePerPage: boolean;
  serverUrl: string;
}

function qrCode(text: string, corner: Point): Shape {
  const { data, size } = encode(text, { ecc: 'M', border: 4 });
  const modules = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { ...corner, d: modules.join(''), scale: QR_SIDE / size, fill: 'black' };
}

const SLICE = 'M-6 0h12v20h-12z';
const FILLINGS = [
  ['full', SLICE],
  ['minimum', 'M-6 10h12v10h-12z'],
  ['rest', circlePath({ x: 0, y: 10 }, 2.2)],
  ['missed', ''],
] as const;

function footer({ t, direction }: Words, serverUrl: string, width: number, top: number): Page {
  const fromStart = (x: number) => (direction === 'rtl' ? width - x : x);
  const note = (text: string, x: number, y: number, room: number) =>
    fitted({ text, x, y: top + y, size: 9, color: muted }, room);
  const legend = FILLINGS.flatMap(([status, d], index): Page => {
    const at = { x: fromStart(width / 2 + (index - 1.5) * 64), y: top + 20 };
    return [
      { ...at, d, fill: muted },
      { ...at, d: SLICE, stroke: muted, strokeWidth: 0.8 },
      note(t(`status.${status}`), at.x, 54, 60),
    ];
  });
  const qrMiddle = fromStart(width - MARGIN - QR_SIDE / 2 - 10);
  return [
    ...legend,
    note(t('print.motto'), width / 2, QR_SIDE + 6, 300),
    qrCode(`${serverUrl}/today`, { x: qrMiddle - QR_SIDE / 2, y: top }),
    note(t('print.scan'), qrMiddle, QR_SIDE + 6, QR_SIDE + 24),
  ];
}

export function sheetOf(words: Words, order: SheetOrder): Sheet {
  const { width, height } = PAPER_SIZES[order.paper];
  const title = words.format.title(order.month, 'monthWithYear');
  const habits = order.habits.length > 0 ? order.habits : [null];
  const perPage = order.onePerPage ? 1 : MOST_ON_A_PAGE;
  const top = MARGIN + TITLE_HEIGHT;
  const footerTop = height - MARGIN - FOOTER_HEIGHT;
  const frame: Page = [
    { text: title, x: width / 2, y: MARGIN + 26, size: 26, color: ink, bold: true },
    ...footer(words, order.serverUrl, width, footerTop),
  ];

  function ringsOn(page: number): Page {
    const some = habits.slice(page * perPage, (page + 1) * perPage);
    const columns = some.length > 2 ? 2 : 1;
    const across = (width - 2 * MARGIN + CELL_GAP) / columns;
    const down = (footerTop - top) / Math.ceil(some.length / columns);
    const columnOf = (index: number) =>
      words.direction === 'rtl' ? columns - 1 - (index % columns) : index % columns;
    return some.flatMap((habit, index) =>
      blankRing(words, habit, monthSpan(order.month), {
        x: MARGIN + columnOf(index) * across,
        y: top + Math.floor(index / columns) * down,
        width: across - CELL_GAP,
        height: down - CELL_GAP,
      }),
    );
  }

  const length = Math.ceil(habits.length / perPage);
  const pages = Array.from({ length }, (_, page) => () => [...frame, ...ringsOn(page)]);
  return { title, width, height, pages };
}
