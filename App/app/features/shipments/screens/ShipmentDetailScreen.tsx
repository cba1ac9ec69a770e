import { type ReactElement, useEffect } from 'react';

import { useShipment } from '@app/data';
import type { ScreenProps } from '@app/navigation/routes';

import { ShipmentDetail } from '../components/detail/ShipmentDetail';

export function ShipmentDetailScreen({
  navigation,
  route,
}: ScreenProps<'ShipmentDetail'>): ReactElement {
  const open = useShipment(route.params.shipmentId);
  const title = open.shipment?.reference;
  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  return (
    <ShipmentDetail
      {...open}
      onDeleted={() => navigation.isFocused() && navigation.popToTop()}
    />
  );
}
