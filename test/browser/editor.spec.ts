import { lived } from '@crews/core/habit.fixture';
import { translator } from './support/languages';
import { expect, test } from './support/test';

test('the Editor shows each error beside its field, and asks before discarding', async ({
  phone,
}) => {
  await phone.open();
  await phone.press('Create your own');
  for (const choice of ['Challenge', 'Until a date', 'Count', 'Certain days'])
    await phone.radio(choice).click();
  for (const weekday of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'])
    await phone.role('checkbox', weekday).click();
  await phone.page.getByLabel('Last day').fill('2027-01-20');
  await phone.field('Target').fill('10');
  await phone.field('Minimum').fill('11');
  await phone.press('Save');
  const errors = phone.role('alert');
  await expect(errors).toHaveText([
    'This cannot be empty.',
    'Choose today or a later day.',
    'The minimum cannot be above the target.',
    'Choose at least one day.',
  ]);

  await phone.press('Close', 'Keep editing');
  await phone.role('checkbox', 'Thursday').click();
  await phone.radio('66 days').click();
  await phone.field('Name').fill('x'.repeat(41));
  await phone.field('Target').fill('20');
  await expect(errors).toHaveText(['Use at most 40 characters.']);
  await phone.field('Name').fill('<b>{{name}} $t(tabs.year)');
  for (const [typed, error] of [
    ['0', 'This must be more than zero.'],
    ['-5', 'This cannot be negative.'],
    ['99999999', 'The most is 1,000,000.'],
    ['ten', 'Enter a number.'],
  ]) {
    await phone.field('Target').fill(typed);
    await expect(errors).toHaveText([error]);
  }
  await phone.field('Target').fill('20');
  await phone.press('Save', 'Mark <b>{{name}} $t(tabs.year) done');
  await expect(phone.text('20 of 20 min · Day 1 of 66')).toBeVisible();
});

test('a count takes the decimal comma', async ({ newPhone }) => {
  const phone = await (await newPhone({ locale: 'de-DE' })).open();
  const t = translator('de');
  const name = t('suggestions.walk');
  await phone.press(name);
  await phone.radio(t('units.custom.choice')).click();
  for (const [field, text] of Object.entries({ unitName: 'km', target: '5', minimum: '' }))
    await phone.field(t(`editor.${field}`)).fill(text);
  await phone.press(t('common.save'));
  for (const [shown, typed] of [
    ['', '2,5'],
    ['2,5', '2,6'],
  ]) {
    await phone.row(name).click();
    const count = phone.field(t('day.count'));
    await expect(count).toHaveValue(shown);
    await count.fill('2,,');
    await expect(phone.role('alert')).toHaveText(t('invalid.countInvalid'));
    await expect(phone.button(t('common.save'))).toBeDisabled();
    await count.fill(typed);
    await phone.press(t('common.save'));
    await phone.expectRow(name, `${typed} von 5 km, ${t('streak.none')}`);
  }
  await phone.tab('Einstellungen');
  const { habits } = JSON.parse((await phone.shared(t('backup.export'))).buffer);
  expect(habits[0].entries).toMatchObject([{ date: '2027-01-21', count: 2.6 }]);
});

test('a week keeps the first day that the phone had when the habit was made', async ({
  newPhone,
}) => {
  const british = await (await newPhone()).open({ at: '2027-01-08T09:00Z' });
  await british.press('Create your own');
  await british.field('Name').fill('Run');
  await british.radio('Times a week').click();
  await british.press('Save');
  for (const [index, date] of ['08', '09', '10'].entries()) {
    await british.setTime(`2027-01-${date}T09:00Z`);
    await british.press('Mark Run done');
    await expect(british.text(`Done · ${index + 1} of 3 this week`)).toBeVisible();
  }
  await british.tab('Settings');
  const file = await british.shared('Export');

  const american = await (await newPhone({ locale: 'en-US' })).open({ at: '2027-01-10T10:00Z' });
  await american.tab('Settings');
  await american.pick('Restore', file);
  await american.answer('Restore');
  await american.tab('Today');
  await american.expectRow('Run', 'Done · 3 of 3 this week, 1-week streak');
});

test('pausing one habit or all, and deleting', async ({ phone }) => {
  await phone.open({
    habits: [lived({ days: 'FmF.' }), lived({ order: 1, name: 'Run', days: 'F.' })],
  });
  await phone.row('Read').click();
  await phone.press('Edit habit');
  await expect(phone.radio('Break')).toHaveCount(0);
  await phone.radio('Times a week').click();
  await expect(
    phone.text('This schedule starts with next week, on Monday 25 January.'),
  ).toBeVisible();
  await phone.press('Pause');
  await phone.radio('Until a date').click();
  await phone.press('Pause from today', 'Close', 'Discard', 'Back');
  await phone.expectRow('Read', 'Paused until 27 Jan, 3-day streak');

  await phone.tab('Settings');
  await phone.press('Pause all habits', 'Pause from today');
  await expect(phone.button('Resume all habits')).toContainText('2 habits are paused');
  await phone.setTime('2027-01-28T09:00Z');
  await phone.press('Resume all habits');
  await phone.tab('Today');
  await phone.expectRow('Read', 'Not yet, 3-day streak');
  await phone.expectRow('Run', 'Not yet, 1-day streak');

  await phone.row('Read').click();
  await phone.press('Edit habit', 'Delete');
  await expect(phone.text('Its 3 marked days go with it, for good.')).toBeVisible();
  await expect(phone.button('Archive instead')).toBeVisible();
  await phone.press('Delete for good');
  await expect(phone.row('Run')).toBeVisible();
  await expect(phone.row('Read')).toHaveCount(0);
});
