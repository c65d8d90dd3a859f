import { instantOf } from '@crews/contract/zones';
import { allowanceOf, daysOf, isClockWrong, standingOf } from '@crews/core';
import type { Day, Plan, Settings } from '@crews/core';
import type { Words } from '../i18n/words';
import { links } from '../navigation/links';
import type { Tracked } from '../store/tracked';
import type { Moment } from '../store/transaction';
import type { Scheme } from '../ui/palette';
import type { WidgetName } from './catalogue';
import type { CrewGlance } from './glance';
import { inksOf, type Inks } from './inks';
import { crewEntries, type CrewView } from './views/crew';
import { monthView, type MonthView } from './views/month';
import type { Notice } from './views/notice';
import { forLockScreen, streakView, type StreakView } from './views/streak';
import { todayView, type TodayView } from './views/today';
import { blankYear, yearView, type YearView } from './views/year';

export type View = TodayView | MonthView | YearView | StreakView | CrewView | Notice;

export interface TimelineEntry {
  at: number;
  view: View;
}

/** For each widget, what it shows now and each change that time alone will bring. */
export interface Timeline extends Record<WidgetName, TimelineEntry[]> {
  inks: Record<Scheme, Inks>;
  direction: Words['direction'];
  /** The ids of the widget's taps that it includes. */
  applied: readonly string[];
}

interface Sources extends Moment {
  /** In the user's order. */
  habits: readonly Tracked[];
  plan: Plan;
  settings: Settings;
  applied: readonly string[];
  crew: CrewGlance | null;
  words: Words;
}

/** iOS draws all entries at once in about 30 MB, so those with large pictures look less far. */
const DAYS_AHEAD = { today: 7, streak: 7, month: 3, year: 3 };

/** The same phrases come up for each habit, day and tap, and translating them is most of the work. */
function translatingOnce({ t, ...words }: Words): Words {
  const phrases: Record<string, unknown> = {};
  const apply = (_: unknown, self: unknown, values: unknown[]) =>
    (phrases[JSON.stringify(values)] ??= Reflect.apply(t, self, values));
  return { ...words, t: new Proxy<Words['t']>(t, { apply }) };
}

export function timelineOf(sources: Sources): Timeline {
  const { now, today, timeZone, habits, plan, crew } = sources;
  const words = translatingOnce(sources.words);
  const { t } = words;

  const notice = (name: WidgetName, changes: Partial<Notice>): Notice => ({
    type: 'notice',
    title: t(`widgets.${name}.name`),
    body: t(`widgets.${name}.about`),
    action: t('widgets.open'),
    link: links.today,
    ...changes,
  });
  const always = (view: View): TimelineEntry[] => [{ at: now, view }];

  /** An entry for each midnight, and a last one that says so rather than show an old day. */
  function daily(
    name: keyof typeof DAYS_AHEAD,
    viewOn: (words: Words, habits: readonly Tracked[], day: Day) => View,
  ): TimelineEntry[] {
    const outOfDate = notice(name, { body: t('widgets.outOfDate') });
    if (isClockWrong(today)) return always(outOfDate);
    const empty = notice(name, { action: t('today.add') });
    const end = today + DAYS_AHEAD[name] + 1;
    return daysOf({ from: today, to: end }).map((day) => {
      const at = day === today ? now : instantOf(day, 0, timeZone);
      const active = habits.filter(({ habit }) => standingOf(habit, day) === 'active');
      if (active.length === 0) return { at, view: empty };
      return { at, view: day === end ? outOfDate : viewOn(words, active, day) };
    });
  }

  const pro = allowanceOf(plan).widgets;
  const offer = { action: t('widgets.getPro'), link: links.proWidgets };
  const streak = pro ? daily('streak', streakView) : always(notice('streak', offer));
  return {
    inks: inksOf(sources.settings, plan),
    direction: words.direction,
    applied: sources.applied,
    today: daily('today', todayView),
    month: daily('month', monthView),
    year: pro
      ? daily('year', yearView)
      : always(notice('year', { ...offer, picture: blankYear(words, today) })),
    streak: streak.map(({ at, view }) => ({
      at,
      view: view.type === 'notice' ? forLockScreen(view) : view,
    })),
    crew: crew
      ? crewEntries(words, crew, now)
      : always(notice('crew', { action: t('widgets.crew.join'), link: links.crews })),
  };
}
