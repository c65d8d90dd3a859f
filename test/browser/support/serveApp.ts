import { expo, finished, folderOf } from '@crews/dev/scripts/expo.ts';
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Exports the dev entry and serves it, unless APP_URL names one that is already running. */
export default async function serveApp() {
  if (process.env.APP_URL) return;
  await finished(expo('dev', ['export', '-p', 'web']));
  const server = createServer(sirv(`${folderOf('dev')}dist`, { single: true, etag: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.APP_URL = `http://localhost:${server.address().port}`;
  return () => {
    server.close();
    server.closeAllConnections();
  };
}
