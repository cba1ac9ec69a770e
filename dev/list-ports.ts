// Writes the ports that the search for a time zone would otherwise miss, from a copy of the npm package sea-ports:
//   npx tsx dev/list-ports.ts FOLDER_OF_THE_PACKAGE && npx prettier --write App/app/features/settings/ports.json
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { rawTimeZones } from '@vvo/tzdb';
import cities from 'city-timezones';
import { groupBy, mapValues, uniq } from 'es-toolkit';

import { toSearchKey } from '@stowshot/data';

import { inCheckout } from './environment/checkout';

interface Port {
  name: string;
  timezone?: string;
}

/** The package gives these Santiago's clock, which Chile's far south no longer keeps. */
const MISPLACED = /^(Bahia San Gregorio|Cabo Negro|(Puerto )?Chacabuco)$/;
const AIRPORT = / Apt$/;

const [folder = '.'] = process.argv.slice(2);
const ports = JSON.parse(
  readFileSync(path.join(folder, 'lib/ports.json'), 'utf8'),
) as Record<string, Port>;
const known = new Set(
  cities.cityMapping.map(
    ({ iso2, city_ascii }) => iso2 + toSearchKey(city_ascii),
  ),
);

/** The package has some ports in another country's zone, so the country in the port's UN/LOCODE comes first. */
function zoneOf(country: string, { timezone = '' }: Port): string | undefined {
  const zones = rawTimeZones.filter(zone => zone.countryCode === country);
  return zones.find(
    ({ group }) => zones.length === 1 || group.includes(timezone),
  )?.name;
}

const missing = Object.entries(ports).flatMap(([code, port]) => {
  const country = code.slice(0, 2);
  const zone = zoneOf(country, port);
  const name = port.name.replace(/ Port$/, '');
  const isWanted =
    !known.has(country + toSearchKey(name)) &&
    !MISPLACED.test(name) &&
    !AIRPORT.test(name);
  return zone && isWanted ? { zone, name } : [];
});

writeFileSync(
  inCheckout('App/app/features/settings/ports.json'),
  JSON.stringify(
    mapValues(
      groupBy(missing, ({ zone }) => zone),
      inZone => uniq(inZone.map(({ name }) => name)).join('; '),
    ),
    null,
    2,
  ),
);
copyFileSync(
  path.join(folder, 'LICENSE'),
  inCheckout('App/assets/PORTS-LICENSE.txt'),
);
