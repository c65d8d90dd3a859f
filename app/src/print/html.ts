import { htmlEscape } from 'escape-goat';
import { transformOf, type Line, type Shape, type Sheet } from './page';
import { MARGIN } from './sheet';

function markupOf(item: Shape | Line): string {
  if ('text' in item) {
    const { x, y, size, color, bold, text } = item;
    return htmlEscape`<text x="${x}" y="${y}" font-size="${size}" font-weight="${bold ? 700 : 400}" fill="${color}">${text}</text>`;
  }
  const { d, fill = 'none', stroke = 'none', strokeWidth = 0 } = item;
  return htmlEscape`<path d="${d}" transform="${transformOf(item)}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
}

/**
 * Each page is one picture as wide as the paper, since iOS and Android disagree on the size of a
 * point. It ends within the bottom margin, so that rounding cannot spill it onto a blank page.
 */
export function htmlOf({ title, width, height, pages }: Sheet): string {
  const pictures = pages.map(
    (page) =>
      `<svg viewBox="0 0 ${width} ${height - MARGIN / 2}">${page().map(markupOf).join('')}</svg>`,
  );
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${htmlEscape(title)}</title>
<style>
@page { size: ${width}pt ${height}pt; margin: 0 }
body { margin: 0; background: white; font-family: Inter, -apple-system, Roboto, Arial, sans-serif }
svg { display: block; width: 100%; stroke-linejoin: round; page-break-inside: avoid }
svg + svg { page-break-before: always }
text { text-anchor: middle; unicode-bidi: plaintext }
</style>
${pictures.join('\n')}`;
}
