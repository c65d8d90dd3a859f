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

/** An item that does not fit its schema is listed, with the field at fault, and costs only itself. */
export function readItem<Schema extends z.ZodType>(
  schema: Schema,
  item: unknown,
  skipped: Remarks<SkipCode>,
  code: 'habitUnreadable' | 'recordUnreadable' = 'recordUnreadable',
): z.output<Schema> | undefined {
  const { data, error } = schema.safeParse(item);
  if (!error) return data;
  const path = error.issues[0]?.path ?? [];
  const found = path.reduce((inner: unknown, key) => fieldOf(inner, String(key)), item);
  const shown = typeof found === 'object' && found !== null ? '…' : String(found ?? '');
  const name = code === 'habitUnreadable' && (fieldOf(item, 'name') ?? fieldOf(item, 'title'));
  const parts = [typeof name === 'string' && name, z.core.toDotPath(path), shown];
  skipped.add(code, parts.filter(Boolean).join(': '));
  return undefined;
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
    .map((habit) => readItem(schema, habit, reading.skipped, 'habitUnreadable'))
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
