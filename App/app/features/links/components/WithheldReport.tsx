import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import { useServerList } from '@app/data';

/** Tells the sender when the shipment's links have stopped offering its report. */
export function WithheldReport({
  shipmentId,
}: {
  shipmentId: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const [latest] = useServerList('listReports', { shipmentId }).items;
  if (!latest?.lostPhoto) return null;
  return (
    <Banner
      inset
      tone="waiting"
      title="Links show no report"
      message="A photo in the latest one has been deleted or moved. Generate a new one."
      action={{
        label: 'Report',
        onPress: () => navigation.navigate('ShipmentReports', { shipmentId }),
      }}
    />
  );
}
