import * as z from 'zod';

import { openEnum } from '../open-enum';
import { idSchema } from './fields';
import { ROLES } from './user';

/** What someone can do about which organisation they are in. A member's lists are empty. */
export const joinOptionsSchema = z
  .object({
    /** The open invitations to their address, newest first. */
    invitations: z.array(
      z.object({
        orgId: idSchema,
        organisationName: z.string(),
        inviterName: z.string(),
        role: openEnum(ROLES),
        expired: z.boolean(),
      }),
    ),
    removedFrom: z.array(z.object({ id: idSchema, name: z.string() })),
    mayFound: z.boolean(),
    mayLeave: z.boolean(),
  })
  .meta({ id: 'JoinOptions' });
export type JoinOptions = z.infer<typeof joinOptionsSchema>;
