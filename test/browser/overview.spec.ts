import { coffees, lived, pages } from '@crews/core/habit.fixture';
import { paintedShare, tapSlice } from './support/rings';
import { expect, test } from './support/test';

test('a slice and a square open their day, in any month and year', async ({ phone }) => {
  await phone.open({ habits: [lived({ goal: pages(20, 3), days: `${'m'.repeat(400)}.` })] });
  await phone.tab('Month');
  await expect(phone.button('Next month')).toBeDisabled();
  await phone.press('Previous month');
  await tapSlice(phone.button(/^Read, December 2026/), 9);
  await expect(phone.text('Wed, 9 Dec 2026')).toBeVisible();
  await expect(phone.field('Count')).toHaveValue('3');
  await phone.press('Back');

  await phone.tab('Year');
  await phone.press('Previous year');
  const grid = phone.button('Read, 2026: 0 done, 365 minimum, 0 rest, 0 missed');
  const { width } = await grid.boundingBox();
  await grid.click({ position: { x: (width * 2.5) / 31, y: (width * 2.5) / 31 } });
  await expect(phone.text('Tue, 3 Mar 2026')).toBeVisible();
});

test('Month and Year draw all of fifty habits', async ({ phone }) => {
  await phone.open();
  await phone.dev('data.loadMany');
  for (const [tab, period] of [
    ['Month', 'December 2026'],
    ['Year', '2026'],
  ]) {
    await phone.tab(tab);
    await phone.press(`Previous ${tab.toLowerCase()}`);
    await phone.page.mouse.move(195, 400);
    for (const [habit, scroll] of [
      [50, 1500],
      [1, -20_000],
    ]) {
      const drawing = phone.button(new RegExp(`^Habit ${habit}, ${period}`));
      await expect(async () => {
        await phone.page.mouse.wheel(0, scroll);
        await expect(drawing).toBeInViewport({ timeout: 200 });
      }).toPass({ intervals: [0] });
      await expect.poll(() => paintedShare(drawing)).toBeGreaterThan(0.1);
    }
  }
});

test('a stored target of zero breaks no screen, and can be repaired', async ({ phone }) => {
  await phone.open({
    habits: [
      lived({ goal: pages(0), days: 'FF.' }),
      lived({ order: 1, name: 'Coffee', kind: 'break', goal: coffees(0), days: 'F.' }),
      lived({ order: 2, name: 'Run' }),
      lived({ order: 3, name: 'Floss' }),
    ],
  });
  for (const tab of ['Month', 'Year']) {
    await phone.tab(tab);
    await expect(phone.button(/2027: \d+ done/)).toHaveCount(4);
  }
  await phone.tab('Settings');
  expect(JSON.parse((await phone.shared('Export')).buffer).habits).toHaveLength(4);

  await phone.tab('Today');
  await phone.press(/^Read, Needs repair/, 'Save');
  await expect(phone.role('alert')).toHaveText('This must be more than zero.');
  await phone.field('Target').fill('10');
  await phone.press('Save');
  await phone.expectRow('Read', '0 of 10 pages, 2-day streak');
});

test('coming back to Today draws no hidden ring, and Month draws its own again', async ({
  phone,
}) => {
  await phone.open({ habits: [lived({ days: `${'F'.repeat(19)}.` })] });
  const ring = phone.button(/^Read, January 2027/);
  await phone.tab('Month');
  await expect.poll(() => paintedShare(ring)).toBeGreaterThan(0.1);

  await phone.tab('Today');
  await phone.press('Add habit');
  const canvases = phone.page.locator('canvas');
  await expect(canvases).toHaveCount(0);
  await phone.press('Close');
  await phone.heading('Today').waitFor();
  await phone.screenshot();
  await expect(canvases).toHaveCount(0);

  await phone.tab('Month');
  await expect.poll(() => paintedShare(ring)).toBeGreaterThan(0.1);
});
