import { z } from 'zod';
import { roundCount } from './counts';
import { showedUp, type Mark } from './entry';
import { isMeasured, type Goal, type MeasuredGoal } from './goal';
import { isoDay, isoInstant } from './isoCodecs';

const MINUTE_MS = 60_000;

export const MAX_TIMED_MINUTES = 24 * 60;
const LONG_SITTING_MINUTES = 3 * 60;

/** It holds clock readings and never ticks, so it runs on while the app does not. */
export const timerSchema = z.object({
  /** The day on which it started, and to which its minutes go. */
  day: isoDay,
  /** The time of the runs before this one. */
  bankedMs: z.number().min(0),
  /** Null while it is paused. */
  runningSince: isoInstant.nullable(),
});

export type Timer = z.output<typeof timerSchema>;

export function isTimed(goal: Goal): goal is MeasuredGoal & { unit: 'minutes' } {
  return isMeasured(goal) && goal.unit === 'minutes';
}

/** The minutes at which the timer's ring closes. */
export function aimOf(goal: MeasuredGoal): number {
  return goal.type === 'count' ? goal.target : goal.limit;
}

export function elapsedMs({ bankedMs, runningSince }: Timer, now: number): number {
  return bankedMs + Math.max(0, now - (runningSince ?? now));
}

export function withRunning(timer: Timer, running: boolean, now: number): Timer {
  return { ...timer, bankedMs: elapsedMs(timer, now), runningSince: running ? now : null };
}

export interface Milestone {
  name: 'minimum' | 'target' | 'limit';
  /** On the timer, so without the minutes that the day already has. */
  minutes: number;
}

/** What the day has yet to reach, in order. */
export function milestonesOf(goal: Goal, { status, count }: Mark): Milestone[] {
  if (!isTimed(goal)) return [];
  const ahead = (name: Milestone['name'], total: number | null): Milestone[] => {
    const minutes = roundCount((total ?? 0) - (count ?? 0));
    return minutes > 0 ? [{ name, minutes }] : [];
  };
  if (goal.type === 'limit') return ahead('limit', goal.limit);
  const minimum = showedUp(status) || goal.minimum === goal.target ? null : goal.minimum;
  return [...ahead('minimum', minimum), ...ahead('target', goal.target)];
}

/** When a running timer gets there. A paused one never does. */
export function reachedAt({ bankedMs, runningSince }: Timer, { minutes }: Milestone): number {
  return (runningSince ?? Infinity) + Math.round(minutes * MINUTE_MS) - bankedMs;
}

export function lastReached(milestones: Milestone[], elapsed: number): Milestone | undefined {
  return milestones.filter(({ minutes }) => minutes * MINUTE_MS <= elapsed).at(-1);
}

/** To the nearest minute, but never short of a milestone that it has signalled. */
export function minutesToAdd(milestones: Milestone[], elapsed: number): number {
  return Math.max(Math.round(elapsed / MINUTE_MS), lastReached(milestones, elapsed)?.minutes ?? 0);
}

/** It was probably forgotten, or the clock was set back under it: only the user knows its time. */
export function isDoubtful(timer: Timer, goal: MeasuredGoal, now: number): boolean {
  const plausible = Math.min(MAX_TIMED_MINUTES, Math.max(LONG_SITTING_MINUTES, 1.5 * aimOf(goal)));
  return elapsedMs(timer, now) > plausible * MINUTE_MS || now < (timer.runningSince ?? now);
}
