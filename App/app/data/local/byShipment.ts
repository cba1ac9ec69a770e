import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@app/redux';

/**
 * Makes a selector that groups items by shipment, and hands back the same array as last time for each group
 * that has not changed. One new photo then redraws one shipment, however many others wait.
 */
export function byShipment<Item extends { shipmentId: string }>(
  selectItems: (state: RootState) => { values(): Iterable<Item> },
): (state: RootState) => ReadonlyMap<string, Item[]> {
  let previous = new Map<string, Item[]>();
  return createSelector([selectItems], items => {
    const groups = new Map<string, Item[]>();
    for (const item of items.values()) {
      const group = groups.get(item.shipmentId);
      if (group) group.push(item);
      else groups.set(item.shipmentId, [item]);
    }
    for (const [id, group] of groups) {
      const old = previous.get(id);
      if (
        old?.length === group.length &&
        old.every((item, index) => item === group[index])
      )
        groups.set(id, old);
    }
    previous = groups;
    return groups;
  });
}
