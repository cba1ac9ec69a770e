import type { ReactElement } from 'react';

import {
  i18n,
  mismatchesOf,
  type Shipment,
  shipmentRefusal,
} from '@stowshot/data';

import { perform, useShipment, useUser } from '@app/data';
import type { ScreenProps } from '@app/navigation/routes';
import { useStoreDispatch } from '@app/redux';

import { ShipmentForm } from '../components/ShipmentForm';
import { Unavailable } from '../components/Unavailable';
import { useRefusalOnEntry } from '../hooks/useRefusalOnEntry';

export function EditShipmentScreen({
  navigation,
  route,
}: ScreenProps<'EditShipment'>): ReactElement {
  const dispatch = useStoreDispatch();
  const user = useUser();
  const opened = useShipment(route.params.shipmentId);
  const { shipment } = opened;
  const refusal = useRefusalOnEntry(
    user && shipment && shipmentRefusal(user, 'edit', shipment),
  );
  const title = i18n.t('Edit shipment');
  if (!shipment || refusal)
    return <Unavailable title={title} opened={opened} refusal={refusal} />;

  const { id, masterId, reference, containerNo, bookingNo, sealNo } = shipment;
  // A record that an earlier version of the app stored may lack them.
  const {
    customerId = null,
    siteId = null,
    dueAt = null,
  }: Partial<Shipment> = shipment;
  return (
    <ShipmentForm
      key={id}
      title={title}
      shipmentId={id}
      initial={{
        masterId,
        reference,
        containerNo,
        bookingNo,
        sealNo,
        customerId,
        siteId,
        dueAt,
        expected: shipment.expected,
      }}
      hasPhotos={shipment.photoCount > 0}
      expectedQuantities={shipment.expectedQuantities}
      mismatches={mismatchesOf(shipment)}
      onSave={async (_all, fields, seen) => {
        await dispatch(
          perform('editShipment', { shipmentId: id, fields, seen }),
        );
        navigation.goBack();
      }}
    />
  );
}
