import type { ReactElement } from 'react';

import { EmptyState, FetchState } from '@app/components/EmptyState';
import { type OpenShipment, useOnline } from '@app/data';

/** Says why a shipment that was asked for cannot be shown. */
export function MissingShipment(
  lookup: Pick<OpenShipment, 'loading' | 'problem' | 'refresh'>,
): ReactElement {
  const online = useOnline();
  return (
    <FetchState
      {...lookup}
      offline={
        !online &&
        'This is not on the device yet. It will open once you have a connection.'
      }
    >
      <EmptyState
        icon="magnify"
        title="Shipment not found"
        message="It may have been deleted, or belong to another organisation."
      />
    </FetchState>
  );
}
