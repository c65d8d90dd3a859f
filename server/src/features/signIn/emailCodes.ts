import { randomInt } from 'node:crypto';
import { EMAIL_CODE, Refusal } from '@crews/contract';
import { acceptedSecrets, keyedHash } from '../../keyedHash';
import type { Services } from '../../services';

function hashesOf(secret: string, email: string, code: string) {
  return {
    emailHash: keyedHash(secret, 'email', email),
    codeHash: keyedHash(secret, 'emailCode', email, code),
  };
}

const emailHashesOf = (rows: { emailHash: Buffer }[]) => rows.map(({ emailHash }) => emailHash);

export async function issueEmailCode(
  services: Services,
  email: string,
  now: number,
): Promise<string> {
  const code = String(randomInt(10 ** EMAIL_CODE.digits)).padStart(EMAIL_CODE.digits, '0');
  const hashes = hashesOf(services.config.SESSION_SECRET, email, code);
  const row = { ...hashes, tries: 0, expiresAt: now + EMAIL_CODE.lifeMs };
  await services.db
    .insertInto('emailCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(row))
    .execute();
  return code;
}

export async function redeemEmailCode(
  services: Services,
  email: string,
  code: string,
  now: number,
): Promise<void> {
  const hashes = acceptedSecrets(services.config).map((secret) => hashesOf(secret, email, code));
  const codeHashes = hashes.map(({ codeHash }) => codeHash);
  // The try is counted before the code is looked at, so parallel guesses get no extra ones.
  const counted = await services.db
    .updateTable('emailCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('emailHash', 'in', emailHashesOf(hashes))
    .where('tries', '<', EMAIL_CODE.tries)
    .where('expiresAt', '>', now)
    .returning('emailHash')
    .execute();
  if (counted.length === 0) throw new Refusal('codeExpired');
  const used = await services.db
    .deleteFrom('emailCodes')
    .where('emailHash', 'in', emailHashesOf(counted))
    .where('codeHash', 'in', codeHashes)
    .executeTakeFirst();
  if (!used.numDeletedRows) throw new Refusal('codeWrong');
}
