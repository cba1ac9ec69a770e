import type { Generated } from 'kysely';

import type { ApiKey, KeyRole } from '@stowshot/data';

import type { Instant, Owned } from './columns';

/** The tables of API keys, and of the jobs that other systems send. */
export interface KeyTables {
  apiKeys: Owned &
    Omit<ApiKey, 'role' | 'createdAt'> & {
      role: KeyRole;
      hash: string;
      createdAt: Generated<Instant>;
    };
  /** Which shipment each job number has had. See features/job-numbers/numbers.ts. */
  jobNumbers: { orgId: Generated<string>; hash: string; shipmentId: string };
}
