import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import { LIST_FIELDS } from '../booking-list/fields';
import { wordedPlaces } from '../booking-list/headings';
import { passesForFormerUser } from '../model/former-user';
import { shipmentFieldsSchema } from '../model/shipment';
import { detailInWords, problem } from '../problems';
import { meaningsOf, showQuantity } from '../quantities/understand';
import {
  changesInWords,
  expectedChanges,
  shipmentChanges,
  tagChanges,
} from '../rules/history-changes';
import { copyOfSteps } from '../rules/ready-made-masters';
import { normaliseTagValue, presentTag, typedTag } from '../rules/tag-values';
import { learnLanguage, takeLanguageFrom } from './i18n';

learnLanguage('pl', {
  '{label} is required': '{label}: to pole jest wymagane',
  'Expected [a value]': 'Oczekiwane',
  'Former user': 'Były użytkownik',
  'Not applicable': 'Nie dotyczy',
  'Payload [on a container door]': 'Ładowność',
  Reference: 'Znak sprawy',
  'Wrong PIN': 'Błędny PIN',
});
learnLanguage('zh', {
  'Due [when a job is due]': '截止',
  'Former user': '前用户',
  'Kind of job': '作业类型',
  Reference: '业务编号',
});
const speak = language => takeLanguageFrom(() => language);
beforeEach(() => speak('pl'));

test('a schema complains in the language of the moment', () => {
  const complaint = () =>
    shipmentFieldsSchema.safeParse({ reference: '' }).error.issues[0].message;
  expect(complaint()).toBe('Znak sprawy: to pole jest wymagane');
  speak('en');
  expect(complaint()).toBe('Reference is required');
});

test("History is stored alike in every language, and read in the reader's", () => {
  const item = { id: 'air', kind: 'number', label: 'Air', unit: '°C' };
  const steps = [{ items: [item], archivedItems: [] }];
  const tags = [{ tagItemId: 'air', ...typedTag(item, '-18,5') }];
  const record = () => [
    ...shipmentChanges({}, { reference: 'R1' }),
    ...expectedChanges([], tags, steps),
  ];
  const changes = record();
  expect(changesInWords({ changes, photoId: null })).toMatchObject([
    { label: 'Znak sprawy', to: 'R1' },
    { title: 'Oczekiwane', label: 'Air' },
  ]);
  speak('en');
  expect(changes).toEqual(record());
});

test('History leaves alone the titles and labels that an admin wrote', () => {
  const items = [
    { id: 'title', kind: 'title', label: 'Expected' },
    { id: 'tag', kind: 'text', label: 'Reference' },
  ];
  const changes = tagChanges(
    [],
    [{ tagItemId: 'tag', value: 'yes' }],
    [{ items, archivedItems: [] }],
  );
  expect(changesInWords({ changes, photoId: 'photo' })).toEqual(changes);
});

test('a quantity is shown with the decimal mark of the language', () => {
  const item = { kind: 'number', unit: '°C' };
  expect(presentTag(item, typedTag(item, '-18.5')).text).toBe('-18,5 °C');
});

test('a quantity as it is shown has one meaning, which is its own', () => {
  fc.assert(
    fc.property(fc.integer(), thousandths => {
      const quantity = { amount: thousandths / 1000, unit: 'kg' };
      expect(meaningsOf(showQuantity(quantity), 'kg')).toEqual([quantity]);
    }),
  );
});

test.each([
  ['Former user', true],
  ['były użytkownik', true],
  ['Byly Uzytk0wnik (Ann)', true],
  ['前 用户', true],
  ['Bylina', false],
  ['钱勇', false],
])(
  'whatever the language in use, “%s” passes for a removed person: %s',
  (name, passes) => {
    speak('en');
    expect(passesForFormerUser(name)).toBe(passes);
  },
);

test.each([
  ['Tak', 'pass'],
  ['Không đạt', 'fail'],
  ['nie dotyczy', 'n/a'],
  ['不合格', 'fail'],
  ['może', 'może'],
])('a check that is answered “%s” is stored as %s', (answer, stored) => {
  speak('en');
  expect(normaliseTagValue({ kind: 'check' }, answer)).toBe(stored);
});

test('the headings of an export are known again in any language', () => {
  speak('zh');
  const { reference, masterId, dueAt } = LIST_FIELDS;
  const cells = [reference(), masterId(), `${dueAt()}（站点时间）`];
  speak('en');
  expect(Object.fromEntries(wordedPlaces({ number: 1, cells }))).toEqual({
    reference: [0],
    masterId: [1],
    dueAt: [2],
  });
});

test('a ready-made master is made in the present language, and still reads the door', () => {
  const items = copyOfSteps('reefer', () => 'id').flatMap(step => step.items);
  expect(items.find(item => item.doorWeight === 'payloadKg').label).toBe(
    'Ładowność',
  );
});

test('a kept problem is worded afresh, unless it says something more exact', () => {
  const kept = [
    problem('wrong_pin'),
    problem('wrong_pin', { detail: 'Za 5 s' }),
  ];
  speak('en');
  expect(kept.map(detailInWords)).toEqual(['Wrong PIN', 'Za 5 s']);
});
