import { i18n } from '../language/i18n';
import type { Step, TagItem, TagKind } from '../model/step';
import { type Problem, problem } from '../problems';
import { type NamedChoice, namedChoiceRefusal } from './named-choices';
import { everyItemOf } from './shipment-steps';

/** Why a master may not be added, or changed to this, given all the organisation's masters; or null if it may. */
export function masterRefusal(
  master: NamedChoice,
  masters: readonly NamedChoice[],
): Problem | null {
  const isLast = masters.every(
    other => other.id === master.id || other.archived,
  );
  if (master.archived && isLast) return problem('last_master');
  return namedChoiceRefusal('masters', master, masters);
}

/** The items of a step to which an edit would give another kind. */
export function itemsChangingKind(
  step: Step,
  edited: readonly { id?: string; kind: TagKind }[],
): TagItem[] {
  return everyItemOf(step).filter(old =>
    edited.some(({ id, kind }) => id === old.id && kind !== old.kind),
  );
}

/** Given those of `itemsChangingKind` that hold values, why the edit is refused, or null if there are none. */
export function kindChangeRefusal(inUse: readonly TagItem[]): Problem | null {
  const [item] = inUse;
  if (!item) return null;
  return problem('item_in_use', {
    detail: i18n.t(
      '“{label}” holds values, so it cannot change its kind. Delete it and add a new tag.',
      { label: item.label },
    ),
  });
}
