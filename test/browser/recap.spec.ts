import { day, lived, pages } from '@crews/core/habit.fixture';
import { PNG } from 'pngjs';
import { expect, test } from './support/test';

const read = lived({ goal: pages(20, 2), days: `${'F'.repeat(40)} xmFF` });
const cold = lived({
  name: 'Cold shower',
  order: 1,
  kind: 'challenge',
  color: 'teal',
  today: '2026-12-21',
  end: day('2026-12-21'),
  days: `${'F'.repeat(18)} xFF`,
});

test('a story gives each card five seconds of being watched', async ({ phone }) => {
  const { clock, mouse } = phone.page;
  const expectCard = (position) =>
    expect(phone.page.getByRole('progressbar')).toHaveAccessibleName(`${position} of 4`);
  async function expectToWait(position) {
    await clock.fastForward(20_000);
    await expectCard(position);
  }
  async function expectToLeave(position, afterMs) {
    await clock.fastForward(afterMs - 150);
    await expectCard(position);
    await clock.fastForward(200);
    await expectCard(position + 1);
  }

  await clock.install();
  await phone.open({ pro: true, habits: [read] });
  await phone.tab('Month');
  await phone.button('Play recap').waitFor();
  await phone.dev('screenReader.set', true);
  await phone.press('Play recap');
  await expect(phone.role('img', /^Days I showed up, 20, 95% /)).toBeVisible();
  await expect(phone.page.getByText('My streak at its longest')).toBeAttached();
  await expect(phone.role('img', /^My streak/)).toHaveCount(0);
  await clock.pauseAt(Date.now() + 60_000);
  await expectToWait(1);
  await phone.dev('screenReader.set', false);

  await clock.fastForward(1000);
  await phone.setVisible(false);
  await expectToWait(1);
  await phone.setVisible(true);
  await clock.fastForward(1000);
  await phone.press('Pause');
  await expectToWait(1);
  await phone.press('Play');
  await phone.button('Next').hover();
  await mouse.down();
  await clock.runFor(500);
  await expectToWait(1);
  await mouse.up();
  await expectToLeave(1, 3000);

  await mouse.click(30, 400);
  await expectToLeave(1, 5000);
  await clock.resume();
  await phone.press('Pause');
  await mouse.click(360, 400);
  await expectCard(3);

  await mouse.down();
  await mouse.move(360, 600, { steps: 8 });
  await mouse.up();
  await expect(phone.heading('January')).toBeVisible();
});

test('recaps of a year and a challenge need Pro, and a card is shared as a picture', async ({
  phone,
}) => {
  const unmarked = ['Walk', 'Draw', 'Sing'].map((name, index) =>
    lived({ name, order: index + 2, days: '.'.repeat(30) }),
  );
  await phone.open({ habits: [read, cold, ...unmarked], standIns: { screenReader: true } });
  await phone.tab('Year');
  await phone.press('Previous year', 'Play recap');
  await expect(phone.heading('Pro')).toBeVisible();
  await phone.dev('data.setPlan', 'pro');
  await phone.restart();

  await phone.tab('Year');
  await phone.press('Previous year', 'Play recap');
  for (const card of [
    'Days I showed up, 31, 43 check-ins · 2 habits',
    'My steadiest habit, Read, 100% · 23 of 23 days',
    'My streak at its longest, 23 days, Read',
    /^It all added up, Read: 460 pages/,
    'All together, Read: 23 of 23 days, Cold shower: 20 of 21 days',
  ]) {
    await expect(phone.role('img', card)).toBeVisible();
    await phone.press('Next');
  }

  await phone.tab('Month');
  await phone.press('Previous month', /^Cold shower, 20 full/, 'Challenge ring', 'Play recap');
  await expect(phone.role('img', /^Days I showed up, 20, /)).toContainText('Challenge complete');
  const { name, buffer } = await phone.shared('Share this card');
  const { width, height, data } = PNG.sync.read(buffer);
  expect(name).toBe('recap-2026-12-01-cover.png');
  expect(width / height).toBeCloseTo(9 / 16, 2);
  const share = (color) =>
    data
      .toString('hex')
      .match(/.{8}/g)
      .filter((pixel) => pixel === color).length /
    (width * height);
  expect(share('3ccbb9ff'), 'the habit’s teal').toBeGreaterThan(0.5);
  expect(share('141311ff'), 'the ring’s ink').toBeGreaterThan(0.1);
});
