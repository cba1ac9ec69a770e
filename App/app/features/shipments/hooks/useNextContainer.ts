import { useRef } from 'react';
import { useNavigation } from '@react-navigation/native';
import { v7 as newId } from 'uuid';

import {
  i18n,
  nextReference,
  type Shipment,
  waitingOnBooking,
} from '@stowshot/data';

import type { Action } from '@app/components/Button';
import { notify, notifyOfError } from '@app/components/Notice';
import { perform, selectShipments, useHasRole } from '@app/data';
import { type AsyncThunk, useStoreDispatch } from '@app/redux';

/** Resolves to the id of the booking's next shipment, which it creates unless one is waiting. */
function startNext(current: Shipment): AsyncThunk<string> {
  return async (dispatch, getState) => {
    const { bookingNo, masterId, customerId, siteId } = current;
    const shipments = [...selectShipments(getState()).values()];
    const waiting = waitingOnBooking(current, shipments);
    const booking = bookingNo ?? '';
    if (waiting) {
      notify(
        i18n.t('{reference} is next on booking {bookingNo}', {
          reference: waiting.reference,
          bookingNo: booking,
        }),
        'accent',
      );
      return waiting.id;
    }
    const taken = shipments.map(({ reference }) => reference);
    const reference = nextReference(current.reference, taken);
    const shipmentId = newId();
    const fields = { reference, bookingNo, customerId, siteId: siteId ?? null };
    await dispatch(perform('createShipment', { shipmentId, fields, masterId }));
    notify(
      i18n.t('New shipment on booking {bookingNo}', { bookingNo: booking }),
    );
    return shipmentId;
  };
}

/** The action "Next container on this booking", or false where it is not on offer. */
export function useNextContainer(shipment: Shipment): Action | false {
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const mayCreate = useHasRole('operator');
  // Gloves tap twice.
  const busy = useRef(false);

  function start(): void {
    if (busy.current) return;
    busy.current = true;
    dispatch(startNext(shipment))
      .then(shipmentId => navigation.navigate('ShipmentDetail', { shipmentId }))
      .catch(notifyOfError)
      .finally(() => (busy.current = false));
  }

  return (
    mayCreate &&
    shipment.bookingNo !== null && {
      icon: 'train-car-container',
      label: i18n.t('Next container on this booking'),
      onPress: start,
    }
  );
}
