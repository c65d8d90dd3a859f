import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CLOSE_CODES, DAY_MS } from '@crews/contract';
import { expect, test } from 'vitest';
import { everythingHeard, listen } from './sockets';
import { act, outcome, say, useWorld } from './world';

const world = useWorld();

const crewOf = (size) => world.crew({ zones: Array(size).fill('UTC') });
const about = (crewId, kind, targetId, fields) =>
  act({ crewId, kind, targetId, reason: 'spam', ...fields });
const badgeOf = async (person) => Object.values((await person.memberships()).openReports);

test.each(['blocks', 'is blocked by'])(
  'no channel reaches someone who %s the sender',
  async (way) => {
    const {
      crewId,
      people: [lea, ana, ben],
      post,
      tap,
      rows,
    } = await crewOf(3);
    const [blocker, blocked] = way === 'blocks' ? [ana, ben] : [ben, ana];
    const leas = await post(lea);
    const block = act({ userId: blocked.id });
    const [hers, bystanders] = [
      await listen(world.server, ana, crewId),
      await listen(world.server, lea, crewId),
    ];
    await blocker.block(block);
    await Promise.all([world.register(ana), world.register(lea)]);

    await ben.nudge(tap(ben, { to: ana.id }));
    await ben.react(tap(ben, { to: ana.id, emoji: '🔥' }));
    await ben.reactToPhoto(tap(ben, { ...leas, emoji: '🔥' }));
    await ben.postComment(say(leas, 'From Ben'));
    const bens = await post(ben);
    await lea.postComment(say(bens, 'To Ben'));

    expect(await everythingHeard(world.server, hers, ana)).toEqual(['reload']);
    expect(await everythingHeard(world.server, bystanders, lea)).toHaveLength(5);
    expect((await world.pushes()).map(({ data }) => data.to)).toEqual([lea.id]);
    expect(await ana.board({ crewId })).toMatchObject({ reactions: [], nudges: [] });
    expect((await ana.photos({ crewId })).photos).toMatchObject([
      { userId: lea.id, reactions: [], commentCount: 0 },
    ]);
    expect(await ana.comments(leas)).toEqual({ comments: [] });
    expect(await outcome(ana.photoFile(bens))).toBe('photoNotFound');

    const flagged = async (viewer) => (await rows(viewer)).filter(({ member }) => member.blocked);
    expect(await flagged(blocker)).toMatchObject([{ member: { userId: blocked.id }, nudge: null }]);
    expect([await flagged(blocked), await blocked.blockedPeople()]).toEqual([[], { people: [] }]);
    await blocked.unblock(act({ userId: blocker.id }));
    expect((await blocker.blockedPeople()).people).toMatchObject([{ userId: blocked.id }]);
    await blocker.unblock(act({ userId: blocked.id }));
    await blocker.block(block);
    expect(await outcome(ana.photoFile(bens))).toBe('ok');
  },
);

test('someone who has left can be blocked, and a stranger cannot', async () => {
  const {
    crewId,
    people: [ana, ben],
  } = await crewOf(2);
  await ben.leaveCrew(act({ crewId }));
  const block = ({ id }) => outcome(ana.block(act({ userId: id })));
  expect([await block(ben), await block(await world.person())]).toEqual(['ok', 'memberNotFound']);
});

test("a report hides its target from the reporter at once, and the admin's verdict decides for all", async () => {
  const {
    crewId,
    people: [admin, author, reporter, other],
    post,
  } = await crewOf(4);
  const [bad, fine] = [await post(author), await post(author)];
  const rude = say(fine, 'Rude');
  await author.postComment(rude);
  await admin.block(act({ userId: author.id }));
  const [admins, others] = [
    await listen(world.server, admin),
    await listen(world.server, other, crewId),
  ];
  const sees = (person, photo) => outcome(person.photoFile(photo)).then((it) => it === 'ok');

  await reporter.report(about(crewId, 'comment', rude.commentId));
  expect((await reporter.comments(fine)).comments).toEqual([]);
  for (const { photoId } of [bad, bad, fine])
    await reporter.report(about(crewId, 'photo', photoId));
  await reporter.report(about(crewId, 'member', author.id));
  await other.report(about(crewId, 'member', author.id, { reason: 'harassment' }));
  await admins.next('reportsChanged');
  expect([await sees(reporter, bad), await sees(other, bad), await sees(admin, bad)]).toEqual([
    false,
    true,
    true,
  ]);
  const { reports } = await admin.moderationQueue({ crewId });
  expect(reports).toMatchObject([
    { kind: 'comment', text: 'Rude', person: { userId: author.id } },
    { targetId: bad.photoId, reasons: ['spam'] },
    { targetId: fine.photoId },
    { kind: 'member', reasons: ['spam', 'harassment'] },
  ]);
  expect(JSON.stringify(reports)).not.toContain(reporter.id);
  expect([await badgeOf(admin), await badgeOf(other)]).toEqual([[4], []]);

  for (const [index, verdict] of ['remove', 'remove', 'keep'].entries()) {
    await admin.settleReport(act({ crewId, ...reports[index], verdict }));
  }
  await admin.settleReport(act({ crewId, ...reports[2], verdict: 'remove' }));
  expect(await others.next('photoRemoved')).toMatchObject({ photoId: bad.photoId });
  for (const person of [admin, author, other]) expect(await sees(person, bad)).toBe(false);
  expect([await sees(other, fine), await sees(reporter, fine)]).toEqual([true, false]);
  expect([await other.comments(fine), await badgeOf(admin)]).toEqual([{ comments: [] }, [1]]);
  await admin.settleReport(act({ crewId, ...reports[3], verdict: 'remove' }));
  expect([await outcome(author.board({ crewId })), await badgeOf(admin)]).toEqual([
    'crewNotFound',
    [],
  ]);
  expect(await world.operate('reports')).toBe('None.');
});

test('the operator has the last word on the admin, and can ban and erase', async () => {
  const {
    crewId,
    people: [admin, member],
    post,
  } = await crewOf(2);
  const photo = await post(admin);
  await member.report(about(crewId, 'photo', photo.photoId));
  await member.report(about(crewId, 'member', admin.id));
  expect(await badgeOf(admin)).toEqual([1]);
  await admin.settleReport(about(crewId, 'photo', photo.photoId, { verdict: 'keep' }));

  const list = await world.operate('reports');
  expect(list).toMatch(
    /photo reported for spam in "Bookworms"[^]*ADMIN, who kept it[^]*member reported/,
  );
  const file = join(world.database.photoFolder, 'evidence.jpg');
  await world.operate('photo', parseInt(list), file);
  expect((await readFile(file)).equals(await admin.photoFile(photo))).toBe(true);
  await expect(world.operate('settle', parseInt(list), 'burn')).rejects.toThrow('Usage: settle');
  await world.operate('settle', parseInt(list), 'remove');
  expect(await outcome(admin.photoFile(photo))).toBe('photoNotFound');

  const socket = await listen(world.server, admin, crewId);
  await world.operate('ban', admin.email);
  expect(await socket.closed).toBe(CLOSE_CODES.unauthenticated);
  expect([await outcome(admin.account()), await outcome(world.signIn(admin.email))]).toEqual([
    'unauthenticated',
    'accountBanned',
  ]);
  expect((await member.board({ crewId })).crew).toMatchObject({
    adminId: member.id,
    memberCount: 1,
  });
  expect(await world.operate('reports')).toBe('None.');
  await world.operate('unban', admin.id);
  expect((await world.signIn(admin.email)).id).toBe(admin.id);
  await world.operate('erase', admin.email);
  expect(await world.dump()).not.toMatch(new RegExp(`${admin.id}|${photo.photoId}`));
  await expect(world.operate('ban', admin.id)).rejects.toThrow('no such account');
});

test('the operator can remove a reported member whom everyone else has left', async () => {
  const {
    crewId,
    people: [admin, member],
  } = await crewOf(2);
  await member.report(about(crewId, 'member', admin.id));
  await member.leaveCrew(act({ crewId }));
  await world.operate('settle', parseInt(await world.operate('reports')), 'remove');
  expect((await admin.memberships()).departures).toMatchObject([{ reason: 'removed' }]);
});

test('a crew is never left without an admin for its open report, which ends with its photo', async () => {
  const {
    crewId,
    people: [admin, earliest, heir, author],
    post,
  } = await crewOf(4);
  await earliest.report(about(crewId, 'photo', (await post(author)).photoId));
  await earliest.deleteAccount();
  await admin.leaveCrew(act({ crewId }));
  expect((await heir.moderationQueue({ crewId })).reports).toHaveLength(1);
  expect(await world.dump()).not.toContain(earliest.id);
  world.now += 7 * DAY_MS;
  expect(await badgeOf(heir)).toEqual([]);
  world.now += 83 * DAY_MS;
  await world.server.sweep();
  expect(await world.operate('reports')).toBe('None.');
});
