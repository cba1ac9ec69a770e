import { useCallback, useEffect, useState } from 'react';

import type { Problem, Step } from '@stowshot/data';

import { everywhere, useStoreDispatch, useStoreSelector } from '@app/redux';
import { problemOf } from '@app/utils/problemOf';

import { selectPhotosOf } from '../local/photos';
import { selectShipments } from '../local/shipments';
import type { LocalPhoto, LocalShipment } from '../operation/localRecords';
import { selectDeletedIds } from '../records/selectors';
import { shipmentOpened } from '../records/slice';
import { pullShipment } from '../sync/pullShipment';
import { usePullProblem } from './useOutage';
import { useRecordsLoaded } from './useRecords';
import { useOnline } from './useSession';
import { useShipmentSteps } from './useShipmentSteps';

export interface OpenShipment {
  /** Undefined while `loading`; after that it is not on this device (offline, or `problem`) or does not exist. */
  shipment: LocalShipment | undefined;
  /** Oldest first. Offline, there may be fewer than `photoCount`. */
  photos: LocalPhoto[];
  steps: Step[];
  loading: boolean;
  problem: Problem | undefined;
  refresh: () => Promise<void>;
}

/** One shipment from the local store, at once, refreshed in the background. */
export function useShipment(
  shipmentId: string,
  /** `pull: false` does not ask the server for one that is missing here. */
  { pull = true }: { pull?: boolean } = {},
): OpenShipment {
  const dispatch = useStoreDispatch();
  const online = useOnline();
  const recordsLoaded = useRecordsLoaded();
  const pullProblem = usePullProblem();
  const shipment = useStoreSelector(state =>
    selectShipments(state).get(shipmentId),
  );
  const photos = useStoreSelector(state => selectPhotosOf(state, shipmentId));
  const steps = useShipmentSteps(shipment);
  const [pulled, setPulled] = useState<{
    shipmentId: string;
    problem: Problem | undefined;
  }>();

  const refresh = useCallback(async () => {
    const problem = await dispatch(pullShipment(shipmentId)).then(
      () => undefined,
      problemOf,
    );
    setPulled({ shipmentId, problem });
  }, [dispatch, shipmentId]);

  // The change feed keeps a shipment that is here whole up to date.
  const isWhole =
    shipment !== undefined && photos.length >= shipment.photoCount;
  const isGone = useStoreSelector(state =>
    selectDeletedIds(state).has(shipmentId),
  );
  const isWanted = pull && !isWhole && !isGone;
  useEffect(() => {
    dispatch(everywhere(shipmentOpened(shipmentId)));
    if (isWanted && online && recordsLoaded) void refresh();
  }, [dispatch, shipmentId, isWanted, online, recordsLoaded, refresh]);

  const answer = pulled?.shipmentId === shipmentId ? pulled : undefined;
  // A shipment is fetched only after the device's first load of records, so if that load fails, its problem is shown
  // here.
  const heldUpBy = recordsLoaded ? undefined : pullProblem;
  return {
    shipment,
    photos,
    steps,
    loading: !shipment && !isGone && online && !answer && !heldUpBy,
    problem: answer?.problem ?? heldUpBy,
    refresh,
  };
}
