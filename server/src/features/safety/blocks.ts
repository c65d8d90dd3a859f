import { api, Refusal } from '@crews/contract';
import type { NotNull } from 'kysely';
import { isNewAction } from '../../actions';
import type { Db } from '../../db/connection';
import type { Tables } from '../../db/tables';
import type { Route } from '../../http/router';
import type { Services } from '../../services';
import { announce, toUser } from '../live/notices';

type Block = Tables['blocks'];

/** Past crews count, so that leaving does not dodge a block. */
function crewsEverOf(db: Db, userId: string) {
  const from = (table: 'memberships' | 'departures') =>
    db.selectFrom(table).select('crewId').where('userId', '=', userId);
  return from('memberships').union(from('departures'));
}

async function addBlock(tx: Db, block: Block): Promise<boolean> {
  if (block.userId === block.blockedId) throw new Refusal('invalidRequest');
  // The list of blocked people gives names, so it must not take a stranger's id.
  await tx
    .selectFrom(crewsEverOf(tx, block.userId).as('own'))
    .select('crewId')
    .where('crewId', 'in', crewsEverOf(tx, block.blockedId))
    .executeTakeFirstOrThrow(() => new Refusal('memberNotFound'));
  const { numInsertedOrUpdatedRows } = await tx
    .insertInto('blocks')
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return Boolean(numInsertedOrUpdatedRows);
}

async function liftBlock(tx: Db, block: Block): Promise<boolean> {
  const { numDeletedRows } = await tx
    .deleteFrom('blocks')
    .where((eb) => eb.and(block))
    .executeTakeFirst();
  return Boolean(numDeletedRows);
}

export function blockRoutes(route: Route, { db }: Services): void {
  route(api.blockedPeople, async ({ caller }) => ({
    people: await db
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blocks.blockedId')
      .select(['users.id as userId', 'name', 'color'])
      .where('blocks.userId', '=', caller.userId)
      .orderBy('name')
      .$narrowType<{ name: NotNull }>()
      .execute(),
  }));

  for (const [endpoint, write] of [
    [api.block, addBlock],
    [api.unblock, liftBlock],
  ] as const) {
    route(endpoint, ({ input: { actionId, userId: blockedId }, caller: { userId }, now, change }) =>
      change(
        async (tx) => {
          const isNew = await isNewAction(tx, userId, actionId, now);
          if (isNew && (await write(tx, { userId, blockedId }))) {
            const reload = { type: 'reload' } as const;
            await announce(tx, [toUser(userId, reload), toUser(blockedId, reload)]);
          }
          return {};
        },
        [blockedId],
      ),
    );
  }
}
