import type { ReactElement } from 'react';
import { v7 as newId } from 'uuid';

import { i18n, startingSiteId } from '@stowshot/data';

import { perform, useRecordsLoaded, useSites, useUser } from '@app/data';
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
  const loaded = useRecordsLoaded();
  // The form reads this once, and after a sign-in may do so before the sites have come.
  const siteId =
    user && (loaded ? startingSiteId(user, sites) : (user.homeSiteId ?? null));
  return (
    <ShipmentForm
      title={i18n.t('New shipment')}
      initial={{ ...BLANK, siteId }}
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
