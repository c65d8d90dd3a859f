import {
  fitsKind,
  goalSchema,
  habitSchema,
  isoDay,
  isoInstant,
  requiredText,
  scheduleSchema,
  weekdaySchema,
} from '@crews/core';
import { z } from 'zod';
import { action, done, idSchema, inCrew, type Endpoint } from '../endpoint';
import { MAX_CREW_NAME } from '../limits';
import { colorSchema } from './account';
import { ownPausesSchema } from './marks';

export const crewNameSchema = requiredText(MAX_CREW_NAME);

export const crewHabitSchema = habitSchema.pick({
  name: true,
  kind: true,
  start: true,
  end: true,
  weekStart: true,
  goals: true,
  schedules: true,
});

/** The shared part of the Editor's draft. The server dates it with the admin's today. */
export const crewHabitDraftSchema = habitSchema
  .pick({ name: true, kind: true, end: true })
  .extend({ goal: goalSchema, schedule: scheduleSchema })
  .refine(({ kind, goal, end }) => fitsKind(kind, goal, end), { path: ['kind'] });

export const crewSchema = z.object({
  id: idSchema,
  name: z.string(),
  color: colorSchema,
  adminId: idSchema,
  memberCount: z.int(),
  habit: crewHabitSchema,
});

/** A crew, with what is the caller's own in it. */
export const membershipSchema = z.object({
  crew: crewSchema,
  joinedOn: isoDay,
  /** Counts as the caller's own crew under the plan, whoever is admin. */
  founder: z.boolean(),
  inviteCode: z.string(),
  muted: z.boolean(),
  pauses: ownPausesSchema,
  /** `ownDays` has nothing new for a phone that holds this cursor. */
  cursor: z.int(),
});

export const departureSchema = inCrew.extend({
  reason: z.enum(['left', 'removed', 'deleted']),
  at: isoInstant,
});

export type CrewHabit = z.output<typeof crewHabitSchema>;
export type CrewHabitDraft = z.output<typeof crewHabitDraftSchema>;
export type Crew = z.output<typeof crewSchema>;
export type Membership = z.output<typeof membershipSchema>;
export type Departure = z.output<typeof departureSchema>;

const crewDraft = z.object({
  name: crewNameSchema,
  color: colorSchema,
  habit: crewHabitDraftSchema,
});

export const crewEndpoints = {
  memberships: {
    summary: "The caller's crews, and why they are no longer in others",
    method: 'GET',
    path: '/v1/crews',
    access: 'account',
    reply: z.object({
      memberships: z.array(membershipSchema),
      departures: z.array(departureSchema),
      /** By crew id, the length of each of the caller's moderation queues that is not empty. */
      openReports: z.record(z.string(), z.int()),
    }),
  },
  startCrew: {
    summary: 'Start a crew under a fresh id from the phone, so that a repeat starts no second one',
    method: 'POST',
    path: '/v1/crews',
    access: 'account',
    body: crewDraft.extend({ crewId: idSchema, weekStart: weekdaySchema }),
    reply: membershipSchema,
    errors: ['profileIncomplete', 'proRequired', 'crewLimit', 'crewIdTaken'],
  },
  editCrew: {
    summary: "Change the name, colour or habit. New rules apply from the admin's today",
    method: 'PATCH',
    path: '/v1/crews/:crewId',
    access: 'admin',
    params: inCrew,
    body: action.extend(crewDraft.partial().shape),
    reply: membershipSchema,
    errors: ['kindFixed', 'challengeOver'],
  },
  deleteCrew: {
    summary: 'End the crew for everyone',
    method: 'DELETE',
    path: '/v1/crews/:crewId',
    access: 'admin',
    params: inCrew,
    reply: done,
  },
} as const satisfies Record<string, Endpoint>;
