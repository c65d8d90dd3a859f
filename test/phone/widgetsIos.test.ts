import { markDay } from '@crews/app/src/commands/mark';
import { ALL_WIDGETS, WIDGETS } from '@crews/app/src/widgets/catalogue';
import { TAP } from '@crews/core';
import { day, idOf, lived, pages } from '@crews/core/habit.fixture';
import { demoHabits } from '@crews/dev/demo/habits';
import { Skia } from '@shopify/react-native-skia';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import { afterEach, expect, test, vi } from 'vitest';
import { scratchPath } from './support/testStore';
import { compiledIosLayout, fileSystem, iosExtension, library } from './support/widgetLibraries';
import { aCrew, aPhoto, everythingIn, widgetPhone } from './support/widgetPhone';

vi.mock('@shopify/react-native-skia', async () =>
  (await import('./support/widgetLibraries')).skia(),
);
const layout = compiledIosLayout();
const digest = vi.fn(async (_, text) => createHash('sha256').update(text).digest('hex'));
vi.doMock('@crews/app/src/platform/widgets/iosLayout', () => layout);
vi.doMock('expo-file-system', () => fileSystem);
vi.doMock('expo-crypto', () => ({ CryptoDigestAlgorithm: {}, digestStringAsync: digest }));
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

const extension = iosExtension();
const IOS_17 = { widgetContentMargins: {}, colorScheme: 'light', widgetFamily: 'systemMedium' };

async function iPhone(options) {
  const folder = new URL('.', pathToFileURL(scratchPath()));
  const stored = {};
  class Widget {
    timeline = [];
    constructor(name, layout) {
      stored[name] = Object.assign(this, { layout });
    }
    getTimeline = () => structuredClone(this.timeline);
    updateTimeline = vi.fn((entries) => {
      // UserDefaults ends the app on one of these.
      const values = everythingIn(entries).flatMap(Object.values);
      expect(values.filter((value) => value === null || value === undefined)).toEqual([]);
      this.timeline = structuredClone(entries);
    });
  }
  const native = {
    Widget,
    widgetsDirectory: `${folder.href}ExpoWidgets/`,
    addListener: () => ({ remove() {} }),
  };
  const expo = { requireNativeModule: () => native };
  vi.resetModules();
  vi.doMock('expo-widgets', () => library('expo-widgets', 'ios', { expo }));
  const { widgets } = await import('@crews/app/src/platform/widgets/homeScreen.ios');
  const phone = await widgetPhone(widgets, options);
  await phone.widgets.refresh();

  function run(action, name, environment) {
    const { layout, timeline } = stored[WIDGETS[name].nativeName];
    const { props } = timeline.findLast(({ timestamp }) => timestamp <= phone.clock.now());
    vi.setSystemTime(phone.clock.now());
    return { props, result: extension(action, layout, props, { ...IOS_17, ...environment }) };
  }
  const views = (name, environment) =>
    everythingIn(run('Render', name, environment).result).filter((it) => it.type && it.props);
  const all = (prop, ...which) => views(...which).flatMap(({ props }) => props[prop] ?? []);
  function press(label) {
    const button = views('today').find(({ props }) =>
      props.modifiers?.some((modifier) => modifier.label === label),
    );
    const { props, result } = run('HandlePress', 'today', { target: button.props.target });
    Object.assign(props, structuredClone(result));
  }
  return { ...phone, folder, stored, views, all, press };
}

function picture(uri) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(readFileSync(new URL(uri))));
  const colorAt = (x, y) => {
    const pixel = image.readPixels(x, y, { ...image.getImageInfo(), width: 1, height: 1 });
    return Buffer.from(pixel).toString('hex');
  };
  return { width: image.width(), height: image.height(), colorAt };
}

test.each([
  ['full', { habits: demoHabits(day('2027-01-21')), pro: true, crew: aCrew() }],
  ['empty', {}],
])('every widget, %s, in every size, holds only what the extension can draw', async (_, data) => {
  const swift = createRequire(import.meta.url).resolve(
    'expo-widgets/ios/Widgets/DynamicView.swift',
  );
  const drawable = [...readFileSync(swift, 'utf8').matchAll(/case "(\w+)"/g)].map(([, it]) => it);
  const { views, all } = await iPhone(data);
  for (const name of ALL_WIDGETS) {
    for (const widgetFamily of WIDGETS[name].families) {
      const which = [name, { widgetFamily }];
      expect(drawable).toEqual(expect.arrayContaining(views(...which).map(({ type }) => type)));
      expect(all('text', ...which)).not.toEqual([]);
      expect(all('modifiers', ...which).filter(({ url }) => url)).toHaveLength(1);
      for (const { width, height } of all('uiImage', ...which).map(picture))
        expect(width * height).toBeLessThan(350_000);
    }
  }
  expect(drawable).toContain(extension('Render', layout.iosLayout, {}, IOS_17).type);
});

test('presses show at once, and become marks of their own day when the app next runs', async () => {
  vi.stubEnv('TZ', 'Asia/Tokyo');
  const habits = [lived(), lived({ order: 1, name: 'Study', goal: pages(8, 2, 1) })];
  const { all, press, clock, widgets, entry } = await iPhone({ habits, zone: 'Asia/Tokyo' });
  const shown = () => all('text', 'today').slice(2).join('|');
  expect(shown()).toBe('0 of 2|Read|Not yet|Study|0 of 8 pages');
  expect(all('target', 'today', { widgetContentMargins: undefined })).toEqual([]);

  press('Mark Read done');
  press('Add 1 page to Study');
  expect(shown()).toBe('1 of 2|Read|Done|Study|1 of 8 pages');
  press('Add 1 page to Study');
  expect(shown()).toBe('2 of 2|Read|Done|Study|Minimum done · 2 of 8 pages');
  expect(all('target', 'today')).toEqual([idOf(1)]);

  clock.set('2027-01-21T15:01Z');
  press('Add 1 page to Study');
  // One more arrives while the app is drawing its pictures.
  digest.mockImplementationOnce((...values) => {
    press('Add 1 page to Study');
    return digest(...values);
  });
  for (const count of [1, 2, 2]) {
    await widgets.refresh();
    expect(shown()).toBe('1 of 2|Read|Not yet|Study|Minimum done · 2 of 8 pages');
    expect(await entry(idOf(1), '2027-01-22')).toMatchObject({ count });
  }
  expect(await entry(idOf(0), '2027-01-21')).toMatchObject({ status: 'full' });
  expect(await entry(idOf(1), '2027-01-21')).toMatchObject({ count: 2 });
});

test('rings are drawn in both schemes, and only a widget that changed is reloaded', async () => {
  const habits = [lived({ today: '2027-01-01' })];
  const { all, stored, store, widgets } = await iPhone({ habits, at: '2027-01-01T09:00Z' });
  const ring = (colorScheme) => all('uiImage', 'month', { colorScheme })[0];
  const firstSlice = (uri) => picture(uri).colorAt(178, 30);
  const unmarked = ring('light');
  expect(firstSlice(unmarked)).toBe('efebe3ff');

  await markDay(store, { habitId: idOf(0), day: day('2027-01-01'), action: TAP });
  await widgets.refresh();
  expect([ring('light'), ring('dark')].map(firstSlice)).toEqual(['db4f35ff', 'ff8468ff']);
  expect(existsSync(new URL(unmarked))).toBe(false);
  expect(stored.MonthWidget.updateTimeline).toHaveBeenCalledTimes(2);
  expect(stored.CrewWidget.updateTimeline).toHaveBeenCalledTimes(1);
});

test('a photo is copied as a small square, which goes on expiry, a block and sign-out', async () => {
  const { all, folder, glance, clock, widgets } = await iPhone();
  const portrait = Skia.Surface.Make(600, 1200).makeImageSnapshot().encodeToBytes();
  const photos = ['broken', 'kept', 'blocked', 'expiring'].map((id, index) => {
    const file = new URL(id, folder);
    writeFileSync(file, id === 'broken' ? 'no image' : portrait);
    return aPhoto(id, `2027-01-2${5 - index}T09:00Z`, { thumbnail: file.href });
  });
  async function copiesAfter(change) {
    change();
    await widgets.refresh();
    return readdirSync(new URL('Library/Caches/crew', folder))
      .map((name) => picture(new URL(`Library/Caches/crew/${name}`, folder)))
      .filter(({ width, height }) => width === 150 && height === 150);
  }
  const linked = () => all('destination', 'crew').map((link) => link.split('/photo/')[1]);

  expect(await copiesAfter(() => glance.set(aCrew(photos)))).toHaveLength(3);
  expect(linked()).toEqual(['broken', 'kept', 'blocked', 'expiring']);
  expect(await copiesAfter(() => clock.set('2027-01-22T09:00Z'))).toHaveLength(2);
  expect(await copiesAfter(() => glance.set(aCrew(photos.slice(0, 2))))).toHaveLength(1);
  expect(linked()).toEqual(['broken', 'kept']);
  await copiesAfter(() => glance.set(null));
  expect(readdirSync(new URL('Library/Caches/crew', folder))).toEqual([]);
  expect(all('text', 'crew')).toContain('Join a crew');
});
