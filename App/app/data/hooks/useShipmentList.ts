import { useCallback, useMemo } from 'react';

import {
  isFlagged,
  shipmentMatches,
  type ShipmentStatus,
} from '@stowshot/data';

import { useSettled } from '@app/hooks/useSettled';
import { useStoreDispatch, useStoreSelector } from '@app/redux';

import { selectShipments } from '../local/shipments';
import type { LocalShipment } from '../operation/localRecords';
import { selectDeletedIds } from '../records/selectors';
import { pullChanges } from '../sync/pullChanges';
import { type ServerList, useServerList } from './useServerData';
import { useOnline } from './useSession';

/** The shipments that the device holds or has yet to send, by id. */
export function useLocalShipments(): ReadonlyMap<string, LocalShipment> {
  return useStoreSelector(selectShipments);
}

/** Matching shipments, last updated first: the device's own at once, then the server's beyond them. */
export function useShipmentList({
  q = '',
  status,
  flagged,
}: {
  q?: string;
  status?: ShipmentStatus;
  flagged?: 'true';
}): ServerList<LocalShipment> {
  const dispatch = useStoreDispatch();
  const online = useOnline();
  const local = useLocalShipments();
  const deletedIds = useStoreSelector(selectDeletedIds);
  const asked = useSettled(q);
  const server = useServerList('listShipments', {
    q: asked || undefined,
    status,
    flagged,
  });

  const items = useMemo(() => {
    const beyond = server.items.filter(
      ({ id }) => !local.has(id) && !deletedIds.has(id),
    );
    // The list ends where the server's pages do, so that reaching its end always brings more.
    const oldest =
      (asked === q && server.hasMore && server.items.at(-1)?.updatedAt) || '';
    const all: LocalShipment[] = [...local.values(), ...beyond];
    return all
      .filter(shipment => shipment.updatedAt >= oldest || shipment.waiting)
      .filter(
        shipment =>
          (!status || shipment.status === status) &&
          (!flagged || isFlagged(shipment)) &&
          (!q || shipmentMatches(shipment, q)),
      )
      .sort((a, b) => (a.updatedAt + a.id < b.updatedAt + b.id ? 1 : -1));
  }, [
    local,
    server.items,
    server.hasMore,
    deletedIds,
    q,
    asked,
    status,
    flagged,
  ]);

  const refreshServer = server.refresh;
  const refresh = useCallback(async () => {
    await Promise.all([refreshServer(), dispatch(pullChanges())]);
  }, [dispatch, refreshServer]);

  const searching = server.loading || (online && asked !== q);
  return {
    ...server,
    items,
    refresh,
    loading: items.length === 0 && searching,
  };
}
