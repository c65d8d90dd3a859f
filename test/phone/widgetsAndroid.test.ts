import { idOf, lived, pages } from '@crews/core/habit.fixture';
import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { expect, test, vi } from 'vitest';
import { handClock } from './support/handClock';
import { scratchPath } from './support/testStore';
import { fileSystem, library, skia } from './support/widgetLibraries';
import { aCrew, aPhoto, everythingIn, widgetPhone } from './support/widgetPhone';

const drawing = await skia();
const PLACED = ['TodayWidget', 'MonthWidget', 'CrewWidget', 'YearWidget'].map(
  (widgetName, widgetId) => ({ widgetName, widgetId, width: 340, height: 200 }),
);

async function android(options) {
  const [tasks, drawn, clock] = [{}, {}, handClock()];
  const AndroidWidget = {
    getWidgetInfo: async (name) => PLACED.filter(({ widgetName }) => widgetName === name),
    drawWidgetById: vi.fn((config, name) => (drawn[name] = config)),
  };
  const reactNative = {
    Platform: { OS: 'android' },
    NativeModules: { AndroidWidget },
    AppRegistry: { registerHeadlessTask: (_, task) => (tasks.widget = task()) },
    StyleSheet: { create: (styles) => styles },
    PixelRatio: { getFontScale: () => 2 },
  };
  const modules = {
    'react-native': reactNative,
    'react-native-android-widget': library('react-native-android-widget', 'android', {
      'react-native': reactNative,
    }),
    '@shopify/react-native-skia': drawing,
    'expo-file-system': fileSystem,
    'expo-crypto': { randomUUID: () => crypto.randomUUID() },
    'expo-task-manager': { defineTask: (name, task) => (tasks[name] = task) },
    'expo-background-task': {
      BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
      registerTaskAsync: async (name) => (tasks.background = tasks[name]),
    },
    'expo-notifications': {
      BackgroundNotificationTaskResult: { NewData: 'newData' },
      registerTaskAsync: async (name) => (tasks.push = tasks[name]),
    },
    '@crews/app/src/platform/clock': { clock },
  };
  vi.resetModules();
  for (const [name, module] of Object.entries(modules)) vi.doMock(name, () => module);
  const homeScreen = await import('@crews/app/src/platform/widgets/homeScreen.android');
  const { serveInBackground } = await import('@crews/app/src/platform/widgets/background');

  const phone = await widgetPhone(homeScreen.widgets, { clock, ...options });
  const online = {
    crews: { sync: vi.fn() },
    photos: { refresh: vi.fn(), uploads: { resume: vi.fn() } },
    push: { dismissForeign: vi.fn() },
  };
  const opened = vi.fn(async () => ({ ...phone, ...online }));
  serveInBackground(opened, homeScreen.onWidgetWake);

  const all = (prop, name, scheme = 'light') =>
    everythingIn(drawn[name][scheme]).flatMap((props) => props[prop] ?? []);
  function click(label) {
    const { clickAction, clickActionData } = everythingIn(drawn.TodayWidget.light).find(
      ({ accessibilityLabel }) => accessibilityLabel === label,
    );
    const action = { clickAction, clickActionData: JSON.stringify(clickActionData) };
    return tasks.widget({ ...PLACED[0], widgetAction: 'WIDGET_CLICK', ...action });
  }
  return { ...phone, ...online, tasks, opened, all, click, draws: AndroidWidget.drawWidgetById };
}

test('with no screen up, a placed widget is drawn, takes taps and turns past midnight', async () => {
  const habits = [lived(), lived({ order: 1, name: 'Study', goal: pages(8, 4, 1) })];
  const { tasks, active, all, click, clock, entry, draws } = await android({ habits, pro: true });
  const shown = () => all('text', 'TodayWidget').slice(2).join('|');
  await tasks.widget({ ...PLACED[0], widgetAction: 'WIDGET_ADDED' });
  active.set(false);
  expect(shown()).toBe('0 of 2|Read|Not yet|Study|0 of 8 pages');
  expect(all('backgroundColor', 'TodayWidget', 'dark')).toEqual(['#201E1B']);
  expect(all('uri', 'TodayWidget')).toContain(`habitcrews://habit/${idOf(0)}/2027-01-21`);
  expect(all('svgString', 'MonthWidget')).toHaveLength(2);

  await Promise.all([click('Add 1 page to Study'), click('Add 1 page to Study')]);
  expect(shown()).toBe('0 of 2|Read|Not yet|Study|2 of 8 pages');

  // It still shows Thursday, until Android next asks.
  clock.set('2027-01-22T00:10Z');
  await click('Mark Read done');
  expect(await entry(idOf(0), '2027-01-21')).toMatchObject({ status: 'full' });
  expect(all('text', 'TodayWidget')[0]).toMatch('Friday');
  expect(all('text', 'YearWidget')).toEqual(['Read', '2027 · 1 day']);

  draws.mockClear();
  await tasks.widget({ ...PLACED[1], widgetAction: 'WIDGET_UPDATE' });
  expect(draws.mock.calls.map(([, name]) => name)).toEqual(['MonthWidget']);
});

test('the background task and a push refresh the crew, mirrored for a right-to-left language', async () => {
  const file = pathToFileURL(scratchPath());
  writeFileSync(file, drawing.Skia.Surface.Make(60, 120).makeImageSnapshot().encodeToBytes());
  const crew = aCrew([
    aPhoto('here', '2027-01-27T09:00Z', { thumbnail: file.href }),
    aPhoto('gone', '2027-01-26T09:00Z', { author: 'Kenji' }),
  ]);
  const { tasks, opened, all, crews } = await android({ crew, direction: 'rtl' });

  expect(await tasks.background()).toBe('success');
  expect(all('text', 'CrewWidget')).toEqual(['Dawn Patrol', '2 of 3 showed up', 'Kenji', 'Ana']);
  expect(all('image', 'CrewWidget')).toEqual([{ uri: expect.stringMatching(/^data:image\/png/) }]);
  expect(all('uri', 'CrewWidget')).toContain('habitcrews://crew/dawn/photo/here');

  expect(await tasks.push()).toBe('newData');
  expect(crews.sync).toHaveBeenCalledTimes(2);

  opened.mockRejectedValue(new Error('unreadable'));
  expect(await tasks.background()).toBe('failed');
});
