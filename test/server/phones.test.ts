import { signOut } from '@crews/app/src/commands/account';
import { exportBackup, restoreBackup } from '@crews/app/src/commands/backup';
import { actInCrew, joinCrew, leaveCrew } from '@crews/app/src/commands/crews';
import { archiveHabit, pauseHabits, resumeHabits } from '@crews/app/src/commands/habits';
import { markDay } from '@crews/app/src/commands/mark';
import { ACCOUNT, BOARDS, FAREWELLS } from '@crews/app/src/sync/records';
import { DAY_MS } from '@crews/contract';
import { HOLD, readBackup } from '@crews/core';
import { coffees, lived } from '@crews/core/habit.fixture';
import { afterEach, expect, test, vi } from 'vitest';
import { OFFLINE, ONLINE, syncingPhone } from './syncingPhone';
import { act, outcome, useWorld } from './world';

const world = useWorld();
const phoneOf = async (person, options) => (await syncingPhone(world, options)).signInAs(person);
const onServer = async (person, crewId) => (await person.ownDays({ crewId, cursor: 0 })).days;
const tokenOf = (phone) => JSON.parse(phone.keychain.get('session')).current.token;

function pass(days, ...phones) {
  world.now += days * DAY_MS;
  for (const { clock } of phones) clock.set(new Date(world.now).toISOString());
}

afterEach(() => vi.useRealTimers());

test('a new phone gets the crew with its days and pauses, and a backup adds the time before', async () => {
  const { crewId, code, rows } = await world.crew({ zones: ['UTC'] });
  const ben = await world.person();
  const own = lived({ days: 'FFF.', today: '2027-02-09' });
  const old = await phoneOf(ben, { habits: [own] });
  await joinCrew(old, code, own.habit.id);
  await old.mark(crewId, HOLD);
  pass(1, old);
  await pauseHabits(old.store, [own.habit.id], null);
  await old.sync();
  expect((await rows())[1]).toMatchObject({ today: { outcome: 'rest' }, nudge: null });

  const fresh = await phoneOf(ben);
  expect(await fresh.days(crewId)).toMatchObject([{ status: 'minimum', count: 2 }]);
  await restoreBackup(fresh.store, readBackup(await exportBackup(old.store)).backup);
  expect(await fresh.days(crewId)).toEqual(await old.days(crewId));
  expect(await exportBackup(old.store)).not.toContain(tokenOf(old));

  pass(2, old, fresh);
  await resumeHabits(fresh.store, [fresh.habit(crewId).id]);
  await fresh.sync();
  await old.sync();
  expect(old.habit(crewId).pauses).toMatchObject([
    { from: world.today() - 2, to: world.today() - 1 },
  ]);
  expect(await onServer(ben, crewId)).toHaveLength(1);
});

test('one account’s outbox is never sent as another’s, and an offline sign-out arrives later', async () => {
  const {
    crewId,
    people: [ana, ben],
  } = await world.crew();
  const phone = await phoneOf(ana);
  const anasToken = tokenOf(phone);
  phone.wire = OFFLINE;
  const { habitId } = await phone.mark(crewId);
  await signOut(phone);
  expect(phone.store.records(BOARDS).get().size).toBe(0);

  phone.wire = ONLINE;
  await phone.signInAs(ben);
  expect(await outcome(world.phone(anasToken).account())).toBe('unauthenticated');
  expect([
    await onServer(ana, crewId),
    await onServer(ben, crewId),
    await phone.days(crewId),
  ]).toEqual([[], [], []]);

  await markDay(phone.store, {
    habitId,
    day: world.today(),
    action: { type: 'choose', status: 'missed' },
  });
  await archiveHabit(phone.store, habitId);
  for (const person of [ana, ben, ana]) await phone.signInAs(person);
  expect(await onServer(ana, crewId)).toMatchObject([{ status: 'full' }]);
  expect([phone.habit(crewId).id, phone.store.habits.get().length]).toEqual([habitId, 2]);
});

test('neither a refused action nor a failing one holds up the rest', async () => {
  const {
    crewId,
    people: [ana, ben],
  } = await world.crew();
  const phone = await phoneOf(ben);
  const fault = { ok: false, text: async () => '{"code":"serverFault"}' };
  phone.wire = async (deliver, url) => (url.endsWith('/nudges') ? fault : deliver());
  await actInCrew(phone.store, { name: 'replaceInviteCodes', input: { crewId } });
  await actInCrew(phone.store, {
    name: 'nudge',
    input: { crewId, to: ana.id, date: world.today() },
  });
  await phone.mark(crewId);
  await phone.sync();
  expect(phone.outbox().map(({ action, refused }) => [action.name, refused])).toEqual([
    ['replaceInviteCodes', 'adminOnly'],
    ['nudge', null],
  ]);
  expect(await onServer(ben, crewId)).toHaveLength(1);
});

test.each([
  ['a break habit', { kind: 'break', goal: coffees(50) }, 'manual'],
  ['health data', {}, 'health'],
])('%s sends no count, even for a mark applied days late', async (_, habit, source) => {
  const {
    crewId,
    people: [ana],
  } = await world.crew({ habit });
  const phone = await phoneOf(ana);
  const day = world.today();
  pass(9, phone);
  phone.wire = OFFLINE;
  await markDay(phone.store, {
    habitId: phone.habit(crewId).id,
    day,
    tappedOn: day,
    source,
    action: { type: 'count', count: 33 },
  });
  expect(phone.outbox()[0].action.input.count).toBeNull();
  phone.wire = ONLINE;
  await phone.sync();
  expect(await onServer(ana, crewId)).toMatchObject([{ date: day, status: 'full', count: null }]);
  expect(await phone.days(crewId)).toMatchObject([{ count: 33, source }]);
});

test('leaving offline and joining again ends in the crew, with one habit', async () => {
  const {
    crewId,
    code,
    people: [, ben],
    rows,
  } = await world.crew();
  const phone = await phoneOf(ben);
  const { habitId } = await phone.mark(crewId);
  phone.wire = OFFLINE;
  await leaveCrew(phone.store, crewId);
  await phone.sync();
  phone.wire = ONLINE;
  await joinCrew(phone, code, habitId);
  await phone.sync();
  expect((await rows()).map(({ today }) => today.outcome)).toEqual(['open', 'full']);
  expect(phone.store.habits.get()).toMatchObject([{ id: habitId, crewId }]);
});

test('what an admin did offline is carried out before they leave', async () => {
  const {
    crewId,
    people: [ana, ben, cat],
  } = await world.crew({ zones: ['UTC', 'UTC', 'UTC'] });
  const phone = await phoneOf(ana);
  phone.wire = OFFLINE;
  await actInCrew(phone.store, { name: 'removeMember', input: { crewId, userId: ben.id } });
  await leaveCrew(phone.store, crewId);
  phone.wire = ONLINE;
  await phone.sync();
  expect((await cat.board({ crewId })).crew).toMatchObject({ adminId: cat.id, memberCount: 1 });
});

test('someone removed while signed out is told when they are back', async () => {
  const {
    crewId,
    people: [ana, ben],
  } = await world.crew();
  const phone = await phoneOf(ben);
  await signOut(phone);
  await ana.removeMember(act({ crewId, userId: ben.id }));
  await phone.signInAs(ben);
  expect(phone.store.record(FAREWELLS, crewId).get()).toEqual({
    name: 'Bookworms',
    reason: 'removed',
  });
});

test('a phone that missed a pause does not erase it with one of its own', async () => {
  const {
    crewId,
    people: [ana],
  } = await world.crew();
  const phones = [await phoneOf(ana), await phoneOf(ana)];
  phones[1].wire = OFFLINE;
  const spans = [];
  for (const phone of phones) {
    spans.push({ from: world.today(), to: world.today() + 1 });
    await pauseHabits(phone.store, [phone.habit(crewId).id], world.today() + 1);
    await phone.sync();
    pass(4, ...phones);
  }
  phones[1].wire = ONLINE;
  for (const index of [1, 0, 1]) await phones[index].sync();
  for (const phone of phones) expect(phone.habit(crewId).pauses).toMatchObject(spans);
});

test('an active member stays signed in for years, and a session that the server ended ends here', async () => {
  const phone = await phoneOf(await world.person());
  for (let quarter = 0; quarter < 8; quarter++) {
    pass(90, phone);
    await phone.sync();
  }
  await world.phone(tokenOf(phone)).signOut();
  await phone.sync();
  expect(phone.store.slot(ACCOUNT).get()).toBeNull();
});

test('a socket that is cut comes back, and the board catches up on what it missed', async () => {
  const {
    crewId,
    people: [ana, ben],
    mark,
  } = await world.crew();
  const phone = await phoneOf(ben, { live: true });
  const anasDay = () => phone.store.record(BOARDS, crewId).get().members[0].days[0]?.status;
  await mark(ana, { status: 'minimum' });
  await expect.poll(anasDay, { timeout: 20_000 }).toBe('minimum');
  await phone.sync();

  phone.sockets[0].onmessage = null;
  await mark(ana, { status: 'full' });
  phone.sockets[0].terminate();
  await expect.poll(anasDay, { timeout: 20_000 }).toBe('full');
  expect(phone.sockets).toHaveLength(2);
});

test('while the socket is down, the board is read every minute', async () => {
  const {
    crewId,
    people: [ana, ben],
    mark,
  } = await world.crew();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const phone = await syncingPhone(world, { live: true });
  phone.ports.network.openSocket = () => ({ close() {} });
  await phone.signInAs(ben);
  await mark(ana);
  const daysAfter = async (ms) => {
    vi.advanceTimersByTime(ms);
    await phone.crews.sync();
    return phone.store.record(BOARDS, crewId).get().members[0].days.length;
  };
  expect([await daysAfter(59_000), await daysAfter(1000)]).toEqual([0, 1]);
});
