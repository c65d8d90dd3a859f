import type { Device, Platform, PushData, VerifiedPurchase } from '@crews/contract';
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

export interface PhotoStorage {
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Null when there is no such file. */
  get(key: string): Promise<Uint8Array | null>;
  /** Files that are not there are no error. */
  remove(keys: string[]): Promise<void>;
}

export interface Push {
  device: Device;
  title: string;
  text: string;
  data: PushData;
  /** It is night for the receiver. */
  quiet: boolean;
  expiresAt: number;
}

/** A reason is the gateway's code, for the log. */
export type PushOutcome =
  | { kind: 'sent' }
  /** A registration later than `since` has revived it. */
  | { kind: 'deadToken'; since: number }
  | { kind: 'retry'; reason: string; afterMs?: number }
  /** For good, but the fault may be ours, so the token stays. */
  | { kind: 'refused'; reason: string };

export interface PushSender {
  /** Rejects when the gateway gave no answer. */
  send(push: Push, now: number): Promise<PushOutcome>;
}

export interface Sale extends Pick<VerifiedPurchase, 'productId'> {
  /** The same for every proof and renewal of one purchase. */
  reference: string;
}

export interface Term {
  paid: Omit<VerifiedPurchase, 'platform'>;
  /** The reference of an earlier purchase that this one took over from. */
  replaces?: string;
}

/** The App Store or Google Play. */
export interface Store {
  /** Reads a phone's proof with no request. Rejects with `purchaseInvalid`. */
  saleOf(proof: Pick<Sale, 'productId'> & { token: string }): Promise<Sale>;
  /** Asks the store. Null says that it gives no Pro now, and a rejection is an outage. */
  termOf(sale: Sale, now: number): Promise<Term | null>;
}

/** A sign-in method, a store or a platform's push is offered when its adapter is given. */
export interface ServerDeps {
  config: Config;
  /** From `createPool`. Whoever made it ends it. */
  pool: Pool;
  clock: Clock;
  logger: Logger;
  mailer?: Mailer;
  apple?: AppleSignIn;
  google?: GoogleSignIn;
  photoStorage: PhotoStorage;
  pushSenders: Partial<Record<Platform, PushSender>>;
  stores: Partial<Record<Platform, Store>>;
}
