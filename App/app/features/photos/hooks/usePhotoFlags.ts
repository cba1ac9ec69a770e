import { type Flag, flagsOf, mismatchesOf } from '@stowshot/data';

import { type ListedPhoto, selectShipments, useTagItems } from '@app/data';
import { useStoreSelector } from '@app/redux';

/** The device's own shipment includes unsent work. For one that it lacks, the server's list names the mismatches. */
export function usePhotoFlags(photo: ListedPhoto): Flag[] {
  // False without a mismatch, so that a shipment's tiles are not all drawn again with each upload.
  const shipment = useStoreSelector(state => {
    const known = selectShipments(state).get(photo.shipmentId);
    return known && known.mismatchCount > 0 && known;
  });
  const listed = shipment === undefined ? photo.shipmentMismatches : [];
  const mismatches = shipment ? mismatchesOf(shipment) : listed;
  return flagsOf(photo, useTagItems(), mismatches ?? []);
}
