import getPort, { portNumbers } from 'get-port';
import { setTimeout as sleep } from 'node:timers/promises';
import { PostgresAway, startDevServer } from '../server';
import { expo, finished } from './expo';

const port = await getPort({ port: portNumbers(8081, 8089) });
const address = `http://localhost:${port}`;

/** Without PostgreSQL there is no server, and the solo app runs all the same. */
const server = await startDevServer({
  databaseUrl: process.env.DATABASE_URL || undefined,
  port: await getPort({ port: portNumbers(8090, 8099) }),
  seed: true,
}).catch((error: unknown) => {
  if (!(error instanceof PostgresAway)) throw error;
  console.log(error.message);
});

console.log('Building the app. The first time takes about a minute.');
const metro = expo('dev', ['start', '--localhost', '--port', String(port)], {
  stdio: ['ignore', 'pipe', 'inherit'],
  // Not lazily, or the build would only begin when the page is opened.
  env: { EXPO_PUBLIC_SERVER_URL: server?.url ?? '', EXPO_NO_METRO_LAZY: '1' },
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => process.exit());
process.on('exit', () => metro.kill());

/** Asking for the page's script makes Metro build it, so the address is ready when it is shown. */
async function announce() {
  let page: Response | undefined;
  while (!(page = await fetch(address).catch(() => undefined))) await sleep(250);
  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (script) await (await fetch(new URL(script, address))).arrayBuffer();
  console.log(`\nOpen ${address}\n`);
}

await Promise.all([announce(), finished(metro)]);
