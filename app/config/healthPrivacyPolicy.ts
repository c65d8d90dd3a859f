import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { withAndroidFiles } from './androidFiles';

const ACTIVITY = 'habitcrews.PrivacyPolicyActivity';

const sourceOf = (url: string) => `package habitcrews

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class PrivacyPolicyActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    // A phone may have no browser.
    runCatching { startActivity(Intent(Intent.ACTION_VIEW, Uri.parse("${url}"))) }
    finish()
  }
}
`;

const named = (name: string) => [{ $: { 'android:name': name } }];

const untilAndroid13: AndroidConfig.Manifest.ManifestActivity = {
  $: {
    'android:name': ACTIVITY,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
  },
  'intent-filter': [{ action: named('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE') }],
};

const fromAndroid14 = {
  $: {
    'android:name': 'habitcrews.PermissionUsageActivity',
    'android:exported': 'true',
    'android:targetActivity': ACTIVITY,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: named('android.intent.action.VIEW_PERMISSION_USAGE'),
      category: named('android.intent.category.HEALTH_PERMISSIONS'),
    },
  ],
};

/**
 * Health Connect serves only an app that answers its link to the privacy policy. This takes the
 * place of react-native-health-connect's plugin, which would answer by opening Today.
 */
export const withHealthPrivacyPolicy: ConfigPlugin<string> = (config, url) =>
  withAndroidManifest(
    withAndroidFiles(config, { 'java/habitcrews/PrivacyPolicyActivity.kt': sourceOf(url) }),
    (mod) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
      const others = application.activity?.filter(({ $ }) => $['android:name'] !== ACTIVITY) ?? [];
      Object.assign(application, {
        activity: [...others, untilAndroid13],
        'activity-alias': [fromAndroid14],
      });
      return mod;
    },
  );
