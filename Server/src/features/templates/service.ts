import { randomUUID } from 'node:crypto';

import {
  i18n,
  knownLanguage,
  refuseIf,
  type ReportTemplate,
  type Shipment,
  templateColumnsRefusal,
  templateForSubmit,
} from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import type { Context } from '../../http/handler';
import { addJob } from '../../jobs/jobs';
import { requireSnapshot } from '../masters/snapshot-queries';
import { mentionedSteps } from '../masters/step-queries';
import { signEdit } from '../users/authors';
import {
  insertTemplate,
  lockTemplate,
  requireTemplate,
  saveTemplate,
  templatesRunOnSubmit,
} from './queries';

async function checkColumns(
  db: OrgDatabase,
  itemIds: readonly string[],
): Promise<void> {
  const steps = await mentionedSteps(db, { itemIds });
  refuseIf(templateColumnsRefusal(itemIds, steps));
}

export async function createTemplate({
  db,
  user,
  input,
}: Context<'createTemplate'>): Promise<ReportTemplate> {
  const { id = randomUUID(), columns } = input;
  await checkColumns(db, columns);
  const language =
    input.language ?? knownLanguage(user.language) ?? i18n.language;
  await insertTemplate(db, { ...input, id, language });
  return requireTemplate(db, id);
}

export async function updateTemplate(
  context: Context<'updateTemplate'>,
): Promise<ReportTemplate> {
  const { db, input } = context;
  const { was, ...edit } = input;
  const before = await lockTemplate(db, edit.id);
  const authors = await signEdit(context, before, input);
  await checkColumns(db, edit.columns ?? []);
  return saveTemplate(db, { ...edit, authors });
}

/** The template that runs on Submit for a shipment with these frozen steps. */
export async function findSubmitTemplate(
  db: OrgDatabase,
  snapshotId: string | null,
): Promise<ReportTemplate | undefined> {
  const templates = await templatesRunOnSubmit(db);
  if (!snapshotId || templates.length === 0) return undefined;
  const { steps } = await requireSnapshot(db, snapshotId);
  return templateForSubmit(templates, steps);
}

/** The job commits with the submission and names the report's id, so however often it runs, there is one report. */
export async function orderReportOnSubmit(
  db: OrgDatabase,
  { orgId, id: shipmentId, submittedAt, stepSnapshotId }: Shipment,
): Promise<void> {
  const template = await findSubmitTemplate(db, stepSnapshotId);
  if (!template) return;
  await addJob(db, 'reportSubmission', {
    orgId,
    submittedAt,
    order: { id: randomUUID(), shipmentId, templateId: template.id },
  });
}
