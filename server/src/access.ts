import { Refusal, type Access } from '@crews/contract';
import type { Db } from './db/connection';

/** Who a well-signed token names. Only `requireAccess` knows whether its session still stands. */
export interface Caller {
  userId: string;
  sessionId: string;
}

/** One person's place in one crew. */
export interface Seat {
  crewId: string;
  userId: string;
}

export async function requireAccess(
  db: Db,
  access: Exclude<Access, 'public'>,
  { sessionId }: Caller,
  crewId: string | null,
): Promise<void> {
  const found = await db
    .selectFrom('sessions as s')
    .leftJoin('memberships as m', (join) =>
      join.onRef('m.userId', '=', 's.userId').on('m.crewId', '=', crewId),
    )
    .leftJoin('crews as c', 'c.id', 'm.crewId')
    .select(['s.userId', 'c.adminId'])
    .where('s.id', '=', sessionId)
    .executeTakeFirst();
  if (!found) throw new Refusal('unauthenticated');
  if (access === 'account') return;
  if (found.adminId === null) throw new Refusal('crewNotFound');
  if (access === 'admin' && found.adminId !== found.userId) throw new Refusal('adminOnly');
}

/** The crews of each of these sessions. One that has ended is left out. */
export async function crewsBySession(db: Db, sessionIds: string[]): Promise<Map<string, string[]>> {
  const rows = await db
    .selectFrom('sessions as s')
    .select((eb) => [
      's.id',
      eb
        .fn<string[]>('array', [
          eb
            .selectFrom('memberships as m')
            .select('m.crewId')
            .whereRef('m.userId', '=', 's.userId'),
        ])
        .as('crewIds'),
    ])
    .where((eb) => eb('s.id', '=', eb.fn.any(eb.val(sessionIds))))
    .execute();
  return new Map(rows.map(({ id, crewIds }) => [id, crewIds]));
}
