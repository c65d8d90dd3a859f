import { Refusal, type Account, type api, type Input } from '@crews/contract';
import type { Db } from '../../db/connection';
import { accountChanged, announce, crewChanged } from '../live/notices';
import { proOf } from '../pro/standing';

export type User = Awaited<ReturnType<typeof readUser>>;

export function readUser(db: Db, userId: string) {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new Refusal('unauthenticated'));
}

export async function readAccount(db: Db, userId: string, now: number): Promise<Account> {
  const user = await readUser(db, userId);
  return { ...user, pro: await proOf(db, user, now) };
}

/** In the order in which they are to be locked. */
export async function crewIdsOf(db: Db, userId: string): Promise<string[]> {
  const seats = await db
    .selectFrom('memberships')
    .select('crewId')
    .where('userId', '=', userId)
    .orderBy('crewId')
    .execute();
  return seats.map(({ crewId }) => crewId);
}

export async function editProfile(
  tx: Db,
  userId: string,
  { acceptTerms, ...fields }: Input<typeof api.editProfile>,
  now: number,
): Promise<void> {
  const user = await readUser(tx, userId);
  const edit = { ...fields, termsAcceptedAt: user.termsAcceptedAt ?? (acceptTerms ? now : null) };
  // The app reports its zone on each foreground, which must not set every board reloading.
  if (Object.entries(edit).every(([field, value]) => user[field as keyof User] === value)) return;
  await tx.updateTable('users').set(edit).where('id', '=', userId).execute();
  await announce(tx, [accountChanged(userId), ...(await crewIdsOf(tx, userId)).map(crewChanged)]);
}
