import { createSelector } from '@reduxjs/toolkit';

import {
  type DamageEdit,
  damageFrom,
  type FieldValues,
  hasRole,
  photoValues,
  shownName,
  type TagItem,
} from '@stowshot/data';

import type { RootState } from '@app/redux';

import { selectUser } from '../crew/selectors';
import { selectPhotos } from '../local/photos';
import { selectShipments } from '../local/shipments';
import type { Entry } from '../operation/entry';
import { isUpload, type Upload } from '../operation/upload';
import { isTagging } from '../operations/tagPhoto';
import { operationOf } from '../outbox/operationOf';
import {
  sameOrganisation,
  selectAllEntries,
  selectSessionOwner,
} from '../outbox/selectors';
import { selectItems } from '../records/selectors';

/** A photo that the server lacks, with all that was recorded about it. */
export interface UnsentPhoto {
  upload: Upload;
  shipment: string;
  step: string;
  taker: string;
  tags: (Pick<TagItem, 'id' | 'label' | 'kind'> & {
    value: string;
    /** The entry that gave it this value, which the server may have refused. */
    entry?: Entry;
  })[];
  /** Null unless it is marked as showing damage. */
  damage: DamageEdit | null;
  drawing: string | null;
}

/**
 * The photos whose files the person at the device may have: their own for any organisation and, for an admin, their
 * colleagues'. A shared device that is cut off can admit no admin, so there any PIN gives them all.
 */
export const selectSavableUploads = createSelector(
  [
    selectAllEntries,
    selectUser,
    (state: RootState) => state.session.serverUrl,
    (state: RootState) =>
      state.visit.isRescue ? selectSessionOwner(state) : null,
  ],
  (entries, user, serverUrl, cutOffDevice): Upload[] =>
    entries
      .filter(isUpload)
      .filter(({ owner }) =>
        user
          ? owner.serverUrl === serverUrl &&
            (owner.userId === user.id ||
              (owner.orgId === user.orgId && hasRole(user, 'admin')))
          : sameOrganisation(owner, cutOffDevice),
      ),
);

const setBy = (entry: Entry): FieldValues => operationOf(entry).sets(entry);

/** Unlike on other screens, the values that the server refused count too. */
export const selectUnsentPhoto = createSelector(
  [
    (_state: RootState, upload: Upload) => upload,
    selectAllEntries,
    selectPhotos,
    selectShipments,
    selectItems,
    (state: RootState) => state.records.steps,
    (state: RootState) => state.records.people,
  ],
  (upload, entries, photos, shipments, items, steps, people): UnsentPhoto => {
    const { photoId, replaces, owner, takenBy } = upload;
    const changes = entries.filter(
      entry =>
        entry.photoId === photoId ||
        (isTagging(entry) && entry.photoId === replaces),
    );
    // A retake shows the old photo's stored tags, which no entry holds.
    const shown = photos.get(photoId) ?? {
      ...upload,
      tags: [],
      damage: null,
      drawing: null,
    };
    const values = changes.reduce(
      (earlier, entry) => ({ ...earlier, ...setBy(entry) }),
      photoValues(shown),
    );
    const {
      shipmentId,
      stepId,
      damage,
      damageType,
      damageCount,
      drawing = null,
      ...tags
    } = values;
    const labelOf = (id: string): string =>
      changes.find(({ labels }) => labels?.[id])?.labels?.[id] ?? id;
    const step = stepId ?? upload.stepId;
    return {
      upload,
      shipment:
        shipments.get(shipmentId ?? '')?.reference ??
        (upload.reference || upload.shipmentId),
      step: steps[step]?.name ?? labelOf(step),
      taker:
        takenBy === owner.userId
          ? owner.displayName
          : shownName(people[takenBy]),
      tags: Object.entries(tags).flatMap(([id, value]) => {
        const { label = labelOf(id), kind = 'text' } = items.get(id) ?? {};
        const entry = changes.filter(each => id in setBy(each)).at(-1);
        return value ? { id, label, kind, value, entry } : [];
      }),
      damage: damageFrom(values) ?? null,
      drawing,
    };
  },
);
