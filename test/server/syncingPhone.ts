import { signInWith } from '@crews/app/src/commands/account';
import { markDay } from '@crews/app/src/commands/mark';
import { variable } from '@crews/app/src/store/watched';
import { OUTBOX } from '@crews/app/src/sync/outbox';
import { habitOfCrew } from '@crews/app/src/sync/records';
import { EVERYTHING } from '@crews/app/src/sync/rounds';
import { startCrews } from '@crews/app/src/sync/startCrews';
import { TAP } from '@crews/core';
import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { testStore } from '../phone/support/testStore';
import { wordsIn } from '../phone/support/english';

const words = wordsIn('en');

export const OFFLINE = () => Promise.reject(new Error('offline'));
export const ONLINE = (deliver) => deliver();

/**
 * The real store and sync against a world's server. `phone.wire` decides each request's fate.
 * Only a `live` phone is in the foreground, with a socket.
 */
export async function syncingPhone(
  world,
  { live = false, keychain = new Map(), wire = ONLINE, ...options } = {},
) {
  const { store, clock, path, everything } = await testStore({
    at: new Date(world.now).toISOString(),
    ...options,
  });
  const phone = {
    store,
    clock,
    path,
    everything,
    keychain,
    words: variable(words),
    cue: variable(null),
    wire,
    sockets: [],
  };
  phone.ports = {
    clock,
    active: variable(live),
    newId: randomUUID,
    serverUrl: world.server.url,
    secrets: {
      get: async (key) => keychain.get(key) ?? null,
      set: async (key, value) => void keychain.set(key, value),
    },
    identity: {
      google: {
        signIn: async () => ({ identityToken: await world.auth.mint('google', phone.email) }),
      },
    },
    network: {
      onChange: () => () => undefined,
      openSocket(url) {
        phone.sockets.push(new WebSocket(url));
        return phone.sockets.at(-1);
      },
      fetch: (url, { method, headers, body }) =>
        phone.wire(async () => {
          const reply = await world.server.http.inject({ url, method, headers, body });
          return {
            ok: reply.statusCode === 200,
            text: async () => reply.body,
            arrayBuffer: async () => reply.rawPayload,
          };
        }, url),
    },
  };
  phone.accountPro = { offerProof: async () => undefined };
  phone.usage = { count: () => undefined };
  phone.crews = startCrews(phone);
  onTestFinished(() => {
    phone.crews.stop();
    return phone.crews.sync();
  });

  return Object.assign(phone, {
    /** Twice, since a round can leave something for the next to send. */
    async sync() {
      await phone.crews.sync(...EVERYTHING);
      await phone.crews.sync();
    },
    async signInAs({ email }) {
      phone.email = email;
      await signInWith(phone, 'google');
      await phone.sync();
      return phone;
    },
    habit: (crewId) => habitOfCrew(store.habits.get(), crewId),
    mark: (crewId, action = TAP, day = store.today.get()) =>
      markDay(store, { habitId: phone.habit(crewId).id, day, action }),
    days: (crewId) => store.read((reader) => reader.entries(phone.habit(crewId).id)),
    outbox: () => [...store.records(OUTBOX).get().values()],
  });
}
