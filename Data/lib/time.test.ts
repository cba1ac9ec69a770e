import { afterEach, expect, test, vi } from 'vitest';

import { organisationSchema } from './model/organisation';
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

afterEach(() => vi.restoreAllMocks());

/** Data as it runs on a device whose system is older than this zone's name. */
function withoutZone(unknown: string) {
  const { DateTimeFormat } = Intl;
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(
    function (locale, options) {
      if (options.timeZone === unknown) throw new RangeError('Invalid zone');
      return new DateTimeFormat(locale, options);
    },
  );
  // A copy of its own, since the module remembers each zone's clock.
  return import(/* @vite-ignore */ `./time.ts?${encodeURIComponent(unknown)}`);
}

test.each([
  'America/Ciudad_Juarez',
  'America/Coyhaique',
  'Asia/Qostanay',
  'Europe/Kyiv',
  'Pacific/Kanton',
])(
  'a phone that does not know %s reads its organisation, and shows the same times all year',
  async timeZone => {
    const days = Array.from({ length: 366 }, (_, day) =>
      new Date(Date.UTC(2027, 0, day, 12)).toISOString(),
    );
    const times = days.map(day => formatInZone(day, timeZone));

    const old = await withoutZone(timeZone);
    expect(organisationSchema.shape.timeZone.parse(timeZone)).toBe(timeZone);
    expect(days.map(day => old.formatInZone(day, timeZone))).toEqual(times);
  },
);

test('a phone that knows a zone by no name says that its times are in UTC', async () => {
  const old = await withoutZone('America/Nuuk');
  expect(old.formatInZone('2027-01-05T22:59:59Z', 'America/Nuuk')).toBe(
    '5 Jan 2027, 22:59 UTC',
  );
});
