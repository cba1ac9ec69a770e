import { type Master, masterSchema } from '@stowshot/data';

import { anyOf, notFound } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';

const COLUMNS = masterSchema.keyof().options;

function selectMasters(db: OrgDatabase) {
  return db
    .selectFrom('masters')
    .select(COLUMNS)
    .orderBy('createdAt')
    .orderBy('id');
}

/** Oldest first, archived ones included. */
export function allMasters(db: OrgDatabase): Promise<Master[]> {
  return selectMasters(db).execute();
}

export function findMasters(
  db: OrgDatabase,
  ids: readonly string[],
): Promise<Master[]> {
  return selectMasters(db).where('id', '=', anyOf(ids)).execute();
}

/** The named master, even if archived, since a phone without signal may not know yet. Or else the first in use. */
export function requireMaster(
  db: OrgDatabase,
  id: string | undefined,
): Promise<Master> {
  const chosen = id
    ? selectMasters(db).where('id', '=', id)
    : selectMasters(db).where('archived', '=', false).limit(1);
  return chosen.executeTakeFirstOrThrow(notFound);
}

export function insertMaster(
  db: OrgDatabase,
  master: Pick<Master, 'id' | 'name'>,
): Promise<Master> {
  return db
    .insertInto('masters')
    .values(master)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function saveMaster(
  db: OrgDatabase,
  { id, name, archived }: Master,
): Promise<void> {
  await db
    .updateTable('masters')
    .set({ name, archived })
    .where('id', '=', id)
    .execute();
}
