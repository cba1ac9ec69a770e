import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { ActionSheet, type Offer } from '@app/components/ActionSheet';
import { HeaderAction } from '@app/components/Screen';
import { type LocalShipment, useHasRole } from '@app/data';

import { useEvidenceExport } from '../../hooks/useEvidenceExport';
import { useMay } from '../../hooks/useMay';
import { useNextContainer } from '../../hooks/useNextContainer';
import { useServerActions } from '../../hooks/useServerActions';

/** The header's "More" button, and the sheet with a shipment's further actions. */
export function MoreActions({
  shipment,
  onDeleted,
}: {
  shipment: LocalShipment;
  onDeleted?: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const mayShare = useHasRole('operator');
  const may = useMay(shipment);
  const { run } = useServerActions(shipment);
  const exportEvidence = useEvidenceExport(shipment.id);
  const nextContainer = useNextContainer(shipment);
  const [open, setOpen] = useState(false);

  const offers: Offer[] = [
    // A submitted shipment has it under the thumb.
    shipment.status !== 'submitted' && nextContainer,
    mayShare && {
      icon: 'link-variant',
      label: 'Send a link',
      detail: 'For someone with no account',
      onPress: () =>
        navigation.navigate('ShipmentLinks', { shipmentId: shipment.id }),
    },
    {
      icon: 'history',
      label: 'History',
      detail: 'Who did what, and when',
      onPress: () =>
        navigation.navigate('ShipmentHistory', { shipmentId: shipment.id }),
    },
    {
      icon: 'folder-zip-outline',
      label: 'Export evidence',
      detail: shipment.waiting
        ? 'Without what this device has yet to send'
        : 'A ZIP of originals, tags and history',
      onPress: exportEvidence,
    },
    may('delete') && {
      kind: 'destructive',
      icon: 'trash-can-outline',
      label: 'Delete',
      onPress: () =>
        void run('delete').then(deleted => deleted && onDeleted?.()),
    },
  ];

  return (
    <>
      <HeaderAction
        icon="dots-horizontal"
        label="More"
        onPress={() => setOpen(true)}
      />
      <ActionSheet
        visible={open}
        title={shipment.reference}
        offers={offers}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
