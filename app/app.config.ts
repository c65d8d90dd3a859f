/// <reference types="node" />
// Expo compiles this file alone. tsx compiles what it imports.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { androidConfig } from './config/android';
import { withBackupRules } from './config/backupRules';
import { withHealthPrivacyPolicy } from './config/healthPrivacyPolicy';
import { iosConfig } from './config/ios';
import { iosLocales } from './config/languages';
import { withNarrowedPermissions } from './config/permissions';
import { libraryPlugins } from './config/plugins';
import { withPrivateWidgetPictures } from './config/privateWidgetPictures';
import { readSettings } from './config/settings';
import { withWidgetNames } from './config/widgetNames';
import { widgetPlugins } from './config/widgets';
import { version } from './package.json';
import { LINK_PREFIX } from './src/navigation/links';

const settings = readSettings(process.env);

const config: ExpoConfig = {
  name: 'Habit Tracker Crews',
  slug: 'habit-tracker-crews',
  version,
  scheme: LINK_PREFIX.replace('://', ''),
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: iosLocales,
  ios: iosConfig(settings),
  android: androidConfig(settings),
  plugins: [...libraryPlugins(settings), ...widgetPlugins(settings.APPLE_BUNDLE_ID)],
  extra: {
    serverUrl: settings.SERVER_URL,
    googleWebClientId: settings.GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: settings.GOOGLE_IOS_CLIENT_ID,
    eas: { projectId: settings.EAS_PROJECT_ID },
  },
};

export default [
  withNarrowedPermissions,
  withBackupRules,
  withPrivateWidgetPictures,
  withWidgetNames,
].reduce(
  (changed, plugin) => plugin(changed),
  withHealthPrivacyPolicy(config, `${settings.SERVER_URL}/privacy`),
);
