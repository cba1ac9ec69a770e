import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { EmptyState, FetchState } from '@app/components/EmptyState';
import { type OpenShipment, useIsCustomersViewer, useOutage } from '@app/data';

/** Says why a shipment that was asked for cannot be shown. */
export function MissingShipment(
  lookup: Pick<OpenShipment, 'loading' | 'problem' | 'refresh'>,
): ReactElement {
  const isCustomer = useIsCustomersViewer();
  const outage = useOutage();
  return (
    <FetchState
      {...lookup}
      outage={outage}
      duringOutage={i18n.t(
        'This is not on the device yet. It will open once the server can be reached.',
      )}
    >
      <EmptyState
        icon="magnify"
        title={i18n.t('Shipment not found')}
        message={
          isCustomer
            ? i18n.t({
                id: 'It is not shared with you, or no longer exists. If you need it, ask whoever gave you access. [a shipment]',
                message:
                  'It is not shared with you, or no longer exists. If you need it, ask whoever gave you access.',
              })
            : i18n.t({
                id: 'It may have been deleted, or belong to another organisation. [a shipment]',
                message:
                  'It may have been deleted, or belong to another organisation.',
              })
        }
      />
    </FetchState>
  );
}
