import { LINK_PREFIX, links } from '@crews/app/src/navigation/links';
import { HOME_SCREEN_WIDGETS, WIDGETS } from '@crews/app/src/widgets/catalogue';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { linkedLibraries } from './libraries';
import { LANGUAGES, prebuild } from './prebuild';

const { XML } = createRequire(import.meta.url)('expo/config-plugins');

const { path, text } = await prebuild('android');
const xml = (file) => XML.readXMLAsync({ path: path(`app/src/main/${file}.xml`) });
const { manifest } = await xml('AndroidManifest');
const [application] = manifest.application;
const nameOf = ({ $ }) => $['android:name'];

test('with what the libraries declare, the app has these permissions and no others', async () => {
  const declared = [...manifest['uses-permission']];
  for (const folder of linkedLibraries('android').values()) {
    const path = `${folder}/android/src/main/AndroidManifest.xml`;
    if (!existsSync(path)) continue;
    declared.push(...((await XML.readXMLAsync({ path })).manifest['uses-permission'] ?? []));
  }
  const removed = declared.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  const kept = [...new Set(declared.map(nameOf))].filter((name) => !removed.includes(name));

  expect(kept.map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
    'com.android.vending.BILLING',
    'health.READ_EXERCISE',
    'health.READ_SLEEP',
    'health.READ_STEPS',
  ]);
  expect(declared.find((it) => nameOf(it).endsWith('WRITE_EXTERNAL_STORAGE')).$).toMatchObject({
    'android:maxSdkVersion': '28',
    'tools:replace': 'android:maxSdkVersion',
  });
});

test("the server's links into the app are verified, and its other pages are left alone", () => {
  const filters = application.activity[0]['intent-filter'];
  const rules = filters.find(({ $ }) => $?.['android:autoVerify']).data.map(({ $ }) => $);
  const opens = (link) =>
    rules.some(($) => {
      const start = `${$['android:scheme']}://${$['android:host']}`;
      return $['android:path']
        ? link === start + $['android:path']
        : link.startsWith(start + $['android:pathPrefix']);
    });
  const opened = (paths) => paths.filter((it) => opens(`https://crews.example/${it}`));

  const own = Object.values(links)
    .map((link) => (typeof link === 'string' ? link : link('id', 1)).replace(LINK_PREFIX, ''))
    .concat('join/code');
  expect(opened(own)).toEqual(own);
  expect(opened(['', 'privacy', 'terms', 'todays'])).toEqual([]);
  expect(filters.flatMap(({ data }) => data)).toContainEqual({
    $: { 'android:scheme': 'habitcrews' },
  });
});

test('the backup holds the database alone, and a transfer holds neither session nor cache', async () => {
  const rulesOf = (key) => xml(application.$[key].replace('@', 'res/'));
  const included = ({ include }) => include.map(({ $ }) => `${$.domain}:${$.path}`);
  const old = (await rulesOf('android:fullBackupContent'))['full-backup-content'];
  const rules = (await rulesOf('android:dataExtractionRules'))['data-extraction-rules'];
  const database = ['file:SQLite/habits.db', 'file:SQLite/habits.db-wal'];

  expect(application.$['android:allowBackup']).toBe('true');
  expect(included(old)).toEqual(database);
  expect(included(rules['cloud-backup'][0])).toEqual(database);
  expect(included(rules['device-transfer'][0])).toEqual([
    ...database,
    'file:snapshots',
    'file:unsent-photos',
  ]);
});

test('each widget has its receiver', () => {
  expect(application.receiver.map(nameOf)).toEqual(
    HOME_SCREEN_WIDGETS.map((name) => `.widget.${WIDGETS[name].nativeName}`),
  );
});

test('widgets are named in each language, and only home screens may read their pictures', async () => {
  const label = application.receiver[0].$['android:label'].replace('@string/', '');
  for (const [folder, name] of [
    ['values', 'Today'],
    ['values-de', 'Heute'],
  ]) {
    expect((await xml(`res/${folder}/widgets`)).resources.string).toContainEqual({
      $: { name: label },
      _: name,
    });
  }
  const library = `${linkedLibraries('android').get('react-native-android-widget')}/android/src/main/AndroidManifest.xml`;
  const [exported] = (await XML.readXMLAsync({ path: library })).manifest.application[0].provider;
  expect(application.provider[0].$).toMatchObject({
    'android:name': `com.reactnativeandroidwidget${nameOf(exported)}`,
    'android:authorities': exported.$['android:authorities'],
    'android:exported': 'false',
  });
  expect(text('app/src/main/java/example/crews/android/MainApplication.kt')).toContain(
    'showWidgetPicturesToLaunchers(this)',
  );
});

test('Health Connect has its oldest Android, and a link to the privacy policy', () => {
  expect(text('gradle.properties')).toContain('android.minSdkVersion=26');
  const answering = (action) =>
    [...application.activity, ...application['activity-alias']]
      .filter((it) => it['intent-filter'].some((filter) => nameOf(filter.action[0]) === action))
      .map((it) => it.$['android:targetActivity'] ?? nameOf(it));
  const policy = ['habitcrews.PrivacyPolicyActivity'];
  expect(answering('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE')).toEqual(policy);
  expect(answering('android.intent.action.VIEW_PERMISSION_USAGE')).toEqual(policy);
  expect(text('app/src/main/java/habitcrews/PrivacyPolicyActivity.kt')).toContain(
    '"https://crews.example/privacy"',
  );
});

test("pushes have Firebase's file and an icon", () => {
  expect(text('app/google-services.json')).toContain('project_info');
  expect(text('app/build.gradle')).toContain('com.google.gms.google-services');
  expect(application['meta-data'].map(nameOf)).toContain(
    'expo.modules.notifications.default_notification_icon',
  );
});

test('it offers each language, and leaves mirroring to the app', async () => {
  const { locale } = (await xml('res/xml/locales_config'))['locale-config'];
  expect(locale.map((it) => nameOf(it).slice(0, 2))).toEqual(LANGUAGES);
  expect(text('app/src/main/res/values/strings.xml')).toMatch(/supportsRTL"[^>]*>false</);
  // Without this, Android's views would ignore the direction that the app gives them.
  expect(application.$['android:supportsRtl']).toBe('true');
});

test('it has its id and build number, and draws from edge to edge', () => {
  expect(text('app/build.gradle')).toMatch(/applicationId 'example.crews.android'.*versionCode 7/s);
  expect(text('gradle.properties')).toContain('edgeToEdgeEnabled=true');
});
