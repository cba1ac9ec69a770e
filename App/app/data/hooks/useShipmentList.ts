import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

import {
  inOrder,
  type ListFilter,
  passesFilter,
  type Shipment,
  type ShipmentOrder,
  usualOrderOf,
} from '@stowshot/data';

import { useSettled } from '@app/hooks/useSettled';
import { useStoreDispatch, useStoreSelector } from '@app/redux';
import { serverCache } from '@app/redux/serverCache';

import { selectUser } from '../crew/selectors';
import { selectShipments } from '../local/shipments';
import type { LocalShipment } from '../operation/localRecords';
import { selectDeletedIds } from '../records/selectors';
import { pullChanges } from '../sync/pullChanges';
import { useSiteClocks } from './useClocks';
import { useNow } from './useNow';
import { type ServerList, useServerList } from './useServerData';
import { useOnline } from './useSession';

export type ShipmentQuery = ListFilter & Partial<ShipmentOrder>;

/** As many as the server gives when it is not told. */
const FIRST_PAGE_ROWS = 50;

/** The shipments that the device holds or has yet to send, by id. */
export function useLocalShipments(): ReadonlyMap<string, LocalShipment> {
  return useStoreSelector(selectShipments);
}

/** The shipment that was last opened, if this person has created it since the caller came on screen. */
export function useJustCreated(): LocalShipment | undefined {
  const now = useNow(false);
  const [since] = useState(() => now());
  return useStoreSelector(state => {
    const opened = selectShipments(state).get(state.records.openedIds[0] ?? '');
    const isOwn = opened?.createdBy === selectUser(state)?.id;
    return opened && isOwn && opened.createdAt > since ? opened : undefined;
  });
}

/** The names by which shipments are sorted under a customer, a site or a kind of job. */
function useNameOf(): (id: string) => string | undefined {
  const customers = useStoreSelector(state => state.records.customers);
  const sites = useStoreSelector(state => state.records.sites);
  const masters = useStoreSelector(state => state.records.masters);
  return useCallback(
    id => (customers[id] ?? sites[id] ?? masters[id])?.name,
    [customers, sites, masters],
  );
}

/** Matching shipments, last updated first unless sorted: the device's own at once, then the server's beyond them. */
export function useShipmentList(
  wanted: ShipmentQuery,
  /** These are listed while they match, even beyond the pages that have been loaded. */
  kept?: ReadonlyMap<string, Shipment>,
): ServerList<LocalShipment> {
  const steady = useRef(wanted);
  if (!shallowEqual(steady.current, wanted)) steady.current = wanted;
  const query = steady.current;

  const dispatch = useStoreDispatch();
  const online = useOnline();
  const local = useLocalShipments();
  const deletedIds = useStoreSelector(selectDeletedIds);
  const nameOf = useNameOf();
  const clockAt = useSiteClocks();
  const now = useNow(query.stage === 'late');
  const typed = query.q || undefined;
  const asked = useSettled(typed);
  const server = useServerList('listShipments', { ...query, q: asked });
  // Until the typing pauses, the loaded pages are those of another search.
  const hasMore = asked === typed && server.hasMore;
  const lastLoaded = hasMore ? server.items.at(-1) : undefined;

  // Remembers newer versions of loaded rows. The local store may evict a changed shipment, and the list would then fall
  // back to its stale page.
  const newer = useRef(new WeakMap<Shipment, Shipment>()).current;

  const items = useMemo(() => {
    const known = new Map<string, LocalShipment>(kept);
    for (const loaded of server.items) {
      const held = local.get(loaded.id);
      if (held && !held.waiting && held.revision > loaded.revision)
        newer.set(loaded, held);
      known.set(loaded.id, newer.get(loaded) ?? loaded);
    }
    for (const id of deletedIds) known.delete(id);
    for (const [id, shipment] of local) known.set(id, shipment);
    const time = now();
    const matching = [...known.values()].filter(each =>
      passesFilter(each, query, time, clockAt(each.siteId).timeZone),
    );
    const { sort = 'updatedAt', order = usualOrderOf(sort) } = query;
    if (!lastLoaded) return inOrder(matching, { sort, order }, nameOf);

    // The list ends where the server's pages do, so that reaching its end always brings more.
    const marker: LocalShipment = { ...lastLoaded };
    const sorted = inOrder([...matching, marker], { sort, order }, nameOf);
    const end = sorted.indexOf(marker);
    return sorted.filter(
      ({ id, waiting }, index) =>
        index < end || (index > end && (waiting || kept?.has(id))),
    );
  }, [
    local,
    kept,
    newer,
    server.items,
    lastLoaded,
    deletedIds,
    query,
    now,
    clockAt,
    nameOf,
  ]);

  const { loadMore: loadNextPage, refresh: refreshServer } = server;
  const loadMore = useCallback(() => {
    if (hasMore) loadNextPage();
  }, [hasMore, loadNextPage]);

  // All that was loaded may have left the filter, as when a page of submitted shipments is closed.
  const ranDry = items.length === 0 && hasMore && !server.problem;
  useEffect(() => {
    if (ranDry) loadMore();
  }, [ranDry, loadMore]);

  // A draft turns late without any change in the feed, so the server is asked again each minute. Not once further pages
  // are loaded, which that would drop.
  const judgedBy = useRef(now);
  useEffect(() => {
    if (judgedBy.current !== now && server.items.length <= FIRST_PAGE_ROWS)
      void refreshServer();
    judgedBy.current = now;
  });

  const refresh = useCallback(async () => {
    dispatch(serverCache.util.invalidateTags(['countShipments']));
    await Promise.all([refreshServer(), dispatch(pullChanges())]);
  }, [dispatch, refreshServer]);

  const searching = server.loading || ranDry || (online && asked !== typed);
  return {
    ...server,
    items,
    hasMore,
    loadMore,
    refresh,
    loading: items.length === 0 && searching,
  };
}
