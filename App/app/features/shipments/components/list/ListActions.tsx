import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { i18n } from '@stowshot/data';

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
    Object.values(filter).some(Boolean)
      ? i18n.t('All that match')
      : i18n.t('All shipments'),
  );
  const [open, setOpen] = useState(false);

  const offers: Offer[] = [
    // Narrower screens have a button for this at the bottom instead.
    isOperator &&
      onDesk && {
        icon: 'camera-outline',
        label: i18n.t('Find by photo'),
        detail: i18n.t("Open the draft for a container's door"),
        onPress: () => navigation.navigate('FindShipment'),
      },
    isOperator && {
      icon: 'file-table-outline',
      label: i18n.t('Import a booking list'),
      detail: i18n.t('From a workbook, a CSV file or pasted rows'),
      onPress: () => navigation.navigate('ImportShipments'),
    },
    !!onTick && {
      icon: 'checkbox-marked-outline',
      label: i18n.t('Tick shipments'),
      detail: isAdmin
        ? i18n.t('To close or export several at once')
        : i18n.t('To export only those'),
      onPress: onTick,
    },
    ...exports,
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={i18n.t('List actions')}
        onPress={() => setOpen(true)}
      />
      <ActionSheet
        visible={open}
        title={i18n.t('Shipments')}
        offers={offers}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
