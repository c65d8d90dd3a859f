import { expect } from '@playwright/test';
import { createRequire } from 'node:module';

// To Node, the app's files are CommonJS.
const fromApp = createRequire(new URL('../../../app/src/i18n/', import.meta.url));

export const textsOf = (language) => fromApp(`./locales/${language}.ts`).texts;

/** The app's texts, to find a control by its name in any language. */
export function translator(language) {
  const { setApart } = fromApp('./direction.ts');
  const i18n = fromApp('i18next').createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: textsOf(language) } },
    interpolation: { escape: (value) => setApart(value, i18n.dir(language)) },
  });
  return i18n.t;
}

/** What carries the app's `lang` and `dir`. */
export const rootOf = (phone) => phone.page.locator('#root [lang]');

export async function switchLanguage(phone, language) {
  await phone.dev('data.setLanguage', language);
  await expect(rootOf(phone)).toHaveAttribute('lang', language);
  return translator(language);
}
