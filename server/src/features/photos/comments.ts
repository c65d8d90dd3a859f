import { api, COMMENT, Refusal } from '@crews/contract';
import { isNewAction } from '../../actions';
import type { Db } from '../../db/connection';
import type { Route } from '../../http/router';
import type { Services } from '../../services';
import { tellAdminIfReported } from '../safety/verdicts';
import { commentShowsTo, requirePhoto, type Viewing } from '../safety/visibility';
import { tellViewers } from './queries';

async function readComments(db: Db, { photoId, userId }: Viewing) {
  const comments = await db
    .selectFrom('comments as c')
    .select(['id', 'userId', 'text', 'createdAt'])
    .where('photoId', '=', photoId)
    .where(commentShowsTo(userId))
    .orderBy('place')
    .execute();
  return { comments };
}

async function requireRoom(tx: Db, author: Viewing): Promise<void> {
  const { count } = await tx
    .selectFrom('comments')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where((eb) => eb.and(author))
    .executeTakeFirstOrThrow();
  if (count >= COMMENT.perMemberAndPhoto) throw new Refusal('commentLimit');
}

function tellOfChange(tx: Db, author: Viewing): Promise<void> {
  const { crewId, photoId } = author;
  return tellViewers(tx, author, { type: 'commentsChanged', crewId, photoId });
}

export function commentRoutes(route: Route, { db }: Services): void {
  route(api.comments, async ({ input, caller: { userId }, now }) => {
    await requirePhoto(db, { ...input, userId }, now);
    return readComments(db, { ...input, userId });
  });

  route(api.postComment, ({ input: { commentId, text, ...photo }, caller, now, change }) =>
    change(async (tx) => {
      const author = { ...photo, userId: caller.userId };
      await requirePhoto(tx, author, now);
      if (await isNewAction(tx, caller.userId, commentId, now)) {
        await requireRoom(tx, author);
        await tx
          .insertInto('comments')
          .values({ ...author, id: commentId, text, createdAt: now })
          .onConflict((conflict) => conflict.doNothing())
          .returning('id')
          .executeTakeFirstOrThrow(() => new Refusal('invalidRequest'));
        await tellOfChange(tx, author);
      }
      return readComments(tx, author);
    }),
  );

  route(api.deleteComment, ({ input: { crewId, commentId }, caller: { userId }, change }) =>
    change(async (tx) => {
      const author = await tx
        .deleteFrom('comments')
        .where((eb) => eb.and({ id: commentId, crewId, userId }))
        .returning(['crewId', 'photoId', 'userId'])
        .executeTakeFirst();
      if (!author) return {};
      await tellOfChange(tx, author);
      await tellAdminIfReported(tx, crewId);
      return {};
    }),
  );
}
