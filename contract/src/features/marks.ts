import { entrySchema, isoInstant, pauseSchema } from '@crews/core';
import { z } from 'zod';
import { action, inCrew, stampedAction, type Endpoint } from '../endpoint';
import { MAX_PAUSES } from '../limits';

/** An entry without its note and source, which stay on the phone. */
const sharedEntry = entrySchema.pick({ date: true, status: true, count: true, updatedAt: true });

export const crewDaySchema = sharedEntry.extend({
  /** Of two copies of a day that came from the server, the higher revision is the current one. */
  revision: z.int(),
});

export const pausedSpanSchema = pauseSchema
  .omit({ reason: true })
  .refine(({ from, to }) => to === null || from <= to, 'datesOutOfOrder');

export const ownPausesSchema = z.object({
  spans: z.array(pausedSpanSchema),
  updatedAt: isoInstant,
});

const cursorInPath = z.codec(z.string().regex(/^\d{1,15}$/), z.int(), {
  decode: Number,
  encode: String,
});

export type CrewDay = z.output<typeof crewDaySchema>;
export type OwnPauses = z.output<typeof ownPausesSchema>;

export const markEndpoints = {
  mark: {
    summary: "Set one of the caller's days. The reply is the row that won",
    method: 'PUT',
    path: '/v1/crews/:crewId/days',
    access: 'member',
    params: inCrew,
    body: action.extend(sharedEntry.shape),
    reply: crewDaySchema,
    errors: ['dayClosed', 'beforeJoin'],
  },
  ownDays: {
    summary: "The caller's days that changed after a cursor. Cursor 0 gives them all",
    method: 'GET',
    path: '/v1/crews/:crewId/days/after/:cursor',
    access: 'member',
    params: inCrew.extend({ cursor: cursorInPath }),
    reply: z.object({ days: z.array(crewDaySchema), cursor: z.int(), more: z.boolean() }),
  },
  setPauses: {
    summary: "Replace all of the caller's pauses. The reply is the list that won",
    method: 'PUT',
    path: '/v1/crews/:crewId/pauses',
    access: 'member',
    params: inCrew,
    body: stampedAction.extend({ spans: z.array(pausedSpanSchema).max(MAX_PAUSES) }),
    reply: ownPausesSchema,
  },
} as const satisfies Record<string, Endpoint>;
