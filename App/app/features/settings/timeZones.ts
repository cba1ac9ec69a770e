import { rawTimeZones } from '@vvo/tzdb';

import { formatInZone, zoneLabel } from '@stowshot/data';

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

const plain = (text: string): string =>
  zoneLabel(text).normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** The zones of a country or city. */
export function findZones(query: string): Zone[] {
  const words = plain(query).split(/\s+/);
  return ZONES.filter(({ places, aliases }) => {
    const text = plain([places, ...aliases].join(' '));
    return words.every(word => text.includes(word));
  }).slice(0, MOST_SHOWN);
}
