import { z } from 'zod';
import type { Status } from '../../entry';
import type { Reading } from '../reading';
import { keyword, remembering } from '../wording';
import * as json from './json';

const STATUSES = new Map<string, Status>([
  ['daytypecheck', 'full'],
  ['daytypefail', 'missed'],
  ['daytypeskip', 'rest'],
  ['daytypeclear', 'unmarked'],
]);

const habitSchema = z.object({
  uuid: json.text,
  title: json.text,
  position: json.number.nullish(),
  habitType: json.number.nullish(),
  targetValue: json.number.nullish(),
  unit: json.text,
  archived: json.flag,
  deleted_at: json.id.nullish(),
  cue: json.text,
  routine: json.text,
  reward: json.text,
  notification: json.flag,
  categories: z.array(z.unknown()).nullish(),
  events: z.record(z.string(), z.unknown()).nullish(),
});

/** Type, note, amount, and the target as it was on that day. */
const eventSchema = z.tuple(
  [z.string(), json.text, json.number.nullish(), json.number.nullish()],
  z.unknown(),
);

export function haboHabits(file: unknown): unknown[] {
  return Array.isArray(file) ? file : json.listOf(file, 'habits');
}

function countEvents(habit: unknown): number {
  const events = json.fieldOf(habit, 'events');
  return typeof events === 'object' ? Object.keys(events ?? {}).length : 0;
}

export async function readHabo(file: unknown, reading: Reading): Promise<void> {
  const items = haboHabits(file);
  const records = items.reduce((sum: number, item) => sum + countEvents(item), 0);
  const described = json.readHabits(habitSchema, items, records, reading);
  const [typeOf, dayOf] = [remembering(keyword), remembering(json.writtenDay)];

  for (const found of json.inOrder(described, ({ position }) => position)) {
    if (found.deleted_at) {
      reading.skipped.add('habitDeleted', found.title ?? '');
      continue;
    }
    // A yes/no habit keeps whatever target and unit its form started with.
    const numeric = found.habitType !== 0;
    const description = [found.cue, found.routine, found.reward].filter(Boolean).join(' / ');
    const habit = reading.addHabit({
      name: found.title,
      key: found.uuid,
      archived: found.archived,
      unit: numeric ? found.unit : null,
      demand: { target: numeric ? found.targetValue : null },
      extras: { description, reminder: found.notification, category: !!found.categories?.length },
    });

    const events = found.events ?? {};
    let lastJudged = -Infinity;
    await reading.progress.each(Object.keys(events).sort(), (key) => {
      const day = dayOf(key);
      if (day === null) return habit.skipped.add('dateUnreadable', key);
      const event = json.readItem(eventSchema, events[key], habit.skipped);
      if (!event) return;
      const [type, note, amount = null, targetThen] = event;
      const status = STATUSES.get(typeOf(type));
      const isProgress = typeOf(type) === 'daytypeprogress' && amount !== null;
      if (!isProgress && !(status === 'full' && numeric && amount)) {
        return habit.record(day, status ? { status } : habit.unreadable(type), note);
      }
      const target = targetThen ?? found.targetValue;
      habit.demandFrom(lastJudged === -Infinity ? lastJudged : day, { target });
      lastJudged = day;
      habit.record(day, { status, amount }, note);
    });
    if (numeric) habit.demandFrom(lastJudged + 1, { target: found.targetValue });
  }
}
