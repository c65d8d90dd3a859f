import { folderStorage } from '@crews/server/adapters/folder';
import { createServer } from '@crews/server/createServer';
import { createPool } from '@crews/server/db/connection';
import cors from '@fastify/cors';
import pino from 'pino';
import { createFakeAuth } from '../fakeAuth';
import { seedDemoCrew } from './demoCrew';
import { createDevClient } from './devApi';
import { addDevRoutes } from './devRoutes';
import { photoFolderOf } from './photoFolder';
import { DEFAULT_DATABASE_URL, ensureDatabase } from './postgres';
import { createMailbox, createMovableClock, createPushLog, createTrustingStore } from './standIns';

export { PostgresAway } from './postgres';

const CONFIG = {
  // Fixed, so that sessions survive a restart and hold on a second dev server.
  SESSION_SECRET: 'the dev server signs in anyone, so this hides nothing',
  OTHER_SESSION_SECRETS: [],
  TRUSTED_PROXIES: [],
  // Every phone here has the same address.
  CLIENT_RATE_FACTOR: 100,
  site: {
    OPERATOR_NAME: 'Example Ltd',
    CONTACT_EMAIL: 'hello@example.com',
    APP_STORE_APP_ID: 1,
    ANDROID_PACKAGE: 'com.example.crews',
  },
};

const LOCAL_ORIGIN = /^http:\/\/(([\w-]+\.)?localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/**
 * The real server with stand-ins and dev routes, on the loopback address only. It creates the
 * database if it is missing, and rejects with `PostgresAway` if it cannot connect.
 */
export async function startDevServer({
  databaseUrl = DEFAULT_DATABASE_URL,
  port = 0,
  seed = false,
  photoFolder = photoFolderOf(databaseUrl),
}: { databaseUrl?: string; port?: number; seed?: boolean; photoFolder?: string } = {}) {
  await ensureDatabase(databaseUrl);
  const clock = createMovableClock();
  const mailbox = createMailbox();
  const pushLog = createPushLog();
  const store = createTrustingStore();
  const auth = await createFakeAuth(clock);
  const pool = createPool(databaseUrl, 5);
  const server = await createServer({
    config: CONFIG,
    pool,
    clock,
    logger: pino({ level: 'error' }),
    mailer: mailbox,
    apple: auth.apple,
    google: auth.google,
    photoStorage: folderStorage(photoFolder),
    pushSenders: { ios: pushLog, android: pushLog },
    stores: { ios: store, android: store },
  }).catch(async (error: unknown) => {
    await pool.end();
    throw error;
  });

  async function close(): Promise<void> {
    await server.http.close();
    if (!pool.ending) await pool.end();
  }

  try {
    const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
    await server.http.register(cors, { origin: LOCAL_ORIGIN, methods, maxAge: 600 });
    // A browser opens connections ahead of need, and closing would wait for them.
    server.http.addHook('preClose', async () => server.http.server.closeAllConnections());
    addDevRoutes(server, { auth, mailbox, clock, pushLog, store });
    if (seed) await seedDemoCrew(server.services);
    const url = await server.http.listen({ host: '127.0.0.1', port });
    return { url, photoFolder, close, dev: createDevClient({ baseUrl: url, fetch }) };
  } catch (error) {
    await close();
    throw error;
  }
}
