import { idOf, lived, pages } from '@crews/core/habit.fixture';
import { test as crewTest } from './support/crewTest';
import { switchLanguage } from './support/languages';
import { readScreen } from './support/legibility';
import { expect, test } from './support/test';

test('adding, marking, the minimum and reviewing need only the keyboard', async ({ phone }) => {
  await phone.open();
  const { keyboard } = phone.page;
  async function tabTo(control) {
    const element = await control.elementHandle();
    for (let tabs = 0; !(await element.evaluate((it) => it.matches(':focus-visible'))); tabs++) {
      expect(tabs, `Tab reaches ${control}`).toBeLessThan(80);
      await keyboard.press('Tab');
      expect(await phone.page.locator('[aria-hidden=true] :focus').count()).toBe(0);
    }
  }
  async function use(control, key = 'Enter') {
    await tabTo(control);
    await keyboard.press(key);
  }

  await use(phone.button('Add habit'));
  await tabTo(phone.field('Name'));
  await keyboard.type('Floss');
  await use(phone.radio('Certain days'), 'Space');
  await use(phone.role('checkbox', 'Saturday'), 'Space');
  await use(phone.button('Save'));

  await tabTo(phone.button('Mark Floss done'));
  for (let repeats = 0; repeats < 3; repeats++) await keyboard.down('Space');
  await keyboard.up('Space');
  await phone.expectRow('Floss', 'Minimum done, 1-day streak');
  await keyboard.press('Enter');
  await phone.expectRow('Floss', 'Done, 1-day streak');
  await use(phone.button('Undo'));

  await use(phone.role('tab', 'Month'), 'Space');
  await use(phone.button('Floss, January 2027: 0 done, 1 minimum, 0 rest, 0 missed'));
  await expect(phone.button('Saturday 23 January, Still to come')).toBeVisible();
  await use(phone.button('Thursday 21 January, Minimum done'));
  await expect(phone.radio('Minimum')).toBeChecked();
});

test('with a screen reader a row says all, Undo waits, and each day can be reached', async ({
  phone,
}) => {
  await phone.page.clock.install();
  const habits = [lived({ goal: pages(20, 2), days: `F${'.'.repeat(20)}${'F'.repeat(11)}m` })];
  await phone.open({ habits, standIns: { screenReader: true } });
  await phone.expectRow('Read', 'Minimum done · 2 of 20 pages, 12-day streak');
  await phone.press('Mark Read done');
  await expect(phone.role('status')).toContainText('Read: done');
  await phone.page.clock.fastForward(60_000);
  await phone.press('Undo');

  await phone.tab('Month');
  await phone.press(/^Read, January 2027/);
  await expect(phone.button(/^\w+day \d+ January, \w/)).toHaveCount(31);
  await phone.answer('Close');

  await phone.tab('Year');
  await phone.press('Previous year', /^Read, 2026/, 'Previous month');
  await expect(phone.button('Monday 30 November, Not tracked')).toBeVisible();
  await phone.press('Next month', 'Sunday 20 December, Done');
  await expect(phone.text('Sun, 20 Dec 2026')).toBeVisible();
});

crewTest(
  'the largest text leaves every control in reach, and a tablet gets columns',
  async ({ server, boardOf }) => {
    const name = 'Jeden Morgen zwanzig Minuten meditieren!';
    await server.crew('Ana', ...Array.from({ length: 19 }, (_, index) => `Maximiliane${index}`));
    const context = { viewport: { width: 375, height: 667 } };
    const phone = await boardOf('Ana', {
      context,
      habits: [lived({ name })],
      standIns: { textSize: 3.5 },
    });
    const t = await switchLanguage(phone, 'de');

    for (const [route, params, ...controls] of [
      ['Tabs', { screen: 'Today' }, t('mark.done', { name }), t('today.add')],
      [
        'HabitEditor',
        { habitId: idOf(0) },
        t('remove.action'),
        t('common.save'),
        t('common.close'),
      ],
      ['Paywall', {}, t('pro.restore'), t('common.close')],
      ['Tabs', { screen: 'Crews' }, t('board.nudgeName', { name: 'Maximiliane18' })],
    ]) {
      await phone.dev('data.show', { name: route, params });
      for (const control of controls) {
        await phone.button(control).click({ trial: true });
        await expect(phone.button(control)).toBeInViewport({ ratio: 0.95 });
      }
      expect((await readScreen(phone)).cut).toEqual([]);
    }

    await phone.dev('textSize.set', 1);
    await phone.page.setViewportSize({ width: 1440, height: 800 });
    await phone.page.getByLabel('Tablet').dispatchEvent('click');
    const expectBeside = (...pair) =>
      expect(async () => {
        const [first, second] = await Promise.all(pair.map((it) => it.boundingBox()));
        expect(second.x).toBeGreaterThan(first.x + first.width);
      }).toPass({ timeout: 15_000 });
    await expectBeside(phone.heading(t('photos.today')), phone.heading(t('board.members')));
    await phone.tab(t('tabs.today'));
    await expectBeside(phone.row(name), phone.row('Read'));
  },
);
