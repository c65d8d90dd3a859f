/** Nested texts. A test holds each language to the English keys. */
export interface Texts {
  readonly [key: string]: string | Texts;
}

/** Each with its own name for itself. Only the one in use is ever loaded. */
export const LANGUAGES = {
  en: { name: 'English', load: () => import('./locales/en') },
  es: { name: 'Español', load: () => import('./locales/es') },
  pt: { name: 'Português (Brasil)', load: () => import('./locales/pt') },
  fr: { name: 'Français', load: () => import('./locales/fr') },
  de: { name: 'Deutsch', load: () => import('./locales/de') },
  it: { name: 'Italiano', load: () => import('./locales/it') },
  nl: { name: 'Nederlands', load: () => import('./locales/nl') },
  pl: { name: 'Polski', load: () => import('./locales/pl') },
  tr: { name: 'Türkçe', load: () => import('./locales/tr') },
  ru: { name: 'Русский', load: () => import('./locales/ru') },
  ar: { name: 'العربية', load: () => import('./locales/ar') },
  ja: { name: '日本語', load: () => import('./locales/ja') },
  ko: { name: '한국어', load: () => import('./locales/ko') },
  zh: { name: '简体中文', load: () => import('./locales/zh') },
} satisfies Record<string, { name: string; load: () => Promise<{ texts: Texts }> }>;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

function languageOfTag(tag: string): Language | undefined {
  return LANGUAGE_CODES.find((code) => code === tag.split('-')[0]);
}

/** The first of these that the app has, in any regional variant, or else English. */
export function languageFor(tags: readonly string[]): Language {
  return tags.map(languageOfTag).find(Boolean) ?? 'en';
}

/** Dates and numbers follow the language, as it is written in the device's region. */
export function localeFor(language: Language, tags: readonly string[]): string {
  const tag = tags.find((it) => languageOfTag(it) === language) ?? tags[0] ?? '';
  return language + (/-([A-Z]{2}|\d{3})\b/.exec(tag)?.[0] ?? '');
}
