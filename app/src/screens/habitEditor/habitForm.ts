import {
  CHALLENGE_LENGTHS,
  isMeasured,
  type Day,
  type Draft,
  type Goal,
  type Schedule,
  type Unit,
  type Weekday,
} from '@crews/core';
import type { Format } from '../../i18n/format';

/**
 * The Editor's fields. They keep what was typed for every choice, so switching back loses nothing,
 * and they are laid out like a `Draft`, so that its errors land on the right field.
 */
export interface HabitForm extends Omit<Draft, 'goal' | 'schedule' | 'end'> {
  goal: {
    measured: boolean;
    unit: Unit;
    unitName: string;
    target: string;
    minimum: string;
    step: string;
    limit: string;
  };
  schedule: { type: Schedule['type']; weekdays: Weekday[]; timesPerWeek: number; everyN: number };
  length: (typeof CHALLENGE_LENGTHS)[number] | 'date';
  end: Day;
}

/** What the fields are relative to. */
export interface Footing {
  start: Day;
  /** The day from which "every few days" counts. */
  cycleStart: Day;
  weekStart: Weekday;
}

export function formOf(
  { goal, schedule, end, ...plain }: Draft,
  { start }: Footing,
  today: Day,
  format: Format,
): HabitForm {
  const counted = goal.type === 'count' ? goal : { target: null, minimum: null, step: null };
  const lastDay = end ?? today + 29;
  return {
    ...plain,
    goal: {
      measured: isMeasured(goal),
      unit: isMeasured(goal) ? goal.unit : 'minutes',
      unitName: isMeasured(goal) ? goal.unitName : '',
      target: format.countField(counted.target),
      minimum: format.countField(counted.minimum),
      step: format.countField(counted.step),
      limit: format.countField(goal.type === 'limit' ? goal.limit : null),
    },
    schedule: {
      type: schedule.type,
      weekdays: schedule.type === 'weekdays' ? schedule.weekdays : [1, 2, 3, 4, 5],
      timesPerWeek: schedule.type === 'timesPerWeek' ? schedule.timesPerWeek : 3,
      everyN: schedule.type === 'everyNDays' ? schedule.everyN : 2,
    },
    length: CHALLENGE_LENGTHS.find((days) => start + days - 1 === lastDay) ?? 'date',
    end: lastDay,
  };
}

function goalOf({ kind, goal }: HabitForm, { readCount }: Format): Goal {
  if (!goal.measured) return { type: kind === 'break' ? 'stop' : 'check' };
  const unit = { unit: goal.unit, unitName: goal.unit === 'custom' ? goal.unitName : '' };
  if (kind === 'break') return { type: 'limit', ...unit, limit: readCount(goal.limit) ?? NaN };
  return {
    type: 'count',
    ...unit,
    target: readCount(goal.target) ?? NaN,
    minimum: readCount(goal.minimum),
    step: readCount(goal.step),
  };
}

export function scheduleOf(
  { type, weekdays, timesPerWeek, everyN }: HabitForm['schedule'],
  { cycleStart, weekStart }: Footing,
): Schedule {
  switch (type) {
    case 'daily':
      return { type };
    case 'weekdays':
      return { type, weekdays };
    case 'timesPerWeek':
      return { type, timesPerWeek, weekStart };
    case 'everyNDays':
      return { type, everyN, startDate: cycleStart };
  }
}

export function lastDayOf(
  { length, end }: Pick<HabitForm, 'length' | 'end'>,
  { start }: Footing,
): Day {
  return length === 'date' ? end : start + length - 1;
}

/** Not yet checked: `draftSchema` does that. */
export function draftFrom(form: HabitForm, footing: Footing, format: Format): Draft {
  const { length, ...fields } = form;
  return {
    ...fields,
    goal: goalOf(form, format),
    schedule: scheduleOf(form.schedule, footing),
    end: form.kind === 'challenge' ? lastDayOf(form, footing) : null,
  };
}
