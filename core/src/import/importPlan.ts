import type { HabitWithEntries } from '../backup/format';
import { mergeHabits } from '../backup/merge';
import type { Day } from '../days';
import { pauseHabit, resumeHabit } from '../editing';
import { nextStamp, sameMark, type Entry } from '../entry';
import { byOrder, nextOrder, takesSlot, type Habit } from '../habit';
import { allowanceOf, type Plan } from '../plan';
import { isImplied } from './importedEntry';
import { restDaysFor, withRestDays } from './keepStreak';
import type { HabitPreview, ImportPreview, Moment } from './preview';
import { nameKey } from './wording';

/** What the user wants done with one habit of the preview. A habit with no choice is left out. */
export interface ImportChoice {
  /** The id in the preview. */
  id: string;
  /** For a new habit: on Today, or archived. A habit that is here already stays as it is. */
  active: boolean;
  /** Makes a new habit although one here has the same name. */
  separate?: boolean;
}

export interface Match {
  habit: Habit;
  /** `id` is certain: the habit came from an earlier export, or the export came from this habit. */
  by: 'id' | 'name';
}

/** What an import writes for one habit. The list of them is also all that Undo needs. */
export interface HabitImport {
  habit: Habit;
  /** An `updated` habit now starts earlier. A `kept` one need not be written. */
  change: 'added' | 'updated' | 'kept';
  /** The start before the import, or null for an added habit. */
  formerStart: Day | null;
  entries: Entry[];
  /** What an earlier import only implied, such as an added rest day, and `entries` write over. */
  replaced: Entry[];
  /** Days where the file differs from what is here, which stays. */
  conflicts: Day[];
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
  const room = allowanceOf(plan).habits - here.filter((habit) => takesSlot(habit, today)).length;
  const admitted = preview.habits
    .filter(({ habit }) => takesSlot(habit, today) && !matches.has(habit.id))
    .sort((a, b) => (b.last ?? 0) - (a.last ?? 0) || byOrder(a.habit, b.habit))
    .slice(0, Math.max(room, 0));
  return preview.habits.map((incoming) => {
    const { id } = incoming.habit;
    const local = matches.get(id)?.habit;
    return { id, active: local ? takesSlot(local, today) : admitted.includes(incoming) };
  });
}

function withStanding(habit: Habit, active: boolean, today: Day): Habit {
  if (active) return resumeHabit(habit, 'archive', today);
  return takesSlot(habit, today) ? pauseHabit(habit, 'archive', today, null) : habit;
}

/** `newest` is the last day that the file says anything about, for any habit. */
function join(
  local: HabitWithEntries,
  incoming: HabitPreview,
  newest: Day,
  moment: Moment,
): HabitImport[] {
  const here = new Map(local.entries.map((entry) => [entry.date, entry]));
  const { entries, excused } = incoming.beforeRests;
  const offered = {
    // As the older of the two, it lends its past and changes nothing else.
    habit: { ...incoming.habit, id: local.habit.id, updatedAt: 0 },
    entries: entries.filter(({ date }) => (here.get(date)?.source ?? 'import') === 'import'),
  };
  return mergeHabits([local], [offered]).map(({ habit, change, entries: later }) => {
    // What a file implies up to today grows by the day, and that alone is no reason to add more.
    const hasNews = change === 'updated' || later.some((it) => !isImplied(it) || it.date < newest);
    const news = hasNews ? later : [];
    const written = new Set(news.map(({ date }) => date));
    const canRest = (day: Day) => excused.has(day) && (written.has(day) || !here.has(day));
    const all = [...local.entries, ...news];
    const rests = hasNews ? restDaysFor(habit, all, canRest, moment.today) : [];
    return {
      habit:
        change === 'kept' ? habit : { ...habit, updatedAt: nextStamp(moment.now, habit.updatedAt) },
      change,
      formerStart: local.habit.start,
      entries: withRestDays(news, rests),
      replaced: news.flatMap(({ date }) => here.get(date) ?? []),
      conflicts: entries
        .filter((entry) => !written.has(entry.date) && differs(entry, here.get(entry.date)))
        .map(({ date }) => date),
    };
  });
}

function differs(entry: Entry, kept: Entry | undefined): boolean {
  if (!kept || isImplied(entry)) return false;
  return !sameMark(entry, kept) || (entry.note !== '' && entry.note !== kept.note);
}

/** Write the result in one transaction, then let `fitToPlan` lock what exceeds the plan. */
export function planImport(
  preview: ImportPreview,
  choices: readonly ImportChoice[],
  here: readonly HabitWithEntries[],
  moment: Moment,
): HabitImport[] {
  const habits = here.map(({ habit }) => habit);
  const matches = matchHabits(preview, habits);
  const chosen = new Map(choices.map((choice) => [choice.id, choice]));
  const newest = Math.max(...preview.habits.map(({ last }) => last ?? 0));
  let order = nextOrder(habits);

  return preview.habits.flatMap((incoming): HabitImport[] => {
    const choice = chosen.get(incoming.habit.id);
    if (!choice) return [];
    const match = matches.get(choice.id);
    const local = here.find(({ habit }) => habit === match?.habit);
    const keptApart = choice.separate && match?.by === 'name';
    if (local && !keptApart) return join(local, incoming, newest, moment);
    const habit = withStanding({ ...incoming.habit, order: order++ }, choice.active, moment.today);
    const { entries } = incoming;
    return [{ habit, change: 'added', formerStart: null, entries, replaced: [], conflicts: [] }];
  });
}
