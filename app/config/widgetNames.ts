import { withXcodeProject, XML, type ConfigPlugin } from 'expo/config-plugins';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ALL_WIDGETS, HOME_SCREEN_WIDGETS, WIDGETS } from '../src/widgets/catalogue';
import { withAndroidFiles } from './androidFiles';
import { iosName, languages, textsOf } from './languages';

const IOS_TARGET = 'ExpoWidgetsTarget';
const CATALOG = `${IOS_TARGET}/Localizable.xcstrings`;

/** As react-native-android-widget names the description, which it writes in English itself. */
export function androidString(widget: keyof typeof WIDGETS, part: 'label' | 'description'): string {
  return `widget_${WIDGETS[widget].nativeName.toLowerCase()}_${part}`;
}

function androidStrings(language: string): [string, string] {
  const { widgets } = textsOf(language);
  const entry = (name: string, text: string) => ({ $: { name }, _: text });
  const string = HOME_SCREEN_WIDGETS.flatMap((widget) => [
    entry(androidString(widget, 'label'), widgets[widget].name),
    ...(language === 'en'
      ? []
      : [entry(androidString(widget, 'description'), widgets[widget].about)]),
  ]);
  return [
    `res/values${language === 'en' ? '' : `-${language}`}/widgets.xml`,
    XML.format({ resources: { string } }),
  ];
}

/** SwiftUI looks a text up by its English. */
function iosCatalog(): string {
  const strings = ALL_WIDGETS.flatMap((widget) =>
    (['name', 'about'] as const).map((part) => {
      const textIn = (language: string) => textsOf(language).widgets[widget][part];
      const localizations = languages.map((it) => [
        iosName(it),
        { stringUnit: { state: 'translated', value: textIn(it) } },
      ]);
      return [
        textIn('en'),
        { extractionState: 'manual', localizations: Object.fromEntries(localizations) },
      ];
    }),
  );
  return JSON.stringify({
    sourceLanguage: 'en',
    strings: Object.fromEntries(strings),
    version: '1.0',
  });
}

/** Translates what the system's widget gallery shows. */
export const withWidgetNames: ConfigPlugin = (config) =>
  withXcodeProject(
    withAndroidFiles(config, Object.fromEntries(languages.map(androidStrings))),
    (mod) => {
      const project = mod.modResults;
      writeFileSync(join(mod.modRequest.platformProjectRoot, CATALOG), iosCatalog());
      const group = project.getFirstProject().firstProject.mainGroup;
      const file = project.addFile(CATALOG, group, { lastKnownFileType: 'text.json.xcstrings' });
      if (!file) return mod;
      // The library would write these two out as the word "undefined".
      const reference = project.pbxFileReferenceSection()[file.fileRef];
      delete reference.explicitFileType;
      delete reference.fileEncoding;
      Object.assign(file, {
        uuid: project.generateUuid(),
        target: project.findTargetKey(IOS_TARGET),
      });
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', file.target);
      project.addToPbxBuildFileSection(file);
      project.addToPbxResourcesBuildPhase(file);
      return mod;
    },
  );
