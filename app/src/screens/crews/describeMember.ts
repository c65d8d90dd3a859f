import {
  memberTimetable,
  type BoardDay,
  type BoardMember,
  type BoardRow,
  type Crew,
  type Reaction,
} from '@crews/contract';
import { historyOf, ruleOn, type Day, type Status } from '@crews/core';
import {
  describeOutcome,
  describeProgress,
  describeStreak,
  describeWeek,
  joinPhrases,
} from '../../i18n/describe';
import type { Words } from '../../i18n/words';

/** The glyph for a member's day, or null where nothing was due. */
export function glyphOf({ outcome }: BoardDay): Status | null {
  switch (outcome) {
    case 'open':
      return 'unmarked';
    case 'lapsed':
      return 'missed';
    case 'unscheduled':
    case 'upcoming':
    case 'outside':
      return null;
    default:
      return outcome;
  }
}

export function describeBoardDay(
  words: Words,
  crew: Crew,
  { date, outcome, count }: BoardDay,
): string {
  const goal = ruleOn(crew.habit.goals, date);
  return outcome === 'open' && goal.type === 'count' && count
    ? describeProgress(words, goal, count)
    : describeOutcome(words, goal, outcome);
}

/** "Done · 23-day streak · Friday there" */
export function describeMember(words: Words, crew: Crew, row: BoardRow, viewersToday: Day): string {
  const { date } = row.today;
  if (date > (crew.habit.end ?? Infinity)) return describeStreak(words, row.streak);
  return joinPhrases(
    describeBoardDay(words, crew, row.today),
    describeWeek(
      words,
      memberTimetable(crew.habit, row.member),
      historyOf(row.member.days),
      date,
      date,
    ),
    row.streak.current > 0 && describeStreak(words, row.streak),
    date !== viewersToday &&
      words.t('board.there', { weekday: words.format.date(date, 'weekday') }),
    row.member.blocked && words.t('block.blocked'),
  );
}

/** The day whose reactions a row shows. Those that came late last night wait for their receiver. */
export function cheeredDay({ today, lastSeven }: BoardRow, isMe: boolean): BoardDay {
  const yesterday = lastSeven.at(-2);
  return isMe && today.reactions.length === 0 && yesterday?.reactions.length ? yesterday : today;
}

/** "🔥 Ana · 👏 You" */
export function describeCheers(
  { t }: Words,
  reactions: readonly Pick<Reaction, 'from' | 'emoji'>[],
  members: readonly BoardMember[],
  me: string | undefined,
): string {
  const cheers = reactions.map(({ from, emoji }) => {
    const sender =
      from === me ? t('board.me') : members.find(({ userId }) => userId === from)?.name;
    return emoji && sender && `${emoji} ${sender}`;
  });
  return joinPhrases(...cheers);
}
