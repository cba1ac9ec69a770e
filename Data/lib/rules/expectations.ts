import type { Correction, Mismatch } from '../model/expectation';
import type { Shipment, ShipmentEdit } from '../model/shipment';
import type { TagKind } from '../model/step';
import {
  NUMBER_FIELDS,
  NUMBER_KINDS,
  type NumberKind,
  type ShipmentNumbers,
  toNumberKey,
} from '../numbers';

/** A record that a device stored may lack all but the numbers. */
export type Expecting = ShipmentNumbers &
  Partial<Pick<Shipment, 'numbersFromTags' | 'foundNumbers'>>;

/** A typed or imported number is an expectation. One that a tag filled is not. */
export function expectedNumber(
  shipment: Expecting,
  kind: NumberKind,
): string | null {
  return shipment.numbersFromTags?.includes(kind)
    ? null
    : shipment[NUMBER_FIELDS[kind]];
}

/** A booking list and the seal itself often differ in a dash alone. */
function isSameNumber(a: string, b: string): boolean {
  return toNumberKey(a) === toNumberKey(b);
}

/** Whether a number is expected that no photo carries. */
export function isUnphotographed(
  shipment: Expecting,
  kind: NumberKind,
): boolean {
  const expected = expectedNumber(shipment, kind);
  return (
    expected !== null &&
    !shipment.foundNumbers?.[kind]?.some(value => isSameNumber(value, expected))
  );
}

export function mismatchesOfKind(
  shipment: Expecting,
  kind: NumberKind,
): Mismatch[] {
  const expected = expectedNumber(shipment, kind);
  const found = shipment.foundNumbers?.[kind] ?? [];
  const together = [{ kind, expected, found }];
  // A container can carry several seals, so the expected one need only be among them.
  if (kind === 'seal')
    return found.length > 0 && isUnphotographed(shipment, kind) ? together : [];
  // A shipment is one container, which may hold the goods of several bookings.
  if (expected === null)
    return kind === 'container' && found.length > 1 ? together : [];
  return found
    .filter(value => !isSameNumber(value, expected))
    .map(value => ({ kind, expected, found: [value] }));
}

/** Where a shipment's valid tags contradict what was expected, or each other. */
export function mismatchesOf(shipment: Expecting): Mismatch[] {
  return NUMBER_KINDS.flatMap(kind => mismatchesOfKind(shipment, kind));
}

/** The mismatch that a tag is part of. */
export function mismatchOfTag(
  mismatches: readonly Mismatch[],
  kind: TagKind,
  value: string,
): Mismatch | undefined {
  return mismatches.find(
    mismatch => mismatch.kind === kind && mismatch.found.includes(value),
  );
}

/** For a shipment whose numbers or tags may have changed. */
export function withMismatchCount<Changed extends Expecting>(
  shipment: Changed,
): Changed & Pick<Shipment, 'mismatchCount'> {
  return { ...shipment, mismatchCount: mismatchesOf(shipment).length };
}

/**
 * A shipment's corrections after a person's edit. Nothing ever removes one. `mismatched` are the numbers that their
 * device showed as mismatches, since the photo behind one may arrive after the edit, or never.
 */
export function correctionsAfter(
  shipment: Expecting & Partial<Pick<Shipment, 'corrections'>>,
  edit: ShipmentEdit,
  author: Pick<Correction, 'by' | 'at' | 'doneAt'>,
  mismatched: readonly NumberKind[] = [],
): Correction[] {
  const added = NUMBER_KINDS.flatMap(kind => {
    const isMismatch =
      mismatched.includes(kind) || mismatchesOfKind(shipment, kind).length > 0;
    const from = isMismatch && expectedNumber(shipment, kind);
    const to = edit[NUMBER_FIELDS[kind]];
    if (!from || to === undefined || isSameNumber(from, to ?? '')) return [];
    return { kind, from, to, ...author };
  });
  return [...(shipment.corrections ?? []), ...added];
}
