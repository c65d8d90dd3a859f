// Hermes has no plural rules. Forcing the polyfill makes the browser and the phone behave alike.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import { createInstance, type TFunction } from 'i18next';
import type { DeviceLocale } from '../ports';
import { formatFor, type Format } from './format';
import { languageFor, LANGUAGES, localeFor, type Language, type Texts } from './languages';
import type { texts as english } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** Everything needed to say something to the user, with or without a screen. */
export interface Words {
  language: Language;
  direction: 'ltr' | 'rtl';
  t: TFunction;
  format: Format;
}

export function wordsOf(language: Language, texts: Texts, device: DeviceLocale): Words {
  const format = formatFor(localeFor(language, device.tags()), device.uses24HourClock());
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: texts } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('number', format.number);
  return { language, direction: language === ('ar' as string) ? 'rtl' : 'ltr', t: i18n.t, format };
}

/** In the language that the user chose, or with null, the device's. */
export async function wordsFor(device: DeviceLocale, chosen: string | null = null): Promise<Words> {
  const language = languageFor(chosen ? [chosen, ...device.tags()] : device.tags());
  return wordsOf(language, (await LANGUAGES[language].load()).texts, device);
}
