import {
  changedSettings,
  crossedSettings,
  type Crossing,
  crossingRefusal,
  type FieldValues,
  refuseIf,
  type SettingValues,
} from '@stowshot/data';

import type { MemberContext } from '../handlers';

function sign(
  { authors, me }: MemberContext,
  id: string,
  fields: string[],
): void {
  const names = { ...authors.get(id) };
  for (const field of fields) names[field] = me.displayName;
  authors.set(id, names);
}

/** The server reads this from History, which the stand-in does not keep. */
export function noteAuthor(
  context: MemberContext,
  id: string,
  before: FieldValues,
  after: FieldValues,
): void {
  const changed = Object.keys({ ...before, ...after }).filter(
    field => (before[field] ?? null) !== (after[field] ?? null),
  );
  sign(context, id, changed);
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

/** For a step or template. Call it last before the edit is stored. */
export function signEdit(
  context: MemberContext,
  stored: SettingValues & { id: string },
  { was, ...wanted }: SettingValues & { was?: SettingValues },
): void {
  refuseCrossed(context, stored.id, crossedSettings(stored, was, wanted));
  sign(context, stored.id, changedSettings(stored, wanted));
}
