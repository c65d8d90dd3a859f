import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withMainApplication,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { withAndroidFiles } from './androidFiles';

const SOURCE = `package habitcrews

import android.content.Context
import android.content.Intent
import android.net.Uri

/** A grant ends with a reboot, but the app has always started again before it draws a widget. */
fun showWidgetPicturesToLaunchers(context: Context) {
  val pictures = Uri.parse("content://" + context.packageName + ".rnwidget.imageprovider/")
  val reading = Intent.FLAG_GRANT_READ_URI_PERMISSION or Intent.FLAG_GRANT_PREFIX_URI_PERMISSION
  val home = Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME)
  for (launcher in context.packageManager.queryIntentActivities(home, 0)) {
    runCatching { context.grantUriPermission(launcher.activityInfo.packageName, pictures, reading) }
  }
}
`;

const PROVIDER = {
  'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
  'android:authorities': '${applicationId}.rnwidget.imageprovider',
  'android:exported': 'false',
  'android:grantUriPermissions': 'true',
  'tools:replace': 'android:exported',
};

const LAUNCHERS = {
  action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
  category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
};

/**
 * react-native-android-widget lets every app read its pictures of the widgets, which show habits and
 * a crew's photos. This leaves that to home screens.
 */
export const withPrivateWidgetPictures: ConfigPlugin = (config) => {
  const withSource = withAndroidFiles(config, { 'java/habitcrews/WidgetPictures.kt': SOURCE });
  const withProvider = withAndroidManifest(withSource, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    if (!('provider' in application)) mod.modResults.manifest.queries.push({ intent: [LAUNCHERS] });
    Object.assign(application, { provider: [{ $: PROVIDER }] });
    return mod;
  });
  return withMainApplication(withProvider, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: '    habitcrews.showWidgetPicturesToLaunchers(this)',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      tag: 'widget-pictures',
      comment: '//',
    }).contents;
    return mod;
  });
};
