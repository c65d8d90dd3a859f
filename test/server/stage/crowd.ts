import { socketUrl } from '@crews/contract';
import WebSocket from 'ws';
import { forwarded } from './stage';

const RECONNECT_MS = 100;

/**
 * A socket for each member, subscribed to their crew. One that drops comes back to a server that is
 * then in `servers`, all together and far sooner than phones would.
 */
export function gather(members, servers, onMessage) {
  const sockets = [];
  const subscribed = new Set();
  let [left, onComplete] = [false, () => {}];

  function connect(member, place) {
    if (left) return;
    const { token, crewId } = member;
    const server = servers[place % servers.length];
    const socket = new WebSocket(socketUrl(server.url), { headers: forwarded() });
    const send = (message) => socket.send(JSON.stringify(message));
    sockets[place] = socket;
    socket.on('error', () => {});
    socket.on('open', () => send({ type: 'hello', token }));
    socket.on('message', (data) => {
      const message = JSON.parse(data);
      if (message.type === 'ready') send({ type: 'subscribe', crewId });
      if (message.type === 'subscribed' && subscribed.add(place).size === members.length) {
        onComplete();
      }
      onMessage(message, member, server);
    });
    socket.on('close', () => {
      subscribed.delete(place);
      setTimeout(connect, RECONNECT_MS, member, place);
    });
  }

  members.forEach(connect);
  return {
    /** Waits until the last of those who are missing has subscribed. */
    nextComplete: (timeoutMs = 120_000) =>
      new Promise((resolve, reject) => {
        onComplete = resolve;
        setTimeout(() => reject(new Error(`${subscribed.size} subscribed`)), timeoutMs).unref();
      }),
    leave() {
      left = true;
      for (const socket of sockets) socket.terminate();
    },
  };
}
