import { fieldProblem, i18n, nameKey, type User } from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';

const REFUSALS = {
  choose: (name: string) =>
    i18n.t(
      'Someone who works on this organisation’s shared devices is called {name}. Add an initial or a number.',
      { name },
    ),
  join: (name: string) =>
    i18n.t(
      'Someone who works on this organisation’s shared devices is also called {name}. One of you needs another name, so ask an admin to add an initial to theirs.',
      { name },
    ),
  restore: (name: string) =>
    i18n.t(
      'Someone who works on your shared devices is also called {name}. They need another name first.',
      { name },
    ),
  pin: (name: string) =>
    i18n.t(
      'Someone else who works on your shared devices is called {name}. One of them needs another name first.',
      { name },
    ),
};

/**
 * Two people with e-mail may share a name, since their addresses tell them apart. Someone without has only their name,
 * and so has everyone under "Who is working?". The organisation must be locked.
 */
export async function refuseNamesake(
  db: OrgDatabase,
  { id, displayName, pinState }: Pick<User, 'id' | 'displayName' | 'pinState'>,
  occasion: keyof typeof REFUSALS,
): Promise<void> {
  const others = await db
    .selectFrom('members')
    .select(['displayName', 'email', 'pinState'])
    .where(eb => eb.and({ active: true, isKey: false }))
    .where('id', '<>', id)
    .execute();
  const isTaken = others.some(
    other =>
      nameKey(other.displayName) === nameKey(displayName) &&
      (!other.email || (pinState !== 'none' && other.pinState !== 'none')),
  );
  if (isTaken)
    throw fieldProblem('displayName', REFUSALS[occasion](displayName));
}
