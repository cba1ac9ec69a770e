import { expectedBoxes } from '@stowshot/data';

import { selectPhotos, selectShipments, selectStepsOf } from '@app/data';
import type { RootState } from '@app/redux';

/** The containers that a photo should show, where it is now. */
export function selectExpectedBoxes(
  state: RootState,
  photoId: string,
): string[] {
  const photo = selectPhotos(state).get(photoId);
  const shipment = photo && selectShipments(state).get(photo.shipmentId);
  if (!shipment) return [];
  const step = selectStepsOf(state, shipment.id).find(
    ({ id }) => id === photo.stepId,
  );
  return expectedBoxes(shipment, step);
}
