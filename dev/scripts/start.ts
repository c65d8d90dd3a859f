import getPort, { portNumbers } from 'get-port';
import { setTimeout as sleep } from 'node:timers/promises';
import { expo, finished } from './expo';

const port = await getPort({ port: portNumbers(8081, 8099) });
const address = `http://localhost:${port}`;

console.log('Building the app. The first time takes about a minute.');
const metro = expo('dev', ['start', '--port', String(port)], {
  stdio: ['ignore', 'pipe', 'inherit'],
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
