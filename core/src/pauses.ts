import { z } from 'zod';
import type { Day } from './days';
import { isoDay } from './isoCodecs';

export const pauseSchema = z.object({
  from: isoDay,
  /** The last paused day, or null while the pause is open-ended. */
  to: isoDay.nullable(),
  reason: z.enum(['user', 'archive', 'plan', 'travel']),
});

export type Pause = z.output<typeof pauseSchema>;
export type PauseReason = Pause['reason'];
export type PausedSpan = Pick<Pause, 'from' | 'to'>;

export function isPausedOn(pauses: readonly PausedSpan[], day: Day): boolean {
  for (const { from, to } of pauses) {
    if (from <= day && (to === null || day <= to)) return true;
  }
  return false;
}

/** The pause for this reason that has not ended by `today`. */
export function runningPause(
  pauses: readonly Pause[],
  reason: PauseReason,
  today: Day,
): Pause | undefined {
  return pauses.find((pause) => pause.reason === reason && (pause.to ?? Infinity) >= today);
}

/** Makes `today` an ordinary day again. The days already spent paused stay paused. */
export function endPause(pauses: readonly Pause[], reason: PauseReason, today: Day): Pause[] {
  return pauses.flatMap((pause) => {
    if (!runningPause([pause], reason, today)) return [pause];
    return pause.from < today ? [{ ...pause, to: today - 1 }] : [];
  });
}

export function startPause(pauses: readonly Pause[], pause: Pause): Pause[] {
  return [...endPause(pauses, pause.reason, pause.from), pause];
}

/** The paused time before a day. */
export function pausesBefore<Paused extends PausedSpan>(
  pauses: readonly Paused[],
  day: Day,
): Paused[] {
  return pauses
    .filter(({ from }) => from < day)
    .map((pause) => ({ ...pause, to: Math.min(pause.to ?? Infinity, day - 1) }));
}
