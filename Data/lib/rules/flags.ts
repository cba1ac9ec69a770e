import { i18n } from '../language/i18n';
import { joinWithCommas, joinWithStops } from '../language/joining';
import type { DamageEdit } from '../model/damage';
import type { Mismatch } from '../model/expectation';
import type { Photo } from '../model/photo';
import type { Shipment } from '../model/shipment';
import type { TagItem } from '../model/step';
import { isNumberKind, NUMBER_LABELS } from '../numbers';
import { describeDamage } from './damage';
import { describeMismatch } from './expectation-wording';
import { isPartOf, type JudgedTag } from './expectations';
import { FIELD_LABELS } from './field-labels';
import { presentTag } from './tag-values';

// A flag marks what people call an exception: damage, a failed check or a mismatch, which a value out of range is too.
// A shipment is flagged if any of its photos is.

type Item = Pick<TagItem, 'kind' | 'label'>;
type Items = ReadonlyMap<string, Item>;
type Tagged = { tags: readonly JudgedTag[] };
/** A record that an earlier version of the app stored may lack the count of mismatches. */
type FlagCounts = Pick<Shipment, 'damageCount' | 'failedCheckCount'> &
  Partial<Pick<Shipment, 'mismatchCount'>>;

export function failedChecksOf(photo: Tagged, items: Items): Item[] {
  return photo.tags.flatMap(({ tagItemId, value }) => {
    const item = items.get(tagItemId);
    return item && presentTag(item, { value }).result === 'fail' ? item : [];
  });
}

export interface Flag {
  kind: 'mismatch' | 'damage' | 'failedCheck';
  /** The kind, in words. */
  title: string;
  /** What was expected and found, what was said of the damage, if anything, or the check's label. */
  detail: string;
  /** Tells apart the mismatches of two tags that have the same label. */
  tagItemId?: string;
}

export function mismatchFlag(mismatch: Mismatch): Flag {
  const { kind, tag } = mismatch;
  const label = tag?.label ?? (isNumberKind(kind) && NUMBER_LABELS[kind]());
  const words = describeMismatch(mismatch);
  return {
    kind: 'mismatch',
    title: i18n.t('Mismatch'),
    detail: joinWithStops([label, words]),
    ...(tag && { tagItemId: tag.id }),
  };
}

export function damageFlag(damage: DamageEdit): Flag {
  return {
    kind: 'damage',
    title: FIELD_LABELS.damaged(),
    detail: describeDamage(damage),
  };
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
      kind: 'failedCheck',
      title: i18n.t('Failed check'),
      detail: label,
    })),
  ];
  return photo.damage ? [damageFlag(photo.damage), ...ofTags] : ofTags;
}

export function countFlags({
  mismatchCount = 0,
  damageCount,
  failedCheckCount,
}: FlagCounts): number {
  return mismatchCount + damageCount + failedCheckCount;
}

export function isFlagged(shipment: FlagCounts): boolean {
  return countFlags(shipment) > 0;
}

/** "1 mismatch, 2 damage photos, 1 failed check", or nothing for a shipment without exceptions. */
export function describeFlags({
  mismatchCount = 0,
  damageCount,
  failedCheckCount,
}: FlagCounts): string {
  const counts = [
    mismatchCount > 0 &&
      i18n.t('{count, plural, one {# mismatch} other {# mismatches}}', {
        count: mismatchCount,
      }),
    damageCount > 0 &&
      i18n.t('{count, plural, one {# damage photo} other {# damage photos}}', {
        count: damageCount,
      }),
    failedCheckCount > 0 &&
      i18n.t('{count, plural, one {# failed check} other {# failed checks}}', {
        count: failedCheckCount,
      }),
  ];
  return joinWithCommas(counts.filter(count => count !== false));
}
