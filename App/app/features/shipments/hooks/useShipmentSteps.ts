import type { Shipment, Step } from '@stowshot/data';

import { useMasterSteps } from '@app/data';
import { selectStepsOf } from '@app/features/records/localShipments';
import { useStoreSelector } from '@app/redux';

/** A listed shipment's steps. One that only the server holds is measured against its master as that is now. */
export function useShipmentSteps({ id, masterId }: Shipment): Step[] {
  const own = useStoreSelector(state => selectStepsOf(state, id));
  const master = useMasterSteps(masterId);
  return own.length > 0 ? own : master;
}
