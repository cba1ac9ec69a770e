import { randomUUID } from 'node:crypto';

import {
  refuseIf,
  type ReportTemplate,
  templateColumnsRefusal,
} from '@stowshot/data';

import type { Context } from '../../http/handler';
import { allSteps } from '../steps/queries';
import { insertTemplate, requireTemplate, saveTemplate } from './queries';

export async function createTemplate({
  db,
  input,
}: Context<'createTemplate'>): Promise<ReportTemplate> {
  const { id = randomUUID(), columns } = input;
  refuseIf(templateColumnsRefusal(columns, await allSteps(db)));
  await insertTemplate(db, { ...input, id });
  return requireTemplate(db, id);
}

export async function updateTemplate({
  db,
  input,
}: Context<'updateTemplate'>): Promise<ReportTemplate> {
  const { id, columns = [] } = input;
  await requireTemplate(db, id);
  refuseIf(templateColumnsRefusal(columns, await allSteps(db)));
  return saveTemplate(db, input);
}
