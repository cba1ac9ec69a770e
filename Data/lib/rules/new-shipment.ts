import type { Shipment, ShipmentFields } from '../model/shipment';
import { NO_PHOTOS } from './photo-summary';

type Identity = Pick<
  Shipment,
  'id' | 'orgId' | 'masterId' | 'createdBy' | 'createdAt'
> &
  Partial<Pick<Shipment, 'creationSentBy' | 'creationDoneAt'>>;

/** A shipment as it starts out: an empty draft. */
export function newShipment(
  identity: Identity,
  fields: ShipmentFields & Partial<Pick<Shipment, 'jobNo'>>,
): Shipment {
  return {
    creationSentBy: null,
    creationDoneAt: null,
    ...identity,
    ...NO_PHOTOS,
    customerId: fields.customerId ?? null,
    siteId: fields.siteId ?? null,
    dueAt: fields.dueAt ?? null,
    reference: fields.reference,
    jobNo: fields.jobNo ?? null,
    containerNo: fields.containerNo ?? null,
    bookingNo: fields.bookingNo ?? null,
    sealNo: fields.sealNo ?? null,
    numbersFromTags: [],
    expected: fields.expected ?? [],
    expectedQuantities: [],
    tagMismatches: [],
    expectedPlates: [],
    mismatchCount: 0,
    corrections: [],
    status: 'draft',
    stepSnapshotId: null,
    updatedAt: identity.createdAt,
    submittedBy: null,
    submissionSentBy: null,
    submittedAt: null,
    submissionDoneAt: null,
    closedAt: null,
    hold: null,
    revision: 0,
  };
}

/** A draft that somebody has worked on since it was created or imported. Filing is no such work. */
export function isInProgress(shipment: Shipment): boolean {
  const { status, revision, createdAt, updatedAt } = shipment;
  return status === 'draft' && revision > 0 && updatedAt !== createdAt;
}
