import { HOUR_MS, SOCKET } from '@crews/contract';
import { createDb } from './db/connection';
import { migrate } from './db/migrate';
import { accountRoutes } from './features/account/routes';
import { boardRoutes } from './features/board/routes';
import { cheerRoutes } from './features/cheers/routes';
import { crewRoutes } from './features/crews/routes';
import { createNoticeBatcher } from './features/live/notices';
import { serveSockets } from './features/live/routes';
import { markRoutes } from './features/marks/routes';
import { memberRoutes } from './features/members/routes';
import { signInRoutes } from './features/signIn/routes';
import { createSessionTokens } from './features/signIn/sessionTokens';
import { createHttp } from './http/createHttp';
import { discreet } from './http/logging';
import { createRouter } from './http/router';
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
];

export type Server = Awaited<ReturnType<typeof createServer>>;

/** Migrates the database and builds the server. `http.listen` starts it, `http.close` ends it. */
export async function createServer(deps: ServerDeps) {
  const { config, pool, clock } = deps;
  const logger = discreet(deps.logger);
  pool.on('error', (err) => logger.warn({ err }, 'idle database connection lost'));
  const db = createDb(pool);
  await migrate(db);

  const services: Services = {
    ...deps,
    logger,
    db,
    tokens: createSessionTokens(config.SESSION_SECRET, clock),
    throttle: createThrottle(db, clock, config),
    batcher: createNoticeBatcher(db, logger),
  };
  const http = await createHttp(services);
  const sockets = await serveSockets(http, services);
  const route = createRouter(http, services);
  for (const addRoutes of FEATURES) addRoutes(route, services);

  const chores = { heartbeat: sockets.heartbeat, sweep: () => sweep(services) };
  const repeat = (chore: keyof typeof chores, everyMs: number) =>
    setInterval(() => {
      chores[chore]().catch((err: unknown) => logger.error({ err }, `${chore} failed`));
    }, everyMs);
  const timers = [repeat('heartbeat', SOCKET.heartbeatMs), repeat('sweep', HOUR_MS)];
  http.addHook('onClose', async () => {
    timers.forEach(clearInterval);
    await services.batcher.flush();
  });

  return { http, db, route, ...chores };
}
