import { z } from 'zod';
import type { Reading } from '../reading';
import { remembering } from '../wording';
import * as json from './json';

const PERIOD_DAYS = { D: 1, W: 7, M: 30, Y: 365 };

const habitSchema = z.object({
  id: json.id.nullish(),
  name: json.text,
  status: z.string().trim().toLowerCase().nullish(),
  tags: z.array(z.string()).nullish(),
  period: z
    .object({
      period_type: z
        .string()
        .trim()
        .toUpperCase()
        .pipe(z.enum(['D', 'W', 'M', 'Y'])),
      period_count: json.number,
      target_count: json.number,
    })
    .nullish(),
  records: z.array(z.unknown()).nullish(),
});

const recordSchema = z.object({ day: z.string(), done: json.flag, text: json.text });

/** A file from the server's own folder wraps the export in `data`. */
export function beaverHabits(file: unknown): unknown[] {
  return json.listOf(json.fieldOf(file, 'data') ?? file, 'habits');
}

export async function readBeaver(file: unknown, reading: Reading): Promise<void> {
  const items = beaverHabits(file);
  const described = json.readHabits(habitSchema, items, json.countRecords(items), reading);
  const dayOf = remembering(json.writtenDay);

  for (const { id, name, status, tags, period, records } of described) {
    if (status === 'soft_delete') {
      reading.skipped.add('habitDeleted', name ?? '');
      continue;
    }
    const days = period && period.period_count * PERIOD_DAYS[period.period_type];
    const habit = reading.addHabit({
      name,
      key: id,
      archived: status === 'archive',
      demand: { times: period?.target_count, days },
      judgedAtPeriodEnd: true,
      extras: { category: tags?.join(', ') },
    });
    await reading.progress.each(records ?? [], (item) => {
      const record = json.readItem(recordSchema, item, habit.skipped);
      if (!record) return;
      const day = dayOf(record.day);
      if (day === null) return habit.skipped.add('dateUnreadable', record.day);
      const ticked = record.text?.includes('#skip') ? 'rest' : 'full';
      habit.record(day, { status: record.done ? ticked : 'unmarked' }, record.text);
    });
  }
}
