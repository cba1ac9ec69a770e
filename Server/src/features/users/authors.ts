import {
  changedSettings,
  crossedSettings,
  crossingRefusal,
  nameInHistory,
  refuseIf,
  type SettingValues,
} from '@stowshot/data';

import type { Authors } from '../../db/tables';
import type { MemberContext } from '../../http/handler';
import { requireMember } from './queries';

/** The authors of a locked step's or template's fields once an edit is made. Refuses one that crosses a colleague's. */
export async function signEdit(
  { db, user }: MemberContext,
  { authors, ...stored }: SettingValues & { authors: Authors },
  { was, ...wanted }: SettingValues & { was?: SettingValues },
): Promise<Authors> {
  const conflicts = [];
  for (const crossing of crossedSettings(stored, was, wanted)) {
    const id = authors[crossing.field];
    const byName = id ? nameInHistory(await requireMember(db, id), user) : null;
    conflicts.push({ ...crossing, byName });
  }
  refuseIf(crossingRefusal(conflicts));
  const signed = changedSettings(stored, wanted).map(
    field => [field, user.id] as const,
  );
  return { ...authors, ...Object.fromEntries(signed) };
}
