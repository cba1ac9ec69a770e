import { jobReplySchema, jobSchema } from '../model/job';
import type { Endpoint } from './endpoint';

export const jobEndpoints = {
  putJob: {
    method: 'put',
    path: '/jobs/:jobNo',
    access: 'operator',
    summary:
      'Create or update a draft by your own job number; a repeat changes nothing',
    input: jobSchema,
    reply: jobReplySchema,
  },
} as const satisfies Record<string, Endpoint>;
