import { expect, test } from 'vitest';

import { findZones } from './timeZones';

test.each([
  ['rotterdam', 'Europe/Amsterdam'],
  ['Singapore', 'Asia/Singapore'],
  ['são paulo', 'America/Sao_Paulo'],
  [' los  angeles ', 'America/Los_Angeles'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['utc', 'UTC'],
])('searching for %j finds %s', (query, name) => {
  expect(findZones(query).map(zone => zone.name)).toContain(name);
});

test('a place that does not exist finds nothing', () => {
  expect(findZones('Atlantis Harbour')).toEqual([]);
});
