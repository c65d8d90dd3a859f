import type { HabitHere } from '../backup/here';
import { latestChange } from '../dated';
import type { Day } from '../days';
import { pauseHabit, resumeHabit } from '../editing';
import { byOrder, nextOrder, takesSlot, type Habit } from '../habit';
import type { Plan } from '../plan';
import type { Schedule } from '../schedule';
import { withGoalOf } from './borrowedGoal';
import { join, type HabitImport } from './join';
import { suggestSchedule, withSchedule } from './pickedSchedule';
import type { ImportPreview, Moment } from './preview';
import { roomFor } from './room';
import { nameKey } from './wording';

/** What the user wants done with one habit of the preview. A habit with no choice is left out. */
export interface ImportChoice {
  /** The id in the preview. */
  id: string;
  /** For a new habit: on Today, or archived. A habit that is here already stays as it is. */
  active: boolean;
  /** Makes a new habit although one here has the same name. */
  separate?: boolean;
  /** For a habit whose file does not say which days were due. */
  schedule?: Schedule;
}

export interface Match {
  habit: Habit;
  /** `id` is certain: the habit came from an earlier export, or the export came from this habit. */
  by: 'id' | 'name';
}

/** The habit here that each one of the preview would join, by the preview's ids. */
export function matchHabits(preview: ImportPreview, here: readonly Habit[]): Map<string, Match> {
  const incoming = preview.habits.map(({ habit }) => habit);
  const incomingIds = new Set(incoming.map(({ id }) => id));
  const byId = new Map(here.map((habit) => [habit.id, habit]));
  const label = ({ kind, name }: Habit) => `${kind} ${nameKey(name)}`;
  const namesakes = new Map<string, Habit[]>();
  for (const habit of [...here].sort(byOrder)) {
    // A challenge has fixed dates, and cannot take on a past.
    if (incomingIds.has(habit.id) || habit.kind === 'challenge') continue;
    namesakes.set(label(habit), [...(namesakes.get(label(habit)) ?? []), habit]);
  }
  const matches = new Map<string, Match>();
  for (const habit of incoming) {
    const same = byId.get(habit.id);
    const local = same ?? namesakes.get(label(habit))?.shift();
    if (local) matches.set(habit.id, { habit: local, by: same ? 'id' : 'name' });
  }
  return matches;
}

/** Every habit, with as many active as the plan has room for: those marked most recently. */
export function suggestChoices(
  preview: ImportPreview,
  here: readonly Habit[],
  plan: Plan,
  today: Day,
): ImportChoice[] {
  const matches = matchHabits(preview, here);
  const admitted = preview.habits
    .filter(({ habit }) => takesSlot(habit, today) && !matches.has(habit.id))
    .sort((a, b) => (b.last ?? 0) - (a.last ?? 0) || byOrder(a.habit, b.habit))
    .slice(0, roomFor(here, plan, today));
  return preview.habits.map((incoming) => {
    const { id } = incoming.habit;
    const match = matches.get(id);
    const active = admitted.includes(incoming);
    const remarks = [...preview.adjusted, ...incoming.adjusted];
    if (!remarks.some(({ code }) => code === 'scheduleUnknown')) return { id, active };
    const schedule =
      match?.by === 'id' ? latestChange(match.habit.schedules).rule : suggestSchedule(incoming);
    return { id, active, schedule };
  });
}

function withStanding(habit: Habit, active: boolean, today: Day): Habit {
  if (active) return resumeHabit(habit, 'archive', today);
  return takesSlot(habit, today) ? pauseHabit(habit, 'archive', today, null) : habit;
}

/**
 * Write the result in one transaction, then let `fitToPlan` lock what exceeds the plan. A caller
 * that plans habit by habit passes `matches`, so that the names are compared only once.
 */
export function planImport(
  preview: ImportPreview,
  choices: readonly ImportChoice[],
  here: readonly HabitHere[],
  moment: Moment,
  matches = matchHabits(
    preview,
    here.map(({ habit }) => habit),
  ),
): HabitImport[] {
  const chosen = new Map(choices.map((choice) => [choice.id, choice]));
  const newest = Math.max(...preview.habits.map(({ last }) => last ?? 0));
  let order = nextOrder(here.map(({ habit }) => habit));

  return preview.habits.flatMap((found): HabitImport[] => {
    const choice = chosen.get(found.habit.id);
    if (!choice) return [];
    const incoming = choice.schedule ? withSchedule(found, choice.schedule, moment.today) : found;
    const match = matches.get(choice.id);
    const local = here.find(({ habit }) => habit === match?.habit);
    const keptApart = choice.separate && match?.by === 'name';
    if (local && !keptApart) return join(local, withGoalOf(local.habit, incoming), newest, moment);
    const habit = withStanding({ ...incoming.habit, order: order++ }, choice.active, moment.today);
    const { entries } = incoming;
    return [
      {
        habit,
        change: 'added',
        formerStart: null,
        entries,
        replaced: [],
        conflicts: [],
        shared: [],
      },
    ];
  });
}
