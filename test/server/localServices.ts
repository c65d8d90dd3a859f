import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { onTestFinished } from 'vitest';

export const pemOf = (key) => key.export({ type: 'pkcs8', format: 'pem' });

/** For the rest of the test. `answer` gives a status, a JSON body and any headers. */
export async function serveLocally(answer, create = createServer) {
  const server = create(async (request, response) => {
    const [status, body, headers] = await answer(request, await text(request));
    response.writeHead(status, { 'content-type': 'application/json', ...headers });
    response.end(JSON.stringify(body));
  });
  const sockets = [];
  server.on('connection', (socket) => sockets.push(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  return { sockets, origin: `http://127.0.0.1:${server.address().port}` };
}

let serviceKeys;

/** Google's token endpoint and one of its APIs. `transport` sends every request there. */
export async function localGoogle(scope, answer) {
  const { publicKey, privateKey } = (serviceKeys ??= generateKeyPairSync('rsa', {
    modulusLength: 2048,
  }));
  const account = {
    project_id: 'crews',
    client_email: 'server@example.com',
    private_key: pemOf(privateKey),
  };
  const grants = [];
  const { origin } = await serveLocally(async ({ url, headers }, body) => {
    if (url !== '/oauth2.googleapis.com/token') {
      return headers.authorization === 'Bearer granted' ? answer(url.slice(1), body) : [401, {}];
    }
    const { payload } = await jwtVerify(new URLSearchParams(body).get('assertion'), publicKey);
    grants.push(payload);
    if (payload.scope !== `https://www.googleapis.com/auth/${scope}`) return [400, {}];
    return [200, { access_token: 'granted', expires_in: 3600, token_type: 'Bearer' }];
  });
  const transport = (url, init) => fetch(`${origin}/${String(url).replace('https://', '')}`, init);
  return { account, transport, grants };
}
