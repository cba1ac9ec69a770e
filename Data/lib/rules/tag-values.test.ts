import { expect, test } from 'vitest';

import {
  displayTagValue,
  normaliseTagValue,
  savedTagError,
  tagValueError,
} from './tag-values';

test.each([
  '007',
  '12.5',
  '12,5',
  '\u221218',
  '.5',
  '１２',
  '1,250.5',
  '1.250,5',
  '1 250',
  '',
])('%j passes as a number', text => {
  expect(tagValueError({ kind: 'number' }, text)).toBeNull();
});

test.each(['12 kg', '1.2.3', '1,250,5', '1e3', '-', '12.'])(
  '%j is flagged as no number',
  text => {
    expect(tagValueError({ kind: 'number' }, text)).toBe(
      'Enter a number, such as 12 or 12.5',
    );
  },
);

test.each([
  ['number', ' 007 ', '007'],
  ['text', ' Dent,\r\nleft wall ', 'Dent, left wall'],
  ['qr', 'lot\x1d9', 'lot 9'],
  ['booking', 'rtm 0042', 'RTM0042'],
])('the %s tag %j is stored as %j', (kind, text, stored) => {
  expect(normaliseTagValue({ kind }, text)).toBe(stored);
});

test('only a container tag is shown in groups', () => {
  expect(displayTagValue('container', 'CSQU3054383')).toBe('CSQU 305438 3');
  expect(displayTagValue('booking', 'CSQU3054383')).toBe('CSQU3054383');
});

test('a value that only a later unit allows does not ask for an update', () => {
  expect(
    savedTagError(
      { kind: 'number', unit: 'kg' },
      { value: '12 kg', valid: false },
    ),
  ).toBe('Not valid when it was entered. Enter it again.');
});
