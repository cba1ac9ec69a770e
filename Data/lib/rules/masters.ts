import { LIMITS } from '../limits';
import type { Master } from '../model/master';
import type { Step, TagItem, TagKind } from '../model/step';
import { type Problem, problem } from '../problems';
import { everyItemOf } from './shipment-steps';

type MasterState = Pick<Master, 'id' | 'name' | 'archived'>;

/** Why a master may not be added, or changed to this, given all the organisation's masters; or null if it may. */
export function masterRefusal(
  { id, name, archived }: MasterState,
  masters: readonly MasterState[],
): Problem | null {
  const others = masters.filter(other => other.id !== id && !other.archived);
  if (archived) return others.length > 0 ? null : problem('last_master');
  if (others.length >= LIMITS.mastersInUse) {
    return problem('limit_reached', {
      detail: `At most ${LIMITS.mastersInUse} masters can be in use. Archive one first.`,
    });
  }
  // Operators choose by name alone.
  if (others.some(other => other.name.toLowerCase() === name.toLowerCase())) {
    const detail = 'Another master has this name';
    return problem('invalid', { detail, fields: { name: detail } });
  }
  return null;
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
    detail: `“${item.label}” holds values, so it cannot change its kind. Delete it and add a new tag.`,
  });
}
