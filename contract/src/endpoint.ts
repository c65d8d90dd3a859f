import { isoInstant } from '@crews/core';
import { z } from 'zod';
import type { ErrorCode } from './errors';

/** `member` and `admin` are of the crew that the path names. */
export type Access = 'public' | 'account' | 'member' | 'admin';

export interface Endpoint {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  params?: z.ZodObject;
  body?: z.ZodObject;
  /** The body is a JPEG's bytes, given as the input's `jpeg`. */
  takesJpeg?: true;
  /** JSON, unless it is `jpegSchema`. */
  reply: z.ZodType;
  /** Besides those that any request, or any at its access level, can meet. */
  errors?: readonly ErrorCode[];
}

/** The path's parameters and the body's fields, as one object. */
export type Input<E extends Endpoint> = (E extends { params: infer P } ? z.output<P> : unknown) &
  (E extends { body: infer B } ? z.output<B> : unknown) &
  (E extends { takesJpeg: true } ? { jpeg: Uint8Array } : unknown);

export type Reply<E extends Endpoint> = z.output<E['reply']>;

const ACCESS_ERRORS: Record<Access, ErrorCode[]> = {
  public: [],
  account: ['unauthenticated'],
  member: ['unauthenticated', 'crewNotFound'],
  admin: ['unauthenticated', 'crewNotFound', 'adminOnly'],
};

export function errorsOf({ access, errors = [] }: Endpoint): ErrorCode[] {
  const anywhere = ['invalidRequest', 'tooLarge', 'rateLimited', 'serverFault'] as const;
  return [...errors, ...ACCESS_ERRORS[access], ...anywhere];
}

/** Lower case, as PostgreSQL gives ids back, so that they compare as text. */
export const idSchema = z.guid().toLowerCase();

export const inCrew = z.object({ crewId: idSchema });
export const done = z.object({});
export const jpegSchema = z.custom<Uint8Array>((bytes) => bytes instanceof Uint8Array);

/** What waits in an outbox. The phone makes the id once, and a repeat changes nothing. */
export const action = z.object({ actionId: idSchema });

/** An action that replaces a whole state, of which the later `updatedAt` wins. */
export const stampedAction = action.extend({ updatedAt: isoInstant });
