import {
  type Shipment,
  type ShipmentAction,
  shipmentRefusal,
} from '@stowshot/data';

import { useUser } from '@app/data';

/** Whether the signed-in person may do something to this shipment now. A control that they may not use is left out. */
export function useMay(
  shipment: Shipment,
): (action: ShipmentAction) => boolean {
  const user = useUser();
  return action =>
    user !== null && shipmentRefusal(user, action, shipment) === null;
}
