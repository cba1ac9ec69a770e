import { useCallback, useEffect, useRef, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import { i18n, joinWithStops, strayedItems } from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { notify } from '@app/components/Notice';
import {
  type LocalShipment,
  type OpenShipment,
  perform,
  selectOutboxCounts,
  selectShipments,
  useOnline,
  useTagItems,
} from '@app/data';
import { useDevice } from '@app/device';
import { type Thunk, useStoreDispatch } from '@app/redux';
import { problemOf } from '@app/utils/problemOf';

import { submitQuestion } from '../submitQuestion';

interface Submitting {
  submit: () => Promise<void>;
  /** Why the last try failed, until the person goes off to put it right. */
  refusal: string | null;
}

/** A waiting Submit leaves the shipment a draft only while it cannot go by itself. */
function describeHoldUp(shipmentId: string): Thunk<string | undefined> {
  return (_dispatch, getState) => {
    const state = getState();
    if (selectShipments(state).get(shipmentId)?.status !== 'draft') return;
    return selectOutboxCounts(state).needAttention > 0
      ? i18n.t(
          'Submit is on hold until you settle what needs attention in Uploads',
        )
      : i18n.t(
          'Submit is on hold until the work that others left on this device is sent',
        );
  };
}

/** Submits through the outbox, and reports success only once the server has. */
export function useSubmit(
  { shipment, steps, photos }: OpenShipment & { shipment: LocalShipment },
  { onAccepted, onRefused }: Record<'onAccepted' | 'onRefused', () => void>,
): Submitting {
  const dispatch = useStoreDispatch();
  const confirm = useConfirm();
  const device = useDevice();
  const online = useOnline();
  const items = useTagItems();
  const asked = useRef(false);
  const [refusal, setRefusal] = useState<string | null>(null);
  useFocusEffect(useCallback(() => () => setRefusal(null), []));

  useEffect(() => {
    if (asked.current && shipment.submittedAt)
      notify(i18n.t('Shipment submitted'));
  }, [shipment.submittedAt]);

  function whereTagsAre(): string[] {
    return steps.flatMap(step =>
      strayedItems(step, shipment, photos).map(({ item, photo }) => {
        const there = steps.find(({ id }) => id === photo.stepId);
        return there
          ? i18n.t(
              '{tagLabel} is on a photo in {otherStep}, but counts only in {step}',
              { tagLabel: item.label, otherStep: there.name, step: step.name },
            )
          : i18n.t(
              '{tagLabel} is on a photo in another step, but counts only in {step}',
              { tagLabel: item.label, step: step.name },
            );
      }),
    );
  }

  async function submit(): Promise<void> {
    setRefusal(null);
    const question = submitQuestion(shipment, steps, photos, items);
    if (question && !(await confirm(question))) return;
    try {
      await dispatch(perform('submitShipment', { shipmentId: shipment.id }));
      asked.current = true;
      device.vibrate('success');
      onAccepted();
      const holdUp = dispatch(describeHoldUp(shipment.id));
      if (holdUp) notify(holdUp, 'waiting');
      else if (!online || shipment.waiting)
        notify(
          i18n.t('Submit will finish by itself once everything is uploaded'),
          'accent',
        );
    } catch (error) {
      device.vibrate('error');
      setRefusal(joinWithStops([problemOf(error).detail, ...whereTagsAre()]));
      onRefused();
    }
  }
  return { submit, refusal };
}
