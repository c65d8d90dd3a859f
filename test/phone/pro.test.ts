import { exportBackup, restoreBackup } from '@crews/app/src/commands/backup';
import { addHabit, archiveHabit } from '@crews/app/src/commands/habits';
import { markDay } from '@crews/app/src/commands/mark';
import { PLAN } from '@crews/app/src/commands/plan';
import { reorderHabits } from '@crews/app/src/pro/reorderHabits';
import { startPro } from '@crews/app/src/pro/startPro';
import { streakOn } from '@crews/app/src/store/tracked';
import { variable } from '@crews/app/src/store/watched';
import { DEFAULT_SETTINGS, isPausedOn, standingOf, TAP } from '@crews/core';
import { aDraft, day, idOf, lived } from '@crews/core/habit.fixture';
import { createShop, NEW_SHOP } from '@crews/dev/phone/standIns/shop';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { testStore } from './support/testStore';
import { wordsIn } from './support/english';

const words = variable(wordsIn('en-GB'));
const BOUGHT = '2027-08-25T09:00:00Z';
const SIXTH = idOf(5);

async function start({ platform = 'ios', at = BOUGHT, shopState, ...earlier } = {}) {
  const { store, clock, path, ...rest } = await testStore({ at, ...earlier });
  const { purchases, controls } = createShop(
    shopState ?? variable({ ...NEW_SHOP, platform }),
    clock,
  );
  const [active, cue] = [variable(true), variable(null)];
  const ports = { clock, active, purchases, haptics() {} };
  const pro = startPro({ ports, store, words, cue });
  onTestFinished(pro.stop);
  const plan = store.slot(PLAN).get;
  return {
    ...rest,
    ...ports,
    store,
    pro,
    cue,
    plan,
    shop: controls,
    async planAt(instant) {
      clock.set(instant);
      await pro.refresh();
      return plan();
    },
    async reopen(instant, meanwhile) {
      pro.stop();
      meanwhile?.();
      clock.set(instant);
      // The first run's last write must end before the second opens the file.
      await store.read(async () => {});
      return start({ clock, path, shopState: controls.state });
    },
    locked: () =>
      store.habits
        .get()
        .filter((habit) => standingOf(habit, store.today.get()) === 'locked')
        .map(({ name }) => name)
        .join(''),
    streak: () => streakOn(store.tracked(SIXTH).get(), store.today.get()).current,
  };
}

/** A month of Pro, with six habits that have a 3-day streak on `today`. */
async function subscriber(today, platform) {
  const phone = await start({ platform });
  await phone.pro.buy('pro_monthly');
  await phone.planAt(`${today}T08:00:00Z`);
  const habits = [...'ABCDEF'].map((name, order) => lived({ name, order, today, days: 'FFF' }));
  await restoreBackup(phone.store, { settings: DEFAULT_SETTINGS, habits });
  return phone;
}

const gift = (until) => ({ purchase: null, referralUntil: Date.parse(until), grantsLeft: 3 });

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('cancelling keeps the paid time, and its end deletes nothing', async () => {
    const phone = await subscriber('2027-08-27', platform);
    const entries = async () => (await phone.everything()).map(({ entries }) => entries);
    const before = await entries();
    phone.shop.cancelRenewal();
    expect(await phone.planAt('2027-09-25T08:59:59Z')).toBe('pro');
    expect(await phone.planAt('2027-09-25T09:00:00Z')).toBe('free');
    expect([phone.locked(), phone.pro.proof.get()]).toEqual(['EF', null]);
    for (const id of [idOf(4), SIXTH]) await archiveHabit(phone.store, id);
    expect(phone.locked()).toBe('');
    expect(await entries()).toEqual(before);
  });

  test('a lapse while the app is closed costs no streak', async () => {
    const first = await subscriber('2027-09-25', platform);
    const phone = await first.reopen('2027-11-01T09:00:00Z', first.shop.cancelRenewal);
    await expect.poll(phone.locked).toBe('EF');
    await phone.pro.buy('pro_lifetime');
    await markDay(phone.store, { habitId: SIXTH, day: day('2027-11-01'), action: TAP });
    expect(phone.streak()).toBe(4);
  });

  test('renewals while the app is closed never interrupt Pro', async () => {
    const phone = await (await subscriber('2027-08-27', platform)).reopen('2027-12-01T09:00:00Z');
    await phone.pro.recordAccount(gift(BOUGHT));
    expect(phone.plan()).toBe('pro');
    expect(phone.store.tracked(SIXTH).get().habit.pauses).toEqual([]);
  });

  test('a subscription that cannot be checked gets 7 days', async () => {
    const phone = await subscriber('2027-08-27', platform);
    phone.shop.set({ reachable: false });
    expect(await phone.planAt('2027-09-25T09:00:00Z')).toBe('pro');
    expect(await phone.pro.restore()).toBe('unreachable');
    expect(await phone.planAt('2027-10-02T08:59:00Z')).toBe('pro');
    expect(await phone.planAt('2027-10-02T09:00:00Z')).toBe('free');
    phone.shop.set({ reachable: true });
    phone.active.set(false);
    phone.active.set(true);
    await expect.poll(phone.plan).toBe('pro');
  });

  test('Pro lasts through the store’s grace period, and a refund ends it at once', async () => {
    const phone = await subscriber('2027-09-25', platform);
    phone.shop.enterGrace();
    expect(await phone.planAt('2027-10-11T07:00:00Z')).toBe('pro');
    expect(await phone.planAt('2027-10-11T08:00:00Z')).toBe('free');
    await phone.pro.buy('pro_lifetime');
    phone.shop.set({ reachable: false });
    expect(await phone.planAt('2037-01-01T09:00:00Z')).toBe('pro');
    phone.shop.set({ reachable: true });
    phone.shop.refund();
    expect(await phone.planAt('2036-12-31T09:00:00Z')).toBe('free');
  });

  test('only a paid purchase gives Pro, and only a failure is called one', async () => {
    const { pro, shop, plan, cue, store } = await start({ platform });
    const attempt = async (answer) => {
      cue.set(null);
      shop.set({ answer });
      await pro.buy('pro_yearly');
      return [plan(), pro.pending.get(), cue.get()?.toast.error ?? false];
    };
    expect(await attempt('cancelled')).toEqual(['free', false, false]);
    expect(await attempt('failed')).toEqual(['free', false, true]);
    expect(await attempt('pending')).toEqual(['free', true, false]);
    expect(shop.state.get().sale.finished).toBe(false);
    shop.approve();
    await expect.poll(() => shop.state.get().sale.finished).toBe(true);
    expect([plan(), pro.pending.get()]).toEqual(['pro', false]);
    const { token } = shop.state.get().sale;
    expect(pro.proof.get()).toEqual({ platform, productId: 'pro_yearly', token });
    expect(await exportBackup(store)).not.toContain(token);
  });
});

test('a purchase made while the app was closed is finished only once it is on disk', async () => {
  const first = await start();
  const phone = await first.reopen(BOUGHT, () => first.shop.buyUnheard('pro_yearly'));
  await expect.poll(() => phone.shop.state.get().sale.finished).toBe(true);
  expect(phone.plan()).toBe('pro');

  await phone.sql.exec('PRAGMA query_only = true');
  await expect(phone.pro.buy('pro_lifetime')).rejects.toThrow();
  expect(phone.shop.state.get().sale.finished).toBe(false);
  await phone.sql.exec('PRAGMA query_only = false');
  await phone.pro.refresh();
  const { finished, token } = phone.shop.state.get().sale;
  expect(finished).toBe(true);
  expect(JSON.stringify(await phone.sql.all('SELECT * FROM records'))).not.toContain(token);
});

test('a purchase counts while the store’s list still lacks it', async () => {
  const { pro, plan, purchases } = await start();
  purchases.listed = async () => [];
  await pro.buy('pro_monthly');
  await pro.refresh();
  expect(plan()).toBe('pro');
});

test('Pro ends at its moment in an open app, even if the store never answers', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'], now: Date.parse(BOUGHT) });
  onTestFinished(() => void vi.useRealTimers());
  const clock = { now: () => Date.now(), timeZone: () => 'UTC', onJump: () => () => {} };
  const { pro, plan, purchases } = await start({ clock });
  await pro.recordAccount(gift('2027-08-25T10:00:00Z'));
  purchases.listed = () => new Promise(() => {});
  await vi.advanceTimersByTimeAsync(3_599_000);
  expect(plan()).toBe('pro');
  await vi.advanceTimersByTimeAsync(12_000);
  expect(plan()).toBe('free');
});

test('gifted Pro outlasts a Restore that finds nothing', async () => {
  const phone = await start({ at: '2027-07-03T09:00:00Z' });
  await phone.pro.recordAccount(gift('2027-07-08T09:00:00Z'));
  expect(await phone.pro.restore()).toBe('nothing');
  for (const [n, name] of [...'ABCDE'].entries())
    await addHabit(phone.store, aDraft({ name }), idOf(n), 1);
  expect([phone.plan(), phone.locked()]).toEqual(['pro', '']);
  await phone.pro.forgetAccount();
  expect(await phone.planAt('2027-07-08T08:00:00Z')).toBe('pro');
  expect([await phone.planAt('2027-07-08T09:00:00Z'), phone.locked()]).toEqual(['free', 'E']);
});

test('a purchase on another platform leaves with its account, after 7 days', async () => {
  const { pro, planAt } = await start();
  await pro.recordAccount({ ...gift(BOUGHT), purchase: { until: null, renews: false } });
  expect(await planAt('2029-01-01T09:00:00Z')).toBe('pro');
  await pro.forgetAccount();
  expect(await planAt('2029-01-08T08:00:00Z')).toBe('pro');
  await pro.forgetAccount();
  expect(await planAt('2029-01-08T09:00:00Z')).toBe('free');
});

test('only pressing Restore signals it, and an unchanged proof is not announced again', async () => {
  const { pro } = await start();
  const [restored, changed] = [vi.fn(() => Promise.reject(new Error('offline'))), vi.fn()];
  pro.onRestore(restored);
  pro.proof.subscribe(changed);
  await pro.buy('pro_monthly');
  expect(restored).not.toHaveBeenCalled();
  expect(await pro.restore()).toBe('restored');
  expect(restored).toHaveBeenCalledExactlyOnceWith(pro.proof.get());
  expect(changed).toHaveBeenCalledOnce();
});

describe('a wrong clock', () => {
  test('that was lost or ran ahead leaves no trace', async () => {
    const phone = await subscriber('2027-08-27');
    const before = await phone.everything();
    phone.shop.set({ reachable: false });
    expect(await phone.planAt('1970-01-01T00:00:00Z')).toBe('pro');
    expect(await phone.planAt('2027-10-10T09:00:00Z')).toBe('free');
    expect(await phone.planAt('2027-08-27T09:00:00Z')).toBe('pro');
    phone.shop.set({ reachable: true });
    for (const date of ['10-09', '10-10']) await phone.planAt(`2027-${date}T09:00:00Z`);
    expect(await phone.everything()).toEqual(before);
  });

  test('that went back into paid time keeps the locked days paused', async () => {
    const phone = await subscriber('2027-09-25');
    phone.shop.cancelRenewal();
    expect(await phone.planAt('2027-10-20T09:00:00Z')).toBe('free');
    expect(await phone.planAt('2027-09-01T09:00:00Z')).toBe('pro');
    await phone.pro.buy('pro_lifetime');
    expect([await phone.planAt('2027-10-20T10:00:00Z'), phone.streak()]).toEqual(['pro', 3]);
  });

  test('that dated a lock in the future pauses the days until then', async () => {
    const phone = await subscriber('2027-08-27');
    await phone.planAt('2028-08-27T09:00:00Z');
    phone.shop.refund();
    await phone.pro.refresh();
    for (const date of ['08-27', '09-10']) await phone.planAt(`2027-${date}T09:00:00Z`);
    await phone.pro.buy('pro_yearly');
    expect(phone.streak()).toBe(3);
    expect(isPausedOn(phone.store.tracked(SIXTH).get().habit.pauses, day('2027-09-10'))).toBe(
      false,
    );
  });
});

test('the order decides which habits stay active, and an archived one keeps its place', async () => {
  const phone = await subscriber('2027-08-27');
  await archiveHabit(phone.store, idOf(1));
  await reorderHabits(phone.store, [5, 4, 99, 3, 2, 0].map(idOf));
  expect(phone.store.habits.get().map(({ name }) => name)).toEqual([...'FBEDCA']);
  phone.shop.expire();
  await expect.poll(phone.locked).toBe('A');
});
