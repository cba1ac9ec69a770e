import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import {
  asTyped,
  followTags,
  newShipment,
  type Shipment,
  type Step,
  stepsOfShipment,
  summarisePhotos,
  type TagItem,
} from '@stowshot/data';

import type { Entry } from '@app/features/outbox/entry';
import { selectEntries, selectStuckIds } from '@app/features/outbox/selectors';
import type { RootState } from '@app/redux';

import { byShipment } from './byShipment';
import {
  type LocalPhoto,
  selectPhotosByShipment,
  selectPhotosOf,
  selectTagChanges,
  type WaitingTagChange,
} from './localPhotos';
import {
  selectAllSteps,
  selectItems,
  selectStoredPhotoCounts,
} from './selectors';

/** A shipment as this person knows it: the server's record, if there is one yet, with waiting changes laid over it. */
export interface LocalShipment extends Shipment {
  /** Present while the outbox holds anything for it. */
  waiting?: {
    photos: number;
    /** The status may already read "submitted", but the server has not said so: show it as waiting, not as done. */
    submit: boolean;
    needsAttention: boolean;
  };
}

type Items = ReadonlyMap<string, TagItem>;

function created(entries: readonly Entry[]): Shipment | undefined {
  const entry = entries.find(candidate => candidate.kind === 'createShipment');
  if (!entry) return undefined;
  const { shipmentId: id, masterId, owner, madeAt: createdAt } = entry;
  return newShipment(
    { id, masterId, orgId: owner.orgId, createdBy: owner.userId, createdAt },
    entry.fields,
  );
}

function changed(
  shipment: Shipment,
  change: Entry | WaitingTagChange,
  items: Items,
  isStuck: boolean,
): Shipment {
  if (change.kind === 'editShipment')
    return { ...shipment, ...asTyped(shipment, change.fields) };
  if (change.kind === 'tagChange')
    return { ...shipment, ...followTags(shipment, change, items) };
  // While something needs correcting, the shipment must stay open to corrections.
  return change.kind === 'submitShipment' &&
    shipment.status === 'draft' &&
    !isStuck
    ? { ...shipment, status: 'submitted' }
    : shipment;
}

const layOver = weakMapMemoize(
  (
    stored: Shipment | undefined,
    entries: readonly Entry[] = [],
    tagChanges: readonly WaitingTagChange[] = [],
    photos: readonly LocalPhoto[] = [],
    items: Items,
    hasAllPhotos: boolean,
    isStuck: boolean,
  ): LocalShipment | undefined => {
    const base = stored ?? created(entries);
    if (!base) return undefined;

    const accepted = entries.filter(entry => !entry.refusal);
    const shipment = [...accepted, ...tagChanges]
      .sort((a, b) => a.position - b.position)
      .reduce((sofar, change) => changed(sofar, change, items, isStuck), base);

    const unsent = photos.filter(photo => photo.uploadState !== 'uploaded');
    const summary = hasAllPhotos
      ? summarisePhotos(photos, items)
      : summarisePhotos(unsent, items, base);
    const last = entries.at(-1);
    if (!last) return { ...shipment, ...summary };
    return {
      ...shipment,
      ...summary,
      updatedAt: last.madeAt > base.updatedAt ? last.madeAt : base.updatedAt,
      waiting: {
        photos: unsent.length,
        submit: accepted.some(entry => entry.kind === 'submitShipment'),
        needsAttention: isStuck,
      },
    };
  },
);

const selectEntriesByShipment = byShipment(selectEntries);
const selectTagChangesByShipment = byShipment(selectTagChanges);

/** Every shipment that this device knows of, by id. */
export const selectShipments = createSelector(
  [
    (state: RootState) => state.records.shipments,
    selectEntriesByShipment,
    selectTagChangesByShipment,
    selectPhotosByShipment,
    selectStoredPhotoCounts,
    selectItems,
    selectStuckIds,
  ],
  (
    stored,
    entriesOf,
    tagChangesOf,
    photosOf,
    storedCounts,
    items,
    stuck,
  ): ReadonlyMap<string, LocalShipment> => {
    const shipments = new Map<string, LocalShipment>();
    for (const id of new Set([...Object.keys(stored), ...entriesOf.keys()])) {
      const entries = entriesOf.get(id);
      const hasAllPhotos =
        (storedCounts.get(id) ?? 0) >= (stored[id]?.photoCount ?? 0);
      const isStuck =
        stuck.size > 0 && !!entries?.some(entry => stuck.has(entry.id));
      const shipment = layOver(
        stored[id],
        entries,
        tagChangesOf.get(id),
        photosOf.get(id),
        items,
        hasAllPhotos,
        isStuck,
      );
      if (shipment) shipments.set(id, shipment);
    }
    return shipments;
  },
);

function selectFrozenSteps(
  state: RootState,
  shipmentId: string,
): Step[] | undefined {
  const snapshotId = state.records.shipments[shipmentId]?.stepSnapshotId;
  return snapshotId ? state.records.snapshots[snapshotId]?.steps : undefined;
}

/** The steps to show for one shipment. */
export const selectStepsOf = createSelector(
  [
    (state: RootState, shipmentId: string) =>
      selectShipments(state).get(shipmentId)?.masterId,
    selectAllSteps,
    selectFrozenSteps,
    selectPhotosOf,
  ],
  (masterId, allSteps, frozenSteps, photos): Step[] =>
    masterId
      ? stepsOfShipment({ masterId, allSteps, frozenSteps, photos })
      : [],
);
