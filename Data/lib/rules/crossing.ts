// Two people's changes cross when one is made without having seen the other. A sender says in `was` what it last saw.
import { i18n } from '../language/i18n';
import type { DamageEdit } from '../model/damage';
import type { Photo, SeenPhoto, TagEdit } from '../model/photo';
import type { TagItem } from '../model/step';
import { type Conflict, type Problem, problem, PROBLEMS } from '../problems';
import { statedValue } from '../quantities/understand';
import { withoutScannerPrefix } from '../text';
import { damageValues, storedDamageValues } from './damage';
import { normaliseTagValue, UNKNOWN_ITEM } from './tag-values';

/** By the name of a field or the id of a tag item. Null is no value; `damage` holds the note, which may be empty. */
export type FieldValues = Partial<Record<string, string | null>>;

type Tags = readonly Pick<TagEdit, 'tagItemId' | 'value' | 'quantity'>[];

export function tagValues(tags: Tags): FieldValues {
  return Object.fromEntries(
    tags.map(tag => [tag.tagItemId, statedValue(tag) || null]),
  );
}

/** All that people can change of a photo. */
export function photoValues(photo: SeenPhoto): FieldValues {
  return {
    shipmentId: photo.shipmentId,
    stepId: photo.stepId,
    ...storedDamageValues(photo.damage),
    drawing: photo.drawing ?? null,
    ...tagValues(photo.tags),
  };
}

export type Crossing = Omit<Conflict, 'byName'>;

/**
 * The fields that a colleague has changed meanwhile: they hold neither what the sender saw (`was`) nor what it wants. A
 * field without a `was` is never among them.
 */
export function crossedFields<Field extends string>(
  stored: Partial<Record<NoInfer<Field>, string | null>>,
  was: Partial<Record<NoInfer<Field>, string | null>> | undefined,
  wanted: Partial<Record<Field, string | null>>,
): Crossing[] {
  return (Object.keys(wanted) as Field[]).flatMap(field => {
    const value = stored[field] ?? null;
    const expected = [was?.[field], wanted[field]];
    // An old value may still have the scanner's prefix that `was` has lost on its way in.
    const spellings = [value, value && withoutScannerPrefix(value)];
    return expected.some(each => each === undefined || spellings.includes(each))
      ? []
      : { field, stored: value };
  });
}

export function crossedTags(
  photo: Pick<Photo, 'tags'>,
  edits: readonly TagEdit[],
  items: readonly TagItem[],
): Crossing[] {
  return edits.flatMap(edit => {
    const { tagItemId: field, was } = edit;
    if (was === undefined) return [];
    const item = items.find(({ id }) => id === field) ?? UNKNOWN_ITEM;
    const held = photo.tags.find(tag => tag.tagItemId === field) ?? {
      value: '',
    };
    const normalise = (text: string): string => normaliseTagValue(item, text);
    // A sender that knows of no quantities names a number by its text alone.
    const spellings = [held.value, statedValue(held)].map(normalise);
    return [was, statedValue(edit)].some(text =>
      spellings.includes(normalise(text)),
    )
      ? []
      : { field, stored: statedValue(held) || null };
  });
}

export function crossedDamage(
  photo: Pick<Photo, 'damage'>,
  was: DamageEdit | null | undefined,
  wanted: DamageEdit | null,
): Crossing[] {
  if (was === undefined) return [];
  const stored = storedDamageValues(photo.damage);
  // A sender that saw no mark, and sets only a note, may know nothing of the other parts.
  const onlyNote =
    wanted && wanted.type === undefined && wanted.count === undefined;
  const seen = !was && onlyNote ? { damage: null } : damageValues(was);
  const crosses = crossedFields(stored, seen, damageValues(wanted)).length > 0;
  // To send its mark again, the sender must give the whole stored mark as `was`. So the refusal names every part that
  // has changed.
  return crosses ? crossedFields(stored, seen, seen) : [];
}

export function crossedDrawing(
  photo: Pick<Photo, 'drawing'>,
  was: string | null | undefined,
  drawing: string | null,
): Crossing[] {
  return crossedFields(photo, { drawing: was }, { drawing });
}

/**
 * The values that a deletion would erase although its sender has not seen them. A field that `was` leaves out was seen
 * as empty, except that the note is enough to show that a damage mark was seen.
 */
export function crossedByDeletion(
  photo: SeenPhoto,
  was: FieldValues | undefined,
): Crossing[] {
  if (!was) return [];
  const values = photoValues(photo);
  const { damageType, damageCount } = values;
  const seen: FieldValues = { damageType, damageCount, ...was };
  const seenAsTyped = (field: string): boolean =>
    photo.tags.some(tag => tag.tagItemId === field && tag.value === was[field]);
  return Object.entries(values).flatMap(([field, stored = null]) =>
    stored === null || stored === seen[field] || seenAsTyped(field)
      ? []
      : { field, stored },
  );
}

/** The refusal of a change that crossed others, or null if it crossed none. */
export function crossingRefusal(conflicts: Conflict[]): Problem | null {
  const [first] = conflicts;
  if (!first) return null;
  const blame = ({ byName }: Conflict): string =>
    byName === null
      ? PROBLEMS.changed_meanwhile.message()
      : i18n.t('{name} has changed this meanwhile', { name: byName });
  return problem('changed_meanwhile', {
    detail: blame(first),
    fields: Object.fromEntries(
      conflicts.map(each => [each.field, blame(each)]),
    ),
    conflicts,
  });
}
