// Hermes has no plural rules. Forcing the polyfill makes the browser and the phone behave alike.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { createInstance, type TFunction } from 'i18next';
import type { DeviceLocale } from '../ports';
import { formatFor, type Format } from './format';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Everything needed to say something to the user, with or without a screen. */
export interface Words {
  language: string;
  t: TFunction;
  format: Format;
}

export function wordsFor(device: DeviceLocale): Words {
  const format = formatFor(device.tags()[0] ?? 'en', device.uses24HourClock());
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('number', format.number);
  return { language: 'en', t: i18n.t, format };
}
