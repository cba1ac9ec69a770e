import { historyEntrySchema } from '../model/history';
import { ERASED_FILES } from '../model/keeping';
import { openEnum } from '../open-enum';
import {
  byId,
  type Endpoint,
  pageInput,
  pageOf,
  searchSchema,
} from './endpoint';

export const historyEndpoints = {
  listHistory: {
    method: 'get',
    path: '/shipments/:id/history',
    access: 'viewer',
    summary:
      'Who did what to a shipment, newest first. An admin can still read it once the shipment is deleted.',
    input: pageInput.extend(byId.shape),
    reply: pageOf(historyEntrySchema),
  },
  listDeletedShipments: {
    method: 'get',
    path: '/deleted-shipments',
    access: 'admin',
    summary:
      'The history entries that tell of a deleted or erased shipment, by part of its reference or a number',
    input: pageInput.extend({
      q: searchSchema,
    }),
    reply: pageOf(
      historyEntrySchema.extend({
        /** Null for a shipment that is only deleted. */
        files: openEnum(ERASED_FILES).nullable().default(null),
      }),
    ),
  },
  exportEvidence: {
    method: 'get',
    path: '/shipments/:id/export',
    access: 'viewer',
    summary:
      'A ZIP of the originals by step, with tags.csv, history.csv and SHA256SUMS',
    input: byId,
    fileType: 'application/zip',
  },
} as const satisfies Record<string, Endpoint>;
