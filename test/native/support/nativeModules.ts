import { EXAMPLE_SETTINGS } from '@crews/dev/scripts/exampleSettings';
import '@shopify/react-native-skia/jestSetup';
import { NativeModulesProxy } from 'expo-modules-core';
import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { ExpoSQLite } from './expoSqlite';

/** A new phone that has granted and bought nothing, where jest-expo's own mocks do not say so. */

jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = jest.requireActual('node:crypto');
  const digestStringAsync = async (algorithm, text) => hash(algorithm.replace('-', ''), text);
  return { ...jest.requireActual('expo-crypto'), randomUUID, digestStringAsync };
});
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => new Proxy({}, { get: () => async () => false }) },
}));

// Inside `act`, React can retry frozen tabs without end, where no timeout stops it.
jest.mock('react-freeze', () => ({ Freeze: ({ children }) => children }));

// As in a release, no library looks for a development server.
globalThis.__DEV__ = false;

const extra = {
  serverUrl: EXAMPLE_SETTINGS.SERVER_URL,
  googleWebClientId: EXAMPLE_SETTINGS.GOOGLE_WEB_CLIENT_ID,
  googleIosClientId: EXAMPLE_SETTINGS.GOOGLE_IOS_CLIENT_ID,
};

const gives = (value) => jest.fn(async () => value);

class Widget {
  static timelines = {};
  constructor(name) {
    this.name = name;
  }
  updateTimeline(entries) {
    Widget.timelines[this.name] = entries;
  }
  async getTimeline() {
    return Widget.timelines[this.name] ?? [];
  }
}

const EXPO_MODULES = {
  ExpoSQLite,
  ExponentConstants: { manifest: { extra }, executionEnvironment: 'bare' },
  ExpoWidgets: { Widget, widgetsDirectory: 'file:///mock/cache' },
  ExpoIap: { initConnection: gives(true), getAvailableItems: gives([]) },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: gives({ status: 'undetermined', granted: false, canAskAgain: true }),
  },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: gives(null) },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationScheduler: { getAllScheduledNotificationsAsync: gives([]) },
  ExpoNotificationPresenter: { getPresentedNotificationsAsync: gives([]) },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
};

for (const [name, members] of Object.entries(EXPO_MODULES)) {
  globalThis.expo.modules[name] = { ...NativeModulesProxy[name], ...members };
}
// jest-expo's mocks were recorded in Expo Go, and this is a build of its own.
delete NativeModulesProxy.ExpoGo;

Object.assign(NativeModules, {
  AndroidWidget: { getWidgetInfo: gives([]) },
  HealthConnect: { getSdkStatus: gives(1) },
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNGoogleSignin: { getConstants: () => ({}) },
});
