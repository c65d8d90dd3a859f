import type { PushData } from '@crews/contract';
import { CompiledQuery, sql } from 'kysely';
import PgBoss from 'pg-boss';
import type { Db } from '../db/connection';

/** Ids only. Names and the device's token are looked up when it is sent. */
export interface PushJob {
  sessionId: string;
  senderId: string;
  data: PushData;
  expiresAt: number;
  attempts: number;
}

export interface JobData {
  push: PushJob;
  looseFiles: object;
  sweep: object;
}

export type Queue = keyof JobData;

/** How each process works a queue. A job that takes longer than `lostAfterS` is run again. */
export const QUEUES = {
  push: { pollMs: 400, atOnce: 100, lostAfterS: 60 },
  looseFiles: { pollMs: 500, atOnce: 1, lostAfterS: 1800 },
  sweep: { pollMs: 60_000, atOnce: 1, lostAfterS: 1800 },
} satisfies Record<Queue, object>;

/** Lets pg-boss use our connections, and so our transactions. */
export function through(db: Db): PgBoss.Db {
  return {
    executeSql: (text, values) => db.withoutPlugins().executeQuery(CompiledQuery.raw(text, values)),
  };
}

/** Under a lock, since two processes that create the same queue deadlock. */
export function installQueues(db: Db): Promise<void> {
  return db.connection().execute(async (connection) => {
    await sql`select pg_advisory_lock(hashtext('queues'))`.execute(connection);
    const boss = new PgBoss({ db: through(connection), supervise: false, schedule: false });
    await boss.start();
    for (const [name, { lostAfterS }] of Object.entries(QUEUES)) {
      const retries = { retryLimit: 3, retryDelay: 10, retryBackoff: true };
      await boss.createQueue(name, { name, ...retries, expireInSeconds: lostAfterS });
    }
    await boss.stop();
    await sql`select pg_advisory_unlock(hashtext('queues'))`.execute(connection);
  });
}
