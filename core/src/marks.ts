import { MAX_COUNT, roundCount } from './counts';
import { NO_MARK, showedUp, type Mark, type Status } from './entry';
import { isBreakGoal, isMeasured, type BreakGoal, type Goal } from './goal';

export type MarkAction =
  | { type: 'tap' }
  /** Raises the day to this status and never lowers it: a hold, a reminder's button. */
  | { type: 'reach'; status: 'full' | 'minimum' }
  | { type: 'add'; amount: number }
  | { type: 'count'; count: number | null }
  | { type: 'choose'; status: Status }
  /** An exact mark: Undo, or one that Habit Day built from the actions above. */
  | { type: 'set'; mark: Mark };

export const TAP: MarkAction = { type: 'tap' };
export const HOLD: MarkAction = { type: 'reach', status: 'minimum' };

/** What a day's mark becomes. Every way of marking goes through here. */
export function decideMark(goal: Goal, mark: Mark, action: MarkAction): Mark {
  switch (action.type) {
    case 'tap':
      return isBreakGoal(goal) ? tapBreak(goal, mark) : tapBuild(goal, mark);
    case 'reach':
      return reach(goal, mark, action.status);
    case 'add':
      return add(goal, mark, action.amount);
    case 'count':
      return action.count === null ? NO_MARK : counted(goal, action.count);
    case 'choose':
      return choose(goal, mark, action.status);
    case 'set':
      return action.mark;
  }
}

/** Today's mark after the goal was edited. A count in another unit would mean nothing. */
export function regrade(mark: Mark, before: Goal, after: Goal): Mark {
  const sameUnit = isMeasured(before) && isMeasured(after) && before.unit === after.unit;
  const comparable =
    isBreakGoal(before) === isBreakGoal(after) &&
    (sameUnit || before.type === 'stop' || after.type === 'stop');
  if (!comparable) return { status: choose(after, NO_MARK, mark.status).status, count: null };
  if (mark.count !== null && statusOfCount(before, mark.count) === mark.status) {
    return counted(after, mark.count);
  }
  return choose(after, mark, mark.status);
}

function limitOf(goal: BreakGoal): number {
  return goal.type === 'limit' ? goal.limit : 0;
}

function statusOfCount(goal: Goal, count: number): Status {
  if (isBreakGoal(goal)) return count > limitOf(goal) ? 'missed' : 'full';
  if (count === 0) return 'unmarked';
  if (goal.type === 'check' || count >= goal.target) return 'full';
  return goal.minimum !== null && count >= goal.minimum ? 'minimum' : 'unmarked';
}

function counted(goal: Goal, exact: number): Mark {
  const count = Math.min(MAX_COUNT, Math.max(0, roundCount(exact)));
  return { status: statusOfCount(goal, count), count };
}

function add(goal: Goal, mark: Mark, amount: number): Mark {
  const next = counted(goal, (mark.count ?? 0) + amount);
  // A held minimum may have no count behind it, and doing more must not take it away.
  const keepsMinimum = amount >= 0 && mark.status === 'minimum' && next.status === 'unmarked';
  return keepsMinimum ? { status: 'minimum', count: next.count } : next;
}

function tapBuild(goal: Goal, mark: Mark): Mark {
  if (goal.type === 'count' && goal.step) return add(goal, mark, goal.step);
  return mark.status === 'full' ? NO_MARK : choose(goal, mark, 'full');
}

function tapBreak(goal: BreakGoal, mark: Mark): Mark {
  return mark.status === 'full' && mark.count === null ? NO_MARK : reach(goal, mark, 'full');
}

function reach(goal: Goal, mark: Mark, status: 'full' | 'minimum'): Mark {
  if (mark.status === 'full') return mark;
  if (isBreakGoal(goal) && (status === 'minimum' || (mark.count ?? 0) > limitOf(goal))) return mark;
  return choose(goal, mark, status);
}

/** Sets a status, with a count that agrees with it. */
function choose(goal: Goal, { count }: Mark, status: Status): Mark {
  if (status === 'unmarked') return NO_MARK;
  if (goal.type === 'check') return { status, count: null };
  const byCount = count === null ? 'unmarked' : statusOfCount(goal, count);
  if (byCount === status) return { status, count };
  if (isBreakGoal(goal)) {
    if (status === 'rest') return { status, count };
    if (status === 'missed') {
      return { status, count: Math.min(MAX_COUNT, Math.floor(limitOf(goal)) + 1) };
    }
    return { status: 'full', count: null };
  }
  if (status === 'full') return { status, count: goal.target };
  if (status === 'minimum' && goal.minimum) return counted(goal, goal.minimum);
  return { status, count: showedUp(byCount) ? null : count };
}
