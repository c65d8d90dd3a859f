import {
  accountSchema,
  api,
  commentsSchema,
  departureSchema,
  membershipSchema,
  pausedSpanSchema,
  photoSchema,
  refusalSchema,
} from '@crews/contract';
import { isoDay, type Habit } from '@crews/core';
import { z } from 'zod';
import { defineCollection, defineSlot, type Collection } from '../store/records';

/** Who is signed in. The session's token is in secure storage, never here. */
export const ACCOUNT = defineSlot('account', accountSchema.nullable(), null);

/** Its comments are null until they were first read. */
const cachedPhotoSchema = photoSchema.extend({
  comments: commentsSchema.shape.comments.nullable(),
});

export type CachedPhoto = z.output<typeof cachedPhotoSchema>;

/** What the server last said, by crew id. Signing out empties them all. */
export const MEMBERSHIPS = defineCollection('memberships', membershipSchema);
export const BOARDS = defineCollection('boards', api.board.reply);
export const PHOTOS = defineCollection('photos', z.array(cachedPhotoSchema));
export const REPORTS = defineCollection('reports', api.moderationQueue.reply.shape.reports);

export const CREW_CACHES: Collection<unknown>[] = [MEMBERSHIPS, BOARDS, PHOTOS, REPORTS];

export const BLOCKED = defineSlot('blocked', api.blockedPeople.reply.shape.people, []);

/** Of several crews, the one that the Crews tab and the widget show. */
export const CHOSEN_CREW = defineSlot('chosenCrew', z.string(), '');

const unsentPhotoSchema = z.object({
  /** It is only ever sent as this account. */
  userId: z.string(),
  crewId: z.string(),
  date: isoDay,
  /** Why the server turned it down. Only the user tries such a one again. */
  refused: refusalSchema.shape.code.nullable(),
});

export type UnsentPhoto = z.output<typeof unsentPhotoSchema>;

/** By photo id, which also names its file. Like the outbox, it outlives a sign-out. */
export const UNSENT_PHOTOS = defineCollection('unsentPhotos', unsentPhotoSchema);

const linkSchema = z.object({
  userId: z.string(),
  crewName: z.string(),
  joinedOn: isoDay,
  /** How far this phone has read its owner's days. */
  cursor: z.int(),
  /** The pauses as last sent or received. A habit whose pauses differ has news for the crew. */
  pauses: z.array(pausedSpanSchema),
});

export type Link = z.output<typeof linkSchema>;

/** By crew id, whose habit is shared and since when. It outlives a sign-out, as the habit does. */
export const LINKS = defineCollection('crewLinks', linkSchema);

/** By account and crew id, the habit that was last shared there, for when they come back. */
export const FORMER_HABITS = defineCollection('formerCrewHabits', z.string());

/** By crew id, a crew that ended for the user through someone else, until they have read it. */
export const FAREWELLS = defineCollection(
  'farewells',
  z.object({ name: z.string(), reason: departureSchema.shape.reason.exclude(['left']) }),
);

export function habitOfCrew(habits: readonly Habit[], crewId: string): Habit | undefined {
  return habits.find((habit) => habit.crewId === crewId);
}
