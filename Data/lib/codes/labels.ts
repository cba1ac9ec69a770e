// Takes apart the two standard kinds of shipping label: GS1 and ISO 15434.
import { parseBarcode, type ParsedElement } from 'gs1-barcode-parser-mod';

import type { ScannedCode } from './scanned-code';

const [GS, RS, EOT] = ['\x1d', '\x1e', '\x04'] as const;
const ISO_15434_HEADER = `[)>${RS}`;

function valueOf({ data, raw, unit, isoDate }: ParsedElement): string {
  if (typeof data === 'number') return `${data} ${unit}`.trim();
  // The parser makes up a date for day 00, and even for month 13.
  return isoDate.replace(/\D/g, '').endsWith(raw) ? isoDate : raw;
}

function gs1Values(text: string): string[] | null {
  try {
    return parseBarcode(text).parsedCodeItems.map(valueOf);
  } catch {
    return null;
  }
}

/** A record starts with two digits that name its format. */
function fieldsOfRecord(record: string): string[] {
  const [format = '', ...fields] = record.split(GS);
  // Free text follows its format with no separator.
  if (format.length > 2) return [format.slice(2), ...fields];
  if (format === '05')
    return fields.flatMap(field => gs1Values(field) ?? field);
  // Transport data starts with the two digits of its version.
  if (format === '01') return fields.join(GS).slice(2).split(GS);
  return fields;
}

/** A pallet's number behind its identifier 00, and with a check digit that matches. */
function isSscc(text: string): boolean {
  const sum = Array.from(text, Number).reduce(
    (total, digit, place) => total + digit * (place % 2 === 0 ? 3 : 1),
    0,
  );
  return /^00\d{18}$/.test(text) && sum % 10 === 0;
}

/** The values of a code that is certainly such a label, or else null. */
export function valuesOfLabel({ text, gs1 }: ScannedCode): string[] | null {
  if (text.startsWith(ISO_15434_HEADER)) {
    const [records = ''] = text.slice(ISO_15434_HEADER.length).split(EOT);
    return records.split(RS).flatMap(fieldsOfRecord);
  }
  return gs1 || isSscc(text) ? gs1Values(text) : null;
}

/**
 * As `valuesOfLabel`, for a code that only looks like a GS1 label. Printers leave FNC1 out, and readers do not always
 * report it.
 */
export function valuesOfLikelyLabel({ text }: ScannedCode): string[] | null {
  return /^(0[012]\d{14}|\(\d{2,4}\))/.test(text) ? gs1Values(text) : null;
}
