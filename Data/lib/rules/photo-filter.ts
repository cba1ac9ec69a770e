import type { ParsedInput } from '../api/endpoints';
import type { Photo } from '../model/photo';
import type { Shipment } from '../model/shipment';
import type { TagItem } from '../model/step';
import { isFoundIn } from '../search';
import { dayInZone } from '../time';
import { type Expecting, mismatchesOf } from './expectations';
import { flagsOf } from './flags';
import { findInPrint } from './printed-text';
import { everyNumberOf, type SearchableShipment } from './shipment-numbers';
import { plainTagValue } from './tag-values';

export type PhotoFilter = Omit<ParsedInput<'listPhotos'>, 'limit' | 'cursor'>;

const EXACT = ['shipmentId', 'stepId', 'takenBy'] as const;
const FILING = ['customerId', 'siteId'] as const;
type Filed = Partial<Pick<Shipment, (typeof FILING)[number]>>;

/** Whether a photo belongs in a filtered list. Any number of a shipment finds all its photos, and so does its reference in `q`. */
export function photoMatches(
  photo: Pick<
    Photo,
    (typeof EXACT)[number] | 'takenAt' | 'tags' | 'damage' | 'ocrText'
  >,
  shipment: (SearchableShipment & Expecting & Filed) | undefined,
  filter: PhotoFilter,
  timeZone: string,
  items: ReadonlyMap<string, TagItem>,
): boolean {
  if (
    filter.flagged &&
    flagsOf(photo, items, shipment ? mismatchesOf(shipment) : []).length === 0
  )
    return false;
  if (EXACT.some(field => filter[field] && filter[field] !== photo[field]))
    return false;
  if (
    FILING.some(field => filter[field] && filter[field] !== shipment?.[field])
  )
    return false;

  if (filter.from || filter.to) {
    const day = dayInZone(photo.takenAt, timeZone);
    const { from = day, to = day } = filter;
    if (day < from || day > to) return false;
  }

  const { tag = '', q = '' } = filter;
  const values = [
    ...photo.tags.map(({ tagItemId, value }) =>
      plainTagValue(items.get(tagItemId)?.kind ?? 'text', value),
    ),
    ...(shipment ? everyNumberOf(shipment) : []),
  ];
  return (
    isFoundIn(values, tag) &&
    (isFoundIn([shipment?.reference ?? null, ...values], q) ||
      !!findInPrint(photo.ocrText ?? '', q))
  );
}
