import { endpoints, exportFileName } from '@stowshot/data';

import { notify, notifyOfError } from '@app/components/Notice';
import { useBackend, useTimeZone } from '@app/data';
import { useDevice } from '@app/device';

import type { ShipmentFilter } from '../shipmentFilter';

/** Gives the function that downloads every shipment that passes the filter, as a file for spreadsheets. */
export function useListExport(filter: ShipmentFilter): () => void {
  const backend = useBackend();
  const timeZone = useTimeZone();
  const { documents } = useDevice();

  async function download(): Promise<void> {
    // Also renews a lapsed token, which a download cannot.
    const { items } = await backend.call('listShipments', {
      ...filter,
      limit: 1,
    });
    if (items.length === 0)
      return notify('There are no shipments to export', 'waiting');

    const { q = '', status = '', flagged = '' } = filter;
    const query = new URLSearchParams({
      q,
      status,
      flagged,
      keepDigits: 'true',
    });
    notify('Downloading the list', 'accent');
    await documents.saveFromServer(
      backend.locateFile(
        `/api${endpoints.exportShipments.path}?${query.toString()}`,
      ),
      exportFileName(new Date().toISOString(), timeZone),
    );
  }
  return () => void download().catch(notifyOfError);
}
