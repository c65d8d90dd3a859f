import { checkpointSchema, isoDay, isoInstant } from '@crews/core';
import { z } from 'zod';
import { inCrew, type Endpoint } from '../endpoint';
import { nudgeSchema, reactionSchema } from './cheers';
import { crewSchema } from './crews';
import { crewDaySchema, pausedSpanSchema } from './marks';
import { personSchema } from './members';

/**
 * What `boardRows` works from. With facts instead of finished streaks, a cached board takes in a
 * live or pending mark, and passes midnight offline, with no request.
 */
const boardMemberSchema = personSchema.extend({
  timeZone: z.string(),
  /** The member's date when the board was read. */
  today: isoDay,
  joinedOn: isoDay,
  /** By the caller. Nobody is told that they are blocked. */
  blocked: z.boolean(),
  checkpoint: checkpointSchema.extend({ through: isoDay, since: isoDay.nullable() }).nullable(),
  /** These two cover the last seven days and everything after the checkpoint. */
  days: z.array(crewDaySchema),
  pauses: z.array(pausedSpanSchema),
});

const boardSchema = z.object({
  readAt: isoInstant,
  crew: crewSchema,
  /** The longest-standing first. */
  members: z.array(boardMemberSchema),
  /** To each member's last seven days. */
  reactions: z.array(reactionSchema),
  /** Those that the caller sent or received, for the receiver's today. */
  nudges: z.array(nudgeSchema),
});

export type BoardMember = z.output<typeof boardMemberSchema>;
export type Board = z.output<typeof boardSchema>;

export const boardEndpoints = {
  board: {
    summary: 'The members with their recent days, reactions and nudges',
    method: 'GET',
    path: '/v1/crews/:crewId/board',
    access: 'member',
    params: inCrew,
    reply: boardSchema,
  },
} as const satisfies Record<string, Endpoint>;
