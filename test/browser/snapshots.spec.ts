import { lived } from '@crews/core/habit.fixture';
import { expect, test } from './support/test';

test('a snapshot brings back a deleted habit, and stands in for a store that cannot be read', async ({
  phone,
}) => {
  const daily = phone.button(/^21 Jan 2027, .* · Daily$/).last();
  async function openSnapshots() {
    await phone.tab('Settings');
    await phone.press('Snapshots');
  }

  await phone.open({
    habits: [lived({ days: 'FF.' }), lived({ order: 1, name: 'Run', days: 'FFF.' })],
  });
  await phone.setVisible(false);
  await phone.setVisible(true);
  await openSnapshots();
  await expect(daily).toContainText('2 habits · 5 days');
  await phone.press('Back');
  await phone.tab('Today');
  await phone.press('Mark Read done');
  await phone.row('Run').click();
  await phone.press('Edit habit', 'Delete');
  await phone.answer('Delete for good');

  await openSnapshots();
  await daily.click();
  await expect(phone.role('dialog')).toContainText(/Adds 1 habit.\sBrings back 3 days./);
  await phone.answer('Restore');
  await expect(phone.button(/Before a restore$/)).toBeVisible();
  await phone.setVisible(false);
  await phone.setVisible(true);
  await expect(phone.button(/^21 Jan/).first()).toContainText(/Daily.*2 habits · 6 days/);

  await phone.dev('database.damage');
  await phone.press('Restore the latest snapshot');
  await phone.answer('Restore');
  await phone.expectRow('Read', 'Done, 3-day streak');
  await expect(phone.row('Run')).toHaveAccessibleName(/3-day streak$/);

  await phone.dev('database.damage');
  await phone.press('Start again');
  await phone.answer('Start again');
  await phone.press('See snapshots');
  await expect(daily).toBeVisible();

  await phone.dev('database.reset');
  await phone.heading('Add your first habit').waitFor();
  await openSnapshots();
  await expect(phone.heading('No snapshots yet')).toBeVisible();
});
