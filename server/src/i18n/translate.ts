import { createInstance } from 'i18next';
import { en } from './locales/en';

// Typed here and not through i18next's global types, which belong to the app's words.
type Words = typeof en;
type Key = { [Group in keyof Words]: `${Group}.${keyof Words[Group] & string}` }[keyof Words];
type TextOf<K> = K extends `${infer Group extends keyof Words}.${infer Name}`
  ? Words[Group][Name & keyof Words[Group]]
  : never;
type Blanks<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Blanks<Rest>
  : never;

const resources = { en: { translation: en } };

export const LANGUAGES = Object.keys(resources);

const i18n = createInstance();
await i18n.init({
  resources,
  fallbackLng: 'en',
  interpolation: { escapeValue: false },
});

export const directionOf = (language: string) => i18n.dir(language);

/** Plain text in the nearest language that there is. A page must escape it. */
export function translate<K extends Key>(
  language: string,
  key: K,
  blanks: Record<Blanks<TextOf<K>>, string | number>,
): string {
  return i18n.t(key as Key, { lng: language, replace: blanks });
}
