import type { CrewDay, Membership } from '@crews/contract';
import {
  continueWith,
  decideMark,
  newHabit,
  nextOrder,
  nextStamp,
  pausesBefore,
  PLAIN_DRAFT,
  resumeHabit,
  ruleOn,
  sameMark,
  type Day,
  type Entry,
  type Habit,
  type PausedSpan,
} from '@crews/core';
import { putRules } from '../commands/habits';
import type { Reader } from '../store/store';
import type { Transaction } from '../store/transaction';
import { enqueue, isCountPrivate, isPending, shareMark } from './outbox';
import { habitOfCrew, LINKS, MEMBERSHIPS, type Link } from './records';
import { formerHabit } from './unlink';
import { requireHabit } from '../commands/refusal';

function same(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** The habit that the user chose to share, or the id for a new one. */
export type HabitChoice = { existing: string } | { fresh: string };

/** Makes sure that the crew has a habit on this phone, tied to this account. */
export async function linkHabit(
  tx: Transaction,
  userId: string,
  { crew, joinedOn }: Membership,
  choice: HabitChoice,
): Promise<void> {
  const link = tx.record(LINKS, crew.id);
  const tied = habitOfCrew(tx.habits(), crew.id);
  const progress = tied && link?.joinedOn === joinedOn ? link : { cursor: 0, pauses: [] };
  tx.putRecord(LINKS, crew.id, { ...progress, userId, joinedOn, crewName: crew.name });
  if (tied) return;

  const { name, kind, end, weekStart, goals, schedules } = crew.habit;
  const own =
    'existing' in choice
      ? requireHabit(tx, choice.existing)
      : (formerHabit(tx, userId, crew.id) ??
        newHabit(
          {
            ...PLAIN_DRAFT,
            name,
            kind,
            end,
            color: crew.color,
            goal: ruleOn(goals, joinedOn),
            schedule: ruleOn(schedules, joinedOn),
          },
          {
            id: choice.fresh,
            order: nextOrder(tx.habits()),
            start: joinedOn,
            weekStart,
            now: tx.now,
          },
        ));
  const habit = { ...resumeHabit(own, 'archive', tx.today), crewId: crew.id };
  tx.putHabit(habit);
  const entry = await tx.entry(habit.id, joinedOn);
  if ('existing' in choice && entry.updatedAt > 0)
    shareMark(tx, habit, { ...entry, updatedAt: nextStamp(tx.now, entry.updatedAt) });
}

/** From the day of joining, the crew's rules are the habit's. Earlier days keep their own. */
export async function followMembership(tx: Transaction, membership: Membership): Promise<void> {
  const { crew, joinedOn } = membership;
  const formerName = tx.record(MEMBERSHIPS, crew.id)?.crew.habit.name;
  tx.putRecord(MEMBERSHIPS, crew.id, membership);
  const habit = habitOfCrew(tx.habits(), crew.id);
  if (!habit) return;
  const followed: Habit = {
    ...habit,
    name: habit.name === formerName ? crew.habit.name : habit.name,
    kind: crew.habit.kind,
    start: Math.min(habit.start, joinedOn),
    end: crew.habit.end,
    goals: continueWith(habit.goals, crew.habit.goals, joinedOn),
    schedules: continueWith(habit.schedules, crew.habit.schedules, joinedOn),
  };
  if (!same(followed, habit)) await putRules(tx, followed);
  takePauses(tx, crew.id, membership.pauses.spans);
}

function sharedPauses({ pauses }: Habit, since: Day): PausedSpan[] {
  return pauses
    .filter(({ to }) => (to ?? Infinity) >= since)
    .map(({ from, to }) => ({ from: Math.max(from, since), to }));
}

export function hasUnsharedPauses(habit: Habit, link: Link | undefined): boolean {
  return link !== undefined && !same(sharedPauses(habit, link.joinedOn), link.pauses);
}

export function sharePauses(tx: Transaction): void {
  for (const habit of tx.habits()) {
    const crewId = habit.crewId ?? '';
    const link = tx.record(LINKS, crewId);
    if (!link || !hasUnsharedPauses(habit, link)) continue;
    const spans = sharedPauses(habit, link.joinedOn);
    const updatedAt = nextStamp(tx.now, tx.record(MEMBERSHIPS, crewId)?.pauses.updatedAt);
    enqueue(tx, link.userId, { name: 'setPauses', input: { crewId, spans, updatedAt } });
    tx.putRecord(LINKS, crewId, { ...link, pauses: spans });
  }
}

function linked(reader: Reader, crewId: string) {
  const [habit, link] = [habitOfCrew(reader.habits(), crewId), reader.record(LINKS, crewId)];
  return habit && link && { habit, link };
}

/**
 * Takes the pauses that another phone made, unless this one has its own to send. Past days that the
 * other did not know as paused stay paused, and go back to the server.
 */
function takePauses(tx: Transaction, crewId: string, spans: PausedSpan[]): void {
  const { habit, link } = linked(tx, crewId) ?? {};
  if (!habit || !link || same(spans, link.pauses)) return;
  if (hasUnsharedPauses(habit, link) || isPending(tx, link.userId, 'setPauses', { crewId })) return;
  const unknown = pausesBefore(link.pauses, tx.today).filter(
    (own) => !spans.some(({ from }) => from === own.from),
  );
  const since = [...unknown, ...spans].map((span) => ({ ...span, reason: 'user' as const }));
  tx.putHabit({ ...habit, pauses: [...pausesBefore(habit.pauses, link.joinedOn), ...since] });
  tx.putRecord(LINKS, crewId, { ...link, pauses: spans });
}

/**
 * Merges the owner's days from the server, leaving alone those with a mark still to send. A row
 * that `answers` this phone's own mark is taken even if older, as when its stamp was cut back.
 */
export async function takeDays(
  tx: Transaction,
  userId: string,
  crewId: string,
  days: CrewDay[],
  { answers = false } = {},
): Promise<void> {
  const { habit, link } = linked(tx, crewId) ?? {};
  if (!habit || link?.userId !== userId) return;
  const taken: Entry[] = [];
  for (const { date, status, count, updatedAt } of days) {
    const own = await tx.entry(habit.id, date);
    if (isPending(tx, userId, 'mark', { crewId, date }) || (!answers && updatedAt < own.updatedAt))
      continue;
    // Where the server is told no count, the phone keeps its own for as long as that agrees.
    const mark =
      count === null && isCountPrivate(habit, own)
        ? status === own.status
          ? own
          : decideMark(ruleOn(habit.goals, date), own, { type: 'choose', status })
        : { status, count };
    if (!sameMark(mark, own))
      taken.push({ ...own, status, count: mark.count, source: 'manual', updatedAt });
    else if (updatedAt !== own.updatedAt) taken.push({ ...own, updatedAt });
  }
  await tx.putEntries(habit.id, taken);
}
