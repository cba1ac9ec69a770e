import { rawTimeZones } from '@vvo/tzdb';

import { formatInZone, isFoundIn, toSearchKey } from '@stowshot/data';

export interface Zone {
  name: string;
  /** Its country and largest cities. */
  places: string;
  /** Every name, old or new, by which a device may know it. */
  aliases: string[];
}

const ZONES: Zone[] = [
  {
    name: 'UTC',
    places: 'Coordinated Universal Time',
    aliases: ['UTC', 'Etc/UTC', 'GMT'],
  },
  ...rawTimeZones.map(({ name, countryName, mainCities, group }) => ({
    name,
    places: `${countryName}: ${mainCities.join(', ')}`,
    aliases: group,
  })),
];

const MOST_SHOWN = 30;

export function timeNowIn(name: string): string {
  return formatInZone(new Date().toISOString(), name, 'HH:mm');
}

/** The zones of a country or city. The query's words may come in any order. */
export function findZones(query: string): Zone[] {
  const words = query.split(/\s+/).filter(toSearchKey);
  const wanted = words.length > 0 ? words : [query];
  return ZONES.filter(({ places, aliases }) => {
    const names = [...places.split(/[:,]/), ...aliases];
    return wanted.every(word => isFoundIn(names, word));
  }).slice(0, MOST_SHOWN);
}
