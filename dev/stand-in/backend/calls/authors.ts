import {
  type Crossing,
  crossingRefusal,
  type FieldValues,
  refuseIf,
} from '@stowshot/data';

import type { MemberContext } from '../handlers';

/** The server reads this from History, which the stand-in does not keep. */
export function noteAuthor(
  { authors, me }: MemberContext,
  id: string,
  before: FieldValues,
  after: FieldValues,
): void {
  const names = { ...authors.get(id) };
  for (const field of Object.keys({ ...before, ...after })) {
    if ((before[field] ?? null) !== (after[field] ?? null))
      names[field] = me.displayName;
  }
  authors.set(id, names);
}

export function refuseCrossed(
  { authors }: MemberContext,
  id: string,
  crossed: Crossing[],
): void {
  const names = authors.get(id);
  refuseIf(
    crossingRefusal(
      crossed.map(each => ({ ...each, byName: names?.[each.field] ?? null })),
    ),
  );
}
