import { customerFieldsSchema, customerSchema } from '../model/customer';
import { byId, chosenId, type Endpoint, noInput, pageOf } from './endpoint';

export const customerEndpoints = {
  listCustomers: {
    method: 'get',
    path: '/customers',
    access: 'viewer',
    summary: 'All customers, archived ones included',
    input: noInput,
    reply: pageOf(customerSchema),
  },
  createCustomer: {
    method: 'post',
    path: '/customers',
    access: 'admin',
    summary: 'Add a customer',
    input: customerFieldsSchema.extend(chosenId),
    reply: customerSchema,
    status: 201,
  },
  getCustomer: {
    method: 'get',
    path: '/customers/:id',
    access: 'viewer',
    summary: 'One customer',
    input: byId,
    reply: customerSchema,
  },
  updateCustomer: {
    method: 'patch',
    path: '/customers/:id',
    access: 'admin',
    summary: 'Change, archive or restore a customer',
    input: customerFieldsSchema.partial().extend({
      ...byId.shape,
      was: customerSchema
        .pick({ name: true, contacts: true, mailOnSubmit: true })
        .partial()
        .optional(),
    }),
    reply: customerSchema,
  },
  deleteCustomer: {
    method: 'delete',
    path: '/customers/:id',
    access: 'admin',
    summary: 'Delete a customer that is not in use',
    input: byId,
  },
} as const satisfies Record<string, Endpoint>;
