// What downloads are called.

import { toFileName } from '../text';
import { dayInZone } from '../time';

function stemOf(reference: string): string {
  return toFileName(reference) || 'Shipment';
}

/** "PO-4471 photo report 2027-01-31.pdf" */
export function reportFileName(
  reference: string,
  generatedAt: string,
  timeZone: string,
): string {
  return `${stemOf(reference)} photo report ${dayInZone(generatedAt, timeZone)}.pdf`;
}

export function evidenceFileName(reference: string): string {
  return `${stemOf(reference)} evidence.zip`;
}

export function exportFileName(now: string, timeZone: string): string {
  return `Shipments ${dayInZone(now, timeZone)}.csv`;
}
