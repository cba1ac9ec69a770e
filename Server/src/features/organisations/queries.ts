import type { Organisation, ParsedInput } from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';

export function currentOrganisation(db: OrgDatabase): Promise<Organisation> {
  return db.selectFrom('organisations').selectAll().executeTakeFirstOrThrow();
}

/** Makes admins' changes take turns until the transaction ends. Work on shipments is not held up. */
export function lockOrganisation(db: OrgDatabase): Promise<Organisation> {
  return db
    .selectFrom('organisations')
    .selectAll()
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export function updateOrganisation(
  db: OrgDatabase,
  changes: ParsedInput<'updateOrganisation'>,
): Promise<Organisation> {
  if (Object.keys(changes).length === 0) return currentOrganisation(db);
  return db
    .updateTable('organisations')
    .set(changes)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Call it before `keepYears` is saved. When each choice was made decides when it applies. */
export async function noteKeepingChoice(
  db: OrgDatabase,
  years: number | null,
  chosenBy: string,
): Promise<void> {
  const { keepYears } = await lockOrganisation(db);
  if (years !== keepYears)
    await db.insertInto('keepingChoices').values({ years, chosenBy }).execute();
}
