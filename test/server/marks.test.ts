import { DAY_MS, HOUR_MS, instantOf, localTime, MINUTE_MS } from '@crews/contract';
import { parseIsoDate, STATUSES } from '@crews/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { act, outcome, times, useWorld } from './world';

const world = useWorld();

async function soloCrew(habit) {
  const crew = await world.crew({ zones: ['UTC'], habit });
  const [me] = crew.people;
  return { ...crew, me, days: (cursor = 0) => me.ownDays({ crewId: crew.crewId, cursor }) };
}

test.each(['2027-02-10T08:00Z', '2027-02-12T08:00Z'])(
  'a mark made offline at 23:40 is recorded once, for its day, when sent at %s',
  async (reconnect) => {
    const { me, tap, days } = await soloCrew();
    world.at('2027-02-09T23:40Z');
    const pending = tap(me, { count: 20.5 });
    world.at(reconnect);
    const [row, repeat] = await times(2, () => me.mark(pending));
    expect(row).toMatchObject({
      date: parseIsoDate('2027-02-09'),
      count: 20.5,
      updatedAt: pending.updatedAt,
    });
    expect([repeat, (await days()).days]).toEqual([row, [row]]);
  },
);

test('no honest mark is refused, from any zone, with a clock up to a day wrong, however late', async () => {
  const { me, mark } = await soloCrew();
  const base = world.now + 5 * DAY_MS;
  const zone = fc.constantFrom(
    'Pacific/Kiritimati',
    'Etc/GMT+12',
    'Asia/Kathmandu',
    'America/New_York',
  );
  const error = fc.integer({ min: -DAY_MS, max: DAY_MS });
  const delay = fc.oneof(fc.constant(0), fc.nat(20 * DAY_MS));
  await fc.assert(
    fc.asyncProperty(
      fc.nat(DAY_MS),
      zone,
      error,
      delay,
      fc.nat(1),
      async (time, zone, error, delay, daysAgo) => {
        const updatedAt = base + time + error;
        world.now = base + time + delay;
        expect(
          await outcome(mark(me, { updatedAt, date: localTime(updatedAt, zone).day - daysAgo })),
        ).toBe('ok');
      },
    ),
  );
});

test('closed days are refused, and health data fills old ones as marks of their own day', async () => {
  const { me, mark, days } = await soloCrew();
  expect(await outcome(mark(me, { date: world.today() - 1 }))).toBe('beforeJoin');
  world.now += 10 * DAY_MS;
  const today = world.today();
  for (const closed of [
    { date: today - 2 },
    { date: today + 2 },
    { date: today + 365, updatedAt: world.now + 365 * DAY_MS },
    { date: today, updatedAt: 0 },
  ]) {
    expect(await outcome(mark(me, closed))).toBe('dayClosed');
  }
  await mark(me, { date: today - 8, updatedAt: instantOf(today - 8, 1439, 'UTC') });
  expect((await days()).days).toMatchObject([{ date: today - 8, count: null }]);
});

test('marks end in the same row in any order, ties, clearings and repeats included', async () => {
  const { me, tap } = await soloCrew();
  const state = fc.record({
    status: fc.constantFrom(...STATUSES),
    count: fc.option(fc.nat(2)),
    age: fc.nat(2),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(state, { minLength: 2, maxLength: 5 }), async (states) => {
      const winners = [];
      for (const order of [states, states.toReversed()]) {
        world.now += DAY_MS;
        const marks = order.map(({ age, ...mark }) =>
          tap(me, { ...mark, updatedAt: world.now - age }),
        );
        await Promise.all([...marks, ...marks].map((mark) => me.mark(mark)));
        const { status, count, updatedAt } = await me.mark(marks[0]);
        winners.push({ status, count, age: world.now - updatedAt });
      }
      expect(winners[1]).toEqual(winners[0]);
      expect(states).toContainEqual(winners[0]);
      expect(winners[0].age).toBe(Math.min(...states.map(({ age }) => age)));
    }),
    { numRuns: 20, endOnFailure: true },
  );
});

test('a stamp from the future is cut back, and repeating its action never changes anything', async () => {
  const { me, tap, mark, days } = await soloCrew();
  const ahead = tap(me, { updatedAt: world.now + HOUR_MS });
  const [first, twin] = await times(2, () => me.mark(ahead));
  expect([first.updatedAt, twin]).toEqual([world.now, first]);

  world.now += MINUTE_MS;
  const correction = await mark(me, { status: 'rest' });
  const settled = await days();
  for (const wait of [MINUTE_MS, 2 * HOUR_MS]) {
    world.now += wait;
    expect(await me.mark(ahead)).toEqual(correction);
  }
  expect(await days()).toEqual(settled);
});

test.each([0, HOUR_MS])(
  'Undo puts 19 of 20 back on the board, with a clock %i ms ahead',
  async (lead) => {
    const { me, mark, rows } = await soloCrew();
    const stamp = world.now + lead;
    await mark(me, { status: 'minimum', count: 19, updatedAt: stamp - 2 });
    await mark(me, { status: 'full', count: 20, updatedAt: stamp - 1 });
    await mark(me, { status: 'minimum', count: 19, updatedAt: stamp });
    expect(await rows()).toMatchObject([{ today: { outcome: 'minimum', count: 19 } }]);
  },
);

test("a break habit's count is never kept", async () => {
  const { me, mark, days } = await soloCrew({ kind: 'break', goal: { type: 'stop' } });
  await mark(me, { status: 'missed', count: 7 });
  expect((await days()).days).toMatchObject([{ status: 'missed', count: null }]);
});

test('a second phone gets everything in pages, and from then on only what changed', async () => {
  const {
    crewId,
    code,
    people: [, { id, email }],
    tap,
  } = await world.crew();
  await world.pool.query(
    `insert into crew_days select $1, $2, $3 + n, 'full', 20, 0, nextval('revisions') from generate_series(0, 1099) n`,
    [crewId, id, world.today()],
  );
  world.now += 1100 * DAY_MS;
  const [phone, tablet] = await times(2, () => world.signIn(email));
  await phone.mark(tap(phone));

  const first = await tablet.ownDays({ crewId, cursor: 0 });
  const { cursor, ...second } = await tablet.ownDays({ crewId, cursor: first.cursor });
  expect([first.more, second.more]).toEqual([true, false]);
  expect(new Set([...first.days, ...second.days].map(({ date }) => date)).size).toBe(1101);
  expect((await tablet.memberships()).memberships).toMatchObject([{ cursor }]);

  const lateClearing = {
    status: 'unmarked',
    date: world.today() - 9,
    updatedAt: world.now - 9 * DAY_MS,
  };
  const cleared = await phone.mark(tap(phone, lateClearing));
  expect((await tablet.ownDays({ crewId, cursor })).days).toEqual([cleared]);
  expect((await tablet.ownDays({ crewId, cursor: 1e14 })).days, 'a cursor never given').toEqual(
    first.days,
  );

  await phone.leaveCrew(act({ crewId }));
  await phone.joinCrew({ code });
  const afresh = await phone.mark(tap(phone));
  expect((await tablet.ownDays({ crewId, cursor })).days).toEqual([afresh]);
});

test('pauses are kept from the join on, and the later list wins', async () => {
  const { crewId, me } = await soloCrew();
  const today = world.today();
  const spans = [
    { from: today - 30, to: today - 20 },
    { from: today - 3, to: null },
  ];
  const pause = act({ crewId, spans, updatedAt: world.now + HOUR_MS });
  expect(await me.setPauses(pause)).toEqual({
    spans: [{ from: today, to: null }],
    updatedAt: world.now,
  });

  world.now += MINUTE_MS;
  const resumed = await me.setPauses(act({ crewId, spans: [], updatedAt: world.now }));
  expect(resumed.spans).toEqual([]);
  expect(await me.setPauses(pause)).toEqual(resumed);
  expect(await me.setPauses(act({ crewId, spans, updatedAt: world.now - 1 }))).toEqual(resumed);
  expect((await me.memberships()).memberships[0].pauses).toEqual(resumed);
});

test('marks that arrive together each get their own answer, and none waits for a busy member', async () => {
  const {
    people: [busy, gone, ...others],
    mark,
  } = await world.crew({ zones: Array(6).fill('UTC') });
  const stranger = await world.person();
  await gone.signOut();
  const holder = await world.pool.connect();
  await holder.query('begin');
  await holder.query('select from memberships where user_id = $1 for update', [busy.id]);

  const delayed = mark(busy, { count: 99 });
  const answers = await Promise.all(
    [others[0], gone, others[1], stranger, others[2], others[3]].map((person, count) =>
      mark(person, { count }).then(
        (day) => day.count,
        (refusal) => refusal.code,
      ),
    ),
  );
  await holder.query('commit').finally(() => holder.release());
  expect(answers).toEqual([0, 'unauthenticated', 2, 'crewNotFound', 4, 5]);
  expect((await delayed).count).toBe(99);
});

test('a write that fails is a fault to retry, and marks go on after it', async () => {
  const { me, mark } = await soloCrew();
  await world.pool.query('alter table crew_days add check (count <> 666)');
  expect([
    await outcome(mark(me, { count: 666 })),
    await outcome(mark(me, { count: Number.MIN_VALUE })),
  ]).toEqual(['serverFault', 'ok']);
});
