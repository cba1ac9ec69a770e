import { useEffect, useRef } from 'react';

import { passesFilter } from '@stowshot/data';

import {
  type ShipmentQuery,
  useJustCreated,
  useNow,
  useSite,
  useUser,
} from '@app/data';

import { ALL_SITES, type ShipmentFilter } from '../shipmentFilter';

export interface Filtering {
  /** What is listed. Here and in a change, an undefined `siteId` means all sites. */
  query: ShipmentQuery;
  onChange: (change: ShipmentQuery) => void;
}

/** Turns the address's filter into what this person's list shows, and back. */
export function useFiltering(
  filter: ShipmentFilter,
  onFilter: (change: ShipmentFilter) => void,
): Filtering {
  const home = useSite(useUser()?.homeSiteId);
  const homeId = home?.archived ? undefined : home?.id;
  const chosenId = filter.siteId === ALL_SITES ? undefined : filter.siteId;
  const siteId = filter.siteId ? chosenId : homeId;

  function onChange(change: ShipmentQuery): void {
    const leavesHome = homeId && 'siteId' in change && !change.siteId;
    onFilter(leavesHome ? { ...change, siteId: ALL_SITES } : change);
  }

  // A new shipment that the filter hid would seem lost, so those parts of the filter give way, once.
  const created = useJustCreated();
  const now = useNow(false);
  const greeted = useRef(new Set<string>()).current;
  useEffect(() => {
    if (!created || greeted.has(created.id)) return;
    greeted.add(created.id);
    const hiding = Object.entries({ ...filter, siteId }).filter(
      ([name, value]) => !passesFilter(created, { [name]: value }, now()),
    );
    if (hiding.length > 0)
      onChange(Object.fromEntries(hiding.map(([name]) => [name, undefined])));
  });

  // A search covers every site, unless the person has chosen one.
  return {
    query: { ...filter, siteId: filter.q ? chosenId : siteId },
    onChange,
  };
}
