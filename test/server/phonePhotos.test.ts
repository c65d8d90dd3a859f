import { signOut } from '@crews/app/src/commands/account';
import { exportBackup } from '@crews/app/src/commands/backup';
import { actInCrew, leaveCrew } from '@crews/app/src/commands/crews';
import { undoMark } from '@crews/app/src/commands/mark';
import { markSeen } from '@crews/app/src/photos/shown';
import { ACCOUNT, BLOCKED, PHOTOS, REPORTS, UNSENT_PHOTOS } from '@crews/app/src/sync/records';
import { DAY_MS } from '@crews/contract';
import { expect, test } from 'vitest';
import { photoPhone } from './photoPhone';
import { JPEG } from './pictures';
import { OFFLINE, ONLINE } from './syncingPhone';
import { act, say, useWorld } from './world';

const world = useWorld();
const THREE = { zones: ['UTC', 'UTC', 'UTC'] };
const phoneOf = async (person, options) => (await photoPhone(world, options)).signInAs(person);
const isUpload = (url) => url.includes('/days/') && url.includes('/photos/');
const does = (phone, name, input) => actInCrew(phone.store, { name, input });
const personOf = ({ id }) => ({ crewId: null, userId: id, name: 'Someone', color: 'teal' });
const unsentOn = (phone) => [...phone.store.records(UNSENT_PHOTOS).get()];

async function ownersOf(deviceToken) {
  const { rows } = await world.pool.query(
    'select user_id from devices join sessions on sessions.id = session_id where device_token = $1',
    [deviceToken],
  );
  return rows.map((row) => row.user_id);
}
const registered = (phone, { id }) => expect.poll(() => ownersOf(phone.token.get())).toEqual([id]);

/** The board and the Story, the widget and the cache folder hold these photos and no others. */
async function expectOnly(phone, ...posts) {
  const widget = await phone.wake();
  const places = [
    phone.photos.shown.get().map(({ id }) => id),
    widget.photos?.map(({ thumbnail }) => thumbnail.id) ?? [],
    [...new Set(Array.from(phone.cached.keys(), (name) => name.slice(0, 36)))],
  ];
  const ids = posts.map(({ photoId }) => photoId).sort();
  expect(places.map((place) => place.sort())).toEqual([ids, ids, ids]);
}

test('an unsent photo outlives a restart, keeps its day, and is posted once despite lost answers', async () => {
  const {
    crewId,
    people: [ana],
  } = await world.crew();
  const date = world.today();
  let phone = await phoneOf(ana);
  phone.wire = OFFLINE;
  await phone.photos.uploads.post(crewId, date, JPEG);
  await phone.wake();

  phone = await phone.restart();
  world.now += 2 * DAY_MS;
  phone.wire = (deliver) => deliver().then(OFFLINE);
  await phone.wake();
  expect(unsentOn(phone)).toHaveLength(1);
  phone.wire = ONLINE;
  await phone.photos.uploads.resume();
  await phone.wake();
  expect((await ana.photos({ crewId })).photos).toMatchObject([{ date }]);
  expect([unsentOn(phone), phone.unsent.size]).toEqual([[], 0]);
});

test('a refused photo waits for its author, and a discarded one goes even if it had arrived', async () => {
  const {
    crewId,
    people: [ana],
  } = await world.crew();
  const phone = await phoneOf(ana);
  const { uploads } = phone.photos;
  await uploads.post(crewId, world.today(), JPEG.subarray(0, 40));
  await uploads.resume();
  phone.wire = (deliver) => deliver().then(OFFLINE);
  await uploads.post(crewId, world.today(), JPEG);
  await uploads.resume();
  expect(unsentOn(phone).map(([, { refused }]) => refused)).toEqual(['photoInvalid', null]);
  expect((await ana.photos({ crewId })).photos).toHaveLength(1);

  for (const unsent of unsentOn(phone)) await uploads.discard(...unsent);
  phone.wire = ONLINE;
  await expectOnly(phone);
  expect([(await ana.photos({ crewId })).photos, phone.unsent.size]).toEqual([[], 0]);
});

test('a photo is never sent as another account, nor does its late answer sign that one out', async () => {
  const {
    crewId,
    people: [ana, ben],
  } = await world.crew();
  const authors = async () => (await ben.photos({ crewId })).photos.map(({ userId }) => userId);
  const phone = await phoneOf(ana);
  let answer;
  const late = new Promise((resolve) => (answer = resolve));
  phone.wire = (deliver, url) => (isUpload(url) ? deliver().finally(() => late) : deliver());
  await phone.photos.uploads.post(crewId, world.today(), JPEG);
  await phone.photos.uploads.post(crewId, world.today(), JPEG);
  const tried = phone.photos.uploads.resume();
  await expect.poll(authors).toEqual([ana.id]);

  await signOut(phone);
  await phone.signInAs(ben);
  answer();
  await tried;
  await phone.wake();
  expect([await authors(), phone.store.slot(ACCOUNT).get().id]).toEqual([[ana.id], ben.id]);

  await phone.signInAs(ana);
  await phone.wake();
  expect(await authors()).toEqual([ana.id, ana.id]);
});

test('photos leave the board, the widget and the cache when hidden, and offline when reported, blocked, deleted or expired', async () => {
  const {
    crewId,
    post,
    people: [ana, ben, cat],
  } = await world.crew(THREE);
  const old = await post(ana);
  world.now += DAY_MS;
  const [hidden, reported, kept, cats] = await Promise.all(
    [ana, ana, ana, cat].map((it) => post(it)),
  );
  const phone = await phoneOf(ben);
  for (const photo of phone.photos.shown.get()) await phone.photos.cache.load(photo, 'full');
  await expectOnly(phone, old, hidden, reported, kept, cats);

  const target = ({ photoId }) => ({ crewId, kind: 'photo', targetId: photoId, reason: 'spam' });
  await cat.report(act(target(hidden)));
  await ana.settleReport(act({ ...target(hidden), verdict: 'remove' }));
  const own = await post(ben);
  await expectOnly(phone, old, reported, kept, cats, own);

  phone.wire = OFFLINE;
  await does(phone, 'report', target(reported));
  await does(phone, 'block', personOf(cat));
  await does(phone, 'deletePhoto', own);
  await expectOnly(phone, old, kept);

  for (const photo of phone.photos.shown.get()) await markSeen(phone.store, photo);
  expect(await exportBackup(phone.store)).toContain(old.photoId);
  world.now += 6 * DAY_MS;
  phone.clock.set(new Date(world.now).toISOString());
  await expectOnly(phone, kept);
  const stored =
    (await exportBackup(phone.store)) + JSON.stringify(phone.store.record(PHOTOS, crewId).get());
  expect(stored).not.toContain(old.photoId);

  // The actions arrive but the list cannot be read, and nothing comes back meanwhile.
  phone.wire = (deliver, url) => (url.endsWith('/board') ? OFFLINE() : deliver());
  await expectOnly(phone, kept);
  expect(phone.outbox()).toEqual([]);

  phone.wire = OFFLINE;
  await does(phone, 'report', target(kept));
  await leaveCrew(phone.store, crewId);
  phone.wire = ONLINE;
  await expectOnly(phone);
  expect((await ana.moderationQueue({ crewId })).reports).toHaveLength(2);
});

test.each([
  ['leaving', (phone, crewId) => leaveCrew(phone.store, crewId)],
  ['signing out', signOut],
])(
  '%s offline empties the widget and the cache, a download under way included',
  async (_, quit) => {
    const {
      crewId,
      post,
      people: [ana, ben],
    } = await world.crew();
    const posted = await post(ana);
    const phone = await phoneOf(ben);
    await expectOnly(phone, posted);
    phone.wire = async (deliver) => {
      phone.wire = OFFLINE;
      return deliver().finally(() => quit(phone, crewId).then(phone.wake));
    };
    await phone.photos.cache.load(phone.photos.shown.get()[0], 'full');
    expect(phone.cached.size).toBe(0);
    expect(await phone.wake()).toMatchObject({ type: 'notice', action: 'Join a crew' });
  },
);

test('photos, comments and reactions arrive live, and a block misses no channel', async () => {
  const {
    crewId,
    post,
    people: [ana, ben, cat],
  } = await world.crew(THREE);
  const cats = await post(cat);
  const [anas, bens] = [await phoneOf(ana, { live: true }), await phoneOf(ben, { live: true })];
  await registered(anas, ana);
  const tracesOf = ({ id }, phone) =>
    phone.photos.shown
      .get()
      .flatMap((photo) => [photo, ...photo.reactions, ...(photo.comments ?? [])])
      .filter(({ userId, from }) => (userId ?? from) === id).length;
  async function showUp(person, phone) {
    await post(person);
    await does(phone, 'postComment', say(cats, 'Well done'));
    await does(phone, 'reactToPhoto', { ...cats, emoji: '🔥', updatedAt: ++world.now });
    await phone.sync();
  }
  await showUp(ana, anas);
  await showUp(ben, bens);
  await expect.poll(() => [tracesOf(ben, anas), tracesOf(ana, bens)]).toEqual([3, 3]);
  expect(await world.pushes()).toContainEqual(
    expect.objectContaining({ data: expect.objectContaining({ to: ana.id }) }),
  );

  await does(anas, 'block', personOf(ben));
  expect(tracesOf(ben, anas)).toBe(0);
  await expect.poll(() => tracesOf(ana, bens)).toBe(0);
  await does(bens, 'nudge', { crewId, to: ana.id, date: world.today() });
  await showUp(ben, bens);
  const onWidget = async (phone) => (await phone.wake()).photos.map(({ author }) => author).sort();
  expect(await onWidget(anas)).toEqual(['Member 0', 'Member 2']);
  expect(await onWidget(bens)).toEqual(['Member 1', 'Member 1', 'Member 2']);
  expect([tracesOf(ben, anas), anas.cue.get(), await world.pushes()]).toEqual([0, null, []]);
  expect((await phoneOf(ana)).store.slot(BLOCKED).get()).toMatchObject([{ name: 'Member 1' }]);

  await does(anas, 'unblock', personOf(ben));
  await expect.poll(() => tracesOf(ben, anas)).toBe(5);
});

test('of opposite actions made offline, the last one stands', async () => {
  const {
    crewId,
    post,
    people: [ana, ben, cat],
  } = await world.crew(THREE);
  const photo = await post(ben);
  await cat.report(act({ crewId, kind: 'member', targetId: ben.id, reason: 'other' }));
  const phone = await phoneOf(ana);
  expect(phone.store.record(REPORTS, crewId).get()).toHaveLength(1);
  const regretted = say(photo, 'Hm');
  phone.wire = OFFLINE;
  for (const name of ['unblock', 'block', 'unblock']) await does(phone, name, personOf(ben));
  for (const name of ['postComment', 'deleteComment']) await does(phone, name, regretted);
  for (const muted of [true, false, true]) await does(phone, 'muteCrew', { crewId, muted });
  await does(phone, 'postComment', say(photo, 'Lovely'));
  await does(phone, 'settleReport', { crewId, kind: 'member', targetId: ben.id, verdict: 'keep' });
  const comments = [{ text: 'Lovely' }];
  expect(phone.photos.shown.get()).toMatchObject([{ commentCount: 1, comments }]);

  phone.wire = ONLINE;
  await phone.sync();
  expect([phone.outbox(), await ana.comments(photo)]).toMatchObject([[], { comments }]);
  const { memberships, openReports } = await ana.memberships();
  expect([memberships[0].muted, openReports]).toEqual([true, {}]);
});

test('Undo of a stray tap reaches the widget and the crew', async () => {
  const {
    crewId,
    rows,
    people: [ana],
  } = await world.crew();
  const phone = await phoneOf(ana);
  const shown = async () => [(await phone.wake()).members[0].state, (await rows())[0].today.count];
  await phone.mark(crewId, { type: 'count', count: 19 });
  const stray = await phone.mark(crewId);
  world.now += 1000;
  expect(await shown()).toEqual(['Done', 20]);
  phone.wire = OFFLINE;
  await undoMark(phone.store, stray);
  expect(await shown()).toEqual(['Minimum done', 20]);
  phone.wire = ONLINE;
  expect(await shown()).toEqual(['Minimum done', 19]);
});

test('pushes follow the token, and end with a sign-out that was made offline', async () => {
  const {
    crewId,
    people: [ana, ben, cat],
  } = await world.crew(THREE);
  const phone = await phoneOf(ana);
  await registered(phone, ana);
  phone.token.set('a-new-token');
  await registered(phone, ana);

  const forAna = { id: 'late', at: 1, data: { type: 'nudge', crewId, to: ana.id } };
  phone.wire = OFFLINE;
  await signOut(phone);
  phone.centre.show(forAna);
  await phone.wake();
  expect([phone.token.get(), phone.centre.get().shown]).toEqual([null, []]);

  // iOS gives the same token again.
  phone.token.set('a-new-token');
  phone.wire = ONLINE;
  await phone.signInAs(ben);
  await registered(phone, ben);
  await cat.nudge({ crewId, to: ana.id, date: world.today() });
  await phone.centre.tap(forAna);
  expect([await world.pushes(), phone.showsInForeground(forAna.data), phone.cue.get()]).toEqual([
    [],
    false,
    null,
  ]);
});

test('pushes end when the server no longer takes the session’s token', async () => {
  const ana = await world.person();
  const phone = await phoneOf(ana);
  await registered(phone, ana);
  const deviceToken = phone.token.get();
  phone.keychain.set('session', phone.keychain.get('session').replace('"token":"', '"token":"x'));
  await phone.sync();
  expect(await ownersOf(deviceToken)).toEqual([]);
});

test('a nudge alerts once in the foreground, and a tap opens its board once from a cold start', async () => {
  const {
    crewId,
    people: [ana, ben],
  } = await world.crew();
  let phone = await phoneOf(ben, { live: true });
  await registered(phone, ben);
  await expect.poll(phone.crews.isLive).toBe(true);
  await ana.nudge({ crewId, to: ben.id, date: world.today() });
  const [{ data }] = await world.pushes();
  await expect.poll(phone.cue.get).toEqual({ toast: { text: 'Member 0 nudged you' } });
  expect([data, { type: 'reminder' }].map(phone.showsInForeground)).toEqual([false, true]);

  for (const params of [{ screen: 'Crews', params: { crewId } }, undefined]) {
    phone.centre.tapWhileClosed({ id: 'nudge', at: 1, data });
    phone = await phone.restart();
    expect(phone.cue.get()?.open.params).toEqual(params);
  }
  expect(phone.showsInForeground(data), 'with no socket').toBe(true);
});
