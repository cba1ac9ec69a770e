import type { DamageEdit } from '../model/damage';
import type { Mismatch } from '../model/expectation';
import type { Photo } from '../model/photo';
import type { Shipment } from '../model/shipment';
import type { TagItem } from '../model/step';
import { isNumberKind, NUMBER_LABELS } from '../numbers';
import { countOf } from '../text';
import { describeDamage } from './damage';
import { describeMismatch } from './expectation-wording';
import { isPartOf, type JudgedTag } from './expectations';
import { presentTag } from './tag-values';

// A flag marks what people call an exception: damage, a failed check or a mismatch, which a value out of range is too.
// A shipment is flagged if any of its photos is.

type Item = Pick<TagItem, 'kind' | 'label'>;
type Items = ReadonlyMap<string, Item>;
type Tagged = { tags: readonly JudgedTag[] };
/** A record that a device stored may lack the count of mismatches. */
type FlagCounts = Pick<Shipment, 'damageCount' | 'failedCheckCount'> &
  Partial<Pick<Shipment, 'mismatchCount'>>;

export function failedChecksOf(photo: Tagged, items: Items): Item[] {
  return photo.tags.flatMap(({ tagItemId, value }) => {
    const item = items.get(tagItemId);
    return item && presentTag(item, { value }).result === 'fail' ? item : [];
  });
}

export interface Flag {
  title: 'Mismatch' | 'Damage' | 'Failed check';
  /** What was expected and found, what was said of the damage, if anything, or the check's label. */
  detail: string;
  /** Tells apart the mismatches of two tags that have the same label. */
  tagItemId?: string;
}

export function mismatchFlag(mismatch: Mismatch): Flag {
  const { kind, tag } = mismatch;
  const label = tag?.label ?? (isNumberKind(kind) && NUMBER_LABELS[kind]);
  const words = describeMismatch(mismatch);
  return {
    title: 'Mismatch',
    detail: label ? `${label}. ${words}` : words,
    ...(tag && { tagItemId: tag.id }),
  };
}

export function damageFlag(damage: DamageEdit): Flag {
  return { title: 'Damage', detail: describeDamage(damage) };
}

/** What a photo is flagged for, damage first. The mismatches are its shipment's. */
export function flagsOf(
  photo: Pick<Photo, 'damage'> & Tagged,
  items: Items,
  mismatches: readonly Mismatch[],
): Flag[] {
  const held = photo.tags.flatMap(tag => {
    const kind = items.get(tag.tagItemId)?.kind;
    return kind ? mismatches.filter(each => isPartOf(each, kind, tag)) : [];
  });
  const ofTags = [
    ...[...new Set(held)].map(mismatchFlag),
    ...failedChecksOf(photo, items).map(({ label }): Flag => ({
      title: 'Failed check',
      detail: label,
    })),
  ];
  return photo.damage ? [damageFlag(photo.damage), ...ofTags] : ofTags;
}

/** "Failed check: Floor", or just "Damage" where there is no note. */
export function describeFlag({
  title,
  detail,
}: Record<'title' | 'detail', string>): string {
  return detail ? `${title}: ${detail}` : title;
}

function countsOf(shipment: FlagCounts): Parameters<typeof countOf>[] {
  return [
    [shipment.mismatchCount ?? 0, 'mismatch', 'mismatches'],
    [shipment.damageCount, 'damage photo'],
    [shipment.failedCheckCount, 'failed check'],
  ];
}

export function countFlags(shipment: FlagCounts): number {
  return countsOf(shipment).reduce((sum, [count = 0]) => sum + count, 0);
}

export function isFlagged(shipment: FlagCounts): boolean {
  return countFlags(shipment) > 0;
}

/** "1 mismatch, 2 damage photos, 1 failed check", or nothing for a shipment without exceptions. */
export function describeFlags(shipment: FlagCounts): string {
  return countsOf(shipment)
    .filter(([count]) => count > 0)
    .map(counted => countOf(...counted))
    .join(', ');
}
