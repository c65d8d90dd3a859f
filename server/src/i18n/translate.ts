import { createInstance } from 'i18next';
import { ar } from './locales/ar';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { ja } from './locales/ja';
import { ko } from './locales/ko';
import { nl } from './locales/nl';
import { pl } from './locales/pl';
import { pt } from './locales/pt';
import { ru } from './locales/ru';
import { tr } from './locales/tr';
import { zh } from './locales/zh';

// Typed here and not through i18next's global types, which belong to the app's words.
type Words = typeof en;
type Key = { [Group in keyof Words]: `${Group}.${keyof Words[Group] & string}` }[keyof Words];
type TextOf<K> = K extends `${infer Group extends keyof Words}.${infer Name}`
  ? Words[Group][Name & keyof Words[Group]]
  : never;
type Blanks<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Blanks<Rest>
  : never;

const resources = Object.fromEntries(
  Object.entries({ en, es, pt, fr, de, it, nl, pl, tr, ru, ar, ja, ko, zh }).map(
    ([language, translation]) => [language, { translation }],
  ),
);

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
