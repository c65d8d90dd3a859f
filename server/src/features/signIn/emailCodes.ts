import { randomInt } from 'node:crypto';
import { EMAIL_CODE, Refusal } from '@crews/contract';
import { keyedHash } from '../../keyedHash';
import type { Services } from '../../services';

function hashesOf({ config }: Services, email: string, code: string) {
  return {
    emailHash: keyedHash(config.SESSION_SECRET, 'email', email),
    codeHash: keyedHash(config.SESSION_SECRET, 'emailCode', email, code),
  };
}

export async function issueEmailCode(
  services: Services,
  email: string,
  now: number,
): Promise<string> {
  const code = String(randomInt(10 ** EMAIL_CODE.digits)).padStart(EMAIL_CODE.digits, '0');
  const row = { ...hashesOf(services, email, code), tries: 0, expiresAt: now + EMAIL_CODE.lifeMs };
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
  const hashes = hashesOf(services, email, code);
  // The try is counted before the code is looked at, so parallel guesses get no extra ones.
  const counted = await services.db
    .updateTable('emailCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('emailHash', '=', hashes.emailHash)
    .where('tries', '<', EMAIL_CODE.tries)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!counted.numUpdatedRows) throw new Refusal('codeExpired');
  const used = await services.db
    .deleteFrom('emailCodes')
    .where((eb) => eb.and(hashes))
    .executeTakeFirst();
  if (!used.numDeletedRows) throw new Refusal('codeWrong');
}
