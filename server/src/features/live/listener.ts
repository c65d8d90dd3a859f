import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Services } from '../../services';
import { CHANNEL, type Notice } from './notices';

const RETRY_MS = { first: 100, longest: 5000 };
const PROBE_MS = 2000;

interface Audience {
  deliver(notice: Notice): void;
  /** Catches up on access that ended unheard. Nothing is delivered until it is done. */
  recheck(): Promise<void>;
  reload(): void;
}

/** Keeps a connection of its own listening for notices, through any outage. */
export async function listenForNotices({ pool, logger }: Services, audience: Audience) {
  const stopping = new AbortController();
  let listening: pg.Client | null = null;
  let recovery = Promise.resolve();

  function hear(payload = '[]'): void {
    try {
      for (const notice of JSON.parse(payload) as Notice[]) audience.deliver(notice);
    } catch (err) {
      logger.error({ err }, 'notice not delivered');
    }
  }

  async function connect(): Promise<void> {
    const client = new pg.Client(pool.options);
    client.on('error', (err) => lose(client, err));
    client.on('notification', ({ payload }) => client === listening && hear(payload));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      await audience.recheck();
    } catch (error) {
      void client.end();
      throw error;
    }
    listening = client;
    audience.reload();
  }

  async function reconnect(): Promise<void> {
    const { signal } = stopping;
    for (let ms = RETRY_MS.first; !signal.aborted; ms = Math.min(ms * 2, RETRY_MS.longest)) {
      try {
        await sleep(ms, undefined, { signal });
        return await connect();
      } catch (err) {
        if (!signal.aborted) logger.warn({ err }, 'listener still away');
      }
    }
  }

  function lose(client: pg.Client, err: unknown): void {
    if (client !== listening) return;
    listening = null;
    logger.warn({ err }, 'listener lost');
    void client.end();
    recovery = reconnect();
  }

  /** A connection that only listens would never notice that its path has gone silent. */
  async function keepProbing(): Promise<void> {
    const { signal } = stopping;
    while (await sleep(PROBE_MS, true, { signal }).catch(() => false)) {
      const client = listening;
      await client?.query(`listen ${CHANNEL}`).catch((err: unknown) => lose(client, err));
    }
  }

  await connect();
  void keepProbing();
  return {
    isListening: () => listening !== null,
    async stop(): Promise<void> {
      stopping.abort();
      await recovery;
      await listening?.end();
    },
  };
}
