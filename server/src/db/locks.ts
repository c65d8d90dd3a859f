import type { Db } from './connection';

// Limits are checked under these locks. To rule out deadlocks, a transaction takes accounts before
// crews, and each kind in the order of its ids.

export function lockAccounts(tx: Db, userIds: string[]) {
  return tx
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function lockCrew(tx: Db, crewId: string) {
  return tx.selectFrom('crews').select('id').where('id', '=', crewId).forNoKeyUpdate().execute();
}
