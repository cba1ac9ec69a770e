import { uniqBy, without } from 'es-toolkit';

import { formatInZone, toSearchKey } from '@stowshot/data';

import { type Place, wordsOf } from './places';

const MOST_SHOWN = 30;
/** As in "Port of Felixstowe", which is listed as Felixstowe. */
const FILLERS = ['port', 'of'].map(toSearchKey);

export function timeNowIn(name: string): string {
  return formatInZone(new Date().toISOString(), name, 'clock');
}

/** The place that best fits a search in each zone: the closest fit first, and of equals the most populous. */
function zonesFitting(places: readonly Place[], typed: string[]): Place[] {
  if (typed.length === 0) return [];
  const whole = typed.join('');
  // Ways to match, closest first. None looks inside a word, or USA would find Lusaka.
  const fits: ((place: Place) => boolean)[] = [
    ({ keys }) => keys.includes(whole),
    ({ words }) => typed.every(word => words.includes(word)),
    ({ keys }) => keys.some(key => key.startsWith(whole)),
    ({ words }) =>
      typed.every(start => words.some(word => word.startsWith(start))),
  ];
  const found = fits.flatMap(fit =>
    places.filter(fit).sort((a, b) => b.population - a.population),
  );
  return uniqBy(found, place => place.zone).slice(0, MOST_SHOWN);
}

export function findZones(places: readonly Place[], query: string): Place[] {
  const typed = wordsOf(query);
  const found = zonesFitting(places, typed);
  return found.length > 0
    ? found
    : zonesFitting(places, without(typed, ...FILLERS));
}
