import { randomInt } from 'node:crypto';
import type { Locale, SignInMethod } from '@crews/contract';
import { HABIT_COLORS } from '@crews/core';
import { sql } from 'kysely';
import type { Db } from '../../db/connection';
import type { Identity } from '../../ports';

export interface Proof extends Identity {
  method: SignInMethod;
  refreshToken?: string;
}

export function emailProof(email: string): Proof {
  return { method: 'email', subject: email, email, vouched: true };
}

/** Locks the identity even before it has a row, so that two first sign-ins make one account. */
async function ownerOf(tx: Db, method: SignInMethod, subject: string) {
  await sql`select pg_advisory_xact_lock(hashtext(${method}), hashtext(${subject}))`.execute(tx);
  const identity = await tx
    .selectFrom('identities')
    .select('userId')
    .where((eb) => eb.and({ method, subject }))
    .executeTakeFirst();
  return identity?.userId;
}

async function createAccount(tx: Db, email: string | null, { timeZone, language }: Locale) {
  const color = HABIT_COLORS[randomInt(HABIT_COLORS.length)] ?? HABIT_COLORS[0];
  const { id } = await tx
    .insertInto('users')
    .values({ email, color, timeZone, language })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/**
 * The id of the account that a proof opens, which is made if there is none. Methods meet in the
 * `email` identity, and only an address that its provider vouches for has one.
 */
export async function accountFor(tx: Db, proof: Proof, locale: Locale): Promise<string> {
  const { method, subject, email, vouched, refreshToken = null } = proof;
  const known = await ownerOf(tx, method, subject);
  const link = known === undefined && vouched && method !== 'email' ? email : null;
  const linked = link === null ? undefined : await ownerOf(tx, 'email', link);
  const userId = known ?? linked ?? (await createAccount(tx, email, locale));

  if (link !== null && linked === undefined) {
    await tx.insertInto('identities').values({ method: 'email', subject: link, userId }).execute();
  }
  await tx
    .insertInto('identities')
    .values({ method, subject, userId, refreshToken })
    .onConflict((conflict) => conflict.columns(['method', 'subject']).doUpdateSet({ refreshToken }))
    .execute();
  return userId;
}
