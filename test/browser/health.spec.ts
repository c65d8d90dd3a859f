import { lived } from '@crews/core/habit.fixture';
import { expect, test } from './support/test';

const habits = ['Walk', 'Sleep', 'Gym', 'Read'].map((name, order) => lived({ name, order }));

test('health data fills a habit with Pro and permission, and leaves it manual without', async ({
  phone,
}) => {
  await phone.open({ habits, pro: true });
  const choice = (group, name) => phone.role('radiogroup', group).getByRole('radio', { name });
  async function walk(steps) {
    await phone.setVisible(false);
    await phone.dev('health.addSteps', Date.parse('2027-01-21T08:00Z'), steps);
    await phone.setVisible(true);
  }
  await phone.dev('health.change', { condition: 'refused' });
  await walk(2500);

  await phone.row('Walk').click();
  await phone.press('Edit habit');
  await choice('Health data', 'Sleep').click();
  await expect(choice('Unit', 'Minutes')).toBeChecked();
  await choice('Health data', 'Steps').click();
  await expect(phone.field('Target')).toHaveValue('8000');
  await choice('Unit', 'Pages').click();
  await expect(choice('Health data', 'Off')).toBeChecked();
  await phone.field('Target').fill('6000');
  await choice('Health data', 'Steps').click();
  await expect(choice('Unit', 'Steps')).toBeChecked();
  await phone.press('Save', 'Back');
  await phone.expectRow('Walk', '0 of 6,000 steps, No streak yet');

  await phone.tab('Settings');
  await expect(phone.text(/so it stays manual/)).toBeVisible();
  await phone.press('Allow access');
  await expect.poll(() => phone.dev('health.get')).toMatchObject({ settingsOpened: true });
  await phone.dev('health.change', { condition: 'allowed' });
  await walk(500);
  await expect(phone.text(/so it stays manual/)).toBeHidden();
  await phone.tab('Today');
  await phone.expectRow('Walk', 'Minimum done · 3,000 of 6,000 steps, 1-day streak');
  await walk(4000);
  await phone.expectRow('Walk', '7,000 of 6,000 steps, 1-day streak');

  await phone.tab('Settings');
  await phone.dev('data.setPlan', 'free');
  await expect(phone.text(/Filling in returns with Pro/)).toBeVisible();
  await phone.role('switch', 'Apple Health').click();
  await expect(phone.heading('Pro')).toBeVisible();
});
