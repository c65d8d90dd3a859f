import { api, BOARD_DAYS, localTime, Refusal, type BoardMember, type Crew } from '@crews/contract';
import type { Seat } from '../../access';
import type { Db } from '../../db/connection';
import type { Route } from '../../http/router';
import type { Services } from '../../services';
import { todaysOnEarth } from '../../todays';
import { nudgesSince, reactionsSince } from '../cheers/queries';
import { readMembership } from '../crews/queries';
import { countedThrough, laterCheckpoint, saveCheckpoints } from './checkpoints';
import { readMembers } from './queries';

function withoutCountedPast(member: BoardMember): BoardMember {
  const from = Math.min(countedThrough(member), member.today - BOARD_DAYS) + 1;
  return {
    ...member,
    days: member.days.filter(({ date }) => date >= from),
    pauses: member.pauses.filter(({ to }) => to === null || to >= from),
  };
}

async function boardMembers(db: Db, crew: Crew, viewer: Seat, now: number): Promise<BoardMember[]> {
  const members = [];
  const checkpoints = [];
  for (const { revision, ...row } of await readMembers(db, viewer, todaysOnEarth(now).from)) {
    const member = { ...row, today: localTime(now, row.timeZone).day };
    const later = laterCheckpoint(crew.habit, member);
    if (later) checkpoints.push({ revision, checkpoint: later });
    members.push(withoutCountedPast({ ...member, checkpoint: later ?? member.checkpoint }));
  }
  await saveCheckpoints(db, crew.id, checkpoints);
  return members;
}

export function boardRoutes(route: Route, { db }: Services): void {
  route(api.board, async ({ input: { crewId }, caller: { userId }, now }) => {
    const viewer = { crewId, userId };
    const earliestToday = todaysOnEarth(now).from;
    const [{ crew }, reactions, nudges] = await Promise.all([
      readMembership(db, viewer),
      reactionsSince(db, viewer, earliestToday - BOARD_DAYS + 1),
      nudgesSince(db, viewer, earliestToday),
    ]);
    const members = await boardMembers(db, crew, viewer, now);
    const todays = new Map(members.map((member) => [member.userId, member.today]));
    // The members were read last, so the caller was one for all that is above.
    if (!todays.has(userId)) throw new Refusal('crewNotFound');
    return {
      readAt: now,
      crew: { ...crew, memberCount: members.length },
      members,
      reactions: reactions.filter(
        ({ from, to, date }) =>
          todays.has(from) && date > (todays.get(to) ?? Infinity) - BOARD_DAYS,
      ),
      nudges: nudges.filter(({ from, to, date }) => todays.has(from) && date === todays.get(to)),
    };
  });
}
