import type { Picture } from '../pictures';
import { caption, column, FILL, row, scene, spoken, text, type Scene, type Size } from '../scene';

/** Stands in for a widget that has nothing to show, and says what to do next. */
export interface Notice {
  type: 'notice';
  title: string;
  body: string;
  action: string;
  link: string;
  /** A taste of what would be there. */
  picture?: Picture;
}

export function noticeScene({ title, body, action, link, picture }: Notice, size: Size): Scene {
  return scene(
    { label: spoken(title, body, action), link },
    {},
    row(
      { ...FILL, gap: 10 },
      column(
        { ...FILL, ...(picture && { width: Math.round(size.width / 3) }), gap: 3 },
        { ...text('headline', title), lines: 2 },
        column(FILL, { ...caption(body), lines: 3 }),
        text('footnote', action),
      ),
      picture && { type: 'picture', picture, size: 'fill' },
    ),
  );
}
