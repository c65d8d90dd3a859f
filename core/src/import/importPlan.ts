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
  /** Stand-ins from an earlier import, such as added rest days, that `entries` write over. */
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

function join(local: HabitWithEntries, incoming: HabitPreview, moment: Moment): HabitImport[] {
  const here = new Map(local.entries.map((entry) => [entry.date, entry]));
  const offered = {
    // As the older of the two, it lends its past and changes nothing else.
    habit: { ...incoming.habit, id: local.habit.id, updatedAt: 0 },
    entries: incoming.entries.filter(
      ({ date }) => (here.get(date)?.source ?? 'import') === 'import',
    ),
  };
  return mergeHabits([local], [offered]).map(({ habit, change, entries: later }) => {
    // Which days a file implies depends on today, and that alone is no reason to add any.
    const hasNews = later.some((entry) => !isImplied(entry)) || change === 'updated';
    const canRest = (day: Day) => incoming.excused.has(day) && !here.has(day);
    const news = hasNews ? later.filter((entry) => !isBareRest(entry)) : [];
    const all = [...local.entries, ...news];
    const rests = hasNews ? restDaysFor(habit, all, canRest, moment.today) : [];
    const written = new Set(news);
    const updatedAt = change === 'kept' ? habit.updatedAt : nextStamp(moment.now, habit);
    return {
      habit: { ...habit, updatedAt },
      change,
      formerStart: local.habit.start,
      entries: withRestDays(news, rests),
      replaced: news.flatMap(({ date }) => here.get(date) ?? []),
      conflicts: incoming.entries
        .filter((entry) => !written.has(entry) && differs(entry, here.get(entry.date)))
        .map(({ date }) => date),
    };
  });
}

/** The preview's rest days suit the file's schedule, and the habit here may have another. */
function isBareRest(entry: Entry): boolean {
  return entry.status === 'rest' && isImplied(entry) && entry.note === '';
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
  let order = nextOrder(habits);

  return preview.habits.flatMap((incoming): HabitImport[] => {
    const choice = chosen.get(incoming.habit.id);
    if (!choice) return [];
    const match = matches.get(choice.id);
    const local = here.find(({ habit }) => habit === match?.habit);
    if (local && !(choice.separate && match?.by === 'name')) return join(local, incoming, moment);
    const habit = withStanding({ ...incoming.habit, order: order++ }, choice.active, moment.today);
    const { entries } = incoming;
    return [{ habit, change: 'added', formerStart: null, entries, replaced: [], conflicts: [] }];
  });
}
