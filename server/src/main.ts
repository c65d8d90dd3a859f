import pino from 'pino';
import { appleSignIn } from './adapters/apple';
import { googleSignIn } from './adapters/google';
import { smtpMailer } from './adapters/smtp';
import { readSettings, type Settings } from './config';
import { createServer } from './createServer';
import { createPool } from './db/connection';

async function serve(settings: Settings) {
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_CONNECTIONS);
  const output = pino.destination({ sync: false, minLength: 4096, periodicFlush: 500 });
  const { http } = await createServer({
    config: settings,
    pool,
    clock: Date,
    logger: pino({ level: settings.LOG_LEVEL }, output),
    mailer: settings.mail && smtpMailer(settings.mail),
    apple: settings.apple && appleSignIn(settings.apple),
    google: settings.google && googleSignIn(settings.google.GOOGLE_CLIENT_IDS),
  });
  await http.listen({ host: settings.HOST, port: settings.PORT });

  await new Promise((stop) => process.once('SIGINT', stop).once('SIGTERM', stop));
  await http.close();
  await pool.end();
}

function giveUp(problems: string[]): never {
  console.error(['The server cannot run.', ...problems].join('\n  '));
  process.exit(1);
}

const read = readSettings(process.env);
if ('problems' in read) giveUp(read.problems);
// A refused connection to a host with several addresses has a code and no message.
await serve(read.settings).catch(({ message, code }: NodeJS.ErrnoException) =>
  giveUp([message || String(code)]),
);
