import type { ReactElement } from 'react';

import type { ScreenProps } from '@app/navigation/routes';

import { NewShipmentForm } from '../components/NewShipmentForm';

export function NewShipmentScreen({
  navigation,
}: ScreenProps<'NewShipment'>): ReactElement {
  return (
    <NewShipmentForm
      onCreated={shipmentId =>
        navigation.replace('ShipmentDetail', { shipmentId })
      }
    />
  );
}
