import { toIsoDate } from '@crews/core';
import { day, lived, pages } from '@crews/core/habit.fixture';
import { relay } from '@crews/dev/scripts/relay.ts';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { emailOf, expect, test } from './support/crewTest';
import { Phone } from './support/Phone';

// Someone who loses a crew or an account may have a request on its way, and the browser logs its refusal.
test.use({ expectedErrors: /status of 40[14] / });

async function completeProfile(phone) {
  await phone.role('switch', 'I accept the terms').click();
  await phone.press('Continue');
}

test('acceptance 7: an invite to a crew of 20 says that it is full, before sign-in', async ({
  server,
  phoneOf,
}) => {
  const { code } = await server.crew(...Array.from({ length: 20 }, (_, index) => `Member${index}`));
  const phone = await phoneOf('Late', { path: `/join/${code}` });
  await expect(phone.heading('Bookworms')).toBeVisible();
  await expect(phone.text(/^20 members$/)).toBeVisible();
  await expect(phone.text('This crew is full.')).toBeVisible();
  await expect(phone.button(/join/i)).toHaveCount(0);
});

test.describe('with no connection', () => {
  test.use({ expectedErrors: /net::ERR_|WebSocket connection/ });

  test('acceptance 11: a mark is pending, outlives a restart, and syncs for its own day', async ({
    server,
    boardOf,
  }) => {
    await server.dev.setClock({ now: Date.parse('2027-02-09T23:40Z') });
    const {
      crewId,
      people: [ana],
    } = await server.crew('Ana', 'Ben');
    const line = await relay(server.url);
    const ben = await boardOf('Ben', { serverUrl: line.url });
    const bensDays = async () =>
      (await ana.board({ crewId })).members[1].days.map(({ date, status }) => [
        toIsoDate(date),
        status,
      ]);

    line.setCut(true);
    await ben.page.context().setOffline(true);
    await ben.press('Mark Read done');
    await expect(ben.text('1 of 2 showed up today · Pending')).toBeVisible();
    await expect(ben.text('Offline. 1 change is saved and will be sent.')).toBeVisible();

    // A phone has the app itself without a network; a browser has to load it again.
    await ben.page.context().setOffline(false);
    await ben.restart();
    await ben.expectRow('Read', '20 of 20 pages · Bookworms · Pending, 1-day streak');
    await ben.tab('Crews');
    await expect(ben.row('Ana')).toBeVisible();
    expect(await bensDays()).toEqual([]);

    await server.dev.setClock({ now: Date.parse('2027-02-12T08:00Z') });
    await ben.setTime('2027-02-12T08:00Z');
    await ben.page.context().setOffline(true);
    line.setCut(false);
    await ben.page.context().setOffline(false);
    await expect.poll(bensDays).toEqual([['2027-02-09', 'full']]);
    await expect(ben.text(/Pending|Offline/)).toHaveCount(0);
  });

  test('sign-in says that it is unavailable, and solo use goes on', async ({ phoneOf }) => {
    const phone = await phoneOf('Ana', { path: '/crews', habits: [lived()] });
    await phone.page.context().setOffline(true);
    await phone.press('Already in a crew? Sign in');
    await expect(phone.heading('Sign-in unavailable')).toBeVisible();
    await phone.press('Close');
    await phone.tab('Today');
    await phone.press('Mark Read done');
    await phone.expectRow('Read', 'Done, 1-day streak');
  });
});

test('two people on two server processes see each other at once', async ({ server, boardOf }) => {
  const { now } = await server.dev.clock();
  const second = fork(
    new URL('support/secondServer.ts', import.meta.url),
    [server.databaseUrl, now],
    { execArgv: ['--import', 'tsx'] },
  );
  const [[serverUrl]] = await Promise.all([once(second, 'message'), server.crew('Ana', 'Ben')]);
  const [ana, ben] = await Promise.all([
    boardOf('Ana'),
    boardOf('Ben', { serverUrl, zone: 'Pacific/Honolulu' }),
  ]);
  // Ben joined on Thursday, which has not come where he is now.
  await ana.expectRow('Ben', 'Not tracked · Wednesday there');
  await ben.dev('clock.setZone', 'Asia/Tokyo');

  await ana.press('Nudge Ben');
  await expect(ben.text('Ana is waiting for you: Read')).toBeVisible();
  await expect(ana.text('Nudged')).toBeVisible();

  await ben.press(/^Your turn/);
  await ben.field('Count').fill('19');
  await ben.press('Save');
  await ana.expectRow('Ben', 'Minimum done · 1-day streak');
  await ben.press('Mark Read done');
  await expect(ben.text('Read: done')).toBeVisible();
  await ben.press('Undo');
  await expect(ben.text('You did the minimum')).toBeVisible();

  await ana.press('React to Ben');
  await ana.radio('🔥').click();
  await expect(ben.button('1 reaction for Ben')).toBeVisible();
  await ana.expectRow('Ben', 'Minimum done · 1-day streak');

  await ana.press('Crew settings', 'Edit crew');
  await ana.field('Target').fill('15');
  await ana.press('Save');
  await expect(ben.text('You did it')).toBeVisible();

  await ana.press('Remove Ben');
  await ana.answer('Remove');
  await expect(ben.text('You were removed from Bookworms.')).toBeVisible();
  await ben.tab('Today');
  await ben.expectRow('Read', '19 of 15 pages, 1-day streak');
  await ana.press('Allow Ben back');
  await expect(ana.heading('Removed')).toHaveCount(0);
  await ben.page.close();
  second.kill();
});

for (const provider of ['Google', 'Apple']) {
  test(`an invite and its reward survive a cancelled sign-in with ${provider}`, async ({
    server,
    phoneOf,
  }) => {
    const {
      code,
      people: [ana],
    } = await server.crew('Ana');
    const person = { email: emailOf('Ben'), cancels: true };
    const ben = await phoneOf('Ben', { path: `/join/${code}`, standIns: { person } });
    await ben.press('Sign in and join', `Continue with ${provider}`, 'Close');
    await expect(ben.text('An invite from Ana')).toBeVisible();

    await ben.dev('person.set', { ...person, cancels: false });
    await ben.press('Sign in and join', `Continue with ${provider}`, 'Continue');
    await expect(ben.role('alert')).toHaveText('Accept the terms to go on.');
    await expect(ben.field('Display name')).toHaveValue('Ben');
    await completeProfile(ben);
    await expect(ben.row('Ana')).toBeVisible();
    for (const rewarded of [ana, await server.person('Ben')])
      expect((await rewarded.account()).pro.grants).toHaveLength(1);
    await ben.tab('Settings');
    await expect(ben.text(/28 Jan 2027/)).toBeVisible();
  });
}

test('a crew is started from a habit and joined by its code, and no solo habit ever leaves the phone', async ({
  server,
  newPhone,
  phoneOf,
}) => {
  const secret = lived({ order: 7, name: 'Therapy homework', goal: pages(777, 1), days: 'FF.' });
  const shared = lived({ goal: pages(20, 1), days: 'FFF' });
  const ana = await newPhone();
  const traffic = [];
  ana.page.on('request', (request) => {
    if (request.url().startsWith(server.url))
      traffic.push(JSON.stringify([request.url(), request.headers(), request.postDataJSON()]));
  });
  ana.page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => traffic.push(payload)),
  );
  await ana.open({ pro: true, habits: [shared, secret], standIns: { serverUrl: server.url } });
  await ana.hold('Mark Therapy homework done');

  await ana.row('Read').click();
  await ana.press('Edit habit');
  await ana.role('switch', 'Share with a new crew').click();
  await ana.press('Save');
  await expect(ana.text('Your other habits, earlier days, notes')).toBeVisible();
  await ana.field('Crew name').fill('Page turners');
  await ana.press('Start the crew', 'Continue with email');
  await ana.field('Email').fill(' Ana@Example.com');
  await ana.press('Send a code');
  await ana.field('Code').waitFor();
  await ana.field('Code').fill((await server.dev.lastCode({ email: emailOf('Ana') })).code);
  await ana.press('Sign in');
  await ana.field('Display name').fill('Ana');
  await completeProfile(ana);
  const code = await ana.text(/^\w{5}-\w{5}$/).textContent();

  const ben = await phoneOf('Ben', {
    path: '/crews',
    habits: [lived({ name: 'Books', goal: pages(5), days: 'FFFFF.' })],
  });
  await ben.press('Join a crew');
  await ben.field('Invite code').fill(code.toLowerCase());
  await ben.press('Find the crew');
  await ben.radio('Books').click();
  await ben.press('Sign in and join', 'Continue with Google');
  await completeProfile(ben);
  await ben.expectRow('Ana', 'Done · 1-day streak');
  await ben.tab('Today');
  await ben.expectRow('Books', '0 of 20 pages · Page turners, 5-day streak');

  await ana.press('Back', /^You did it/);
  await ana.field('Note').fill('A private thought');
  await ana.press('More', 'Save');
  await ana.tab('Today');
  await ana.press('Mark Therapy homework done');
  await ana.expectRow('Therapy homework', '777 of 777 pages, 3-day streak');

  await ben.row('Books').click();
  await ben.press('Edit habit', 'Archive');
  await ben.answer('Leave crew');
  await ana.tab('Crews');
  await expect(ana.text(/^1 of 1 showed up today$/)).toBeVisible();

  const sent = traffic.join('\n');
  expect(sent).toContain('"count":21');
  for (const kept of [
    'Therapy',
    secret.habit.id,
    shared.habit.id,
    '"count":777',
    'private thought',
    '2027-01-20',
  ]) {
    expect(sent).not.toContain(kept);
  }
});

test('signing out keeps the habit markable, and deleting the account keeps it too', async ({
  server,
  boardOf,
}) => {
  const {
    crewId,
    people: [ana],
  } = await server.crew('Ana', 'Ben');
  const members = async () =>
    (await ana.board({ crewId })).members.map(({ name, days }) => [name, days.length]);
  const ben = await boardOf('Ben');
  await ben.tab('Settings');
  await expect(ben.text('ben@example.com')).toBeVisible();
  await ben.press('Sign out');
  await ben.answer('Sign out');
  await ben.tab('Today');
  await ben.press('Mark Read done');

  await ben.tab('Crews');
  await ben.press('Already in a crew? Sign in', 'Continue with Apple');
  await expect.poll(members).toEqual([
    ['Ana', 0],
    ['Ben', 1],
  ]);

  await ben.tab('Settings');
  await ben.press('Delete crew account');
  await ben.answer('Delete crew account');
  await expect.poll(members).toEqual([['Ana', 0]]);
  await ben.tab('Today');
  await ben.expectRow('Read', '20 of 20 pages, 1-day streak');
});

test('the dev panel opens a second phone, whose mark arrives on the first', async ({
  server,
  boardOf,
}) => {
  await server.dev.demoInvite();
  const { url: secondPhoneUrl } = await relay(process.env.APP_URL);
  const ana = await boardOf('Ana', {
    context: { viewport: { width: 1300, height: 900 } },
    standIns: { secondPhoneUrl },
  });
  await ana.press('Second phone');
  const sam = new Phone(ana.page.getByTitle('Second phone').contentFrame());
  await sam.text('Dev panel').click();
  await sam.field('Sign in as').fill(emailOf('Sam'));
  await sam.text('Dev panel').click();
  await sam.tab('Crews');
  await sam.press('Already in a crew? Sign in', 'Continue with Google', 'Mark Stretch done');
  await expect(ana.button(/^Sam, Done/)).toBeVisible();
});

test('a weekly challenge shows its week and its day on the board, and then its end', async ({
  server,
  boardOf,
}) => {
  const {
    crewId,
    people: [ana],
  } = await server.crew('Ana');
  const schedule = { type: 'timesPerWeek', timesPerWeek: 2, weekStart: 1 };
  const habit = {
    name: 'Read',
    kind: 'challenge',
    end: day('2027-01-23'),
    goal: { type: 'check' },
    schedule,
  };
  await ana.editCrew({ crewId, actionId: crewId, habit });
  const phone = await boardOf('Ana');
  await phone.press('Mark Read done');
  await expect(phone.text('Day 1 of 3 · 1 of 1 showed up today')).toBeVisible();
  await phone.expectRow('You', 'Done · 1 of 2 this week · Admin');

  await phone.setTime('2027-01-25T09:00Z');
  await phone.press('Challenge complete', 'Keep it as a habit', 'Save');
  await phone.tab('Today');
  await phone.press('Continue');
  await phone.expectRow('Read', 'Not yet · 0 of 2 this week, No streak yet');
});
