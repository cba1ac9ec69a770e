import type { Insertable, Selectable } from 'kysely';

import type { MailOutcome, Page, ParsedInput, Reply } from '@stowshot/data';

import type { Database } from '../../db/database';
import { readPage } from '../../db/paging';
import { notFound, NOW, secondsFromNow } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { OrgTables } from '../../db/tables';
import { QUEUED } from '../../mail/deliver';
import { DAY } from '../../utils/seconds';

export type StoredLink = Selectable<OrgTables['links']>;

export function listLinks(
  db: OrgDatabase,
  { shipmentId, ...page }: ParsedInput<'listLinks'>,
): Promise<Page<StoredLink>> {
  const links = db
    .selectFrom('links')
    .selectAll()
    .where('shipmentId', '=', shipmentId);
  return readPage(links, 'createdAt', page);
}

export function listUnsentLinks(
  db: OrgDatabase,
  page: ParsedInput<'listUnsentLinks'>,
): Promise<Reply<'listUnsentLinks'>> {
  const links = db
    .selectFrom('links')
    .select([
      'id',
      'shipmentId',
      'email',
      'mailStatus',
      'mailReason',
      'createdAt',
    ])
    .select(eb =>
      eb
        .selectFrom('shipments')
        .select('reference')
        .whereRef('shipments.id', '=', 'links.shipmentId')
        .$asScalar()
        .$notNull()
        .as('shipmentReference'),
    )
    .where('automatic', '=', true)
    .where('mailReason', 'is not', null)
    .where('revokedAt', 'is', null)
    .where('expiresAt', '>', NOW);
  return readPage(links, 'createdAt', page);
}

/** In a transaction, it stays as it is until that ends. */
export function findLink(
  db: OrgDatabase,
  id: string,
): Promise<StoredLink | undefined> {
  return db
    .selectFrom('links')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

/** In whichever organisation it is. */
export function findLinkBySelector(
  db: Database,
  selector: string,
): Promise<StoredLink | undefined> {
  return db
    .selectFrom('links')
    .selectAll()
    .where('selector', '=', selector)
    .executeTakeFirst();
}

export function insertLink(
  db: OrgDatabase,
  link: Omit<Insertable<OrgTables['links']>, 'expiresAt'>,
  days: number,
): Promise<StoredLink> {
  return db
    .insertInto('links')
    .values({
      ...link,
      ...(link.email && QUEUED),
      expiresAt: secondsFromNow(days * DAY),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function markQueued(
  db: OrgDatabase,
  id: string,
  email: string,
): Promise<StoredLink> {
  return db
    .updateTable('links')
    .set({ ...QUEUED, email, resent: true })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Does nothing if the address has been corrected meanwhile. */
export async function noteLinkMail(
  db: OrgDatabase,
  match: { id: string; email: string },
  outcome: MailOutcome,
): Promise<void> {
  await db
    .updateTable('links')
    .set(outcome)
    .where(eb => eb.and(match))
    .execute();
}

export function markRevoked(db: OrgDatabase, id: string): Promise<StoredLink> {
  return db
    .updateTable('links')
    .set({ revokedAt: NOW })
    .where('id', '=', id)
    .where('revokedAt', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
}

export async function countView(db: OrgDatabase, id: string): Promise<void> {
  await db
    .updateTable('links')
    .set(eb => ({ viewCount: eb('viewCount', '+', 1), lastViewedAt: NOW }))
    .where('id', '=', id)
    .execute();
}
