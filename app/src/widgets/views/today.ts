import {
  decideMark,
  isBreakGoal,
  isDueOn,
  isMeasured,
  outcomeOn,
  ruleOn,
  sameMark,
  showedUp,
  statusOn,
  withStatus,
  yearOf,
  type Day,
  type Entry,
  type Status,
} from '@crews/core';
import { describeOutcome, describeProgress, describeStep } from '../../i18n/describe';
import type { Words } from '../../i18n/words';
import { links } from '../../navigation/links';
import { describeDay } from '../../screens/today/describeDay';
import { emptyYear, withDays } from '../../store/packedYear';
import { entryOn, needsRepair, streakOn, type Tracked } from '../../store/tracked';
import type { Picture } from '../pictures';
import { tapAction, type Offer } from '../taps';
import type { Notice } from './notice';

const MOST_HABITS = 12;
/** So many steps can be added in a day without the app. The next tap opens it. */
const TAPS_AHEAD = 10;

export interface Face {
  status: Status;
  circle: Picture;
  detail: string;
  /** For a row with no room for the detail. */
  brief: string;
  warning?: string;
  /** What a tap on the circle marks, in words. Without it, a tap opens the day. */
  action?: string;
}

export interface TodayRow {
  name: string;
  offer: Offer;
  /** As it is now, and then after each tap. */
  faces: [Face, ...Face[]];
}

/** It shows no streaks: on iOS, a later day's entry cannot know of this day's taps. */
export interface TodayView {
  type: 'today';
  day: Day;
  title: string;
  date: string;
  weekday: string;
  /** "2 of 4", and then with each further habit done. */
  tallies: [string, ...string[]];
  rows: TodayRow[];
}

/** Where there is no room for all, those still open come first. The order stays the user's. */
export function mostPressing<Item>(
  items: readonly Item[],
  room: number,
  statusOf: (item: Item) => Status,
): Item[] {
  const urgency = (item: Item) => ['minimum', 'unmarked'].indexOf(statusOf(item));
  const chosen = [...items].sort((a, b) => urgency(b) - urgency(a)).slice(0, room);
  return items.filter((item) => chosen.includes(item));
}

/** The habit as it would be with this entry, for describing that day alone. */
function supposing(tracked: Tracked, entry: Entry): Tracked {
  const { year, details } = withDays(emptyYear(yearOf(entry.date)), [[entry.date, entry]]);
  const history = withStatus(tracked.history, entry.date, entry.status);
  return { ...tracked, history, details: { [year]: details } };
}

function faceOf(words: Words, tracked: Tracked, { date, status, count }: Entry): Face {
  const { habit, history } = tracked;
  const goal = ruleOn(habit.goals, date);
  const adds = tapAction(goal).type === 'add';
  const counting = goal.type === 'count' && goal.target > 0 && (status === 'unmarked' || adds);
  const outcome = outcomeOn(habit, history, date, date);
  const { state, warning } = describeDay(words, tracked, streakOn(tracked, date), date, date);
  return {
    status,
    circle: {
      shape: 'circle',
      ink: habit.color,
      outcome,
      progress: counting ? (count ?? 0) / goal.target : 0,
      adds,
    },
    detail: state ?? warning ?? '',
    brief:
      isMeasured(goal) && count !== null
        ? describeProgress(words, goal, count)
        : describeOutcome(words, goal, outcome),
    // Once a count has begun, each tap must show in it.
    warning: count === null ? warning : undefined,
  };
}

function rowOf(words: Words, tracked: Tracked, day: Day): TodayRow {
  const { id, name, goals } = tracked.habit;
  const goal = ruleOn(goals, day);
  const tap = tapAction(goal);
  const action =
    goal.type === 'count' && tap.type === 'add'
      ? words.t('mark.addStep', { name, amount: describeStep(words, goal, tap.amount) })
      : words.t(isBreakGoal(goal) ? 'mark.kept' : 'mark.done', { name });

  let entry = entryOn(tracked, day);
  let face = faceOf(words, tracked, entry);
  const offer = { habitId: id, day, stamp: entry.updatedAt };
  const faces: TodayRow['faces'] = [face];
  while (faces.length <= TAPS_AHEAD && !needsRepair(tracked)) {
    const mark = decideMark(goal, entry, tap);
    if (sameMark(mark, entry)) break;
    face.action = action;
    entry = { ...entry, ...mark };
    face = faceOf(words, supposing(tracked, entry), entry);
    faces.push(face);
  }
  return { name, offer, faces };
}

export function todayView(words: Words, habits: readonly Tracked[], day: Day): TodayView | Notice {
  const { t, format } = words;
  const due = habits.filter(({ habit }) => isDueOn(habit, day));
  if (due.length === 0) {
    const [title, body] = [t('widgets.today.freeDay'), t('widgets.today.freeDayBody')];
    return { type: 'notice', title, body, action: t('widgets.open'), link: links.today };
  }

  const statusOf = ({ history }: Tracked) => statusOn(history, day);
  const done = due.map(statusOf).filter(showedUp).length;
  const tally = (more: number) => t('widgets.today.tally', { done: done + more, due: due.length });
  const shown = mostPressing(due, MOST_HABITS, statusOf);
  const open = shown.filter((tracked) => !showedUp(statusOf(tracked)));
  return {
    type: 'today',
    day,
    title: t('widgets.today.name'),
    date: format.title(day, 'day'),
    weekday: format.title(day, 'weekday'),
    tallies: [tally(0), ...open.map((_, index) => tally(index + 1))],
    rows: shown.map((tracked) => rowOf(words, tracked, day)),
  };
}
