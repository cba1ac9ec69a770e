import * as z from 'zod';

import { WORKBOOK_TYPE } from '../booking-list/sheet';
import { i18n, type Words } from '../language/i18n';
import { LIMITS } from '../limits';
import { daySchema, idSchema, optionalLineSchema } from '../model/fields';
import { jobNoSchema } from '../model/job';
import {
  seenShipmentSchema,
  shipmentEditSchema,
  shipmentFieldsSchema,
  shipmentSchema,
  shipmentStatusSchema,
} from '../model/shipment';
import { NUMBER_KINDS } from '../numbers';
import { STAGES } from '../rules/shipment-filter';
import { SHIPMENT_SORTS } from '../rules/shipment-order';
import {
  byId,
  chosenId,
  type Endpoint,
  flaggedSchema,
  pageInput,
  pageOf,
  queryIdsSchema,
  searchSchema,
  switchSchema,
} from './endpoint';

const filing = { customerId: idSchema.optional(), siteId: idSchema.optional() };

const filter = {
  ...filing,
  q: searchSchema,
  status: shipmentStatusSchema.optional(),
  inProgress: z
    .literal('true', {
      error: () =>
        i18n.t(
          'InProgress can only be "true". Leave it out to list everything.',
        ),
    })
    .optional()
    .meta({
      description: 'Only drafts that have changed since they were created.',
    }),
  stage: z
    .enum(STAGES, {
      error: () =>
        i18n.t('Stage must be one of {codes}', { codes: STAGES.join(', ') }),
    })
    .optional()
    .meta({
      description:
        'Only drafts that are past their due time, have no photo, or have one.',
    }),
  flagged: flaggedSchema,
  reference: optionalLineSchema(
    () => i18n.t('Reference'),
    LIMITS.referenceLength,
  )
    .optional()
    .meta({ description: 'Its whole reference, in any case.' }),
  jobNo: jobNoSchema
    .optional()
    .meta({ description: 'Its whole job number, exactly.' }),
  seal: optionalLineSchema(
    () => i18n.t({ id: 'Seal [its number]', message: 'Seal' }),
    LIMITS.searchLength,
  )
    .optional()
    .meta({ description: 'Its whole seal number, or a whole seal tag.' }),
  submittedOn: daySchema.optional(),
};

const exported = z.object({
  ...filter,
  ids: queryIdsSchema(() =>
    i18n.t('At most {most} shipments can be named at once', {
      most: LIMITS.pageRows,
    }),
  )
    .optional()
    .meta({ description: 'Only these shipments, separated by commas.' }),
});

function idsSchema(tooMany: Words): z.ZodArray<typeof idSchema> {
  return z
    .array(idSchema, { error: () => i18n.t('Ids must be a list') })
    .max(LIMITS.pageRows, { error: tooMany });
}

export const shipmentEndpoints = {
  listShipments: {
    method: 'get',
    path: '/shipments',
    access: 'viewer',
    summary:
      'Search shipments by part of a reference or number; last updated first, unless sorted',
    input: pageInput.extend({
      ...filter,
      sort: z
        .enum(SHIPMENT_SORTS, {
          error: () =>
            i18n.t('Sort must be one of {codes}', {
              codes: SHIPMENT_SORTS.join(', '),
            }),
        })
        .optional(),
      order: z
        .enum(['asc', 'desc'], {
          error: () => i18n.t('Order must be asc or desc'),
        })
        .optional(),
    }),
    reply: pageOf(shipmentSchema),
  },
  countShipments: {
    method: 'get',
    path: '/shipments/counts',
    access: 'viewer',
    summary: `How many shipments each status, stage and \`flagged\` would list; ${LIMITS.counted} means that many or more`,
    input: z.object({ ...filing, flagged: flaggedSchema }),
    reply: z.object({
      draft: z.int(),
      submitted: z.int(),
      closed: z.int(),
      late: z.int(),
      notStarted: z.int(),
      started: z.int(),
      flagged: z.int(),
    }),
  },
  exportShipments: {
    method: 'get',
    path: '/shipments.csv',
    access: 'viewer',
    summary: 'Every matching shipment as CSV; last created first',
    input: exported.extend({ keepDigits: switchSchema('keepDigits') }),
    fileType: 'text/csv',
  },
  exportWorkbook: {
    method: 'get',
    path: '/shipments.xlsx',
    access: 'viewer',
    summary: 'Every matching shipment as a workbook; last created first',
    input: exported,
    fileType: WORKBOOK_TYPE,
  },
  createShipment: {
    method: 'post',
    path: '/shipments',
    access: 'operator',
    forColleagues: true,
    summary: 'Create a draft',
    input: shipmentFieldsSchema.extend({
      ...chosenId,
      masterId: idSchema.optional(),
    }),
    reply: shipmentSchema,
    status: 201,
  },
  getShipment: {
    method: 'get',
    path: '/shipments/:id',
    access: 'viewer',
    summary: 'One shipment',
    input: byId,
    reply: shipmentSchema,
  },
  updateShipment: {
    method: 'patch',
    path: '/shipments/:id',
    access: 'operator',
    forColleagues: true,
    summary:
      'Change the given fields of a draft; an admin can change the customer and site in any status',
    input: shipmentEditSchema.extend({
      ...byId.shape,
      was: seenShipmentSchema.optional(),
      mismatched: z
        .array(z.union([z.enum(NUMBER_KINDS), idSchema]))
        .max(NUMBER_KINDS.length + LIMITS.expectedValues)
        .optional(),
    }),
    reply: shipmentSchema,
  },
  deleteShipment: {
    method: 'delete',
    path: '/shipments/:id',
    access: 'operator',
    summary:
      'Delete a shipment with its photos, tags and files; for its creator or an admin',
    input: byId.extend({
      unlessSubmitted: z
        .boolean({
          error: () =>
            i18n.t('{name} must be true or false', { name: 'unlessSubmitted' }),
        })
        .optional()
        .meta({
          description:
            'Refuse with `changed_meanwhile` if it has ever been submitted.',
        }),
    }),
  },
  submitShipment: {
    method: 'post',
    path: '/shipments/:id/submit',
    access: 'operator',
    forColleagues: true,
    summary: 'Submit a draft, once the named photos are all stored',
    input: byId.extend({
      photoIds: z
        .array(idSchema, { error: () => i18n.t('Photo ids must be a list') })
        .max(LIMITS.photosPerShipment, {
          error: () =>
            i18n.t('A shipment may have at most {most} photos', {
              most: LIMITS.photosPerShipment,
            }),
        })
        .default([]),
    }),
    reply: shipmentSchema,
  },
  closeShipment: {
    method: 'post',
    path: '/shipments/:id/close',
    access: 'admin',
    summary: 'Close a submitted shipment for good',
    input: byId,
    reply: shipmentSchema,
  },
  closeShipments: {
    method: 'post',
    path: '/shipments/close',
    access: 'admin',
    summary: 'Close several submitted shipments for good; all or none',
    input: z.object({
      ids: idsSchema(() =>
        i18n.t('At most {most} shipments can be closed at once', {
          most: LIMITS.pageRows,
        }),
      ),
    }),
    reply: z.object({ items: z.array(shipmentSchema) }),
  },
  fileShipments: {
    method: 'post',
    path: '/shipments/file',
    access: 'admin',
    summary:
      'Set the customer or site of several shipments, in any status; all or none',
    input: shipmentFieldsSchema
      .pick({ customerId: true, siteId: true })
      .extend({
        ids: idsSchema(() =>
          i18n.t('At most {most} shipments can be filed at once', {
            most: LIMITS.pageRows,
          }),
        ),
      }),
    reply: z.object({ items: z.array(shipmentSchema) }),
  },
  reopenShipment: {
    method: 'post',
    path: '/shipments/:id/reopen',
    access: 'admin',
    summary: 'Turn a submitted shipment back into a draft',
    input: byId,
    reply: shipmentSchema,
  },
} as const satisfies Record<string, Endpoint>;
