import { readdirSync, readFileSync } from 'node:fs';
import { boardRows, DAY_MS } from '@crews/contract';
import { createPool } from '@crews/server/db/connection';
import { operate } from '@crews/server/operator/commands';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from './database';
import { act, LOCALE, useWorld } from './world';

const world = useWorld();

const FIXTURES = new URL('fixtures/', import.meta.url);
const read = (file) => readFileSync(new URL(file, FIXTURES), 'utf8');

async function serverOn(dump) {
  const database = await createTestDatabase();
  // A dump changes its connection's settings, so it gets one of its own.
  const [restoring, pool] = [createPool(database.url, 1, 60), createPool(database.url, 3)];
  onTestFinished(() => pool.end().then(database.drop));
  await restoring.query(dump).finally(() => restoring.end());
  return world.otherServer({ pool });
}

test.each(readdirSync(FIXTURES).filter((file) => file.endsWith('.sql')))(
  'the dump %s is restored and migrated, and its people carry on',
  async (file) => {
    // What phones held when it was made.
    const { at, token, emailCode } = JSON.parse(read(file.replace('.sql', '.json')));
    world.at(at);
    const server = await serverOn(read(file));
    const ana = world.phone(token, server);

    const [{ crew, inviteCode, cursor }] = (await ana.memberships()).memberships;
    const crewId = crew.id;
    const board = await ana.board({ crewId });
    expect(boardRows(board, crew.adminId, world.now)).toMatchObject([
      { member: { name: 'Ana' }, streak: { current: 20 }, today: { reactions: [{ emoji: '🔥' }] } },
      { member: { name: '健二' }, streak: { current: 17 }, nudge: 'sent' },
    ]);
    const [photo] = (await ana.photos({ crewId })).photos;
    expect(photo).toMatchObject({ commentCount: 1, reactions: [{ emoji: '👏' }] });
    expect((await ana.moderationQueue({ crewId })).reports).toMatchObject([{ text: "It's fine" }]);
    const lea = { people: [{ name: 'Lea' }] };
    expect([await ana.blockedPeople(), await ana.removedMembers({ crewId })]).toMatchObject([
      lea,
      lea,
    ]);
    expect((await ana.account()).pro).toMatchObject({ purchase: { renews: true }, grantsLeft: 2 });
    expect(await operate(server.services, ['crashes'])).toContain('    at draw (bundle:1:5)');
    await expect.poll(() => world.push.sent).toMatchObject([{ data: { type: 'nudge', crewId } }]);
    world.push.sent.length = 0;

    const rest = { date: world.today(), status: 'rest', count: null, updatedAt: ++world.now };
    const day = await ana.mark(act({ crewId, ...rest }));
    expect((await ana.ownDays({ crewId, cursor })).days).toEqual([day]);
    const { session } = await world
      .phone(null, server)
      .signInWithEmail({ ...LOCALE, ...emailCode });
    const newcomer = world.phone(session.token, server);
    await newcomer.editProfile({ name: 'Sam', acceptTerms: true });
    expect((await newcomer.joinCrew({ code: inviteCode })).membership.crew.memberCount).toBe(3);

    await ana.deleteAccount();
    world.now += 8 * DAY_MS;
    await server.sweep();
    expect((await newcomer.board({ crewId })).members).toMatchObject([
      { name: '健二' },
      { name: 'Sam' },
    ]);
  },
);
