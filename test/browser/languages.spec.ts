import { day, idOf, lived, pages } from '@crews/core/habit.fixture';
import { rootOf, switchLanguage, translator } from './support/languages';
import { paintedSlice, paintedSpot, tapSlice } from './support/rings';
import { expect, test } from './support/test';

const showDay = (phone, date) =>
  phone.dev('data.show', { name: 'HabitDay', params: { habitId: idOf(0), day: day(date) } });

async function exportedHabits(phone, t) {
  await phone.tab(t('tabs.settings'));
  return JSON.parse((await phone.shared(t('backup.export'))).buffer).habits;
}

/** Changes the phone's language in its settings, and comes back to the app. */
async function setDeviceLocale(phone, tag) {
  await phone.setVisible(false);
  await phone.page.evaluate((tag) => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
  }, tag);
  await phone.setVisible(true);
}

test('right to left, labels, drawing and taps agree, and a Latin name keeps its order', async ({
  phone,
}) => {
  const name = '5 km run!';
  await phone.open({
    at: '2027-03-04T09:00Z',
    habits: [lived({ name, today: '2027-03-04', days: 'F.' })],
  });
  await phone.tab('Year');
  const t = await switchLanguage(phone, 'ar');
  const leftOf = async (locator) => (await locator.boundingBox()).x;
  async function expectThirdOfMarch() {
    await expect(phone.text(/الأربعاء، [3٣] مارس/)).toBeVisible();
    const back = phone.button(t('common.back'));
    expect(await leftOf(back)).toBeGreaterThan(300);
    await expect(back.locator('svg')).toHaveClass(/chevron-right/);
    await back.click();
  }

  const grid = phone.button(/run.*(2027|٢٠٢٧)/);
  const { x, width } = await grid.boundingBox();
  const square = async () =>
    Object.values((await paintedSpot(grid)) ?? {}).map((at) => Math.floor((at / width) * 31));
  // Third from the right in the third row, with its month's letter at that end.
  await expect.poll(square).toEqual([28, 2]);
  expect(await leftOf(phone.text(/^م$/))).toBeGreaterThanOrEqual(x + width - 1);
  await grid.click({ position: await paintedSpot(grid) });
  await expectThirdOfMarch();

  await phone.tab(t('tabs.month'));
  const ring = phone.button(/run.*مارس/);
  await expect.poll(() => paintedSlice(ring, 3)).toBe('full');
  await tapSlice(ring, 3);
  await expectThirdOfMarch();

  await phone.tab(t('tabs.today'));
  await phone.press(t('mark.done', { name }));
  await phone.role('status').waitFor();
  const inOrder = await phone.text(name).evaluateAll((texts) =>
    texts.map(({ firstChild: node }) => {
      const [five, km, mark] = [...'5k!'].map((sign) => {
        const range = new Range();
        range.setStart(node, node.data.indexOf(sign));
        range.setEnd(node, node.data.indexOf(sign) + 1);
        return range.getBoundingClientRect().x;
      });
      return five < km && km < mark;
    }),
  );
  // On three tabs, and within the toast's sentence.
  expect(inOrder).toEqual([true, true, true, true]);

  await phone.dev('screenReader.set', true);
  await phone.dev('data.show', {
    name: 'Recap',
    params: { period: 'month', day: day('2027-03-01') },
  });
  expect(await leftOf(phone.button(t('player.next')))).toBeLessThan(
    await leftOf(phone.button(t('player.previous'))),
  );
});

test('the phone’s language is followed, alone is loaded, and reaches neither dates nor the export', async ({
  newPhone,
}) => {
  const phone = await newPhone({ locale: 'de-AT' });
  const loaded = [];
  phone.page.on('request', (request) =>
    loaded.push(...(/(?<=\/)[a-z]{2}(?=-\w+\.js$)/.exec(request.url()) ?? [])),
  );
  const read = lived({ goal: pages(20, 2), today: '2027-03-21', days: 'F.' });
  read.entries[0].count = 1234.5;
  await phone.open({ at: '2027-03-21T09:00Z', habits: [read] });
  await expect(phone.heading('Heute')).toBeVisible();
  expect(loaded).toEqual(['de']);

  // Persian is written right to left, with a calendar of its own, and is not among the fourteen.
  await setDeviceLocale(phone, 'fa-IR');
  await expect(phone.heading('Today')).toBeVisible();
  await expect(rootOf(phone)).toHaveAttribute('dir', 'ltr');
  await showDay(phone, '2027-03-21');
  await phone.field('Count').fill('۱۲');
  await phone.press('Save');
  await phone.tab('Month');
  for (const tag of ['fa-IR-u-ca-persian', 'th-TH-u-ca-buddhist']) {
    await setDeviceLocale(phone, tag);
    await expect(phone.heading('March')).toBeVisible();
    await expect.poll(() => paintedSlice(phone.button(/^Read, March 2027/), 21)).toBe('half');
  }

  const exports = [];
  for (const tag of ['en-US', 'es-ES', 'ar-EG']) {
    await setDeviceLocale(phone, tag);
    exports.push(await exportedHabits(phone, translator(tag.slice(0, 2))));
  }
  expect(exports[0][0].entries).toMatchObject([
    { date: '2027-03-20', count: 1234.5 },
    { date: '2027-03-21', count: 12 },
  ]);
  expect(exports.slice(1)).toEqual([exports[0], exports[0]]);
  expect(loaded).toEqual(['de', 'en', 'es', 'ar']);
});
