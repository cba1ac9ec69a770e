import { sql } from 'kysely';

import {
  type Page,
  type ParsedInput,
  type ReportRun,
  reportRunSchema,
  urlOf,
} from '@stowshot/data';

import { readPage } from '../../db/paging';
import { anyOf, notFound } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';

const COLUMNS = reportRunSchema
  .omit({ pdfUrl: true, lostPhoto: true })
  .keyof().options;

function selectReports(db: OrgDatabase) {
  return db
    .selectFrom('reportRuns')
    .select(COLUMNS)
    .select(eb => {
      const present = eb
        .selectFrom('photos')
        .select('photos.id')
        .whereRef('photos.shipmentId', '=', 'reportRuns.shipmentId');
      return sql<boolean>`exists (select unnest(photo_ids) except ${present})`.as(
        'lostPhoto',
      );
    });
}

function withUrl(report: Omit<ReportRun, 'pdfUrl'>): ReportRun {
  return { ...report, pdfUrl: urlOf('getReportPdf', { id: report.id }) };
}

export async function listReports(
  db: OrgDatabase,
  { shipmentId, ...request }: ParsedInput<'listReports'>,
): Promise<Page<ReportRun>> {
  let query = selectReports(db);
  if (shipmentId) query = query.where('shipmentId', '=', shipmentId);
  const page = await readPage(query, 'generatedAt', request);
  return { ...page, items: page.items.map(withUrl) };
}

/** The latest report, unless it shows a photo that has since left the shipment. */
export async function findSharedReport(
  db: OrgDatabase,
  shipmentId: string,
): Promise<ReportRun | undefined> {
  const [latest] = (await listReports(db, { shipmentId, limit: 1 })).items;
  return latest?.lostPhoto ? undefined : latest;
}

export async function findReports(
  db: OrgDatabase,
  ids: readonly string[],
): Promise<ReportRun[]> {
  const reports = await selectReports(db)
    .where('id', '=', anyOf(ids))
    .execute();
  return reports.map(withUrl);
}

export async function requireReport(
  db: OrgDatabase,
  id: string,
): Promise<ReportRun> {
  const [report] = await findReports(db, [id]);
  if (!report) throw notFound();
  return report;
}

/** False, and nothing is done, if the id is in use. */
export async function insertReport(
  db: OrgDatabase,
  report: Omit<ReportRun, 'pdfUrl' | 'lostPhoto'> & { photoIds: string[] },
): Promise<boolean> {
  const inserted = await db
    .insertInto('reportRuns')
    .values({ ...report, renewal: false })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}
