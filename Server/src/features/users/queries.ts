import {
  type Page,
  type Person,
  type Place,
  shownName,
  type User,
  userSchema,
} from '@stowshot/data';

import { type PageRequest, readPage } from '../../db/paging';
import { anyOf, notFound } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';

export type Newcomer = Pick<User, 'id' | 'email' | 'displayName'>;

export function toPerson(member: User): Person {
  const { id, active } = member;
  return { id, active, displayName: shownName(member) };
}

const COLUMNS = userSchema
  .omit({ isDevice: true, isKey: true })
  .keyof().options;

/** All whom a record can name: members and API keys. */
function selectMembers(db: OrgDatabase) {
  return db.selectFrom('members').select(COLUMNS);
}

function selectColleagues(db: OrgDatabase) {
  return selectMembers(db).where('isKey', '=', false);
}

export async function listMembers(
  db: OrgDatabase,
  page: PageRequest,
  { withKeys = false } = {},
): Promise<Page<User>> {
  const members = (withKeys ? selectMembers : selectColleagues)(db).select(
    'createdAt',
  );
  const { items, nextCursor } = await readPage(members, 'createdAt', page);
  return { items: items.map(({ createdAt, ...user }) => user), nextCursor };
}

/** Present or former, or an API key. */
export function requireMember(db: OrgDatabase, id: string): Promise<User> {
  return selectMembers(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

/** Present or former, but never an API key. */
export function findColleague(
  db: OrgDatabase,
  id: string,
): Promise<User | undefined> {
  return selectColleagues(db).where('id', '=', id).executeTakeFirst();
}

export function findFormerMember(
  db: OrgDatabase,
  email: string,
): Promise<User | undefined> {
  return selectMembers(db)
    .where(eb => eb.and({ email, active: false }))
    .executeTakeFirst();
}

export function findActiveMembers(
  db: OrgDatabase,
  match: Pick<User, 'email'> | Pick<User, 'role'>,
): Promise<User[]> {
  return selectColleagues(db)
    .where(eb => eb.and({ ...match, active: true }))
    .execute();
}

/** Present or former, under their own names. */
export function findMembers(
  db: OrgDatabase,
  ids: readonly string[],
): Promise<User[]> {
  return selectMembers(db).where('id', '=', anyOf(ids)).execute();
}

export async function findPeople(
  db: OrgDatabase,
  ids: readonly string[],
): Promise<Person[]> {
  return (await findMembers(db, ids)).map(toPerson);
}

/** Someone who was removed from this organisation gets their old place, and their photos, back. */
export async function admitMember(
  db: OrgDatabase,
  { id, email, displayName }: Newcomer,
  standing: Pick<User, 'role'> & Partial<Place>,
): Promise<void> {
  await db
    .insertInto('members')
    .values({ id, email, displayName, ...standing })
    .onConflict(conflict =>
      conflict
        .columns(['orgId', 'id'])
        .doUpdateSet({ ...standing, active: true, mailOnException: false }),
    )
    .execute();
}

export function saveMember(
  db: OrgDatabase,
  id: string,
  changes: Partial<Omit<User, 'id' | 'orgId' | 'email' | 'isDevice' | 'isKey'>>,
): Promise<User> {
  return db
    .updateTable('members')
    .set(changes)
    .where(eb => eb.and({ id, isKey: false }))
    .returning(COLUMNS)
    .executeTakeFirstOrThrow(notFound);
}
