import { toFileName } from '../text';

/** Where a shipment's ZIP is served, as a path from the origin. */
export function evidenceUrl(shipmentId: string): string {
  return `/api/shipments/${shipmentId}/export`;
}

export function evidenceFileName(reference: string): string {
  return `${toFileName(reference) || 'Shipment'} evidence.zip`;
}
