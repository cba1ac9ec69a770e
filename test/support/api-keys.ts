import { randomUUID } from 'node:crypto';

import { apiClient, type Call } from '../../dev/api-client';
import type { RouteCase } from './route-case';

type Org = { admin: { call: Call } };

/** An operator's key, unless `fields` say otherwise. It can stand wherever a member's `call` or `accessToken` does. */
export async function addKey(site: { url: string }, org: Org, fields = {}) {
  const made = await org.admin.call('createApiKey', {
    name: 'Warehouse system',
    role: 'operator',
    ...fields,
  });
  return {
    ...made,
    accessToken: made.key,
    call: apiClient(site.url, made.key),
  };
}

/** The part of `routeCases` for keys and jobs. */
export function keyCases({ admin }: Org) {
  const fields = { name: 'Route case', role: 'operator' } as const;
  /** Or the benchmark's rounds would use up the keys that an organisation may have. */
  async function makeRoom() {
    const { items } = await admin.call('listApiKeys', {});
    for (const { id, name, revokedAt } of items)
      if (name === fields.name && !revokedAt)
        await admin.call('revokeApiKey', { id });
    return fields;
  }
  const newKey = async () => ({
    id: (await admin.call('createApiKey', fields)).id,
  });
  const newJob = async () => ({
    jobNo: randomUUID(),
    customerId: (await admin.call('createCustomer', { name: randomUUID() })).id,
    expected: [{ tag: 'Packages', value: '12' }],
  });
  return {
    listApiKeys: ['admin'],
    createApiKey: ['admin', makeRoom],
    revokeApiKey: ['admin', newKey],
    putJob: ['operator', newJob],
  } satisfies Record<string, RouteCase>;
}
