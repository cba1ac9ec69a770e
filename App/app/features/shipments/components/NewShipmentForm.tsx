import type { ReactElement } from 'react';
import { v7 as newId } from 'uuid';

import { startingSiteId } from '@stowshot/data';

import { perform, useSites, useUser } from '@app/data';
import { useStoreDispatch } from '@app/redux';

import { ShipmentForm } from './ShipmentForm';

const BLANK = {
  reference: '',
  containerNo: null,
  bookingNo: null,
  sealNo: null,
  customerId: null,
  dueAt: null,
};

export function NewShipmentForm({
  holdsPhoto,
  onCreated,
}: {
  holdsPhoto?: boolean;
  onCreated: (shipmentId: string) => unknown;
}): ReactElement {
  const dispatch = useStoreDispatch();
  const user = useUser();
  const sites = useSites();
  return (
    <ShipmentForm
      title="New shipment"
      initial={{ ...BLANK, siteId: user && startingSiteId(user, sites) }}
      holdsPhoto={holdsPhoto}
      onSave={async ({ masterId, ...fields }) => {
        const shipmentId = newId();
        await dispatch(
          perform('createShipment', { shipmentId, fields, masterId }),
        );
        await onCreated(shipmentId);
      }}
    />
  );
}
