/** Collects what must never happen in any test: a console error, a crash, a request that leaves. */
export function guard(context) {
  const faults = [];
  context.on('weberror', (event) => faults.push(event.error().stack ?? event.error().message));
  context.on('console', (message) => {
    const lostCanvas = message.text().includes('Too many active WebGL contexts');
    if (message.type() === 'error' || lostCanvas) faults.push(message.text());
  });
  const checkHost = (address) => {
    const { protocol, hostname } = new URL(address);
    const local =
      ['blob:', 'data:'].includes(protocol) || /^(127\.0\.0\.1|(.+\.)?localhost)$/.test(hostname);
    if (!local) faults.push(`A request left localhost: ${address}`);
  };
  context.on('request', (request) => checkHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
  return faults;
}
