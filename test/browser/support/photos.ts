import { expect } from '@playwright/test';

import type { TestOrganisation } from '../../support/organisation';

export const captureAddress = (shipment: { id: string }, stepId: string) =>
  `/shipments/${shipment.id}/capture/${stepId}`;

export const taggingAddress = (photo: { id: string; shipmentId: string }) =>
  `/shipments/${photo.shipmentId}/photos/${photo.id}/tags`;

/** Waits for the server's photos of a shipment, oldest first, to be as expected. */
export function expectStored(org: TestOrganisation, shipment: { id: string }) {
  return expect.poll(async () => {
    const { items } = await org.admin.call('listPhotos', {
      shipmentId: shipment.id,
    });
    return items.reverse();
  });
}
