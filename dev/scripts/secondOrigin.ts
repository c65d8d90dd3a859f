import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';

/**
 * Serves a local port on one more, since a browser gives each origin one database. Another host name
 * would make the second phone's frame a third party, which many browsers allow no storage.
 */
export async function secondOrigin(firstPort: number, port = 0): Promise<string> {
  const relay = createServer((browser) =>
    pipeline(browser, connect(firstPort, 'localhost'), browser, () => undefined),
  );
  await once(relay.listen(port, '127.0.0.1').unref(), 'listening');
  return `http://localhost:${(relay.address() as AddressInfo).port}`;
}
