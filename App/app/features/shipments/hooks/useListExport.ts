import {
  endpoints,
  exportFileName,
  i18n,
  type ListFilter,
} from '@stowshot/data';

import type { Offer } from '@app/components/ActionSheet';
import { notify, notifyOfError } from '@app/components/Notice';
import { useBackend, useTimeZone } from '@app/data';
import { useDevice } from '@app/device';
import { withLanguage } from '@app/language';

const FORMATS = {
  xlsx: { path: endpoints.exportWorkbook.path, options: {} },
  csv: {
    path: endpoints.exportShipments.path,
    options: { keepDigits: 'true' },
  },
};

/** A menu's offers to download every shipment that passes the filter, or else those with these ids. */
export function useListExport(
  { ids, ...filter }: ListFilter & { ids?: string[] },
  detail?: string,
): Offer[] {
  const backend = useBackend();
  const timeZone = useTimeZone();
  const { documents } = useDevice();

  async function download(format: keyof typeof FORMATS): Promise<void> {
    // Also renews a lapsed token, which a download cannot.
    const { items } = await backend.call('listShipments', {
      ...filter,
      limit: 1,
    });
    if (items.length === 0 || ids?.length === 0)
      return notify(i18n.t('There are no shipments to export'), 'waiting');

    const { path, options } = FORMATS[format];
    const query = new URLSearchParams(options);
    for (const [name, value] of Object.entries({ ...filter, ids: ids?.join() }))
      if (value) query.append(name, value);
    notify(i18n.t('Downloading the list'), 'accent');
    await documents.saveFromServer(
      backend.locateFile(withLanguage(`/api${path}?${query.toString()}`)),
      exportFileName(new Date().toISOString(), timeZone, format),
    );
  }

  return [
    {
      icon: 'download',
      label: i18n.t('Export to Excel'),
      detail,
      onPress: () => void download('xlsx').catch(notifyOfError),
    },
    {
      icon: 'download',
      label: i18n.t('Export as CSV'),
      detail,
      onPress: () => void download('csv').catch(notifyOfError),
    },
  ];
}
