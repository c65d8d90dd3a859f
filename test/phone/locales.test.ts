import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, test } from 'vitest';

const LANGUAGES = 'en es pt fr de it nl pl tr ru ar ja ko zh'.split(' ');
const PLURAL = /^(.*?)(?:_(zero|one|two|few|many|other))?$/;

function flatten(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

/** By key, its text for each plural form, or for `plain`. */
async function textsOf(source, language) {
  const [texts] = Object.values(await import(join(source, `i18n/locales/${language}.ts`)));
  const byKey = {};
  for (const [name, text] of flatten(texts)) {
    const [, key, form = 'plain'] = PLURAL.exec(name);
    byKey[key] = { ...byKey[key], [form]: text };
  }
  return byKey;
}

function placeholdersOf(text, optional) {
  return [...new Set(text.match(/{{.*?}}/g))]
    .filter((it) => !optional?.test(it))
    .sort()
    .join(' ');
}

/** A form that stands for one number alone may spell it out. Russian's "one" also takes 21. */
function isOneNumber(rules, form) {
  return (
    Array.from({ length: 250 }, (_, half) => half / 2).filter(
      (count) => rules.select(count) === form,
    ).length === 1
  );
}

describe.each(['app', 'server'])('the texts of the %s', (workspace) => {
  const source = fileURLToPath(new URL(`../../${workspace}/src`, import.meta.url));

  test.each(LANGUAGES)('in %s have every key, plural form and placeholder', async (language) => {
    const [english, texts] = await Promise.all([textsOf(source, 'en'), textsOf(source, language)]);
    const rules = new Intl.PluralRules(language);
    const plurals = rules.resolvedOptions().pluralCategories.sort().join();
    expect(Object.keys(texts).sort()).toEqual(Object.keys(english).sort());

    const faults = [];
    for (const [key, { plain, other = plain }] of Object.entries(english)) {
      // "5 min" has one form in English, and may need several elsewhere.
      const allowed = [plain && 'plain', (!plain || plain.includes('{{count')) && plurals];
      const forms = Object.keys(texts[key]).sort().join();
      if (!allowed.includes(forms)) faults.push(`${key} has the forms ${forms}`);
      for (const [form, text] of Object.entries(texts[key])) {
        const optional = form !== 'plain' && isOneNumber(rules, form) ? /{{count/ : null;
        if (
          text.trim() === '' ||
          placeholdersOf(text, optional) !== placeholdersOf(other, optional)
        ) {
          faults.push(`${key} (${form}) has other placeholders: ${text}`);
        }
      }
    }
    expect(faults).toEqual([]);
  });

  test('are all used', async () => {
    const code = readdirSync(source, { recursive: true })
      .filter((file) => /\.tsx?$/.test(file) && !/locales|\.test\./.test(file))
      .map((file) => readFileSync(join(source, file), 'utf8'))
      .join('\n');
    // A key that is built, such as `status.${status}`, uses all that fit it.
    const built = [...code.matchAll(/\bt\(\s*`([^`]+)`|`(\w+\.[^`\s]*\$\{[^`]+)`/g)].map(
      ([, called, named = called]) =>
        new RegExp(
          `^${named
            .split(/\$\{.*?\}/)
            .map((part) => part.replace(/\W/g, '\\$&'))
            .join('\\w+')}$`,
        ),
    );
    const isUsed = (key) => {
      const [, group, name] = /^(?:(.*)\.)?(.*)$/.exec(key);
      return (
        code.includes(`'${key}'`) ||
        built.some((pattern) => pattern.test(key)) ||
        (!!group && code.includes(`}.${name}\``) && isUsed(group))
      );
    };
    // The system shows the permission texts, which the app's config hands to it.
    const unused = Object.keys(await textsOf(source, 'en')).filter(
      (key) => !key.startsWith('permissions.') && !isUsed(key),
    );
    expect(unused).toEqual([]);
  });
});
