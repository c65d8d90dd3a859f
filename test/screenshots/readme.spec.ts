import { day } from '@crews/core/habit.fixture';
import { demoHabits } from '@crews/dev/demo/habits.ts';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { test } from '../browser/support/crewTest';
import { NOW } from '../browser/support/Phone';

test('the pictures of the README', async ({ server, boardOf }) => {
  await server.dev.demoInvite();
  const phone = await boardOf('Sam');
  async function save(name) {
    const taken = test.info().outputPath(`${name}.png`);
    await phone.screenshot(taken);
    await sharp(taken)
      .png({ palette: true })
      .toFile(fileURLToPath(new URL(`../../docs/screenshots/${name}.png`, import.meta.url)));
  }

  await phone.hold('Mark Stretch done');
  const demo = demoHabits(day(NOW.slice(0, 10))).filter(({ habit }) =>
    /^(Read|Run|Spanish|No smoking|Drink water)$/.test(habit.name),
  );
  await phone.dev('data.setPlan', 'pro');
  await phone.dev('data.load', demo);
  await phone.button('Undo').waitFor({ state: 'hidden' });
  await save('crew');

  await phone.tab('Today');
  await save('today');
  await phone.row('Read').click();
  await save('day');
  await phone.press('Back');
  await phone.tab('Month');
  await save('month');

  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.tab('Year');
  await phone.press('Previous year');
  await save('year');

  await phone.tab('Crews');
  await phone.press('New photo by Ana');
  await phone.radio('🔥').waitFor();
  await phone.page.mouse.move(195, 400);
  await phone.page.mouse.down();
  await save('story');
});
