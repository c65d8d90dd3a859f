import { createHash } from 'node:crypto';
import { instantOf, localTime, REACTIONS } from '@crews/contract';
import { daysOf, showedUp, type Day, type Mark } from '@crews/core';
import type { Db } from '@crews/server/db/connection';
import { editProfile } from '@crews/server/features/account/queries';
import { STREAK_CHANGED } from '@crews/server/features/board/checkpoints';
import { newCrewHabit } from '@crews/server/features/crews/habit';
import { announce, crewChanged } from '@crews/server/features/live/notices';
import { takeSeat } from '@crews/server/features/members/joining';
import type { Keeping } from '@crews/server/features/photos/files';
import { accountFor, emailProof } from '@crews/server/features/signIn/identities';
import { sql } from 'kysely';
import { topUpPhotos } from './demoPhotos';

const crewId = 'da770000-0000-4000-8000-000000000001';

/**
 * Each repeats a rhythm of days, and marks today once it is past `stretchesAt` where they live. Ana
 * has always marked and Sam never has, so there is someone to cheer and someone to nudge.
 */
const CAST = [
  {
    name: 'Ana',
    color: 'coral',
    timeZone: 'Europe/Lisbon',
    daysIn: 47,
    stretchesAt: 0,
    rhythm: 'FFFFFFmFFFF',
  },
  {
    name: 'Kenji',
    color: 'indigo',
    timeZone: 'Asia/Tokyo',
    daysIn: 44,
    stretchesAt: 6,
    rhythm: 'FFmFFFrFF.FFF',
  },
  {
    name: 'Lea',
    color: 'green',
    timeZone: 'Europe/Berlin',
    daysIn: 33,
    stretchesAt: 8,
    rhythm: 'mFmmF.FmFrmF..FmF',
  },
  {
    name: 'Sam',
    color: 'amber',
    timeZone: 'America/New_York',
    daysIn: 19,
    stretchesAt: 24,
    rhythm: 'Fm.FF..FmF',
  },
] as const;

const MARKS: Record<string, Mark> = {
  F: { status: 'full', count: 10 },
  m: { status: 'minimum', count: 2 },
  r: { status: 'rest', count: null },
};

const emailOf = ({ name }: { name: string }) => `${name.toLowerCase()}@example.com`;

type Actor = (typeof CAST)[number] & { userId: string; joinedOn: Day };

async function found(tx: Db, now: number): Promise<void> {
  for (const person of CAST) {
    const { name, color, timeZone, daysIn } = person;
    const userId = await accountFor(tx, emailProof(emailOf(person)), { timeZone, language: 'en' });
    await editProfile(tx, userId, { name, color, timeZone, acceptTerms: true }, now);
    const joinedOn = localTime(now, timeZone).day - daysIn;
    const founder = person === CAST[0];
    if (founder) {
      const goal = {
        type: 'count',
        unit: 'minutes',
        unitName: '',
        target: 10,
        minimum: 2,
        step: null,
      } as const;
      const draft = {
        name: 'Stretch',
        kind: 'build',
        end: null,
        goal,
        schedule: { type: 'daily' },
      } as const;
      const habit = JSON.stringify(newCrewHabit(draft, 1, joinedOn));
      await tx
        .insertInto('crews')
        .values({ id: crewId, name: 'Dawn Patrol', color: 'teal', adminId: userId, habit })
        .execute();
    }
    await takeSeat(tx, { crewId, userId }, { joinedOn, founder });
  }
}

/** Adds the days that are missing, with reactions. A day that someone has marked stays as it is. */
async function topUp(tx: Db, actor: Actor, friends: Actor[], now: number): Promise<void> {
  const { userId, timeZone, rhythm, stretchesAt } = actor;
  const today = localTime(now, timeZone).day;
  const from = Math.min(today + 1, Math.max(actor.joinedOn, today - 365));
  const days = daysOf({ from, to: today }).flatMap((date) => {
    const mark = MARKS[rhythm.charAt(date % rhythm.length)];
    const updatedAt = instantOf(date, stretchesAt * 60, timeZone);
    if (!mark || updatedAt > now) return [];
    return { crewId, userId, date, ...mark, updatedAt, revision: STREAK_CHANGED.revision };
  });
  if (days.length === 0) return;
  await tx
    .insertInto('crewDays')
    .values(days)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const reactions = days.slice(-7).flatMap(({ date, status, updatedAt }) =>
    friends.flatMap((friend) => {
      const roll = createHash('sha256')
        .update(`${friend.name}${actor.name}${date}`)
        .digest()
        .readUInt8();
      const emoji = REACTIONS[roll % (REACTIONS.length * 2)];
      if (!emoji || !showedUp(status)) return [];
      return { crewId, date, receiverId: userId, senderId: friend.userId, emoji, updatedAt };
    }),
  );
  if (reactions.length === 0) return;
  await tx
    .insertInto('reactions')
    .values(reactions)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Makes the demo crew, or brings it up to today. Returns an invite code. */
export function seedDemoCrew(keeping: Keeping): Promise<string> {
  const now = keeping.clock.now();
  return keeping.db.transaction().execute(async (tx) => {
    await sql`select pg_advisory_xact_lock(hashtext(${crewId}))`.execute(tx);
    const members = tx
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select(['userId', 'email', 'joinedOn', 'inviteCode'])
      .where('crewId', '=', crewId)
      .orderBy('seniority')
      .forNoKeyUpdate('memberships');
    if (!(await members.executeTakeFirst())) await found(tx, now);

    const actors = (await members.execute()).flatMap((member) => {
      const person = CAST.find((it) => emailOf(it) === member.email);
      return person ? { ...person, ...member } : [];
    });
    for (const actor of actors) {
      await topUp(
        tx,
        actor,
        actors.filter((other) => other !== actor),
        now,
      );
    }
    await topUpPhotos({ ...keeping, db: tx }, crewId, actors);
    await tx.updateTable('memberships').set(STREAK_CHANGED).where('crewId', '=', crewId).execute();
    await announce(tx, [crewChanged(crewId)]);
    return (await members.executeTakeFirstOrThrow()).inviteCode;
  });
}
