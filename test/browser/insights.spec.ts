import { day, lived, pages, STOP, weekly } from '@crews/core/habit.fixture';
import { expect, test } from './support/test';

test('a streak explains itself, by days, by weeks and for a break habit', async ({ phone }) => {
  await phone.open({
    habits: [
      lived({ days: 'FFFx. FFFFmxFr.' }),
      lived({ name: 'Run', order: 1, schedule: weekly(2), days: 'F.F.... .F..... F.m.' }),
      lived({ name: 'Smoking', order: 2, kind: 'break', goal: STOP, days: 'FFx..' }),
    ],
  });

  await phone.expectRow('Read', 'Not yet, 6-day streak');
  await phone.press('Explain the streak of Read');
  await expect(phone.text('This streak began on 13 Jan 2027.')).toBeVisible();
  for (const step of [
    'Wednesday 20 January, Rest day · The streak waits, 6 days',
    'Monday 18 January, Missed · Forgiven, 5 days',
    'Tuesday 12 January, Not marked · Second in a row, so the streak ended, 0 days',
    'Monday 11 January, Missed · First of two in a row, 3 days',
  ])
    await expect(phone.button(step)).toBeVisible();

  await phone.press('Thursday 21 January, Not yet, 6 days');
  await phone.radio(/^Done/).click();
  await phone.press('Save');
  await expect(phone.button('Thursday 21 January, Done, 7 days')).toBeVisible();

  await phone.press('Back', 'Explain the streak of Run');
  await expect(phone.button('18 Jan to 24 Jan, 2 of 2, 2 weeks')).toBeVisible();
  await expect(phone.button('11 Jan to 17 Jan, 1 of 2 · Forgiven, 1 week')).toBeVisible();

  await phone.press('Back', 'Explain the streak of Smoking');
  await expect(phone.text('two days in a row that were not kept')).toBeVisible();
  await phone.press('Insights');
  for (const fact of ['Kept: 2 days', 'Slipped: 1 day', 'Not checked in: 1 day'])
    await expect(phone.role('group', fact)).toBeVisible();
  await expect(phone.text(/minimum|showed up/i)).toHaveCount(0);
});

test('insights and notes reach back to years that are only on disk', async ({ phone }) => {
  const { habit, entries } = lived({ goal: pages(20, 2), days: `${'F'.repeat(400)} xmF` });
  habit.goals.push({ from: day('2027-01-21'), rule: { ...pages(20), unit: 'minutes' } });
  entries[0].note = 'Began at the Café Central';
  entries.at(-2).note = 'Tired, but two pages';
  await phone.open({ habits: [{ habit, entries }] });
  await phone.restart();

  await phone.row('Read').click();
  await phone.press('History', 'Insights');
  await expect(phone.role('img', '18 Jan 2027 to 24 Jan 2027: 3 of 4 days')).toBeVisible();
  await expect(phone.role('img', 'Tuesday: 57 of 58 days')).toBeVisible();
  for (const fact of ['Full: 401 days', 'The minimum: 1 time', 'A forgiven day: 1 time'])
    await expect(phone.role('group', fact)).toBeVisible();
  await expect(phone.text('8,002 pages')).toBeVisible();
  await expect(phone.role('group', 'Best day, 21 Jan 2027: 20 min')).toBeVisible();
  await phone.radio('By month').click();
  await phone.press('Earlier');
  await expect(phone.role('img', 'December 2025: 17 of 17 days')).toBeVisible();
  await expect(phone.button('Earlier')).toBeDisabled();
  await phone.press('Explain the streak of Read');
  await expect(phone.text('It is your first, and nothing has ended it.')).toBeVisible();

  await phone.press('Back', 'Back', 'Notes');
  await expect(phone.heading('2 notes')).toBeVisible();
  await phone.field('Search notes').fill('central tired');
  await expect(phone.heading('No note matches')).toBeVisible();
  await phone.field('Search notes').fill('CAFE');
  await expect(phone.heading('1 note')).toBeVisible();
  await phone.press(/15 Dec 2025, Done · 20 pages, Began at the Café Central$/);
  await expect(phone.field('Note')).toHaveValue('Began at the Café Central');
  await phone.field('Note').fill('Another café');
  await phone.press('Save');
  await expect(phone.button(/Another café$/)).toBeVisible();
});
