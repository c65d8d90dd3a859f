import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Serves a local address on one more port, through a line that can be cut. */
export async function relay(address: string, port = 0) {
  const target = new URL(address);
  const sockets = new Set<Socket>();
  let isCut = false;
  const server = createServer((near) => {
    if (isCut) return void near.destroy();
    sockets.add(near);
    pipeline(near, connect(Number(target.port), target.hostname), near, () => sockets.delete(near));
  });
  await once(server.listen(port, '127.0.0.1').unref(), 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    setCut(cut: boolean) {
      isCut = cut;
      if (cut) for (const socket of sockets) socket.destroy();
    },
  };
}
