import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import {
  byTimeTaken,
  isNumberKind,
  type Photo,
  type PhotoTag,
  reviewTags,
  type Step,
  type TagChange,
  taggableItems,
} from '@stowshot/data';

import type { Entry } from '@app/features/outbox/entry';
import { selectEntries } from '@app/features/outbox/selectors';
import type { RootState } from '@app/redux';

import { byShipment } from './byShipment';
import { selectAllSteps, selectItems } from './selectors';

type KnownOnceStored =
  | 'storagePath'
  | 'thumbUrl'
  | 'previewUrl'
  | 'originalUrl'
  | 'sha256'
  | 'width'
  | 'height'
  | 'receivedAt';

/** A photo as its taker knows it: the server's record, if there is one yet, with waiting changes laid over it. */
export type LocalPhoto = Omit<Photo, KnownOnceStored> &
  Partial<Pick<Photo, KnownOnceStored>>;

type PhotoEntry = Extract<Entry, { photoId: string }>;

const waitingPhoto = weakMapMemoize(
  (entry: Entry<'addPhoto'>, addedAfterSubmission: boolean): LocalPhoto => ({
    id: entry.photoId,
    orgId: entry.owner.orgId,
    shipmentId: entry.shipmentId,
    stepId: entry.stepId,
    origin: entry.origin,
    takenBy: entry.takenBy,
    takenAt: entry.madeAt,
    // The server reads the EXIF time, if there is one.
    imported: entry.origin === 'gallery',
    addedAfterSubmission,
    uploadState: entry.refusal ? 'failed' : 'queued',
    ocrText: null,
    tags: [],
    damage: null,
    revision: 0,
  }),
);

const changedPhoto = weakMapMemoize(
  (
    photo: LocalPhoto,
    entry: PhotoEntry,
    steps: readonly Step[],
  ): LocalPhoto => {
    if (entry.kind === 'movePhoto')
      return {
        ...photo,
        shipmentId: entry.toShipmentId,
        stepId: entry.toStepId,
      };
    if (entry.kind === 'setDamage') return { ...photo, damage: entry.damage };
    if (entry.kind !== 'tagPhoto') return photo;
    const { tags } = reviewTags(
      photo,
      entry.tags,
      taggableItems(photo, steps),
      [],
    );
    return { ...photo, tags, ocrText: entry.ocrText ?? photo.ocrText };
  },
);

/** What one entry does to the tags of one shipment, whatever becomes of them afterwards. */
export interface WaitingTagChange
  extends TagChange, Pick<Entry, 'shipmentId' | 'position'> {
  kind: 'tagChange';
}

const tagChangeBy = weakMapMemoize(
  (
    entry: PhotoEntry,
    shipmentId: string,
    before?: PhotoTag[],
    after?: PhotoTag[],
    // One by one, so that the same tags give the same result.
    ...others: PhotoTag[]
  ): WaitingTagChange => ({
    kind: 'tagChange',
    shipmentId,
    position: entry.position,
    before,
    after,
    others,
    ...(entry.kind === 'tagPhoto' && { edits: entry.tags }),
  }),
);

/** Plays the outbox over the stored photos, in the order in which the server will. */
const selectPlayed = createSelector(
  [
    (state: RootState) => state.records.photos,
    (state: RootState) => state.records.shipments,
    selectEntries,
    selectAllSteps,
    selectItems,
  ],
  (stored, shipments, entries, steps, items) => {
    const tagChanges: WaitingTagChange[] = [];
    const photos = new Map<string, LocalPhoto>(Object.entries(stored));
    const submitted = new Set(
      Object.values(shipments).flatMap(({ id, status }) =>
        status === 'draft' ? [] : id,
      ),
    );
    const isNumber = (tag: PhotoTag): boolean =>
      isNumberKind(items.get(tag.tagItemId)?.kind ?? 'text');

    function note(
      entry: PhotoEntry,
      { id, shipmentId }: LocalPhoto,
      before?: PhotoTag[],
      after?: PhotoTag[],
    ): void {
      const others = (before?.some(isNumber) ? [...photos.values()] : [])
        .filter(photo => photo.shipmentId === shipmentId && photo.id !== id)
        .sort(byTimeTaken)
        .flatMap(photo => photo.tags.filter(isNumber));
      tagChanges.push(tagChangeBy(entry, shipmentId, before, after, ...others));
    }

    for (const entry of entries) {
      if (entry.kind === 'submitShipment' && !entry.refusal)
        submitted.add(entry.shipmentId);
      if (!('photoId' in entry)) continue;
      const photo = photos.get(entry.photoId);
      if (entry.kind === 'addPhoto') {
        photos.set(
          entry.photoId,
          photo ?? waitingPhoto(entry, submitted.has(entry.shipmentId)),
        );
        continue;
      }
      if (!photo || entry.refusal) continue;
      if (entry.kind === 'deletePhoto') {
        photos.delete(photo.id);
        note(entry, photo, photo.tags);
        continue;
      }
      const changed = changedPhoto(photo, entry, steps);
      photos.set(photo.id, changed);
      if (entry.kind === 'tagPhoto')
        note(entry, photo, photo.tags, changed.tags);
      if (changed.shipmentId !== photo.shipmentId) {
        note(entry, photo, photo.tags);
        note(entry, changed, undefined, photo.tags);
      }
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

/** A shipment's photos, oldest first. */
export const selectPhotosOf = createSelector(
  [
    (state: RootState, shipmentId: string) =>
      selectPhotosByShipment(state).get(shipmentId),
  ],
  (photos = []): LocalPhoto[] => [...photos].sort(byTimeTaken),
);
