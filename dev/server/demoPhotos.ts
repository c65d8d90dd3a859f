import { randomUUID } from 'node:crypto';
import { instantOf, localTime, MINUTE_MS, REACTIONS } from '@crews/contract';
import { reencode } from '@crews/server/features/photos/encoding';
import { storeFiles, type Keeping } from '@crews/server/features/photos/files';
import { addPhoto } from '@crews/server/features/photos/posting';
import { drawLandscape, type Landscape } from './landscapes';

interface Post {
  by: string;
  daysAgo: number;
  of: Landscape;
  comments: Record<string, string>;
}

const POSTS: Post[] = [
  { by: 'Kenji', daysAgo: 2, of: 'lakeByNight', comments: { Ana: 'Late, but it counts.' } },
  { by: 'Sam', daysAgo: 1, of: 'dunes', comments: {} },
  {
    by: 'Ana',
    daysAgo: 0,
    of: 'seaAtDawn',
    comments: { Kenji: 'Worth the alarm!', Lea: 'Save me a spot tomorrow.' },
  },
  { by: 'Kenji', daysAgo: 0, of: 'blueMountains', comments: { Sam: 'What a place to stretch.' } },
  { by: 'Lea', daysAgo: 0, of: 'mistyForest', comments: {} },
];

const POSTED_AT = 6 * 60 + 42;

interface Actor {
  name: string;
  userId: string;
  timeZone: string;
}

/** Posts the photos that their authors' days still lack. `keeping.db` is the seeding transaction. */
export async function topUpPhotos(keeping: Keeping, crewId: string, actors: Actor[]) {
  const { db: tx, clock } = keeping;
  for (const post of POSTS) {
    const actor = actors.find(({ name }) => name === post.by);
    if (!actor) continue;
    const { userId, timeZone } = actor;
    const date = localTime(clock.now(), timeZone).day - post.daysAgo;
    const posted = tx
      .selectFrom('photos')
      .select('id')
      .where((eb) => eb.and({ crewId, userId, date }));
    if (await posted.executeTakeFirst()) continue;

    const photo = { crewId, photoId: randomUUID() };
    const createdAt = Math.min(clock.now(), instantOf(date, POSTED_AT, timeZone));
    const files = await reencode(await drawLandscape(post.of));
    await storeFiles(keeping, photo, files, async (attach) => {
      await addPhoto(tx, { ...photo, userId }, { date, createdAt }, files);
      await attach(tx);
    });

    for (const [place, friend] of actors.entries()) {
      const text = post.comments[friend.name];
      if (!text) continue;
      const from = { ...photo, userId: friend.userId };
      const at = Math.min(clock.now(), createdAt + (place + 1) * 9 * MINUTE_MS);
      const comment = { ...from, id: randomUUID(), text, createdAt: at };
      const reaction = { ...from, emoji: REACTIONS[place], updatedAt: at };
      await tx.insertInto('comments').values(comment).execute();
      await tx.insertInto('photoReactions').values(reaction).execute();
    }
  }
}
