import {
  type CallInput,
  inOrder,
  isInProgress,
  type Shipment,
} from '@stowshot/data';

import type { AsyncThunk } from '@app/redux';

import { callBackend } from '../callBackend';
import { allPages } from './allPages';

/**
 * The most drafts that are kept. It is less than the local store holds, so that abandoned drafts leave room for today's
 * shipments.
 */
const MOST_WORK = 400;
/** So many drafts with photos from other sites are kept, however many drafts wait at the home site. */
const STARTED_ELSEWHERE = 100;
const DUE_FIRST = { sort: 'dueAt', order: 'asc' } as const;

/**
 * The drafts that a device keeps for use offline, most needed first, from shipments that come last updated first.
 * Only a photo proves that somebody is at work, since an import can edit hundreds of drafts at once.
 */
export function rankWork(
  shipments: readonly Shipment[],
  homeSiteId: string | undefined,
): Shipment[] {
  const isAtHome = ({ siteId }: Shipment): boolean =>
    !!siteId && siteId === homeSiteId;
  const drafts = shipments.filter(({ status }) => status === 'draft');
  const started = drafts.filter(({ photoCount }) => photoCount > 0);
  const ranked = new Set([
    ...started.filter(isAtHome),
    ...started.filter(draft => !isAtHome(draft)).slice(0, STARTED_ELSEWHERE),
    ...inOrder(drafts.filter(isAtHome), DUE_FIRST, () => undefined),
    ...started,
    ...drafts.filter(isInProgress),
  ]);
  return [...ranked].slice(0, MOST_WORK);
}

/** Fetches all that `rankWork` may choose. */
export function fetchWork(siteId: string | undefined): AsyncThunk<Shipment[]> {
  return async dispatch => {
    const list = (filter: CallInput<'listShipments'>): Promise<Shipment[]> =>
      allPages(
        paging =>
          dispatch(callBackend('listShipments', { ...filter, ...paging })),
        MOST_WORK,
      );
    const [inProgress, waiting] = await Promise.all([
      list({ inProgress: 'true' }),
      siteId ? list({ siteId, stage: 'notStarted', ...DUE_FIRST }) : [],
    ]);
    // Unless it was cut short, the first list has every draft with a photo.
    if (inProgress.length < MOST_WORK) return [...inProgress, ...waiting];
    const started = await Promise.all([
      siteId ? list({ siteId, stage: 'started' }) : [],
      list({ stage: 'started' }),
    ]);
    const all = [...started.flat(), ...inProgress, ...waiting];
    return [...new Map(all.map(draft => [draft.id, draft])).values()];
  };
}
