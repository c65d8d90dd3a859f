import { isoDay, isoInstant } from '@crews/core';
import { z } from 'zod';
import { idSchema, inCrew, stampedAction, type Endpoint } from '../endpoint';

export const REACTIONS = ['👏', '🔥', '💪', '❤️', '🎉', '🤗'] as const;

/** The date is the receiver's. */
const towardsDay = z.object({ to: idSchema, date: isoDay });

/** One for each sender and day. Null takes it back. */
const emoji = z.enum(REACTIONS).nullable();

export const reactionSchema = towardsDay.extend({ from: idSchema, emoji, updatedAt: isoInstant });
export const nudgeSchema = towardsDay.extend({ from: idSchema, at: isoInstant });

export type Reaction = z.output<typeof reactionSchema>;
export type Nudge = z.output<typeof nudgeSchema>;

export const cheerEndpoints = {
  react: {
    summary:
      "Set or take back the caller's reaction to a member's day. The reply is the one that won",
    method: 'PUT',
    path: '/v1/crews/:crewId/reactions',
    access: 'member',
    params: inCrew,
    body: stampedAction.extend({ ...towardsDay.shape, emoji }),
    reply: reactionSchema,
    errors: ['memberNotFound', 'dayClosed'],
  },
  nudge: {
    summary: 'Nudge a member whose today is open. A second one that day returns the first',
    method: 'POST',
    path: '/v1/crews/:crewId/nudges',
    access: 'member',
    params: inCrew,
    body: towardsDay,
    reply: nudgeSchema,
    errors: ['memberNotFound', 'dayClosed', 'nudgeNotNeeded'],
  },
} as const satisfies Record<string, Endpoint>;
