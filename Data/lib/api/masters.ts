import * as z from 'zod';

import { i18n } from '../language/i18n';
import { archivedSchema } from '../model/fields';
import { masterFieldsSchema, masterSchema } from '../model/master';
import { READY_MADE_KEYS } from '../rules/ready-made-masters';
import { byId, chosenId, type Endpoint, noInput, pageOf } from './endpoint';

export const masterEndpoints = {
  listMasters: {
    method: 'get',
    path: '/masters',
    access: 'viewer',
    summary:
      'All masters, oldest first. A call that names no master means the first that is not archived.',
    input: noInput,
    reply: pageOf(masterSchema),
  },
  createMaster: {
    method: 'post',
    path: '/masters',
    access: 'admin',
    summary: 'Add a master, blank or with ready-made steps',
    input: masterFieldsSchema.extend({
      ...chosenId,
      readyMade: z
        .enum(READY_MADE_KEYS, {
          error: () =>
            i18n.t('Ready-made must be one of {codes}', {
              codes: READY_MADE_KEYS.join(', '),
            }),
        })
        .optional(),
    }),
    reply: masterSchema,
    status: 201,
  },
  updateMaster: {
    method: 'patch',
    path: '/masters/:id',
    access: 'admin',
    summary: 'Rename, archive or restore a master',
    input: masterFieldsSchema.partial().extend({
      ...byId.shape,
      archived: archivedSchema,
    }),
    reply: masterSchema,
  },
} as const satisfies Record<string, Endpoint>;
