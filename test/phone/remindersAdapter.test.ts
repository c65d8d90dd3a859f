import { notifications } from '@crews/app/src/platform/notifications';
import { day } from '@crews/core/habit.fixture';
import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import { expect, test, vi } from 'vitest';

vi.mock('react-native', () => ({ Platform: { OS: 'ios' }, Linking: {} }));
vi.mock('expo-notifications', () => ({
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
  setNotificationCategoryAsync: vi.fn(),
  getAllScheduledNotificationsAsync: vi.fn(),
  scheduleNotificationAsync: vi.fn(),
  getPresentedNotificationsAsync: vi.fn(),
  addNotificationResponseReceivedListener: vi.fn(),
  getLastNotificationResponse: vi.fn(),
  clearLastNotificationResponse: vi.fn(),
}));

const reminder = (id) => ({
  id,
  title: 'Read',
  body: '20 pages',
  channel: 'reminders',
  buttons: 'build',
  at: Date.parse('2027-01-21T19:30Z'),
  wall: { day: day('2027-01-21'), minute: 20 * 60 + 30 },
  data: { type: 'reminder' },
});
const lastRequest = () => Expo.scheduleNotificationAsync.mock.lastCall[0];

test.each([
  [
    'iOS before asking',
    'askable',
    { status: 'undetermined', canAskAgain: true, ios: { status: 0 } },
  ],
  ['iOS refused', 'denied', { status: 'denied', canAskAgain: false, ios: { status: 1 } }],
  ['iOS provisional', 'granted', { status: 'undetermined', canAskAgain: true, ios: { status: 3 } }],
  ['either allowed', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['Android 13 before asking', 'askable', { status: 'denied', canAskAgain: true }],
  ['Android refused for good', 'denied', { status: 'denied', canAskAgain: false }],
  ['Android switched off', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
])('%s is %s', async (_, expected, reply) => {
  Expo.getPermissionsAsync.mockResolvedValue({ granted: false, expires: 'never', ...reply });
  expect(await notifications.permission()).toBe(expected);
});

test('on iOS a reminder follows the wall clock, a signal its instant, and buttons open the app', async () => {
  Platform.OS = 'ios';
  await notifications.schedule(reminder('a'), 'print');
  expect(lastRequest()).toMatchObject({
    identifier: 'a',
    content: { categoryIdentifier: 'build' },
  });
  expect(lastRequest().trigger).toEqual({
    type: 'calendar',
    year: 2027,
    month: 1,
    day: 21,
    hour: 20,
    minute: 30,
  });
  await notifications.schedule({ ...reminder('a'), wall: undefined }, 'print');
  expect(lastRequest().trigger).toMatchObject({ type: 'date', date: reminder().at });

  await notifications.defineButtons('build', [{ id: 'full', label: 'Done' }]);
  expect(Expo.setNotificationCategoryAsync).toHaveBeenCalledWith('build', [
    { identifier: 'full', buttonTitle: 'Done', options: { opensAppToForeground: true } },
  ]);
});

test('on Android only an alarm that this process set counts as set', async () => {
  Platform.OS = 'android';
  await notifications.defineChannel('reminders', 'Reminders');
  expect(Expo.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
    name: 'Reminders',
    importance: 6,
  });
  await notifications.schedule(reminder('new'), 'print');
  const request = lastRequest();
  expect(request.trigger).toEqual({ type: 'date', date: reminder().at, channelId: 'reminders' });

  const code = 'ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE';
  Expo.scheduleNotificationAsync.mockRejectedValueOnce(Object.assign(new Error(), { code }));
  await expect(notifications.schedule(reminder('old'), 'print')).rejects.toMatchObject({ code });
  Expo.getAllScheduledNotificationsAsync.mockResolvedValue([
    request,
    { ...request, identifier: 'old' },
  ]);
  expect(await notifications.pending()).toEqual([
    { id: 'new', fingerprint: 'print' },
    { id: 'old', fingerprint: null },
  ]);
});

test('a listener hears the launching tap and later ones, and settles only its own', async () => {
  const shown = (type) => ({ date: 1, request: { identifier: type, content: { data: { type } } } });
  const launch = { notification: shown('reminder'), actionIdentifier: 'full' };
  const later = { notification: shown('nudge'), actionIdentifier: Expo.DEFAULT_ACTION_IDENTIFIER };
  const remove = vi.fn();
  Expo.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  Expo.getLastNotificationResponse.mockReturnValueOnce(launch).mockReturnValue(later);

  const heard = [];
  const stop = notifications.onResponse((response) => heard.push(response));
  Expo.addNotificationResponseReceivedListener.mock.lastCall[0](later);
  expect(heard).toMatchObject([
    { data: { type: 'reminder' }, button: 'full' },
    { data: { type: 'nudge' }, button: null },
  ]);
  notifications.settle(heard[0]);
  expect(Expo.clearLastNotificationResponse).not.toHaveBeenCalled();
  notifications.settle(heard[1]);
  expect(Expo.clearLastNotificationResponse).toHaveBeenCalledOnce();
  stop();
  expect(remove).toHaveBeenCalled();

  Expo.getPresentedNotificationsAsync.mockResolvedValue([shown('nudge')]);
  expect(await notifications.shown()).toEqual([{ id: 'nudge', data: { type: 'nudge' } }]);
});
