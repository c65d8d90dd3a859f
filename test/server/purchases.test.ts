import { DAY_MS } from '@crews/contract';
import { describe, expect, test } from 'vitest';
import { LOCAL_STORES } from './localStores';
import { newCrew, outcome, tally, times, useWorld } from './world';

const world = useWorld();

const [WEEK, MONTH] = [7 * DAY_MS, 30 * DAY_MS];
const LIFETIME = { productId: 'pro_lifetime', until: undefined };

async function open(platform) {
  const shop = await LOCAL_STORES[platform]();
  const server = await world.otherServer({ stores: { [platform]: shop.adapter } });
  const sell = (fields) =>
    shop.sell({ productId: 'pro_monthly', state: 'active', until: world.now + MONTH, ...fields });

  async function customer() {
    const phone = world.phone((await world.person()).token, server);
    return {
      ...phone,
      pro: async () => (await phone.account()).pro,
      async show(sale, fields) {
        const proof = { platform, productId: sale.productId, token: await shop.tokenOf(sale) };
        return outcome(phone.verifyPurchase({ ...proof, restore: false, ...fields }));
      },
      async mayStartCrew() {
        const crew = newCrew();
        const started = (await outcome(phone.startCrew(crew))) === 'ok';
        if (started) await phone.deleteCrew(crew);
        return started;
      },
    };
  }
  return { shop, sell, customer, ana: await customer() };
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  test("a forged, another app's, refunded or unpaid purchase gives no Pro", async () => {
    const { shop, sell, ana } = await open(platform);
    for (const flaw of [{ forged: true }, { app: 'com.example.other' }, { state: 'refunded' }]) {
      for (const sale of [sell(flaw), sell({ ...flaw, ...LIFETIME })]) {
        expect(await ana.show(sale), JSON.stringify(sale)).toBe('purchaseInvalid');
      }
    }
    for (const state of ['unpaid', 'expired'])
      expect(await ana.show(sell({ state }))).toBe('purchaseInvalid');
    expect(await ana.show(sell({ productId: 'tip' }), LIFETIME)).toBe('purchaseInvalid');
    const sound = sell();
    expect(await ana.show(sound, { token: `${await shop.tokenOf(sound)}#again` })).toBe(
      'purchaseInvalid',
    );
    shop.down = true;
    expect(await ana.show(sound)).toBe('storeUnavailable');
    expect([await ana.mayStartCrew(), await ana.pro()]).toMatchObject([false, { purchase: null }]);
  });

  test('one purchase serves one account at a time, and only Restore moves it', async () => {
    const { sell, customer, ana } = await open(platform);
    const others = await times(3, customer);
    const sale = sell(LIFETIME);
    const holders = async () =>
      tally(await times(4, async (it) => (await [ana, ...others][it].pro()).plan)).pro;
    expect([await ana.show(sale), await ana.show(sale), await others[0].show(sale)]).toEqual([
      'ok',
      'ok',
      'purchaseTaken',
    ]);
    expect(await ana.pro()).toMatchObject({
      plan: 'pro',
      until: null,
      referralUntil: null,
      purchase: { platform, productId: 'pro_lifetime', until: null, renews: false },
    });
    expect(await Promise.all(others.map((it) => it.show(sale, { restore: true })))).toContain('ok');
    expect([await holders(), await ana.mayStartCrew()]).toEqual([1, false]);

    await ana.show(sale, { restore: true });
    expect(await ana.mayStartCrew()).toBe(true);
    sale.state = 'refunded';
    expect([await ana.mayStartCrew(), await holders()]).toEqual([false, undefined]);
  });

  test('Pro follows renewals and the grace period, and cancelling ends no paid time', async () => {
    const { sell, ana } = await open(platform);
    const sale = sell();
    await ana.show(sale);
    for (const state of ['active', 'grace', 'cancelled']) {
      world.now = sale.until + 2 * WEEK;
      Object.assign(sale, { state, until: sale.until + MONTH });
      expect((await ana.pro()).purchase, state).toMatchObject({
        until: sale.until,
        renews: state !== 'cancelled',
      });
    }
    world.now = sale.until - 1;
    expect(await ana.mayStartCrew()).toBe(true);
    world.now += 1;
    expect(await ana.mayStartCrew()).toBe(false);
  });

  test('a store that cannot be reached gives seven days of grace', async () => {
    const { shop, sell, ana } = await open(platform);
    const sale = sell();
    await ana.show(sale);
    shop.down = true;
    world.now = sale.until + WEEK - 1;
    expect(await ana.mayStartCrew()).toBe(true);
    world.now += 1;
    expect(await ana.mayStartCrew()).toBe(false);
    shop.down = false;
    sale.until += MONTH;
    expect(await ana.mayStartCrew()).toBe(true);
  });
});

test('referral days outlast a failed Restore, wait behind paid time, and are all that a refund leaves', async () => {
  const { sell, customer, ana } = await open('android');
  await ana.joinCrew(await world.crew({ zones: ['UTC'] }));
  world.now += 2 * DAY_MS;
  const unspent = 5 * DAY_MS;
  await ana.show(sell({ state: 'expired' }), { restore: true });
  expect(await ana.pro()).toMatchObject({
    plan: 'pro',
    purchase: null,
    referralUntil: world.now + unspent,
  });

  const sale = sell();
  await ana.show(sale);
  const [{ inviteCode: code }] = (await ana.memberships()).memberships;
  world.now = sale.until + DAY_MS;
  sale.until += MONTH;
  await (await customer()).joinCrew({ code });
  expect((await ana.pro()).until).toBe(sale.until + unspent + WEEK);

  world.now += DAY_MS;
  sale.state = 'refunded';
  expect(await ana.pro()).toMatchObject({ purchase: null, until: world.now + unspent + WEEK });
});

test("Apple's sandbox counts, and its environments that are not signed do not", async () => {
  const { sell, ana } = await open('ios');
  for (const environment of ['Xcode', 'LocalTesting']) {
    expect(await ana.show(sell({ environment, forged: true }))).toBe('purchaseInvalid');
  }
  expect(await ana.show(sell({ environment: 'Sandbox' }), LIFETIME)).toBe('ok');
  expect((await ana.pro()).purchase.productId, 'whatever was claimed').toBe('pro_monthly');
});

test('a Play token that waits for its payment, or was replaced, serves nobody', async () => {
  const { sell, customer, ana } = await open('android');
  expect(await ana.show(sell({ ...LIFETIME, state: 'unpaid' }))).toBe('purchaseInvalid');
  const monthly = sell();
  await ana.show(monthly);
  await (await customer()).show(sell({ productId: 'pro_yearly', replaces: monthly.id }));
  expect([await ana.mayStartCrew(), await ana.show(monthly)]).toEqual([false, 'purchaseInvalid']);
});
