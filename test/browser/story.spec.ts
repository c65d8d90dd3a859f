import { randomUUID } from 'node:crypto';
import { expect, test } from './support/crewTest';
import { post, STILL } from './support/photos';

// A photo may be removed while the phone is asking about it.
test.use({ expectedErrors: /status of 404/ });

test('acceptance 9: three unseen photos play before a seen one, 5 seconds each, and hold pauses', async ({
  server,
  boardOf,
}) => {
  const { crewId, people } = await server.crew('Ana', 'Cat', 'Dan', 'Eve', 'Ben');
  await post(people[0], crewId);
  const ben = await boardOf('Ben', { standIns: STILL });
  const { clock, mouse } = ben.page;
  await ben.press('New photo by Ana');
  await ben.page.getByLabel('New photo by Ana').waitFor({ state: 'detached' });
  await ben.press('Close');
  for (const person of people.slice(1, 4)) await post(person, crewId);
  await expect(ben.button(/hoto by/)).toHaveText(['Cat', 'Dan', 'Eve', 'Ana']);

  await clock.install();
  await ben.restart();
  await ben.tab('Crews');
  await ben
    .button(/hoto by/)
    .first()
    .click();
  await ben.page.getByLabel('New photo by Cat').waitFor({ state: 'detached' });
  await clock.pauseAt(Date.now() + 30_000);
  await ben.dev('screenReader.set', false);

  await ben.button('Next').hover();
  await mouse.down();
  await clock.runFor(500);
  await clock.fastForward(10_000);
  await mouse.up();

  for (const name of ['Cat', 'Dan', 'Eve']) {
    // It loses its ring once it shows, which is when its time starts.
    await ben.page.getByLabel(`New photo by ${name}`).waitFor({ state: 'detached' });
    await clock.fastForward(4800);
    await expect(ben.role('img', `Photo by ${name}`)).toBeVisible();
    await clock.fastForward(250);
  }
  await expect(ben.role('img', 'Photo by Ana')).toBeVisible();
});

test('a swipe up opens the comments, typing pauses, and a photo removed while it plays is skipped', async ({
  server,
  boardOf,
}) => {
  const {
    crewId,
    people: [ana, cat],
  } = await server.crew('Ana', 'Cat', 'Ben');
  const photo = await post(ana, crewId);
  await post(cat, crewId);
  const ben = await boardOf('Ben', { standIns: STILL });
  const { clock, mouse } = ben.page;
  await clock.install();
  await ben.press('New photo by Ana');
  await ben.radio('🔥').click();
  await mouse.move(200, 500);
  await mouse.down();
  await mouse.move(200, 300, { steps: 8 });
  await mouse.up();

  const field = ben.field('Add a comment');
  await field.fill('x'.repeat(301));
  await expect(ben.role('alert')).toHaveText('Use at most 300 characters.');
  await ben.dev('screenReader.set', false);
  await clock.fastForward(11_000);
  await expect(ben.page.getByLabel('1 of 2', { exact: true })).toBeAttached();
  await field.fill('Lovely light');
  await ben.press('Send');
  await expect
    .poll(async () => (await ana.photos({ crewId })).photos[0])
    .toMatchObject({ commentCount: 1, reactions: [{ emoji: '🔥' }] });
  await cat.postComment({ ...photo, commentId: randomUUID(), text: 'Buy my book' });
  await expect(ben.text('Buy my book')).toBeVisible();
  await ben.press('Options for the comment by Cat', 'Report comment', 'Spam');
  await expect(ben.text('Buy my book')).toHaveCount(0);

  await ana.deletePhoto(photo);
  await expect(ben.role('img', 'Photo by Cat')).toBeVisible();
  await ben.press('Photo options', 'Block Cat', 'Block');
  await ben.expectRow('Cat', 'Not yet · Blocked');
  await expect(ben.button(/hoto by/)).toHaveCount(0);
  await ben.tab('Settings');
  await ben.press('Blocked people', 'Unblock Cat', 'Back');
  await ben.tab('Crews');
  await expect(ben.button(/hoto by Cat/)).toBeVisible();
});

test('acceptance 10: a reported photo that the admin removes is hidden for all members', async ({
  server,
  boardOf,
}) => {
  const { crewId, people } = await server.crew('Ana', 'Ben', 'Cat', 'Dan');
  await post(people[2], crewId);
  const [ana, ben] = await Promise.all([boardOf('Ana'), boardOf('Ben', { standIns: STILL })]);
  const seenBy = () =>
    Promise.all(people.map(async (it) => (await it.photos({ crewId })).photos.length));

  await ben.press('New photo by Cat', 'Photo options', 'Report photo', 'Harassment or hate');
  await ben.row('Dan').click();
  await ben.press('Report Dan', 'Spam');
  await expect(ben.button(/hoto by/)).toHaveCount(0);
  await expect(ana.role('tab', 'Crews')).toContainText('2');
  await expect(ana.button('Crew settings')).toHaveText('2');
  await expect(ana.button('New photo by Cat')).toBeVisible();
  expect(await seenBy()).toEqual([1, 0, 1, 1]);

  await ana.press('Crew settings');
  await ana.role('switch', 'Mute this crew').click();
  await ana.press('Moderation queue');
  await expect(ana.role('group', 'Reported photo')).toContainText('Harassment or hate');
  await expect(ana.text('Ben')).toHaveCount(0);
  await ana.role('group', 'Reported member').getByRole('button', { name: 'Keep' }).click();
  await ana.role('group', 'Reported photo').getByRole('button', { name: 'Remove' }).click();
  await expect(ana.heading('Nothing to review')).toBeVisible();
  await expect.poll(seenBy).toEqual([0, 0, 0, 0]);
  expect((await people[0].memberships()).memberships).toMatchObject([{ muted: true }]);
  await ana.press('Back', 'Back');
  await expect(ana.button('Crew settings')).toHaveText('');
  await expect(ana.button(/hoto by/)).toHaveCount(0);
});

test('joining asks for notifications, and a push opens its photo or board, also from a cold start', async ({
  server,
  phoneOf,
}) => {
  const {
    crewId,
    code,
    people: [ana],
  } = await server.crew('Ana');
  const { id } = await server.person('Ben');
  const ben = await phoneOf('Ben', {
    path: `/join/${code}`,
    standIns: STILL,
    context: { viewport: { width: 1000, height: 900 } },
  });
  await Promise.all([
    ben.page.waitForResponse('**/session/device'),
    ben.press('Sign in and join', 'Continue with Google'),
  ]);
  await expect(ben.text('Notifications (granted)')).toBeVisible();
  await post(ana, crewId);
  await ana.nudge({ crewId, to: id, date: (await ana.board({ crewId })).members[1].today });
  const tap = (hasText, name) =>
    ben
      .role('list', 'Pushes sent')
      .getByRole('listitem')
      .filter({ hasText })
      .getByRole('button', { name, exact: true })
      .click();

  await tap('photo', 'Tap with the app closed');
  await expect(ben.role('img', 'Photo by Ana')).toBeVisible();
  await tap('Read', 'Tap');
  await expect(ben.heading('Bookworms')).toBeVisible();
});
