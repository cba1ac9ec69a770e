import { numberError } from '@stowshot/data';

/** A word that could be a reference number, and where it stands in its text. */
interface Serial {
  value: string;
  start: number;
  end: number;
}

const anyOf = (...patterns: RegExp[]): string =>
  patterns.map(({ source }) => source).join('|');

/** Figures that are never a reference number. */
const OTHER_FIGURES = new RegExp(
  anyOf(
    /\b(19|20)\d\d[-/.][01]?\d[-/.][0-3]?\d(?!\d{3})/,
    /\b[0-3]?\d[-/.][0-3]?\d[-/.](20)?\d\d(?!\d{3})/,
    /\b([0-3]?\d[- ]?)?(JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)[A-Z]*[- ,.]*(\d\d?, ?)?(20)?\d\d\b/,
    /\b\d\d?:\d\d(:\d\d)?/,
    /\b\d[\d.,]* ?(KGS?|LBS?|CBM|CU\.? ?(M|FT)|M3|MM|CM|PCS|CTNS?|PKGS?|CARTONS|PALLETS)\b/,
    /\b\d{1,3}([.,]\d{3})+\b|\b\d+[.,]\d\d?\b/,
    /\+\d[\d ()-]{6,}/,
    /\b(\d\d? ?X ?)?(20|40|45) ?(FT|GP|DC|DV|HC|HQ|RF|RH|OT|DRY)\b|\b[24L][025][GRUPT]\d\b/,
    /\b([I1]S[O0][ /]?(PAS)? ?)?17712(:\d+)?\b/,
  ),
  'g',
);

/** Short words that stand before a number without being part of it. */
const NOT_A_PREFIX =
  /(?:NO|NR|IS|AND|OR|OF|TO|FOR|ON|AT|IN|WITH|UNDER|REF|SEAL|TEL|FAX|PO|LOT)\b/;

/** An optional prefix set apart by a space, a word with a digit, and digits printed in short groups. */
const SERIAL = new RegExp(
  String.raw`\b(?:(?!${NOT_A_PREFIX.source})[A-Z]{1,5}(?:-[A-Z]{1,3})?(?: ?- ?| )(?=\d))?` +
    String.raw`(?:[A-Z]+-)*[A-Z]*\d[A-Z\d]*(?:-[A-Z\d]+)*(?:(?<!\d{6}) \d{2,5}\b)*`,
  'g',
);

export function findSerials(text: string): Serial[] {
  const rest = text.replace(OTHER_FIGURES, figure => '~'.repeat(figure.length));
  return [...rest.matchAll(SERIAL)]
    .map(({ 0: printed, index }) => ({
      value: printed.replaceAll(' ', ''),
      start: index,
      end: index + printed.length,
    }))
    .filter(({ value }) => /\d.*\d/.test(value) && !numberError('seal', value))
    .map(serial => ({ ...serial, value: settleTwins(serial.value) }));
}

/** Many typefaces draw O and 0, or I and 1, alike. Their neighbours tell which is meant. */
function settleTwins(value: string): string {
  return value
    .replace(/(?<=\d)O+(?=\d|$)/g, twins => '0'.repeat(twins.length))
    .replace(/(?<=\d)I(?=\d)/g, '1')
    .replace(/(?<=^[A-Z]*)0{1,2}(?=[A-Z]{2})|(?<=^[A-Z]+)0(?=[A-Z])/g, twins =>
      'O'.repeat(twins.length),
    );
}

export function looksLikeContainer({ value }: Pick<Serial, 'value'>): boolean {
  return /^[A-Z]{3}U-?\d{6}-?\d?$/.test(value);
}
