import type { Request } from 'express';
import * as z from 'zod';

import { idSchema, instantSchema, parseOrRefuse } from '@stowshot/data';

export const keyHeader = z.object({
  'Idempotency-Key': z.string().optional().meta({
    description:
      'A repeat with this key gets the first reply and does nothing.',
  }),
});

export const waitingWorkHeaders = z.object({
  'Done-At': instantSchema.optional().meta({
    description: 'When the work was done, if it has waited to be sent.',
  }),
  'On-Behalf-Of': idSchema.optional().meta({
    description:
      'For admins and shared devices: the id of the member whose work this is.',
  }),
});

export const preferHeader = z.object({
  Prefer: z.string().optional().meta({
    description: '"return=representation" asks for a reply in place of 204.',
  }),
});

export function waitingWorkHeader(
  request: Request,
  name: keyof typeof waitingWorkHeaders.shape,
): string | undefined {
  return parseOrRefuse(waitingWorkHeaders, { [name]: request.get(name) })[name];
}

/** RFC 7240. */
export function wantsReply(request: Request): boolean {
  return /\breturn\s*=\s*"?representation\b/i.test(request.get('Prefer') ?? '');
}
