import { api, DAY_MS, MINUTE_MS, Refusal } from '@crews/contract';
import pTimeout from 'p-timeout';
import type { Db } from '../../db/connection';
import { lockAccounts } from '../../db/locks';
import type { Tables } from '../../db/tables';
import type { Route } from '../../http/router';
import type { Services } from '../../services';
import { readAccount } from '../account/queries';
import { accountChanged, announce } from '../live/notices';
import { setAsideReferralDays } from './referrals';

/** Well under the app's own deadline. */
const STORE_TIMEOUT = { milliseconds: 6000 };

/** The longest subscription, and the 60 days for which Google still answers about it. */
const REPLACED_KEPT_MS = (366 + 60) * DAY_MS;

type Held = Tables['purchases'];

async function changePurchases(
  tx: Db,
  userIds: string[],
  now: number,
  write: () => Promise<unknown>,
) {
  const accounts = await lockAccounts(tx, userIds);
  const putBack = [];
  for (const { id } of accounts) putBack.push(await setAsideReferralDays(tx, id, now));
  await write();
  for (const put of putBack) await put();
  await announce(
    tx,
    accounts.map(({ id }) => accountChanged(id)),
  );
}

function isStale({ inForce, until, askedAt }: Held, now: number): boolean {
  const renewalIsDue = inForce && until !== null && until <= now;
  return now - askedAt >= (renewalIsDue ? 5 * MINUTE_MS : DAY_MS);
}

async function askAgain({ db, stores, logger }: Services, held: Held, now: number): Promise<void> {
  const { platform, reference, userId } = held;
  const store = stores[platform];
  if (!store) return;
  const update = (tx: Db, news: Partial<Held>) =>
    tx
      .updateTable('purchases')
      .set({ ...news, askedAt: now })
      .where((eb) => eb.and({ platform, reference, userId }))
      .execute();

  let news: Partial<Held> = {};
  try {
    const term = await pTimeout(store.termOf(held, now), STORE_TIMEOUT);
    news = term ? { ...term.paid, inForce: true } : { inForce: false };
  } catch (err) {
    logger.warn({ err, platform }, 'store not reached');
  }
  const isKnown = Object.entries(news).every(([name, value]) => held[name as keyof Held] === value);
  if (isKnown) return void (await update(db, {}));
  await db
    .transaction()
    .execute((tx) => changePurchases(tx, [userId], now, () => update(tx, news)));
}

/** Asks the stores about an account's purchases. One that is away leaves its last answer standing. */
export async function refreshPurchases(
  services: Services,
  userId: string,
  which: 'all' | 'stale',
): Promise<void> {
  const now = services.clock.now();
  const held = await services.db
    .selectFrom('purchases')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
  const due = held.filter((it) => which === 'all' || isStale(it, now));
  await Promise.all(due.map((it) => askAgain(services, it, now)));
}

/** Google goes on vouching for a token that a newer one has replaced. */
async function retire(tx: Db, reference: string, now: number): Promise<void> {
  await tx
    .insertInto('replacedPurchases')
    .values({ reference, expiresAt: now + REPLACED_KEPT_MS })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function purchaseRoutes(route: Route, services: Services): void {
  const { db, stores, throttle } = services;

  route(api.verifyPurchase, async ({ input, caller: { userId }, now, change }) => {
    const { platform } = input;
    const store = stores[platform];
    if (!store) throw new Refusal('methodNotOffered');
    await throttle.spend('purchasesPerAccount', userId);
    const sale = await store.saleOf(input);
    const { reference } = sale;
    const term = await pTimeout(store.termOf(sale, now), STORE_TIMEOUT).catch((cause: unknown) => {
      throw new Refusal('storeUnavailable', {}, { cause });
    });
    const replaced = db
      .selectFrom('replacedPurchases')
      .selectAll()
      .where('reference', '=', reference);
    if (!term || (await replaced.executeTakeFirst())) {
      await refreshPurchases(services, userId, 'all');
      throw new Refusal('purchaseInvalid');
    }

    const references = [reference, term.replaces ?? reference];
    const holders = await db
      .selectFrom('purchases')
      .select(['userId', 'reference'])
      .where('platform', '=', platform)
      .where('reference', 'in', references)
      .execute();
    const losers = holders.filter((it) => input.restore || it.reference !== reference);
    const accounts = [userId, ...losers.map((it) => it.userId)];

    return change(async (tx) => {
      await changePurchases(tx, accounts, now, async () => {
        await tx
          .deleteFrom('purchases')
          .where('platform', '=', platform)
          .where('reference', 'in', references)
          .where('userId', 'in', accounts)
          .execute();
        await tx
          .insertInto('purchases')
          .values({ platform, reference, userId, ...term.paid, inForce: true, askedAt: now })
          .onConflict((conflict) => conflict.doNothing())
          .returning('userId')
          .executeTakeFirstOrThrow(() => new Refusal('purchaseTaken'));
      });
      if (term.replaces) await retire(tx, term.replaces, now);
      return (await readAccount(tx, userId, now)).pro;
    }, accounts);
  });
}
