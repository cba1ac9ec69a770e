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

/** For the numbers, if any, that a change to a photo's tags has just filled, replaced or emptied. */
export function numberEvents(
  before: Shipment,
  after: Shipment,
): HistoryEvent[] {
  const changes = shipmentChanges(before, after);
  const hadValue = changes.some(({ from }) => from !== null);
  return ifChanged({
    shipmentId: before.id,
    action: hadValue ? 'numbers_followed' : 'numbers_filled',
    changes,
  });
}
