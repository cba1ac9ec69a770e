import {
  CURSOR_NOW,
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
import type { AsyncThunk } from '@app/redux';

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

function pullPhotos(shipmentId: string): AsyncThunk {
  return async (dispatch, getState) => {
    const before = Object.values(getState().records.photos).filter(
      photo => photo.shipmentId === shipmentId,
    );
    const photos = await allPages(cursor =>
      dispatch(callBackend('listPhotos', { shipmentId, limit, cursor })),
    );
    dispatch(received({ photos }));

    // One that has changed since the request went out may simply be newer than the list.
    const listed = new Set(photos.map(photo => photo.id));
    const isGone = (photo: Photo): boolean =>
      !listed.has(photo.id) && getState().records.photos[photo.id] === photo;
    dispatch(evicted({ photos: before.filter(isGone).map(photo => photo.id) }));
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
      dispatch(evicted({ shipments: [id] }));
    }
  };
}

function reload(): AsyncThunk {
  return async (dispatch, getState) => {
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
    dispatch(
      reloaded({
        cursor: nextCursor,
        news: { organisation, people, templates, masters, steps, shipments },
      }),
    );

    const inUse = new Set([
      ...getState().records.openedIds,
      ...selectEntries(getState()).map(entry => entry.shipmentId),
    ]);
    for (const id of inUse) await dispatch(pullShipment(id));
    const drafts = shipments.filter(
      ({ id, status, photoCount }) =>
        status === 'draft' && photoCount > 0 && !inUse.has(id),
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
