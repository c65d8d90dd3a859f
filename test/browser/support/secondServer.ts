import { startDevServer } from '../../../dev/server';

const [databaseUrl, now] = process.argv.slice(2);
const { url, dev } = await startDevServer({ databaseUrl });
await dev.setClock({ now: Number(now) });
process.on('disconnect', () => process.exit());
process.send(url);
