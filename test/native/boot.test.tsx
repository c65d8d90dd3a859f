import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { rmSync } from 'node:fs';
import { AccessibilityInfo, AppRegistry, NativeModules, Platform } from 'react-native';
import { ExpoSQLite } from './support/expoSqlite';

const NOW = Date.parse('2027-01-21T09:00Z');
const folder = ExpoSQLite.defaultDatabaseDirectory;

/** Lets time pass, and plays the native side's part of telling each view its size. */
async function settle(milliseconds = 100) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 800 } } };
  const measured = screen.UNSAFE_root.findAll(
    (it) => typeof it.type === 'string' && it.props.onLayout,
  );
  await act(async () => measured.forEach(({ props }) => props.onLayout(event)));
}

async function press(label) {
  await fireEventAsync.press(screen.getByLabelText(label));
  await settle();
}

afterEach(() => jest.useRealTimers());
afterAll(() => rmSync(folder, { recursive: true }));

test('the globals are those of a phone', () => {
  const { WebAssembly, Buffer, crypto } = globalThis;
  expect([WebAssembly, Buffer, crypto, Intl.Locale, Intl.Segmenter].filter(Boolean)).toEqual([]);
});

test('the production entry starts, saves a habit and its mark, and opens every tab', async () => {
  jest.useFakeTimers({ now: NOW });
  const errors = jest.spyOn(console, 'error');
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('@crews/app');
  const App = Object.fromEntries(register.mock.calls).main();
  await renderAsync(<App />);
  await settle();

  expect(screen.getByText('Add your first habit')).toBeOnTheScreen();
  await press('Add habit');
  await fireEventAsync.changeText(screen.getByLabelText('Name'), 'Never mind');
  await press('Close');
  await press('Discard');
  await press('Add habit');
  await fireEventAsync.changeText(screen.getByLabelText('Name'), 'Stretch 🧘‍♀️');
  await press('Save');
  expect(screen.getByText('days')).toBeOnTheScreen();
  const row = screen.getByLabelText(/^Stretch .*, Not yet/);
  expect(row.props.accessibilityActions.map(({ label }) => label)).toEqual(['Done', 'Minimum']);
  await fireEventAsync(row, 'accessibilityAction', { nativeEvent: { actionName: 'minimum' } });
  await settle();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    expect.stringMatching(/: minimum done$/),
    { queue: true },
  );
  await press('Mark Stretch 🧘‍♀️ done');
  expect(screen.getByLabelText('Stretch 🧘‍♀️, Done, 1-day streak')).toBeOnTheScreen();
  expect(screen.getByText('day')).toBeOnTheScreen();

  // The file that Android's backup rules name.
  const saved = new Libsql(`${folder}/habits.db`);
  expect(saved.prepare('SELECT year, statuses FROM habit_years').all()).toEqual([
    { year: 2027, statuses: expect.stringMatching(/^[^F]{20}F/) },
  ]);
  saved.close();

  for (const [tab, shows] of [
    ['Month', () => screen.getByLabelText(/January 2027: 1 done/)],
    ['Year', () => screen.getByText('2027')],
    ['Crews', () => screen.getByRole('heading', { name: 'Crews' })],
    ['Settings', () => screen.getByText('Export')],
  ]) {
    await press(tab);
    expect(shows()).toBeOnTheScreen();
  }

  // Purchases and widgets catch up a moment later.
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  const { ExpoIap, ExpoWidgets } = globalThis.expo.modules;
  expect(ExpoIap.getAvailableItems).toHaveBeenCalled();
  if (Platform.OS === 'android')
    expect(NativeModules.AndroidWidget.getWidgetInfo).toHaveBeenCalled();
  else expect(JSON.stringify(ExpoWidgets.Widget.timelines.TodayWidget)).toContain('Stretch');
  expect(errors).not.toHaveBeenCalled();
});

test('plural rules need no Intl.Locale', () => {
  const { wordsOf } = jest.requireActual('@crews/app/src/i18n/words');
  const forms = ['one', 'two', 'few', 'many', 'other'];
  const texts = Object.fromEntries(forms.map((form) => [`form_${form}`, form]));
  const device = { tags: () => ['de-CH'], uses24HourClock: () => true };
  const formsIn = (language) => {
    jest.requireActual(`@formatjs/intl-pluralrules/locale-data/${language}.js`);
    const { t } = wordsOf(language, texts, device);
    return [1, 2, 5, 21].map((count) => t('form', { count })).join(' ');
  };
  expect(formsIn('ru')).toBe('one few many one');
  expect(formsIn('ar')).toBe('one two few many');
  expect(formsIn('zh')).toBe('other other other other');
});

test.each(['spreadsheet', 'loopZip'])('an import reads the format %s', async (format) => {
  const { aLife, previewOf, WRITERS } = jest.requireActual('@crews/core/import/files.fixture');
  const life = aLife(1, 30, () => true).map((habit) => ({ ...habit, name: 'Café 書道' }));
  const { habits } = await previewOf(WRITERS[format](life));
  expect(habits).toMatchObject([{ habit: { name: 'Café 書道' }, completedDays: 30 }]);
});
