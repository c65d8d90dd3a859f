import { lived } from '@crews/core/habit.fixture';
import { colord } from 'colord';
import { expect, test } from './support/test';

const NAMES = ['Read', 'Stretch', 'Run', 'Spanish', 'Piano'];
const HABITS = NAMES.map((name, order) => lived({ name, order, days: 'FFFF' }));
const INKS = {
  paper: '#1D1B18',
  ocean: '#092C4F',
  forest: '#00351B',
  dusk: '#2D234D',
  clay: '#4A1B0E',
};
const YEARLY = 'Subscribe for $19.99 a year';

const expectTheme = (phone, name) =>
  expect(phone.page.getByRole('heading').first()).toHaveCSS(
    'color',
    colord(INKS[name]).toRgbString(),
  );

const expectOrder = (phone, names) =>
  expect(phone.text(new RegExp(`^(${names.join('|')})$`))).toHaveText(names);

async function exported(phone) {
  await phone.tab('Settings');
  const { habits, settings } = JSON.parse((await phone.shared('Export')).buffer);
  return { habits, settings };
}

const withoutPauses = (data) =>
  JSON.stringify(data, (key, value) => (key === 'pauses' ? undefined : value));

async function drag({ page }, name, onto) {
  const handle = (name) => page.getByTestId(`handle ${name}`);
  const [from, to] = [await handle(name).boundingBox(), await handle(onto).boundingBox()];
  await handle(name).hover();
  await page.mouse.down();
  await expect(handle(name).locator('..')).not.toHaveCSS('border-color', 'rgb(255, 255, 255)');
  const steps = Math.ceil(Math.abs(to.y - from.y) / 5);
  await page.mouse.move(to.x + to.width / 2, to.y + to.height / 2, { steps });
  await page.mouse.up();
}

test('free, Pro, lapsed and Pro again lose nothing', async ({ phone }) => {
  await phone.open({ habits: HABITS.slice(0, 4) });

  await test.step('a free user meets the Paywall at the order, and only tries a theme', async () => {
    await phone.tab('Settings');
    await phone.press('Habit order');
    await expect(phone.heading('Your day, in your order')).toBeVisible();
    await phone.radio('Forest').click();
    await expectTheme(phone, 'forest');
    await phone.press('Close', 'Theme');
    await expectTheme(phone, 'paper');
    await phone.radio('Dusk').click();
    await phone.press('Keep Dusk with Pro', 'Close');
    await expectTheme(phone, 'dusk');
    await phone.press('Back');
    await expectTheme(phone, 'paper');
  });

  await test.step('buying leads on to the fifth habit, in the theme being tried', async () => {
    await phone.tab('Today');
    await phone.press('Add habit');
    await phone.radio('Clay').click();
    await phone.radio('Monthly, $2.99 a month').click();
    await phone.press('Subscribe for $2.99 a month');
    await phone.field('Name').fill('Piano');
    await phone.press('Save', 'Mark Piano done');
    await expectTheme(phone, 'clay');
  });

  const order = ['Piano', 'Read', 'Stretch', 'Spanish', 'Run'];
  await test.step('with Pro, theme and order are kept', async () => {
    await phone.tab('Settings');
    await expect(phone.text('Renews on 21 Feb 2027')).toBeVisible();
    await phone.press('Theme');
    await phone.radio('Ocean').click();
    await phone.press('Back', 'Habit order');
    await drag(phone, 'Piano', 'Read');
    await expectOrder(phone, ['Piano', ...NAMES.slice(0, 4)]);
    await phone.press('Move Run down');
    await expectOrder(phone, order);
    await phone.press('Back');
    phone.page.once('dialog', (cancelRenewal) => cancelRenewal.accept());
    await phone.press('Manage subscription');
    await expect(phone.text('Ends on 21 Feb 2027')).toBeVisible();
  });
  const before = await exported(phone);
  expect(before.habits).toHaveLength(5);

  await test.step('a lapse locks the last habit and says so', async () => {
    await phone.dev('purchases.expire');
    await phone.setTime('2027-01-22T09:00:00Z');
    await phone.restart();
    await expect(phone.heading('Pro has ended')).toBeVisible();
    await expect(phone.text('1 habit is read-only')).toBeVisible();
    await phone.expectRow('Run', 'Read-only on the free plan, 4-day streak');
    await expectTheme(phone, 'paper');
    await phone.press('Got it');
    await expect(phone.heading('Pro has ended')).toBeHidden();
    expect(withoutPauses(await exported(phone))).toBe(withoutPauses(before));
  });

  await test.step('Pro brings everything back', async () => {
    await phone.press('1 habit is read-only', YEARLY);
    await expect(phone.text('Pro, yearly')).toBeVisible();
    await expectTheme(phone, 'ocean');
    expect(withoutPauses(await exported(phone))).toBe(withoutPauses(before));
    await phone.tab('Today');
    await expectOrder(phone, order);
    await phone.press('Mark Run done');
    await phone.expectRow('Run', 'Done, 5-day streak');
  });
});

test('the Paywall has a way forward whatever the store does', async ({ phone }) => {
  await phone.open({ habits: HABITS });
  await phone.dev('purchases.set', { reachable: false });
  await phone.press('Add habit');
  await expect(phone.text('The store has not sent its prices')).toBeVisible();
  await phone.press('Archive a habit instead');
  await expect(phone.text('Archive 2 habits.')).toBeVisible();
  await phone.press('Archive Read', 'Archive Run');
  await expect(phone.heading('New habit')).toBeVisible();
  await phone.press('Close');

  await phone.dev('data.giftWeek');
  await phone.tab('Settings');
  await expect(phone.text('Ends on 28 Jan 2027')).toBeVisible();
  await expect(phone.text('3 gifts left in these 12 months')).toBeVisible();
  await phone.press('See the plans');
  await phone.button('Try again').waitFor();
  await phone.dev('purchases.set', { reachable: true, answer: 'failed' });
  await phone.press('Try again', 'Restore purchases');
  await expect(phone.text('The Pro you have stays on')).toBeVisible();
  await phone.press(YEARLY);
  await expect(phone.text('The purchase did not go through')).toBeVisible();
  await phone.dev('purchases.set', { answer: 'pending' });
  await phone.press(YEARLY);
  await expect(phone.text('Pro starts as soon as it goes through')).toBeVisible();
  await expect(phone.text('The purchase did not go through')).toBeHidden();
  await phone.dev('purchases.approve');
  await expect(phone.text('Your gifted days last until 28 Jan 2027')).toBeVisible();
  await expect(phone.text('Pro, yearly')).toBeVisible();

  await phone.dev('data.setPlan', 'free');
  await expect(phone.text('Free plan').first()).toBeVisible();
});
