import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Beyond those that the libraries declare for themselves. */
export const PERMISSIONS = [
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.health.READ_STEPS',
  'android.permission.health.READ_SLEEP',
  'android.permission.health.READ_EXERCISE',
];

/** What libraries declare for features of theirs that the app does not use. */
export const BLOCKED_PERMISSIONS = [
  // Expo's template
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-file-system and expo-image-picker: the system's pickers need no permission
  'android.permission.READ_EXTERNAL_STORAGE',
  // expo-network: the phone's own address
  'android.permission.ACCESS_WIFI_STATE',
  // expo-secure-store, through androidx.biometric
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-application, through Play's install referrer
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-notifications, through ShortcutBadger: a number on the icon
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Google Play takes the camera permission to require these, and hides the app where one lacks. */
const OPTIONAL_HARDWARE = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

export const withNarrowedPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-feature'] = OPTIONAL_HARDWARE.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    // On Android 8 and 9, and only there, expo-image-picker opens no camera without it.
    for (const { $ } of manifest['uses-permission'] ?? []) {
      if ($['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') {
        Object.assign($, { 'android:maxSdkVersion': '28' });
      }
    }
    return mod;
  });
