// A webhook tells of each exception once, so this is what makes two exceptions the same.
import type { Damage } from '../model/damage';
import type { Mismatch } from '../model/expectation';
import type { Photo } from '../model/photo';
import type { Shipment } from '../model/shipment';
import { mismatchesOf } from './expectations';

interface OnPhoto {
  photoId: string;
  stepId: string;
}

/** As `shipment.exception` gives it: in codes and values, for a program. */
export type CodedException =
  | ({ type: 'mismatch' } & Mismatch)
  | ({ type: 'damage'; damage: Damage } & OnPhoto)
  | ({ type: 'failed_check'; tag: { id: string; label: string } } & OnPhoto);

export interface KeyedException {
  exception: CodedException;
  /** It is new to whoever has not been told of all of these. */
  keys: string[];
}

export type CheckedPhoto = Pick<
  Photo,
  'id' | 'stepId' | 'inPlaceOf' | 'damage'
> & { failedChecks: { id: string; label: string }[] };

/** A key for each wrong value, so that taking one of two wrong seals away is no news. */
function keyedMismatch(mismatch: Mismatch): KeyedException {
  const { kind, tag, expected, limit, found } = mismatch;
  return {
    exception: { type: 'mismatch', ...mismatch },
    keys: found.map(value =>
      JSON.stringify([kind, tag?.id, expected, limit?.side, value]),
    ),
  };
}

function exceptionsOfPhoto(photo: CheckedPhoto): KeyedException[] {
  const { id: photoId, stepId, damage } = photo;
  // A retake shows the same damage and the same failed checks.
  const firstId = photo.inPlaceOf?.id ?? photoId;
  const checks = photo.failedChecks.map((tag): KeyedException => ({
    exception: { type: 'failed_check', photoId, stepId, tag },
    keys: [JSON.stringify([firstId, tag.id])],
  }));
  if (!damage) return checks;
  const exception = { type: 'damage', photoId, stepId, damage } as const;
  return [{ exception, keys: [firstId] }, ...checks];
}

/** All that is wrong with a shipment, given at least its photos with damage or a failed check. */
export function keyedExceptionsOf(
  shipment: Shipment,
  photos: readonly CheckedPhoto[],
): KeyedException[] {
  return [
    ...mismatchesOf(shipment).map(keyedMismatch),
    ...photos.flatMap(exceptionsOfPhoto),
  ];
}

/** Judged from the shipment's row alone. It is false for an upload that brings no exception. */
export function mayHaveNewException(
  before: Shipment,
  after: Shipment,
): boolean {
  if (after.damageCount > before.damageCount) return true;
  if (after.failedCheckCount > before.failedCheckCount) return true;
  // One edit or retake can mend a check and fail another, which leaves the counts as they were.
  if (after.failedCheckCount > 0 && after.photoCount === before.photoCount)
    return true;
  const keysOf = (shipment: Shipment): string[] =>
    keyedExceptionsOf(shipment, []).flatMap(({ keys }) => keys);
  const known = new Set(keysOf(before));
  return keysOf(after).some(key => !known.has(key));
}
