import { createSelector } from '@reduxjs/toolkit';

import type { TagItem } from '@stowshot/data';

import { useStoreSelector } from '@app/redux';

import { selectPhotos } from '../local/photos';
import { selectShipments } from '../local/shipments';
import type { LocalPhoto, LocalShipment } from '../operation/localRecords';
import { operationOf } from '../outbox/operationOf';
import { selectEntries } from '../outbox/selectors';
import { selectDeletedIds, selectItems } from '../records/selectors';

export interface LocalPhotos {
  /** The photos that the device holds or has yet to send. The change feed keeps them fresher than any fetched list. */
  photos: ReadonlyMap<string, LocalPhoto>;
  shipments: ReadonlyMap<string, LocalShipment>;
  items: ReadonlyMap<string, TagItem>;
  /** Photos and shipments to leave out of a list that was fetched earlier. */
  deletedIds: ReadonlySet<string>;
}

export const selectLocalPhotos = createSelector(
  [selectPhotos, selectShipments, selectItems, selectDeletedIds, selectEntries],
  (photos, shipments, items, deleted, entries): LocalPhotos => ({
    photos,
    shipments,
    items,
    deletedIds: new Set([
      ...deleted,
      ...entries.flatMap(entry => {
        const { photoId = '', refusal } = entry;
        if (operationOf(entry).erases && !refusal) return photoId;
        return photos.get(photoId)?.replaces ?? [];
      }),
    ]),
  }),
);

export function useLocalPhotos(): LocalPhotos {
  return useStoreSelector(selectLocalPhotos);
}
