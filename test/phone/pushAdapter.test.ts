import { push } from '@crews/app/src/platform/push';
import { getIosPushNotificationServiceEnvironmentAsync as environment } from 'expo-application';
import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import { expect, test, vi } from 'vitest';

vi.mock('react-native', () => ({ Platform: {} }));
vi.mock('expo-application', () => ({ getIosPushNotificationServiceEnvironmentAsync: vi.fn() }));
vi.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 'high', LOW: 'low' },
  getDevicePushTokenAsync: async () => ({ data: 'abc' }),
  setNotificationChannelAsync: vi.fn(),
  setNotificationHandler: vi.fn(),
}));

test.each([
  ['ios', 'development', true],
  ['ios', 'production', false],
  ['ios', null, false],
  ['android', null, false],
])('a token on %s in the %s environment names its gateway', async (platform, built, sandbox) => {
  Platform.OS = platform;
  environment.mockResolvedValue(built);
  expect(await push.device()).toEqual({ platform, deviceToken: 'abc', sandbox });
});

test('Android gets both channels that the server names, the night’s without sound', async () => {
  Platform.OS = 'android';
  await push.defineChannels({ normal: 'Day', quiet: 'Night' });
  expect(Expo.setNotificationChannelAsync.mock.calls).toEqual([
    ['crews', { name: 'Day', importance: 'high' }],
    ['crews-quiet', { name: 'Night', importance: 'low' }],
  ]);
});

test.each([true, false])('in the foreground, the app’s answer (%s) decides', async (show) => {
  push.onArrival((data) => data.show);
  const [{ handleNotification }] = Expo.setNotificationHandler.mock.lastCall;
  expect(await handleNotification({ request: { content: { data: { show } } } })).toMatchObject({
    shouldShowBanner: show,
    shouldPlaySound: show,
  });
});
