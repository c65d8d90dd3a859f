import type { ServerMessage } from '@crews/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/connection';

export const CHANNEL = 'notices';

/**
 * NOTIFY takes under 8,000 bytes. A notice holds no typed text and stays under 350, but for one with
 * exceptions, which is announced alone.
 */
export const NOTICES_PER_PAYLOAD = 20;

export type CrewMessage = Extract<ServerMessage, { crewId: string }>;

/** What one server process tells all of them, itself included. */
export type Notice =
  | { kind: 'crew'; message: CrewMessage; except?: string[] }
  | { kind: 'user'; userId: string; message: ServerMessage }
  /** With no session named, all of the person's have ended. */
  | { kind: 'signedOut'; userId: string; sessionId?: string };

export const toCrew = (message: CrewMessage, except?: string[]): Notice => ({
  kind: 'crew',
  message,
  except,
});
export const toUser = (userId: string, message: ServerMessage): Notice => ({
  kind: 'user',
  userId,
  message,
});

export const crewChanged = (crewId: string) => toCrew({ type: 'crewChanged', crewId });
export const accountChanged = (userId: string) => toUser(userId, { type: 'accountChanged' });

/**
 * Inside a transaction, the notices go out exactly when it commits, and in commit order. That is
 * why a removed member's socket hears nothing that happens after the removal.
 */
export async function announce(db: Db, notices: Notice[]): Promise<void> {
  const payloads = [];
  for (let first = 0; first < notices.length; first += NOTICES_PER_PAYLOAD) {
    payloads.push(JSON.stringify(notices.slice(first, first + NOTICES_PER_PAYLOAD)));
  }
  await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) payload`.execute(
    db,
  );
}
