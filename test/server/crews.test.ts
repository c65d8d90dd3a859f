import { DAY_MS } from '@crews/contract';
import { expect, test } from 'vitest';
import { act, newCrew, outcome, PAGES, READING, tally, times, useWorld } from './world';

const world = useWorld();

const preview = (code) => world.phone().previewInvite({ code });
const membershipOf = async (person) => (await person.memberships()).memberships[0];

test('starting a crew needs a profile and Pro, and a repeat starts no second one', async () => {
  const person = await world.signIn(undefined, 'Pacific/Auckland');
  const wish = newCrew();
  await person.editProfile({ name: ' Ana ', color: 'rose' });
  expect(await outcome(person.startCrew(wish))).toBe('profileIncomplete');
  expect(await person.editProfile({ acceptTerms: true })).toMatchObject({
    name: 'Ana',
    color: 'rose',
    termsAcceptedAt: world.now,
  });
  expect(await outcome(person.startCrew(wish))).toBe('proRequired');

  await world.setProUntil(person, world.now + 1);
  const [first, repeat] = await times(2, () => person.startCrew(wish));
  const today = world.today() + 1;
  expect(first).toMatchObject({
    founder: true,
    joinedOn: today,
    crew: { adminId: person.id, memberCount: 1, habit: { start: today } },
  });
  expect(repeat).toEqual(first);
  expect(await outcome((await world.person({ pro: true })).startCrew(wish))).toBe('crewIdTaken');
  expect(await outcome((await world.signIn()).joinCrew({ code: first.inviteCode }))).toBe(
    'profileIncomplete',
  );
});

test('an edit is dated for all members, and a late repeat of it changes nothing', async () => {
  const {
    crewId,
    people: [admin, member],
    mark,
  } = await world.crew();
  const tuesday = world.today();
  await mark(member);
  world.now += 2 * DAY_MS;
  const goal = { ...PAGES, target: 30 };
  const schedule = { type: 'timesPerWeek', timesPerWeek: 3, weekStart: 7 };
  const edit = act({
    crewId,
    name: 'Early',
    habit: { ...READING, name: 'Novels', goal, schedule },
  });
  await admin.editCrew(edit);
  await admin.editCrew(act({ crewId, name: 'Late', color: 'sky' }));
  await admin.editCrew(edit);

  expect((await membershipOf(member)).crew).toMatchObject({
    name: 'Late',
    color: 'sky',
    habit: {
      name: 'Novels',
      goals: [
        { from: tuesday, rule: PAGES },
        { from: tuesday + 2, rule: goal },
      ],
      schedules: [
        { from: tuesday, rule: { type: 'daily' } },
        { from: tuesday + 6, rule: { ...schedule, weekStart: 1 } },
      ],
    },
  });
  const inverted = { ...READING, kind: 'break', goal: { type: 'stop' } };
  expect(await outcome(admin.editCrew(act({ crewId, habit: inverted })))).toBe('kindFixed');
});

test('a new schedule makes no day due that has already ended for a member', async () => {
  world.at('2027-02-10T20:00Z');
  const habit = { schedule: { type: 'weekdays', weekdays: [1] } };
  const {
    crewId,
    people: [admin],
    rows,
  } = await world.crew({ zones: ['America/Los_Angeles', 'Asia/Tokyo'], habit });
  world.now += DAY_MS;
  await admin.editCrew(act({ crewId, habit: READING }));
  expect((await rows())[1].lastSeven.slice(-2).map((day) => day.outcome)).toEqual([
    'unscheduled',
    'open',
  ]);
});

test('someone whose week has its number is not offered a nudge', async () => {
  const habit = { schedule: { type: 'timesPerWeek', timesPerWeek: 1, weekStart: 1 } };
  const {
    people: [, member],
    mark,
    rows,
  } = await world.crew({ habit });
  await mark(member);
  world.now += DAY_MS;
  expect((await rows())[1]).toMatchObject({ today: { outcome: 'open' }, nudge: null });
});

test('a finished challenge takes no marks, members or edits, and frees its place in the plan', async () => {
  const end = world.today() + 20;
  const habit = { ...READING, kind: 'challenge', end };
  const {
    crewId,
    code,
    people: [admin],
    mark,
  } = await world.crew({ habit });
  world.now += 21 * DAY_MS;
  expect([await outcome(mark(admin, { date: end })), await outcome(mark(admin))]).toEqual([
    'ok',
    'dayClosed',
  ]);
  expect(await outcome((await world.person()).joinCrew({ code }))).toBe('challengeOver');
  expect(await outcome(admin.startCrew(newCrew()))).toBe('crewLimit');

  world.now += DAY_MS;
  expect((await preview(code)).closed).toBe('challengeOver');
  expect(await outcome(admin.editCrew(act({ crewId, habit: { ...habit, end: end + 9 } })))).toBe(
    'challengeOver',
  );
  await expect(admin.startCrew(newCrew(habit))).rejects.toMatchObject({
    details: { fields: [{ path: 'habit.end', problem: 'endInPast' }] },
  });
  expect(await outcome(admin.startCrew(newCrew()))).toBe('ok');
});

test('each member has an invite code that can be typed, until the admin replaces them all', async () => {
  const {
    crewId,
    code,
    people: [admin, member],
  } = await world.crew();
  const { inviteCode } = await membershipOf(member);
  const typed = ` ${inviteCode.slice(0, 5)}-${inviteCode.slice(5)}`
    .toLowerCase()
    .replace(/0/g, 'o')
    .replace(/1/g, 'l');
  expect(await preview(typed)).toMatchObject({
    inviterName: 'Member 1',
    closed: null,
    crew: { name: 'Bookworms', memberCount: 2 },
  });
  expect(JSON.stringify(await preview(code))).not.toContain(admin.id);

  const replace = act({ crewId });
  const replaced = await admin.replaceInviteCodes(replace);
  expect(await admin.replaceInviteCodes(replace)).toEqual(replaced);
  const codes = [code, inviteCode, replaced.inviteCode, (await membershipOf(member)).inviteCode];
  expect(await times(4, (index) => outcome(preview(codes[index])))).toEqual([
    'inviteNotFound',
    'inviteNotFound',
    'ok',
    'ok',
  ]);
});

test('wrong invite codes are limited, and right ones are not', async () => {
  const {
    code,
    people: [, phone],
  } = await world.crew();
  for (let count = 0; count < 31; count++) await phone.previewInvite({ code });
  const guess = (index) => phone[index % 2 ? 'joinCrew' : 'previewInvite']({ code: 'AAAAAAAAAA' });
  expect(tally(await times(33, (index) => outcome(guess(index))))).toEqual({
    inviteNotFound: 30,
    rateLimited: 3,
  });
  await expect(phone.previewInvite({ code })).rejects.toMatchObject({
    details: { retryAfterMs: 3_600_000 },
  });
});

test('a crew of 20 is full before sign-in; after a retried leave, one of those who race gets in', async () => {
  const { crewId, code, people, rows } = await world.crew({ zones: Array(20).fill('UTC') });
  expect((await preview(code)).closed).toBe('crewFull');
  const leave = act({ crewId });
  await people[5].leaveCrew(leave);
  await people[5].leaveCrew(leave);
  expect(await preview(code)).toMatchObject({ closed: null, crew: { memberCount: 19 } });

  // By different members' codes, so that only the crew's own lock stands between them.
  const racers = await times(4, async (index) => [
    await world.person(),
    (await membershipOf(people[index])).inviteCode,
  ]);
  const joins = await Promise.all(
    racers.map(([person, code]) => outcome(person.joinCrew({ code }))),
  );
  expect(tally(joins)).toEqual({ ok: 1, crewFull: 3 });
  expect([(await preview(code)).crew.memberCount, (await rows()).length]).toEqual([20, 20]);
});

test('a removed member learns of it, and cannot rejoin until the admin allows it', async () => {
  const {
    crewId,
    code,
    people: [admin, member],
  } = await world.crew();
  const removal = act({ crewId, userId: member.id });
  await admin.removeMember(removal);
  expect(await member.memberships()).toEqual({
    memberships: [],
    departures: [{ crewId, reason: 'removed', at: world.now }],
    openReports: {},
  });
  expect(await outcome(member.joinCrew({ code }))).toBe('removedFromCrew');
  expect(await admin.removedMembers({ crewId })).toMatchObject({
    people: [{ userId: member.id, name: 'Member 1' }],
  });

  await admin.allowBack(act({ crewId, userId: member.id }));
  await member.joinCrew({ code });
  await admin.removeMember(removal);
  expect(await member.memberships()).toMatchObject({
    memberships: [{ crew: { id: crewId } }],
    departures: [],
  });
  expect(await outcome(admin.removeMember(act({ crewId, userId: admin.id })))).toBe(
    'invalidRequest',
  );
});

test('leaving just before does not dodge a removal, and a stranger cannot be listed by one', async () => {
  const {
    crewId,
    people: [admin, member],
  } = await world.crew();
  await member.leaveCrew(act({ crewId }));
  for (const { id } of [member, await world.person()]) {
    await admin.removeMember(act({ crewId, userId: id }));
  }
  expect(await admin.removedMembers({ crewId })).toMatchObject({ people: [{ userId: member.id }] });
});

test('the longest-standing member succeeds the admin, and the last one out deletes the crew', async () => {
  const {
    crewId,
    people: [admin, earliest, second, third],
  } = await world.crew({ zones: Array(4).fill('UTC') });
  await earliest.deleteAccount();
  await admin.leaveCrew(act({ crewId }));
  expect((await membershipOf(third)).crew.adminId).toBe(second.id);
  await second.deleteAccount();
  world.now += 30 * DAY_MS;
  expect(await outcome(third.editCrew(act({ crewId, name: 'Mine' }))), 'without Pro').toBe('ok');
  await third.leaveCrew(act({ crewId }));
  expect(await world.dump()).not.toContain(`crews(${crewId}`);
});

test('everyone going at once leaves the one who stays as admin', async () => {
  const {
    crewId,
    people: [admin, ...members],
  } = await world.crew({ zones: Array(7).fill('UTC') });
  const stays = members.pop();
  await Promise.all(
    [admin, ...members].map((it, index) =>
      index % 2 ? it.leaveCrew(act({ crewId })) : it.deleteAccount(),
    ),
  );
  expect((await membershipOf(stays)).crew).toMatchObject({ adminId: stays.id, memberCount: 1 });
});

test('a deleted account leaves no row behind, and neither does a deleted crew in time', async () => {
  const { crewId, people, tap } = await world.crew({ zones: ['UTC', 'UTC', 'UTC'] });
  const [admin, leaver, member] = people;
  for (const [from, to] of [
    [leaver, member],
    [member, leaver],
  ]) {
    const action = () => tap(from, { to: to.id, emoji: '🎉', updatedAt: world.now + 1 });
    await from.nudge(action());
    await from.react(action());
    await to.mark(action());
  }
  await leaver.deleteAccount();
  expect(await world.dump()).not.toMatch(new RegExp(`${leaver.id}|${leaver.email}`));
  expect((await world.signIn(leaver.email)).id).not.toBe(leaver.id);

  await admin.deleteCrew({ crewId });
  expect(await member.memberships()).toMatchObject({
    memberships: [],
    departures: [{ reason: 'deleted' }],
  });
  world.now += 400 * DAY_MS;
  await world.server.sweep();
  expect(await world.dump()).not.toMatch(
    new RegExp(`${crewId}|^(sessions|actions|throttles|referral_grants)`, 'm'),
  );
});
