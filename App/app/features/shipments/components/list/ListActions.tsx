import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { ActionSheet, type Offer } from '@app/components/ActionSheet';
import { IconButton } from '@app/components/IconButton';
import { useHasRole } from '@app/data';
import { useWidthClass } from '@app/hooks/useWidthClass';

import { useListExport } from '../../hooks/useListExport';
import type { ShipmentFilter } from '../../shipmentFilter';

/** The header's button for what is done to many shipments at once. */
export function ListActions({
  filter,
}: {
  filter: ShipmentFilter;
}): ReactElement {
  const navigation = useNavigation();
  const isOperator = useHasRole('operator');
  const mayClose = useHasRole('admin');
  const onDesk = useWidthClass() === 'desk';
  const exportList = useListExport(filter);
  const [open, setOpen] = useState(false);

  const offers: Offer[] = [
    // Narrower screens have it under the thumb.
    isOperator &&
      onDesk && {
        icon: 'camera-outline',
        label: 'Find by photo',
        detail: "Open the draft for a container's door",
        onPress: () => navigation.navigate('FindShipment'),
      },
    isOperator && {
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
