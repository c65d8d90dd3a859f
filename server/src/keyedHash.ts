import { createHmac } from 'node:crypto';
import type { Config } from './config';

export type Secrets = Pick<Config, 'SESSION_SECRET' | 'OTHER_SESSION_SECRETS'>;

/** Only the first one signs. The others are on their way in or out. */
export function acceptedSecrets({ SESSION_SECRET, OTHER_SESSION_SECRETS }: Secrets): string[] {
  return [SESSION_SECRET, ...OTHER_SESSION_SECRETS];
}

/** Without the secret, a copy of the database does not give away even a six-digit code. */
export function keyedHash(secret: string, purpose: string, ...parts: string[]): Buffer {
  return createHmac('sha256', secret)
    .update(JSON.stringify([purpose, ...parts]))
    .digest();
}
