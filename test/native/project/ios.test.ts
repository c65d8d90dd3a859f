import { ALL_WIDGETS, WIDGETS } from '@crews/app/src/widgets/catalogue';
import plist from 'plist';
import { expect, test } from 'vitest';
import { LANGUAGES, prebuild } from './prebuild';

const { text } = await prebuild('ios');
const ofApp = (file) => text(`HabitTrackerCrews/${file}`);
const info = plist.parse(ofApp('Info.plist'));
const project = text('HabitTrackerCrews.xcodeproj/project.pbxproj');
const buildSetting = (name) => new Set(project.match(new RegExp(`(?<=${name} = "?)[^";]+`, 'g')));

const APP_GROUP = { 'com.apple.security.application-groups': ['group.example.crews.ios'] };

test('the app has these entitlements and no others', () => {
  expect(plist.parse(ofApp('HabitTrackerCrews.entitlements'))).toEqual({
    ...APP_GROUP,
    // Xcode makes this "production" when it signs for distribution.
    'aps-environment': 'development',
    'com.apple.developer.applesignin': ['Default'],
    'com.apple.developer.associated-domains': ['applinks:crews.example'],
    'com.apple.developer.healthkit': true,
  });
});

test('the extension holds every widget, and shares the group, team and version of the app', () => {
  const ofWidgets = (file) => text(`ExpoWidgetsTarget/${file}`);
  for (const name of ALL_WIDGETS) {
    expect(ofWidgets('index.swift')).toContain(`${WIDGETS[name].nativeName}()`);
    expect(project).toContain(`${WIDGETS[name].nativeName}.swift in Sources`);
  }
  expect(plist.parse(ofWidgets('ExpoWidgetsTarget.entitlements'))).toEqual(APP_GROUP);
  expect(buildSetting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(
    new Set(['example.crews.ios', 'example.crews.ios.widgets']),
  );
  expect(buildSetting('DEVELOPMENT_TEAM')).toEqual(new Set(['EXAMPLE123']));
  for (const { CFBundleVersion } of [info, plist.parse(ofWidgets('Info.plist'))]) {
    expect(CFBundleVersion).toBe('7');
  }
});

test('the extension carries the names of its widgets in each language', () => {
  const { strings } = JSON.parse(text('ExpoWidgetsTarget/Localizable.xcstrings'));
  expect(strings.Today.localizations.de.stringUnit.value).toBe('Heute');
  const [, phase] = /(\w+) \/\* Resources \*\/ = \{[^}]*Localizable\.xcstrings in Resources/.exec(
    project,
  );
  expect(project).toMatch(
    new RegExp(`ExpoWidgetsTarget \\*/ = \\{\\s*isa = PBXNativeTarget;[^}]*${phase}`),
  );
  expect(project).not.toMatch(/xcstrings.*undefined/);
});

test('it asks for the camera, photos and reading health data, in each language', async () => {
  const purposes = {
    NSCameraUsageDescription: 'camera',
    NSHealthShareUsageDescription: 'health',
    NSPhotoLibraryUsageDescription: 'photos',
  };
  const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  expect(asked).toEqual(Object.keys(purposes));

  expect(info.CFBundleLocalizations.map((tag) => tag.slice(0, 2))).toEqual(LANGUAGES);
  for (const tag of info.CFBundleLocalizations) {
    const { texts } = await import(`../../../app/src/i18n/locales/${tag.slice(0, 2)}.ts`);
    for (const [key, purpose] of Object.entries(purposes)) {
      expect(ofApp(`Supporting/${tag}.lproj/InfoPlist.strings`)).toContain(
        `${key} = ${JSON.stringify(texts.permissions[purpose])};`,
      );
    }
  }
});

test('pushes and the background task can wake it', () => {
  expect(info.UIBackgroundModes.sort()).toEqual(['fetch', 'processing', 'remote-notification']);
  expect(info.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
});

test("its own links and Google's reply open it", () => {
  expect(info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toEqual(
    expect.arrayContaining(['habitcrews', 'com.googleusercontent.apps.1-ios']),
  );
});

test('it runs on tablets, has light, dark and tinted icons, and leaves mirroring to the app', () => {
  expect(buildSetting('TARGETED_DEVICE_FAMILY')).toEqual(new Set(['1,2']));
  const { images } = JSON.parse(ofApp('Images.xcassets/AppIcon.appiconset/Contents.json'));
  expect(images.map((it) => it.appearances?.[0].value)).toEqual([undefined, 'dark', 'tinted']);
  expect(info).toMatchObject({
    UIUserInterfaceStyle: 'Automatic',
    ExpoLocalization_supportsRTL: false,
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
  });
});

test('the privacy manifest gives reasons, and tells of no tracking', () => {
  const manifest = plist.parse(ofApp('PrivacyInfo.xcprivacy'));
  expect(project).toContain('PrivacyInfo.xcprivacy in Resources');
  expect(manifest.NSPrivacyTracking).toBe(false);
  expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
    NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
  });
  const tracks = manifest.NSPrivacyCollectedDataTypes.map(
    (it) => it.NSPrivacyCollectedDataTypeTracking,
  );
  expect(new Set(tracks)).toEqual(new Set([false]));
});
