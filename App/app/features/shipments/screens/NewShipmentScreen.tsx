import type { ReactElement } from 'react';
import { v7 as newId } from 'uuid';

import { perform } from '@app/data';
import type { ScreenProps } from '@app/navigation/routes';
import { useStoreDispatch } from '@app/redux';

import { ShipmentForm } from '../components/ShipmentForm';

const BLANK = {
  reference: '',
  containerNo: null,
  bookingNo: null,
  sealNo: null,
};

export function NewShipmentScreen({
  navigation,
}: ScreenProps<'NewShipment'>): ReactElement {
  const dispatch = useStoreDispatch();
  return (
    <ShipmentForm
      title="New shipment"
      initial={BLANK}
      onSave={async ({ masterId, ...fields }) => {
        const shipmentId = newId();
        await dispatch(
          perform('createShipment', { shipmentId, fields, masterId }),
        );
        navigation.replace('ShipmentDetail', { shipmentId });
      }}
    />
  );
}
