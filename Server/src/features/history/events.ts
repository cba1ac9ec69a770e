import {
  type HistoryAction,
  type Photo,
  type Shipment,
  shipmentChanges,
  type ShipmentStatus,
  type Step,
  type ValueChange,
  valueChange,
} from '@stowshot/data';

import type { HistoryEvent } from './record';

const ACTION_LEADING_TO = {
  draft: 'shipment_reopened',
  submitted: 'shipment_submitted',
  closed: 'shipment_closed',
} as const;

/** An edit that changed nothing is not worth an entry. */
export function ifChanged(event: HistoryEvent): HistoryEvent[] {
  return event.changes?.length ? [event] : [];
}

export function statusEvent(
  { id, status }: Pick<Shipment, 'id' | 'status'>,
  next: ShipmentStatus,
): HistoryEvent {
  return {
    shipmentId: id,
    action: ACTION_LEADING_TO[next],
    changes: valueChange({ field: 'status', label: 'Status' }, status, next),
  };
}

/** Something done to a photo. Its step must be among those given. */
export function photoEvent(
  action: HistoryAction,
  photo: Pick<Photo, 'id' | 'sha256' | 'shipmentId' | 'stepId'>,
  steps: readonly Pick<Step, 'id' | 'name'>[],
  changes: ValueChange[],
): HistoryEvent {
  const subject = steps.find(step => step.id === photo.stepId)?.name;
  return { shipmentId: photo.shipmentId, action, subject, photo, changes };
}

/** For the numbers, if any, that a photo's tags have just given their shipment. */
export function numbersFilled(
  before: Shipment,
  after: Shipment,
): HistoryEvent[] {
  return ifChanged({
    shipmentId: before.id,
    action: 'numbers_filled',
    changes: shipmentChanges(before, after),
  });
}
