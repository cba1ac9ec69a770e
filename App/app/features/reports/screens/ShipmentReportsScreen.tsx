import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Screen } from '@app/components/Screen';
import { useServerList, useShipment } from '@app/data';
import { OutageBanner } from '@app/features/uploads/components/OutageBanner';
import type { ScreenProps } from '@app/navigation/routes';

import { EarlierReports } from '../components/EarlierReports';
import { GenerateGroup } from '../components/GenerateGroup';

export function ShipmentReportsScreen({
  route,
}: ScreenProps<'ShipmentReports'>): ReactElement {
  const { shipmentId } = route.params;
  const { shipment } = useShipment(shipmentId);
  const reports = useServerList('listReports', { shipmentId });

  return (
    <Screen
      title={i18n.t('Reports')}
      subtitle={shipment?.reference}
      onRefresh={reports.refresh}
    >
      <OutageBanner message={i18n.t('Reports have to wait.')} />
      {shipment && <GenerateGroup shipment={shipment} />}
      <EarlierReports reports={reports} ofOneShipment shipment={shipment} />
    </Screen>
  );
}
