// What downloads are called.

import { toFileName } from '../text';
import { dayInZone, formatInZone } from '../time';

function stemOf(reference: string): string {
  return toFileName(reference) || 'Shipment';
}

interface NamedReport {
  id: string;
  reference: string;
  generatedAt: string;
  timeZone: string;
}

/**
 * "PO-4471 photo report 2027-01-31 14-05 Claim 7F3A.pdf". The end of its id tells apart two of one minute.
 * A link leaves out the template's name, which is private.
 */
export function reportFileName(
  { id, reference, generatedAt, timeZone }: NamedReport,
  templateName = '',
): string {
  // Cut so that a name in any script stays within the 255 bytes that file systems take.
  const parts = [
    stemOf(reference.slice(0, 40)),
    'photo report',
    formatInZone(generatedAt, timeZone, 'YYYY-MM-DD HH-mm'),
    toFileName(templateName.slice(0, 30)),
    id.slice(-4).toUpperCase(),
  ];
  return `${parts.filter(Boolean).join(' ')}.pdf`;
}

export function evidenceFileName(reference: string): string {
  return `${stemOf(reference)} evidence.zip`;
}

export function exportFileName(
  now: string,
  timeZone: string,
  format: 'csv' | 'xlsx' = 'csv',
): string {
  return `Shipments ${dayInZone(now, timeZone)}.${format}`;
}
