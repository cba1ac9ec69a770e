import {
  type Page,
  type ReportTemplate,
  reportTemplateSchema,
  type TemplateFields,
} from '@stowshot/data';

import { type PageRequest, readPage } from '../../db/paging';
import { anyOf, notFound } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { Authors } from '../../db/tables';

const COLUMNS = reportTemplateSchema.keyof().options;

function selectTemplates(db: OrgDatabase) {
  return db.selectFrom('reportTemplates').select(COLUMNS);
}

export function listTemplates(
  db: OrgDatabase,
  request: PageRequest,
): Promise<Page<ReportTemplate>> {
  return readPage(selectTemplates(db), 'createdAt', request);
}

export function findTemplates(
  db: OrgDatabase,
  ids: readonly string[],
): Promise<ReportTemplate[]> {
  return selectTemplates(db).where('id', '=', anyOf(ids)).execute();
}

export function templatesRunOnSubmit(
  db: OrgDatabase,
): Promise<ReportTemplate[]> {
  return selectTemplates(db).where('runOnSubmit', '=', true).execute();
}

export function requireTemplate(
  db: OrgDatabase,
  id: string,
): Promise<ReportTemplate> {
  return selectTemplates(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

export function lockTemplate(
  db: OrgDatabase,
  id: string,
): Promise<ReportTemplate & { authors: Authors }> {
  return selectTemplates(db)
    .select('authors')
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
}

/** Does nothing if the id is in use. */
export async function insertTemplate(
  db: OrgDatabase,
  template: TemplateFields & { id: string },
): Promise<void> {
  await db
    .insertInto('reportTemplates')
    .values(template)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export function saveTemplate(
  db: OrgDatabase,
  changes: Partial<TemplateFields> & { id: string; authors: Authors },
): Promise<ReportTemplate> {
  return db
    .updateTable('reportTemplates')
    .set(changes)
    .where('id', '=', changes.id)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow(notFound);
}

export async function eraseTemplate(
  db: OrgDatabase,
  id: string,
): Promise<void> {
  await db
    .deleteFrom('reportTemplates')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
