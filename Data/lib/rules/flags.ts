import type { Photo, PhotoTag } from '../model/photo';
import type { PhotoSummary } from '../model/shipment';
import type { TagItem, TagKind } from '../model/step';
import { countOf } from '../text';

// A photo is flagged if it shows damage or holds a failed check, and a shipment if any of its photos is.

type Item = Pick<TagItem, 'kind' | 'label'>;
type Items = ReadonlyMap<string, Item>;
type Tagged = { tags: readonly Pick<PhotoTag, 'tagItemId' | 'value'>[] };
type FlagCounts = Pick<PhotoSummary, 'damageCount' | 'failedCheckCount'>;

export function isFailedCheck(kind: TagKind, value: string): boolean {
  return kind === 'check' && value === 'fail';
}

export function failedChecksOf(photo: Tagged, items: Items): Item[] {
  return photo.tags.flatMap(({ tagItemId, value }) => {
    const item = items.get(tagItemId);
    return item && isFailedCheck(item.kind, value) ? item : [];
  });
}

export interface Flag {
  title: 'Damage' | 'Failed check';
  /** The damage note, which may be empty, or the check's label. */
  detail: string;
}

/** What a photo is flagged for, damage first. */
export function flagsOf(
  photo: Pick<Photo, 'damage'> & Tagged,
  items: Items,
): Flag[] {
  const failed = failedChecksOf(photo, items).map(({ label }): Flag => ({
    title: 'Failed check',
    detail: label,
  }));
  return photo.damage
    ? [{ title: 'Damage', detail: photo.damage.note }, ...failed]
    : failed;
}

/** "Failed check: Floor", or just "Damage" where there is no note. */
export function describeFlag({ title, detail }: Flag): string {
  return detail ? `${title}: ${detail}` : title;
}

export function isFlagged(shipment: FlagCounts): boolean {
  return shipment.damageCount + shipment.failedCheckCount > 0;
}

/** "2 damage photos, 1 failed check", or nothing for a shipment with neither. */
export function describeFlags(shipment: FlagCounts): string {
  const counted = (count: number, noun: string): string[] =>
    count > 0 ? [countOf(count, noun)] : [];
  return [
    ...counted(shipment.damageCount, 'damage photo'),
    ...counted(shipment.failedCheckCount, 'failed check'),
  ].join(', ');
}
