import type { Thunk } from '@app/redux';

import { subjectsOf } from '../outbox/operationOf';
import { selectEntries } from '../outbox/selectors';
import { selectStoredPhotoCounts } from '../records/selectors';
import { evicted } from '../records/slice';
import { rankWork } from './keptWork';

/** The local store's bound. Search beyond it goes to the server. */
const MOST_SHIPMENTS = 500;
const MOST_PHOTOS = 5000;
/** Another site's import must not push out what was submitted here today. */
const LATEST_AT_HOME = 50;

/** Keeps what was opened lately, then the work at hand, then the last updated. A shipment with unsent work always stays. */
export function trimRecords(): Thunk {
  return (dispatch, getState) => {
    const { records, session } = getState();
    const shipments = Object.values(records.shipments);
    const photos = Object.values(records.photos);
    if (shipments.length <= MOST_SHIPMENTS && photos.length <= MOST_PHOTOS)
      return;

    const inUse = new Set([
      ...records.openedIds.slice(0, 1),
      ...selectEntries(getState()).flatMap(subjectsOf),
    ]);
    // Not localeCompare, for which Android's Hermes builds a collator at every call.
    shipments.sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
    const homeSiteId = session.user?.homeSiteId ?? undefined;
    const doneAtHome = shipments.filter(
      ({ siteId, status }) =>
        siteId && siteId === homeSiteId && status !== 'draft',
    );
    const ranked = [
      ...new Set([
        ...shipments.filter(({ id }) => inUse.has(id)),
        ...shipments.filter(({ id }) => records.openedIds.includes(id)),
        ...rankWork(shipments, homeSiteId),
        ...doneAtHome.slice(0, LATEST_AT_HOME),
        ...shipments,
      ]),
    ];
    const kept = ranked.filter(
      ({ id }, index) => index < MOST_SHIPMENTS || inUse.has(id),
    );

    const counts = selectStoredPhotoCounts(getState());
    const withPhotos = new Set<string>();
    let room = MOST_PHOTOS;
    for (const { id } of kept) {
      room -= counts.get(id) ?? 0;
      if (room >= 0 || inUse.has(id)) withPhotos.add(id);
    }

    const snapshotIds = new Set(kept.map(shipment => shipment.stepSnapshotId));
    dispatch(
      evicted({
        shipments: ranked.slice(kept.length).map(({ id }) => id),
        photos: photos
          .filter(photo => !withPhotos.has(photo.shipmentId))
          .map(({ id }) => id),
        snapshots: Object.keys(records.snapshots).filter(
          id => !snapshotIds.has(id),
        ),
      }),
    );
  };
}
