import { v7 as newId } from 'uuid';

import type { Problem } from '@stowshot/data';

import type { Change, Entry } from '../operation/entry';
import { operationOf } from './operationOf';

const fieldsOf = (change: Change): string[] =>
  Object.keys(operationOf(change).sets(change));

const sameRecord = (a: Change, b: Change): boolean =>
  (a.photoId ?? a.shipmentId) === (b.photoId ?? b.shipmentId);

/**
 * A refused entry without the values that later changes supersede, or null if none is left.
 * Otherwise "Try again" would bring an old value back.
 */
export function remainderOf(
  refused: Entry,
  later: readonly Change[],
): Entry | null {
  const operation = operationOf(refused);
  const rivals = later
    .filter(change => sameRecord(change, refused))
    // Only the very next change can supersede a move. A later one may depend on it, as a tag depends on its step.
    .slice(0, operation.brings ? 1 : undefined);
  if (operation.narrow && rivals.some(change => operationOf(change).erases))
    return null;
  const fields = fieldsOf(refused);
  const left = fields.filter(
    field =>
      !rivals.some(
        change =>
          operationOf(change).erases || fieldsOf(change).includes(field),
      ),
  );
  if (left.length === fields.length) return refused;
  if (left.length === 0) return null;
  return operation.narrow?.(refused, left) ?? refused;
}

/** Puts an entry back in line. If it crossed a colleague's change, its author has now seen that one. */
export function insisting({ refusal, ...entry }: Entry): Entry {
  if (!refusal?.conflicts) return entry;
  const seen = refusal.conflicts.map(
    ({ field, stored }) => [field, stored] as const,
  );
  return { ...entry, was: { ...entry.was, ...Object.fromEntries(seen) } };
}

/** Each value at fault becomes an entry of its own, to be decided alone. The others stay in line. */
function split(entry: Entry, refusal: Problem): Entry[] {
  const operation = operationOf(entry);
  const fields = fieldsOf(entry);
  const atFault = fields.filter(field => refusal.fields?.[field]);
  if (!operation.narrow || atFault.length === 0) return [{ ...entry, refusal }];

  const part = (own: string[]): Entry => ({
    ...entry,
    ...operation.narrow?.(entry, own),
    id: newId(),
  });
  const others = fields.filter(field => !atFault.includes(field));
  const refused = atFault.map(field => ({
    ...part([field]),
    refusal: {
      ...refusal,
      detail: refusal.fields?.[field] ?? refusal.detail,
      // The device's own `fault` describes the whole entry, and would be shown in place of this value's `detail`.
      fault: undefined,
      conflicts: refusal.conflicts?.filter(each => each.field === field),
    },
  }));
  return others.length > 0 ? [...refused, part(others)] : refused;
}

/**
 * Corrects `was` in later entries. Their author saw a refused value, which the server never held, so they must expect
 * what the refused entry expected.
 */
function rebased(refused: readonly Entry[], later: readonly Entry[]): Entry[] {
  return later.flatMap(entry => {
    const mistaken = refused
      .filter(each => each.was && sameRecord(each, entry))
      .flatMap(each =>
        Object.entries(operationOf(each).sets(each))
          .filter(([field, value]) => entry.was?.[field] === value)
          .map(([field]) => [field, each.was?.[field]] as const),
      );
    if (mistaken.length === 0) return [];
    return { ...entry, was: { ...entry.was, ...Object.fromEntries(mistaken) } };
  });
}

/**
 * Whether the conflict is with no colleague: the entry expected a value that never reached the server, such as a tag
 * that a retake did not inherit.
 */
function crossedNobody({ was }: Entry, { conflicts }: Problem): boolean {
  return !!conflicts?.every(
    ({ field, stored, byName }) =>
      stored === null && !byName && was?.[field] !== null,
  );
}

/** The entries to write in place of one that the server has refused, given those behind it. */
export function setAside(
  entry: Entry,
  refusal: Problem,
  later: readonly Entry[],
): Entry[] {
  const parts = split(entry, refusal).map(part =>
    part.refusal && crossedNobody(part, part.refusal) ? insisting(part) : part,
  );
  return inViewOf(later, parts);
}

/** What is left of these entries once later ones supersede their refused values, and those later ones, rebased. */
export function inViewOf(
  later: readonly Entry[],
  entries: readonly Entry[],
): Entry[] {
  const refused = entries.filter(entry => entry.refusal);
  return [
    ...entries.flatMap(entry =>
      entry.refusal ? (remainderOf(entry, later) ?? []) : entry,
    ),
    ...rebased(refused, later),
  ];
}
