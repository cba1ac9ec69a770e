import { expect, test } from 'vitest';

import { dayInZone, formatInZone, isTimeZone } from './time';

test.each([
  ['2027-01-05T22:59:59Z', 'Europe/Amsterdam', '2027-01-05'],
  ['2027-01-05T23:00:00Z', 'Europe/Amsterdam', '2027-01-06'],
  ['2027-01-01T07:59:59Z', 'America/Los_Angeles', '2026-12-31'],
  ['2027-01-05T18:15:00Z', 'Asia/Kathmandu', '2027-01-06'],
])('a photo taken at %s belongs, in %s, to %s', (instant, zone, day) => {
  expect(dayInZone(instant, zone)).toBe(day);
});

test.each([
  ['2027-03-27T23:00:00Z', '28 Mar 2027, 00:00'],
  ['2027-03-28T00:59:00Z', '28 Mar 2027, 01:59'],
  ['2027-03-28T01:00:00Z', '28 Mar 2027, 03:00'],
])('in the night that summer time starts, %s reads %s', (instant, shown) => {
  expect(formatInZone(instant, 'Europe/Amsterdam')).toBe(shown);
});

test('a time zone is a place, not an offset', () => {
  const names = ['Asia/Tokyo', 'UTC', '+01:00', 'Europe/Nowhere', ''];
  expect(names.filter(isTimeZone)).toEqual(['Asia/Tokyo', 'UTC']);
});
