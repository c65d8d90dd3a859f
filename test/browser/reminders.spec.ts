import { lived, pages } from '@crews/core/habit.fixture';
import { expect, test } from './support/test';

const habits = [
  lived({ goal: pages(20, 2), days: 'FF..' }),
  ...['Stretch', 'Run', 'Spanish'].map((name, index) => lived({ name, order: index + 1 })),
];

const centreOf = (phone) => phone.dev('notifications.get');

const expectNext = (phone, ...expected) =>
  expect
    .poll(async () =>
      (await centreOf(phone)).pending
        .slice(0, expected.length)
        .map(({ at, title }) => `${new Date(at).toISOString().slice(8, 16)} ${title}`),
    )
    .toEqual(expected);

test('a free user sets the daily reminder, is told when it is blocked, and needs Pro for more', async ({
  phone,
}) => {
  await phone.open({ habits });
  await phone.dev('notifications.change', { answer: 'denied' });
  await phone.row('Read').click();
  await phone.press('Edit habit');
  expect((await centreOf(phone)).permission).toBe('askable');
  await phone.role('switch', 'Daily reminder').click();
  await phone.field('Time of the daily reminder').fill('19:15');
  await phone.press('Close', 'Back');

  await phone.tab('Settings');
  const banner = phone.text(/reminders and nudges cannot reach you/);
  await expect(banner).toBeVisible();
  await phone.press('Open system settings');
  expect(await centreOf(phone)).toMatchObject({ settingsOpened: true, pending: [] });
  await phone.setVisible(false);
  await phone.dev('notifications.change', { permission: 'granted' });
  await phone.setVisible(true);
  await expect(banner).toBeHidden();
  await expectNext(phone, '21T19:15 4 habits are still open', '22T19:15 4 habits are still open');

  await phone.tab('Today');
  await phone.row('Read').click();
  await phone.press('Edit habit', 'Reminders for this habit');
  await expect(phone.heading('Pro')).toBeVisible();
});

test('a Pro user’s reminders mark their own day, and outlast a lapse', async ({ phone }) => {
  await phone.open({ habits, pro: true });
  await phone.row('Read').click();
  await phone.press('Edit habit', 'Add a reminder', 'Add a reminder', 'Add a reminder');
  await phone.press('Remove reminder 1');
  await phone.field('Time of reminder 2').fill('22:00');
  const weekdays = phone.role('group', 'Days of reminder 1').getByRole('checkbox');
  for (const weekday of await weekdays.all()) await weekday.click();
  await phone.press('Save');
  await expect(phone.text('Choose at least one day.')).toBeVisible();
  await weekdays.nth(4).click();
  await phone.press('Save');
  await expectNext(phone, '21T22:00 Read', '22T10:00 Read', '22T22:00 Read', '23T22:00 Read');

  const [reminder] = (await centreOf(phone)).pending;
  expect(reminder.body).toBe('Just 2 pages keeps your streak');
  await phone.setTime('2027-01-22T00:20Z');
  await phone.dev('notifications.tapWhileClosed', reminder, 'minimum');
  await phone.restart();
  await expect(phone.text(/^Read: minimum done · Thursday,? 21 January/)).toBeVisible();
  await phone.expectRow('Read', '0 of 20 pages, 3-day streak');

  await phone.setTime('2027-01-23T08:00Z');
  await phone.dev('notifications.tap', reminder, 'full');
  await expect(phone.text(/This day is closed/)).toBeVisible();
  await phone.press('OK');

  await phone.tab('Settings');
  await phone.dev('data.setPlan', 'free');
  await expect(phone.text('2 reminders of your own are kept, and return with Pro.')).toBeVisible();
  await expect(phone.field('Time of the daily reminder')).toHaveValue('10:00');
  await expectNext(phone, '23T10:00 4 habits are still open', '24T10:00 4 habits are still open');
  await phone.dev('data.setPlan', 'pro');
  await expectNext(phone, '23T22:00 Read');
});
