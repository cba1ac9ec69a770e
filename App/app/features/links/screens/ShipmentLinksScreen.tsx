import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Screen } from '@app/components/Screen';
import { useOnline, useServerList, useShipment } from '@app/data';
import { useMailWatch } from '@app/features/accounts/hooks/useMailWatch';
import { MissingShipment } from '@app/features/shipments/components/MissingShipment';
import { OutageBanner } from '@app/features/uploads/components/OutageBanner';
import type { ScreenProps } from '@app/navigation/routes';
import { useStoreSelector } from '@app/redux';

import { LinkGroups } from '../components/LinkGroups';
import { NewLinkForm } from '../components/NewLinkForm';
import { WaitingMails } from '../components/WaitingMails';

export function ShipmentLinksScreen({
  route,
}: ScreenProps<'ShipmentLinks'>): ReactElement {
  const { shipmentId, templateId } = route.params;
  const { shipment, ...open } = useShipment(shipmentId);
  const online = useOnline();
  const onServer = useStoreSelector(
    state => shipmentId in state.records.shipments,
  );
  const links = useServerList('listLinks', onServer ? { shipmentId } : null);
  useMailWatch(links);

  return (
    <Screen
      title={i18n.t('Send a link')}
      subtitle={shipment?.reference}
      onRefresh={links.refresh}
    >
      {shipment ? (
        <>
          <OutageBanner
            message={i18n.t(
              'A link that you mail now goes out after the photos. Making one to copy, or revoking one, has to wait.',
            )}
          />
          <NewLinkForm
            shipment={shipment}
            firstTemplateId={templateId}
            canCopy={online && onServer}
          />
          <WaitingMails shipmentId={shipmentId} />
          <LinkGroups links={links} />
        </>
      ) : (
        <MissingShipment {...open} />
      )}
    </Screen>
  );
}
