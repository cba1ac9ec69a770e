import { useEffect, useRef } from 'react';

import { countOf, skippedSteps, type Step } from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { notify, notifyOfError } from '@app/components/Notice';
import { type LocalShipment, useOnline } from '@app/data';
import { useDevice } from '@app/device';
import { submitShipment } from '@app/features/outbox';
import { useStoreDispatch } from '@app/redux';

/** Submits through the outbox, and reports success only once the server has. */
export function useSubmit(
  shipment: LocalShipment,
  steps: readonly Step[],
  onRefused: () => void,
): () => Promise<void> {
  const dispatch = useStoreDispatch();
  const confirm = useConfirm();
  const device = useDevice();
  const online = useOnline();
  const asked = useRef(false);

  useEffect(() => {
    if (asked.current && shipment.submittedAt) notify('Shipment submitted');
  }, [shipment.submittedAt]);

  async function isMeant(): Promise<boolean> {
    const skipped = skippedSteps(steps, shipment).map(({ name }) => name);
    return (
      skipped.length === 0 ||
      confirm({
        title: `Submit with ${countOf(skipped.length, 'step')} left out?`,
        message: `No photo yet: ${skipped.join(', ')}. Only an admin can reopen a submitted shipment.`,
        confirmLabel: 'Submit anyway',
      })
    );
  }

  return async () => {
    if (!(await isMeant())) return;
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
