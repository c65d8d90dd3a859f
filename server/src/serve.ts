import { setTimeout as sleep } from 'node:timers/promises';
import fastify, { type FastifyInstance } from 'fastify';
import pTimeout from 'p-timeout';
import pino from 'pino';
import { collectDefaultMetrics } from 'prom-client';
import type { Settings } from './config';
import { createServer } from './createServer';
import { createPool } from './db/connection';
import type { ServerDeps } from './ports';
import type { Services } from './services';

type Adapters = Omit<ServerDeps, 'config' | 'pool' | 'clock' | 'logger'>;

const SHUTDOWN_MS = { requests: 15_000, everything: 20_000 };

/** Room for a lost process's phones, which all come at once. The system may allow less. */
const CONNECTION_BACKLOG = 16_384;

/** Past this, lines are dropped, so that a stuck log reader cannot use up the memory. */
const UNWRITTEN_LOG_BYTES = 16 * 1024 * 1024;

/** On a port of their own, so that no mistake in a proxy's paths makes them public. */
async function serveMetrics({ metrics: { registry }, logger }: Services, settings: Settings) {
  const { METRICS_HOST: host, METRICS_PORT: port } = settings;
  if (port === undefined) return null;
  collectDefaultMetrics({ register: registry });
  const http = fastify({ forceCloseConnections: true });
  http.get('/metrics', async (_, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  logger.info(`Metrics are at ${await http.listen({ host, port })}/metrics`);
  return { close: () => http.close() };
}

async function finishRequests(http: FastifyInstance): Promise<void> {
  // Node closes only the connections that are idle now, and would keep the others alive afterwards.
  const reaper = setInterval(() => http.server.closeIdleConnections(), 100);
  const deadline = setTimeout(() => http.server.closeAllConnections(), SHUTDOWN_MS.requests);
  await http.close();
  clearInterval(reaper);
  clearTimeout(deadline);
}

/** A server process's life, from its start until a signal has drained it. */
export async function serve(settings: Settings, adapters: Adapters): Promise<void> {
  const { DATABASE_URL, DATABASE_CONNECTIONS, DATABASE_TIMEOUT_SECONDS } = settings;
  const pool = createPool(DATABASE_URL, DATABASE_CONNECTIONS, DATABASE_TIMEOUT_SECONDS);
  const logger = pino(
    { level: settings.LOG_LEVEL },
    pino.destination({
      sync: false,
      minLength: 4096,
      maxLength: UNWRITTEN_LOG_BYTES,
      periodicFlush: 500,
    }),
  );
  const server = await createServer({ config: settings, pool, clock: Date, logger, ...adapters });
  // Every signal is heard: npm repeats a terminal's Ctrl-C, which would cut the draining short.
  const signalled = new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  const metrics = await serveMetrics(server.services, settings);
  await server.http.listen({
    host: settings.HOST,
    port: settings.PORT,
    backlog: CONNECTION_BACKLOG,
  });
  logger.flush();

  await signalled;
  logger.info('draining');
  server.beginDraining();
  await sleep(settings.DRAIN_SECONDS * 1000);
  const closed = finishRequests(server.http).then(() =>
    Promise.all([metrics?.close(), pool.end()]),
  );
  await pTimeout(closed, {
    milliseconds: SHUTDOWN_MS.everything,
    message: 'It was stopped with work unfinished. Its jobs will be run again.',
  });
}
