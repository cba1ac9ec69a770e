import type { Shipment, Step } from '@stowshot/data';

import { useMasterSteps, useServerData } from '@app/data';
import { selectStepsOf } from '@app/features/records/localShipments';
import { useStoreSelector } from '@app/redux';

/** A listed shipment's steps: those that it was submitted with or, for a draft, its master's. */
export function useShipmentSteps({
  id,
  masterId,
  stepSnapshotId,
}: Shipment): Step[] {
  const own = useStoreSelector(state => selectStepsOf(state, id));
  const master = useMasterSteps(masterId);
  const snapshot = useStoreSelector(state =>
    stepSnapshotId ? state.records.snapshots[stepSnapshotId] : undefined,
  );
  // Cards that share a snapshot share one request, whose reply lands in the local store.
  useServerData(
    'getStepSnapshot',
    stepSnapshotId && !snapshot ? { id: stepSnapshotId } : null,
  );
  return own.length > 0 ? own : (snapshot?.steps ?? master);
}
