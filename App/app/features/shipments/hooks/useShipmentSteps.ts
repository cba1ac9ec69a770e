import type { Step } from '@stowshot/data';

import { useMasterSteps } from '@app/data';
import { selectStepsOf } from '@app/features/records/localShipments';
import { useStoreSelector } from '@app/redux';

/** A listed shipment's steps. One that only the server holds is measured against the present master. */
export function useShipmentSteps(shipmentId: string): Step[] {
  const own = useStoreSelector(state => selectStepsOf(state, shipmentId));
  const master = useMasterSteps();
  return own.length > 0 ? own : master;
}
