import type { TestOrganisation } from '../../support/organisation';

/** A report of a new shipment, R1, that shows the seal SL1234. */
export async function createReport(org: TestOrganisation) {
  const template = await org.admin.call('createTemplate', {
    name: 'Seals',
    header: 'Seal record',
    columns: [org.itemId('Seal number')],
    photosPerRow: 2,
  });
  return org.admin.call('generateReport', {
    templateId: template.id,
    shipmentId: (await org.completeDraft()).id,
  });
}
