import { MAX_BACKUP_BYTES } from '@crews/core';
import { lived, pages } from '@crews/core/habit.fixture';
import { unzipSync } from 'fflate';
import { truncate, writeFile } from 'node:fs/promises';
import { expect, test } from './support/test';

test('export, reset and Restore give back the same data; a bad file changes nothing', async ({
  phone,
}) => {
  await phone.open();
  await phone.dev('data.loadDemo');
  await phone.tab('Settings');
  await phone.radio('Dark').click();
  const file = await phone.shared('Export');
  expect(file.name).toBe('habits-2027-01-21.json');

  await phone.dev('database.reset');
  await phone.heading('Add your first habit').waitFor();
  await phone.dev('data.setPlan', 'pro');
  await phone.tab('Settings');

  const huge = test.info().outputPath('huge.json');
  await writeFile(huge, '').then(() => truncate(huge, MAX_BACKUP_BYTES + 1));
  const altered = (text) => ({ name: 'habits.json', buffer: Buffer.from(text) });
  for (const [bad, reason] of [
    [altered(file.buffer.subarray(0, -900)), 'cut off'],
    [altered('{"habits": []}'), 'not an export from this app'],
    [altered(String(file.buffer).replace('"version":1', '"version":2')), 'newer version'],
    [huge, 'larger than the limit of 100 MB'],
  ]) {
    await phone.pick('Restore', bad);
    await expect(phone.text(reason)).toBeVisible();
    await phone.answer('OK');
  }

  await phone.pick('Restore', file);
  await expect(phone.text('Adds 11 habits.')).toBeVisible();
  await phone.answer('Restore');
  await expect(phone.radio('Dark')).toBeChecked();
  const [before, after] = [file, await phone.shared('Export')].map(({ buffer }) =>
    JSON.parse(buffer),
  );
  expect([after.habits, after.settings]).toEqual([before.habits, before.settings]);

  await phone.pick('Restore', file);
  await expect(phone.heading('Nothing to restore')).toBeVisible();
});

test('a failed write and a wrong clock say so, and lose nothing', async ({ phone }) => {
  await phone.open({ habits: [lived({ goal: pages(20), days: 'FF.' })] });
  await phone.dev('database.failWrites', true);
  await phone.press('Mark Read done');
  await expect(phone.role('alert')).toContainText('That could not be saved.');
  await phone.expectRow('Read', '0 of 20 pages, 2-day streak');

  await phone.setTime('1970-01-01T00:00Z');
  await phone.restart();
  await phone.press('Mark Read done');
  await expect(phone.role('alert')).toContainText('This phone’s date looks wrong.');

  await phone.setTime('2027-01-21T10:00Z');
  await phone.press('Mark Read done');
  await phone.expectRow('Read', '20 of 20 pages, 3-day streak');
});

test('a store that cannot be read is kept, and can be shared', async ({ phone }) => {
  await phone.open({ habits: [lived({ name: 'Calligraphy', days: 'FF.' })] });
  await phone.dev('database.damage');
  await phone.press('Try again');
  await expect(phone.heading('Your habits cannot be opened')).toBeVisible();
  const files = unzipSync((await phone.shared('Share the file')).buffer);
  expect(Buffer.from(files['habits.db']).includes('Calligraphy')).toBe(true);

  await phone.press('Start again');
  await phone.answer('Start again');
  await expect(phone.heading('Add your first habit')).toBeVisible();
});

test('the dev panel loads history and moves the clock, and a second tab waits its turn', async ({
  newPhone,
}) => {
  const phone = await (await newPhone({ viewport: { width: 1200, height: 900 } })).open();
  await phone.press('Load demo history');
  await expect(phone.row('Read')).toBeVisible();
  await phone.press('+1 day');
  await expect(phone.text('Friday 22 January')).toBeVisible();
  await phone.role('combobox', 'Time zone').selectOption('Pacific/Honolulu');
  await expect(phone.text('Thursday 21 January')).toBeVisible();

  const second = await phone.page.context().newPage();
  await second.goto(process.env.APP_URL);
  await expect(second.getByRole('alert')).toContainText('The app is open in another tab');
  await phone.page.close();
  await expect(second.getByRole('button', { name: /^Read, / })).toBeVisible();
});
