import { useState } from 'react';

import type { Shipment, Step, StepSnapshot } from '@stowshot/data';

import { useStoreSelector } from '@app/redux';

import { selectStepsOf } from '../local/shipments';
import { useMasterSteps } from './useRecords';
import { useServerData } from './useServerData';

function useSnapshot(id: string | null | undefined): {
  steps: Step[] | undefined;
  loading: boolean;
} {
  const steps = useStoreSelector(state =>
    id ? state.records.snapshots[id]?.steps : undefined,
  );
  // Shipments that share a snapshot share one request, whose reply lands in the local store.
  const { loading } = useServerData(
    'getStepSnapshot',
    id && !steps ? { id } : null,
  );
  return { steps, loading };
}

/** The snapshots that a long list names, fetched one by one. They are held here, since the local store evicts them. */
export function useSnapshots(ids: readonly string[]): {
  snapshots: Partial<Record<string, StepSnapshot>>;
  loading: boolean;
} {
  const stored = useStoreSelector(state => state.records.snapshots);
  const [snapshots, hold] = useState(stored);
  const id = ids.find(each => !snapshots[each]);
  const { data, loading } = useServerData(
    'getStepSnapshot',
    id && !stored[id] ? { id } : null,
  );
  const arrived = id && (stored[id] ?? data);
  if (arrived) hold({ ...snapshots, ...stored, [arrived.id]: arrived });
  return { snapshots, loading };
}

/** The steps that a shipment was submitted with or, for a draft, its master's. It need not be in the local store. */
export function useShipmentSteps(shipment: Shipment | undefined): Step[] {
  const { id = '', masterId, stepSnapshotId } = shipment ?? {};
  const own = useStoreSelector(state => selectStepsOf(state, id));
  const master = useMasterSteps(masterId);
  const snapshot = useSnapshot(stepSnapshotId);
  return own.length > 0 || !shipment ? own : (snapshot.steps ?? master);
}

/**
 * True while the steps that a shipment was submitted with are still loading. False for a Submit made since it came on
 * screen, whose steps are today's.
 */
export function useStepsPending({ stepSnapshotId }: Shipment): boolean {
  const [firstSeen] = useState(stepSnapshotId);
  return useSnapshot(stepSnapshotId).loading && stepSnapshotId === firstSeen;
}
