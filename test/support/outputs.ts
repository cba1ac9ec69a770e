import { bearerOf, send } from './http';
import type { TestOrganisation } from './organisation';
import { readPdf } from './read-pdf';
import { readZip } from './read-zip';

/** What an organisation's admin reads of a shipment. */
export function outputsOf(site: { url: string }, org: TestOrganisation) {
  const { call } = org.admin;
  const download = async (name, id) =>
    new Uint8Array(
      await (await send(site, name, { id }, bearerOf(org.admin))).arrayBuffer(),
    );
  return {
    historyOf: async ({ id }) => (await call('listHistory', { id })).items,
    zipOf: async ({ id }) => readZip(await download('exportEvidence', id)),
    /** A new report, whose one column is the seal unless another tag is given. */
    async reportOf({ id: shipmentId }, column = org.itemId('Seal number')) {
      const { id: templateId } = await call('createTemplate', {
        name: 'Seals',
        header: '',
        columns: [column],
        photosPerRow: 2,
      });
      const { id } = await call('generateReport', { templateId, shipmentId });
      return { id, ...(await readPdf(await download('getReportPdf', id))) };
    },
  };
}
