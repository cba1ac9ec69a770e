import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import {
  byTimeTaken,
  type Photo,
  type PhotoTag,
  reviewTags,
  type Step,
  taggableItems,
} from '@stowshot/data';

import type { Entry } from '@app/features/outbox/entry';
import { selectEntries } from '@app/features/outbox/selectors';
import type { RootState } from '@app/redux';

import { byShipment } from './byShipment';
import { selectAllSteps } from './selectors';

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

/** The tags that one entry brings into a shipment, whatever becomes of them afterwards. */
export interface TagArrival extends Pick<Entry, 'shipmentId' | 'position'> {
  kind: 'tagArrival';
  tags: PhotoTag[];
}

const arrivalBy = weakMapMemoize(
  (
    entry: Entry<'tagPhoto' | 'movePhoto'>,
    changed: LocalPhoto,
  ): TagArrival => ({
    kind: 'tagArrival',
    shipmentId: changed.shipmentId,
    position: entry.position,
    tags: changed.tags.filter(
      tag =>
        entry.kind === 'movePhoto' ||
        entry.tags.some(edit => edit.tagItemId === tag.tagItemId),
    ),
  }),
);

/** Plays the outbox over the stored photos, in the order in which the server will. */
const selectPlayed = createSelector(
  [
    (state: RootState) => state.records.photos,
    (state: RootState) => state.records.shipments,
    selectEntries,
    selectAllSteps,
  ],
  (stored, shipments, entries, steps) => {
    const arrivals: TagArrival[] = [];
    const photos = new Map<string, LocalPhoto>(Object.entries(stored));
    const submitted = new Set(
      Object.values(shipments).flatMap(({ id, status }) =>
        status === 'draft' ? [] : id,
      ),
    );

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
        continue;
      }
      const changed = changedPhoto(photo, entry, steps);
      photos.set(photo.id, changed);
      if (entry.kind === 'tagPhoto' || entry.kind === 'movePhoto')
        arrivals.push(arrivalBy(entry, changed));
    }
    return { photos, arrivals };
  },
);

/** Every photo that this device knows of, by id. */
export const selectPhotos = (
  state: RootState,
): ReadonlyMap<string, LocalPhoto> => selectPlayed(state).photos;

export const selectTagArrivals = (state: RootState): TagArrival[] =>
  selectPlayed(state).arrivals;

export const selectPhotosByShipment = byShipment(selectPhotos);

/** A shipment's photos, oldest first. */
export const selectPhotosOf = createSelector(
  [
    (state: RootState, shipmentId: string) =>
      selectPhotosByShipment(state).get(shipmentId),
  ],
  (photos = []): LocalPhoto[] => [...photos].sort(byTimeTaken),
);
