import {
  type Page,
  type Person,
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

function selectMembers(db: OrgDatabase) {
  return db.selectFrom('members').select(userSchema.keyof().options);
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
  role: User['role'],
): Promise<void> {
  await db
    .insertInto('members')
    .values({ id, email, displayName, role })
    .onConflict(conflict =>
      conflict.columns(['orgId', 'id']).doUpdateSet({ role, active: true }),
    )
    .execute();
}

export async function saveMember(
  db: OrgDatabase,
  { id, role, active }: User,
): Promise<void> {
  await db
    .updateTable('members')
    .set({ role, active })
    .where('id', '=', id)
    .execute();
}
