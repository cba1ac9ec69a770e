import { i18n, type Words } from './language/i18n';
import { withoutScannerPrefix } from './text';

/** The three numbers that identify a shipment, and the field that holds each. */
export const NUMBER_FIELDS = {
  container: 'containerNo',
  booking: 'bookingNo',
  seal: 'sealNo',
} as const;

export type NumberKind = keyof typeof NUMBER_FIELDS;
export type NumberField = (typeof NUMBER_FIELDS)[NumberKind];
export type ShipmentNumbers = Record<NumberField, string | null>;

export const NUMBER_KINDS = ['container', 'booking', 'seal'] as const;

export const NUMBER_LABELS: Record<NumberKind, Words> = {
  container: () => i18n.t('Container number'),
  booking: () => i18n.t('Booking number'),
  seal: () => i18n.t('Seal number'),
};

/** In characters, once normalised. */
export const NUMBER_LENGTHS = {
  container: { least: 11, most: 11 },
  booking: { least: 4, most: 20 },
  seal: { least: 4, most: 20 },
} as const;

export function isNumberKind(kind: string): kind is NumberKind {
  return NUMBER_KINDS.some(known => known === kind);
}

/** The kinds of tag whose values a shipment is known and found by. */
export const IDENTIFYING_KINDS = [...NUMBER_KINDS, 'plate'] as const;

export function isIdentifying(kind: string): boolean {
  return IDENTIFYING_KINDS.some(known => known === kind);
}

/**
 * Upper case, full-width forms folded, nothing invisible, and one kind of dash.
 * Removing a character can bring a letter and an accent together, so it normalises again at the end.
 */
function fold(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Cc}\p{Cf}]/gu, '')
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .normalize();
}

/** The form in which two numbers are the same whatever their dashes. */
export function toNumberKey(text: string): string {
  return fold(text).replaceAll('-', '').normalize();
}

/** The form in which a number is checked, compared and stored. */
export function normaliseNumber(kind: NumberKind, text: string): string {
  return withoutScannerPrefix(
    kind === 'container' ? toNumberKey(text) : fold(text),
  );
}

// A character's place in this string is its ISO 6346 value; the dots skip the multiples of 11.
const ISO_6346_VALUES = '0123456789A.BCDEFGHIJK.LMNOPQRSTU.VWXYZ';

/** The ISO 6346 check digit for the first ten characters of a normalised container number. */
export function containerCheckDigit(containerNo: string): number {
  let sum = 0;
  for (let place = 0; place < 10; place++) {
    sum += ISO_6346_VALUES.indexOf(containerNo.charAt(place)) * 2 ** place;
  }
  return (sum % 11) % 10;
}

function containerError(value: string): string | null {
  if (!/^[A-Z]{4}\d{7}$/.test(value))
    return i18n.t('Container number must be 4 letters followed by 7 digits');
  if (!/^...[UJZ]/.test(value))
    return i18n.t('Container number must have U, J or Z as its fourth letter');
  if (containerCheckDigit(value) !== Number(value.charAt(10)))
    return i18n.t('Container number check digit does not match');
  return null;
}

const NOT_IN_CONTAINER_NUMBER = /[^A-Z\d]/gu;

/** Why this is not a valid number of its kind, in the user's words, or null if it is one. */
export function numberError(kind: NumberKind, text: string): string | null {
  const value = normaliseNumber(kind, text);
  const [stray] = value.match(NOT_IN_CONTAINER_NUMBER) ?? [];
  if (kind === 'container' && stray)
    return i18n.t(
      'Container number may hold only A to Z and digits, not “{character}”',
      { character: stray },
    );
  if (kind === 'booking' && /[^A-Z\d]/.test(value))
    return i18n.t('Booking number may hold only letters and digits');
  if (kind === 'seal' && /[^A-Z\d-]/.test(value))
    return i18n.t('Seal number may hold only letters, digits and dashes');
  const { least, most } = NUMBER_LENGTHS[kind];
  if (value.length < least || value.length > most) {
    const label = NUMBER_LABELS[kind]();
    return least === most
      ? i18n.t('{label} must have {most} characters', { label, most })
      : i18n.t('{label} must have {least} to {most} characters', {
          label,
          least,
          most,
        });
  }
  return kind === 'container' ? containerError(value) : null;
}

/** Paperwork writes CSQU 305438/3 and HAM-100200. Gives the number without its stray characters, if they are all that is wrong. */
export function mendedNumber(kind: string, text: string): string | null {
  if (kind !== 'container' && kind !== 'booking') return null;
  const value = normaliseNumber(kind, text);
  // A booking has no check digit to show that a letter was lost.
  const strays = kind === 'container' ? NOT_IN_CONTAINER_NUMBER : /[-./_]/g;
  const mended = value.replace(strays, '');
  return mended === value || numberError(kind, mended) ? null : mended;
}

/** Groups a container number as it is painted on the door: CSQU 305438 3. Other text is left alone. */
export function groupContainerNumber(value: string): string {
  return value.replace(/^([A-Z]{4})(\d{6})(\d)$/, '$1 $2 $3');
}
