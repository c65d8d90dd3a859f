import { lived } from '@crews/core/habit.fixture';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { expect, test } from './support/test';

const NAMES = ['Read', '</text><img src=x> & "more"', 'W'.repeat(40), '読'.repeat(40), 'قراءة'];

/** Shares the sheet, and reads it back as a printer and a camera would. */
async function printed(phone) {
  const { buffer } = await phone.shared('Share PDF');
  const paper = await phone.page.context().newPage();
  await paper.setViewportSize({ width: 1000, height: 1500 });
  await paper.setContent(buffer.toString());
  const pdf = (await paper.pdf({ preferCSSPageSize: true })).toString('latin1');
  const sizes = [...pdf.matchAll(/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)].map(([, ...points]) =>
    points.map((side) => Math.round((side / 72) * 25.4)).join(' × '),
  );

  const pages = [];
  const links = new Set();
  for (const page of await paper.locator('svg').all()) {
    const { data, width, height } = PNG.sync.read(await page.screenshot());
    links.add(jsQR(data, width, height)?.data);
    const spare = await page.evaluate((svg) => {
      const [ink, view] = [svg.getBBox(), svg.viewBox.baseVal];
      return Math.min(
        ink.x,
        ink.y,
        view.width - ink.x - ink.width,
        view.height - ink.y - ink.height,
      );
    });
    expect(spare).toBeGreaterThan(12);
    pages.push(await page.locator('text').allTextContents());
  }
  await paper.close();
  return { sizes, pages, links: [...links] };
}

test('the printed ring fits its pages, and its QR code holds only the link to Today', async ({
  phone,
}) => {
  await phone.open({ pro: true, habits: NAMES.map((name, order) => lived({ name, order })) });
  await phone.tab('Month');
  await phone.press('Print a ring');
  await expect(phone.role('img', 'Preview of page 1 of 2')).toBeVisible();

  const all = await printed(phone);
  expect(all.sizes).toEqual(['210 × 297', '210 × 297']);
  expect(all.links).toEqual([`${process.env.APP_URL}/today`]);
  expect(all.pages.flat()).toEqual(expect.arrayContaining(['January 2027', '31', ...NAMES]));

  await phone.press('Next month');
  await expect(phone.button('Next month')).toBeDisabled();
  await phone.radio('Letter').click();
  await expect(phone.radio('Letter')).toBeChecked();
  await phone.role('checkbox', 'All habits').click();
  await phone.role('checkbox', 'Read').click();
  const one = await printed(phone);
  expect(one.sizes).toEqual(['216 × 279']);
  expect(one.pages[0]).toEqual(expect.arrayContaining(['February 2027', 'Read', 'of 28']));
  expect(one.pages[0].filter((text) => /^\d+$/.test(text))).toHaveLength(28);

  await phone.press('Back');
  await phone.tab('Crews');
  await phone.press('Join a crew', 'Scan a QR code');
  await phone.field('What the camera sees').fill(one.links[0]);
  await phone.page.keyboard.press('Enter');
  await expect(phone.heading('Today')).toBeVisible();
});
