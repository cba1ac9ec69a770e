import {
  CURSOR_NOW,
  isRetryable,
  LIMITS,
  type Page,
  type Photo,
  type Shipment,
} from '@stowshot/data';

import { callBackend } from '@app/data/callBackend';
import { problemOf } from '@app/data/problemOf';
import { selectEntries } from '@app/features/outbox/selectors';
import {
  evicted,
  feedFollowed,
  received,
  reloaded,
} from '@app/features/records/slice';
import { trimRecords } from '@app/features/records/trim';
import { type AsyncThunk, everywhere } from '@app/redux';

/** Drafts whose photos and tags are fetched unasked, so that they can be carried on offline. */
const DRAFTS_PREFETCHED = 20;
/** A device that is further behind than this catches up sooner by starting afresh. */
const MOST_FEED_PAGES = 20;
const limit = LIMITS.pageRows;

async function allPages<Item>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
): Promise<Item[]> {
  let page = await fetchPage();
  const items = [...page.items];
  while (page.nextCursor !== null) {
    page = await fetchPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}

function fetchPhotos(
  shipmentId: string,
  onPage?: (photos: Photo[]) => void,
): AsyncThunk<Photo[]> {
  return dispatch =>
    allPages(async cursor => {
      const page = await dispatch(
        callBackend('listPhotos', { shipmentId, limit, cursor }),
      );
      onPage?.(page.items);
      return page;
    });
}

// Every window hears of what is stored: one that did not would leave it behind at a deletion or a sign-out.
function pullPhotos(shipmentId: string): AsyncThunk {
  return async (dispatch, getState) => {
    const before = Object.values(getState().records.photos).filter(
      photo => photo.shipmentId === shipmentId,
    );
    // Page by page, so that a long shipment shows its latest photos at once.
    const photos = await dispatch(
      fetchPhotos(shipmentId, page =>
        dispatch(everywhere(received({ photos: page }))),
      ),
    );

    // One that has changed since the request went out may simply be newer than the list.
    const listed = new Set(photos.map(photo => photo.id));
    const isGone = (photo: Photo): boolean =>
      !listed.has(photo.id) && getState().records.photos[photo.id] === photo;
    const goneIds = before.filter(isGone).map(photo => photo.id);
    dispatch(everywhere(evicted({ photos: goneIds })));
  };
}

/** Fetches the steps that a submitted shipment froze, unless the device has them. */
export function pullSnapshot(id: Shipment['stepSnapshotId']): AsyncThunk {
  return async (dispatch, getState) => {
    if (id && !getState().records.snapshots[id])
      await dispatch(callBackend('getStepSnapshot', { id }));
  };
}

/** Brings one shipment into the local store, whole. One that the server does not have is taken out. */
export function pullShipment(id: string): AsyncThunk {
  return async (dispatch, getState) => {
    if (
      selectEntries(getState()).some(
        entry => entry.kind === 'createShipment' && entry.shipmentId === id,
      )
    )
      return;
    try {
      const [shipment] = await Promise.all([
        dispatch(callBackend('getShipment', { id })),
        dispatch(pullPhotos(id)),
      ]);
      await dispatch(pullSnapshot(shipment.stepSnapshotId));
      dispatch(trimRecords());
    } catch (error) {
      if (problemOf(error).code !== 'not_found') throw error;
      dispatch(everywhere(evicted({ shipments: [id] })));
    }
  };
}

/** The shipments that were opened lately or have unsent work, with their photos. */
function fetchInUse(): AsyncThunk<{ shipments: Shipment[]; photos: Photo[] }> {
  return async (dispatch, getState) => {
    const ids = new Set([
      ...getState().records.openedIds,
      ...selectEntries(getState()).map(entry => entry.shipmentId),
    ]);
    const shipments: Shipment[] = [];
    const photos: Photo[] = [];
    for (const id of ids) {
      try {
        shipments.push(await dispatch(callBackend('getShipment', { id })));
        photos.push(...(await dispatch(fetchPhotos(id))));
      } catch (error) {
        // It has been deleted or not yet sent, or its address was mistyped.
        if (isRetryable(problemOf(error))) throw error;
      }
    }
    return { shipments, photos };
  };
}

function storedSince<Row extends { id: string }>(
  before: Record<string, Row>,
  now: Record<string, Row>,
): Row[] {
  return Object.values(now).filter(row => row !== before[row.id]);
}

/** Replaces the local store in one step, so that what is on screen is never missing from it. */
function reload(): AsyncThunk {
  return async (dispatch, getState) => {
    const before = getState().records;
    // The cursor comes first, so that whatever changes during the loading is in the feed afterwards.
    const { nextCursor, organisation } = await dispatch(
      callBackend('listChanges', { cursor: CURSOR_NOW }),
    );
    const [
      people,
      templates,
      { items: masters },
      { items: steps },
      { items: shipments },
    ] = await Promise.all([
      allPages(cursor =>
        dispatch(callBackend('listPeople', { limit, cursor })),
      ),
      allPages(cursor =>
        dispatch(callBackend('listTemplates', { limit, cursor })),
      ),
      dispatch(callBackend('listMasters', {})),
      dispatch(callBackend('listSteps', { include: 'all' })),
      dispatch(callBackend('listShipments', { limit })),
    ]);
    const inUse = await dispatch(fetchInUse());

    // The outbox has gone on sending meanwhile.
    const now = getState().records;
    const news = {
      organisation,
      people,
      templates,
      masters,
      steps,
      snapshots: Object.values(now.snapshots),
      shipments: [
        ...shipments,
        ...inUse.shipments,
        ...storedSince(before.shipments, now.shipments),
      ],
      photos: [...inUse.photos, ...storedSince(before.photos, now.photos)],
    };
    dispatch(everywhere(reloaded({ cursor: nextCursor, news })));

    const drafts = shipments.filter(
      ({ id, status, photoCount }) =>
        status === 'draft' &&
        photoCount > 0 &&
        !inUse.shipments.some(whole => whole.id === id),
    );
    for (const { id } of drafts.slice(0, DRAFTS_PREFETCHED))
      await dispatch(pullPhotos(id));
  };
}

/** Catches up with what others have changed. */
export function pullChanges(): AsyncThunk {
  return async (dispatch, getState) => {
    try {
      for (let page = 0; page < MOST_FEED_PAGES; page++) {
        const { cursor } = getState().records;
        if (cursor === null) break;
        const { nextCursor, hasMore } = await dispatch(
          callBackend('listChanges', { cursor }),
        );
        dispatch(feedFollowed(nextCursor));
        dispatch(trimRecords());
        if (!hasMore) return;
      }
    } catch (error) {
      if (problemOf(error).code !== 'cursor_expired') throw error;
    }
    await dispatch(reload());
  };
}
