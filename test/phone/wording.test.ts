import {
  describePart,
  describeStep,
  describeUnit,
  joinPhrases,
} from '@crews/app/src/i18n/describe';
import { wordsFor } from '@crews/app/src/i18n/words';
import { day, pages, STOP } from '@crews/core/habit.fixture';
import { expect, test } from 'vitest';

const wordsOn = (tag) => wordsFor({ tags: () => [tag], uses24HourClock: () => true });
const DECEMBER = day('2027-12-06');

test('a unit agrees with its count', async () => {
  const [en, ru, pt] = await Promise.all(['en-GB', 'ru-RU', 'pt-BR'].map(wordsOn));
  expect([1, 2].map((count) => describeUnit(en, STOP, count))).toEqual(['slip', 'slips']);
  expect([21, 3, 5].map((count) => describeUnit(ru, pages(9), count))).toEqual([
    'страница',
    'страницы',
    'страниц',
  ]);
  expect([0, 1].map((count) => pt.t('run.length.days', { count }))).toEqual(['0 dias', '1 dia']);

  const glasses = { ...pages(8), unit: 'custom', unitName: 'glasses' };
  expect(describePart(en, glasses, 1)).toBe('1 of 8 glasses');
  expect([1, 2].map((step) => describeStep(en, glasses, step))).toEqual(['1', '2 glasses']);
});

test('a date has a capital only as a title, and a numbered month is its number', async () => {
  const { format } = await wordsOn('fr-FR');
  expect([format.title(DECEMBER, 'day'), format.date(DECEMBER, 'day')]).toEqual([
    'Lundi 6 décembre',
    'lundi 6 décembre',
  ]);
  for (const tag of ['ja-JP', 'ko-KR', 'zh-CN'])
    expect((await wordsOn(tag)).format.monthLetter(DECEMBER)).toBe('12');
});

test('what runs against a sentence is set apart, but a link is left as it is', async () => {
  const [ar, en] = await Promise.all(['ar-EG', 'en-GB'].map(wordsOn));
  const link = 'https://example.com/join/23456ABCDE';
  const message = ar.t('invite.message', { name: '5 am club', code: '23456-ABCDE', link });
  expect(message.match(/(?<=\u2068).*?(?=\u2069)/g)).toEqual(['5 am club', '23456-ABCDE']);
  expect(message.split(/\s/)).toContain(link);
  expect(en.t('mark.done', { name: 'قراءة' })).toBe('Mark \u2068قراءة\u2069 done');
  expect(joinPhrases('Yoga', '10 دقائق')).toBe('\u2068Yoga\u2069 · 10 دقائق');
});
