import { createSelector } from '@reduxjs/toolkit';

import { currentSteps, indexItems } from '@stowshot/data';

import type { RootState } from '@app/redux';

/** Every step of the organisation, archived ones included, in master order. */
export const selectAllSteps = createSelector(
  [(state: RootState) => state.records.steps],
  steps => Object.values(steps).sort((a, b) => a.order - b.order),
);

export const selectItems = createSelector([selectAllSteps], indexItems);

export const selectDefaultMasterId = (state: RootState): string | undefined =>
  selectAllSteps(state)[0]?.masterId;

export const selectMasterSteps = createSelector(
  [selectAllSteps, selectDefaultMasterId],
  (steps, masterId) => (masterId ? currentSteps(steps, masterId) : []),
);

export const selectTemplates = createSelector(
  [(state: RootState) => state.records.templates],
  templates =>
    Object.values(templates).sort((a, b) => a.name.localeCompare(b.name)),
);

export const selectDeletedIds = createSelector(
  [(state: RootState) => state.records.deletedIds],
  ids => new Set(ids),
);

/** How many of each shipment's photos the device holds. */
export const selectStoredPhotoCounts = createSelector(
  [(state: RootState) => state.records.photos],
  photos => {
    const counts = new Map<string, number>();
    for (const { shipmentId } of Object.values(photos))
      counts.set(shipmentId, (counts.get(shipmentId) ?? 0) + 1);
    return counts;
  },
);
