// Masters, customers and sites are all chosen by their names alone, and archived once they are no longer wanted.
import { fieldRefusal } from '../field-problem';
import { i18n } from '../language/i18n';
import { LIMITS } from '../limits';
import { type Problem, problem } from '../problems';
import { nameKey } from './worker-names';

export interface NamedChoice {
  id: string;
  name: string;
  archived: boolean;
}

const KINDS = {
  masters: {
    most: LIMITS.mastersInUse,
    tooMany: () =>
      i18n.t('At most {most} masters can be in use. Archive one first.', {
        most: LIMITS.mastersInUse,
      }),
    nameTaken: () => i18n.t('Another master has this name'),
  },
  customers: {
    most: LIMITS.customersInUse,
    tooMany: () =>
      i18n.t('At most {most} customers can be in use. Archive one first.', {
        most: LIMITS.customersInUse,
      }),
    nameTaken: () => i18n.t('Another customer has this name'),
  },
  sites: {
    most: LIMITS.sitesInUse,
    tooMany: () =>
      i18n.t('At most {most} sites can be in use. Archive one first.', {
        most: LIMITS.sitesInUse,
      }),
    nameTaken: () => i18n.t('Another site has this name'),
  },
};

const isSameName = (a: string, b: string): boolean =>
  a.toLowerCase() === b.toLowerCase();

/**
 * Whether an editor may give a step or a template this name. The API takes namesakes, so one that is stored with
 * another's name may keep it.
 */
export function isNameFree(
  name: string,
  stored: { id: string; name?: string },
  all: readonly { id: string; name: string }[],
): boolean {
  const key = nameKey(name);
  return (
    nameKey(stored.name ?? '') === key ||
    !all.some(other => other.id !== stored.id && nameKey(other.name) === key)
  );
}

/** Why one may not be added, or changed to this, given all of its kind; or null if it may. */
export function namedChoiceRefusal(
  kind: keyof typeof KINDS,
  { id, name, archived }: NamedChoice,
  all: readonly NamedChoice[],
): Problem | null {
  if (archived) return null;
  const { most, tooMany, nameTaken } = KINDS[kind];
  const others = all.filter(other => other.id !== id && !other.archived);
  if (others.length >= most)
    return problem('limit_reached', { detail: tooMany() });
  if (others.some(other => isSameName(other.name, name)))
    return fieldRefusal('name', nameTaken());
  return null;
}
