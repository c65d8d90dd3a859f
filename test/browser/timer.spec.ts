import { lived, pages } from '@crews/core/habit.fixture';
import { expect, test } from './support/test';

const goal = { ...pages(30, 10), unit: 'minutes' };
const habits = ['Piano', 'Run', 'Yoga', 'Draw'].map((name, order) => lived({ name, order, goal }));

test('the timer survives a restart, can be corrected, and needs Pro only to start', async ({
  phone,
}) => {
  await phone.open({ habits, pro: true });
  const shown = phone.page.getByRole('timer');
  await phone.row('Piano').click();
  await phone.press('Timer');
  await phone.press('Start');
  await expect
    .poll(async () => (await phone.dev('notifications.get')).pending.map(({ body }) => body))
    .toEqual(['Minimum reached', 'Target reached']);
  const [{ at: minimumAt }] = (await phone.dev('notifications.get')).pending;
  await phone.dev('clock.setTime', minimumAt + 91_000);
  await expect(phone.text('Piano · Minimum reached')).toBeVisible();

  await phone.restart();
  await phone.press('Pause the timer for Piano', 'Open the timer for Piano');
  await expect(phone.button('Resume')).toBeVisible();
  await phone.setTime('2027-01-21T23:00Z');
  await expect(shown).toHaveText(/^1\d:\d\d$/);
  await phone.press('Stop');
  await expect(phone.row('Piano')).toHaveAccessibleName(/Minimum done · 1\d of 30 min/);
  await phone.press('Undo', 'Resume the timer for Piano');
  await phone.expectRow('Piano', '0 of 30 min, No streak yet');

  await phone.press('Open the timer for Piano');
  await phone.setTime('2027-01-22T08:00Z');
  await phone.dev('data.setPlan', 'free');
  await expect(shown).toHaveText(/^9:\d\d:\d\d$/);
  await phone.press('Stop');
  await phone.field('Minutes').fill('5000');
  await phone.press('Stop and add');
  await expect(phone.text('The most is 1,440.')).toBeVisible();
  await phone.field('Minutes').fill('35');
  await phone.press('Stop and add');
  await expect(phone.text(/^Piano: 35 min added · Thursday/)).toBeVisible();
  await phone.expectRow('Piano', '0 of 30 min, 1-day streak');

  await phone.row('Piano').click();
  await phone.press('Timer');
  await expect(phone.heading('Pro')).toBeVisible();
});
