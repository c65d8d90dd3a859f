import { pauseHabit } from '@crews/core';
import { lived, pages } from '@crews/core/habit.fixture';
import { randomUUID } from 'node:crypto';
import { switchLanguage } from './languages';
import { post, STILL } from './photos';
import { stopsOfAdmin, stopsOfNewcomer } from './stops';

/** The words on a walk that are nobody's to translate: its people's, and the stand-in camera's. */
export const USERS_WORDS = 'Read Bookworms What the camera sees Paste a link and press Enter';

function habits() {
  const yoga = lived({
    name: 'Yoga',
    goal: { ...pages(30, 5), unit: 'minutes' },
    days: `${'FFmFxFr'.repeat(9)}m`,
  });
  yoga.entries[3].note = '5 Asanas!';
  const judo = lived({ order: 3, name: 'Judo', days: 'FFF....' });
  return [
    yoga,
    lived({
      order: 1,
      name: 'Espresso',
      color: 'amber',
      kind: 'break',
      goal: { type: 'stop' },
      days: 'FFxF.',
    }),
    lived({
      order: 2,
      name: '5 km Nordic',
      color: 'indigo',
      kind: 'challenge',
      end: yoga.entries.at(-1).date + 25,
      days: 'FFF..',
    }),
    { ...judo, habit: pauseHabit(judo.habit, 'archive', judo.habit.start + 3, null) },
  ];
}

async function crewWithReport(server) {
  const crew = await server.crew('Ana', 'Ben', 'Kim');
  const { crewId } = crew;
  const [, ben, kim] = crew.people;
  const photo = await post(ben, crewId);
  await kim.postComment({ ...photo, commentId: randomUUID(), text: 'Bravo!' });
  await kim.report({
    crewId,
    actionId: randomUUID(),
    kind: 'photo',
    targetId: photo.photoId,
    reason: 'spam',
  });
  return crew;
}

const nextFrames = ({ page }) =>
  page.evaluate(
    () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
  );

/**
 * Visits every screen and the main sheets in each language, from one start of the app. Gives the
 * faults that `inspect` finds, each with its place. With WALK_PICTURES, it saves pictures there.
 */
export async function walk({ server, phoneOf }, { languages, viewport }, inspect) {
  const crew = await crewWithReport(server);
  const context = { viewport, reducedMotion: 'reduce' };
  const phone = await phoneOf('Ana', { context, standIns: STILL });
  const faults = [];

  async function visit(stops) {
    for (const language of languages) {
      const t = await switchLanguage(phone, language);
      for (const [stop, [destination, arrive]] of Object.entries(stops)) {
        await phone.dev('data.show', destination);
        await arrive?.(phone, t);
        await inspect(phone, language, async (look, find) => {
          await nextFrames(phone);
          const place = `${language} ${look} ${stop}`;
          faults.push(...(await find()).map((fault) => `${place}: ${fault}`));
          const folder = process.env.WALK_PICTURES;
          if (folder)
            await phone.page.screenshot({
              path: `${folder}/${place}.png`,
              style: '#panel { display: none }',
            });
        });
        if (await phone.role('dialog').isVisible()) await phone.page.keyboard.press('Escape');
        if (destination.name !== 'Tabs')
          await phone.dev('data.show', { name: 'Tabs', params: { screen: 'Today' } });
      }
    }
  }

  await visit(stopsOfNewcomer(crew));
  const t = await switchLanguage(phone, languages[0]);
  await phone.dev('data.setPlan', 'pro');
  await phone.dev('data.load', habits());
  await phone.dev('data.show', { name: 'SignIn' });
  await phone.press(t('signIn.google'));
  await phone.row('Read').waitFor();
  await visit(stopsOfAdmin(crew));
  return faults;
}
