import type { Shipment, Step } from '@stowshot/data';

import { selectStepsOf } from '@app/features/records/localShipments';
import { useStoreSelector } from '@app/redux';

import { useMasterSteps } from './useRecords';
import { useServerData } from './useServerData';

/** The steps that a shipment was submitted with or, for a draft, its master's. It need not be in the local store. */
export function useShipmentSteps(shipment: Shipment | undefined): Step[] {
  const { id = '', masterId, stepSnapshotId } = shipment ?? {};
  const own = useStoreSelector(state => selectStepsOf(state, id));
  const master = useMasterSteps(masterId);
  const snapshot = useStoreSelector(state =>
    stepSnapshotId ? state.records.snapshots[stepSnapshotId] : undefined,
  );
  // Shipments that share a snapshot share one request, whose reply lands in the local store.
  useServerData(
    'getStepSnapshot',
    stepSnapshotId && !snapshot ? { id: stepSnapshotId } : null,
  );
  return own.length > 0 || !shipment ? own : (snapshot?.steps ?? master);
}
