import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import {
  byPlace,
  isIdentifying,
  type PhotoTag,
  type Shipment,
  type Step,
  type TagChange,
  type User,
} from '@stowshot/data';

import type { RootState } from '@app/redux';

import type { Entry } from '../operation/entry';
import type { LocalPhoto } from '../operation/localRecords';
import { isSubmit } from '../operations/submitShipment';
import { isTagging } from '../operations/tagPhoto';
import { operationOf, subjectsOf } from '../outbox/operationOf';
import { selectShownEntries, selectStuckIds } from '../outbox/selectors';
import { selectAllSteps, selectItems } from '../records/selectors';
import { byShipment } from './byShipment';

/**
 * The same arguments give the same object, so that an unchanged photo is not drawn again. The cache is a tree with a
 * level for each argument, so the entry comes last: thousands of them then share one branch.
 */
const shownPhoto = weakMapMemoize(
  (
    user: User,
    steps: readonly Step[],
    status: Shipment['status'],
    hold: Shipment['hold'],
    before: LocalPhoto | undefined,
    entry: Entry,
  ) =>
    operationOf(entry).showPhoto?.(entry, before, {
      user,
      steps,
      status,
      hold,
    }),
);

/** What one entry does to the tags of one shipment, whatever becomes of them afterwards. */
export type WaitingTagChange = TagChange &
  Pick<Entry, 'shipmentId' | 'position'>;

const tagChangeBy = weakMapMemoize(
  (
    entry: Entry,
    shipmentId: string,
    before?: PhotoTag[],
    after?: PhotoTag[],
    // Separate arguments and not an array, because the cache compares each argument by identity.
    ...others: PhotoTag[]
  ): WaitingTagChange => ({
    shipmentId,
    position: entry.position,
    before,
    after,
    others,
    ...(isTagging(entry) && { edits: entry.tags }),
  }),
);

/** Plays the outbox over the stored photos, in the order in which the server will. */
const selectPlayed = createSelector(
  [
    (state: RootState) => state.records.photos,
    (state: RootState) => state.records.shipments,
    (state: RootState) => state.session.user,
    selectShownEntries,
    selectStuckIds,
    selectAllSteps,
    selectItems,
  ],
  (stored, shipments, user, entries, stuck, steps, items) => {
    const tagChanges: WaitingTagChange[] = [];
    const photos = new Map<string, LocalPhoto>(Object.entries(stored));
    const submitted = new Set<string>();
    const statusOf = (id: string): Shipment['status'] =>
      submitted.has(id) ? 'submitted' : (shipments[id]?.status ?? 'draft');
    const isNumber = (tag: PhotoTag): boolean =>
      isIdentifying(items.get(tag.tagItemId)?.kind ?? 'text');

    function note(
      entry: Entry,
      { id, shipmentId }: LocalPhoto,
      before?: PhotoTag[],
      after?: PhotoTag[],
    ): void {
      const others = (before?.some(isNumber) ? [...photos.values()] : [])
        .filter(photo => photo.shipmentId === shipmentId && photo.id !== id)
        .sort(byPlace)
        .flatMap(photo => photo.tags.filter(isNumber));
      tagChanges.push(tagChangeBy(entry, shipmentId, before, after, ...others));
    }

    function play(entry: Entry, before?: LocalPhoto, after?: LocalPhoto): void {
      if (after) photos.set(after.id, after);
      if (!before) return;
      if (!after || after.replaces === before.id) photos.delete(before.id);
      if (after && after.id !== before.id) return;

      if (after?.shipmentId !== before.shipmentId) {
        note(entry, before, before.tags);
        if (after) note(entry, after, undefined, after.tags);
      } else if (after.tags !== before.tags) {
        note(entry, before, before.tags, after.tags);
      }
    }

    for (const entry of entries) {
      if (isSubmit(entry) && !stuck.has(entry.id))
        submitted.add(entry.shipmentId);
      if (!user || !operationOf(entry).showPhoto) continue;
      const before = photos.get(
        subjectsOf(entry).find(id => photos.has(id)) ?? '',
      );
      const status = statusOf(entry.shipmentId);
      const hold = shipments[entry.shipmentId]?.hold ?? null;
      play(entry, before, shownPhoto(user, steps, status, hold, before, entry));
    }
    return { photos, tagChanges };
  },
);

/** Every photo that this device knows of, by id. */
export const selectPhotos = (
  state: RootState,
): ReadonlyMap<string, LocalPhoto> => selectPlayed(state).photos;

export const selectTagChanges = (state: RootState): WaitingTagChange[] =>
  selectPlayed(state).tagChanges;

export const selectPhotosByShipment = byShipment(selectPhotos);

/** A shipment's photos, in their order. */
export const selectPhotosOf = createSelector(
  [
    (state: RootState, shipmentId: string) =>
      selectPhotosByShipment(state).get(shipmentId),
  ],
  (photos = []): LocalPhoto[] => [...photos].sort(byPlace),
);

/** The photo that has taken the place of one that was retaken, once or more. */
export const selectSuccessor = createSelector(
  [selectPhotos, (_state: RootState, photoId: string) => photoId],
  (photos, photoId) =>
    [...photos.values()].find(
      ({ id, replaces, inPlaceOf }) =>
        id !== photoId && (replaces === photoId || inPlaceOf?.id === photoId),
    ),
);
