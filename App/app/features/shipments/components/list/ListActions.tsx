import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { ActionSheet, type Offer } from '@app/components/ActionSheet';
import { IconButton } from '@app/components/IconButton';
import { type ShipmentQuery, useHasRole } from '@app/data';
import { useWidthClass } from '@app/hooks/useWidthClass';

import { useListExport } from '../../hooks/useListExport';

interface ListActionsProps {
  query: ShipmentQuery;
  /** Absent where every row has a tick already. */
  onTick: (() => void) | undefined;
}

/** The header's button for what is done to many shipments at once. */
export function ListActions({
  query: { sort, order, ...filter },
  onTick,
}: ListActionsProps): ReactElement {
  const navigation = useNavigation();
  const isOperator = useHasRole('operator');
  const isAdmin = useHasRole('admin');
  const onDesk = useWidthClass() === 'desk';
  const exports = useListExport(
    filter,
    Object.values(filter).some(Boolean) ? 'All that match' : 'All shipments',
  );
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
      detail: 'From a workbook, a CSV file or pasted rows',
      onPress: () => navigation.navigate('ImportShipments'),
    },
    !!onTick && {
      icon: 'checkbox-marked-outline',
      label: 'Tick shipments',
      detail: isAdmin
        ? 'To close or export several at once'
        : 'To export only those',
      onPress: onTick,
    },
    ...exports,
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
