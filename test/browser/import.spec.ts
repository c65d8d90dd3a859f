import { toIsoDate } from '@crews/core';
import { day, lived } from '@crews/core/habit.fixture';
import { HABIT_BULL, lines, LOOP_HABITS, zipOf } from '@crews/core/import/files.fixture';
import { databaseOf, LOOP_TABLES } from '../phone/import/loopBackup.fixture';
import { expect, test } from './support/test';

const TODAY = day('2027-01-21');
const fileOf = (name, content) => ({ name, buffer: Buffer.from(content) });
const card = (phone, habit) => phone.role('checkbox', new RegExp(`^${habit}, `));
const standing = (phone, habit, name) =>
  phone.role('radiogroup', `Where ${habit} goes`).getByRole('radio', { name });

/** Six habits with five ticks each, in a file that asks for a write-ahead log as Android's do. */
function loopBackup() {
  const inserts = ['Read', 'Walk', 'Floss', 'Piano', 'Sketch', 'Knit'].flatMap((name, id) => [
    `INSERT INTO Habits (id, position, name, freq_num, freq_den) VALUES (${id}, ${id}, '${name}', 1, 1);`,
    ...[1, 2, 3, 4, 5].map(
      (ago) =>
        `INSERT INTO Repetitions (habit, timestamp, value) VALUES (${id}, ${(TODAY - ago) * 86_400_000}, 2);`,
    ),
  ]);
  return fileOf(
    'Loop Habits Backup.db',
    databaseOf(LOOP_TABLES + inserts.join('')).fill(2, 18, 20),
  );
}

test('a Loop database comes in within the plan, once, and Undo keeps what was marked since', async ({
  phone,
}) => {
  const file = loopBackup();
  await phone.open();
  await phone.press('Import from another app');
  await phone.pick('Choose a file', fileOf('cut.db', file.buffer.subarray(0, 1024)));
  await expect(phone.text('The backup is cut off or damaged.')).toBeVisible();

  await phone.pick('Choose another file', file);
  await expect(card(phone, 'Read')).toHaveAccessibleName(
    'Read, Every day, 5 days done, 16 Jan 2027 to 20 Jan 2027, 5-day streak',
  );
  await standing(phone, 'Sketch', 'Active').click();
  await expect(phone.text('The free plan is full.')).toBeVisible();
  await expect(standing(phone, 'Sketch', 'Archived')).toBeChecked();
  await card(phone, 'Floss').click();
  await standing(phone, 'Sketch', 'Active').click();
  await phone.dev('database.failWrites', true);
  await phone.press('Import 5 habits');
  await expect(phone.role('alert')).toContainText('That could not be saved.');
  await phone.dev('database.failWrites', false);
  await phone.press('OK', 'Import 5 habits');
  await phone.press('Go to Today');
  await expect(phone.row('\\w+')).toHaveText([/Read/, /Walk/, /Piano/, /Sketch/]);
  await phone.press('Mark Read done');
  await phone.expectRow('Read', 'Done, 6-day streak');

  await phone.restart();
  await phone.tab('Settings');
  await phone.press('Import');
  await phone.pick('Choose a file', file);
  await expect(phone.text('Nothing new for Read.')).toBeVisible();
  await expect(phone.button('Import 1 habit')).toBeVisible();
  await phone.press('Back', 'Undo import');
  await phone.answer('Undo import');
  await phone.tab('Today');
  await expect(phone.row('\\w+')).toHaveCount(1);
  await phone.expectRow('Read', 'Done, 1-day streak');
});

test('a Loop zip brings dates, counts, targets, schedules and rests, and lists the rest', async ({
  phone,
}) => {
  const marks = (...rows) => lines('Date,Value,Notes', rows);
  const zip = zipOf({
    'Habits.csv': lines(
      LOOP_HABITS,
      '001,Swim,YES_NO,,At the lido,3,7,#00897B,,,,false',
      '002,Read,NUMERICAL,,,1,1,#D32F2F,pages,AT_LEAST,20,false',
    ),
    '001 Swim/Checkmarks.csv': marks(
      '2027-01-20,YES_MANUAL,',
      '2027-01-19,SKIP,',
      '2027-01-18,YES_MANUAL,',
    ),
    '002 Read/Checkmarks.csv': marks(
      '2027-01-20,25000,=Part one',
      '2027-01-19,SKIP,',
      '2027-01-18,2500,',
      '2027-01-17,lots,',
    ),
  });
  await phone.open();
  await phone.press('Import from another app');
  await phone.pick('Choose a file', fileOf('Loop Habits CSV.zip', zip));
  for (const leftOut of [
    'Its description stays behind.',
    '1 value could not be read',
    'Row 5: lots',
  ]) {
    await expect(phone.text(leftOut)).toBeVisible();
  }
  await phone.press('Import 2 habits', 'Go to Today');
  await phone.expectRow('Read', '0 of 20 pages, 2-day streak');
  await expect(phone.row('Swim')).toContainText('2 of 3 this week');

  await phone.tab('Settings');
  const csv = await phone.shared('Export as CSV');
  expect(csv.name).toBe('habits-2027-01-21.csv');
  const rows = String(csv.buffer).trim().split('\r\n').slice(1);
  expect(rows.map((row) => row.split(',', 6).join())).toEqual([
    'Swim,2027-01-18,full,,,',
    'Swim,2027-01-19,rest,,,',
    'Swim,2027-01-20,full,,,',
    'Read,2027-01-18,minimum,2.5,pages,',
    'Read,2027-01-19,rest,,,',
    `Read,2027-01-20,full,25,pages,"'=Part one"`,
  ]);

  const json = await phone.shared('Export');
  await phone.press('Undo import');
  await phone.answer('Undo import');
  await phone.press('Import');
  await phone.pick('Choose a file', json);
  await phone.press('Restore');
  await phone.answer('Restore');
  await phone.expectRow('Read', '0 of 20 pages, 2-day streak');
});

test('a CSV asks what it cannot tell, and a picked schedule keeps the streak', async ({
  phone,
}) => {
  await phone.open({ habits: [lived({ name: 'Yoga', days: 'FFFFFFFFF.' })] });
  await phone.tab('Settings');
  await phone.press('Import');
  await phone.pick(
    'Choose a file',
    fileOf('marks.csv', lines('Date,Walk', '2027-01-20,2', '2027-01-19,1', '2027-01-18,2')),
  );
  await expect(phone.heading('Is this file from Loop?')).toBeVisible();
  await phone.press('Cancel');
  await phone.pick('Choose a file', fileOf('sheet.csv', lines('Date;Yoga', '11/01/2027;x')));
  await phone.press('11 Jan 2027 · Day first');
  await expect(phone.text('Adds 1 day to Yoga.')).toBeVisible();
  await phone.press('Import 1 habit', 'Go to Today');
  await expect(phone.row('Yoga')).toHaveAccessibleName(/10-day streak$/);

  const gymDays = [1, 3, 6, 8, 10, 13, 15, 17, 20, 22, 24];
  const gym = gymDays.map((ago) => `Gym,,,${toIsoDate(TODAY - ago)},1,`);
  await phone.tab('Settings');
  await phone.press('Import');
  await phone.pick('Choose a file', fileOf('HabitBull.csv', lines(HABIT_BULL, gym)));
  await expect(card(phone, 'Gym')).toHaveAccessibleName(/11-day streak$/);
  await phone.press('Schedule of Gym: Mon Wed Fri');
  await phone.radio('Times a week').click();
  await phone.answer('Use this schedule');
  await phone.press('Import 1 habit', 'Go to Today');
  await expect(phone.row('Gym')).toHaveAccessibleName(/2 of 3 this week, 3-week streak$/);
});
