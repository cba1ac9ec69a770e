import { createSelector } from '@reduxjs/toolkit';

import type { TagItem } from '@stowshot/data';

import { selectEntries } from '@app/features/outbox/selectors';
import {
  type LocalPhoto,
  selectPhotos,
} from '@app/features/records/localPhotos';
import {
  type LocalShipment,
  selectShipments,
} from '@app/features/records/localShipments';
import { selectDeletedIds, selectItems } from '@app/features/records/selectors';
import { useStoreSelector } from '@app/redux';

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
      ...entries.flatMap(entry =>
        entry.kind === 'deletePhoto' && !entry.refusal ? entry.photoId : [],
      ),
    ]),
  }),
);

export function useLocalPhotos(): LocalPhotos {
  return useStoreSelector(selectLocalPhotos);
}
