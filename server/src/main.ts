import pino from 'pino';
import { adaptersOf } from './adapters/fromSettings';
import { createServer } from './createServer';
import { createPool } from './db/connection';
import { runWithSettings } from './runWithSettings';

await runWithSettings('The server cannot run.', async (settings) => {
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_CONNECTIONS);
  const output = pino.destination({ sync: false, minLength: 4096, periodicFlush: 500 });
  const { http } = await createServer({
    config: settings,
    pool,
    clock: Date,
    logger: pino({ level: settings.LOG_LEVEL }, output),
    ...(await adaptersOf(settings)),
  });
  await http.listen({ host: settings.HOST, port: settings.PORT });

  await new Promise((stop) => process.once('SIGINT', stop).once('SIGTERM', stop));
  await http.close();
  await pool.end();
});
