// What downloads are called, and how large they are.

import { i18n } from '../language/i18n';
import { toFileName } from '../text';
import { dayInZone, formatInZone } from '../time';

function stemOf(reference: string): string {
  return (
    toFileName(reference) ||
    i18n.t({ id: 'Shipment [the name of a file]', message: 'Shipment' })
  );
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
  const kind = i18n.t({
    id: 'photo report [in the name of a file]',
    message: 'photo report',
  });
  // Cut so that a name in any script stays within the 255 bytes that file systems take.
  const parts = [
    stemOf(reference.slice(0, 40)),
    kind,
    formatInZone(generatedAt, timeZone, 'fileMoment'),
    toFileName(templateName.slice(0, Math.min(30, 42 - kind.length))),
    id.slice(-4).toUpperCase(),
  ];
  return `${parts.filter(Boolean).join(' ')}.pdf`;
}

export function evidenceFileName(reference: string): string {
  return `${i18n.t({ id: '{reference} evidence [the name of a file]', message: '{reference} evidence' }, { reference: stemOf(reference) })}.zip`;
}

export function exportFileName(
  now: string,
  timeZone: string,
  format: 'csv' | 'xlsx' = 'csv',
): string {
  return `${i18n.t({ id: 'Shipments {day} [the name of a file]', message: 'Shipments {day}' }, { day: dayInZone(now, timeZone) })}.${format}`;
}

/** In the decimal units that mail services and stores use for their limits and prices. */
export function describeSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1000);
  if (kilobytes < 1000) return i18n.t('{size} kB', { size: kilobytes });
  const inUnitsOf = (unit: number): string =>
    i18n.number(kilobytes / unit, {
      minimumFractionDigits: 1,
      maximumFractionDigits: 1,
    });
  if (kilobytes < 1e6) return i18n.t('{size} MB', { size: inUnitsOf(1e3) });
  return kilobytes < 1e9
    ? i18n.t('{size} GB', { size: inUnitsOf(1e6) })
    : i18n.t('{size} TB', { size: inUnitsOf(1e9) });
}

/** "3 pages · 1.2 MB" */
export function describeFile({
  pageCount,
  sizeBytes,
}: Record<'pageCount' | 'sizeBytes', number>): string {
  const pages = i18n.t('{count, plural, one {# page} other {# pages}}', {
    count: pageCount,
  });
  return `${pages} · ${describeSize(sizeBytes)}`;
}
