import type { Shipment, ShipmentStatus } from '../model/shipment';
import { dayInZone } from '../time';
import { isFlagged } from './flags';
import { shipmentMatches } from './shipment-numbers';

/** How far a draft has come. One that is late is also one of the other two. */
export const STAGES = ['late', 'notStarted', 'started'] as const;
export type Stage = (typeof STAGES)[number];

export function isAtStage(
  { status, dueAt, photoCount }: Shipment,
  stage: Stage,
  now: string,
): boolean {
  if (status !== 'draft') return false;
  if (stage === 'late') return !!dueAt && dueAt < now;
  return stage === (photoCount > 0 ? 'started' : 'notStarted');
}

/** What the list of shipments can be narrowed by. */
export interface ListFilter {
  q?: string;
  status?: ShipmentStatus;
  stage?: Stage;
  flagged?: 'true';
  customerId?: string;
  siteId?: string;
  submittedOn?: string;
}

/** Judges a shipment as the server does. Only `submittedOn` needs the time zone, which is the shipment's. */
export function passesFilter(
  shipment: Shipment,
  { q, status, stage, flagged, customerId, siteId, submittedOn }: ListFilter,
  now: string,
  timeZone = 'UTC',
): boolean {
  const { submittedAt } = shipment;
  return (
    (!status || shipment.status === status) &&
    (!stage || isAtStage(shipment, stage, now)) &&
    (!flagged || isFlagged(shipment)) &&
    (!customerId || shipment.customerId === customerId) &&
    (!siteId || shipment.siteId === siteId) &&
    (!submittedOn ||
      (!!submittedAt && dayInZone(submittedAt, timeZone) === submittedOn)) &&
    (!q || shipmentMatches(shipment, q))
  );
}

export type Counted = ShipmentStatus | Stage | 'flagged';
export type ShipmentCounts = Record<Counted, number>;

/** Counts these shipments as the server counts all. */
export function tallyShipments(
  shipments: readonly Shipment[],
  filter: ListFilter,
  now: string,
): ShipmentCounts {
  const count = (chip: ListFilter): number =>
    shipments.filter(each => passesFilter(each, { ...filter, ...chip }, now))
      .length;
  return {
    draft: count({ status: 'draft' }),
    submitted: count({ status: 'submitted' }),
    closed: count({ status: 'closed' }),
    late: count({ stage: 'late' }),
    notStarted: count({ stage: 'notStarted' }),
    started: count({ stage: 'started' }),
    flagged: count({ flagged: 'true' }),
  };
}
