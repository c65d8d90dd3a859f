import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

type PermissionTexts = Record<'camera' | 'photos' | 'health', string>;

const FOLDER = join(__dirname, '../src/i18n/locales');
const load: (file: string) => { texts: { permissions: PermissionTexts } } =
  createRequire(__filename);

const languages = readdirSync(FOLDER).flatMap((file) => /^([a-z]{2})\.ts$/.exec(file)?.[1] ?? []);

// Each system files Simplified Chinese under a name of its own.
const iosName = (language: string) => (language === 'zh' ? 'zh-Hans' : language);
const androidName = (language: string) => (language === 'zh' ? 'zh-CN' : language);

/** What the stores list, and what the system offers as this app's language. */
export const supportedLocales = {
  ios: languages.map(iosName),
  android: languages.map(androidName),
};

export function permissionTexts(language: string): PermissionTexts {
  return load(join(FOLDER, `${language}.ts`)).texts.permissions;
}

/** Expo puts each text between quotes as it is. */
const escaped = (text: string) => JSON.stringify(text).slice(1, -1);

/** Android words its permission requests itself. */
export const iosLocales = Object.fromEntries(
  languages.map((language) => {
    const { camera, photos, health } = permissionTexts(language);
    const ios = {
      NSCameraUsageDescription: escaped(camera),
      NSPhotoLibraryUsageDescription: escaped(photos),
      NSHealthShareUsageDescription: escaped(health),
    };
    return [iosName(language), { ios }];
  }),
);
