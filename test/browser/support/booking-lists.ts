import type { Page } from '@playwright/test';

import type { TestOrganisation } from '../../support/organisation';
import { workbookOf } from '../../support/workbook';
import { button, row } from './locators';

/** From Shipments, opens the preview of a workbook with these rows. */
export async function previewWorkbook(page: Page, rows: unknown[][]) {
  await button(page, 'List actions').click();
  await row(page, 'Import a booking list').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    row(page, 'Choose a workbook').click(),
  ]);
  const buffer = workbookOf(rows);
  await chooser.setFiles({ name: 'Week 5.xlsx', mimeType: '', buffer });
}

/** EX-1 and upwards, in one call. */
export function importDrafts(org: TestOrganisation, count: number) {
  const rows = Array.from({ length: count }, (_, row) => `\nEX-${row + 1}`);
  return org.admin.call('importShipments', {
    csv: `Reference${rows.join('')}`,
  });
}
