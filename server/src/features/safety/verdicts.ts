import type { ReportTarget, Verdict } from '@crews/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/connection';
import { announce, toUser } from '../live/notices';
import { removeMember } from '../members/departures';
import { tellViewers } from '../photos/queries';

export type Reported = ReportTarget & { crewId: string };

async function adminOf(tx: Db, crewId: string): Promise<string | undefined> {
  const crew = tx.selectFrom('crews').select('adminId').where('id', '=', crewId);
  return (await crew.executeTakeFirst())?.adminId;
}

async function tellAdmin(tx: Db, crewId: string): Promise<void> {
  const adminId = await adminOf(tx, crewId);
  if (adminId) await announce(tx, [toUser(adminId, { type: 'reportsChanged', crewId })]);
}

/** After something that may have changed the crew's moderation queue. */
export async function tellAdminIfReported(tx: Db, crewId: string): Promise<void> {
  const open = await tx
    .selectFrom('reports')
    .select('id')
    .where((eb) => eb.and({ crewId, state: 'open' }))
    .limit(1)
    .executeTakeFirst();
  if (open) await tellAdmin(tx, crewId);
}

async function remove(tx: Db, { crewId, kind, targetId }: Reported, now: number): Promise<void> {
  if (kind === 'member') return removeMember(tx, { crewId, userId: targetId }, now);
  const hidden = await tx
    .updateTable(kind === 'photo' ? 'photos' : 'comments')
    .set({ hidden: true })
    .where((eb) => eb.and({ crewId, id: targetId }))
    .returning(['crewId', 'userId', kind === 'photo' ? 'id as photoId' : 'photoId'])
    .executeTakeFirst();
  const type = kind === 'photo' ? 'photoRemoved' : 'commentsChanged';
  if (hidden) await tellViewers(tx, hidden, { type, crewId, photoId: hidden.photoId });
}

/** Settles every report of one thing. Its crew must be locked. */
export async function settle(
  tx: Db,
  reported: Reported,
  { verdict, by }: { verdict: Verdict; by: 'admin' | 'operator' },
  now: number,
): Promise<void> {
  const adminId = await adminOf(tx, reported.crewId);
  if (by === 'admin' && reported.kind === 'member' && reported.targetId === adminId) return;
  const { numUpdatedRows } = await tx
    .updateTable('reports')
    .set({
      state: verdict === 'keep' ? 'kept' : 'removed',
      // An admin's verdict on their own post is not the last word.
      escalated: by === 'admin' && sql`accused_id = ${adminId}`,
    })
    .where((eb) => eb.and(reported))
    .where((eb) => eb.or({ state: 'open', ...(by === 'operator' && { escalated: true }) }))
    .executeTakeFirst();
  if (!numUpdatedRows || !adminId) return;
  if (verdict === 'remove') await remove(tx, reported, now);
  await tellAdmin(tx, reported.crewId);
}
