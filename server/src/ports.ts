import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface Identity {
  subject: string;
  email: string | null;
  /** The provider is authoritative for the email, so it may tie this identity to others. */
  vouched: boolean;
}

/** A provider's calls reject with `identityInvalid` when it says no. Anything else is an outage. */
export interface GoogleSignIn {
  verify(identityToken: string, now: number): Promise<Identity>;
}

export interface AppleSignIn {
  verify(identityToken: string, now: number): Promise<Identity & { nonce: string }>;
  /** Trades the subject's authorization code for the refresh token that `revoke` needs. */
  exchange(authorizationCode: string, subject: string, now: number): Promise<string>;
  revoke(refreshToken: string, now: number): Promise<void>;
}

/** A sign-in method is offered when its adapter is given. */
export interface ServerDeps {
  config: Config;
  /** From `createPool`. Whoever made it ends it. */
  pool: Pool;
  clock: Clock;
  logger: Logger;
  mailer?: Mailer;
  apple?: AppleSignIn;
  google?: GoogleSignIn;
}
