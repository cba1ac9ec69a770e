import type { Step } from '@stowshot/data';

import type { Call } from '../api-client';
import { DEMO_ORGANISATION } from './accounts';
import { itemIdOf } from './master';

const REPORT_COUNT = 3;
const COLUMNS = ['Container number', 'Seal number', 'Condition', 'Packages'];

/** Sees to it that there is a template, and that the latest submitted shipments have a report. */
export async function generateReports(
  call: Call,
  steps: Step[],
): Promise<void> {
  const template =
    (await call('listTemplates', {})).items[0] ??
    (await call('createTemplate', {
      name: 'Loading report',
      header: `${DEMO_ORGANISATION} container report`,
      layout: 'checklist',
      columns: COLUMNS.map(label => itemIdOf(steps, label)),
      photosPerRow: 2,
      runOnSubmit: true,
    }));
  const submitted = await call('listShipments', {
    status: 'submitted',
    limit: REPORT_COUNT,
  });
  for (const { id: shipmentId } of submitted.items.toReversed()) {
    const earlier = await call('listReports', { shipmentId });
    if (earlier.items.length === 0)
      await call('generateReport', { templateId: template.id, shipmentId });
  }
}
