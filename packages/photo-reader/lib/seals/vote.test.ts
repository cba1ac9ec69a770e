import { expect, test } from 'vitest';

import { byCode, tally } from './vote';

const reading = (value, odds = 0.95) => ({
  value,
  odds: [...value].map(() => odds),
});
const times = (count, value, odds) =>
  Array.from({ length: count }, () => reading(value, odds));

test.each([
  ['a doubled letter', 'KTA551208', 'KTTA551208'],
  ['its prefix', '40551273', 'EU40551273'],
  ['its last digit', 'EU4055127', 'EU40551273'],
])('readings that lack %s lose to as many that have it', (_, short, whole) => {
  expect(tally([...times(3, short), ...times(3, whole)]).value).toBe(whole);
});

test('the edge of a seal, faintly read as a further digit, adds none', () => {
  expect(
    tally([...times(3, '40551273'), ...times(3, '405512731', 0.6)]).value,
  ).toBe('40551273');
});

test.each([
  ['disagree', [...times(4, 'EU40551273'), ...times(3, 'EU40561273')]],
  ['all doubt a character', times(7, 'EU40551273', 0.65)],
  ['are too few', times(1, 'EU40551273')],
])('readings that %s give no number', (_, readings) => {
  expect(tally(readings)).toBeUndefined();
});

test.each([
  ['EU40561273', 'EU40551273', 'EU40551273'],
  ['KTA551208', 'KTTA551208', 'KTTA551208'],
  ['ML-CN4471208', 'MLCN4471203', 'ML-CN4471203'],
  ['EU40561273', '40551273', 'EU40551273'],
  ['EU40551273', 'EU405512738', undefined],
  ['EU40551273', '90017264', undefined],
  ['EU40551273', 'https://example.com/EU40551273', undefined],
])('print read as %s beside the code %s gives %s', (printed, code, value) => {
  expect(byCode(printed, code)).toBe(value);
});
