import { createSelector } from '@reduxjs/toolkit';

import { currentSteps, indexItems } from '@stowshot/data';

import type { RootState } from '@app/redux';

/** Oldest first, archived ones included. */
export const selectAllMasters = createSelector(
  [(state: RootState) => state.records.masters],
  masters =>
    Object.values(masters).sort((a, b) =>
      a.createdAt + a.id < b.createdAt + b.id ? -1 : 1,
    ),
);

export const selectMastersInUse = createSelector([selectAllMasters], masters =>
  masters.filter(master => !master.archived),
);

/** Every step of the organisation, archived ones included: master by master, and in order. */
export const selectAllSteps = createSelector(
  [(state: RootState) => state.records.steps, selectAllMasters],
  (steps, masters) => {
    const ids = masters.map(({ id }) => id);
    return Object.values(steps).sort(
      (a, b) =>
        ids.indexOf(a.masterId) - ids.indexOf(b.masterId) || a.order - b.order,
    );
  },
);

export const selectItems = createSelector([selectAllSteps], indexItems);

/** Those in use that have a step. No photo could be taken under any other. */
export const selectMastersOnOffer = createSelector(
  [selectMastersInUse, selectAllSteps],
  (masters, steps) =>
    masters.filter(({ id }) => currentSteps(steps, id).length > 0),
);

/** What a new shipment follows unless another is chosen. With none on offer, a draft can still wait for its steps. */
export const selectDefaultMasterId = (state: RootState): string | undefined =>
  (selectMastersOnOffer(state)[0] ?? selectMastersInUse(state)[0])?.id;

/** The present steps of the named master, or else of the default one. */
export const selectMasterSteps = createSelector(
  [
    selectAllSteps,
    (state: RootState, masterId?: string) =>
      masterId ?? selectDefaultMasterId(state),
  ],
  (steps, masterId) => (masterId ? currentSteps(steps, masterId) : []),
);

// One collator, because Android's Hermes builds a new one for every call of localeCompare.
const collator = new Intl.Collator();

function byName<Row extends { name: string }>(
  rows: Record<string, Row>,
): Row[] {
  return Object.values(rows).sort((a, b) => collator.compare(a.name, b.name));
}

export const selectTemplates = createSelector(
  [(state: RootState) => state.records.templates],
  templates => byName(templates),
);

/** Archived ones included. */
export const selectCustomers = createSelector(
  [(state: RootState) => state.records.customers],
  customers => byName(customers),
);

/** Archived ones included. */
export const selectSites = createSelector(
  [(state: RootState) => state.records.sites],
  sites => byName(sites),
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
