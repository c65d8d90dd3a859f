import { once } from 'node:events';
import { phoneFrames, serverFrames, socketUrl } from '@crews/contract';
import { announce } from '@crews/server/features/live/notices';
import { expect, onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';

export async function openSocket(server, options = {}) {
  const raw = new WebSocket(socketUrl(server.url), options);
  const heard = [];
  raw.on('message', (data) => heard.push(serverFrames.read(String(data))));
  const closed = new Promise((resolve) => raw.on('close', resolve));
  onTestFinished(() => raw.terminate());
  await once(raw, 'open');
  raw.on('error', () => {});

  const send = (message) => raw.send(phoneFrames.write(message));
  /** Waits for the first unread message of one of these types, and takes it out of `heard`. */
  const next = (...types) =>
    vi.waitFor(
      () => {
        const index = heard.findIndex(({ type }) => types.includes(type));
        expect(index, `a message of type ${types}`).not.toBe(-1);
        return heard.splice(index, 1)[0];
      },
      { timeout: 10_000, interval: 2 },
    );
  return { raw, heard, closed, send, next };
}

export async function listen(server, person, crewId, options) {
  const socket = await openSocket(server, options);
  socket.send({ type: 'hello', token: person.token });
  if (crewId) socket.send({ type: 'subscribe', crewId });
  await socket.next('ready');
  if (crewId) await socket.next('subscribed');
  return socket;
}

/** Notices arrive in order, so once this one is heard, every earlier one has been. */
export async function everythingHeard(server, socket, person) {
  const flag = { type: 'refused', crewId: person.id };
  await announce(server.db, [{ kind: 'user', userId: person.id, message: flag }]);
  await socket.next('refused');
  return socket.heard.splice(0).map(({ type }) => type);
}
