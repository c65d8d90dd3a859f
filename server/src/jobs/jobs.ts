import { setTimeout as sleep } from 'node:timers/promises';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Db } from '../db/connection';
import type { Metrics } from '../metrics';
import { QUEUES, through, type JobData, type Queue } from './queues';

const HOUR_S = 3600;

type Handlers = { [Name in Queue]: (data: JobData[Name]) => Promise<void> };

export type Jobs = ReturnType<typeof createJobs>;

export function createJobs(db: Db, logger: Logger, metrics: Metrics) {
  const boss = new PgBoss({
    db: through(db),
    migrate: false,
    schedule: false,
    archiveCompletedAfterSeconds: HOUR_S,
    deleteAfterHours: 1,
  });
  const complain = (err: unknown) => logger.warn({ err }, 'job queue failed');
  boss.on('error', complain);
  const stopping = new AbortController();
  let workers: Promise<void>[] = [];

  /**
   * In place of pg-boss's own workers. Those wait for a whole batch, so one stalled gateway would
   * hold up every push, and they end the process if the database is away when a job is done.
   */
  async function work<Name extends Queue>(queue: Name, handlers: Handlers): Promise<void> {
    const { pollMs, atOnce } = QUEUES[queue];
    const { signal } = stopping;
    const running = new Set<Promise<unknown>>();

    async function run({ id, data }: PgBoss.Job<JobData[Name]>) {
      try {
        await handlers[queue](data);
      } catch (err) {
        logger.error({ err, queue }, 'job failed');
        metrics.jobs.inc({ queue, outcome: 'failed' });
        return boss.fail(queue, id);
      }
      metrics.jobs.inc({ queue, outcome: 'done' });
      return boss.complete(queue, id);
    }

    while (!signal.aborted) {
      const batchSize = atOnce - running.size;
      const jobs = await boss.fetch<JobData[Name]>(queue, { batchSize });
      for (const job of jobs) {
        const done: Promise<unknown> = run(job)
          .catch(complain)
          .finally(() => running.delete(done));
        running.add(done);
      }
      if (running.size === atOnce) await Promise.race(running);
      else if (jobs.length < batchSize) await sleep(pollMs, null, { signal }).catch(() => {});
    }
    await Promise.all(running);
  }

  return {
    async start(handlers: Handlers): Promise<void> {
      await boss.start();
      workers = (Object.keys(QUEUES) as Queue[]).map((queue) => work(queue, handlers));
    },

    async stop(): Promise<void> {
      stopping.abort();
      await Promise.all(workers);
      await boss.stop();
    },

    /** Inside a transaction, the jobs exist exactly if it commits. */
    async add<Name extends Queue>(tx: Db, name: Name, list: JobData[Name][], delayMs = 0) {
      const startAfter = `${Math.round(delayMs)} milliseconds`;
      const jobs = list.map((data) => ({ name, data, startAfter }));
      if (jobs.length > 0) await boss.insert(jobs, { db: through(tx) });
    },

    /** Adds this hour's job unless some process has. Unlike a cron entry, it can be late. */
    async addHourly(name: Queue): Promise<void> {
      await boss.send(name, {}, { singletonSeconds: HOUR_S });
    },
  };
}
