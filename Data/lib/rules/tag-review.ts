import { i18n } from '../language/i18n';
import type { PhotoTag, RejectedTag, TagEdit } from '../model/photo';
import type { Step, TagItem } from '../model/step';
import { isNumberKind, toNumberKey } from '../numbers';
import { type Problem, problem, PROBLEMS } from '../problems';
import { meaningsOf } from '../quantities/understand';
import { everyItemOf } from './shipment-steps';
import {
  normaliseTagValue,
  tagStorageError,
  tagValueError,
  typedTag,
  UNKNOWN_ITEM,
} from './tag-values';

type PlacedValue = Pick<PhotoTag, 'photoId' | 'tagItemId' | 'value'>;

/**
 * Whether another photo of the shipment already has this container, booking or seal number on the same item. A seal's
 * dashes do not count, unless the photo holds that value already: such a pair may have been stored.
 */
function isDuplicateTag(
  item: Pick<TagItem, 'id' | 'kind'>,
  value: string,
  photo: { id: string; tags: readonly PlacedValue[] },
  shipmentTags: readonly PlacedValue[],
): boolean {
  if (!isNumberKind(item.kind)) return false;
  const isHeld = photo.tags.some(
    tag => tag.tagItemId === item.id && tag.value === value,
  );
  const keyOf = (text: string): string =>
    item.kind === 'seal' && !isHeld ? toNumberKey(text) : text;
  return shipmentTags.some(
    tag =>
      tag.tagItemId === item.id &&
      tag.photoId !== photo.id &&
      keyOf(tag.value) === keyOf(value),
  );
}

/**
 * The items that may hold a value on this photo: those of its step, archived ones included because an
 * offline phone may not know yet, and any that it brought along from another step.
 */
export function taggableItems(
  photo: { stepId: string; tags: readonly Pick<PhotoTag, 'tagItemId'>[] },
  steps: readonly Step[],
): TagItem[] {
  const held = new Set(photo.tags.map(tag => tag.tagItemId));
  return steps.flatMap(step =>
    everyItemOf(step).filter(
      item => step.id === photo.stepId || held.has(item.id),
    ),
  );
}

type Judged = Pick<PhotoTag, 'value' | 'quantity' | 'valid'>;

/** Null if the edit names a quantity that its value cannot mean. */
function judge(
  item: TagItem,
  value: string,
  { quantity: meant, offered }: TagEdit,
  held: PhotoTag | undefined,
): Judged | null {
  if (item.kind === 'number' && meant) {
    // In the unit that its author saw, which an admin may have changed while the edit waited on a phone.
    const quantity = meaningsOf(value, meant.unit).find(
      ({ amount }) => amount === meant.amount,
    );
    return quantity ? { value, quantity, valid: true } : null;
  }
  // Likewise an admin may have renamed or removed the option.
  if (item.kind === 'choice' && offered) return { value, valid: true };
  // A program that sends back all that it has read must not give an old number a new meaning,
  // nor spoil an answer whose option has since been removed.
  if (held?.valid && held.value === value) return held;
  return {
    ...typedTag(item, value),
    valid: tagValueError(item, value) === null,
  };
}

export interface TagReview {
  /** All of the photo's tags once the acceptable edits are made, in master order. */
  tags: PhotoTag[];
  rejected: RejectedTag[];
}

/** Applies edits to a photo's tags. Each edit stands or falls alone. */
export function reviewTags(
  photo: { id: string; tags: readonly PhotoTag[] },
  edits: readonly TagEdit[],
  items: readonly TagItem[],
  shipmentTags: readonly PlacedValue[],
): TagReview {
  const tags = new Map(photo.tags.map(tag => [tag.tagItemId, tag]));
  const rejected: RejectedTag[] = [];

  for (const edit of edits) {
    const { tagItemId, value: text, source } = edit;
    const reject = (code: RejectedTag['code'], reason: string): void => {
      rejected.push({ tagItemId, value: text, code, reason });
    };
    const item = items.find(candidate => candidate.id === tagItemId);
    const value = normaliseTagValue(item ?? UNKNOWN_ITEM, text);
    const storageError = item && tagStorageError(item, value);

    if (value === '') tags.delete(tagItemId);
    else if (!item)
      reject('invalid', i18n.t("This tag does not belong to the photo's step"));
    else if (storageError) reject('invalid', storageError);
    else if (isDuplicateTag(item, value, photo, shipmentTags))
      reject('duplicate_tag', PROBLEMS.duplicate_tag.message());
    else {
      const judged = judge(item, value, edit, tags.get(tagItemId));
      if (judged)
        tags.set(tagItemId, {
          photoId: photo.id,
          tagItemId,
          ...judged,
          source,
        });
      else reject('invalid', i18n.t('The value cannot mean this quantity'));
    }
  }

  const place = (tag: PhotoTag): number =>
    items.findIndex(item => item.id === tag.tagItemId);
  return {
    tags: [...tags.values()].sort((a, b) => place(a) - place(b)),
    rejected,
  };
}

/** The refusal of an edit that had rejected tags. It names each, so that the sender can send the others again. */
export function tagRefusal(rejected: readonly RejectedTag[]): Problem | null {
  const [first] = rejected;
  if (!first) return null;
  const fields = Object.fromEntries(
    rejected.map(tag => [tag.tagItemId, tag.reason]),
  );
  return problem(first.code, { detail: first.reason, fields });
}
