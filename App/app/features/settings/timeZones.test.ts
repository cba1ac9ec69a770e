import { expect, onTestFinished, test, vi } from 'vitest';

import { loadPlaces } from './places';
import { findZones } from './timeZones';

const places = await loadPlaces('en');
const found = query => findZones(places, query).map(({ zone }) => zone.name);

test.each([
  ['UK', 'Europe/London'],
  ['U.A.E.', 'Asia/Dubai'],
  ['India', 'Asia/Kolkata'],
  ['indi', 'Asia/Kolkata'],
  ['China', 'Asia/Shanghai'],
  ['Korea', 'Asia/Seoul'],
  ['Singapore', 'Asia/Singapore'],
  ['Shenzhen', 'Asia/Shanghai'],
  ['Chennai', 'Asia/Kolkata'],
  ['Miami', 'America/New_York'],
  ['rotterdam', 'Europe/Amsterdam'],
  ['Gothenburg', 'Europe/Stockholm'],
  ['Gdańsk', 'Europe/Warsaw'],
  ['Hải Phòng', 'Asia/Ho_Chi_Minh'],
  ['são paulo', 'America/Sao_Paulo'],
  [' los  angeles ', 'America/Los_Angeles'],
  ['Portland', 'America/Los_Angeles'],
  ['Portland, Maine', 'America/New_York'],
  ['mexico manzanillo', 'America/Mexico_City'],
  ['Felixstowe', 'Europe/London'],
  ['Port of Felixstowe', 'Europe/London'],
  ['England', 'Europe/London'],
  ['Holland', 'Europe/Amsterdam'],
  ['Jebel Ali', 'Asia/Dubai'],
  ['Nhava Sheva', 'Asia/Kolkata'],
  ['Yantian port', 'Asia/Shanghai'],
  ['Laem Chabang', 'Asia/Bangkok'],
  ['Tanjung Pelepas', 'Asia/Kuala_Lumpur'],
  ['Port Klang', 'Asia/Kuala_Lumpur'],
  ['Fremantle', 'Australia/Perth'],
  ['Texas', 'America/Chicago'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['Pacific/Pitcairn', 'Pacific/Pitcairn'],
  ['utc', 'UTC'],
])('searching for %j finds %s first', (query, name) => {
  expect(found(query)[0]).toBe(name);
});

test('a country lists its zones by how many live there, and nothing that merely holds its letters', () => {
  expect(found('USA').slice(0, 3)).toEqual([
    'America/New_York',
    'America/Chicago',
    'America/Los_Angeles',
  ]);
  expect(found('USA')).not.toContain('Africa/Lusaka');
});

test('a zone names the place that it was found by', () => {
  expect(findZones(places, 'Miami')[0].label).toBe(
    'Miami, Florida, United States',
  );
});

test.each([
  ['Zhanjiang', 'Asia/Shanghai'],
  ['Punta Arenas', 'America/Punta_Arenas'],
])('%s is not offered the zone that it once was in', (city, name) => {
  expect(found(city)).toEqual([name]);
});

test.each(['Atlantis Harbour', '?!'])('%j finds nothing', query => {
  expect(found(query)).toEqual([]);
});

test.each([
  [
    'pl',
    {
      Niemcy: 'Europe/Berlin',
      wlochy: 'Europe/Rome',
      Germany: 'Europe/Berlin',
    },
  ],
  ['es', { 'Países Bajos': 'Europe/Amsterdam', EEUU: 'America/New_York' }],
  ['vi', { 'Trung Quốc': 'Asia/Shanghai', 'han quoc': 'Asia/Seoul' }],
  ['zh', { 中国: 'Asia/Shanghai', 香港: 'Asia/Hong_Kong' }],
])('a country is also found by its name in %s', async (language, zones) => {
  const local = await loadPlaces(language);
  for (const [query, name] of Object.entries(zones))
    expect(findZones(local, query)[0].zone.name).toBe(name);
});

test('a country is shown in the language, or in English where the platform has no names', async () => {
  const miamiIn = async language =>
    findZones(await loadPlaces(language), 'Miami')[0].label;
  expect(await miamiIn('pl')).toBe('Miami, Florida, Stany Zjednoczone');

  vi.stubGlobal('Intl', {});
  onTestFinished(() => void vi.unstubAllGlobals());
  expect(await miamiIn('pl')).toBe('Miami, Florida, United States');
});
