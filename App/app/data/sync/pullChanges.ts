import {
  type Changes,
  CURSOR_NOW,
  isRetryable,
  LIMITS,
  type Photo,
  type ProblemCode,
  type Shipment,
  type User,
} from '@stowshot/data';

import { type AsyncThunk, everywhere, type RootState } from '@app/redux';
import { problemOf } from '@app/utils/problemOf';

import { callBackend } from '../callBackend';
import { selectEntries } from '../outbox/selectors';
import { feedFollowed, reloaded } from '../records/slice';
import { allPages } from './allPages';
import { fetchWork, rankWork } from './keptWork';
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
const CURSOR_REFUSALS: ProblemCode[] = ['cursor_expired', 'invalid'];

/** Raise this when the app keeps a new table or field that the feed may already have passed. */
const RECORDS_VERSION = 3;

/** All that decides what a load brings. Once it differs, the device loads afresh. */
function loadKeyOf(user: User | null): string {
  return [RECORDS_VERSION, user?.customerId, user?.homeSiteId].join();
}

function usableCursor({ records, session }: RootState): string | null {
  return records.loadKey === loadKeyOf(session.user) ? records.cursor : null;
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
function reload(): AsyncThunk<Pick<Changes, 'canWait'>> {
  return async (dispatch, getState) => {
    const before = getState().records;
    // The cursor comes first, so that whatever changes during the loading is in the feed afterwards.
    const { nextCursor, me, organisation, canWait } = await dispatch(
      callBackend('listChanges', { cursor: CURSOR_NOW }),
    );
    const homeSiteId = me.homeSiteId ?? undefined;
    const [
      people,
      templates,
      { items: customers },
      { items: sites },
      { items: masters },
      { items: steps },
      { items: latest },
      work,
    ] = await Promise.all([
      allPages(paging => dispatch(callBackend('listPeople', paging))),
      allPages(paging => dispatch(callBackend('listTemplates', paging))),
      dispatch(callBackend('listCustomers', {})),
      dispatch(callBackend('listSites', {})),
      dispatch(callBackend('listMasters', {})),
      dispatch(callBackend('listSteps', { include: 'all' })),
      dispatch(callBackend('listShipments', { limit: LIMITS.pageRows })),
      dispatch(fetchWork(homeSiteId)),
    ]);
    const inUse = await dispatch(fetchInUse());

    // The outbox has gone on sending meanwhile.
    const now = getState().records;
    const news = {
      organisation,
      people,
      templates,
      customers,
      sites,
      masters,
      steps,
      snapshots: Object.values(now.snapshots),
      shipments: [
        ...latest,
        ...work,
        ...inUse.shipments,
        ...storedSince(before.shipments, now.shipments),
      ],
      photos: [...inUse.photos, ...storedSince(before.photos, now.photos)],
    };
    dispatch(
      everywhere(
        reloaded({ cursor: nextCursor, loadKey: loadKeyOf(me), news }),
      ),
    );
    dispatch(trimRecords());

    const drafts = rankWork(work, homeSiteId).filter(
      ({ id, photoCount }) =>
        photoCount > 0 && !inUse.shipments.some(whole => whole.id === id),
    );
    for (const { id } of drafts.slice(0, DRAFTS_PREFETCHED))
      await dispatch(pullPhotos(id));
    return { canWait };
  };
}

function turnPage(
  cursor: string,
  { wait, signal }: { wait?: number; signal?: AbortSignal } = {},
): AsyncThunk<Changes> {
  return async (dispatch, getState) => {
    const maxBehind = MOST_FEED_PAGES * LIMITS.pageRows;
    const page = await dispatch(
      callBackend('listChanges', { cursor, maxBehind, wait }, { signal }),
    );
    // Another tab may have started afresh meanwhile, and its records need all that follows its cursor.
    if (getState().records.cursor === cursor)
      dispatch(feedFollowed(page.nextCursor));
    dispatch(trimRecords());
    return page;
  };
}

function catchUp(): AsyncThunk<Pick<Changes, 'canWait'>> {
  return async (dispatch, getState) => {
    try {
      for (let turned = 0; turned < MOST_FEED_PAGES; turned++) {
        const cursor = usableCursor(getState());
        if (cursor === null) break;
        const page = await dispatch(turnPage(cursor));
        if (!page.hasMore && usableCursor(getState())) return page;
      }
    } catch (error) {
      if (!CURSOR_REFUSALS.includes(problemOf(error).code)) throw error;
    }
    return dispatch(reload());
  };
}

/**
 * Catches up with what others have changed, and tells whether `awaitChanges` may follow. A failure is kept in the
 * store for screens to show, and logged.
 */
export function pullChanges(): AsyncThunk<boolean> {
  return async (dispatch, getState) => {
    const userId = getState().session.user?.id;
    const slow = setTimeout(() => dispatch(serverDoubted()), SLOW_PULL_MS);
    const outcome = await dispatch(catchUp()).catch(problemOf);
    clearTimeout(slow);

    const { session, sync } = getState();
    // A sign-out, or an outage that is already known, explains it.
    if (session.user?.id !== userId || sync.reach !== 'online') return false;
    if ('code' in outcome) {
      dispatch(pullFailed(outcome));
      dispatch(logged({ what: 'pullFailed', problem: outcome }));
      // They may have left the organisation without the reply arriving.
      if (outcome.code === 'forbidden')
        await dispatch(callBackend('getMe', {})).catch(problemOf);
      return false;
    }
    dispatch(pulled(new Date().toISOString()));
    if (sync.pullFailure) dispatch(logged({ what: 'caughtUp' }));
    return outcome.canWait;
  };
}

/** Has the server hold a request until there is news, and tells whether that may be done again. */
export function awaitChanges(signal: AbortSignal): AsyncThunk<boolean> {
  return async (dispatch, getState, { clock }) => {
    const cursor = usableCursor(getState());
    // A device that is unsure of the time needs a quick reply to set its clock. A held request would leave it uncertain
    // by the whole wait.
    if (cursor === null || clock.sureNow() === undefined) return false;
    const outcome = await dispatch(
      turnPage(cursor, { wait: LIMITS.feedWaitSeconds, signal }),
    ).catch(problemOf);
    if ('code' in outcome) return false;
    if (!outcome.hasMore) dispatch(pulled(new Date().toISOString()));
    return outcome.canWait;
  };
}
