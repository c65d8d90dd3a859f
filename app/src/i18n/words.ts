// Hermes has no plural rules. Forcing the polyfill makes the browser and the phone behave alike.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import { createInstance, type TFunction } from 'i18next';
import type { DeviceLocale } from '../ports';
import { directionOf, setApart, type Direction } from './direction';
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
  direction: Direction;
  t: TFunction;
  format: Format;
}

export function wordsOf(language: Language, texts: Texts, device: DeviceLocale): Words {
  const format = formatFor(localeFor(language, device.tags()), device.uses24HourClock());
  const direction = directionOf(LANGUAGES[language].name);
  // Unicode's rules for Brazil give "0 dia". People write "0 dias", as its rules for Portugal do.
  const lng = language === 'pt' ? 'pt-PT' : language;
  const i18n = createInstance();
  void i18n.init({
    lng,
    fallbackLng: false,
    resources: { [lng]: { translation: texts } },
    initAsync: false,
    interpolation: { escape: (value) => setApart(value, direction) },
  });
  i18n.services.formatter?.add('number', format.number);
  return { language, direction, t: i18n.t, format };
}

/** In the language that the user chose, or with null, the device's. */
export async function wordsFor(device: DeviceLocale, chosen: string | null = null): Promise<Words> {
  const language = languageFor(chosen ? [chosen, ...device.tags()] : device.tags());
  return wordsOf(language, (await LANGUAGES[language].load()).texts, device);
}
