import { z } from 'zod';
import { entrySchema, type Entry } from '../entry';
import { habitSchema, type Habit } from '../habit';
import { isoInstant } from '../isoCodecs';
import { settingsSchema, type Settings } from '../settings';
import { entryWriter, plainEntryReader } from './entries';

const FORMAT = 'habit-tracker-crews';
const VERSION = 1;

/** Fifty habits marked daily for ten years come to about 22 MB. */
export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;
const MAX_BACKUP_HABITS = 2000;

export interface HabitWithEntries {
  habit: Habit;
  entries: Entry[];
}

export interface Backup {
  exportedAt: number;
  settings: Settings;
  habits: HabitWithEntries[];
}

export type BackupFault =
  | { reason: 'empty' | 'truncated' | 'foreign' | 'newer' | 'oversized' }
  /** `where` is a path into the file, such as `habits[2].entries[40].date`. */
  | { reason: 'invalid'; where: string };

function isUnique(keys: readonly unknown[]): boolean {
  return new Set(keys).size === keys.length;
}

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.int().min(1) });

const fileSchema = headerSchema.extend({
  exportedAt: isoInstant,
  settings: settingsSchema,
  habits: z
    .array(habitSchema.extend({ entries: z.custom<unknown[]>(Array.isArray) }))
    .max(MAX_BACKUP_HABITS)
    .refine((all) => isUnique(all.map(({ id }) => id)))
    .refine((all) => isUnique(all.flatMap(({ crewId }) => crewId ?? []))),
});

/** `device` holds the rest of what the phone knows, for its owner to read. Restore ignores it. */
export function writeBackup(backup: Backup, device: Record<string, unknown>): string {
  const write = entryWriter();
  const file = fileSchema.encode({
    format: FORMAT,
    version: VERSION,
    ...backup,
    habits: backup.habits.map(({ habit, entries }) => ({ ...habit, entries: entries.map(write) })),
  });
  return JSON.stringify({ ...file, device });
}

export function readBackup(text: string): { backup: Backup } | { fault: BackupFault } {
  if (text.length > MAX_BACKUP_BYTES) return { fault: { reason: 'oversized' } };
  const content = text.trim();
  if (content === '') return { fault: { reason: 'empty' } };
  let json: unknown;
  try {
    json = JSON.parse(content);
  } catch {
    return { fault: { reason: beginsLikeBackup(content) ? 'truncated' : 'foreign' } };
  }
  const header = headerSchema.safeParse(json);
  if (!header.success) return { fault: { reason: 'foreign' } };
  if (header.data.version > VERSION) return { fault: { reason: 'newer' } };
  const file = fileSchema.safeParse(json);
  if (!file.success) return invalidAt([], file.error);

  const readPlain = plainEntryReader();
  const habits: HabitWithEntries[] = [];
  for (const { entries: items, ...habit } of file.data.habits) {
    const path = ['habits', habits.length, 'entries'];
    const entries: Entry[] = [];
    for (const item of items) {
      const entry = readPlain(item) ?? entrySchema.safeParse(item).data;
      if (!entry) return invalidAt([...path, entries.length], entrySchema.safeParse(item).error);
      entries.push(entry);
    }
    if (!isUnique(entries.map(({ date }) => date))) return invalidAt(path);
    habits.push({ habit, entries });
  }
  const { exportedAt, settings } = file.data;
  return { backup: { exportedAt, settings, habits } };
}

function invalidAt(path: PropertyKey[], error?: z.ZodError): { fault: BackupFault } {
  const where = z.core.toDotPath([...path, ...(error?.issues[0]?.path ?? [])]);
  return { fault: { reason: 'invalid', where } };
}

function beginsLikeBackup(content: string): boolean {
  const opening = `{"format":"${FORMAT}"`;
  return opening.startsWith(content.slice(0, 200).replace(/\s/g, '').slice(0, opening.length));
}
