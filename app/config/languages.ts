import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { texts } from '../src/i18n/locales/en';

const FOLDER = join(__dirname, '../src/i18n/locales');
const load: (file: string) => { texts: typeof texts } = createRequire(__filename);

export const languages = readdirSync(FOLDER).flatMap(
  (file) => /^([a-z]{2})\.ts$/.exec(file)?.[1] ?? [],
);

// Each system files Simplified Chinese under a name of its own.
export const iosName = (language: string) => (language === 'zh' ? 'zh-Hans' : language);
const androidName = (language: string) => (language === 'zh' ? 'zh-CN' : language);

/** What the stores list, and what the system offers as this app's language. */
export const supportedLocales = {
  ios: languages.map(iosName),
  android: languages.map(androidName),
};

export function textsOf(language: string): typeof texts {
  return load(join(FOLDER, `${language}.ts`)).texts;
}

/** Expo puts each text between quotes as it is. */
const escaped = (text: string) => JSON.stringify(text).slice(1, -1);

/** Android words its permission requests itself. */
export const iosLocales = Object.fromEntries(
  languages.map((language) => {
    const { camera, photos, health } = textsOf(language).permissions;
    const ios = {
      NSCameraUsageDescription: escaped(camera),
      NSPhotoLibraryUsageDescription: escaped(photos),
      NSHealthShareUsageDescription: escaped(health),
    };
    return [iosName(language), { ios }];
  }),
);
