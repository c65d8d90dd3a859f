import { coffees, day, lived, pages, STOP } from '@crews/core/habit.fixture';
import { expect, test } from './support/test';

test('taps, steps, Undo and the Yesterday toggle', async ({ phone }) => {
  await phone.open({
    habits: [
      lived({ goal: pages(20, 1), days: 'FF..' }),
      lived({
        order: 1,
        name: 'Gym',
        days: 'F.',
        schedule: { type: 'weekdays', weekdays: [1, 3] },
      }),
      lived({
        order: 2,
        name: 'Water',
        goal: { ...pages(8, 2, 1), unit: 'custom', unitName: 'glasses' },
      }),
    ],
  });
  await phone.expectRow('Read', 'Just 1 page keeps your streak, 2-day streak');
  await expect(phone.heading('Not due today')).toBeVisible();
  await phone.expectRow('Gym', 'Mon Wed, 1-day streak');

  await phone.press(/^Add .* to Water/);
  await phone.expectRow('Water', '1 of 8 glasses, No streak yet');
  await phone.press(/^Add .* to Water/);
  await phone.expectRow('Water', 'Minimum done · 2 of 8 glasses, 1-day streak');
  await phone.press('Undo');
  await phone.expectRow('Water', '1 of 8 glasses, No streak yet');

  await phone.radio('Yesterday · 1 open').click();
  await expect(phone.row('Water')).toHaveCount(0);
  await phone.press('Mark Read done');
  await expect(phone.radio('Yesterday')).toBeChecked();
  await phone.radio('Today').click();
  await phone.press('Mark Read done');
  await phone.expectRow('Read', '20 of 20 pages, 4-day streak');
  await phone.press('Clear the mark for Read');
  await phone.expectRow('Read', '0 of 20 pages, 3-day streak');
});

test('under a finger, releasing a hold is not also a tap', async ({ newPhone }) => {
  const phone = await newPhone({ hasTouch: true });
  await phone.open({ habits: [lived(), lived({ order: 1, name: 'Run' })] });
  const { x, y } = await phone.button('Mark Read done').boundingBox();
  const screen = await phone.page.context().newCDPSession(phone.page);
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 35, y: y + 35 }],
  });
  await phone.text('Read: minimum done').waitFor();
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await phone.button('Mark Run done').tap();
  await phone.expectRow('Run', 'Done, 1-day streak');
  await phone.expectRow('Read', 'Minimum done, 1-day streak');
});

test('a break habit says in words whether it records a clean day or a slip', async ({ phone }) => {
  await phone.open({
    habits: [
      lived({ name: 'Coffee', kind: 'break', goal: coffees(1), days: 'Fx.' }),
      lived({ order: 1, name: 'Smoking', kind: 'break', goal: STOP, days: 'F..' }),
    ],
  });
  await phone.expectRow('Coffee', 'A clean day keeps your streak, 1-day streak');
  await phone.press('Log one more for Coffee');
  await phone.expectRow('Coffee', '1 of at most 1 coffees, 2-day streak');
  await phone.press('Log a slip for Coffee');
  await phone.expectRow('Coffee', 'Slipped · 2 of at most 1 coffees, No streak yet');

  await phone.press('Mark Smoking as kept');
  await phone.expectRow('Smoking', 'Kept, 2-day streak');
  await phone.hold('Clear the mark for Smoking', phone.radio('Slipped'));
  await expect(phone.radio('Kept')).toBeChecked();
  await expect(phone.radio('Minimum')).toHaveCount(0);
  await phone.press('Previous day');
  await expect(phone.text('Not checked in')).toBeVisible();
});

test('the screen moves to the new day by itself, open or in the background', async ({ phone }) => {
  const { clock } = phone.page;
  await clock.install({ time: '2027-01-31T23:55Z' });
  await phone.open({ at: null, habits: [lived({ days: 'FF', today: '2027-01-31' })] });
  await phone.expectRow('Read', 'Done, 2-day streak');
  await clock.fastForward('06:00');
  await expect(phone.text('Monday 1 February')).toBeVisible();
  await phone.press('Mark Read done');
  await phone.expectRow('Read', 'Done, 3-day streak');
  await phone.row('Read').click();
  await phone.press('Previous day', 'Previous day');
  await expect(phone.text('This day is closed.')).toBeVisible();
  await phone.press('Back');

  await phone.setVisible(false);
  await clock.setSystemTime('2027-02-02T07:00Z');
  await phone.setVisible(true);
  await expect(phone.text('Tuesday 2 February')).toBeVisible();
  await phone.expectRow('Read', 'Not yet, 3-day streak');
});

test('Habit Day writes the day that it shows, or says that it has closed', async ({ phone }) => {
  await phone.open({
    at: '2027-04-12T23:58Z',
    habits: [lived({ goal: pages(20, 1), days: '..', today: '2027-04-12' })],
  });
  await phone.row('Read').click();
  await phone.field('Count').fill('15');
  for (const choice of ['Rest', 'Minimum']) await phone.radio(choice).click();
  await phone.setTime('2027-04-13T00:01Z');
  await phone.press('Save');
  await phone.expectRow('Read', '0 of 20 pages, 1-day streak');

  await phone.radio('Yesterday').click();
  await phone.row('Read').click();
  await expect(phone.field('Count')).toHaveValue('15');
  await phone.field('Count').fill('20');
  await phone.setTime('2027-04-14T00:01Z');
  await phone.press('Save');
  await expect(phone.role('alert')).toContainText('This day is closed.');
  await expect(phone.field('Count')).toHaveValue('15');
  await phone.press('Back');
  await phone.expectRow('Read', 'Just 1 page keeps your streak, 1-day streak');
});

test('a challenge celebrates once, on its last day, and then moves to the completed ones', async ({
  phone,
}) => {
  await phone.open({
    habits: [lived({ kind: 'challenge', days: `${'F'.repeat(20)}.`, end: day('2027-01-21') })],
  });
  await phone.expectRow('Read', 'Not yet · Day 21 of 21, 20-day streak');
  await phone.press('Mark Read done');
  await expect(phone.heading('Challenge complete')).toBeVisible();
  await expect(phone.text('You showed up on 21 days.')).toBeVisible();
  await phone.press('Continue');

  await phone.setTime('2027-01-23T09:00Z');
  await expect(phone.row('Read')).toHaveCount(0);
  await phone.tab('Settings');
  await phone.press('Archived and completed');
  await expect(phone.heading('Completed challenges')).toBeVisible();
});
