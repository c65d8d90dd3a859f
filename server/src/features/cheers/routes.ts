import { api, instantOf, memberTimetable, Refusal, type Input } from '@crews/contract';
import { historyOf, outcomeOn } from '@crews/core';
import type { Caller } from '../../access';
import { isNewAction, winningStamp } from '../../actions';
import type { Db } from '../../db/connection';
import type { CheerKey } from '../../db/tables';
import type { Route } from '../../http/router';
import type { Services } from '../../services';
import { todaysOnEarth } from '../../todays';
import { readMembership } from '../crews/queries';
import { announce, toCrew, toUser } from '../live/notices';
import { readDay } from '../marks/queries';
import { queuePushes } from '../push/delivery';
import { shieldedFrom } from '../safety/visibility';
import { readNudge, readReaction, readReceiver } from './queries';

function keyOf({ crewId, to, date }: Input<typeof api.nudge>, { userId }: Caller): CheerKey {
  return { crewId, date, receiverId: to, senderId: userId };
}

/** Gives the end of the receiver's day. */
async function requireNudgeNeeded(tx: Db, key: CheerKey, now: number): Promise<number> {
  const receiver = await readReceiver(tx, key, now);
  // A nudge that waited in an outbox must not land on a day that it was not meant for.
  if (key.date !== receiver.today) throw new Refusal('dayClosed');
  const seat = { crewId: key.crewId, userId: key.receiverId };
  const { crew } = await readMembership(tx, seat);
  const day = await readDay(tx, seat, key.date);
  const timetable = memberTimetable(crew.habit, receiver);
  const outcome = outcomeOn(timetable, historyOf(day ? [day] : []), key.date, receiver.today);
  if (outcome !== 'open' || key.senderId === key.receiverId) throw new Refusal('nudgeNotNeeded');
  return instantOf(key.date + 1, 0, receiver.timeZone);
}

export function cheerRoutes(route: Route, { jobs }: Services): void {
  route(api.react, ({ input, caller, now, change }) =>
    change(async (tx) => {
      const { crewId, to, date, emoji } = input;
      const key = keyOf(input, caller);
      const { joinedOn } = await readReceiver(tx, key, now);
      if (date < joinedOn || date > todaysOnEarth(now).to) throw new Refusal('dayClosed');

      const stored = await readReaction(tx, key);
      const isNew = await isNewAction(tx, caller.userId, input.actionId, now);
      const updatedAt = isNew ? winningStamp(input.updatedAt, stored ?? null, now) : null;
      const parties = { from: caller.userId, to, date };
      if (updatedAt === null) return stored ?? { ...parties, emoji: null, updatedAt: now };

      const state = { emoji, updatedAt };
      await tx
        .insertInto('reactions')
        .values({ ...key, ...state })
        .onConflict((conflict) => conflict.constraint('reactions_pkey').doUpdateSet(state))
        .execute();
      const shielded = await shieldedFrom(tx, { crewId, userId: caller.userId });
      await announce(tx, [toCrew({ type: 'reaction', crewId, ...parties, ...state }, shielded)]);
      return { ...parties, ...state };
    }),
  );

  route(api.nudge, ({ input, caller, now, change }) =>
    change(async (tx) => {
      const key = keyOf(input, caller);
      const earlier = await readNudge(tx, key);
      if (earlier) return earlier;

      const expiresAt = await requireNudgeNeeded(tx, key, now);
      await tx
        .insertInto('nudges')
        .values({ ...key, at: now })
        .execute();
      const nudge = { type: 'nudge', ...input, from: caller.userId, at: now } as const;
      const { crewId, from, to } = nudge;
      await announce(tx, [toUser(from, nudge)]);
      // Across a block it looks sent, so that the sender does not learn of the block.
      if ((await shieldedFrom(tx, { crewId, userId: from })).includes(to)) return nudge;
      await announce(tx, [toUser(to, nudge)]);
      await queuePushes(tx, jobs, [{ type: 'nudge', crewId, to }], { senderId: from, expiresAt });
      return nudge;
    }),
  );
}
