import getPort, { portNumbers } from 'get-port';
import { setTimeout as sleep } from 'node:timers/promises';
import { PostgresAway, startDevServer } from '../server';
import { expo, finished } from './expo';
import { relay } from './relay';

const port = await getPort({ port: portNumbers(8081, 8089) });
const address = `http://localhost:${port}`;

/**
 * A browser gives each origin one database. Another host name would make the second phone's frame a
 * third party, which many browsers allow no storage, so it gets another port.
 */
const secondPhone = await relay(address, await getPort({ port: port + 100 }));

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
  env: {
    EXPO_PUBLIC_SERVER_URL: server?.url ?? '',
    EXPO_PUBLIC_SECOND_PHONE_URL: secondPhone.url,
  },
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => process.exit());
process.on('exit', () => metro.kill());

/** Metro builds a script when it is first asked for: the page's, and then the app that it imports. */
async function announce() {
  let reply: Response | undefined;
  while (!(reply = await fetch(address).catch(() => undefined))) await sleep(250);
  let text = await reply.text();
  for (const script of [/<script src="([^"]+)"/, /"([^"]+\/start\.bundle[^"]+)"/]) {
    text = await (await fetch(new URL(script.exec(text)?.[1] ?? '', address))).text();
  }
  console.log(`\nOpen ${address}\n`);
}

await Promise.all([announce(), finished(metro)]);
