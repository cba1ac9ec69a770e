import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import { text } from 'node:stream/consumers';

import { Webhook } from 'standardwebhooks';
import { onTestFinished } from 'vitest';

import { WEBHOOK_EVENTS } from '@stowshot/data';

import type { TestOrganisation } from './organisation';

type Tls = { cert: Buffer; key: Buffer };

/** A webhook's receiver on loopback, until the test ends. With `tls` it speaks HTTPS. */
export async function startReceiver(tls?: Tls) {
  const server = tls ? createTlsServer(tls) : createServer();
  const receiver = {
    port: 0,
    url: '',
    connections: 0,
    requests: [],
    /** Replace it to fail, or to hang. */
    answer: (response: ServerResponse): unknown => response.end(),
    async comeUp() {
      await once(server.listen(receiver.port, '127.0.0.1'), 'listening');
      receiver.port = server.address().port;
      receiver.url = `${tls ? 'https' : 'http'}://127.0.0.1:${receiver.port}/hook`;
    },
    goDown() {
      server.close();
      server.closeAllConnections();
    },
  };
  server.on('connection', () => receiver.connections++);
  server.on('request', async (request, response) => {
    const { headers } = request;
    receiver.requests.push({ headers, body: await text(request) });
    receiver.answer(response);
  });
  await receiver.comeUp();
  onTestFinished(receiver.goDown);
  return receiver;
}

/** A new receiver, and a webhook that leads to it. */
export async function subscribe(
  { admin }: Pick<TestOrganisation, 'admin'>,
  events: readonly string[] = WEBHOOK_EVENTS,
  tls?: Tls,
) {
  const receiver = await startReceiver(tls);
  const { id, secret } = await admin.call('createWebhook', {
    url: receiver.url,
    events,
  });
  return Object.assign(receiver, {
    id,
    secret,
    /** All that has come, as the library gives it to whoever has the secret. It throws for a wrong signature. */
    verified: () =>
      receiver.requests.map(({ body, headers }) =>
        new Webhook(secret).verify(body, headers),
      ),
    /** Newest first. */
    deliveries: async () =>
      (await admin.call('listDeliveries', { id, limit: 200 })).items,
  });
}

/** Spares a webhook's waiting deliveries their pause. */
export async function hurryDeliveries({ pool }, { id }: { id: string }) {
  await pool.query(
    `update webhook_deliveries set next_try_at = queued_at where webhook_id = $1 and status = 'waiting'`,
    [id],
  );
  await pool.query(
    `select graphile_worker.add_job('sendDeliveries', json_build_object('orgId', org_id, 'webhookId', id))
     from webhooks where id = $1`,
    [id],
  );
}
