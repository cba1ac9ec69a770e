import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { createOrganisation, refusalOf } from '../support/organisation';
import { outputsOf } from '../support/outputs';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);

test("a removed colleague's work stays theirs, and the history, its table and the report say who sent it", async () => {
  const own = await createOrganisation(server);
  const { admin, operator } = own;
  const { historyOf, reportOf, zipOf } = outputsOf(server, own);
  await admin.call('removeUser', { id: operator.id });
  const call = (name, input) =>
    admin.call(name, input, { onBehalfOf: operator.id });

  const shipment = await call('createShipment', { reference: 'R1' });
  const add = (step, tags = {}) =>
    own.upload(shipment, { by: { call }, step, tags });
  await add('Container doors', { 'Container number': 'CSQU3054383' });
  await add('Seal', { 'Seal number': 'SL1234' });
  const { id, takenBy } = await add('Loading');
  await call('updateTags', {
    id,
    tags: [{ tagItemId: own.itemId('Packages'), value: '4' }],
  });
  await call('movePhoto', { id, stepId: own.stepId('Seal') });
  for (const name of ['markDamage', 'clearDamage', 'deletePhoto'])
    await call(name, { id });
  await call('updateShipment', { id: shipment.id, reference: 'R2' });
  await call('submitShipment', { id: shipment.id });
  await call('createLink', {
    shipmentId: shipment.id,
    email: 'desk@customer.test',
  });

  expect(takenBy).toBe(operator.id);
  expect(await historyOf(shipment)).toMatchObject(
    Array(14).fill({
      by: operator.id,
      byName: 'Former user (Demo Operator)',
      sentBy: admin.id,
      sentByName: 'Demo Admin',
    }),
  );
  expect((await zipOf(shipment)).textOf('history.csv')).toContain(
    'submitted the shipment (sent by Demo Admin)',
  );
  expect(
    (await reportOf(shipment)).text.match(/sent by Demo Admin/g),
  ).toHaveLength(2);
  const mail = await server.mailbox.nextMailTo('desk@customer.test');
  expect(mail.text).toContain('has shared the photos');
  expect(mail.text).not.toContain('Former user');
});

test('naming the taker of a photo makes them its author in the same way', async () => {
  const { admin, operator } = org;
  const shipment = await org.draft();
  await org.upload(shipment, { by: admin, takenBy: operator.id });
  await org.upload(shipment, { by: admin, takenBy: admin.id });
  expect(await outputsOf(server, org).historyOf(shipment)).toMatchObject([
    { by: admin.id, sentBy: null, sentByName: null },
    { by: operator.id, sentBy: admin.id },
    { action: 'shipment_created' },
  ]);
});

test("the admin's rights apply, and not those that the author has been left with", async () => {
  const { id } = await org.upload(await org.draft());
  const { changed } = await org.admin.call(
    'deletePhoto',
    { id },
    { onBehalfOf: org.viewer.id },
  );
  expect(changed.deleted).toEqual([{ kind: 'photo', id }]);
});

test('only a member of the same organisation can be named', async () => {
  const stranger = (await createOrganisation(server)).operator;
  const refusals = await Promise.all(
    [stranger.id, randomUUID(), 'somebody'].map(onBehalfOf =>
      refusalOf(
        org.admin.call('createShipment', { reference: 'R1' }, { onBehalfOf }),
      ),
    ),
  );
  expect(refusals.map(({ status }) => status)).toEqual([404, 404, 422]);
});
