import type { Mismatch } from '../model/expectation';
import type { PhotoTag } from '../model/photo';
import type { Shipment } from '../model/shipment';
import type { TagKind } from '../model/step';
import {
  NUMBER_FIELDS,
  NUMBER_KINDS,
  type NumberKind,
  type ShipmentNumbers,
  toNumberKey,
} from '../numbers';

/** A record that an earlier version of the app stored may lack all but the numbers. */
export type Expecting = ShipmentNumbers &
  Partial<Pick<Shipment, 'numbersFromTags' | 'foundNumbers' | 'tagMismatches'>>;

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
export function isSameNumber(a: string, b: string): boolean {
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

/** Where a shipment's valid tags contradict what was expected or each other, or are out of their range. */
export function mismatchesOf(shipment: Expecting): Mismatch[] {
  const ofNumbers = NUMBER_KINDS.flatMap(kind =>
    mismatchesOfKind(shipment, kind),
  );
  // A number that both the shipment and one of its tags expect is still one mistake.
  const isRepeat = ({ kind, expected }: Mismatch): boolean =>
    ofNumbers.some(
      own =>
        own.kind === kind && isSameNumber(own.expected ?? '', expected ?? ''),
    );
  const { tagMismatches = [] } = shipment;
  return [...ofNumbers, ...tagMismatches.filter(each => !isRepeat(each))];
}

export type JudgedTag = Pick<PhotoTag, 'tagItemId' | 'value' | 'quantity'>;

export function isPartOf(
  mismatch: Mismatch,
  kind: TagKind,
  tag: JudgedTag,
): boolean {
  if (mismatch.kind !== kind || !mismatch.found.includes(tag.value))
    return false;
  // The same text can stand for two amounts, as 28.310 does.
  const amount = mismatch.quantities?.found.amount;
  return (
    !mismatch.tag ||
    (mismatch.tag.id === tag.tagItemId &&
      (amount === undefined || amount === (tag.quantity?.amount ?? amount)))
  );
}

/** The first mismatch that a tag is part of. */
export function mismatchOfTag(
  mismatches: readonly Mismatch[],
  kind: TagKind,
  tag: JudgedTag,
): Mismatch | undefined {
  return mismatches.find(mismatch => isPartOf(mismatch, kind, tag));
}

/** For a shipment whose numbers or tags may have changed. */
export function withMismatchCount<Changed extends Expecting>(
  shipment: Changed,
): Changed & Pick<Shipment, 'mismatchCount'> {
  return { ...shipment, mismatchCount: mismatchesOf(shipment).length };
}
