import { z } from 'zod';
import { action, done, idSchema, inCrew, type Endpoint } from '../endpoint';
import { platformSchema } from './account';

/** The Android channels that pushes name, which the app must create. `quiet` makes no sound. */
export const PUSH_CHANNELS = { normal: 'crews', quiet: 'crews-quiet' } as const;

const addressed = inCrew.extend({ to: idSchema });

/** What expo-notifications gives as a push's `content.data`. */
export const pushDataSchema = z.discriminatedUnion('type', [
  addressed.extend({ type: z.literal('nudge') }),
  addressed.extend({ type: z.literal('photo'), photoId: idSchema }),
]);

export const deviceSchema = z.object({
  platform: platformSchema,
  deviceToken: z.string().regex(/^[\w:-]{1,1024}$/),
  /** An iOS development build, whose token only Apple's sandbox gateway knows. */
  sandbox: z.boolean(),
});

/** Made by the phone for each sign-in, and known to nobody else. */
const registration = z.object({ registrationId: idSchema });

export type PushData = z.output<typeof pushDataSchema>;
export type Device = z.output<typeof deviceSchema>;

export const pushEndpoints = {
  registerDevice: {
    summary: 'Push to this device until the session ends, and no longer for any other session',
    method: 'PUT',
    path: '/v1/session/device',
    access: 'account',
    body: registration.extend(deviceSchema.shape),
    reply: done,
  },
  forgetDevice: {
    summary:
      "End a registration's pushes. It needs no session, for a phone that signed out offline",
    method: 'POST',
    path: '/v1/devices/forget',
    access: 'public',
    body: registration,
    reply: done,
  },
  muteCrew: {
    summary: "Stop or resume this crew's pushes to the caller",
    method: 'PUT',
    path: '/v1/crews/:crewId/muted',
    access: 'member',
    params: inCrew,
    body: action.extend({ muted: z.boolean() }),
    reply: done,
  },
} as const satisfies Record<string, Endpoint>;
