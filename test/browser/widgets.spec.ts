import { idOf, lived, pages } from '@crews/core/habit.fixture';
import { expect, test } from './support/test';

test('the widgets follow the app, mark for it while it is closed, and link into it', async ({
  newPhone,
}) => {
  const phone = await newPhone({ viewport: { width: 1000, height: 900 } });
  const { page } = phone;
  const habits = [lived({ days: 'FF.' }), lived({ order: 1, name: 'Study', goal: pages(8, 4, 1) })];
  await phone.open({ habits, pro: true });
  const widget = (name) => phone.role('figure', `${name} widget`);
  const tap = (name) => widget('today').getByRole('button', { name }).click();
  const streak = phone.role('figure', 'streak widget, accessoryInline');
  const closed = page.getByLabel('As if the app were closed');

  await phone.press('Mark Read done');
  await page.getByText('Widget previews').click();
  await expect(widget('today')).toContainText('1 of 2');
  await expect(widget('year')).toContainText('2027 · 3 days');
  await expect(widget('month').getByRole('link', { name: /^Read, January: 3 done/ })).toBeVisible();
  await tap('Add 1 page to Study');
  await phone.expectRow('Study', '1 of 8 pages, No streak yet');

  await closed.check();
  await tap('Add 1 page to Study');
  await expect(widget('today')).toContainText('2 of 8 pages');
  await phone.setTime('2027-01-22T07:00:00Z');
  await expect(widget('today')).toContainText(/Friday.*0 of 2/);
  await tap('Mark Read done');
  await phone.expectRow('Read', 'Not yet, 3-day streak');

  await phone.restart();
  await page.getByText('Widget previews').click();
  await closed.uncheck();
  await phone.expectRow('Read', 'Done, 4-day streak');
  await expect(streak).toHaveText('4-day streak · Read');
  await phone.radio(/^Yesterday/).click();
  await phone.expectRow('Study', '2 of 8 pages, No streak yet');

  // The app may move on from a link's address at once, so it is noted as it arrives.
  await page.evaluate(() => {
    addEventListener('popstate', () => (window.linked = location.pathname), { capture: true });
  });
  async function follow(link) {
    await link.click();
    return page.evaluate(() => window.linked);
  }
  await phone.dev('data.setPlan', 'free');
  expect(await follow(widget('year').getByText('Get Pro'))).toBe('/pro/widgets');
  expect(await follow(widget('today').getByText('Read'))).toBe(`/habit/${idOf(0)}/2027-01-22`);
  expect(await follow(widget('crew').getByText('Join a crew'))).toBe('/crews');
});
