import type { ExpoConfig } from 'expo/config';
import type { Settings } from './settings';

/** Apple's codes for why the app and its libraries call each of the APIs that need a reason. */
const API_REASONS = {
  // The app's own, and those that it shares with its widgets.
  UserDefaults: ['CA92.1', '1C8F.1'],
  // Of the app's files, and of those that the user picks.
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

/** What the server holds of someone who signs in. A crew habit's days may come from health data. */
const CREW_DATA = [
  'Name',
  'EmailAddress',
  'UserID',
  'DeviceID',
  'PhotosorVideos',
  'OtherUserContent',
  'PurchaseHistory',
  'Health',
  'Fitness',
];
const ANONYMOUS_DATA = ['ProductInteraction', 'CrashData'];

function collected(type: string, purpose: string, linked: boolean) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
    NSPrivacyCollectedDataTypeLinked: linked,
    NSPrivacyCollectedDataTypeTracking: false,
  };
}

export function iosConfig(settings: Settings): ExpoConfig['ios'] {
  return {
    bundleIdentifier: settings.APPLE_BUNDLE_ID,
    appleTeamId: settings.APPLE_TEAM_ID,
    buildNumber: settings.BUILD_NUMBER,
    supportsTablet: true,
    icon: {
      light: './assets/icon.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
    usesAppleSignIn: true,
    associatedDomains: [`applinks:${new URL(settings.SERVER_URL).host}`],
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: [
        ...CREW_DATA.map((type) => collected(type, 'AppFunctionality', true)),
        ...ANONYMOUS_DATA.map((type) => collected(type, 'Analytics', false)),
      ],
    },
  };
}
