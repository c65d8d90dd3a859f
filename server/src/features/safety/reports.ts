import { api, Refusal } from '@crews/contract';
import { isNewAction } from '../../actions';
import type { Db } from '../../db/connection';
import type { Route } from '../../http/router';
import type { Services } from '../../services';
import { announce, toUser } from '../live/notices';
import { readQueue } from './queue';
import { settle, tellAdminIfReported, type Reported } from './verdicts';
import { livePhotos } from './visibility';

/** Blocks are ignored: people block first and report after. */
function findTarget(
  tx: Db,
  { crewId, kind, targetId }: Reported,
  now: number,
): Promise<{ userId: string; photoId?: string } | undefined> {
  const photos = livePhotos(tx, crewId, now).select('p.id as photoId');
  const queries = {
    photo: photos.select('p.userId').where('p.id', '=', targetId),
    comment: photos
      .innerJoin('comments as c', 'c.photoId', 'p.id')
      .select('c.userId')
      .where((eb) => eb.and({ 'c.id': targetId, 'c.hidden': false })),
    member: tx
      .selectFrom('memberships')
      .select('userId')
      .where((eb) => eb.and({ crewId, userId: targetId })),
  };
  return queries[kind].executeTakeFirst();
}

export function reportRoutes(route: Route, { db }: Services): void {
  route(api.report, ({ input: { actionId, reason, ...reported }, caller, now, change }) =>
    change(async (tx) => {
      const { crewId, kind } = reported;
      if (!(await isNewAction(tx, caller.userId, actionId, now))) return {};
      const target = await findTarget(tx, reported, now);
      if (!target || target.userId === caller.userId) throw new Refusal('nothingToReport');
      const { userId: accusedId, photoId } = target;
      await tx
        .insertInto('reports')
        .values({ ...reported, accusedId, reporterId: caller.userId, reason, at: now })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      const type = kind === 'photo' ? 'photoRemoved' : 'commentsChanged';
      if (photoId) await announce(tx, [toUser(caller.userId, { type, crewId, photoId })]);
      await tellAdminIfReported(tx, crewId);
      return {};
    }),
  );

  route(api.moderationQueue, async ({ input: { crewId }, caller: { userId }, now }) => ({
    reports: await readQueue(db, { crewId, userId }, now),
  }));

  route(api.settleReport, ({ input: { actionId, verdict, ...reported }, caller, now, change }) =>
    change(async (tx) => {
      if (await isNewAction(tx, caller.userId, actionId, now)) {
        await settle(tx, reported, { verdict, by: 'admin' }, now);
      }
      return {};
    }),
  );
}
