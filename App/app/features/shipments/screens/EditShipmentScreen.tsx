import { type ReactElement, useState } from 'react';

import { shipmentRefusal } from '@stowshot/data';

import { EmptyState } from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';
import { useShipment, useUser } from '@app/data';
import { editShipment } from '@app/features/outbox';
import type { ScreenProps } from '@app/navigation/routes';
import { useStoreDispatch } from '@app/redux';

import { MissingShipment } from '../components/MissingShipment';
import { ShipmentForm } from '../components/ShipmentForm';

const TITLE = 'Edit shipment';

export function EditShipmentScreen({
  navigation,
  route,
}: ScreenProps<'EditShipment'>): ReactElement {
  const dispatch = useStoreDispatch();
  const user = useUser();
  const { shipment, ...lookup } = useShipment(route.params.shipmentId);
  const refusal = user && shipment && shipmentRefusal(user, 'edit', shipment);

  // If a colleague submits meanwhile, the form stays: what was typed then waits in "Needs attention".
  const [wasEditable, setWasEditable] = useState(false);
  if (refusal === null && !wasEditable) setWasEditable(true);

  if (!shipment || (refusal && !wasEditable)) {
    return (
      <Screen title={TITLE}>
        {refusal ? (
          <EmptyState icon="lock-outline" title={refusal.detail} />
        ) : (
          <MissingShipment {...lookup} />
        )}
      </Screen>
    );
  }
  const { id, masterId, reference, containerNo, bookingNo, sealNo } = shipment;
  return (
    <ShipmentForm
      key={id}
      title={TITLE}
      shipmentId={id}
      initial={{ masterId, reference, containerNo, bookingNo, sealNo }}
      hasPhotos={shipment.photoCount > 0}
      onSave={async (_fields, changed) => {
        await dispatch(editShipment(id, changed));
        navigation.goBack();
      }}
    />
  );
}
