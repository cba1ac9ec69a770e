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

type StoredReport = Omit<ReportRun, 'pdfUrl'>;

const COLUMNS = reportRunSchema.omit({ pdfUrl: true }).keyof().options;

function selectReports(db: OrgDatabase) {
  return db.selectFrom('reportRuns').select(COLUMNS);
}

function withUrl(report: StoredReport): ReportRun {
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
  if (!latest) return undefined;
  const withdrawn = await db
    .selectFrom('reportRuns')
    .select(eb => eb.fn<string>('unnest', ['photoIds']).as('id'))
    .where('id', '=', latest.id)
    .except(eb =>
      eb.selectFrom('photos').select('id').where('shipmentId', '=', shipmentId),
    )
    .executeTakeFirst();
  return withdrawn ? undefined : latest;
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
  report: StoredReport & { photoIds: string[] },
): Promise<boolean> {
  const inserted = await db
    .insertInto('reportRuns')
    .values(report)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}
