import { z } from 'zod';
import { countSchema } from './counts';
import { optionalText } from './text';

export const UNITS = ['pages', 'minutes', 'steps', 'none', 'custom'] as const;
export type Unit = (typeof UNITS)[number];

export const MAX_UNIT_NAME = 20;

const measured = {
  unit: z.enum(UNITS),
  /** The user's own word, for the custom unit. */
  unitName: optionalText(MAX_UNIT_NAME),
};

/** What one day asks for. Lenient about the numbers, so that a stored goal can be repaired. */
export const storedGoalSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('check') }),
  z.object({
    type: z.literal('count'),
    ...measured,
    target: countSchema,
    minimum: countSchema.nullable(),
    step: countSchema.nullable(),
  }),
  z.object({ type: z.literal('stop') }),
  z.object({ type: z.literal('limit'), ...measured, limit: countSchema }),
]);

export type Goal = z.output<typeof storedGoalSchema>;
export type CountGoal = Extract<Goal, { type: 'count' }>;
export type BreakGoal = Extract<Goal, { type: 'stop' | 'limit' }>;
export type MeasuredGoal = Extract<Goal, { unit: Unit }>;

export function isBreakGoal(goal: Goal): goal is BreakGoal {
  return goal.type === 'stop' || goal.type === 'limit';
}

export function isMeasured(goal: Goal): goal is MeasuredGoal {
  return goal.type === 'count' || goal.type === 'limit';
}

/** How much "one more" is. Nobody logs a single step, or a single minute on their phone. */
export function stepOf(goal: Goal): number {
  if (goal.type === 'count' && goal.step) return goal.step;
  if (goal.type === 'limit' && goal.unit === 'minutes' && goal.limit >= 15) return 5;
  return isMeasured(goal) && goal.unit === 'steps' ? 500 : 1;
}

export function goalFaults(goal: Goal): { field: string; code: string }[] {
  const faults = [];
  if (isMeasured(goal) && goal.unit === 'custom' && goal.unitName === '') {
    faults.push({ field: 'unitName', code: 'textEmpty' });
  }
  if (goal.type !== 'count') return faults;
  for (const field of ['target', 'minimum', 'step'] as const) {
    if (goal[field] === 0) faults.push({ field, code: 'countZero' });
  }
  for (const field of ['minimum', 'step'] as const) {
    if (goal.target > 0 && (goal[field] ?? 0) > goal.target) {
      faults.push({ field, code: `${field}AboveTarget` });
    }
  }
  return faults;
}

/** A goal that someone may set, in the Editor or for a crew. */
export const goalSchema = storedGoalSchema.superRefine((goal, context) => {
  for (const { field, code } of goalFaults(goal)) {
    context.addIssue({ code: 'custom', path: [field], message: code });
  }
});
