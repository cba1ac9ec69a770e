import type { Insertable, Selectable } from 'kysely';

import type { Database } from '../../db/database';
import { NOW } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { OrgTables } from '../../db/tables';
import { discardPdfs } from '../reports/queries';

type Row = OrgTables['linkPdfs'];

export function findLinkPdfs(
  db: OrgDatabase,
  match: Pick<Row, 'shipmentId'> & (Pick<Row, 'version'> | Pick<Row, 'layout'>),
): Promise<Selectable<Row>[]> {
  return db
    .selectFrom('linkPdfs')
    .selectAll()
    .where(eb => eb.and(match))
    .execute();
}

/** In place of the one that the locked shipment had in that layout. */
export async function replaceLinkPdf(
  db: OrgDatabase,
  pdf: Insertable<Row>,
): Promise<void> {
  const { shipmentId, layout } = pdf;
  const replaced = await db
    .deleteFrom('linkPdfs')
    .where(eb => eb.and({ shipmentId, layout }))
    .returning('pdfPath')
    .execute();
  await discardPdfs(db, replaced);
  await db.insertInto('linkPdfs').values(pdf).execute();
}

/** Of the shipments, in every organisation, whose links have all ended. */
export function eraseUnlinkedPdfs(database: Database): Promise<void> {
  return database.transaction().execute(async db => {
    const erased = await db
      .deleteFrom('linkPdfs')
      .where(eb =>
        eb.not(
          eb.exists(
            eb
              .selectFrom('links')
              .select('links.id')
              .whereRef('links.orgId', '=', 'linkPdfs.orgId')
              .whereRef('links.shipmentId', '=', 'linkPdfs.shipmentId')
              .where('revokedAt', 'is', null)
              .where('expiresAt', '>', NOW),
          ),
        ),
      )
      .returning('pdfPath')
      .execute();
    await discardPdfs(db, erased);
  });
}
