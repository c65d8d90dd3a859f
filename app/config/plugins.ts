import type { ExpoConfig } from 'expo/config';
import { PAPER } from '../src/ui/palette';
import { supportedLocales, textsOf } from './languages';
import type { Settings } from './settings';

const HEALTH_CONNECT_MIN_SDK = 26;

export function libraryPlugins(settings: Settings): NonNullable<ExpoConfig['plugins']> {
  const { camera, photos, health } = textsOf('en').permissions;
  const silentCamera = { cameraPermission: camera, microphonePermission: false };
  return [
    '@react-native-community/datetimepicker',
    'expo-apple-authentication',
    'expo-font',
    'expo-iap',
    'expo-sqlite',
    ['expo-build-properties', { android: { minSdkVersion: HEALTH_CONNECT_MIN_SDK } }],
    ['expo-camera', { ...silentCamera, recordAudioAndroid: false }],
    ['expo-image-picker', { ...silentCamera, photosPermission: photos }],
    // The app mirrors itself by the language chosen in it, whatever the device's is.
    ['expo-localization', { supportedLocales, supportsRTL: false }],
    // Its own backup rules would leave the habits out.
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-notifications',
      {
        icon: './assets/notification.png',
        color: PAPER.light.habit.coral,
        enableBackgroundRemoteNotifications: true,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: PAPER.light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: PAPER.dark.background },
      },
    ],
    [
      '@react-native-google-signin/google-signin',
      { iosUrlScheme: settings.GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.') },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription: health,
        NSHealthUpdateUsageDescription: false,
        background: false,
      },
    ],
  ];
}
