import { LIMITS } from '../limits';
import type { Shipment } from '../model/shipment';
import { charactersOf } from '../text';

/** "EX-2041", then "EX-2041 (2)". Counting the reference itself up would take the number of some other order. */
export function nextReference(
  reference: string,
  taken: readonly string[],
): string {
  const [, stem = reference, place = '1'] =
    /^(.+) \((\d{1,3})\)$/.exec(reference) ?? [];
  for (let count = Number(place) + 1; ; count++) {
    const ending = ` (${count})`;
    const room = LIMITS.referenceLength - ending.length;
    const next = charactersOf(stem).slice(0, room).join('').trimEnd() + ending;
    if (!taken.includes(next)) return next;
  }
}

/**
 * A draft of the same booking that nobody has begun, as a booking list leaves them. Someone who has not begun
 * this shipment either is preparing several, and gets none.
 */
export function waitingOnBooking(
  current: Shipment,
  shipments: readonly Shipment[],
): Shipment | undefined {
  if (current.photoCount === 0) return undefined;
  return shipments
    .filter(
      ({ bookingNo, masterId, status, photoCount }) =>
        bookingNo === current.bookingNo &&
        masterId === current.masterId &&
        status === 'draft' &&
        photoCount === 0,
    )
    .sort((a, b) =>
      a.reference.localeCompare(b.reference, 'en', { numeric: true }),
    )[0];
}
