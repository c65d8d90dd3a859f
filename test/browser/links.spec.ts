import { lived } from '@crews/core/habit.fixture';
import { randomUUID } from 'node:crypto';
import { expect, test } from './support/crewTest';
import { post, STILL } from './support/photos';

test.use({ expectedErrors: /status of 404/ });

/** Each path, with what shows where it lands. The unknown ones are none of the app's. */
async function linksFor({ server, boardOf }) {
  const {
    crewId,
    code,
    people: [ana],
  } = await server.crew('Ana', 'Ben');
  const { photoId } = await post(ana, crewId);
  const walk = lived({ name: 'Walk', days: 'FF.' });
  const phone = await boardOf('Ben', { habits: [walk], standIns: STILL });
  const gone = randomUUID();
  const known = {
    [`habit/${walk.habit.id}/2027-01-20`]: phone.text('Wednesday 20 January'),
    [`join/${code}`]: phone.text('You are in this crew.'),
    [`crew/${crewId}`]: phone.heading('Members'),
    today: phone.heading('Today'),
    [`crew/${crewId}/photo/${photoId}`]: phone.role('img', 'Photo by Ana'),
    [`habit/${gone}/2027-01-20`]: phone.heading('This habit no longer exists.'),
    'join/AAAAAAAAAA': phone.text('No crew has that invite.'),
    [`crew/${gone}`]: phone.text('You are not in that crew.'),
    [`crew/${crewId}/photo/${gone}`]: phone.text('That photo is gone.'),
    [`crew/${gone}/photo/${gone}`]: phone.text('You are not in that crew.'),
  };
  return { phone, known: Object.entries(known), unknown: ['nowhere', `habit/${gone}/2027-02-30`] };
}

const OPEN = {
  cold: (phone, path) => phone.page.goto(`${process.env.APP_URL}/${path}`),
  warm: (phone, path) => phone.dev('link.open', `/${path}`),
};

for (const [start, open] of Object.entries(OPEN)) {
  test(`every link lands from a ${start} start, an unknown or stale one with a message`, async ({
    server,
    boardOf,
  }) => {
    const { phone, known, unknown } = await linksFor({ server, boardOf });
    for (const [path, landing] of known) {
      await open(phone, path);
      await expect(landing, path).toBeVisible();
    }
    for (const path of unknown) {
      await open(phone, path);
      await expect(phone.role('status')).toContainText('That link leads nowhere in this app.');
      await phone.role('status').getByRole('button').click();
      await expect(phone.heading('Today')).toBeVisible();
    }
  });
}

test('the scanner follows every link, by the app’s scheme and by its web address', async ({
  server,
  boardOf,
}) => {
  const { phone, known, unknown } = await linksFor({ server, boardOf });
  async function scan(link) {
    await OPEN.warm(phone, 'crews');
    await phone.press('Join a crew', 'Scan a QR code');
    await phone.field('What the camera sees').fill(link);
    await phone.page.keyboard.press('Enter');
  }
  for (const prefix of ['habitcrews://', `${server.url}/`]) {
    for (const [path, landing] of known) {
      await scan(prefix + path);
      await expect(landing, prefix + path).toBeVisible();
    }
    await scan(prefix + unknown[0]);
    await expect(phone.text('That QR code is not one of this app’s.')).toBeVisible();
  }
});
