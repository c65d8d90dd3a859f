import { DAY_MS } from '@crews/contract';
import type { Server } from '@crews/server/createServer';
import { accountChanged, announce } from '@crews/server/features/live/notices';
import { accountFor, emailProof } from '@crews/server/features/signIn/identities';
import type { FakeAuth } from '../fakeAuth';
import { seedDemoCrew } from './demoCrew';
import { devApi } from './devApi';
import type { Mailbox, MovableClock, PushLog, TrustingStore } from './standIns';

interface StandIns {
  auth: FakeAuth;
  mailbox: Mailbox;
  clock: MovableClock;
  pushLog: PushLog;
  store: TrustingStore;
}

export function addDevRoutes(
  { route, db, services, sweep }: Server,
  { auth, mailbox, clock, pushLog, store }: StandIns,
): void {
  const setProUntil = (email: string, proUntil: number) =>
    db.transaction().execute(async (tx) => {
      const userId = await accountFor(tx, emailProof(email), { timeZone: 'UTC', language: 'en' });
      await tx.updateTable('users').set({ proUntil }).where('id', '=', userId).execute();
      const purchases = tx.deleteFrom('purchases').where('userId', '=', userId);
      for (const { reference } of await purchases.returningAll().execute()) store.end(reference);
      await announce(tx, [accountChanged(userId)]);
      return {};
    });

  route(devApi.identityToken, async ({ input: { provider, email, nonce } }) => ({
    identityToken: await auth.mint(provider, email, { nonce }),
    authorizationCode: 'dev',
  }));
  route(devApi.lastCode, async ({ input }) => ({ code: mailbox.lastCode(input.email) }));
  route(devApi.grantPro, ({ input: { email, days = 365 }, now }) =>
    setProUntil(email, now + days * DAY_MS),
  );
  route(devApi.endPro, ({ input, now }) => setProUntil(input.email, now));
  route(devApi.clock, async ({ now }) => ({ now }));
  route(devApi.setClock, async ({ input }) => {
    clock.set(input.now);
    return { now: clock.now() };
  });
  route(devApi.demoInvite, async () => ({ code: await seedDemoCrew(services) }));
  route(devApi.pushes, async () => ({ pushes: pushLog.sent }));
  route(devApi.runHourlyJob, async () => {
    await sweep();
    return {};
  });
}
