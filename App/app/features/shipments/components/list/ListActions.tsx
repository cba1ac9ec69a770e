import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { ActionSheet, type Offer } from '@app/components/ActionSheet';
import { IconButton } from '@app/components/IconButton';
import { useHasRole } from '@app/data';

import { useListExport } from '../../hooks/useListExport';
import type { ShipmentFilter } from '../../shipmentFilter';

/** The header's button for what is done to many shipments at once. */
export function ListActions({
  filter,
}: {
  filter: ShipmentFilter;
}): ReactElement {
  const navigation = useNavigation();
  const mayImport = useHasRole('operator');
  const mayClose = useHasRole('admin');
  const exportList = useListExport(filter);
  const [open, setOpen] = useState(false);

  const offers: Offer[] = [
    mayImport && {
      icon: 'file-table-outline',
      label: 'Import a booking list',
      detail: 'From a CSV file or pasted rows',
      onPress: () => navigation.navigate('ImportShipments'),
    },
    {
      icon: 'download',
      label: 'Export this list',
      detail: Object.values(filter).some(Boolean)
        ? 'All that match, as a CSV file'
        : 'All shipments, as a CSV file',
      onPress: exportList,
    },
    mayClose && {
      icon: 'lock-outline',
      label: 'Close a day',
      detail: 'Lock all that was submitted that day',
      onPress: () => navigation.navigate('CloseDay'),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="List actions"
        onPress={() => setOpen(true)}
      />
      <ActionSheet
        visible={open}
        title="Shipments"
        offers={offers}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
