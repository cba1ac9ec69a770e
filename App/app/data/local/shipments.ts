import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import {
  checklistOf,
  expectedPlatesOf,
  followTags,
  foundAfter,
  isPartOf,
  type Mismatch,
  type Shipment,
  type Step,
  summarisePhotos,
  type TagItem,
  tagMismatchesOf,
  withMismatchCount,
} from '@stowshot/data';

import type { RootState } from '@app/redux';

import type { Entry } from '../operation/entry';
import type { LocalPhoto, LocalShipment } from '../operation/localRecords';
import { isSubmit } from '../operations/submitShipment';
import { isShown, operationOf } from '../outbox/operationOf';
import { selectStuckIds, selectUnsent } from '../outbox/selectors';
import {
  selectAllSteps,
  selectItems,
  selectStoredPhotoCounts,
} from '../records/selectors';
import { byShipment } from './byShipment';
import {
  selectPhotosByShipment,
  selectPhotosOf,
  selectTagChanges,
  type WaitingTagChange,
} from './photos';

/**
 * A shipment's tag mismatches with waiting work applied. If the device lacks some of its photos, the server's
 * mismatches are kept too, unless waiting work has changed their tag.
 */
function judge(
  shipment: Shipment,
  photos: readonly LocalPhoto[],
  tagChanges: readonly WaitingTagChange[],
  steps: readonly Step[],
  hasAllPhotos: boolean,
): Mismatch[] {
  const tags = photos.flatMap(photo => photo.tags);
  const judged = tagMismatchesOf(shipment, tags, steps);
  if (hasAllPhotos) return judged;
  const settled = [
    ...tags.filter(tag => judged.some(each => isPartOf(each, each.kind, tag))),
    ...tagChanges.flatMap(({ before = [], after = [] }) =>
      before.filter(
        old =>
          !after.some(
            tag => tag.tagItemId === old.tagItemId && tag.value === old.value,
          ),
      ),
    ),
  ];
  const { tagMismatches: stored = [] }: Partial<Shipment> = shipment;
  return [
    ...stored.filter(
      each => !settled.some(tag => isPartOf(each, each.kind, tag)),
    ),
    ...judged,
  ];
}

const layOver = weakMapMemoize(
  (
    stored: Shipment | undefined,
    entries: readonly Entry[] = [],
    stuck: readonly Entry[] = [],
    tagChanges: readonly WaitingTagChange[] = [],
    photos: readonly LocalPhoto[] = [],
    items: ReadonlyMap<string, TagItem>,
    hasAllPhotos: boolean,
    allSteps: readonly Step[],
    frozenSteps: readonly Step[] = [],
  ): LocalShipment | undefined => {
    const shown = entries.filter(isShown);
    const held = new Set(stuck);
    const shipment = [...shown, ...tagChanges]
      .sort((a, b) => a.position - b.position)
      .reduce((sofar, change) => {
        if (!('kind' in change))
          return (
            sofar && {
              ...sofar,
              ...followTags(sofar, change, items),
              foundNumbers: foundAfter(sofar, change, items),
            }
          );
        return (
          operationOf(change).showShipment?.(
            change,
            sofar,
            held.has(change),
            allSteps,
          ) ?? sofar
        );
      }, stored);
    if (!shipment) return undefined;

    const unsent = photos.filter(photo => photo.uploadState !== 'uploaded');
    const summary = hasAllPhotos
      ? summarisePhotos(photos, items)
      : summarisePhotos(
          unsent.filter(photo => !photo.replaces),
          items,
          shipment,
        );
    // A record that an earlier version of the app stored may lack them.
    const {
      corrections = [],
      expected = [],
      tagMismatches = [],
    }: Partial<Shipment> = shipment;
    const counted = withMismatchCount({
      ...shipment,
      ...summary,
      expectedPlates: expectedPlatesOf(shipment, items),
      corrections,
      expected,
      tagMismatches:
        shown.length + tagChanges.length > 0
          ? judge(
              shipment,
              photos,
              tagChanges,
              [...allSteps, ...frozenSteps],
              hasAllPhotos,
            )
          : tagMismatches,
    });
    const last = entries.at(-1);
    if (!last) return counted;
    return {
      ...counted,
      updatedAt:
        last.madeAt > shipment.updatedAt ? last.madeAt : shipment.updatedAt,
      waiting: {
        photos: unsent.length,
        submit: shown.some(isSubmit),
        needsAttention: stuck.length > 0,
      },
    };
  },
);

const selectEntriesByShipment = byShipment(selectUnsent);
const selectStuckByShipment = byShipment(
  createSelector([selectUnsent, selectStuckIds], (entries, stuck) =>
    entries.filter(({ id }) => stuck.has(id)),
  ),
);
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
    selectStuckByShipment,
    selectAllSteps,
    (state: RootState) => state.records.snapshots,
  ],
  (
    stored,
    entriesOf,
    tagChangesOf,
    photosOf,
    storedCounts,
    items,
    stuckOf,
    allSteps,
    snapshots,
  ): ReadonlyMap<string, LocalShipment> => {
    const shipments = new Map<string, LocalShipment>();
    for (const id of new Set([...Object.keys(stored), ...entriesOf.keys()])) {
      const hasAllPhotos =
        (storedCounts.get(id) ?? 0) >= (stored[id]?.photoCount ?? 0);
      const shipment = layOver(
        stored[id],
        entriesOf.get(id),
        stuckOf.get(id),
        tagChangesOf.get(id),
        photosOf.get(id),
        items,
        hasAllPhotos,
        allSteps,
        snapshots[stored[id]?.stepSnapshotId ?? '']?.steps,
      );
      if (shipment) shipments.set(id, shipment);
    }
    return shipments;
  },
);

export function selectFrozenSteps(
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
    masterId ? checklistOf({ masterId, allSteps, frozenSteps, photos }) : [],
);
