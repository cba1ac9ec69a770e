import { type ReactElement, useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { useShipment } from '@app/data';
import { WrongBoxWarning } from '@app/features/reading/components/WrongBoxWarning';
import type { ScreenProps } from '@app/navigation/routes';

import { ShipmentDetail } from '../components/detail/ShipmentDetail';

export function ShipmentDetailScreen({
  navigation,
  route,
}: ScreenProps<'ShipmentDetail'>): ReactElement {
  // A reload puts this screen under History, which also opens for a deleted shipment.
  const open = useShipment(route.params.shipmentId, { pull: useIsFocused() });
  const title = open.shipment?.reference;
  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  return (
    <>
      <ShipmentDetail
        {...open}
        onDeleted={() => navigation.isFocused() && navigation.popToTop()}
      />
      {/* A reading may end after the camera and the form have closed. */}
      {open.shipment && (
        <WrongBoxWarning shipment={open.shipment} photos={open.photos} />
      )}
    </>
  );
}
