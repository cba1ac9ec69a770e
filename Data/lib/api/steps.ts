import * as z from 'zod';

import { i18n } from '../language/i18n';
import { LIMITS } from '../limits';
import { allDiffer, idSchema } from '../model/fields';
import {
  seenStepSchema,
  stepFieldsSchema,
  stepSchema,
  stepSnapshotSchema,
} from '../model/step';
import { byId, chosenId, type Endpoint, pageOf } from './endpoint';

export const stepEndpoints = {
  listSteps: {
    method: 'get',
    path: '/steps',
    access: 'viewer',
    summary: "A master's steps, in order",
    input: z.object({
      masterId: idSchema.optional(),
      include: z
        .enum(['archived', 'all'], {
          error: () => i18n.t('Include must be "archived" or "all"'),
        })
        .optional()
        .meta({
          description:
            '"archived" adds the deleted steps; "all" gives every step of every master.',
        }),
    }),
    reply: pageOf(stepSchema),
  },
  createStep: {
    method: 'post',
    path: '/steps',
    access: 'admin',
    summary: 'Add a step at the end of the master',
    input: stepFieldsSchema.extend({
      ...chosenId,
      masterId: idSchema.optional(),
      items: stepFieldsSchema.shape.items.default([]),
    }),
    reply: stepSchema,
    status: 201,
  },
  orderSteps: {
    method: 'put',
    path: '/steps/order',
    access: 'admin',
    summary: "Put a master's steps in a new order",
    input: z.object({
      stepIds: z
        .array(idSchema, { error: () => i18n.t('Step ids must be a list') })
        .max(LIMITS.stepsPerMaster, {
          error: () =>
            i18n.t('A master may have at most {most} steps', {
              most: LIMITS.stepsPerMaster,
            }),
        })
        .refine(allDiffer, { error: () => i18n.t('A step is listed twice') }),
    }),
    reply: pageOf(stepSchema),
  },
  updateStep: {
    method: 'patch',
    path: '/steps/:id',
    access: 'admin',
    summary: 'Rename a step or replace its items; items left out are archived',
    input: stepFieldsSchema
      .partial()
      .extend({ ...byId.shape, was: seenStepSchema.optional() }),
    reply: stepSchema,
  },
  deleteStep: {
    method: 'delete',
    path: '/steps/:id',
    access: 'admin',
    summary: 'Archive a step; what was recorded under it stays',
    input: byId,
  },
  getStepSnapshot: {
    method: 'get',
    path: '/step-snapshots/:id',
    access: 'viewer',
    summary: 'The steps as they stood when a shipment was submitted',
    input: byId,
    reply: stepSnapshotSchema,
  },
} as const satisfies Record<string, Endpoint>;
