// What an admin does about PINs.
import { randomUUID } from 'node:crypto';

import { v5 as derivedId } from 'uuid';

import {
  dayInZone,
  fieldProblem,
  type FirstPin,
  hasRole,
  i18n,
  isPastLastDay,
  LIMITS,
  nameErrors,
  nameKey,
  type ParsedInput,
  ProblemError,
  type User,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import type { MemberContext } from '../../http/handler';
import type { Settings } from '../../settings';
import { zoneAt } from '../directory/zones';
import { lockOrganisation } from '../organisations/queries';
import { refuseNamesake } from '../users/namesakes';
import { findMembers, saveMember } from '../users/queries';
import { namesTaken } from '../users/without-email';
import { recordPinEvents } from './pin-history';
import { firstPinOf } from './pin-secrets';
import { findPinHolders } from './roster';

/**
 * Enforces `LIMITS.workers`. People past their last day do not count: to make room by removing them would take their
 * names off their photos.
 */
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
    detail: i18n.t(
      'People without e-mail can be added only up to {most} members. Set the last day of those who have left.',
      { most: LIMITS.workers },
    ),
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
  { db, user: admin }: MemberContext,
  settings: Settings,
  input: ParsedInput<'addWorkers'>,
): Promise<FirstPin[]> {
  const { id: listId = randomUUID(), names } = input;
  const { lastDay = null, homeSiteId = null, language = null } = input;
  const { id: orgId } = await lockOrganisation(db);
  // Each id is derived from the request's id and the name, so a repeat finds the same people even if its list was
  // edited. No account has an id of this kind.
  const people = names.map(displayName => ({
    id: derivedId(`${orgId}/${listId}/${nameKey(displayName)}`, derivedId.URL),
    displayName,
  }));
  const ids = people.map(({ id }) => id);
  refuseUnfitNames(names, await namesTaken(db, ids));
  const timeZone = await zoneAt(db, homeSiteId);
  const now = new Date().toISOString();
  if (isPastLastDay(input, now, timeZone))
    throw fieldProblem('lastDay', i18n.t('This day has already passed'));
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

  const firsts = (await findPinHolders(db, ids)).filter(({ hash }) => !hash);
  await recordPinEvents(
    db,
    firsts.map(({ id, version }) => ({
      memberId: id,
      kind: 'issued',
      pinVersion: version,
      adminId: admin.id,
    })),
  );
  return (await findMembers(db, ids))
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map(user => {
      const first = firsts.find(({ id }) => id === user.id);
      return { user, pin: first ? firstPinOf(settings, first.version) : null };
    });
}

/** Gives the version of the PIN that they had, if any. Their waiting work still goes out. */
async function dropPin(
  db: OrgDatabase,
  memberId: string,
): Promise<string | undefined> {
  const dropped = await db
    .deleteFrom('pins')
    .where('memberId', '=', memberId)
    .returning('version')
    .executeTakeFirst();
  await db
    .updateTable('deviceWorkers')
    .set({ wrongTries: 0 })
    .where('memberId', '=', memberId)
    .execute();
  return dropped?.version;
}

/** `db` must be a transaction. */
export async function removePin(
  { db, user: admin }: MemberContext,
  id: string,
): Promise<User> {
  const user = await saveMember(db, id, { pinState: 'none' });
  const pinVersion = await dropPin(db, id);
  if (pinVersion)
    await recordPinEvents(db, [
      { memberId: id, kind: 'removed', pinVersion, adminId: admin.id },
    ]);
  return user;
}

/** `db` must be a transaction. */
export async function resetPin(
  { db, user: admin }: MemberContext,
  settings: Settings,
  id: string,
): Promise<FirstPin> {
  await lockOrganisation(db);
  const user = await saveMember(db, id, { pinState: 'first' });
  if (!user.active || !hasRole(user, 'operator')) {
    throw new ProblemError('invalid', {
      detail: i18n.t('Only present operators and admins can have a PIN'),
    });
  }
  const kind = (await dropPin(db, id)) ? 'reset' : 'issued';
  if (kind === 'issued' && user.email) await refuseNamesake(db, user, 'pin');
  const { version } = await db
    .insertInto('pins')
    .values({ memberId: id })
    .returning('version')
    .executeTakeFirstOrThrow();
  await recordPinEvents(db, [
    { memberId: id, kind, pinVersion: version, adminId: admin.id },
  ]);
  return { user, pin: firstPinOf(settings, version) };
}
