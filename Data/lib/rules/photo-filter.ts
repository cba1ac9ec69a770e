import type { ParsedInput } from '../api/endpoints';
import type { Photo } from '../model/photo';
import type { TagItem } from '../model/step';
import { NUMBER_FIELDS, type ShipmentNumbers, toSearchKey } from '../numbers';
import { dayInZone } from '../time';
import { flagsOf } from './flags';
import { findInPrint } from './printed-text';

export type PhotoFilter = Omit<ParsedInput<'listPhotos'>, 'limit' | 'cursor'>;

const EXACT = ['shipmentId', 'stepId', 'takenBy'] as const;

function isTaggedWith(
  query: string,
  { tags }: Pick<Photo, 'tags'>,
  shipment: ShipmentNumbers | undefined,
): boolean {
  const wanted = toSearchKey(query);
  if (!wanted) return true;
  return [
    ...Object.values(NUMBER_FIELDS).map(field => shipment?.[field] ?? ''),
    ...tags.map(tag => tag.value),
  ].some(value => toSearchKey(value).includes(wanted));
}

/** Whether a photo belongs in a filtered list. A shipment's number finds all its photos, tagged or not. */
export function photoMatches(
  photo: Pick<
    Photo,
    (typeof EXACT)[number] | 'takenAt' | 'tags' | 'damage' | 'ocrText'
  >,
  shipment: ShipmentNumbers | undefined,
  filter: PhotoFilter,
  timeZone: string,
  items: ReadonlyMap<string, TagItem>,
): boolean {
  if (filter.flagged && flagsOf(photo, items).length === 0) return false;
  if (EXACT.some(field => filter[field] && filter[field] !== photo[field]))
    return false;

  if (filter.from || filter.to) {
    const day = dayInZone(photo.takenAt, timeZone);
    const { from = day, to = day } = filter;
    if (day < from || day > to) return false;
  }

  const { tag = '', q = '' } = filter;
  return (
    isTaggedWith(tag, photo, shipment) &&
    (isTaggedWith(q, photo, shipment) || !!findInPrint(photo.ocrText ?? '', q))
  );
}
