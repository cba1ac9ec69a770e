// What an admin does about PINs.
import { randomUUID } from 'node:crypto';

import { v5 as derivedId } from 'uuid';

import {
  dayInZone,
  type FirstPin,
  hasRole,
  isPastLastDay,
  LIMITS,
  nameErrors,
  nameKey,
  type ParsedInput,
  ProblemError,
  type User,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import type { Settings } from '../../settings';
import { fieldProblem } from '../../utils/field-problem';
import { zoneAt } from '../directory/zones';
import { lockOrganisation } from '../organisations/queries';
import { findMembers, saveMember } from '../users/queries';
import { namesTaken } from '../users/without-email';
import { firstPinOf } from './pin-secrets';
import { findPinHolders } from './roster';

/** Nobody counts after their last day, since removing them would take their name off their photos. */
async function refuseTooMany(
  db: OrgDatabase,
  newIds: string[],
  today: string,
): Promise<void> {
  const others = await db
    .selectFrom('members')
    .select('id')
    .where(eb => eb.and({ active: true, isKey: false }))
    .where('id', 'not in', newIds)
    .where(eb => eb('lastDay', 'is', null).or('lastDay', '>=', today))
    .execute();
  if (others.length + newIds.length <= LIMITS.workers) return;
  throw new ProblemError('limit_reached', {
    detail: `People without e-mail can be added only up to ${LIMITS.workers} members. Set the last day of those who have left.`,
  });
}

function refuseUnfitNames(names: string[], taken: string[]): void {
  const errors = nameErrors(names, taken).flatMap((error, index) =>
    error ? [[`names.${index}`, error] as const] : [],
  );
  if (!errors[0]) return;
  throw new ProblemError('invalid', {
    detail: errors[0][1],
    fields: Object.fromEntries(errors),
  });
}

/** `db` must be a transaction. */
export async function addWorkers(
  db: OrgDatabase,
  settings: Settings,
  input: ParsedInput<'addWorkers'>,
): Promise<FirstPin[]> {
  const { id: listId = randomUUID(), names } = input;
  const { lastDay = null, homeSiteId = null, language = null } = input;
  const { id: orgId } = await lockOrganisation(db);
  // A repeat finds the same people, even if its list was edited. No account has an id of this kind.
  const people = names.map(displayName => ({
    id: derivedId(`${orgId}/${listId}/${nameKey(displayName)}`, derivedId.URL),
    displayName,
  }));
  const ids = people.map(({ id }) => id);
  refuseUnfitNames(names, await namesTaken(db, ids));
  const timeZone = await zoneAt(db, homeSiteId);
  const now = new Date().toISOString();
  if (isPastLastDay(input, now, timeZone))
    throw fieldProblem('lastDay', 'This day has already passed');
  await refuseTooMany(db, ids, dayInZone(now, timeZone));

  const terms = { lastDay, homeSiteId, language };
  const standing = { email: '', role: 'operator', pinState: 'first' } as const;
  const added = await db
    .insertInto('members')
    .values(people.map(person => ({ ...person, ...standing, ...terms })))
    .onConflict(conflict =>
      conflict.columns(['orgId', 'id']).doUpdateSet(terms),
    )
    .returning(['id as memberId', 'pinState'])
    .execute();
  const due = added.filter(({ pinState }) => pinState === 'first');
  if (due.length > 0) {
    await db
      .insertInto('pins')
      .values(due.map(({ memberId }) => ({ memberId })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }

  const holders = await findPinHolders(db, ids);
  return (await findMembers(db, ids))
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map(user => {
      const first = holders.find(({ id, hash }) => id === user.id && !hash);
      return { user, pin: first ? firstPinOf(settings, first.version) : null };
    });
}

/** Their waiting work still goes out. `db` must be a transaction. */
export async function removePin(db: OrgDatabase, id: string): Promise<User> {
  const user = await saveMember(db, id, { pinState: 'none' });
  await db.deleteFrom('pins').where('memberId', '=', id).execute();
  await db
    .updateTable('deviceWorkers')
    .set({ wrongTries: 0 })
    .where('memberId', '=', id)
    .execute();
  return user;
}

/** `db` must be a transaction. */
export async function resetPin(
  db: OrgDatabase,
  settings: Settings,
  id: string,
): Promise<FirstPin> {
  const member = await removePin(db, id);
  if (!member.active || !hasRole(member, 'operator')) {
    throw new ProblemError('invalid', {
      detail: 'Only present operators and admins can have a PIN',
    });
  }
  const { version } = await db
    .insertInto('pins')
    .values({ memberId: id })
    .returning('version')
    .executeTakeFirstOrThrow();
  return {
    user: await saveMember(db, id, { pinState: 'first' }),
    pin: firstPinOf(settings, version),
  };
}
