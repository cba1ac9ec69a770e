import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { endpoints, fillPath } from '@stowshot/data';

import { fingerprint } from '../../Server/src/utils/fingerprint';
import { bearerOf, send } from '../support/http';
import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const bearer = bearerOf(org.operator);
const prefer = { prefer: 'wait=5, return=representation' };

test('the author of a value is found back through moves and retakes, and named as the reader may know them', async () => {
  const { admin, operator, viewer, draft, upload, itemId } =
    await createOrganisation(server);
  await admin.call('updateUser', { id: viewer.id, role: 'operator' });
  let photo = await upload(await draft());
  const tag = { tagItemId: itemId('Packages'), value: '4' };
  await viewer.call('updateTags', { id: photo.id, tags: [tag] });
  for (const target of [await draft(), await draft()]) {
    await operator.call('movePhoto', { id: photo.id, shipmentId: target.id });
    photo = await upload(target, { replaces: photo.id });
  }
  await admin.call('movePhoto', {
    id: photo.id,
    shipmentId: (await draft()).id,
  });
  await admin.call('removeUser', { id: viewer.id });

  const edit = { id: photo.id, tags: [{ ...tag, value: '5', was: '' }] };
  expect(await refusalOf(operator.call('updateTags', edit))).toMatchObject({
    status: 409,
    code: 'changed_meanwhile',
    conflicts: [{ stored: '4', byName: 'Former user' }],
  });
  const { id, shipmentId, stepId } = photo;
  const deletion = admin.call('deletePhoto', {
    id,
    was: { shipmentId, stepId },
  });
  expect((await refusalOf(deletion)).conflicts).toMatchObject([
    { field: 'shipmentId', byName: 'Demo Admin' },
    { stored: '4', byName: 'Former user (Demo Viewer)' },
  ]);
});

test('of several edits at once from the same value, one is saved', async () => {
  const template = await org.admin.call('createTemplate', {
    name: 'Report',
    header: '',
    columns: [org.itemId('Packages')],
    photosPerRow: 2,
  });
  for (const [name, record, field] of [
    ['updateShipment', await org.draft(), 'reference'],
    ['updateStep', org.steps.at(-1), 'name'],
    ['updateTemplate', template, 'header'],
  ]) {
    const edit = value => ({ id: record.id, [field]: value, was: record });
    const replies = await Promise.all(
      ['A', 'B', 'C'].map(value =>
        send(server, name, edit(value), bearerOf(org.admin)),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  }
});

test('deleting a photo has a reply only on request', async () => {
  const shipment = await org.draft();
  async function statusWith(headers) {
    const { id } = await org.upload(shipment);
    return (await send(server, 'deletePhoto', { id }, headers)).status;
  }
  expect(await statusWith(bearer)).toBe(204);
  expect(await statusWith({ ...bearer, ...prefer })).toBe(200);

  const { paths } = await (
    await fetch(`${server.url}/api/openapi.json`)
  ).json();
  const { parameters, responses } = paths['/photos/{id}'].delete;
  expect(parameters.map(({ name }) => name)).toEqual([
    'id',
    'Idempotency-Key',
    'Done-At',
    'On-Behalf-Of',
    'Prefer',
  ]);
  expect(Object.keys(responses)).toEqual(['200', '204', 'default']);
  expect(paths['/photos'].post.parameters).toMatchObject([
    { name: 'Done-At' },
    { name: 'On-Behalf-Of' },
  ]);
});

const id = randomUUID();
// Each input is as the first release parsed it, with its keys in that order.
test.each([
  ['updateShipment', { reference: 'R2', sealNo: null, id }, { id }],
  [
    'updateTags',
    {
      id,
      tags: [{ tagItemId: id, value: '4', source: 'manual', preferred: true }],
    },
    { tags: [] },
  ],
  ['markDamage', { note: 'Wet', id }, { id }],
  ['clearDamage', { id }, { id }],
  ['movePhoto', { id, shipmentId: id, stepId: id }, { id }],
  ['deletePhoto', { id }, null],
])(
  '%s, repeated after an upgrade, gets the reply from before it',
  async (name, input, reply) => {
    const { method, path } = endpoints[name];
    const route = `${org.id} ${method.toUpperCase()} ${fillPath(path, input).path}`;
    await server.pool.query(
      "insert into idempotency_keys values ($1, $2, $3, 'infinity')",
      [
        fingerprint([org.operator.id, route, name]),
        fingerprint(input),
        JSON.stringify(reply),
      ],
    );
    const response = await send(server, name, input, {
      ...bearer,
      ...prefer,
      'idempotency-key': name,
    });
    expect([response.status, await response.text()]).toEqual(
      reply ? [200, JSON.stringify(reply)] : [204, ''],
    );
  },
);
