import { randomUUID } from 'node:crypto';

import type { Organisation } from '@stowshot/data';
import type { Logo } from '@stowshot/report-pdf';

import type { OrgDatabase } from '../../db/scope';

export function findLogo(db: OrgDatabase): Promise<Logo | undefined> {
  return db
    .selectFrom('logos')
    .select(['png', 'width', 'height'])
    .executeTakeFirst();
}

/** `db` must be a transaction. Null removes the logo. */
export async function replaceLogo(
  db: OrgDatabase,
  logo: Logo | null,
): Promise<Organisation> {
  // First, because its lock makes two admins take turns.
  const organisation = await db
    .updateTable('organisations')
    .set({ logoId: logo && randomUUID() })
    .returningAll()
    .executeTakeFirstOrThrow();
  await db.deleteFrom('logos').execute();
  if (logo) await db.insertInto('logos').values(logo).execute();
  return organisation;
}
