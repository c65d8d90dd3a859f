import { formatFor } from '@crews/app/src/i18n/format';
import { archiveHabit, changeHabits, deleteHabit } from '@crews/app/src/commands/habits';
import { markDay } from '@crews/app/src/commands/mark';
import { PLAN } from '@crews/app/src/commands/plan';
import { changeSettings } from '@crews/app/src/commands/settings';
import { PAPER } from '@crews/app/src/ui/palette';
import { ALL_WIDGETS } from '@crews/app/src/widgets/catalogue';
import { unapplied } from '@crews/app/src/widgets/taps';
import { localTime } from '@crews/contract/zones';
import { TAP } from '@crews/core';
import { coffees, day, idOf, lived, pages, weekly } from '@crews/core/habit.fixture';
import { manyHabits } from '@crews/dev/demo/habits';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { aCrew, aPhoto, widgetPhone } from './support/widgetPhone';
import { wordsIn } from './support/english';

const TODAY = '2027-01-21';

async function start(options) {
  const home = {
    held: [],
    timeline: null,
    taps: async () => home.held,
    onTap: () => () => {},
    show: vi.fn(async (timeline) => {
      Object.assign(home, { timeline, held: unapplied(home.held, timeline.applied) });
    }),
    /** What a widget shows at that time, if the app does not run again. */
    at: (name, time) => home.timeline[name].findLast(({ at }) => at <= Date.parse(time)).view,
    tap(habit, time, zone = 'UTC') {
      const { offer } = home.at('today', time).rows.find(({ name }) => name === habit);
      const at = Date.parse(time);
      const tap = { ...offer, id: crypto.randomUUID(), at, tappedOn: localTime(at, zone).day };
      home.held = [...home.held, tap];
    },
  };
  const phone = await widgetPhone(home, options);
  await phone.widgets.refresh();
  const mark = (order, action, source) =>
    markDay(phone.store, { habitId: idOf(order), day: day(TODAY), action, source });
  return { ...phone, home, mark };
}

const times = (entries) => entries.map(({ at }) => new Date(at).toISOString().slice(5, 16));

describe('the timeline', () => {
  test('with the app closed for three days, Today starts afresh and the streak runs out', async () => {
    const habits = [0, 1].map((order) => lived({ order, days: 'FFFFF', today: '2027-05-03' }));
    const { home } = await start({ at: '2027-05-03T20:00Z', habits, pro: true });

    expect(home.at('today', '2027-05-03T23:59:59Z').tallies[0]).toBe('2 of 2');
    const morning = home.at('today', '2027-05-04T00:00Z');
    expect(morning).toMatchObject({ weekday: 'Tuesday', tallies: ['0 of 2', '1 of 2', '2 of 2'] });
    expect(morning.rows[0].faces).toMatchObject([{ detail: 'Not yet' }, { detail: 'Done' }]);
    expect(home.at('streak', '2027-05-05T23:59Z').title).toBe('5-day streak');
    expect(home.at('today', '2027-05-05T08:00Z').rows[0].faces[0].warning).toMatch('keeps your');
    expect(home.at('streak', '2027-05-06T00:00Z').figure).toBe('0');
    expect(home.at('month', '2027-05-06T00:00Z').rings[0].label).toBe(
      'Read, May: 3 done, 0 minimum, 0 rest, 2 missed',
    );
    expect(home.at('today', '2027-06-01T00:00Z').body).toMatch('Open the app');
  });

  test.each([
    ['2027-03-13T17:00Z', ['03-14T05:00', '03-15T04:00', '03-16T04:00']],
    ['2027-11-06T17:00Z', ['11-07T04:00', '11-08T05:00', '11-09T05:00']],
  ])('turns at the local midnight through the clock change after %s', async (at, midnights) => {
    const { home } = await start({ at, zone: 'America/New_York', habits: [lived()] });
    const entries = home.timeline.today.slice(1, 4);
    expect(times(entries)).toEqual(midnights);
    expect(entries.map(({ view }) => view.day - day(at.slice(0, 10)))).toEqual([1, 2, 3]);
  });

  test('a day that was foreseen is what the app draws when it comes, in a new year too', async () => {
    const habits = [
      { goal: pages(20, 1, 5) },
      { schedule: weekly(3) },
      { schedule: { type: 'weekdays', weekdays: [4, 5] } },
      { kind: 'challenge', end: day('2027-12-30') },
    ].map((changes, order) => lived({ order, days: 'FmFr.FFFF', today: '2027-12-30', ...changes }));
    const { home, clock, widgets } = await start({ at: '2027-12-30T10:00Z', habits, pro: true });
    const views = (time) => ALL_WIDGETS.map((name) => home.at(name, time));
    const coming = ['2027-12-31T00:00Z', '2028-01-01T00:00Z', '2028-01-02T23:59Z'];
    for (const [time, foreseen] of coming.map((time) => [time, views(time)])) {
      clock.set(time);
      await widgets.refresh();
      expect(views(time)).toEqual(foreseen);
    }
    expect(views(coming[2])).toMatchObject([
      { rows: { length: 2 } },
      { title: 'January', rings: { length: 3 } },
      { link: 'habitcrews://crews' },
      { title: '2028' },
      { type: 'streak' },
    ]);
  });

  test('when Pro ends, its widgets lead to the Paywall and locked habits leave Today', async () => {
    const habits = [0, 1, 2, 3, 4, 5].map((order) => lived({ order, days: 'FF.' }));
    const { home, store, widgets } = await start({ habits, pro: true });
    expect(home.timeline.year[0].view.grids[0].detail).toBe('2027 · 2 days');
    expect(home.timeline.today[0].view.rows).toHaveLength(6);

    await changeHabits(store, (tx) => tx.putSlot(PLAN, 'free'));
    await widgets.refresh();
    const link = 'habitcrews://pro/widgets';
    expect(home.timeline.year).toMatchObject([{ view: { action: 'Get Pro', link } }]);
    expect(home.timeline.streak).toMatchObject([{ view: { short: 'Get Pro', link } }]);
    expect(home.timeline.today[0].view.rows).toHaveLength(4);
  });

  test('each member turns at their own midnight, and no photo outstays its end', async () => {
    const crew = aCrew([
      aPhoto('expired', '2027-01-21T08:59Z'),
      aPhoto('seen', '2027-01-28T08:00Z', { seen: true }),
      aPhoto('old', '2027-01-21T12:03Z'),
      aPhoto('new', '2027-01-27T10:00Z'),
    ]);
    const { home } = await start({ crew });
    const shown = home.timeline.crew.map(({ view }, index) => [
      times(home.timeline.crew)[index],
      view.summary,
      view.photos.map(({ thumbnail }) => thumbnail.id).join(),
    ]);
    expect(shown).toEqual([
      ['01-21T09:00', '2 of 3 showed up', 'new,old,seen'],
      ['01-21T12:00', '2 of 3 showed up', 'new,seen'],
      ['01-21T15:00', '1 of 3 showed up', 'new,seen'],
      ['01-22T00:00', '0 of 3 showed up', 'new,seen'],
      ['01-27T10:00', '0 of 3 showed up', 'seen'],
      ['01-28T08:00', '0 of 3 showed up', ''],
    ]);
  });

  test('fifty habits of ten years make it no larger, and the open ones get its room', async () => {
    const many = (habits, years) => manyHabits({ habits, years, today: day(TODAY), seed: 1 });
    const modest = await start({ habits: many(18, 1), pro: true });
    const huge = await start({ habits: many(50, 10), pro: true });
    const size = ({ home }) => JSON.stringify(home.timeline).length;
    expect(size(huge) / size(modest)).toBeLessThan(1.05);

    const [{ id, name }] = huge.store.habits.get();
    await markDay(huge.store, { habitId: id, day: day(TODAY), action: TAP });
    await huge.widgets.refresh();
    expect(huge.home.timeline.today[0].view.rows.map((row) => row.name)).not.toContain(name);
  });

  test('a wrong clock offers nothing to mark', async () => {
    const { home, clock, widgets } = await start({ habits: [lived()] });
    clock.set('1970-01-01T00:10Z');
    await widgets.refresh();
    expect(home.timeline.today).toMatchObject([{ view: { type: 'notice' } }]);
  });
});

describe('refreshing', () => {
  test('waits for a pause in front, but not once the app leaves', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    const { home, mark, active, store, words, glance, clock } = await start({ habits: [lived()] });
    async function drawnAfter(change, ms = 0) {
      home.show.mockClear();
      await change();
      await vi.advanceTimersByTimeAsync(ms);
      return home.show.mock.calls.map(([timeline]) => timeline);
    }
    const today = (view) => [{ today: { 0: { view } } }];

    expect(await drawnAfter(() => mark(0, TAP), 1000)).toEqual([]);
    expect(await drawnAfter(() => mark(0, TAP), 5000)).toHaveLength(1);
    await mark(0, TAP);
    expect(await drawnAfter(() => active.set(false))).toMatchObject(today({ tallies: ['1 of 1'] }));

    expect(await drawnAfter(() => store.write((tx) => tx.putSlot(PLAN, 'pro')))).toHaveLength(1);
    expect(await drawnAfter(() => glance.set(aCrew()))).toHaveLength(1);
    expect(
      await drawnAfter(() => words.set({ ...wordsIn('en'), format: formatFor('de', true) })),
    ).toMatchObject(today({ weekday: 'Donnerstag' }));
    expect(await drawnAfter(() => changeSettings(store, { appearance: 'dark' }))).toMatchObject([
      { inks: { light: { card: PAPER.dark.card } } },
    ]);
    await drawnAfter(() => clock.set('2027-01-21T10:00Z', 'Asia/Tokyo'));
    expect(times(home.timeline.today)[1]).toBe('01-21T15:00');
  });
});

describe('a tap', () => {
  const read = lived({ days: 'FF.', goal: pages(20, 1) });
  const water = lived({ order: 1, name: 'Water', goal: pages(8, 4, 1) });

  test('counts for its own day and only once, however late and often it arrives', async () => {
    const first = await start({ habits: [read, water], pro: true });
    const { home, clock, path } = first;
    first.widgets.stop();
    for (const date of [21, 22, 23, 24, 25, 26, 27]) home.tap('Read', `2027-01-${date}T23:59Z`);
    for (const hour of [10, 11, 12]) home.tap('Water', `2027-01-21T${hour}:00Z`);
    clock.set('2027-01-28T08:00Z');

    // The app is killed after saving the marks, before the widget has let go of the taps.
    const second = await widgetPhone(home, { clock, path });
    home.show.mockRejectedValueOnce(new Error('killed'));
    await expect(second.widgets.refresh()).rejects.toThrow('killed');
    second.widgets.stop();
    home.tap('Water', '2027-01-28T08:00Z');
    expect(home.held).toHaveLength(11);

    const third = await widgetPhone(home, { clock, path });
    await third.widgets.refresh();
    expect(home.held).toEqual([]);
    expect(await third.entry(idOf(1), TODAY)).toMatchObject({ count: 3 });
    expect(await third.entry(idOf(1), '2027-01-28')).toMatchObject({ count: 1 });
    expect(home.timeline.streak[0].view.title).toBe('9-day streak');
  });

  test('stays in the widget while it cannot be saved', async () => {
    const { home, sql, widgets, entry } = await start({ habits: [water] });
    home.tap('Water', '2027-01-21T09:00Z');
    await sql.exec('PRAGMA query_only = true');
    await widgets.refresh();
    expect(home.held).toHaveLength(1);
    await sql.exec('PRAGMA query_only = false');
    await widgets.refresh();
    expect(await entry(idOf(1), TODAY)).toMatchObject({ count: 1 });
  });

  test('keeps its date through a flight west, before it or after it', async () => {
    const { home, clock, widgets, entry } = await start({ habits: [read, water] });
    home.tap('Read', '2027-01-22T00:30Z');
    home.tap('Water', '2027-01-22T05:00Z', 'America/Los_Angeles');
    clock.set('2027-01-22T06:00Z', 'America/Los_Angeles');
    await widgets.refresh();
    expect(await entry(idOf(0), '2027-01-22')).toMatchObject({ status: 'full' });
    expect(await entry(idOf(1), TODAY)).toMatchObject({ count: 1 });
  });

  const count = (count) => ({ type: 'count', count });
  const choose = (status) => ({ type: 'choose', status });
  test.each([
    ['an earlier mark is not toggled off', pages(20), '09:30', [count(35)], 'full', 35],
    ['an earlier rest gives way', pages(20), '09:30', [choose('rest')], 'full', 20],
    ['an earlier slip stands', coffees(2), '09:30', [count(3)], 'missed', 3],
    ['a later minimum stands', pages(20, 1), '11:00', [choose('minimum')], 'minimum', 1],
    ['a later clearing stands', pages(20), '11:00', [TAP, TAP], 'unmarked', null],
    ['later steps add up with it', pages(8, 4, 1), '11:00', [TAP, TAP, TAP], 'minimum', 4],
    ['a later rest stands against a step', pages(8, 4, 1), '11:00', [choose('rest')], 'rest', null],
    ['later health data gives way', pages(20), '11:00', [count(5)], 'full', 20, 'health'],
  ])('at 10:00: %s', async (_, goal, time, actions, status, count, source = 'manual') => {
    const { home, clock, mark, widgets, entry } = await start({ habits: [lived({ goal })] });
    clock.set(`${TODAY}T${time}Z`);
    for (const action of actions) await mark(0, action, source);
    home.tap('Read', `${TODAY}T10:00Z`);
    clock.set(`${TODAY}T12:00Z`);
    await widgets.refresh();
    expect(await entry(idOf(0), TODAY)).toMatchObject({ status, count });
  });

  test.each([deleteHabit, archiveHabit])('is let go once its habit has left', async (remove) => {
    const { home, store, widgets, entry } = await start({ habits: [read, water] });
    await remove(store, idOf(0));
    for (const name of ['Read', 'Water']) home.tap(name, '2027-01-21T09:00Z');
    await widgets.refresh();
    expect(home.held).toEqual([]);
    expect(await entry(idOf(1), TODAY)).toMatchObject({ count: 1 });
  });
});
