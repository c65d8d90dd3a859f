import axe from 'axe-core';

/** Axe's findings outside the dev panel, for the rules given or for all. */
export async function violations({ page }, runOnly) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (runOnly) => {
    const options = { runOnly, resultTypes: ['violations'], preload: false };
    const { violations } = await window.axe.run({ exclude: ['#panel'] }, options);
    return violations.map(
      ({ id, nodes: [first] }) => `${id}: ${first.failureSummary} ${first.html}`,
    );
  }, runOnly);
}

/**
 * All that the screen or its open sheet says, aloud too, with the words that are cut off or stick
 * out of their box, and those that had to break in the middle.
 */
export function readScreen({ page }) {
  return page.evaluate(() => {
    const top = [...document.querySelectorAll('#root, [aria-modal]')].at(-1);
    const shown = [...top.querySelectorAll(':not(svg *, [inert] *)')].filter((it) =>
      it.checkVisibility(),
    );
    const said = shown.flatMap((it) => [it.ariaLabel ?? [], it.placeholder ?? []].flat());
    const [cut, broken] = [[], []];

    function fits(line, element) {
      let scrollsDown = false;
      for (let box = element; box !== document.body; box = box.parentElement) {
        const { overflowX, overflowY, display } = getComputedStyle(box);
        if (overflowX === 'auto') return true;
        scrollsDown ||= overflowY === 'auto';
        if (display === 'contents') continue;
        const { left, right, top, bottom } = box.getBoundingClientRect();
        const middle = (line.top + line.bottom) / 2;
        if (line.left < left - 1.5 || line.right > right + 1.5) return false;
        if (!scrollsDown && (middle < top || middle > bottom)) return false;
        // A badge hangs over the corner of its control on purpose.
        if (getComputedStyle(box).position === 'absolute')
          return line.left >= 0 && line.right <= innerWidth;
      }
      return true;
    }

    for (const element of shown) {
      for (const node of element.childNodes) {
        if (node.nodeType !== Node.TEXT_NODE) continue;
        said.push(node.data);
        const isLink = node.data.startsWith('http');
        // Japanese may break after any letter, and a link anywhere.
        for (const { 0: word, index } of node.data.matchAll(
          /[\u3000-\uffff]|[^\s/\-\u3000-\uffff]+/gu,
        )) {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const lines = [...range.getClientRects()].filter(({ width }) => width > 0);
          if (!lines.every((line) => fits(line, element))) cut.push(word);
          if (!isLink && lines.some(({ top, height }) => top > lines[0].top + height / 2))
            broken.push(word);
        }
      }
    }
    return { said: said.join(' '), cut, broken };
  });
}
