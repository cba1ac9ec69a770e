import { useCallback, useEffect, useRef, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import { countOf, skippedSteps, type Step } from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { notify } from '@app/components/Notice';
import { type LocalShipment, useOnline } from '@app/data';
import { useDevice } from '@app/device';
import { submitShipment } from '@app/features/outbox';
import { useStoreDispatch } from '@app/redux';
import { errorMessage } from '@app/utils/errorMessage';

interface Submitting {
  submit: () => Promise<void>;
  /** Why the last try failed, until the person goes off to put it right. */
  refusal: string | null;
}

/** Submits through the outbox, and reports success only once the server has. */
export function useSubmit(
  shipment: LocalShipment,
  steps: readonly Step[],
  { onAccepted, onRefused }: Record<'onAccepted' | 'onRefused', () => void>,
): Submitting {
  const dispatch = useStoreDispatch();
  const confirm = useConfirm();
  const device = useDevice();
  const online = useOnline();
  const asked = useRef(false);
  const [refusal, setRefusal] = useState<string | null>(null);
  useFocusEffect(useCallback(() => () => setRefusal(null), []));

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

  async function submit(): Promise<void> {
    setRefusal(null);
    if (!(await isMeant())) return;
    try {
      await dispatch(submitShipment(shipment.id));
      asked.current = true;
      device.vibrate('success');
      onAccepted();
      if (!online || shipment.waiting)
        notify(
          'Submit will finish by itself once everything is uploaded',
          'accent',
        );
    } catch (error) {
      device.vibrate('error');
      setRefusal(errorMessage(error));
      onRefused();
    }
  }
  return { submit, refusal };
}
