import { z } from 'zod';
import { idSchema, inCrew } from './endpoint';
import { nudgeSchema, reactionSchema } from './features/cheers';
import { departureSchema } from './features/crews';
import { crewDaySchema } from './features/marks';
import { onPhoto, photoReactionSchema, photoSchema } from './features/photos';

export const SOCKET_PATH = '/v1/live';

export const CLOSE_CODES = {
  serverFault: 1011,
  invalidMessage: 4400,
  unauthenticated: 4401,
  /** Too many messages, or the oldest of too many sockets. */
  overLimit: 4429,
} as const;

const message = <Type extends string>(type: Type) => z.object({ type: z.literal(type) });

export const phoneMessageSchema = z.discriminatedUnion('type', [
  /** Always first: a browser cannot set a socket's headers, and an address gets logged. */
  message('hello').extend({ token: z.string() }),
  message('subscribe').extend(inCrew.shape),
  message('unsubscribe').extend(inCrew.shape),
  /** React Native cannot send a protocol ping, so this is how the app finds a dead socket. */
  message('ping'),
]);

const serverMessageSchema = z.discriminatedUnion('type', [
  message('ready'),
  message('subscribed').extend(inCrew.shape),
  message('refused').extend(inCrew.shape),
  message('pong'),

  message('mark').extend({ ...inCrew.shape, userId: idSchema, day: crewDaySchema }),
  message('reaction').extend({ ...inCrew.shape, ...reactionSchema.shape }),
  message('crewChanged').extend(inCrew.shape),
  message('photoPosted').extend({ ...inCrew.shape, photo: photoSchema }),
  message('photoRemoved').extend(onPhoto.shape),
  message('photoReaction').extend({ ...onPhoto.shape, ...photoReactionSchema.shape }),
  message('commentsChanged').extend(onPhoto.shape),

  message('nudge').extend({ ...inCrew.shape, ...nudgeSchema.shape }),
  message('departed').extend(departureSchema.shape),
  message('reportsChanged').extend(inCrew.shape),
  message('accountChanged'),
  message('reload'),
]);

export type PhoneMessage = z.output<typeof phoneMessageSchema>;
export type ServerMessage = z.output<typeof serverMessageSchema>;

function framesOf<Message>(schema: z.ZodType<Message>) {
  return {
    write: (value: Message): string => JSON.stringify(schema.encode(value)),
    /** Null for anything that is not such a message. */
    read(text: string): Message | null {
      try {
        return schema.parse(JSON.parse(text));
      } catch {
        return null;
      }
    },
  };
}

export const phoneFrames = framesOf(phoneMessageSchema);
export const serverFrames = framesOf(serverMessageSchema);

export function socketUrl(baseUrl: string): string {
  return baseUrl.replace(/^http/, 'ws').replace(/\/$/, '') + SOCKET_PATH;
}
