import type { ExpoConfig } from 'expo/config';
import { PAPER } from '../src/ui/palette';
import { BLOCKED_PERMISSIONS, PERMISSIONS } from './permissions';
import type { Settings } from './settings';

/** The server's other pages, such as the terms, stay in the browser. */
const LINKS = [
  ...['/today', '/month', '/year', '/crews'].map((path) => ({ path })),
  ...['/habit/', '/join/', '/crew/', '/pro/'].map((pathPrefix) => ({ pathPrefix })),
];

export function androidConfig(settings: Settings): ExpoConfig['android'] {
  const { host } = new URL(settings.SERVER_URL);
  return {
    package: settings.ANDROID_PACKAGE,
    versionCode: Number(settings.BUILD_NUMBER ?? 1),
    googleServicesFile: settings.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive.png',
      monochromeImage: './assets/monochrome.png',
      backgroundColor: PAPER.light.habit.coral,
    },
    allowBackup: true,
    permissions: PERMISSIONS,
    blockedPermissions: BLOCKED_PERMISSIONS,
    intentFilters: [
      {
        action: 'VIEW',
        category: ['BROWSABLE', 'DEFAULT'],
        autoVerify: true,
        data: LINKS.map((link) => ({ scheme: 'https', host, ...link })),
      },
    ],
  };
}
