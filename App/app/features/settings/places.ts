import { rawTimeZones } from '@vvo/tzdb';
import type { CityData } from 'city-timezones';
import { difference, groupBy, memoize, sumBy, uniq } from 'es-toolkit';

import { i18n, inEnglish, type Language, toSearchKey } from '@stowshot/data';

/** A country, a city, a port or a zone's own name: anything by which people look for a time zone. */
export interface Place {
  zone: {
    name: string;
    /** Every name, old or new, by which a device may know it. */
    group: string[];
  };
  label: string;
  /** The search key of each of its names. */
  keys: string[];
  /** The words of those names, and of the names of where it lies. */
  words: string[];
  population: number;
}

type Zone = (typeof rawTimeZones)[number];
type LocalNames = ReadonlyMap<string, string[]>;

const UTC = { name: 'UTC', group: ['UTC', 'Etc/UTC', 'GMT'] };
const utcInFull = (): string => i18n.t('Coordinated Universal Time');

/** What people call a country or a part of it, though neither list does. */
const OTHER_NAMES: Partial<Record<string, string[]>> = {
  /* eslint-disable lingui/no-unlocalized-strings -- Searched for, like the lists' own names, and never shown. */
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland', 'Great Britain'],
  NL: ['Holland'],
  /* eslint-enable lingui/no-unlocalized-strings */
};

export function wordsOf(text: string): string[] {
  return text
    .split(/[\s/_,-]+/)
    .map(toSearchKey)
    .filter(Boolean);
}

// The names of countries and provinces recur thousands of times.
const wordsOfName = memoize(wordsOf);

function knownAs(
  names: string[],
  within: string[] = [],
): Pick<Place, 'keys' | 'words'> {
  return {
    keys: names.map(name => wordsOfName(name).join('')),
    words: uniq([...names, ...within].flatMap(name => wordsOfName(name))),
  };
}

/** Each country's full and short name in a language, by its code. Hermes has no `Intl.DisplayNames`, so phones get none. */
function countryNamesIn(language: Language): LocalNames {
  if (language === 'en' || !('DisplayNames' in Intl)) return new Map();
  const styles = (['long', 'short'] as const).map(
    style =>
      new Intl.DisplayNames(language, {
        type: 'region',
        style,
        fallback: 'none',
      }),
  );
  return new Map(
    rawTimeZones.map(({ countryCode }) => [
      countryCode,
      styles.flatMap(names => names.of(countryCode) ?? []),
    ]),
  );
}

/** With its ISO codes and its initials, since neither UK nor UAE is a code. */
function namesOfCountry(zone: Zone, cities: CityData[]): string[] {
  const city = cities.find(({ iso2 }) => iso2 === zone.countryCode);
  const names = [zone.countryName, city?.country ?? ''];
  const initials = names
    .map(name => name.replace(/^The |[^A-Z]/g, ''))
    .filter(letters => letters.length > 1);
  const codes = [zone.countryCode, city?.iso3 ?? ''];
  const others = OTHER_NAMES[zone.countryCode] ?? [];
  return uniq([...names, ...initials, ...codes, ...others]);
}

function placesIn(
  zone: Zone,
  cities: CityData[],
  ports: string[],
  localNames: LocalNames,
): Place[] {
  const { countryCode, mainCities } = zone;
  const namesOf = (code: string): string[] => localNames.get(code) ?? [];
  const country = [...namesOf(countryCode), ...namesOfCountry(zone, cities)];
  const [countryName] = country;
  const label = `${countryName}: ${mainCities.join(', ')}`;
  const places = [
    { label, ...knownAs(country), population: sumBy(cities, ({ pop }) => pop) },
    ...cities.map(city => {
      // A border town can keep the time of the country next door.
      const within =
        city.iso2 === countryCode
          ? country
          : [...namesOf(city.iso2), city.country];
      return {
        label: uniq([city.city, city.province, within[0]])
          .filter(Boolean)
          .join(', '),
        ...knownAs([city.city, city.city_ascii, city.province], within),
        population: city.pop,
      };
    }),
    ...ports.map(port => ({
      label: `${port}, ${countryName}`,
      ...knownAs([port], country),
    })),
    // The two lists spell some cities differently, as Antwerp and Antwerpen.
    ...mainCities.map(city => ({ label, ...knownAs([city], country) })),
    {
      label,
      ...knownAs([...zone.group, zone.alternativeName]),
    },
  ];
  return places.map(place => ({ zone, population: 0, ...place }));
}

/** The list of cities still has Urumqi's zone reach to Tibet and the port of Zhanjiang. It is only Xinjiang's. */
function zoneNameOf({ timezone, province }: CityData): string {
  const isXinjiangTime = ['Asia/Urumqi', 'Asia/Kashgar'].includes(timezone);
  return isXinjiangTime && !province.startsWith('Xinjiang')
    ? 'Asia/Shanghai'
    : timezone;
}

/** Where the two lists put a city in different zones, the list of zones is believed, since it follows each IANA release. */
function citiesByZone(all: CityData[]): [Zone, CityData[]][] {
  const byName = groupBy(all, zoneNameOf);
  const listedIn = (zone: Zone): CityData[] =>
    zone.group.flatMap(name => byName[name] ?? []);
  const idOf = ({ iso2, city }: Pick<CityData, 'iso2' | 'city'>): string =>
    [iso2, ...wordsOfName(city)].join(' ');
  const misplaced = new Set(
    rawTimeZones.flatMap(zone =>
      difference(
        zone.mainCities.map(city => idOf({ iso2: zone.countryCode, city })),
        listedIn(zone).map(idOf),
      ),
    ),
  );
  return rawTimeZones.map(zone => [
    zone,
    listedIn(zone).filter(city => !misplaced.has(idOf(city))),
  ]);
}

export async function loadPlaces(language: Language): Promise<Place[]> {
  // The website does not keep the cities for use offline. Each zone's country and main cities are found without them.
  const { cityMapping, ports } = await import('./cities').catch(() => ({
    cityMapping: [],
    ports: {},
  }));
  const portsByZone: Partial<Record<string, string>> = ports;
  const localNames = countryNamesIn(language);
  return [
    {
      zone: UTC,
      label: utcInFull(),
      ...knownAs([...UTC.group, utcInFull(), inEnglish(utcInFull)]),
      population: 0,
    },
    ...citiesByZone(cityMapping).flatMap(([zone, cities]) =>
      placesIn(
        zone,
        cities,
        portsByZone[zone.name]?.split('; ') ?? [],
        localNames,
      ),
    ),
  ];
}
