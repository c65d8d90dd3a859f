import { expect } from '@playwright/test';
import { wordsOf } from '../../../app/src/i18n/words';

export async function textsOf(language) {
  return (await import(`../../../app/src/i18n/locales/${language}.ts`)).texts;
}

/** The app's own `t`, to find a control by its name in any language. */
export async function translator(language) {
  const device = { tags: () => [language], uses24HourClock: () => true };
  return wordsOf(language, await textsOf(language), device).t;
}

/** What carries the app's `lang` and `dir`. */
export const rootOf = (phone) => phone.page.locator('#root [lang]');

export async function switchLanguage(phone, language) {
  await phone.dev('data.setLanguage', language);
  await expect(rootOf(phone)).toHaveAttribute('lang', language);
  return translator(language);
}
