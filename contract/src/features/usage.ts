import { z } from 'zod';
import { done, type Endpoint } from '../endpoint';
import { USAGE } from '../limits';

export const SCREEN_NAMES = [
  'Today',
  'Month',
  'Year',
  'Crews',
  'Settings',
  'HabitDay',
  'HabitEditor',
  'History',
  'Challenge',
  'Archive',
  'Paywall',
  'Themes',
  'Order',
  'Timer',
  'Insights',
  'Notes',
  'Streak',
  'Print',
  'Recap',
  'Import',
  'Snapshots',
  'SignIn',
  'Profile',
  'Join',
  'Scan',
  'CrewEditor',
  'CrewSettings',
  'Invite',
  'PhotoPost',
  'Story',
  'Moderation',
  'Blocked',
  'Language',
] as const;

export const USAGE_EVENTS = [
  'appOpened',
  'habitCreated',
  'dayMarked',
  'crewStarted',
  'crewJoined',
  'nudgeSent',
  'reactionSent',
  'photoPosted',
  'commentPosted',
] as const;

const screenSchema = z.enum(SCREEN_NAMES);
const count = z.int().min(1).max(USAGE.maxCount);
const position = z.int().min(0).max(1e9);

export const errorTypeSchema = z.string().regex(/^([A-Z][A-Za-z0-9]{0,50})?(Error|Exception)$/);

/** A place in the app's bundle. It has no path, since a path can hold an install's id. */
export const stackFrameSchema = z.strictObject({
  name: z
    .string()
    .regex(/^[A-Za-z_$][\w$.]{0,79}$/)
    .nullable(),
  line: position,
  column: position,
});

/** An error's message can hold typed text, so there is no place for it. */
export const crashSchema = z.strictObject({
  type: errorTypeSchema,
  screen: screenSchema.nullable(),
  /** Innermost first. */
  frames: z.array(stackFrameSchema).max(USAGE.maxFrames),
});

const usageSchema = z.strictObject({
  appVersion: z.string().regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/),
  platform: z.enum(['ios', 'android', 'web']),
  events: z.partialRecord(z.enum(USAGE_EVENTS), count),
  /** How often each was opened. */
  screens: z.partialRecord(screenSchema, count),
  crashes: z.array(crashSchema).max(USAGE.maxCrashes),
});

export type ScreenName = (typeof SCREEN_NAMES)[number];
export type UsageEvent = (typeof USAGE_EVENTS)[number];
export type Crash = z.output<typeof crashSchema>;
export type Usage = z.output<typeof usageSchema>;

export const usageEndpoints = {
  sendUsage: {
    summary: "Add a batch of anonymous counts and crashes to the day's totals",
    method: 'POST',
    path: '/v1/usage',
    access: 'public',
    body: usageSchema,
    reply: done,
  },
} as const satisfies Record<string, Endpoint>;
