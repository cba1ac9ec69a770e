import type { Shipment } from '../model/shipment';

/** `by` and `at` are null until it is reached. */
export interface Milestone {
  kind: 'created' | 'submitted';
  by: string | null;
  at: string | null;
  doneAt: string | null;
  sentBy: string | null;
}

/** Who created a shipment and who submitted it, and when. */
export function milestonesOf(shipment: Shipment): Milestone[] {
  return [
    {
      kind: 'created',
      by: shipment.createdBy,
      at: shipment.createdAt,
      doneAt: shipment.creationDoneAt,
      sentBy: shipment.creationSentBy,
    },
    {
      kind: 'submitted',
      by: shipment.submittedBy,
      at: shipment.submittedAt,
      doneAt: shipment.submissionDoneAt,
      sentBy: shipment.submissionSentBy,
    },
  ];
}
