import { useRef } from 'react';
import { createSelector, lruMemoize, nanoid } from '@reduxjs/toolkit';
import { useDebounce } from 'use-debounce';

import {
  type Counted,
  isFlagged,
  LIMITS,
  type ListFilter,
  type ShipmentCounts,
  tallyShipments,
} from '@stowshot/data';

import { useAppInView } from '@app/hooks/useAppInView';
import { type RootState, useStoreSelector } from '@app/redux';

import { selectShipments } from '../local/shipments';
import { useNow } from './useNow';
import { useRecordsLoaded } from './useRecords';
import { useServerData } from './useServerData';
import { useOnline } from './useSession';

/** However busy the dock is, a device asks no more often than this. For as long, a count can disagree with the list. */
const RECOUNT_MS = 1000;

/** Changes only with what is counted, which a shipment's second photo or a tag seldom touches. */
const selectCountVersion = createSelector(
  [
    createSelector(
      [
        (state: RootState) => state.records.shipments,
        (state: RootState) => state.records.deletedIds[0],
      ],
      (shipments, lastDeletedId) =>
        Object.values(shipments)
          .map(each => [
            each.id,
            each.status,
            each.photoCount > 0,
            isFlagged(each),
            each.dueAt,
            each.customerId,
            each.siteId,
          ])
          .join() + lastDeletedId,
      { memoize: lruMemoize },
    ),
  ],
  () => nanoid(),
  { memoize: lruMemoize },
);

const selectUsesDueTimes = createSelector([selectShipments], shipments =>
  [...shipments.values()].some(({ dueAt }) => dueAt),
);

/** Whether any recent shipment has a due time. */
export function useUsesDueTimes(): boolean {
  return useStoreSelector(selectUsesDueTimes);
}

/**
 * The server's counts, as they will be once this device's waiting work has arrived. Undefined while they are not
 * known, since the device holds only some of the shipments. A null filter asks nothing.
 */
export function useShipmentCounts(
  filter: Pick<ListFilter, 'customerId' | 'siteId' | 'flagged'> | null,
): ShipmentCounts | undefined {
  const online = useOnline();
  const loaded = useRecordsLoaded();
  const inView = useAppInView();
  const local = useStoreSelector(selectShipments);
  const stored = useStoreSelector(state => state.records.shipments);
  const usesDueTimes = useUsesDueTimes();
  const now = useNow(usesDueTimes && inView)();
  // A shipment turns late with no change to its record.
  const minute = usesDueTimes ? now.slice(0, 'YYYY-MM-DDTHH:mm'.length) : '';
  const latest = useStoreSelector(selectCountVersion) + minute;
  const [version] = useDebounce(loaded ? latest : undefined, RECOUNT_MS, {
    leading: true,
    maxWait: RECOUNT_MS,
  });
  const { data, problem } = useServerData(
    'countShipments',
    version ? filter : null,
    { version },
  );

  function withWaitingWork(server: ShipmentCounts): ShipmentCounts {
    const waiting = [...local.values()].filter(each => each.waiting);
    const before = waiting.flatMap(({ id }) => stored[id] ?? []);
    const gained = tallyShipments(waiting, filter ?? {}, now);
    const lost = tallyShipments(before, filter ?? {}, now);
    const counts = { ...server };
    for (const name of Object.keys(gained) as Counted[]) {
      if (counts[name] < LIMITS.counted)
        counts[name] = Math.max(0, counts[name] + gained[name] - lost[name]);
    }
    return counts;
  }

  // Work that has just been sent is neither waiting nor in the server's last answer, so the last counts stand until the
  // next answer.
  const last = useRef<{ asked: string; counts: ShipmentCounts }>(undefined);
  const asked = JSON.stringify(filter);
  if (!online || problem || last.current?.asked !== asked)
    last.current = undefined;
  if (online && !problem && data && (version === latest || !last.current))
    last.current = { asked, counts: withWaitingWork(data) };
  return last.current?.counts;
}
