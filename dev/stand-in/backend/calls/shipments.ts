import {
  asTyped,
  correctionsAfter,
  crossedFields,
  currentSteps,
  expectedAfter,
  type FieldValues,
  indexItems,
  isInProgress,
  newShipment,
  passesFilter,
  type Photo,
  ProblemError,
  refuseIf,
  type Shipment,
  SHIPMENT_FIELDS,
  type ShipmentAction,
  shipmentRefusal,
  submitRefusal,
  summarisePhotos,
  tagMismatchesOf,
  tallyShipments,
  withMismatchCount,
} from '@stowshot/data';

import type { Handlers, MemberContext } from '../handlers';
import { pageOf } from '../table';
import { noteAuthor, refuseCrossed } from './authors';

/** The shipment, if the caller may do this to it now. */
export function shipmentFor(
  context: MemberContext,
  action: ShipmentAction,
  id: string,
): Shipment {
  const shipment = context.shipments.get(id);
  refuseIf(shipmentRefusal(context.me, action, shipment));
  return shipment;
}

export function photosOf(
  { photos }: MemberContext,
  shipmentId: string,
): Photo[] {
  return photos.all().filter(photo => photo.shipmentId === shipmentId);
}

function valuesOf(shipment: Shipment): FieldValues {
  return Object.fromEntries(
    SHIPMENT_FIELDS.map(({ field }) => [field, shipment[field]]),
  );
}

/** Records a change to a shipment or to its photos. */
export function revise(
  context: MemberContext,
  shipment: Shipment,
  fields: Partial<Shipment> = {},
): Shipment {
  noteAuthor(
    context,
    shipment.id,
    valuesOf(shipment),
    valuesOf({ ...shipment, ...fields }),
  );
  const photos = photosOf(context, shipment.id);
  const steps = context.steps.all();
  return context.shipments.put(
    withMismatchCount({
      ...shipment,
      ...fields,
      ...summarisePhotos(photos, indexItems(steps)),
      tagMismatches: tagMismatchesOf(
        { ...shipment, ...fields },
        photos.flatMap(photo => photo.tags),
        steps,
      ),
      updatedAt: new Date().toISOString(),
      revision: shipment.revision + 1,
    }),
  );
}

export const shipmentCalls: Handlers = {
  listShipments: ({ inProgress, ...query }, { shipments }) =>
    pageOf(
      shipments
        .all()
        .filter(
          each =>
            passesFilter(each, query, new Date().toISOString()) &&
            (!inProgress || isInProgress(each)),
        ),
      query,
    ),
  countShipments: (filter, { shipments }) =>
    tallyShipments(shipments.all(), filter, new Date().toISOString()),
  getShipment: ({ id }, { shipments }) => shipments.get(id),

  createShipment: (input, { shipments, organisation, masterId, me, sentBy }) =>
    shipments.create(input.id, id =>
      newShipment(
        {
          id,
          orgId: organisation.id,
          masterId,
          createdBy: me.id,
          creationSentBy: sentBy,
          createdAt: new Date().toISOString(),
        },
        input,
      ),
    ),
  updateShipment({ id, was, mismatched, ...edit }, context) {
    const shipment = shipmentFor(context, 'edit', id);
    const { expected, ...fields } = edit;
    refuseCrossed(context, id, crossedFields(shipment, was, fields));
    const steps = context.steps.all();
    edit.expected = expectedAfter(
      shipment,
      edit,
      was?.expected,
      indexItems(steps),
    );
    return revise(context, shipment, {
      ...asTyped(shipment, edit),
      corrections: correctionsAfter(
        shipment,
        edit,
        {
          by: context.me.id,
          at: new Date().toISOString(),
          doneAt: null,
        },
        mismatched,
        steps,
      ),
    });
  },

  getStakes: ({ id }, { shipments, submittedIds }) => ({
    wasSubmitted: submittedIds.has(id),
    photoCount: shipments.get(id).photoCount,
    liveLinkCount: 0,
    neighbours: [],
  }),
  deleteShipment({ id, unlessSubmitted }, context) {
    shipmentFor(context, 'delete', id);
    if (unlessSubmitted && context.submittedIds.has(id))
      throw new ProblemError('changed_meanwhile');
    context.shipments.remove(id);
    for (const table of [context.photos, context.reports])
      for (const row of table.all())
        if (row.shipmentId === id) table.remove(row.id);
  },

  submitShipment({ id, photoIds }, context) {
    const shipment = shipmentFor(context, 'submit', id);
    if (!photoIds.every(photoId => context.photos.hasSeen(photoId)))
      throw new ProblemError('photos_due');
    const steps = currentSteps(context.steps.all(), shipment.masterId);
    refuseIf(submitRefusal(steps, shipment));
    context.submittedIds.add(id);
    return revise(context, shipment, {
      status: 'submitted',
      stepSnapshotId: context.snapshots.put({ id: crypto.randomUUID(), steps })
        .id,
      submittedBy: context.me.id,
      submissionSentBy: context.sentBy,
      submittedAt: new Date().toISOString(),
    });
  },
  closeShipment: ({ id }, context) =>
    revise(context, shipmentFor(context, 'close', id), {
      status: 'closed',
      closedAt: new Date().toISOString(),
    }),
  reopenShipment: ({ id }, context) =>
    revise(context, shipmentFor(context, 'reopen', id), {
      status: 'draft',
      stepSnapshotId: null,
      submittedBy: null,
      submissionSentBy: null,
      submittedAt: null,
    }),
};
