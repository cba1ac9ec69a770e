import { zoneName } from '@stowshot/data';

import { useSiteClock, useSites, useTimeZone } from '@app/data';

interface RepositoryCalendar {
  timeZone: string;
  today: string;
  /** The zone's name, if the organisation works in more than one. */
  zoneNote: string | undefined;
}

/** Repository's days and its date filter share one zone: the chosen site's, or else the organisation's. */
export function useCalendar(siteId: string | undefined): RepositoryCalendar {
  const { timeZone, today } = useSiteClock(siteId);
  const zones = [useTimeZone(), ...useSites().map(site => site.timeZone)];
  const isOnlyZone = zones.every(zone => zone === timeZone);
  return {
    timeZone,
    today: today(),
    zoneNote: isOnlyZone ? undefined : zoneName(timeZone),
  };
}
