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

const COLUMNS = userSchema.omit({ isDevice: true }).keyof().options;

function selectMembers(db: OrgDatabase) {
  return db.selectFrom('members').select(COLUMNS);
}

export async function listMembers(
  db: OrgDatabase,
  page: PageRequest,
): Promise<Page<User>> {
  const members = selectMembers(db).select('createdAt');
  const { items, nextCursor } = await readPage(members, 'createdAt', page);
  return { items: items.map(({ createdAt, ...user }) => user), nextCursor };
}

/** Present or former. */
export function requireMember(db: OrgDatabase, id: string): Promise<User> {
  return selectMembers(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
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
  return selectMembers(db)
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
  changes: Partial<Omit<User, 'id' | 'orgId' | 'email' | 'isDevice'>>,
): Promise<User> {
  return db
    .updateTable('members')
    .set(changes)
    .where('id', '=', id)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow(notFound);
}
