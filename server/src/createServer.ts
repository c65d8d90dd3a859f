import { MINUTE_MS, SOCKET } from '@crews/contract';
import { createDb, LONG_TIMEOUT_MS } from './db/connection';
import { migrate } from './db/migrate';
import { accountRoutes } from './features/account/routes';
import { boardRoutes } from './features/board/routes';
import { cheerRoutes } from './features/cheers/routes';
import { crewRoutes } from './features/crews/routes';
import { serveSockets } from './features/live/routes';
import { markRoutes } from './features/marks/routes';
import { memberRoutes } from './features/members/routes';
import { commentRoutes } from './features/photos/comments';
import { deleteLooseFiles } from './features/photos/files';
import { postingRoutes } from './features/photos/posting';
import { photoRoutes } from './features/photos/routes';
import { purchaseRoutes } from './features/pro/purchases';
import { deliverPush } from './features/push/delivery';
import { pushRoutes } from './features/push/routes';
import { blockRoutes } from './features/safety/blocks';
import { reportRoutes } from './features/safety/reports';
import { signInRoutes } from './features/signIn/routes';
import { createSessionTokens } from './features/signIn/sessionTokens';
import { serveSite } from './features/site/routes';
import { usageRoutes } from './features/usage/routes';
import { createHttp } from './http/createHttp';
import { serveHealth } from './http/health';
import { discreet } from './http/logging';
import { createRouter } from './http/router';
import { createJobs } from './jobs/jobs';
import { createMetrics } from './metrics';
import type { ServerDeps } from './ports';
import type { Services } from './services';
import { sweep } from './sweep';
import { createThrottle } from './throttle';

const FEATURES = [
  signInRoutes,
  accountRoutes,
  crewRoutes,
  memberRoutes,
  markRoutes,
  boardRoutes,
  cheerRoutes,
  postingRoutes,
  photoRoutes,
  commentRoutes,
  reportRoutes,
  blockRoutes,
  pushRoutes,
  purchaseRoutes,
  usageRoutes,
];

export type Server = Awaited<ReturnType<typeof createServer>>;

/** Migrates the database and builds the server. `http.listen` starts it, `http.close` ends it. */
export async function createServer(deps: ServerDeps) {
  const { config, pool, clock } = deps;
  const logger = discreet(deps.logger);
  pool.on('error', (err) => logger.warn({ err }, 'idle database connection lost'));
  const db = createDb(pool);
  const patientDb = createDb(pool, LONG_TIMEOUT_MS);
  await migrate(patientDb);

  const metrics = createMetrics(pool);
  const services: Services = {
    ...deps,
    logger,
    db,
    tokens: createSessionTokens(config, clock),
    throttle: createThrottle(db, clock, config),
    metrics,
    jobs: createJobs(db, logger, metrics),
  };
  const http = await createHttp(services);
  const sockets = await serveSockets(http, services);
  const route = createRouter(http, services);
  for (const addRoutes of FEATURES) addRoutes(route, services);
  await serveSite(http, services);
  const { beginDraining } = serveHealth(http, sockets.isListening);

  const { jobs } = services;
  const { heartbeat } = sockets;
  const runSweep = () => sweep({ ...services, db: patientDb });
  await jobs.start({
    push: (job) => deliverPush(services, job),
    looseFiles: () => deleteLooseFiles(services),
    sweep: runSweep,
  });
  const repeat = (chore: () => Promise<void>, everyMs: number) =>
    setInterval(() => {
      chore().catch((err: unknown) => logger.error({ err }, 'chore failed'));
    }, everyMs);
  const timers = [
    repeat(heartbeat, SOCKET.heartbeatMs),
    repeat(() => jobs.addHourly('sweep'), MINUTE_MS),
  ];
  http.addHook('onClose', async () => {
    timers.forEach(clearInterval);
    await jobs.stop();
  });

  return { http, db, route, services, heartbeat, beginDraining, sweep: runSweep };
}
