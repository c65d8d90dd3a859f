import { randomBytes } from 'node:crypto';
import { HOUR_MS, Refusal } from '@crews/contract';
import type { Db } from '../../db/connection';

export async function issueNonce(db: Db, now: number): Promise<string> {
  const nonce = randomBytes(24).toString('base64url');
  await db
    .insertInto('appleNonces')
    .values({ nonce, expiresAt: now + HOUR_MS })
    .execute();
  return nonce;
}

/** A nonce works once, so a copied identity token opens nothing. */
export async function redeemNonce(db: Db, nonce: string, now: number): Promise<void> {
  const used = await db
    .deleteFrom('appleNonces')
    .where('nonce', '=', nonce)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!used.numDeletedRows) throw new Refusal('identityInvalid');
}
