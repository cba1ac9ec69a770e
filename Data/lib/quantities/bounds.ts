// A number's minimum or maximum can be another tag, which may later be deleted or changed.
import { fieldRefusal } from '../field-problem';
import { i18n } from '../language/i18n';
import type { Bound } from '../model/quantity';
import type { Step, TagItem } from '../model/step';
import { type Problem } from '../problems';
import { indexItems } from '../rules/shipment-steps';
import { SIDES } from './range';
import { measureAlike } from './units';

type NumberItem = Omit<TagItem, 'order' | 'required'>;

/** The tag that a bound names, if it is no plain number. */
export function limitingTagId(
  bound: Bound | null | undefined,
): string | undefined {
  return typeof bound === 'number' ? undefined : bound?.tagItemId;
}

/** Whether `other` can be this item's minimum or maximum. */
export function canLimit(other: NumberItem, item: NumberItem): boolean {
  return (
    other.id !== item.id &&
    other.kind === 'number' &&
    measureAlike(other.unit, item.unit)
  );
}

interface HeldItem {
  item: TagItem;
  limitId: string;
}

/**
 * The minimums and maximums that this edit has pointed at another tag. Unchanged ones are not checked, or deleting a
 * tag would make every step that names it unsavable.
 */
export function newBounds(step: Step, before: Step | undefined): HeldItem[] {
  const old = indexItems(before ? [before] : []);
  return step.items.flatMap(item =>
    SIDES.flatMap(side => {
      const limitId = limitingTagId(item[side]);
      return limitId && limitId !== limitingTagId(old.get(item.id)?.[side])
        ? { item, limitId }
        : [];
    }),
  );
}

/** Why these bounds may not be set among their master's steps, or null if they may. */
export function boundRefusal(
  bounds: readonly HeldItem[],
  steps: readonly Step[],
): Problem | null {
  const others = steps.flatMap(({ items }) => items);
  const faulty = bounds.find(
    ({ item, limitId }) =>
      !others.some(other => other.id === limitId && canLimit(other, item)),
  );
  if (!faulty) return null;
  const detail = i18n.t(
    '“{label}” can only be held to another number tag of this master that measures the same thing',
    { label: faulty.item.label },
  );
  return fieldRefusal('items', detail);
}
