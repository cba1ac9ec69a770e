import {
  CURSOR_NOW,
  isRetryable,
  LIMITS,
  type Photo,
  type Shipment,
} from '@stowshot/data';

import { type AsyncThunk, everywhere } from '@app/redux';
import { problemOf } from '@app/utils/problemOf';

import { callBackend } from '../callBackend';
import { selectEntries } from '../outbox/selectors';
import { feedFollowed, reloaded } from '../records/slice';
import { allPages } from './allPages';
import { logged } from './log';
import { fetchPhotos, pullPhotos } from './pullShipment';
import { pulled, pullFailed, serverDoubted } from './slice';
import { trimRecords } from './trimRecords';

/** Drafts whose photos and tags are fetched unasked, so that they can be carried on offline. */
const DRAFTS_PREFETCHED = 20;
/** A device that is further behind than this catches up sooner by starting afresh. */
const MOST_FEED_PAGES = 20;
/** A pull that takes longer may be waiting for a server that has hung. */
const SLOW_PULL_MS = 10_000;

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
      allPages(paging => dispatch(callBackend('listPeople', paging))),
      allPages(paging => dispatch(callBackend('listTemplates', paging))),
      dispatch(callBackend('listMasters', {})),
      dispatch(callBackend('listSteps', { include: 'all' })),
      dispatch(callBackend('listShipments', { limit: LIMITS.pageRows })),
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

function catchUp(): AsyncThunk {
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

/** Catches up with what others have changed. A failure is kept in the store for screens to show, and logged. */
export function pullChanges(): AsyncThunk {
  return async (dispatch, getState) => {
    const userId = getState().session.user?.id;
    const slow = setTimeout(() => dispatch(serverDoubted()), SLOW_PULL_MS);
    const problem = await dispatch(catchUp()).then(() => null, problemOf);
    clearTimeout(slow);

    const { session, sync } = getState();
    // A sign-out, or an outage that is already known, explains it.
    if (session.user?.id !== userId || sync.reach !== 'online') return;
    if (problem) {
      dispatch(pullFailed(problem));
      dispatch(logged({ what: 'pullFailed', problem }));
      return;
    }
    dispatch(pulled(new Date().toISOString()));
    if (sync.pullFailure) dispatch(logged({ what: 'caughtUp' }));
  };
}
