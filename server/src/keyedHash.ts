import { createHmac } from 'node:crypto';

/** Without the secret, a copy of the database does not give away even a six-digit code. */
export function keyedHash(secret: string, purpose: string, ...parts: string[]): Buffer {
  return createHmac('sha256', secret)
    .update(JSON.stringify([purpose, ...parts]))
    .digest();
}
