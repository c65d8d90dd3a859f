import { idSchema } from '@crews/contract';
import type { Db } from '../db/connection';
import { eraseAccount, leaveEveryCrew } from '../features/account/deletion';
import { announce } from '../features/live/notices';
import { deleteLooseFiles, type Keeping } from '../features/photos/files';

async function changeAccount(
  keeping: Keeping,
  idOrEmail: string,
  work: (tx: Db, userId: string, now: number) => Promise<unknown>,
): Promise<void> {
  await keeping.db.transaction().execute(async (tx) => {
    const found = await tx
      .selectFrom('users')
      .select('id')
      .where(idSchema.safeParse(idOrEmail).success ? 'id' : 'email', '=', idOrEmail.toLowerCase())
      .forNoKeyUpdate()
      .execute();
    const ids = found.map(({ id }) => id);
    if (ids[0] === undefined) throw new Error('There is no such account.');
    if (ids.length > 1) throw new Error(`Several accounts have that email: ${ids.join(', ')}.`);
    await work(tx, ids[0], keeping.clock.now());
  });
  await deleteLooseFiles(keeping);
}

function setBanned(tx: Db, userId: string, banned: boolean) {
  return tx.updateTable('users').set({ banned }).where('id', '=', userId).execute();
}

export async function ban(keeping: Keeping, idOrEmail: string): Promise<string[]> {
  await changeAccount(keeping, idOrEmail, async (tx, userId, now) => {
    await setBanned(tx, userId, true);
    await leaveEveryCrew(tx, userId, 'removed', now);
    await tx.deleteFrom('sessions').where('userId', '=', userId).execute();
    await tx
      .updateTable('reports')
      .set({ state: 'removed', escalated: false })
      .where('accusedId', '=', userId)
      .execute();
    await announce(tx, [{ kind: 'signedOut', userId }]);
  });
  return ['Banned. Their photos and comments are deleted, and the reports of them are settled.'];
}

export async function unban(keeping: Keeping, idOrEmail: string): Promise<string[]> {
  await changeAccount(keeping, idOrEmail, (tx, userId) => setBanned(tx, userId, false));
  return ['They can sign in again.'];
}

export async function erase(keeping: Keeping, idOrEmail: string): Promise<string[]> {
  await changeAccount(keeping, idOrEmail, eraseAccount);
  return ['The account is deleted.'];
}
