import { expect, test } from 'vitest';

import { instantOfClock } from '../wall-clock';
import { zoneNote } from './site-time';

test.each([
  ['2027-01-09', 'America/New_York', 'Europe/Paris', 'New York time'],
  ['2027-01-09', 'Europe/Berlin', 'Europe/Paris', undefined],
  ['2027-01-09', 'Europe/London', 'UTC', undefined],
  ['2027-07-09', 'Europe/London', 'UTC', 'London time'],
  ['2027-07-09', 'UTC', 'Europe/London', 'UTC'],
  ['2027-07-09', 'Etc/GMT+5', 'UTC', 'Etc/GMT+5'],
])(
  'on %s, a time in %s is marked for a reader in %s as %s',
  (day, zone, usual, note) => {
    expect(zoneNote(`${day}T12:00:00.000Z`, zone, usual)).toBe(note);
  },
);

test.each([
  ['before the clocks go forward', '2027-03-28T01:59', '2027-03-28T00:59'],
  ['that the clocks skip', '2027-03-28T02:30', '2027-03-28T01:30'],
  ['after they go forward', '2027-03-28T03:00', '2027-03-28T01:00'],
  ['that comes twice', '2027-10-31T02:30', '2027-10-31T00:30'],
  ['after they go back', '2027-10-31T03:00', '2027-10-31T02:00'],
])('a time %s is one instant', (_case, shown, utc) => {
  expect(instantOfClock(shown, 'Europe/Amsterdam')).toBe(`${utc}:00.000Z`);
});
