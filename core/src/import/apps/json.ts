import { z } from 'zod';
import { parseIsoDate, type Day } from '../../days';
import type { Reading } from '../reading';
import { checkLimit } from '../refusals';
import type { Remarks, SkipCode } from '../remarks';
import { plainNumber } from '../table/numbers';

/** Undefined when the text is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** What lies under a key, if `json` is an object at all. */
export function fieldOf(json: unknown, key: string): unknown {
  return typeof json === 'object' && json !== null ? Reflect.get(json, key) : undefined;
}

export function listOf(json: unknown, key: string): unknown[] {
  const list = fieldOf(json, key);
  return Array.isArray(list) ? list : [];
}

// Fields, as leniently as apps and their versions write them.
export const number = z.union([z.number(), z.string().transform(plainNumber).pipe(z.number())]);
export const text = z.string().nullish();
export const id = z.union([z.string(), z.number().transform(String)]);
export const flag = z.union([z.boolean(), number.transform(Boolean), z.stringbool()]).nullish();

/** The day that an ISO date or timestamp begins with. */
export function writtenDay(timestamp: string): Day | null {
  return parseIsoDate(timestamp.trim().slice(0, 10));
}

/** The field at fault and what it holds, such as `period.period_count: many`. */
function describeFault(item: unknown, { issues }: z.ZodError): string {
  const path = issues[0]?.path ?? [];
  const found = path.reduce((inner: unknown, key) => fieldOf(inner, String(key)), item);
  const shown = typeof found === 'object' && found !== null ? '…' : String(found ?? '');
  const name = fieldOf(item, 'name') ?? fieldOf(item, 'title');
  return [typeof name === 'string' && name, z.core.toDotPath(path), shown]
    .filter(Boolean)
    .join(': ');
}

/** A record that does not fit its schema is listed, and costs only itself. */
export function readItem<Schema extends z.ZodType>(
  schema: Schema,
  item: unknown,
  skipped: Remarks<SkipCode>,
): z.output<Schema> | undefined {
  const { data, error } = schema.safeParse(item);
  if (error) skipped.add('recordUnreadable', describeFault(item, error));
  return data;
}

/** One odd setting must not cost a habit its history, so it is read again without that. */
function readHabit<Schema extends z.ZodType>(
  schema: Schema,
  habit: unknown,
  skipped: Remarks<SkipCode>,
): z.output<Schema> | undefined {
  const { data, error } = schema.safeParse(habit);
  if (!error) return data;
  const blanks = Object.fromEntries(error.issues.map(({ path }) => [String(path[0]), null]));
  const mended = schema.safeParse({ ...(typeof habit === 'object' && habit), ...blanks }).data;
  const isHabit = mended !== undefined && error.issues.every(({ path }) => path.length > 0);
  skipped.add(isHabit ? 'valueUnreadable' : 'habitUnreadable', describeFault(habit, error));
  return isHabit ? mended : undefined;
}

/** The habits that fit the schema. `records` is how many marks the file holds for all of them. */
export function readHabits<Schema extends z.ZodType>(
  schema: Schema,
  habits: readonly unknown[],
  records: number,
  reading: Reading,
): z.output<Schema>[] {
  checkLimit('tooManyHabits', habits.length);
  checkLimit('tooManyMarks', records);
  reading.progress.begin('marks', records);
  return habits
    .map((habit) => readHabit(schema, habit, reading.skipped))
    .filter((habit) => habit !== undefined);
}

export function countRecords(habits: readonly unknown[]): number {
  return habits.reduce((sum: number, habit) => sum + listOf(habit, 'records').length, 0);
}

/** In the user's own order, where the app keeps one. */
export function inOrder<Item>(
  items: readonly Item[],
  positionOf: (item: Item) => number | null | undefined,
): Item[] {
  return items
    .map((item, index) => ({ item, index, position: positionOf(item) ?? 0 }))
    .sort((a, b) => a.position - b.position || a.index - b.index)
    .map(({ item }) => item);
}
