import { createClient } from '@crews/contract';
import { createPool } from '@crews/server/db/connection';
import { Pool } from 'undici';
import { createMigratedDatabase } from '../database';
import { SESSION_SECRET } from './population';
import { startProcess } from './processes';
import { buildRelease } from './release';

// The benchmark uses this folder too, so it imports nothing of vitest.

export const CONNECTIONS = 32;

const SETTINGS = {
  NODE_ENV: 'production',
  PORT: '0',
  METRICS_PORT: '0',
  TRUSTED_PROXIES: '127.0.0.1',
  OPERATOR_NAME: 'Tests',
  CONTACT_EMAIL: 'hello@example.com',
  GOOGLE_CLIENT_IDS: 'unused',
  SESSION_SECRET,
};

let clients = 0;

/** What a proxy would add for one more phone. */
export function forwarded() {
  const [high, low] = [++clients >> 16, clients & 0xffff].map((part) => part.toString(16));
  return { 'x-forwarded-for': `2001:db8:${high}:${low}::1` };
}

/** The app's client, from an address of its own. */
function phoneOn(origin, token) {
  const proxied = forwarded();
  return createClient({
    baseUrl: '',
    token: () => token,
    async fetch(path, request) {
      const headers = { ...request.headers, ...proxied };
      const { statusCode, body } = await origin.request({ ...request, path, headers });
      return {
        ok: statusCode === 200,
        text: () => body.text(),
        arrayBuffer: () => body.arrayBuffer(),
      };
    },
  });
}

/** Gives `work` a fresh database and a way to start compiled servers on it, and ends them afterwards. */
export async function onStage(work, createDatabase = createMigratedDatabase) {
  const database = await createDatabase();
  // Its last connections may still be closing when the database is dropped.
  const pool = createPool(database.url, 2, 600).on('error', () => {});
  const endings = [() => pool.end(), database.drop];
  const settings = { ...SETTINGS, DATABASE_URL: database.url, PHOTO_FOLDER: database.photoFolder };

  try {
    const release = await buildRelease();
    endings.push(release.remove);

    async function serve(env = {}, entry = release.main) {
      const server = await startProcess(entry, { ...settings, ...env });
      const origin = new Pool(server.url, { connections: CONNECTIONS });
      endings.unshift(
        () => origin.destroy(),
        () => server.stop('SIGKILL'),
      );
      return {
        ...server,
        origin,
        phone: (token = null) => phoneOn(origin, token),
        state: async () => (await (await fetch(`${server.url}/health/ready`)).json()).state,
        metrics: async () => (await fetch(/Metrics are at ([^"]+)/.exec(server.log())[1])).text(),
      };
    }

    return await work({ database, pool, release, settings, serve });
  } finally {
    for (const end of endings) await end();
  }
}
