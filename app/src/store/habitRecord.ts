import { habitSchema, newHabit, PLAIN_DRAFT, type Day, type Habit } from '@crews/core';
import { z } from 'zod';
import { parseJson } from './json';
import { defineCollection } from './records';

export interface HabitRecord {
  habit: Habit;
  /** The stored text, when it could not be read whole and `habit` is what was left of it. */
  damagedBody?: string;
}

/** Unreadable habit records, kept by habit id from the moment that something replaces them. */
export const DAMAGED_HABITS = defineCollection('damagedHabits', z.string());

export function packHabit(habit: Habit): string {
  return JSON.stringify(habitSchema.encode(habit));
}

/** `firstDay` is asked only for a damaged record, as the start that keeps all of its marks. */
export function unpackHabit(id: string, body: string, firstDay: () => Day): HabitRecord {
  const json = parseJson(body);
  const whole = habitSchema.safeParse(json).data;
  if (whole?.id === id) return { habit: whole };

  const fields = z.record(z.string(), z.unknown()).safeParse(json).data ?? {};
  const readable = Object.entries(habitSchema.shape).flatMap(([key, schema]) => {
    const field = schema.safeParse(fields[key]);
    return field.success ? [[key, field.data] as const] : [];
  });
  const plain = newHabit(
    { ...PLAIN_DRAFT, name: '?', goal: { type: fields.kind === 'break' ? 'stop' : 'check' } },
    { id, order: 0, start: firstDay(), weekStart: 1, now: 0 },
  );
  // With the oldest possible stamp, any backup's copy of the habit wins over these remains.
  return {
    habit: { ...plain, ...Object.fromEntries(readable), id, updatedAt: 0 },
    damagedBody: body,
  };
}
