import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** A way to PostgreSQL that a test can cut, for the rest of the test. */
export async function proxyTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432), noDelay: true };
  const sockets = new Set();
  let state = 'open';

  function keep(socket) {
    sockets.add(socket);
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  }

  const proxy = createServer({ noDelay: true, allowHalfOpen: true }, (client) => {
    keep(client);
    if (state === 'refused') return client.resetAndDestroy();
    if (state === 'open') client.pipe(keep(connect(target))).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    proxy.close();
    for (const socket of sockets) socket.destroy();
  });

  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: url.href,
    /** A connection that is `dropped` stays silent for good, and neither end is told. */
    cut(how) {
      state = how;
      for (const socket of sockets) socket[how === 'refused' ? 'destroy' : 'unpipe']();
    },
    mend: () => void (state = 'open'),
  };
}
