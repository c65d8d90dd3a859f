import {
  daysOf,
  historyOf,
  outcomeOn,
  periodOn,
  showedUp,
  streakOf,
  type Day,
  type Outcome,
  type Streak,
  type Timetable,
} from '@crews/core';
import type { Board, BoardMember } from './features/board';
import type { Reaction } from './features/cheers';
import type { CrewHabit } from './features/crews';
import { BOARD_DAYS } from './limits';
import { isTimeZone, localTime } from './zones';

export interface BoardDay {
  date: Day;
  /** The crew sees a pause as rest. */
  outcome: Exclude<Outcome, 'paused'>;
  count: number | null;
  reactions: Reaction[];
}

export interface BoardRow {
  member: BoardMember;
  /** In the member's own zone. */
  today: BoardDay;
  /** Oldest first, ending with today. */
  lastSeven: BoardDay[];
  showedUp: boolean;
  streak: Streak;
  /** The viewer's nudge to this member today. */
  nudge: 'possible' | 'sent' | null;
}

export function memberTimetable(
  { end, schedules }: CrewHabit,
  { joinedOn, pauses }: Pick<BoardMember, 'joinedOn' | 'pauses'>,
): Timetable {
  return { start: joinedOn, end, schedules, pauses };
}

/** The board as `viewerId` sees it at `now`, however long ago it was read. */
export function boardRows(board: Board, viewerId: string, now: number): BoardRow[] {
  return board.members.map((member) => {
    const timetable = memberTimetable(board.crew.habit, member);
    const history = historyOf(member.days);
    const theirDate = dateOf(member, now);
    const dayOn = (date: Day): BoardDay => {
      const outcome = outcomeOn(timetable, history, date, theirDate);
      return {
        date,
        outcome: outcome === 'paused' ? 'rest' : outcome,
        count: member.days.find((day) => day.date === date)?.count ?? null,
        reactions: board.reactions.filter(
          (it) => it.to === member.userId && it.date === date && it.emoji !== null,
        ),
      };
    };
    const today = dayOn(theirDate);
    const nudged = board.nudges.some(
      ({ from, to, date }) => from === viewerId && to === member.userId && date === theirDate,
    );
    const weekIsMade = periodOn(timetable, history, theirDate, theirDate)?.verdict === 'hit';
    const needsNudge =
      today.outcome === 'open' && !weekIsMade && member.userId !== viewerId && !member.blocked;
    return {
      member,
      today,
      lastSeven: daysOf({ from: theirDate - BOARD_DAYS + 1, to: theirDate }).map(dayOn),
      showedUp: showedUp(today.outcome),
      streak: streakOf(timetable, history, theirDate, member.checkpoint),
      nudge: needsNudge ? (nudged ? 'sent' : 'possible') : null,
    };
  });
}

/** This phone's clock may be behind, and its list of zones older than the member's. */
function dateOf({ today, timeZone }: BoardMember, now: number): Day {
  return isTimeZone(timeZone) ? Math.max(today, localTime(now, timeZone).day) : today;
}
