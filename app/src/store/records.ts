import type { z } from 'zod';

/** Small JSON values by id, for all that is not a habit or a mark. Unreadable ones are skipped. */
export interface Collection<Value> {
  name: string;
  schema: z.ZodType<Value>;
}

/** A collection of one. */
export interface Slot<Value> extends Collection<Value> {
  initial: Value;
}

export const SLOT_ID = 'only';

export function defineCollection<Value>(name: string, schema: z.ZodType<Value>): Collection<Value> {
  return { name, schema };
}

export function defineSlot<Value>(
  name: string,
  schema: z.ZodType<Value>,
  initial: NoInfer<Value>,
): Slot<Value> {
  return { name, schema, initial };
}
