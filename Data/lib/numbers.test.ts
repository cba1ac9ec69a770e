import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  containerCheckDigit,
  groupContainerNumber,
  mendedNumber,
  normaliseNumber,
  NUMBER_KINDS,
  numberError,
} from './numbers';

const firstTen = fc.stringMatching(/^[A-Z]{3}[UJZ][0-9]{6}$/);

describe('a container number', () => {
  test.each([
    'CSQU3054383',
    'csqu 305438-3',
    'ＣＳＱＵ３０５４３８３',
    'CSQU\u200b305438\u20133\n',
    'CSQU3054300',
    ']C0CSQU3054383',
  ])('%j is valid', text => {
    expect(numberError('container', text)).toBeNull();
  });

  test.each([
    ['CSQU3054384', 'Container number check digit does not match'],
    ['CSQU305438', 'Container number must have 11 characters'],
    ['CSQU3054383XXX', 'Container number must have 11 characters'],
    ['CSQU3O54383', 'Container number must be 4 letters followed by 7 digits'],
    [
      'CSQA3054383',
      'Container number must have U, J or Z as its fourth letter',
    ],
  ])('%s is refused: %s', (text, message) => {
    expect(numberError('container', text)).toBe(message);
  });

  test.each([
    ['CSQU 305438/3', '/', 'CSQU3054383'],
    ['CSQU 305.438-3', '.', 'CSQU3054383'],
    ['CSQU 305438/4', '/', null],
  ])('%s is refused for its “%s”, and mended to %s', (text, stray, mended) => {
    expect(numberError('container', text)).toContain(`not “${stray}”`);
    expect(mendedNumber('container', text)).toBe(mended);
  });

  test('passes with one check digit only: the one that ISO 6346 gives', () => {
    const values = Array.from({ length: 39 }, (_, value) => value).filter(
      value => value === 0 || value % 11 !== 0,
    );
    fc.assert(
      fc.property(firstTen, start => {
        const sum = [...start].reduce(
          (total, character, place) =>
            total + values[parseInt(character, 36)] * 2 ** place,
          0,
        );
        const passing = [...'0123456789'].filter(
          digit => !numberError('container', start + digit),
        );
        expect(passing).toEqual([String((sum % 11) % 10)]);
      }),
    );
  });

  test('is shown as on the door, and reads back the same', () => {
    expect(groupContainerNumber('CSQU3054383')).toBe('CSQU 305438 3');
    expect(groupContainerNumber('CSQU30')).toBe('CSQU30');
    fc.assert(
      fc.property(firstTen, start => {
        const number = start + containerCheckDigit(start);
        expect(normaliseNumber('container', groupContainerNumber(number))).toBe(
          number,
        );
      }),
    );
  });
});

test.each([
  ['booking', 'ab 12', null],
  ['booking', 'A'.repeat(20), null],
  ['booking', 'AB1', 'Booking number must have 4 to 20 characters'],
  ['booking', 'A'.repeat(21), 'Booking number must have 4 to 20 characters'],
  ['booking', 'AB-12', 'Booking number may hold only letters and digits'],
  ['seal', 'sl\u20110012', null],
  ['seal', '1234', null],
  ['seal', '1'.repeat(20), null],
  ['seal', '123', 'Seal number must have 4 to 20 characters'],
  ['seal', '1'.repeat(21), 'Seal number must have 4 to 20 characters'],
  ['seal', 'SL/1234', 'Seal number may hold only letters, digits and dashes'],
])('the %s number %j gives %j', (kind, text, message) => {
  expect(numberError(kind, text)).toBe(message);
});

test('a seal number keeps its dashes and leading zeros', () => {
  expect(normaliseNumber('seal', ' 00\u201312 ab')).toBe('00-12AB');
});

test('a number that the app has normalised is not changed again by the server', () => {
  const awkward = fc.constantFrom(
    'a',
    'Z',
    ' ',
    '-',
    '\u0301',
    '\u200d',
    '´',
    'ß',
    ']c',
    '0',
    'ΐ',
  );
  const unit = fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 1 }));
  fc.assert(
    fc.property(
      fc.constantFrom(...NUMBER_KINDS),
      fc.string({ unit }),
      (kind, text) => {
        const once = normaliseNumber(kind, text);
        expect(normaliseNumber(kind, once)).toBe(once);
      },
    ),
    { numRuns: 1000 },
  );
});

test.each([
  ['ham-100200', 'HAM100200'],
  ['HAM/100.200', 'HAM100200'],
  ['HÄM-100200', null],
  ['H-1', null],
])('the booking %s is refused, and mended to %s', (text, mended) => {
  expect(numberError('booking', text)).toContain('only letters and digits');
  expect(mendedNumber('booking', text)).toBe(mended);
});
