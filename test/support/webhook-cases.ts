import { once } from 'es-toolkit';

import type { Site } from '../../dev/demo/enrol-team';
import type { TestOrganisation } from './organisation';

/** For route-cases.ts. The address is the test's own server, so nothing goes to anybody else. */
export function webhookCases(site: Site, { admin }: TestOrganisation) {
  const fields = {
    url: `${site.url}/hook`,
    events: ['shipment.reopened' as const],
  };
  const add = async () => ({
    id: (await admin.call('createWebhook', fields)).id,
  });
  // An organisation may have only a few, so the cases share one, and clear away the others.
  const shared = once(add);
  async function withRoom() {
    const { items } = await admin.call('listWebhooks', {});
    for (const { id } of items.slice(4))
      await admin.call('deleteWebhook', { id });
    return fields;
  }
  const delivery = async () => ({
    id: (await admin.call('testWebhook', await shared())).id,
  });

  return {
    listWebhooks: ['admin'],
    getWebhook: ['admin', shared],
    createWebhook: ['admin', () => shared().then(withRoom)],
    updateWebhook: ['admin', async () => ({ ...(await shared()), ...fields })],
    deleteWebhook: ['admin', () => withRoom().then(add)],
    replaceWebhookSecret: ['admin', shared],
    testWebhook: ['admin', shared],
    listDeliveries: ['admin', shared],
    resendDelivery: ['admin', delivery],
  } as const;
}
