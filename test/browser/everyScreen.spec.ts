import { readFileSync } from 'node:fs';
import { expect, test } from './support/crewTest';
import { textsOf } from './support/languages';
import { readScreen, violations } from './support/legibility';
import { stopsOfAdmin, stopsOfNewcomer } from './support/stops';
import { USERS_WORDS, walk } from './support/walk';

test.describe.configure({ timeout: 600_000 });

test('the walk leaves out no route', () => {
  const source = readFileSync(
    new URL('../../app/src/navigation/routes.ts', import.meta.url),
    'utf8',
  );
  const visited = Object.values({ ...stopsOfNewcomer({}), ...stopsOfAdmin({}) }).flatMap(
    ([{ name, params }]) => [name, params?.screen ?? name],
  );
  expect(new Set(visited)).toEqual(new Set(source.match(/(?<=^ {2})\w+(?=:)/gm)));
});

test('axe finds nothing on any screen, in light or dark', async ({ server, phoneOf }) => {
  // Axe judges the contrast only of what is in view.
  const plan = { languages: ['en'], viewport: { width: 390, height: 2000 } };
  const faults = await walk({ server, phoneOf }, plan, async (phone, _, check) => {
    await check('light', () => violations(phone));
    await phone.page.emulateMedia({ colorScheme: 'dark' });
    await check('dark', () => violations(phone, ['color-contrast']));
    await phone.page.emulateMedia({ colorScheme: 'light' });
  });
  expect(faults).toEqual([]);
});

const wordsIn = (texts) =>
  typeof texts === 'string'
    ? (texts
        .replace(/{{.*?}}|http\S+/g, '')
        .toLowerCase()
        .match(/\p{Script=Latin}{3,}/gu) ?? [])
    : Object.values(texts).flatMap(wordsIn);

/** The words of the English texts and dates, but for those that a language has too. */
function englishFor(language) {
  const trackers = 'Loop Habit Tracker Streaks Table Habits';
  const own = new Set(wordsIn([textsOf(language), USERS_WORDS, trackers, 'English']));
  const english = wordsIn([textsOf('en'), 'January December Monday Thursday']);
  return new Set(english.filter((word) => !own.has(word)));
}

/** At 200%, a longer word is wider than a card on the narrowest phone. */
const LONGEST_WHOLE_WORD = 11;

test('German, Arabic and Japanese fit 320 points with no English left, and German does at 200%', async ({
  server,
  phoneOf,
}) => {
  const languages = process.env.WALK_LANGUAGES?.split(',') ?? ['de', 'ar', 'ja'];
  const english = {};
  for (const language of languages) english[language] = englishFor(language);

  const plan = { languages, viewport: { width: 320, height: 640 } };
  const faults = await walk({ server, phoneOf }, plan, async (phone, language, check) => {
    async function misfits(longestWhole) {
      const { said, cut, broken } = await readScreen(phone);
      return [
        ...cut.map((word) => `${word} is cut off`),
        ...broken.filter(({ length }) => length <= longestWhole).map((word) => `${word} is broken`),
        ...wordsIn(said)
          .filter((word) => english[language].has(word))
          .map((word) => `${word} is English`),
      ];
    }
    await check('100', () => misfits(Infinity));
    if (language !== 'de') return;
    await phone.dev('textSize.set', 2);
    await check('200', () => misfits(LONGEST_WHOLE_WORD));
    await phone.dev('textSize.set', 1);
  });
  expect(faults).toEqual([]);
});
