import { localTime } from '@crews/contract/zones';
import { countMarks, type Backup } from '@crews/core';
import { z } from 'zod';
import type { Ports } from '../ports';
import { isDiskFull } from '../store/failures';
import type { Sql } from '../store/sql';
import { dump, readDump, type Page } from './dump';
import { REASONS, worthKeeping, type Reason, type Snapshot } from './rotation';

export type Shelf = Pick<Ports, 'snapshotFiles' | 'openCopy' | 'clock'>;

/** A snapshot gets its own name only once it is whole. */
const UNFINISHED = 'unfinished';
const EXTENSION = '.jsonl';

const number = z
  .string()
  .regex(/^-?\d+$/)
  .transform(Number);

/** The name says all that a list shows, so listing reads no file. */
const nameSchema = z.tuple([number, z.enum(REASONS), number, number, number, number]);

/** The newest first. */
export async function listSnapshots({ snapshotFiles }: Shelf): Promise<Snapshot[]> {
  return (await snapshotFiles.list())
    .flatMap((name) => {
      const parts = nameSchema.safeParse(name.replace(EXTENSION, '').split('_')).data;
      if (!parts) return [];
      const [serial, reason, day, minute, habits, marks] = parts;
      return { name, serial, reason, day, minute, habits, marks };
    })
    .sort((a, b) => b.serial - a.serial);
}

/** Adds one and removes none. A store with no habits gets none. Take one at a time. */
export async function takeSnapshot(
  shelf: Shelf,
  select: Sql['all'],
  reason: Reason,
  isDamaged: (habitId: string) => boolean = () => false,
): Promise<void> {
  const { snapshotFiles: files, clock } = shelf;
  if ((await select('SELECT 1 FROM habits LIMIT 1')).length === 0) return;
  if ((await files.list()).includes(UNFINISHED)) await files.remove(UNFINISHED);
  const [newest] = await listSnapshots(shelf);
  const now = clock.now();
  const { day, minute } = localTime(now, clock.timeZone());

  let [habits, marks] = [0, 0];
  function write(page: Page) {
    if (page.table === 'habits') habits += page.rows.length;
    for (const { habit_id, statuses } of page.rows) {
      if (typeof statuses !== 'string' || isDamaged(String(habit_id))) continue;
      marks += countMarks({ from: 0, letters: statuses });
    }
    return files.append(UNFINISHED, `${JSON.stringify(page)}\n`);
  }

  try {
    await files.append(UNFINISHED, JSON.stringify(await dump(select, now, write)));
    const serial = (newest?.serial ?? 0) + 1;
    const parts: z.output<typeof nameSchema> = [serial, reason, day, minute, habits, marks];
    await files.rename(UNFINISHED, parts.join('_') + EXTENSION);
  } catch (error) {
    // On a full disk the next mark needs the room.
    await files.remove(UNFINISHED).catch(() => undefined);
    throw error;
  }
}

/**
 * A full disk stops the change that a snapshot was to precede, since the user can make room. Any
 * other fault of the folder must not keep them from their habits, or from restoring them.
 */
export function stopIfDiskFull(error: unknown): void {
  if (isDiskFull(error)) throw error;
}

export async function rotateSnapshots(shelf: Shelf): Promise<void> {
  const all = await listSnapshots(shelf);
  const kept = worthKeeping(all);
  for (const snapshot of all) {
    if (!kept.includes(snapshot)) await shelf.snapshotFiles.remove(snapshot.name);
  }
}

/** Rejects when the file is damaged. */
export async function readSnapshot(shelf: Shelf, { name }: Snapshot): Promise<Backup> {
  return readDump(await shelf.snapshotFiles.read(name), shelf);
}
