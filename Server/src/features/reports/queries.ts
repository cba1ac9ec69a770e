import { type Insertable, type Selectable, sql } from 'kysely';

import {
  type Page,
  type ParsedInput,
  type ReportTemplate,
  reportTemplateSchema,
} from '@stowshot/data';

import { readPage } from '../../db/paging';
import { anyOf, notFound } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { OrgTables } from '../../db/tables';
import { addJob } from '../../jobs/jobs';

/** Its `outdated` is as it was last judged. `judge` in judge.ts gives today's answer. */
export type StoredReport = Selectable<OrgTables['reportRuns']> & {
  lostPhoto: boolean;
};

/** A report's or a link's copy of a template. Fields that templates have gained since take their defaults. */
export function keptTemplate({
  template,
}: {
  template: object | null;
}): ReportTemplate | null {
  return template && reportTemplateSchema.parse(template);
}

function selectReports(db: OrgDatabase) {
  return db
    .selectFrom('reportRuns')
    .selectAll()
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

export function listStoredReports(
  db: OrgDatabase,
  { shipmentId, ...request }: ParsedInput<'listReports'>,
  { skipsOutdated = false } = {},
): Promise<Page<StoredReport>> {
  let query = selectReports(db);
  if (shipmentId) query = query.where('shipmentId', '=', shipmentId);
  if (skipsOutdated) query = query.where('outdated', '=', false);
  return readPage(query, 'generatedAt', request);
}

export function findStoredReports(
  db: OrgDatabase,
  ids: readonly string[],
): Promise<StoredReport[]> {
  return selectReports(db).where('id', '=', anyOf(ids)).execute();
}

export function requireStoredReport(
  db: OrgDatabase,
  id: string,
): Promise<StoredReport> {
  return selectReports(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

/** Oldest first. */
export function reportsOfVersion(
  db: OrgDatabase,
  match: { shipmentId: string; version: string },
): Promise<StoredReport[]> {
  return selectReports(db)
    .where(eb => eb.and(match))
    .orderBy('generatedAt')
    .orderBy('id')
    .execute();
}

/** False, and nothing is done, if the id is in use. The shipment's links that await a template take this one's. */
export async function insertReport(
  db: OrgDatabase,
  report: Insertable<OrgTables['reportRuns']>,
): Promise<boolean> {
  const inserted = await db
    .insertInto('reportRuns')
    .values(report)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) return false;
  await db
    .updateTable('links')
    .set({ template: report.template, awaitsTemplate: false })
    .where('shipmentId', '=', report.shipmentId)
    .where('awaitsTemplate', '=', true)
    .execute();
  return true;
}

/** For columns that can be worked out again later. A locked report is skipped, so two writers never deadlock. */
function updateUnlocked(db: OrgDatabase, byId: object) {
  const unlocked = db
    .selectFrom('reportRuns')
    .select('id')
    .where('id', '=', anyOf(Object.keys(byId)))
    .forUpdate()
    .skipLocked();
  return db.updateTable('reportRuns').where('id', 'in', unlocked);
}

export type Verdict = Pick<StoredReport, 'outdated' | 'judgedOn'>;

export async function saveVerdicts(
  db: OrgDatabase,
  byId: Record<string, Verdict>,
): Promise<void> {
  const verdict = sql`${JSON.stringify(byId)}::jsonb -> id::text`;
  await updateUnlocked(db, byId)
    .set({
      outdated: sql`(${verdict} -> 'outdated')::boolean`,
      judgedOn: sql`${verdict} ->> 'judgedOn'`,
    })
    .execute();
}

export async function saveVersions(
  db: OrgDatabase,
  byId: Record<string, string | null>,
): Promise<void> {
  await updateUnlocked(db, byId)
    .set({ version: sql`${JSON.stringify(byId)}::jsonb ->> id::text` })
    .execute();
}

/** The files of records that this transaction has deleted go by a job that commits with it. */
export async function discardPdfs(
  db: Parameters<typeof addJob>[0],
  deleted: readonly { pdfPath: string }[],
): Promise<void> {
  const keys = deleted.map(({ pdfPath }) => pdfPath);
  if (keys.length > 0) await addJob(db, 'removeFiles', { keys });
}

export async function eraseRenewals(
  db: OrgDatabase,
  shipmentId: string,
): Promise<void> {
  const erased = await db
    .deleteFrom('reportRuns')
    .where(eb => eb.and({ shipmentId, renewal: true }))
    .returning('pdfPath')
    .execute();
  await discardPdfs(db, erased);
}
