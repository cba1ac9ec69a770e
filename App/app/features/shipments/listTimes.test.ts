import { expect, test } from 'vitest';

import { shortDue } from './listTimes';

test.each([
  ['2027-12-30T09:00:00Z', 'Today 17:00'],
  ['2027-12-30T16:00:00Z', 'Tomorrow 00:00'],
  ['2028-01-03T00:30:00Z', '3 Jan 08:30'],
  ['2026-01-03T00:30:00Z', '3 Jan 2026'],
])('early on 30 December in Singapore, %s is due "%s"', (dueAt, words) => {
  expect(shortDue(dueAt, 'Asia/Singapore', '2027-12-29T20:00:00Z')).toBe(words);
});
