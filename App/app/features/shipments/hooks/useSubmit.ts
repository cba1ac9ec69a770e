import { useEffect, useRef } from 'react';

import { notify, notifyOfError } from '@app/components/Notice';
import { type LocalShipment, useOnline } from '@app/data';
import { useDevice } from '@app/device';
import { submitShipment } from '@app/features/outbox';
import { useStoreDispatch } from '@app/redux';

/** Submits through the outbox, and reports success only once the server has. */
export function useSubmit(
  shipment: LocalShipment,
  onRefused: () => void,
): () => Promise<void> {
  const dispatch = useStoreDispatch();
  const device = useDevice();
  const online = useOnline();
  const asked = useRef(false);

  useEffect(() => {
    if (asked.current && shipment.submittedAt) notify('Shipment submitted');
  }, [shipment.submittedAt]);

  return async () => {
    try {
      await dispatch(submitShipment(shipment.id));
      asked.current = true;
      device.vibrate('success');
      if (!online || shipment.waiting)
        notify(
          'Submit will finish by itself once everything is uploaded',
          'accent',
        );
    } catch (error) {
      device.vibrate('error');
      notifyOfError(error);
      onRefused();
    }
  };
}
