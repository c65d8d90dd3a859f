import { z } from 'zod';
import type { Reading } from '../reading';
import * as json from './json';

const FREQUENCY = { weekly: 1, monthly: 2 };
const STATUS = { deleted: 2, archived: 3 };
const RECORD = { unmarked: 0, amount: 1, rest: 2 };
const BREAK_HABIT = 2;

const habitSchema = z.object({
  uuid: json.text,
  name: json.text,
  desc: json.text,
  type: json.number.nullish(),
  status: json.number.nullish(),
  daily_goal: json.number.nullish(),
  daily_goal_extra: json.number.nullish(),
  daily_goal_unit: json.text,
  freq_type: json.number.nullish(),
  freq_custom: z.string().transform(json.parseJson).pipe(z.array(json.number)).nullish(),
  reminder: z.unknown().optional(),
  records: z.array(z.unknown()).nullish(),
});

const recordSchema = z.object({
  record_date: json.number.pipe(z.int32()),
  record_type: json.number.pipe(z.literal(Object.values(RECORD))),
  record_value: json.number.nullish(),
  reason: json.text,
  is_deleted: json.flag,
});

export async function readTableHabit(file: unknown, reading: Reading): Promise<void> {
  const items = json.listOf(file, 'habits');
  for (const found of json.readHabits(habitSchema, items, json.countRecords(items), reading)) {
    const { name, daily_goal: goal } = found;
    if (found.status === STATUS.deleted) {
      reading.skipped.add('habitDeleted', name ?? '');
      continue;
    }
    const atMost = found.type === BREAK_HABIT;
    const [times, customDays] = found.freq_custom ?? [];
    const days = { [FREQUENCY.weekly]: 7, [FREQUENCY.monthly]: 30 }[found.freq_type ?? 0];
    const target = atMost ? (found.daily_goal_extra ?? goal) : goal;
    const habit = reading.addHabit({
      name,
      key: found.uuid,
      archived: found.status === STATUS.archived,
      unit: found.daily_goal_unit,
      atMost,
      demand: { target, times, days: days ?? customDays },
      judgedAtPeriodEnd: days !== undefined,
      extras: { description: found.desc, reminder: Boolean(found.reminder) },
    });
    await reading.progress.each(found.records ?? [], (item) => {
      const record = json.readItem(recordSchema, item, habit.skipped);
      if (!record || record.is_deleted) return;
      const { record_date: day, record_type: type, record_value: amount = null, reason } = record;
      if (type === RECORD.unmarked) habit.record(day, {}, reason);
      else if (type === RECORD.rest) habit.record(day, { status: 'rest' }, reason);
      else habit.record(day, amount === null ? habit.unreadable('') : { amount }, reason);
    });
  }
}
