import {
  localTime,
  Refusal,
  validOrRefused,
  type Crew,
  type CrewHabit,
  type CrewHabitDraft,
} from '@crews/contract';
import {
  draftSchema,
  hasEnded,
  isWeekly,
  latestChange,
  reschedule,
  sameRule,
  withRule,
  type Day,
  type Schedule,
  type Weekday,
} from '@crews/core';
import { z } from 'zod';
import type { Db } from '../../db/connection';
import { STREAK_CHANGED } from '../board/checkpoints';

/** The Editor's rule for a challenge's last day, which depends on today. */
function checkEnd(habit: CrewHabitDraft, today: Day, edited?: CrewHabit): void {
  const { end } = draftSchema(today, edited).shape;
  validOrRefused(z.object({ habit: z.object({ end }) }).safeParse({ habit }));
}

/** The week is the crew's, whichever phone the admin edits on. */
function inWeekFrom(weekStart: Weekday, schedule: Schedule): Schedule {
  return isWeekly(schedule) ? { ...schedule, weekStart } : schedule;
}

export function newCrewHabit(draft: CrewHabitDraft, weekStart: Weekday, today: Day): CrewHabit {
  checkEnd(draft, today);
  const { goal, schedule, ...plain } = draft;
  return {
    ...plain,
    start: today,
    weekStart,
    goals: [{ from: today, rule: goal }],
    schedules: [{ from: today, rule: inWeekFrom(weekStart, schedule) }],
  };
}

/** The date of the member furthest east. A day that has ended for anyone must not become due. */
async function latestToday(tx: Db, crewId: string, now: number): Promise<Day> {
  const members = await tx
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select('timeZone')
    .where('crewId', '=', crewId)
    .execute();
  return Math.max(...members.map(({ timeZone }) => localTime(now, timeZone).day));
}

export async function editCrewHabit(
  tx: Db,
  { id, habit }: Crew,
  draft: CrewHabitDraft,
  today: Day,
  now: number,
): Promise<void> {
  if (hasEnded(habit, today)) throw new Refusal('challengeOver');
  // Members may have linked years of marks, which the other kind would read the opposite way.
  if ((habit.kind === 'break') !== (draft.kind === 'break')) throw new Refusal('kindFixed');
  checkEnd(draft, today, habit);

  const earlierMark = await tx
    .selectFrom('crewDays')
    .select('date')
    .where('crewId', '=', id)
    .where('date', '<', today)
    .where('status', '!=', 'unmarked')
    .limit(1)
    .executeTakeFirst();
  const { goal, schedule, ...plain } = draft;
  const { goals, schedules, weekStart } = habit;
  const edited: CrewHabit = {
    ...habit,
    ...plain,
    goals: sameRule(latestChange(goals).rule, goal) ? goals : withRule(goals, today, goal),
    schedules: reschedule(
      schedules,
      inWeekFrom(weekStart, schedule),
      await latestToday(tx, id, now),
      Boolean(earlierMark),
    ),
  };
  await tx
    .updateTable('crews')
    .set({ habit: JSON.stringify(edited) })
    .where('id', '=', id)
    .execute();
  await tx.updateTable('memberships').set(STREAK_CHANGED).where('crewId', '=', id).execute();
}
