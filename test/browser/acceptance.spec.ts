import { lived, pages } from '@crews/core/habit.fixture';
import { paintedSlice } from './support/rings';
import { expect, test } from './support/test';

test('acceptance 1: a habit added on a fresh install shows on Today, with no sign-in', async ({
  phone,
}) => {
  await phone.open();
  await expect(phone.heading('Add your first habit')).toBeVisible();
  await phone.press('Add habit');
  await phone.field('Name').fill('Stretch');
  await phone.press('Save');
  await phone.expectRow('Stretch', 'Not yet, No streak yet');
  await expect(phone.text(/sign in/i)).toHaveCount(0);

  await phone.press('Mark Stretch done');
  await phone.expectRow('Stretch', 'Done, 1-day streak');
  await phone.restart();
  await phone.expectRow('Stretch', 'Done, 1-day streak');
});

test('acceptance 2: a hold marks the minimum, and Month shows a half slice', async ({ phone }) => {
  await phone.open({ habits: [lived({ goal: pages(20, 1), days: 'F.' })] });
  await phone.hold('Mark Read done');
  await phone.expectRow('Read', 'Minimum done · 1 of 20 pages, 2-day streak');

  await phone.tab('Month');
  const ring = phone.button('Read, January 2027: 1 done, 1 minimum, 0 rest, 0 missed');
  await expect.poll(() => paintedSlice(ring, 21)).toBe('half');
  expect([await paintedSlice(ring, 20), await paintedSlice(ring, 22)]).toEqual(['full', 'empty']);
});

test('acceptance 3: one zero day is forgiven, and a second one ends the streak', async ({
  phone,
}) => {
  const untilTuesday = { days: 'FFFx.', today: '2027-01-19' };
  await phone.open({
    at: '2027-01-19T09:00Z',
    habits: [lived(untilTuesday), lived({ ...untilTuesday, order: 1, name: 'Run' })],
  });
  await phone.expectRow('Read', 'The minimum keeps your streak, 3-day streak');
  await phone.press('Mark Run done');
  await phone.expectRow('Run', 'Done, 4-day streak');

  await phone.setTime('2027-01-20T09:00Z');
  await phone.expectRow('Read', 'Not yet, No streak yet');
  await phone.expectRow('Run', 'Not yet, 4-day streak');
});

test('acceptance 4: a rest day between two missed days keeps the streak', async ({ phone }) => {
  await phone.open({ habits: [lived({ days: 'FFx.' })] });
  for (const [choice, state, next] of [
    ['Rest', 'Rest day', '2027-01-22'],
    ['Missed', 'Missed', '2027-01-23'],
  ]) {
    await phone.row('Read').click();
    await phone.radio(choice).click();
    await phone.press('Save');
    await phone.expectRow('Read', `${state}, 2-day streak`);
    await phone.setTime(`${next}T09:00Z`);
  }
  await phone.expectRow('Read', 'The minimum keeps your streak, 2-day streak');
});

test('acceptance 5: the fifth habit opens the Paywall, and archiving makes room', async ({
  phone,
}) => {
  await phone.open({
    habits: ['Read', 'Run', 'Write', 'Floss'].map((name, order) =>
      lived({ name, order, days: 'FmF.' }),
    ),
  });
  await phone.press('Add habit');
  await expect(phone.heading('Pro')).toBeVisible();
  await expect(phone.text('Unlimited habits')).toBeVisible();
  await phone.press('Archive a habit instead', 'Archive Run');
  await phone.field('Name').fill('Swim');
  await phone.press('Save');
  await expect(phone.row('Swim')).toBeVisible();
  await expect(phone.row('Run')).toHaveCount(0);

  await phone.tab('Settings');
  await phone.press('Archived and completed', 'Run');
  await expect(phone.button(/^Run, 2027: 2 done, 1 minimum/)).toBeVisible();
  await phone.press('Unarchive', 'Archive a habit instead', 'Archive Swim');
  await phone.tab('Today');
  await phone.expectRow('Run', 'Not yet, 3-day streak');
});

test('acceptance 6: yesterday can be edited at 23:50, and is read-only after midnight', async ({
  phone,
}) => {
  await phone.open({ at: '2027-01-21T23:50Z', habits: [lived({ days: 'Fm.' })] });
  await phone.radio('Yesterday').click();
  await phone.row('Read').click();
  await phone.radio('Done').click();
  await phone.press('Save');
  await phone.expectRow('Read', 'Done, 2-day streak');

  await phone.setTime('2027-01-22T00:01Z');
  await expect(phone.text('Friday 22 January')).toBeVisible();
  await phone.row('Read').click();
  await phone.press('Previous day', 'Previous day');
  await expect(phone.text('Wednesday 20 January')).toBeVisible();
  await expect(phone.text('This day is closed.')).toBeVisible();
  await expect(phone.radio('Done')).toBeChecked();
  await expect(phone.radio('Missed')).toBeDisabled();
  await expect(phone.button('Save')).toHaveCount(0);
});
