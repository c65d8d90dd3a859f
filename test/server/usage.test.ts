import { DAY_MS, RATES, USAGE } from '@crews/contract';
import { expect, test } from 'vitest';
import { USAGE_BATCH } from './soundInputs';
import { outcome, tally, times, useWorld } from './world';

const world = useWorld();

test('counts and crashes add up for the operator, and go when their time has passed', async () => {
  await times(2, () => world.phone().sendUsage(USAGE_BATCH));
  world.now += DAY_MS;
  await world.phone().sendUsage(USAGE_BATCH);
  expect(await world.operate('usage')).toMatch(
    /^ +9 +dayMarked +ios 1.2.0\n +6 +Today +ios 1.2.0$/,
  );
  expect(await world.operate('usage', 1)).toMatch(/^ +3 +dayMarked/);
  expect(await world.operate('crashes')).toBe(
    '3 × TypeError on Month, ios 1.2.0\n    at draw (bundle:1:5)',
  );
  world.now += USAGE.keptDays * DAY_MS;
  await world.server.sweep();
  expect(await world.dump()).not.toMatch(/^(usage_counts|crashes)/m);
});

test('there is no place for an id or for typed text', async () => {
  const typed = 'Stop smoking';
  const [crash] = USAGE_BATCH.crashes;
  const [frame] = crash.frames;
  for (const change of [
    { userId: 'a' },
    { appVersion: typed },
    { events: { [typed]: 1 } },
    { screens: { [typed]: 1 } },
    ...[
      { message: typed },
      { type: 'Smoking' },
      { screen: typed },
      { frames: [{ ...frame, name: typed }] },
      { frames: [{ ...frame, file: typed }] },
    ].map((flaw) => ({ crashes: [{ ...crash, ...flaw }] })),
  ]) {
    const body = { ...USAGE_BATCH, ...change };
    const reply = await world.server.http.inject({ method: 'POST', url: '/v1/usage', body });
    expect(reply.statusCode, JSON.stringify(change)).toBe(400);
  }
});

test('one client can send only so many batches', async () => {
  const phone = world.phone();
  const { max } = RATES.usagePerClient;
  const empty = { ...USAGE_BATCH, events: {}, screens: {}, crashes: [] };
  expect(tally(await times(max + 1, () => outcome(phone.sendUsage(empty))))).toEqual({
    ok: max,
    rateLimited: 1,
  });
});
