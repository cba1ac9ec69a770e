// Every address here is that of a receiver which the test has started on loopback.
import { randomUUID } from 'node:crypto';

import { Webhook } from 'standardwebhooks';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import which from 'which';

import { LIMITS } from '@stowshot/data';

import { secretOf } from '../../Server/src/features/webhooks/secrets';
import { createOrganisation, refusalOf } from '../support/organisation';
import { certifyPrivately } from '../support/private-ca';
import { hurryDeliveries, startReceiver, subscribe } from '../support/receiver';
import { startTestServer } from '../support/server';

const server = await startTestServer({ WEBHOOK_ALLOW: '127.0.0.0/30' });
afterAll(server.stop);
const org = await createOrganisation(server);
const { admin } = org;
const events = ['shipment.deleted'];

async function listen(to = org) {
  const hook = await subscribe(to, events);
  onTestFinished(() => to.admin.call('deleteWebhook', hook));
  return hook;
}

const causeEvent = async (to = org) =>
  to.admin.call('deleteShipment', await to.draft());
const newest = hook => expect.poll(async () => (await hook.deliveries())[0]);
const answerWith = (status: number, headers?: object) => response =>
  response.writeHead(status, headers).end();
const hang = () => undefined;

/** What becomes of Send a test to an address. */
async function outcomeAt(url: string, { call } = admin) {
  const { id } = await call('createWebhook', { url, events });
  await call('testWebhook', { id });
  const outcome = await vi.waitUntil(async () => {
    const [delivery] = (await call('listDeliveries', { id })).items;
    return delivery.status !== 'waiting' && delivery;
  }, 30_000);
  await call('deleteWebhook', { id });
  return outcome;
}

test('a refused delivery keeps its id and body, is signed afresh, and is given up after three days', async () => {
  const hook = await listen();
  hook.answer = answerWith(503);
  await causeEvent();
  // The first pause is real.
  await newest(hook).toMatchObject({ tries: 2 });
  const [first, second] = hook.requests;
  const [waiting] = await hook.deliveries();
  expect(waiting).toMatchObject({
    id: first.headers['webhook-id'],
    status: 'waiting',
    reason: 'refused',
    replyStatus: 503,
    shipmentReference: 'R1',
  });
  expect(Date.parse(waiting.nextTryAt) - Date.parse(waiting.lastTriedAt)).toBe(
    30_000,
  );
  expect(second.body).toBe(first.body);
  expect(second.headers['webhook-id']).toBe(waiting.id);
  const [before, after] = hook.requests.map(
    ({ headers }) => headers['webhook-timestamp'],
  );
  expect(after - before).toBeGreaterThanOrEqual(4);
  expect(hook.verified()).toHaveLength(2);

  async function tryAfter(age: string) {
    await server.pool.query(
      'update webhook_deliveries set queued_at = now() - $2::interval where id = $1',
      [waiting.id, age],
    );
    await hurryDeliveries(server, hook);
  }
  await tryAfter('71 hours');
  await newest(hook).toMatchObject({ tries: 3, status: 'waiting' });
  expect(await admin.call('getWebhook', hook)).toMatchObject({
    retryingCount: 1,
    failedCount: 0,
  });
  await tryAfter('73 hours');
  await newest(hook).toMatchObject({ status: 'failed', nextTryAt: null });
  expect(await admin.call('getWebhook', hook)).toMatchObject({
    retryingCount: 0,
    failedCount: 1,
    lastDeliveredAt: null,
  });

  await admin.call('resendDelivery', waiting);
  await newest(hook).toMatchObject({ tries: 1, status: 'waiting' });
  const mended = await startReceiver();
  await admin.call('updateWebhook', { id: hook.id, url: mended.url });
  await newest(hook).toMatchObject({ status: 'delivered', reason: null });
  expect(mended.requests).toMatchObject([
    { body: first.body, headers: { 'webhook-id': waiting.id } },
  ]);
});

test("a webhook's events can be changed without its address", async () => {
  const hook = await listen();
  const change = { events: ['shipment.closed'] };
  await admin.call('updateWebhook', { id: hook.id, ...change });
  expect(await admin.call('getWebhook', hook)).toMatchObject(change);
});

test('a webhook has figures of its own, and what is done to another leaves it alone', async () => {
  const [hook, other] = [await listen(), await listen()];
  hook.answer = answerWith(500);
  await causeEvent();
  await newest(other).toMatchObject({ status: 'delivered' });
  await newest(hook).toMatchObject({ reason: 'refused' });
  await server.pool.query(
    `update webhook_deliveries set next_try_at = now() + interval '1 hour' where webhook_id = $1`,
    [hook.id],
  );
  await admin.call('testWebhook', hook);
  await newest(hook).toMatchObject({ status: 'failed' });
  const { items } = await admin.call('listDeliveries', {
    id: hook.id,
    status: 'failed',
  });
  expect(items).toMatchObject([{ type: 'webhook.test' }]);
  const state = async () => [
    await admin.call('getWebhook', hook),
    await hook.deliveries(),
  ];
  const before = await state();
  expect(before[0]).toMatchObject({
    retryingCount: 1,
    failedCount: 0,
    lastDeliveredAt: null,
  });

  await admin.call('updateWebhook', { id: other.id, url: `${other.url}/2` });
  await admin.call('replaceWebhookSecret', other);
  await admin.call('resendDelivery', (await other.deliveries())[0]);
  expect(await state()).toEqual(before);
  const { length } = hook.requests;
  await admin.call('testWebhook', hook);
  await expect.poll(hook.verified).toHaveLength(length + 1);
});

test('Send again counts even while a try is under way', async () => {
  const hook = await listen();
  const held = [];
  hook.answer = response => held.push(response);
  await causeEvent();
  await expect.poll(() => held).toHaveLength(1);
  expect((await admin.call('getWebhook', hook)).retryingCount).toBe(0);
  await admin.call('resendDelivery', (await hook.deliveries())[0]);
  hook.answer = answerWith(204);
  held[0].end();
  await newest(hook).toMatchObject({ status: 'delivered' });
  expect(hook.requests).toHaveLength(2);
});

test('receivers that hang hold up no other receiver, mail or thumbnail, and are given ten seconds', async () => {
  const others = [];
  for (let count = 0; count < 3; count++)
    others.push(await createOrganisation(server));
  // More of them than the queue has workers.
  const hanging = [];
  for (const each of others)
    for (let count = 1; count < LIMITS.webhooks; count++)
      hanging.push(Object.assign(await listen(each), { answer: hang }));
  const [busy] = others;
  const healthy = await listen(busy);
  for (const each of others) await causeEvent(each);
  await expect
    .poll(() => hanging.every(({ requests }) => requests.length > 0))
    .toBe(true);

  await causeEvent(busy);
  await expect.poll(() => healthy.requests).toHaveLength(2);
  const photo = await busy.upload(await busy.draft());
  await expect
    .poll(() => server.storedFiles(photo.id))
    .toContainEqual(expect.stringContaining('thumb'));
  const email = `${randomUUID()}@new.test`;
  await busy.admin.call('inviteUser', { email, role: 'viewer' });
  await server.mailbox.nextMailTo(email);
  const oldest = async () => (await hanging[0].deliveries()).at(-1);
  expect(await oldest()).toMatchObject({ tries: 0 });

  await expect.poll(oldest).toMatchObject({ tries: 1, reason: 'timeout' });
});

test('Send a test and Send again pass the deliveries that wait behind a slow receiver', async () => {
  const hook = await listen();
  await causeEvent();
  await newest(hook).toMatchObject({ status: 'delivered' });
  const [old] = await hook.deliveries();

  const held = [];
  hook.answer = response => held.push(response);
  for (let count = 0; count < 3; count++) await causeEvent();
  await expect.poll(() => held).toHaveLength(1);
  await admin.call('resendDelivery', old);
  const { id } = await admin.call('testWebhook', hook);
  hook.answer = answerWith(204);
  held[0].end();

  await expect.poll(() => hook.requests).toHaveLength(6);
  const ids = hook.requests.map(({ headers }) => headers['webhook-id']);
  expect(ids.slice(2, 4)).toEqual([id, old.id]);
});

test('a redirect is not followed, an endless reply is not read, and each failure has its reason', async () => {
  const [receiver, elsewhere] = [await startReceiver(), await startReceiver()];
  const outcomeOf = answer =>
    outcomeAt(Object.assign(receiver, { answer }).url);

  expect(
    await outcomeOf(answerWith(307, { location: elsewhere.url })),
  ).toMatchObject({ status: 'failed', reason: 'redirected', replyStatus: 307 });
  expect(elsewhere.connections).toBe(0);

  const hungUp = vi.fn();
  expect(
    await outcomeOf(response => response.on('close', hungUp).write('more…')),
  ).toMatchObject({ status: 'delivered', replyStatus: 200 });
  await expect.poll(() => hungUp).toHaveBeenCalled();

  for (const answer of [
    response => response.socket.end('SSH-2.0\r\n'),
    answerWith(200, { padding: 'x'.repeat(20_000) }),
    answerWith(101, { connection: 'upgrade', upgrade: 'websocket' }),
  ])
    expect(await outcomeOf(answer)).toMatchObject({ status: 'failed' });

  receiver.goDown();
  expect(await outcomeAt(receiver.url)).toMatchObject({
    reason: 'unreachable',
    replyStatus: null,
    tries: 1,
  });
});

test.skipIf(!which.sync('openssl', { nothrow: true }))(
  'a certificate that is not trusted gets nothing',
  async () => {
    const receiver = await startReceiver(await certifyPrivately());
    expect(await outcomeAt(receiver.url)).toMatchObject({
      reason: 'bad_certificate',
    });
    expect(receiver.requests).toEqual([]);
  },
);

test('by default loopback is refused, however it is spelt, and a range admits only what it names', async () => {
  const guarded = await startTestServer();
  onTestFinished(guarded.stop);
  const theirs = await createOrganisation(guarded);
  const receiver = await startReceiver();
  const at = (host: string) => `http://${host}:${receiver.port}/`;
  const refused = { status: 'failed', reason: 'private_address' };
  const mapped = at('[::ffff:127.0.0.1]');
  const spellings = ['127.0.0.1', 'localhost', '2130706433', '0x7f.1'].map(at);

  for (const url of [...spellings, mapped, `HTTPS${at('localhost').slice(4)}`])
    expect(await outcomeAt(url, theirs.admin), url).toMatchObject(refused);
  expect(await outcomeAt(mapped)).toMatchObject(refused);
  expect(receiver.connections).toBe(0);
  expect(await outcomeAt(receiver.url)).toMatchObject({ status: 'delivered' });
});

test('the secret is given once and stored nowhere, and a new one signs from then on', async () => {
  const receiver = await startReceiver();
  const fields = { id: randomUUID(), url: receiver.url, events };
  const keyed = { idempotencyKey: fields.id };
  const { secret, ...webhook } = await admin.call(
    'createWebhook',
    fields,
    keyed,
  );
  onTestFinished(() => admin.call('deleteWebhook', fields));
  expect(await admin.call('createWebhook', fields, keyed)).toEqual({
    ...webhook,
    secret: null,
  });
  expect((await admin.call('listWebhooks', {})).items).toEqual([webhook]);

  const next = await admin.call('replaceWebhookSecret', fields, keyed);
  await admin.call('testWebhook', fields);
  await expect.poll(() => receiver.requests).toHaveLength(1);
  const [{ body, headers }] = receiver.requests;
  expect(new Webhook(next.secret).verify(body, headers)).toMatchObject({
    type: 'webhook.test',
    data: { webhookId: fields.id },
  });
  expect(() => new Webhook(secret).verify(body, headers)).toThrow(/signature/);

  const { rows } = await server.pool.query(
    `select schema_to_xml('public', false, false, '')::text || schema_to_xml('graphile_worker', false, false, '')::text as all`,
  );
  expect(rows[0].all).toContain(receiver.url);
  for (const each of [secret, next.secret])
    expect(rows[0].all + server.log.join()).not.toContain(each.slice(6));
});

test('a copy of the database does not give the secret', () => {
  const secretWith = AUTH_SECRET =>
    secretOf({ ...server.settings, AUTH_SECRET }, { secretSeed: 'stored' });
  expect(secretWith('one')).not.toBe(secretWith('another'));
});

test('old deliveries are pruned, but none that waits', async () => {
  const hook = await listen();
  await causeEvent();
  await newest(hook).toMatchObject({ status: 'delivered' });
  hook.answer = answerWith(500);
  await causeEvent();
  await newest(hook).toMatchObject({ tries: 1, status: 'waiting' });
  await server.pool.query(`
    update webhook_deliveries set expires_at = expires_at - interval '30 days 1 minute';
    select graphile_worker.add_job('tidyUp')`);
  await expect.poll(hook.deliveries).toMatchObject([{ status: 'waiting' }]);
});

test('bad fields are refused by name, and so is one webhook too many', async () => {
  const { url } = await startReceiver();
  const { admin: theirs } = await createOrganisation(server);
  const add = fields =>
    theirs.call('createWebhook', { url, events, ...fields });
  for (const bad of [
    url.replace('http', 'ftp'),
    url.replace('http://', ''),
    url.replace('//', '//name:password@'),
    url.replace('/hook', '99999/'),
    url + 'x'.repeat(LIMITS.webhookUrlLength),
  ])
    expect((await refusalOf(add({ url: bad }))).fields).toHaveProperty('url');
  for (const bad of [[], ['shipment.lost']])
    expect((await refusalOf(add({ events: bad }))).status).toBe(422);

  for (let count = 0; count < LIMITS.webhooks; count++) await add({});
  expect((await refusalOf(add({}))).code).toBe('limit_reached');
});
