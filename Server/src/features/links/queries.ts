import {
  type Link,
  linkSchema,
  type Page,
  type ParsedInput,
} from '@stowshot/data';

import type { Database } from '../../db/database';
import { readPage } from '../../db/paging';
import { notFound, NOW, secondsFromNow } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import { DAY } from '../../utils/seconds';

export type StoredLink = Omit<Link, 'token' | 'url'> & { selector: string };

const COLUMNS = [
  ...linkSchema.omit({ token: true, url: true }).keyof().options,
  'selector',
] as const;

export function listLinks(
  db: OrgDatabase,
  { shipmentId, ...page }: ParsedInput<'listLinks'>,
): Promise<Page<StoredLink>> {
  const links = db
    .selectFrom('links')
    .select(COLUMNS)
    .where('shipmentId', '=', shipmentId);
  return readPage(links, 'createdAt', page);
}

export function findLink(
  db: OrgDatabase,
  id: string,
): Promise<StoredLink | undefined> {
  return db
    .selectFrom('links')
    .select(COLUMNS)
    .where('id', '=', id)
    .executeTakeFirst();
}

/** In whichever organisation it is. */
export function findLinkBySelector(
  db: Database,
  selector: string,
): Promise<(StoredLink & { orgId: string }) | undefined> {
  return db
    .selectFrom('links')
    .selectAll()
    .where('selector', '=', selector)
    .executeTakeFirst();
}

export function insertLink(
  db: OrgDatabase,
  link: Pick<
    StoredLink,
    'id' | 'shipmentId' | 'selector' | 'email' | 'createdBy'
  >,
  days: number,
): Promise<StoredLink> {
  return db
    .insertInto('links')
    .values({ ...link, expiresAt: secondsFromNow(days * DAY) })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

export function markRevoked(db: OrgDatabase, id: string): Promise<StoredLink> {
  return db
    .updateTable('links')
    .set({ revokedAt: NOW })
    .where('id', '=', id)
    .where('revokedAt', 'is', null)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow(notFound);
}

export async function countView(db: OrgDatabase, id: string): Promise<void> {
  await db
    .updateTable('links')
    .set(eb => ({ viewCount: eb('viewCount', '+', 1), lastViewedAt: NOW }))
    .where('id', '=', id)
    .execute();
}
