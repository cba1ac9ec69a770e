import { afterEach, beforeAll, expect, test } from 'vitest';

import { formatDay, formatInZone } from '../time';
import { i18n, inEnglish, takeLanguageFrom } from './i18n';
import {
  asSentence,
  joinSentences,
  joinWithAnd,
  joinWithStops,
} from './joining';
import { matchLanguage } from './languages';
import { loadLanguage } from './load-language';

const PHOTOS = '{count, plural, one {# photo} other {# photos}}';
const own = {
  pl: async () => ({
    default: {
      [PHOTOS]:
        '{count, plural, one {# zdjęcie} few {# zdjęcia} other {# zdjęć}}',
      'D MMMM YYYY [a dayjs pattern]': 'D MMMM YYYY',
    },
  }),
  zh: async () => ({
    default: {
      'D MMM YYYY, HH:mm [a dayjs pattern]': 'YYYY年M月D日 HH:mm',
      '{first}, {second} [items of a list]': '{first}、{second}',
      '{others} and {last} [the end of a list]': '{others}和{last}',
      '{first} {second} [two whole sentences]': '{first}{second}',
      '{message}. [adds a full stop]': '{message}。',
    },
  }),
};
const speak = language => takeLanguageFrom(() => language);

beforeAll(() => Promise.all(['pl', 'zh'].map(each => loadLanguage(each, own))));
afterEach(() => speak('en'));

test.each([
  ['en', ['1 photo', '3 photos', '5 photos', '22 photos', '12,000 photos']],
  [
    'pl',
    ['1 zdjęcie', '3 zdjęcia', '5 zdjęć', '22 zdjęcia', '12\u00a0000 zdjęć'],
  ],
])('%s has its own plurals and thousands', (language, counted) => {
  speak(language);
  const counts = [1, 3, 5, 22, 12_000];
  expect(counts.map(count => i18n.t(PHOTOS, { count }))).toEqual(counted);
});

test.each(['\\x41', '\\u0041', 'C:\\', '{name}', "O'{Neil}", '#1', '$&'])(
  'the name %s comes out as it was typed',
  name => {
    const message = '{count, plural, other {# by {name}}}';
    expect(i18n.t(message, { count: 2, name })).toBe(`2 by ${name}`);
    expect(joinWithAnd([name, name, name])).toBe(
      `${name}, ${name} and ${name}`,
    );
  },
);

test('a language that is not loaded gives way to English', () => {
  speak('vi');
  expect([i18n.language, i18n.t(PHOTOS, { count: 2 })]).toEqual([
    'en',
    '2 photos',
  ]);
});

test('English is borrowed only for the moment, even if that fails', () => {
  speak('pl');
  expect(inEnglish(() => i18n.t(PHOTOS, { count: 1 }))).toBe('1 photo');
  expect(() => inEnglish(() => JSON.parse(''))).toThrow();
  expect(i18n.language).toBe('pl');
});

test.each([
  [['pl-PL', 'en'], 'pl'],
  [['de-DE', 'es_MX'], 'es'],
  [['zh-Hans-CN'], 'zh'],
  [['VI'], 'vi'],
  [['de', 'plt'], 'en'],
  [[], 'en'],
])('a device that wishes for %j gets %s', (wishes, language) => {
  expect(matchLanguage(wishes)).toBe(language);
});

test('dates follow the language, except those for programs', () => {
  const instant = '2027-01-05T23:30:00Z';
  speak('pl');
  expect(formatDay('2027-01-05', 'longDay')).toBe('5 stycznia 2027');
  speak('zh');
  expect(formatInZone(instant, 'Asia/Shanghai')).toBe('2027年1月6日 07:30');
  // Traditional Chinese has 週二.
  expect(formatDay('2027-01-05', 'weekdayName')).toBe('周二');
  expect(formatInZone(instant, 'Asia/Shanghai', 'isoDay')).toBe('2027-01-06');
});

test('lists and sentences are joined as the language joins them', () => {
  const joined = () => [
    ...[[], ['A'], ['A', 'B'], ['A', 'B', 'C']].map(joinWithAnd),
    joinSentences([asSentence('A'), false, '', asSentence('B')]),
    joinWithStops(['A', undefined, 'B']),
  ];
  expect(joined()).toEqual(['', 'A', 'A and B', 'A, B and C', 'A. B.', 'A. B']);
  speak('zh');
  expect(joined()).toEqual(['', 'A', 'A和B', 'A、B和C', 'A。B。', 'A。B']);
});
