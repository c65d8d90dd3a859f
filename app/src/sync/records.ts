import {
  accountSchema,
  api,
  departureSchema,
  membershipSchema,
  pausedSpanSchema,
} from '@crews/contract';
import { isoDay, type Habit } from '@crews/core';
import { z } from 'zod';
import { defineCollection, defineSlot } from '../store/records';

/** Who is signed in. The session's token is in secure storage, never here. */
export const ACCOUNT = defineSlot('account', accountSchema.nullable(), null);

/** What the server last said, by crew id. Signing out empties both. */
export const MEMBERSHIPS = defineCollection('memberships', membershipSchema);
export const BOARDS = defineCollection('boards', api.board.reply);

const linkSchema = z.object({
  userId: z.string(),
  joinedOn: isoDay,
  /** How far this phone has read its owner's days. */
  cursor: z.int(),
  /** The pauses as last sent or received. A habit whose pauses differ has news for the crew. */
  pauses: z.array(pausedSpanSchema),
});

export type Link = z.output<typeof linkSchema>;

/** By crew id, whose habit is shared and since when. It outlives a sign-out, as the habit does. */
export const LINKS = defineCollection('crewLinks', linkSchema);

/** By crew id, a crew that ended for the user through someone else, until they have read it. */
export const FAREWELLS = defineCollection(
  'farewells',
  z.object({ name: z.string(), reason: departureSchema.shape.reason.exclude(['left']) }),
);

export function habitOfCrew(habits: readonly Habit[], crewId: string): Habit | undefined {
  return habits.find((habit) => habit.crewId === crewId);
}
