import {
  clientOf,
  deviceSchema,
  done,
  emailSchema,
  pushDataSchema,
  type ClientOptions,
  type Endpoint,
} from '@crews/contract';
import { isoInstant } from '@crews/core';
import { z } from 'zod';

// The dev panel imports this file too, so it uses nothing of Node or of the server.

const anyone = { method: 'POST', access: 'public' } as const;
const person = z.object({ email: emailSchema });
const time = z.object({ now: isoInstant });
const push = z.object({
  at: isoInstant,
  device: deviceSchema,
  title: z.string(),
  text: z.string(),
  data: pushDataSchema,
  quiet: z.boolean(),
});

export const devApi = {
  identityToken: {
    ...anyone,
    summary: "A provider's identity token for any email. Apple's needs the server's nonce",
    path: '/dev/identity-token',
    body: person.extend({ provider: z.enum(['apple', 'google']), nonce: z.string().optional() }),
    reply: z.object({ identityToken: z.string(), authorizationCode: z.string() }),
  },
  lastCode: {
    ...anyone,
    summary: 'The code that this server last emailed to an address',
    path: '/dev/last-code',
    body: person,
    reply: z.object({ code: z.string().nullable() }),
  },
  grantPro: {
    ...anyone,
    summary: 'Give Pro for a year, or for so many days, also before the first sign-in',
    path: '/dev/grant-pro',
    body: person.extend({ days: z.int().min(1).max(36_500).optional() }),
    reply: done,
  },
  endPro: {
    ...anyone,
    summary: 'End Pro now, bought or given',
    path: '/dev/end-pro',
    body: person,
    reply: done,
  },
  clock: {
    ...anyone,
    summary: "This server's time",
    method: 'GET',
    path: '/dev/clock',
    reply: time,
  },
  setClock: {
    ...anyone,
    summary: "Move this server's clock, which runs on from there. Null is the real time",
    path: '/dev/clock',
    body: z.object({ now: isoInstant.nullable() }),
    reply: time,
  },
  demoInvite: {
    ...anyone,
    summary: "The demo crew's invite code, after bringing the crew up to the server's today",
    path: '/dev/demo-invite',
    reply: z.object({ code: z.string() }),
  },
  pushes: {
    ...anyone,
    summary: 'The pushes that this server has sent, oldest first',
    method: 'GET',
    path: '/dev/pushes',
    reply: z.object({ pushes: z.array(push) }),
  },
  runHourlyJob: {
    ...anyone,
    summary:
      'Delete expired photos and all else whose time has passed, and answer when that is done',
    path: '/dev/hourly-job',
    reply: done,
  },
} as const satisfies Record<string, Endpoint>;

export function createDevClient(options: Omit<ClientOptions, 'token'>) {
  return clientOf(devApi, { ...options, token: () => null });
}
