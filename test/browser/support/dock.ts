import { expect, type Page } from '@playwright/test';

import type { TestOrganisation } from '../../support/organisation';

export const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

/** Only what is on the screen in front: those under it stay in the page. */
export const words = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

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
