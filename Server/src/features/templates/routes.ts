import type { Handlers } from '../../http/handler';
import { eraseTemplate, listTemplates } from './queries';
import { createTemplate, updateTemplate } from './service';

export const templateRoutes: Handlers<
  'listTemplates' | 'createTemplate' | 'updateTemplate' | 'deleteTemplate'
> = {
  listTemplates: ({ db, input }) => listTemplates(db, input),
  createTemplate,
  updateTemplate,
  deleteTemplate: ({ db, input }) => eraseTemplate(db, input.id),
};
