import { isoInstant } from '@crews/core';
import { z } from 'zod';
import { action, done, idSchema, inCrew, type Endpoint } from '../endpoint';
import { actionOnMember, personSchema } from './members';

export const REPORT_REASONS = ['spam', 'nudity', 'harassment', 'violence', 'other'] as const;

const targetSchema = z.object({
  kind: z.enum(['photo', 'comment', 'member']),
  /** The id of the photo, the comment or the person. */
  targetId: idSchema,
});

const verdictSchema = z.enum(['keep', 'remove']);

/** All open reports of one thing. Nothing in it tells who made them. */
const reportSchema = targetSchema.extend({
  /** Its author, or the member who was reported. */
  person: personSchema,
  /** A comment's words. */
  text: z.string().nullable(),
  /** One for each member who reported it. */
  reasons: z.array(z.enum(REPORT_REASONS)),
  firstReportedAt: isoInstant,
});

export type ReportReason = (typeof REPORT_REASONS)[number];
export type ReportTarget = z.output<typeof targetSchema>;
export type Report = z.output<typeof reportSchema>;
export type Verdict = z.output<typeof verdictSchema>;

export const safetyEndpoints = {
  report: {
    summary: "Report a member, or another's photo or comment, which the caller then no longer sees",
    method: 'POST',
    path: '/v1/crews/:crewId/reports',
    access: 'member',
    params: inCrew,
    body: action.extend({ ...targetSchema.shape, reason: z.enum(REPORT_REASONS) }),
    reply: done,
    errors: ['nothingToReport'],
  },
  moderationQueue: {
    summary: "What waits for the admin's decision, oldest first, whoever has blocked whom",
    method: 'GET',
    path: '/v1/crews/:crewId/reports',
    access: 'admin',
    params: inCrew,
    reply: z.object({ reports: z.array(reportSchema) }),
  },
  settleReport: {
    summary: 'Keep or remove a reported photo, comment or member, if its report is still open',
    method: 'POST',
    path: '/v1/crews/:crewId/verdicts',
    access: 'admin',
    params: inCrew,
    body: action.extend({ ...targetSchema.shape, verdict: verdictSchema }),
    reply: done,
  },
  blockedPeople: {
    summary: 'Those whom the caller has blocked',
    method: 'GET',
    path: '/v1/blocks',
    access: 'account',
    reply: z.object({ people: z.array(personSchema) }),
  },
  block: {
    summary: 'Block someone met in a crew. It works both ways and in every crew',
    method: 'POST',
    path: '/v1/blocks/add',
    access: 'account',
    body: actionOnMember,
    reply: done,
    errors: ['memberNotFound'],
  },
  unblock: {
    summary: "Lift the caller's own block",
    method: 'POST',
    path: '/v1/blocks/lift',
    access: 'account',
    body: actionOnMember,
    reply: done,
  },
} as const satisfies Record<string, Endpoint>;
