import { DAY_MS } from '@crews/contract';
import { expect, test } from 'vitest';
import { act, newCrew, outcome, tally, times, useWorld } from './world';

const world = useWorld();

const WEEK = 7 * DAY_MS;
const proOf = async (person) => (await person.account()).pro;
const emptyCrews = (count) => times(count, () => world.crew({ zones: ['UTC'] }));

test('a first join gives a week to the joiner and to whoever sent the code, once', async () => {
  const {
    crewId,
    people: [admin, inviter],
  } = await world.crew();
  const code = (await inviter.memberships()).memberships[0].inviteCode;
  const friend = await world.person();
  const [{ pro }] = await times(2, () => friend.joinCrew({ code }));
  await friend.leaveCrew(act({ crewId }));
  await friend.joinCrew({ code });

  expect(pro).toEqual({
    plan: 'pro',
    until: world.now + WEEK,
    purchase: null,
    referralUntil: world.now + WEEK,
    grants: [world.now],
    grantsLeft: 3,
  });
  expect(await proOf(friend)).toEqual(pro);
  expect(await proOf(inviter), 'added to their own first week').toMatchObject({
    until: world.now + 2 * WEEK,
    grantsLeft: 2,
  });
  expect((await proOf(admin)).grantsLeft).toBe(3);
  world.now += WEEK;
  expect((await proOf(friend)).plan).toBe('free');
});

test('friends joining at once give no fifth grant, until a year has passed', async () => {
  const {
    code,
    people: [inviter],
  } = await world.crew({ zones: ['UTC'] });
  await world.setProUntil(inviter, world.now - WEEK);
  const friends = await times(7, () => world.person());
  const joins = await Promise.all(friends.map((friend) => friend.joinCrew({ code })));
  expect(tally(joins.map(({ pro }) => pro.plan))).toEqual({ pro: 7 });
  expect(await proOf(inviter)).toMatchObject({ until: world.now + 4 * WEEK, grantsLeft: 0 });

  for (const [days, plan] of [
    [364, 'free'],
    [1, 'pro'],
  ]) {
    world.now += days * DAY_MS;
    await (await world.person()).joinCrew({ code });
    expect((await proOf(await world.signIn(inviter.email))).plan).toBe(plan);
  }
});

test('free is one crew and Pro is two joined and one started, however the requests race', async () => {
  const [first, ...crews] = await emptyCrews(5);
  const person = await world.person();
  await person.joinCrew(first);
  await person.leaveCrew(act(first));
  world.now += WEEK;
  const joinAll = async () =>
    tally(await Promise.all(crews.map((crew) => outcome(person.joinCrew(crew)))));
  expect(await joinAll()).toEqual({ ok: 1, proRequired: 3 });

  await world.setProUntil(person, world.now + WEEK);
  expect(await joinAll()).toEqual({ ok: 2, crewLimit: 2 });
  expect(tally(await times(3, () => outcome(person.startCrew(newCrew()))))).toEqual({
    ok: 1,
    crewLimit: 2,
  });
});

test('after a lapse only starting and joining are gated', async () => {
  const [own, other] = await emptyCrews(2);
  const [founder] = own.people;
  await world.setProUntil(founder, world.now);
  expect(await outcome(own.mark(founder))).toBe('ok');
  expect(await outcome(founder.replaceInviteCodes(act(own)))).toBe('ok');
  expect(await outcome(founder.joinCrew(other))).toBe('proRequired');
});

test("two admins joining each other's crews at once both get in", async () => {
  const [a, b] = await emptyCrews(2);
  await Promise.all([a.people[0].joinCrew(b), b.people[0].joinCrew(a)]);
  expect([(await proOf(a.people[0])).grantsLeft, (await proOf(b.people[0])).grantsLeft]).toEqual([
    2, 2,
  ]);
});
