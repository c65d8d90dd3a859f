import { pauseHabits, resumeHabits } from '@crews/app/src/commands/habits';
import { Refusal } from '@crews/app/src/commands/refusal';
import { BOARDS } from '@crews/app/src/sync/records';
import { HOUR_MS } from '@crews/contract';
import { HOLD, TAP } from '@crews/core';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { afterAll, expect, test, vi } from 'vitest';
import { OFFLINE, ONLINE, syncingPhone } from './syncingPhone';
import { useWorld } from './world';

// Rounds run only when the simulation says so, which keeps a seed repeatable.
vi.mock('@crews/app/src/sync/backoff', () => ({ backoffMs: () => 2 ** 30 }));
// Test files share their modules here, and no other may get this mock.
vi.hoisted(() => vi.resetModules());
afterAll(() => vi.resetModules());

const world = useWorld();
const FIRST_SEED = Number(process.env.SEED ?? 1);
const SEEDS = Array.from(
  { length: process.env.FAULTS === 'long' ? 60 : 3 },
  (_, index) => FIRST_SEED + index,
);

const ZONES = ['UTC', 'Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Auckland'];
const CLOCK_ERRORS = [0, 0, 0, 0.1, -0.1, 9, -9].map((hours) => hours * HOUR_MS);
const ACTIONS = [
  TAP,
  TAP,
  HOLD,
  { type: 'add', amount: 1 },
  { type: 'choose', status: 'rest' },
  { type: 'choose', status: 'missed' },
];

const byDate = (days) =>
  Object.fromEntries(days.map(({ date, status, count }) => [date, `${status} ${count}`]));

test.each(SEEDS)(
  'after a bad network heals, all phones agree and no mark is gone (seed %i)',
  async (seed) => {
    const random = xoroshiro128plus(seed);
    const pick = (choices) => choices[uniformInt(random, 0, choices.length - 1)];
    const {
      crewId,
      people: [ana, ben],
    } = await world.crew();
    const phones = [];
    for (const owner of [ana, ana, ben]) {
      phones.push(
        Object.assign(await (await syncingPhone(world)).signInAs(owner), {
          owner,
          clockError: 0,
          lastMarks: {},
        }),
      );
    }

    const delayed = [];
    const loseReply = (deliver) => deliver().then(OFFLINE);
    const holdBack = (deliver) => (delayed.push(deliver), OFFLINE());
    const repeatLater = (deliver) => (delayed.push(deliver), deliver());
    const unreliable = (deliver) =>
      pick([ONLINE, ONLINE, ONLINE, ONLINE, OFFLINE, loseReply, holdBack, repeatLater])(deliver);
    const setClock = (phone, zone) =>
      phone.clock.set(new Date(world.now + phone.clockError).toISOString(), zone);

    async function mark(phone) {
      const { before, after } = await phone.mark(
        crewId,
        pick(ACTIONS),
        phone.store.today.get() - pick([0, 0, 1]),
      );
      if (after !== before) Object.assign(phone.lastMarks, byDate([after]));
    }

    const steps = [
      ...Array(6).fill(mark),
      (phone) => phone.sync(),
      (phone) => (phone.wire = pick([unreliable, unreliable, OFFLINE])),
      (phone) => (phone.clockError = pick(CLOCK_ERRORS)),
      (phone) => setClock(phone, pick(ZONES)),
      ({ store, habit }) => pick([pauseHabits, resumeHabits])(store, [habit(crewId).id], null),
      () => (world.now += pick([1, 9, 20]) * HOUR_MS),
      () => delayed.length > 0 && delayed.splice(delayed.indexOf(pick(delayed)), 1)[0](),
    ];

    for (const phone of phones) phone.wire = unreliable;
    for (let step = 0; step < 200; step++) {
      const phone = pick(phones);
      world.now += 1000;
      for (const each of phones) setClock(each);
      try {
        await pick(steps)(phone);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
      await phone.crews.sync();
    }

    for (const phone of phones) phone.wire = ONLINE;
    for (const phone of phones) await phone.sync();
    for (const deliver of delayed.reverse()) await deliver();
    for (const phone of phones) await phone.sync();

    for (const phone of phones) {
      const { owner } = phone;
      const stored = byDate((await owner.ownDays({ crewId, cursor: 0 })).days);
      const [{ pauses }] = (await owner.memberships()).memberships;
      expect(phone.outbox()).toEqual([]);
      expect(byDate(await phone.days(crewId))).toEqual(stored);
      expect(phone.habit(crewId).pauses.map(({ to }) => to)).toEqual(
        expect.arrayContaining(pauses.spans.map(({ to }) => to)),
      );
      // What stands is the last word of one of the owner's phones, never an earlier one.
      for (const date of Object.keys(phone.lastMarks)) {
        expect(
          phones
            .filter((it) => it.owner === owner)
            .flatMap(({ lastMarks }) => lastMarks[date] ?? []),
        ).toContain(stored[date]);
      }
      const daysOn = ({ members }) =>
        members.map(({ days }) => byDate(days.filter(({ date }) => date > world.today() - 5)));
      expect(daysOn(phone.store.record(BOARDS, crewId).get())).toEqual(
        daysOn(await owner.board({ crewId })),
      );
    }
  },
  120_000,
);
