import { z } from 'zod';
import { daysOf, parseIsoDate, type Day } from '../../days';
import { colorOfName } from '../colors';
import { impliedEntry } from '../importedEntry';
import type { Reading } from '../reading';
import type { SourceHabit } from '../sourceHabit';
import { remembering } from '../wording';
import * as json from './json';

const MINUTES_PER_DAY = 1440;
const PERIOD_DAYS = { none: 1, day: 1, week: 7, month: 30 };
const TIMESTAMP = /^(.{10})[T ](\d\d):(\d\d)[\d:.]*(?:Z|([+-])(\d\d):?(\d\d))?$/;

const habitSchema = z.object({
  id: json.id,
  name: json.text,
  description: json.text,
  color: json.text.catch(null),
  archived: json.flag,
  isInverse: json.flag,
  orderIndex: json.number.nullish(),
  createdAt: json.text,
});

const intervalSchema = z.object({
  habitId: json.id,
  startDate: z.string(),
  endDate: json.text,
  type: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(['none', 'day', 'week', 'month'])),
  requiredNumberOfCompletions: json.number.nullish(),
  requiredNumberOfCompletionsPerDay: json.number.nullish(),
});

const completionSchema = z.object({
  habitId: json.id,
  date: z.string(),
  timezoneOffsetInMinutes: json.number,
  amountOfCompletions: json.number.default(1),
  note: json.text,
});

/** Gives the day of an instant for someone `offset` minutes east of UTC. */
function dayReader(): (timestamp: string, offset: number) => Day | null {
  const readDate = remembering(parseIsoDate);
  return (timestamp, offset) => {
    const parts = TIMESTAMP.exec(timestamp);
    const day = readDate(parts?.[1] ?? '');
    if (!parts || day === null || Math.abs(offset) > MINUTES_PER_DAY) return null;
    const zone = parts[4] ? Number(`${parts[4]}1`) * (Number(parts[5]) * 60 + Number(parts[6])) : 0;
    const minutes = Number(parts[2]) * 60 + Number(parts[3]) - zone + offset;
    return day + Math.floor(minutes / MINUTES_PER_DAY);
  };
}

/** A break habit there logs only slips, while here a day with no mark is a zero day. */
function addKeptDays(habit: SourceHabit, created: Day, until: Day, reading: Reading): void {
  let from = -Infinity;
  for (const { date, status } of habit.entries.values()) {
    if (status === 'missed') from = Math.max(from, date + 1);
  }
  if (from === -Infinity) from = Math.max(created, reading.oldestAllowed);
  const days = daysOf({ from, to: until });
  reading.countMarks(days.length);
  habit.adjusted.addDays('keptDaysAdded', days);
  for (const day of days) habit.entries.set(day, impliedEntry(day, 'full', habit.entries.get(day)));
}

export async function readHabitKit(file: unknown, reading: Reading): Promise<void> {
  const { progress, skipped, today } = reading;
  const completions = json.listOf(file, 'completions');
  const intervals = json.listOf(file, 'intervals');
  const records = completions.length + intervals.length;
  const described = json.readHabits(habitSchema, json.listOf(file, 'habits'), records, reading);
  const owners = (key: string) =>
    new Set(json.listOf(file, key).map((item) => json.fieldOf(item, 'habitId')));
  const [reminded, categorised] = [owners('reminders'), owners('categoryMappings')];

  const habits = new Map<string, SourceHabit>();
  for (const { id, name, ...habit } of json.inOrder(described, (it) => it.orderIndex)) {
    const { description, archived, isInverse: atMost } = habit;
    const extras = { description, reminder: reminded.has(id), category: categorised.has(id) };
    const color = colorOfName(habit.color ?? '');
    const known = { key: id, name, color, archived, atMost, extras, judgedAtPeriodEnd: true };
    habits.set(id, reading.addHabit(known));
  }

  const dayAt = dayReader();
  // Goals carry no zone. Their midnight may be an hour off a completion's, across a clock change.
  const usualOffset = completionSchema.safeParse(completions[0]).data?.timezoneOffsetInMinutes ?? 0;
  const goalOffset = usualOffset + 90;
  const goals: (z.output<typeof intervalSchema> & { from: Day })[] = [];
  await progress.each(intervals, (item) => {
    const interval = json.readItem(intervalSchema, item, skipped);
    if (!interval) return;
    const from = dayAt(interval.startDate, goalOffset);
    if (from === null) skipped.add('dateUnreadable', interval.startDate);
    else goals.push({ ...interval, from });
  });
  const begun = new Set<string>();
  // Of two goals set on one day, the one that has not ended comes last.
  for (const goal of json.inOrder(goals, ({ from, endDate }) => from + (endDate ? 0 : 0.5))) {
    const habit = habits.get(goal.habitId);
    if (!habit || habit.description.atMost) continue;
    habit.demandFrom(begun.has(goal.habitId) ? goal.from : -Infinity, {
      target: goal.requiredNumberOfCompletionsPerDay,
      times: goal.requiredNumberOfCompletions,
      days: PERIOD_DAYS[goal.type],
    });
    begun.add(goal.habitId);
  }

  await progress.each(completions, (item) => {
    const completion = json.readItem(completionSchema, item, skipped);
    if (!completion) return;
    const habit = habits.get(completion.habitId);
    const day = dayAt(completion.date, completion.timezoneOffsetInMinutes);
    if (!habit) skipped.add('markWithoutHabit', completion.date);
    else if (day === null) habit.skipped.add('dateUnreadable', completion.date);
    // An amount of 0 is a tap that was taken back.
    else habit.record(day, { amount: completion.amountOfCompletions || null }, completion.note);
  });

  // Ticks show how old the file is. Slips do not, so a file with nothing else is taken as fresh.
  const hasTicks = reading.habits.some((it) => !it.description.atMost && it.entries.size > 0);
  const until = Math.min(hasTicks ? reading.newest : today, today - 1);
  for (const { id, isInverse, archived, createdAt } of described) {
    const habit = habits.get(id);
    const created = dayAt(createdAt ?? '', usualOffset) ?? today;
    if (habit && isInverse && !archived) addKeptDays(habit, created, until, reading);
  }
}
