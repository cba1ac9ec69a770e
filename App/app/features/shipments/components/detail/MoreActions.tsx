import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { i18n } from '@stowshot/data';

import { ActionSheet, type Offer } from '@app/components/ActionSheet';
import { notifyOfError } from '@app/components/Notice';
import { HeaderAction } from '@app/components/Screen';
import {
  type LocalShipment,
  perform,
  useHasRole,
  useIsCustomersViewer,
  useSiteClock,
} from '@app/data';
import { useStoreDispatch } from '@app/redux';

import { useEvidenceExport } from '../../hooks/useEvidenceExport';
import { useMay } from '../../hooks/useMay';
import { useNextContainer } from '../../hooks/useNextContainer';
import { useRemoval } from '../../hooks/useRemoval';
import { useServerActions } from '../../hooks/useServerActions';
import { DueSheet } from '../DueSheet';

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
  const hasHistory = !useIsCustomersViewer();
  const may = useMay(shipment);
  const { run } = useServerActions(shipment);
  const removal = useRemoval(shipment, onDeleted);
  const exportEvidence = useEvidenceExport(shipment.id);
  const nextContainer = useNextContainer(shipment);
  const dispatch = useStoreDispatch();
  const clock = useSiteClock(shipment.siteId);
  const [open, setOpen] = useState(false);
  const [choosingDue, setChoosingDue] = useState(false);

  function setDue(dueAt: string | null): void {
    const edit = { fields: { dueAt }, seen: { dueAt: null } };
    dispatch(
      perform('editShipment', { shipmentId: shipment.id, ...edit }),
    ).catch(notifyOfError);
  }

  const contents = hasHistory
    ? i18n.t('A ZIP of originals, tags and history')
    : i18n.t('A ZIP of originals and tags');
  const offers: Offer[] = [
    // A submitted shipment offers this action in its footer instead.
    shipment.status !== 'submitted' && nextContainer,
    may('edit') &&
      !shipment.dueAt && {
        icon: 'clock-outline',
        label: i18n.t('Set a due time'),
        onPress: () => setChoosingDue(true),
      },
    mayShare && {
      icon: 'link-variant',
      label: i18n.t('Send a link'),
      detail: i18n.t('For someone with no account'),
      onPress: () =>
        navigation.navigate('ShipmentLinks', { shipmentId: shipment.id }),
    },
    hasHistory && {
      icon: 'history',
      label: i18n.t('History'),
      detail: i18n.t('Who did what, and when'),
      onPress: () =>
        navigation.navigate('ShipmentHistory', { shipmentId: shipment.id }),
    },
    {
      icon: 'folder-zip-outline',
      label: i18n.t('Export evidence'),
      detail: shipment.waiting
        ? i18n.t('Without what this device has yet to send')
        : contents,
      onPress: exportEvidence,
    },
    may('hold') &&
      (shipment.hold
        ? {
            icon: 'shield-off-outline',
            label: i18n.t('Lift the hold'),
            onPress: () => void run('liftHold'),
          }
        : {
            icon: 'shield-lock-outline',
            label: i18n.t('Put on hold'),
            detail: i18n.t('For an open claim: it and its photos stay'),
            onPress: () => void run('hold'),
          }),
    may('erase') && {
      kind: 'destructive',
      icon: 'eraser',
      label: i18n.t('Erase'),
      detail: i18n.t('Also wipes every value from its history'),
      onPress: () => removal.ask('erase'),
    },
    may('delete') && {
      kind: 'destructive',
      icon: 'trash-can-outline',
      label: i18n.t('Delete'),
      // Said only beside Erase, to tell the two apart.
      detail: may('erase') ? i18n.t('Its history stays on record') : undefined,
      onPress: () => removal.ask('delete'),
    },
  ];

  return (
    <>
      <HeaderAction
        icon="dots-horizontal"
        label={i18n.t('More')}
        onPress={() => setOpen(true)}
      />
      <ActionSheet
        visible={open}
        title={shipment.reference}
        offers={offers}
        onClose={() => setOpen(false)}
      />
      {removal.sheet}
      {choosingDue && (
        <DueSheet
          dueAt={null}
          clock={clock}
          onChoose={setDue}
          onClose={() => setChoosingDue(false)}
        />
      )}
    </>
  );
}
