import { afterAll, expect, onTestFinished, test } from 'vitest';

import { bearerOf } from '../support/http';
import { addMaster } from '../support/masters';
import { createOrganisation, refusalOf } from '../support/organisation';
import { subscribe } from '../support/receiver';
import { startTestServer } from '../support/server';

const server = await startTestServer({ WEBHOOK_ALLOW: '127.0.0.1' });
afterAll(server.stop);
const org = await createOrganisation(server);
const { admin, operator } = org;
const unstuffing = await addMaster(org, 'unstuffing');

async function listen(...events: string[]) {
  const hook = await subscribe(org, events);
  onTestFinished(() => admin.call('deleteWebhook', hook));
  let seen = 0;
  /** What has come since the last call. Deliveries are queued with their change, so none is still to come. */
  async function news() {
    const { length } = await hook.deliveries();
    await expect.poll(() => hook.requests.length).toBe(length);
    const fresh = hook.verified().slice(seen);
    seen = length;
    return fresh;
  }
  const exceptions = async () =>
    (await news()).map(({ data }) => data.exceptions);
  return { hook, news, exceptions };
}

const submitted = async () =>
  operator.call('submitShipment', await org.completeDraft());

test('each change of status and a deletion arrive with the shipment, and only where they are wanted', async () => {
  const all = await listen(
    'shipment.submitted',
    'shipment.reopened',
    'shipment.closed',
    'shipment.deleted',
  );
  const closing = await listen('shipment.closed');
  const stranger = await subscribe(await createOrganisation(server));

  const first = await submitted();
  expect(await all.news()).toEqual([
    {
      type: 'shipment.submitted',
      timestamp: expect.stringMatching(/^\d{4}-.*Z$/),
      data: { shipment: first },
    },
  ]);
  const reopened = await admin.call('reopenShipment', first);
  await admin.call('deleteShipment', first);
  expect(await all.news()).toMatchObject([
    { type: 'shipment.reopened', data: { shipment: reopened } },
    { type: 'shipment.deleted', data: { shipment: reopened } },
  ]);

  const [one, ...others] = [
    await submitted(),
    await submitted(),
    await submitted(),
  ].map(({ id }) => id);
  await admin.call('closeShipment', { id: one });
  await admin.call('closeShipments', { ids: [one, ...others] });
  const closed = (await closing.news()).map(({ data }) => data.shipment);
  expect(closed.map(({ id }) => id).sort()).toEqual([one, ...others].sort());
  expect(closed[0]).toEqual(await admin.call('getShipment', { id: one }));
  expect(await stranger.deliveries()).toEqual([]);
});

test('a delivery is kept or lost with its change, and a repeated request makes no second one', async () => {
  const { news } = await listen('shipment.closed');
  const { id } = await submitted();
  await server.pool.query(`
    create function fail() returns trigger language plpgsql as $$ begin raise 'at commit'; end $$;
    create constraint trigger fail after insert on webhook_deliveries initially deferred
      for each row execute function fail()`);
  const close = () =>
    admin.call('closeShipment', { id }, { idempotencyKey: id });
  expect((await refusalOf(close())).status).toBe(500);
  await server.pool.query('drop function fail cascade');
  expect((await admin.call('getShipment', { id })).status).toBe('submitted');
  expect(await news()).toEqual([]);

  await close();
  await close();
  expect(await news()).toHaveLength(1);
});

test('an erasure takes the stored deliveries, and is told by the id alone', async () => {
  const { hook, news } = await listen('shipment.submitted', 'shipment.deleted');
  const [kept, { id }] = [await submitted(), await submitted()];
  await news();
  await admin.call('eraseShipment', { id, reason: 'Asked for' });

  await expect.poll(() => hook.requests).toHaveLength(3);
  expect(hook.verified()[2].data).toEqual({ shipment: { id }, erased: true });
  expect(await hook.deliveries()).toMatchObject([
    { type: 'shipment.deleted', shipmentId: id, shipmentReference: null },
    { type: 'shipment.submitted', shipmentId: kept.id },
  ]);
});

test('a mismatch is told once, with what was expected and found, whatever brings it about', async () => {
  const { exceptions } = await listen('shipment.exception');
  const wrongSeal = (expected: string, ...found: string[]) => [
    [{ type: 'mismatch', kind: 'seal', expected, found }],
  ];
  const shipment = await org.draft({ reference: 'EX-7', sealNo: 'SL1111' });
  const seal = value =>
    org.upload(shipment, { step: 'Seal', tags: { 'Seal number': value } });
  const first = await seal('SL2222');
  expect(await exceptions()).toEqual(wrongSeal('SL1111', 'SL2222'));

  await org.upload(shipment);
  await org.tag(first, { 'Seal number': 'SL1111' });
  await org.tag(first, { 'Seal number': 'SL2222' });
  expect(await exceptions()).toEqual([]);

  await seal('SL3333');
  await operator.call('deletePhoto', { id: first.id });
  expect(await exceptions()).toEqual(wrongSeal('SL1111', 'SL2222', 'SL3333'));

  await admin.call('updateShipment', { id: shipment.id, sealNo: 'SL4444' });
  expect(await exceptions()).toEqual(wrongSeal('SL4444', 'SL3333'));

  const list = sealNo => ({
    csv: `Reference,Seal number\nEX-8,${sealNo}`,
    update: 'true',
  });
  await admin.call('importShipments', list('SL5555'));
  const [imported] = (await admin.call('listShipments', { q: 'EX-8' })).items;
  await org.upload(imported, {
    step: 'Seal',
    tags: { 'Seal number': 'SL5555' },
  });
  await admin.call('importShipments', list('SL6666'));
  expect(await exceptions()).toEqual(wrongSeal('SL6666', 'SL5555'));
});

test('damage on a late upload is told once, through a new note and a retake, and a second photo is news', async () => {
  const { exceptions } = await listen('shipment.exception');
  const shipment = await submitted();
  const late = await org.upload(shipment);
  await operator.call('markDamage', { id: late.id, note: 'Dent', count: 2 });
  expect(await exceptions()).toEqual([
    [
      {
        type: 'damage',
        photoId: late.id,
        stepId: late.stepId,
        damage: { note: 'Dent', count: 2 },
      },
    ],
  ]);

  await operator.call('markDamage', { id: late.id, note: 'Deep dent' });
  await org.upload(shipment, { replaces: late.id });
  const { id } = await org.upload(shipment);
  await operator.call('markDamage', { id, note: 'Wet' });
  expect(await exceptions()).toMatchObject([[{ photoId: id }]]);
});

test('a failed check is told also when the same edit mends another, and again in a shipment that its photo joins', async () => {
  const { exceptions } = await listen('shipment.exception');
  const step = await admin.call('createStep', {
    masterId: unstuffing.id,
    name: 'Inside',
    items: ['Floor', 'Roof'].map(label => ({ kind: 'check', label })),
  });
  const answers = (...values: string[]) =>
    values.map((value, index) => ({ tagItemId: step.items[index].id, value }));
  const { id } = await org.upload(await unstuffing.draft(), {
    stepId: step.id,
    tags: JSON.stringify(answers('Fail', 'Pass')),
  });
  await operator.call('updateTags', { id, tags: answers('Pass', 'Fail') });
  const shipmentId = (await unstuffing.draft()).id;
  await operator.call('movePhoto', { id, shipmentId });

  const [floor, roof] = step.items.map(item => [
    {
      type: 'failed_check',
      photoId: id,
      stepId: step.id,
      tag: { id: item.id, label: item.label },
    },
  ]);
  expect(await exceptions()).toEqual([floor, roof, roof]);

  const sound = await org.upload({ id: shipmentId }, { stepId: step.id });
  await operator.call('markDamage', { id: sound.id, note: 'Wet' });
  expect(await exceptions()).toMatchObject([[{ type: 'damage' }]]);
});

test('an exception from before there was a webhook is told with the next one', async () => {
  const shipment = await org.draft();
  const photos = [await org.upload(shipment), await org.upload(shipment)];
  const mark = ({ id }) => operator.call('markDamage', { id, note: 'Wet' });
  await mark(photos[0]);
  const { exceptions } = await listen('shipment.exception');
  await mark(photos[1]);
  expect(await exceptions()).toMatchObject([
    photos.map(({ id }) => ({ photoId: id })),
  ]);
});

test('every new report is told, with a path to its PDF: asked for, on Submit, renewed and for a customer', async () => {
  // Late photos of the tests above may still be waiting for their reports.
  const own = await createOrganisation(server);
  const { admin, operator, viewer } = own;
  const hook = await subscribe(own, ['report.ready']);
  const template = (name: string, runOnSubmit: boolean) =>
    admin.call('createTemplate', {
      name,
      header: '',
      columns: [own.itemId('Seal number')],
      photosPerRow: 2,
      runOnSubmit,
    });
  await template('On Submit', true);
  const { id: templateId } = await template('Claim', false);
  await admin.call('updateOrganisation', { customerTemplateId: templateId });

  const { id } = await admin.call('submitShipment', await own.completeDraft());
  await expect.poll(() => hook.requests).toHaveLength(1);
  await own.upload({ id });
  await expect.poll(() => hook.requests).toHaveLength(2);
  await viewer.call('prepareCustomerReport', { id });
  const order = { templateId, shipmentId: id };
  const asked = await operator.call('generateReport', order);
  await operator.call('generateReport', { ...order, id: asked.id });

  expect(await hook.deliveries()).toHaveLength(4);
  await expect.poll(() => hook.requests).toHaveLength(4);
  const told = hook.verified().map(({ data }) => data);
  expect(told).toMatchObject([
    { report: { templateName: 'On Submit', automatic: true } },
    { report: { templateName: 'On Submit' }, shipment: { photoCount: 3 } },
    { report: { templateName: 'Claim', forCustomer: true } },
    { report: { automatic: false }, shipment: { id } },
  ]);
  expect(asked).toMatchObject(told[3].report);
  const pdf = await fetch(server.url + told[3].report.pdfUrl, {
    headers: bearerOf(viewer),
  });
  expect(await pdf.text()).toMatch(/^%PDF/);
});
