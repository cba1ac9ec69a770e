import type { Handlers } from '../../http/handler';
import { customers, sites } from './directory';

type Kind = 'Customer' | 'Site';

export const directoryRoutes: Handlers<
  `list${Kind}s` | `${'create' | 'get' | 'update' | 'delete'}${Kind}`
> = {
  listCustomers: async ({ db }) => ({
    items: await customers.all(db),
    nextCursor: null,
  }),
  createCustomer: ({ db, input }) => customers.add(db, input),
  getCustomer: ({ db, input }) => customers.require(db, input.id),
  updateCustomer: ({ input: { was, ...changes }, ...context }) =>
    customers.change(context, changes, was),
  deleteCustomer: ({ db, input }) => customers.remove(db, input.id),

  listSites: async ({ db }) => ({
    items: await sites.all(db),
    nextCursor: null,
  }),
  createSite: ({ db, input }) => sites.add(db, input),
  getSite: ({ db, input }) => sites.require(db, input.id),
  updateSite: ({ input: { was, ...changes }, ...context }) =>
    sites.change(context, changes, was),
  deleteSite: ({ db, input }) => sites.remove(db, input.id),
};
