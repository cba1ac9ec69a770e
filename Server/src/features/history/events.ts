import {
  type HistoryAction,
  ownField,
  type Photo,
  type Shipment,
  shipmentChanges,
  type ShipmentStatus,
  type Step,
  type ValueChange,
  valueChange,
  valuesBroughtBy,
  withoutSignatures,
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
    changes: valueChange(ownField('status'), status, next),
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

function valuesLeavingWith(
  photo: Photo,
  steps: readonly Step[],
): ValueChange[] {
  return valuesBroughtBy(photo, steps).map(value => ({
    ...value,
    from: value.to,
    to: null,
  }));
}

export function deletionEvent(
  photo: Photo,
  steps: readonly Step[],
): HistoryEvent {
  return photoEvent(
    'photo_deleted',
    photo,
    steps,
    valuesLeavingWith(photo, steps),
  );
}

/** A move between shipments is told in the history of both. Each entry gives the step, the tags and the damage. */
export function moveEvents(
  photo: Photo,
  stepId: string,
  [source, target]: [Shipment, Shipment],
  steps: readonly Step[],
): HistoryEvent[] {
  const [from = null, to = null] = [photo.stepId, stepId].map(
    id => steps.find(step => step.id === id)?.name,
  );
  const step: ValueChange = {
    ...ownField('stepId'),
    from,
    to,
  };
  if (target.id === source.id) {
    const changes = [
      step,
      ...valuesBroughtBy(photo, steps).map(kept => ({
        ...kept,
        from: kept.to,
      })),
    ];
    // By id, since two steps may have one name.
    return stepId === photo.stepId
      ? []
      : [{ shipmentId: source.id, action: 'photo_moved', photo, changes }];
  }

  const unsigned = { ...photo, tags: withoutSignatures(photo.tags) };
  return [
    {
      shipmentId: source.id,
      action: 'photo_moved_out',
      subject: target.reference,
      photo,
      changes: [{ ...step, to: null }, ...valuesLeavingWith(photo, steps)],
    },
    {
      shipmentId: target.id,
      action: 'photo_moved_in',
      subject: source.reference,
      photo,
      changes: [step, ...valuesBroughtBy(unsigned, steps)],
    },
  ];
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
