import { siteFieldsSchema, siteSchema } from '../model/site';
import { byId, chosenId, type Endpoint, noInput, pageOf } from './endpoint';

export const siteEndpoints = {
  listSites: {
    method: 'get',
    path: '/sites',
    access: 'viewer',
    summary: 'All sites, archived ones included',
    input: noInput,
    reply: pageOf(siteSchema),
  },
  createSite: {
    method: 'post',
    path: '/sites',
    access: 'admin',
    summary: 'Add a site',
    input: siteFieldsSchema.extend(chosenId),
    reply: siteSchema,
    status: 201,
  },
  getSite: {
    method: 'get',
    path: '/sites/:id',
    access: 'viewer',
    summary: 'One site',
    input: byId,
    reply: siteSchema,
  },
  updateSite: {
    method: 'patch',
    path: '/sites/:id',
    access: 'admin',
    summary: 'Change, archive or restore a site',
    input: siteFieldsSchema.partial().extend({
      ...byId.shape,
      was: siteSchema.pick({ name: true, timeZone: true }).partial().optional(),
    }),
    reply: siteSchema,
  },
  deleteSite: {
    method: 'delete',
    path: '/sites/:id',
    access: 'admin',
    summary: 'Delete a site that is not in use',
    input: byId,
  },
} as const satisfies Record<string, Endpoint>;
