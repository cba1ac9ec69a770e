import { expect, test } from 'vitest';

import { readTimeOfDay } from './timeOfDay';

test.each([
  ['9', '09:00'],
  ['17', '17:00'],
  ['930', '09:30'],
  ['0005', '00:05'],
  [' 14.30 ', '14:30'],
  ['14：30', '14:30'],
  ['5:30 PM', '17:30'],
  ['12am', '00:00'],
  ['24:00', null],
  ['9:5', null],
  ['1260', null],
  ['', null],
])('a time typed as "%s" is %s', (typed, time) => {
  expect(readTimeOfDay(typed)).toBe(time);
});
