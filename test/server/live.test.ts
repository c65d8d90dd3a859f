import { CLOSE_CODES, SOCKET } from '@crews/contract';
import { announce, toCrew } from '@crews/server/features/live/notices';
import { expect, test } from 'vitest';
import { everythingHeard, listen, openSocket } from './sockets';
import { act, times, useWorld } from './world';

const world = useWorld();

async function roundTrip(socket) {
  socket.send({ type: 'ping' });
  await socket.next('pong');
}

test('marks, reactions, nudges and changes reach the right people on another server', async () => {
  const { crewId, code, people, tap } = await world.crew({ zones: ['UTC', 'UTC', 'UTC'] });
  const [ana, kenji, lea] = people;
  const elsewhere = await world.crew();
  const other = await world.otherServer();
  const [hers, his, leas] = await times(3, (index) => listen(other, people[index], crewId));
  const outsider = await listen(other, elsewhere.people[0], elsewhere.crewId);

  const nudge = await ana.nudge({ crewId, to: kenji.id, date: world.today() });
  expect(await his.next('nudge')).toEqual({ type: 'nudge', crewId, ...nudge });
  const day = await kenji.mark(tap(kenji));
  expect(await hers.next('mark')).toEqual({ type: 'mark', crewId, userId: kenji.id, day });
  const reaction = await ana.react(tap(ana, { to: kenji.id, emoji: '🔥' }));
  expect(await his.next('reaction')).toEqual({ type: 'reaction', crewId, ...reaction });
  await (await world.person()).joinCrew({ code });
  await hers.next('accountChanged');
  await kenji.editProfile({ timeZone: 'UTC' });
  expect(await everythingHeard(world.server, leas, lea)).toEqual([
    'mark',
    'reaction',
    'crewChanged',
  ]);

  his.send({ type: 'unsubscribe', crewId });
  await roundTrip(his);
  await everythingHeard(world.server, his, kenji);
  await ana.editProfile({ timeZone: 'Asia/Tokyo' });
  expect(await everythingHeard(world.server, leas, lea)).toEqual(['crewChanged']);
  expect(await everythingHeard(world.server, his, kenji)).toEqual([]);
  expect(await everythingHeard(world.server, outsider, elsewhere.people[0])).toEqual([]);
});

test('a burst of marks arrives whole', async () => {
  const {
    crewId,
    people: [ana, sam],
    mark,
  } = await world.crew();
  const socket = await listen(world.server, ana, crewId);
  await times(80, (index) =>
    mark(sam, { status: 'unmarked', count: 1e5 + index / 7, updatedAt: world.now + 1 }),
  );
  await expect.poll(() => socket.heard.filter(({ type }) => type === 'mark').length).toBe(80);
});

test('removal, sign-out and deletion cut open sockets off at once', async () => {
  const {
    crewId,
    people: [admin, member],
    mark,
  } = await world.crew();
  const tablet = await world.signIn(member.email);
  const other = await world.otherServer();
  const [admins, phones, tablets] = await Promise.all(
    [admin, member, tablet].map((it) => listen(other, it, crewId)),
  );
  await admin.removeMember(act({ crewId, userId: member.id }));
  await mark(admin);
  await admins.next('mark');
  expect(await phones.next('departed')).toMatchObject({ crewId, reason: 'removed' });
  expect(await everythingHeard(world.server, phones, member)).toEqual([]);

  await member.signOut();
  expect(await phones.closed).toBe(CLOSE_CODES.unauthenticated);
  await roundTrip(tablets);
  await tablet.deleteAccount();
  expect(await tablets.closed).toBe(CLOSE_CODES.unauthenticated);
});

test('the heartbeat ends access that no notice told of', async () => {
  const {
    crewId,
    people: [admin, member],
  } = await world.crew();
  const [admins, members] = await Promise.all(
    [admin, member].map((it) => listen(world.server, it, crewId)),
  );
  await world.pool.query('delete from sessions where user_id = $1', [admin.id]);
  await world.pool.query('delete from memberships where user_id = $1', [member.id]);
  await world.server.heartbeat();
  expect(await admins.closed).toBe(CLOSE_CODES.unauthenticated);
  expect(await members.next('refused')).toMatchObject({ crewId });
});

test('the heartbeat drops a dead socket and one that never says hello', async () => {
  const person = await world.person();
  const alive = await listen(world.server, person);
  const dead = await listen(world.server, person, null, { autoPong: false });
  const mute = await openSocket(world.server);
  for (let beat = 0; beat < 3; beat++) {
    await world.server.heartbeat();
    // After the first the ping has arrived, and after the second its pong has.
    await roundTrip(alive);
    await roundTrip(alive);
  }
  expect([await dead.closed, await mute.closed]).toEqual([1006, 1006]);
});

test('a server that lost its listener checks access again, then tells its sockets to reload', async () => {
  const {
    crewId,
    people: [admin, member],
    mark,
  } = await world.crew();
  const [admins, members] = await Promise.all(
    [admin, member].map((it) => listen(world.server, it, crewId)),
  );
  await world.pool.query('delete from memberships where user_id = $1', [member.id]);
  await world.pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'`,
  );
  await admins.next('reload');
  await members.next('refused');
  await mark(admin);
  await admins.next('mark');
  expect(await everythingHeard(world.server, members, member)).not.toContain('mark');
});

test('a reader that stops reading is cut off before its backlog grows', async () => {
  const {
    crewId,
    people: [person],
    mark,
  } = await world.crew();
  const notice = toCrew({ type: 'mark', crewId, userId: person.id, day: await mark(person) });
  const server = await world.otherServer();
  await listen(server, person, crewId);
  const { clients } = server.http.websocketServer;
  const [socket] = clients;
  // As when the kernel's buffers are full, which would take megabytes to bring about.
  socket._socket.cork();

  let backlog = 0;
  for (let round = 0; round < 100; round++) {
    await announce(server.db, Array(20).fill(notice));
    backlog = Math.max(backlog, socket.bufferedAmount);
  }
  await expect.poll(() => clients.size).toBe(0);
  expect(backlog).toBeLessThan(SOCKET.unreadBytes + 1000);
});

test.each([
  ['a message that is too large', 1009, ({ raw }) => raw.send('x'.repeat(SOCKET.messageBytes + 1))],
  [
    'an unknown message',
    CLOSE_CODES.invalidMessage,
    ({ raw }) => raw.send('{"type":"subscribe","crewId":7}'),
  ],
  [
    'too many messages',
    CLOSE_CODES.overLimit,
    ({ send }) => times(130, () => send({ type: 'ping' })),
  ],
  ['too many pings', CLOSE_CODES.overLimit, ({ raw }) => times(130, () => raw.ping())],
  [
    'ten newer sockets',
    CLOSE_CODES.overLimit,
    (_, person) => times(10, () => listen(world.server, person)),
  ],
])('a socket is closed for %s', async (_, code, misbehave) => {
  const person = await world.person();
  const socket = await listen(world.server, person);
  await misbehave(socket, person);
  expect(await socket.closed).toBe(code);
});
