import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { i18n, transportUnitOf } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import type { LocalShipment } from '@app/data';
import { StatusBadge } from '@app/features/shipments/components/StatusBadge';

interface ShipmentLinkProps {
  shipmentId: string;
  /** Undefined until it is on this device. */
  shipment: LocalShipment | undefined;
}

export function ShipmentLink({
  shipmentId,
  shipment,
}: ShipmentLinkProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Group>
      <Row
        icon="truck-outline"
        label={shipment?.reference ?? i18n.t('Shipment')}
        accessibilityLabel={i18n.t('Open shipment {reference}', {
          reference: shipment?.reference ?? '',
        })}
        detail={shipment && transportUnitOf(shipment)}
        badge={shipment && <StatusBadge shipment={shipment} />}
        // Returns to the shipment if the photo was opened from there.
        onPress={() =>
          navigation.navigate('ShipmentDetail', { shipmentId }, { pop: true })
        }
      />
    </Group>
  );
}
