import {
  fieldProblem,
  i18n,
  nameErrors,
  type ParsedInput,
  type User,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import { refuseNamesake } from './namesakes';

/** The names of all present members but these. The organisation must be locked, or one could be taken meanwhile. */
export async function namesTaken(
  db: OrgDatabase,
  exceptIds: readonly string[],
): Promise<string[]> {
  const members = await db
    .selectFrom('members')
    .select('displayName')
    .where(eb => eb.and({ active: true, isKey: false }))
    .where('id', 'not in', exceptIds)
    .execute();
  return members.map(({ displayName }) => displayName);
}

/** Someone without e-mail stays an operator. Only for them does an admin set the name, the language and a last day. */
export async function refuseUnfitChanges(
  db: OrgDatabase,
  before: User,
  { role, active, displayName, lastDay, language }: ParsedInput<'updateUser'>,
): Promise<void> {
  const name = displayName ?? before.displayName;
  const isRenamed = name !== before.displayName;
  if (before.email) {
    if (isRenamed) {
      throw fieldProblem(
        'displayName',
        i18n.t('People with an e-mail address choose their own name'),
      );
    }
    if (language !== undefined && language !== before.language) {
      throw fieldProblem(
        'language',
        i18n.t('People with an e-mail address choose their own language'),
      );
    }
    if (active && !before.active) await refuseNamesake(db, before, 'restore');
    if (!lastDay) return;
    throw fieldProblem(
      'lastDay',
      i18n.t('Only people without an e-mail address have a last day'),
    );
  }

  if (role && role !== 'operator') {
    throw fieldProblem(
      'role',
      i18n.t('People without an e-mail address can only be operators'),
    );
  }
  if (isRenamed || (active && !before.active)) {
    const [error] = nameErrors([name], await namesTaken(db, [before.id]));
    if (error) throw fieldProblem('displayName', error);
  }
}
