import { hash, randomUUID } from 'node:crypto';

import { camelCase, difference, sortBy } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { describeDeed } from '@stowshot/data';

import { apiClient } from '../../dev/api-client';
import {
  CASCADES,
  FATES,
  UNRELATED,
} from '../../Server/src/features/keeping/fates';
import { addKey } from '../support/api-keys';
import { bearerOf, send } from '../support/http';
import { COPY_JOBS, finishJobs, stillStored } from '../support/keeping';
import { mailQueueOf } from '../support/mail-queue';
import {
  createOrganisation,
  plainPicture,
  refusalOf,
} from '../support/organisation';
import { subscribe } from '../support/receiver';
import { startTestServer } from '../support/server';

const server = await startTestServer({ WEBHOOK_ALLOW: '127.0.0.1' });
afterAll(server.stop);
const org = await createOrganisation(server);
const { admin, operator } = org;
const anyone = apiClient(server.url);
const jpeg = await plainPicture().jpeg().toBuffer();
const template = await admin.call('createTemplate', {
  name: 'Claim',
  header: '',
  columns: ['Pallet ID', 'Seal number'].map(org.itemId),
  photosPerRow: 2,
});

/** A picture that a search can know by the text that trails it. */
const marked = (text: string) => Buffer.concat([jpeg, Buffer.from(text)]);
const once = () => ({ idempotencyKey: randomUUID() });
const erase = ({ id }, reason = 'The driver asked') =>
  admin.call('eraseShipment', { id, reason });
const report = ({ id }) =>
  operator.call('generateReport', { shipmentId: id, templateId: template.id });
const storyOf = async ({ id }) =>
  (await admin.call('listHistory', { id, limit: 200 })).items.reverse();
const move = ({ id }, to) =>
  operator.call('movePhoto', { id, shipmentId: to.id });
const neighboursOf = async ({ id }) =>
  (await admin.call('getStakes', { id })).neighbours;
const codeOf = async (call: Promise<unknown>) => (await refusalOf(call)).code;

test("after an erasure, neither the whole database nor the file store holds one of the shipment's values or pictures", async () => {
  const hook = await subscribe(org);
  onTestFinished(() => admin.call('deleteWebhook', hook));
  const key = await addKey(server, org);
  await admin.call('updateOrganisation', {
    recordLocation: true,
    customerTemplateId: template.id,
  });
  await admin.call('updateMe', { mailOnException: true });
  const customer = await admin.call('createCustomer', {
    name: 'Acme',
    contacts: ['office@acme.test'],
    mailOnSubmit: true,
  });
  const handover = await admin.call('createStep', {
    name: 'Handover',
    items: [{ kind: 'signature', label: 'Driver' }],
  });
  const neighbour = await org.draft({ reference: 'Next door' });
  await org.upload(neighbour, {
    bytes: marked('STAYS-PICTURE'),
    tags: { 'Pallet ID': 'STAYS-GOODS' },
  });
  await finishJobs(server, ...COPY_JOBS);
  const filesBefore = await server.storedFiles('');

  const secrets: string[] = [];
  const secret = (text: string) => (secrets.push(text), text);
  const picture = (name: string) => {
    const bytes = marked(secret(`PICTURE-${name}`));
    secret(hash('sha256', bytes));
    return bytes;
  };

  // It comes from a booking list, and another system and a person then edit it.
  const list = {
    csv: `Reference,Booking number\n${secret('QZFIRSTNAME')},${secret('QZBOOKING1')}`,
  };
  const importKey = once();
  await operator.call('importShipments', list, importKey);
  const [{ id }] = (await admin.call('listShipments', { q: 'QZBOOKING1' }))
    .items;
  const job = {
    jobNo: secret('QZJOB77'),
    shipmentId: id,
    reference: 'QZFIRSTNAME',
    customerId: customer.id,
    expected: [{ tag: 'Pallet ID', value: secret('QZEXPECTED') }],
  };
  await key.call('putJob', job, once());
  const [edit, editKey] = [
    { id, reference: 'EX-1', sealNo: secret('QZORDERED') },
    once(),
  ];
  await operator.call('updateShipment', edit, editKey);

  await org.upload(
    { id },
    {
      step: 'Container doors',
      bytes: picture('DOORS'),
      tags: { 'Container number': secret('TGHU7654320') },
      ocrText: secret('QZPRINTED'),
      latitude: secret('51.908765'),
      longitude: '4.4',
      accuracy: '5',
    },
  );
  const blurred = await org.upload(
    { id },
    { bytes: picture('BLURRED'), tags: { 'Pallet ID': secret('QZTYPO') } },
  );
  const retake = await org.upload(
    { id },
    { bytes: picture('RETAKE'), replaces: blurred.id },
  );
  const tags = [
    { tagItemId: org.itemId('Pallet ID'), value: secret('QZGOODS') },
  ];
  await operator.call('updateTags', { id: retake.id, tags }, once());
  await operator.call(
    'markDamage',
    { id: retake.id, note: secret('QZDAMAGE') },
    once(),
  );
  await operator.call(
    'setDrawing',
    { id: retake.id, drawing: `64x48;${secret('L11,12 13,14')}` },
    once(),
  );
  const dropped = await org.upload(
    { id },
    { bytes: picture('DROPPED'), tags: { 'Pallet ID': secret('QZDROPPED') } },
  );
  await operator.call('deletePhoto', { id: dropped.id }, once());
  await org.upload(
    { id },
    {
      stepId: handover.id,
      bytes: picture('SIGNED'),
      tags: JSON.stringify([
        {
          tagItemId: handover.items[0].id,
          value: `${secret('Quirin Zebedee')}|1000x500;${secret('L123,377 180,140')}`,
        },
      ]),
    },
  );

  // Its seal was photographed, retaken and reported on in the wrong shipment.
  const astray = await org.upload(neighbour, {
    step: 'Seal',
    bytes: picture('ASTRAY'),
  });
  const seal = [
    { tagItemId: org.itemId('Seal number'), value: secret('QZSEAL9') },
  ];
  await operator.call('updateTags', { id: astray.id, tags: seal }, once());
  const moved = await org.upload(neighbour, {
    step: 'Seal',
    bytes: picture('MOVED'),
    replaces: astray.id,
  });
  const neighboursLink = await admin.call('createLink', {
    shipmentId: neighbour.id,
    templateId: template.id,
  });
  await (await send(server, 'getSharedReport', neighboursLink)).arrayBuffer();
  await report(neighbour);
  await operator.call('movePhoto', { id: moved.id, shipmentId: id }, once());
  // This edit corrects a mismatch.
  await operator.call(
    'updateShipment',
    { id, sealNo: secret('QZCORRECTED') },
    once(),
  );

  await operator.call('submitShipment', { id }, once());
  await mailQueueOf(server).mailsTo('office@acme.test');
  await report({ id });
  const piece = Buffer.from(secret('PICTURE-IN-PIECES'));
  await operator.call('uploadPiece', {
    ...{ id: randomUUID(), shipmentId: id, sha256: '0'.repeat(64) },
    ...{ sizeBytes: 1000, offset: 0, image: new Blob([piece]) },
  });
  const other = await operator.call(
    'submitShipment',
    await org.completeDraft(),
  );
  const [closing, closingKey] = [{ ids: [id, other.id] }, once()];
  await admin.call('closeShipments', closing, closingKey);
  const email = secret('quirin@haulier.test');
  server.mailbox.refusals.set(email, {
    at: 'RCPT',
    responseCode: 451,
    message: `Not now for ${email}`,
  });
  const link = await admin.call('createLink', {
    ...{ shipmentId: id, templateId: template.id, email },
    message: secret('QZMESSAGE'),
  });
  await (await send(server, 'getSharedReport', link)).arrayBuffer();
  const failedMails = `select from graphile_worker.jobs where last_error like '%quirin%' and locked_at is null`;
  await expect
    .poll(async () => (await server.pool.query(failedMails)).rowCount)
    .toBe(1);
  await finishJobs(server, ...COPY_JOBS, 'removeFiles');

  // The search does find them. Only the files of the retaken and deleted photos have gone already.
  expect(difference(secrets, await stillStored(server, secrets))).toEqual([
    'PICTURE-BLURRED',
    'PICTURE-DROPPED',
    'PICTURE-ASTRAY',
  ]);

  const erasure = await erase({ id });
  expect(erasure).toMatchObject({
    reference: 'EX-1',
    reason: 'The driver asked',
    by: admin.id,
    byName: admin.displayName,
  });
  await expect
    .poll(() => admin.call('getErasure', { id }))
    .toEqual({ ...erasure, files: 'gone' });
  const kept = ['STAYS-PICTURE', 'STAYS-GOODS', 'The driver asked'];
  expect(await stillStored(server, [...secrets, ...kept])).toEqual(kept);
  const ofOther = (await admin.call('listPhotos', { shipmentId: other.id }))
    .items;
  expect(
    difference(await server.storedFiles(''), filesBefore).filter(
      path => !ofOther.some(photo => path.includes(photo.id)),
    ),
  ).toEqual([]);

  // Nothing brings it back.
  for (const repeat of [
    () => operator.call('importShipments', list, importKey),
    () => operator.call('updateShipment', edit, editKey),
    () => admin.call('closeShipments', closing, closingKey),
    () => key.call('putJob', { jobNo: job.jobNo }),
    () => org.draft({ id }),
    () => org.upload(neighbour, { id: retake.id }),
  ])
    expect(await codeOf(repeat())).toBe('already_deleted');
  expect(await codeOf(org.upload({ id }, { bytes: picture('LATE') }))).toBe(
    'not_found',
  );
  await finishJobs(server, 'confirmErasure');
  expect(await stillStored(server, secrets)).toEqual([]);
  await expect
    .poll(() => hook.verified().map(({ data }) => data))
    .toContainEqual({ shipment: { id }, erased: true });

  // The neighbour keeps its own, and says that something has gone.
  expect((await storyOf(neighbour)).slice(-3).map(describeDeed)).toEqual([
    'moved a photo to another shipment',
    "updated the shipment to match its photos' tags",
    'removed what this history and earlier reports showed of an erased shipment',
  ]);
  expect((await send(server, 'getSharedReport', neighboursLink)).status).toBe(
    200,
  );
  await admin.call('updateOrganisation', { customerTemplateId: null });
}, 120_000);

test('every table has a fate, and the database bears it out', async () => {
  const { rows } = await server.pool.query(`
    with recursive cascading (id) as (
      select 'shipments'::regclass::oid
      union select conrelid from pg_constraint join cascading on confrelid = id where confdeltype = 'c'
    )
    select relname as name, oid in (table cascading) as cascades, exists (
      select from pg_attribute where attrelid = oid and attname ~ '(shipment|photo)_ids?$'
    ) as "namesOne"
    from pg_class
    where relkind in ('r', 'p') and relnamespace = 'public'::regnamespace
      and relname !~ '^(kysely_|rate_limits$)'`);
  expect(rows.map(({ name }) => camelCase(name)).sort()).toEqual(
    Object.keys(FATES).sort(),
  );
  for (const { name, cascades, namesOne } of rows) {
    const fate = FATES[camelCase(name)];
    if (fate === CASCADES) expect(cascades, name).toBe(true);
    if (fate === UNRELATED) expect(namesOne, name).toBe(false);
  }
});

test('a deleted shipment can be erased, and a repeat changes nothing', async () => {
  const { id } = await org.draft({ reference: 'Gone', sealNo: 'QZGONE1' });
  await org.upload({ id }, { tags: { 'Pallet ID': 'QZGONE2' } });
  await operator.call('deleteShipment', { id });
  const { nextCursor: cursor } = await operator.call('listChanges', {
    cursor: 'now',
  });
  expect(await codeOf(admin.call('getErasure', { id }))).toBe('not_found');
  expect(
    (await admin.call('listDeletedShipments', { q: 'gone' })).items,
  ).toMatchObject([{ files: null }]);

  const [first, twin] = await Promise.all([erase({ id }), erase({ id })]);
  expect(await erase({ id }, 'Another reason')).toEqual({
    ...first,
    files: 'gone',
  });
  expect(twin.at).toBe(first.at);
  expect(await stillStored(server, ['QZGONE1', 'QZGONE2'])).toEqual([]);
  expect((await storyOf({ id })).map(describeDeed)).toEqual([
    'created the shipment',
    'added a photo to “Loading”',
    'deleted the shipment “Gone”',
    'erased the shipment “Gone”',
  ]);
  expect(
    (await admin.call('listDeletedShipments', { q: 'gone' })).items,
  ).toMatchObject([
    {
      action: 'shipment_erased',
      files: 'gone',
      changes: [{ to: 'The driver asked' }],
    },
  ]);
  expect(await operator.call('listChanges', { cursor })).toMatchObject({
    deleted: [{ kind: 'shipment', id }],
    erased: [id],
  });
  expect(await codeOf(operator.call('listHistory', { id }))).toBe('not_found');
  expect(await codeOf(erase({ id: randomUUID() }))).toBe('not_found');
  expect(await codeOf(erase(await org.draft(), ' '))).toBe('invalid');
});

test("a photo that was moved out stays whole, as does another organisation's shipment of the same id", async () => {
  const [from, to] = [
    await org.draft({ reference: 'From' }),
    await org.draft(),
  ];
  const photo = await org.upload(from, { tags: { 'Pallet ID': 'Tea' } });
  await move(photo, to);
  const strangers = await createOrganisation(server);
  await strangers.draft({ id: from.id });
  const theirKey = once();
  const theirEdit = () =>
    strangers.operator.call(
      'updateShipment',
      { id: from.id, sealNo: 'SL7777' },
      theirKey,
    );
  const theirReply = await theirEdit();

  await erase(from);
  await finishJobs(server, 'purgeErased', 'confirmErasure');
  expect(
    (await send(server, 'getPhotoOriginal', photo, bearerOf(admin))).status,
  ).toBe(200);
  expect((await storyOf(to))[1]).toMatchObject({
    subject: null,
    sha256: photo.sha256,
    changes: [{ field: 'stepId' }, { to: 'Tea' }],
  });
  expect(await theirEdit()).toEqual(theirReply);

  await erase(to);
  expect((await storyOf(from)).at(-1).action).toBe('shipment_erased');
});

test('a photo stays whole even if no history tells that it was moved out', async () => {
  const [from, to] = [await org.draft(), await org.draft()];
  const photo = await org.upload(from);
  await server.pool.query('update photos set shipment_id = $2 where id = $1', [
    photo.id,
    to.id,
  ]);
  await erase(from);
  await finishJobs(server, 'purgeErased');
  expect(await server.files.has(photo.storagePath)).toBe(true);
});

test('an erasure follows a photo through every shipment that it has passed, and takes nothing else of theirs', async () => {
  const hook = await subscribe(org, ['shipment.exception']);
  onTestFinished(() => admin.call('deleteWebhook', hook));
  const [first, second, last, bystander] = await Promise.all(
    ['First', 'Second', 'Last', 'Bystander'].map(reference =>
      org.draft({ reference }),
    ),
  );
  async function addDamaged(shipment, note) {
    const { id } = await org.upload(shipment);
    await operator.call('markDamage', { id, note });
    return { id };
  }
  const deleted = await org.upload(first, { tags: { 'Pallet ID': 'Coffee' } });
  await operator.call('deletePhoto', { id: deleted.id });
  await addDamaged(bystander, 'Wet');
  const photo = await addDamaged(first, 'QZDENT');
  await report(first);
  for (const to of [second, last]) await move(photo, to);
  await addDamaged(first, 'Torn');

  expect(sortBy(await neighboursOf(last), ['reference'])).toEqual([
    { reference: 'First', reportCount: 1 },
    { reference: 'Second', reportCount: 0 },
  ]);
  await admin.call('holdShipment', { id: first.id });
  expect(await codeOf(erase(last))).toBe('on_hold');
  await admin.call('liftHold', { id: first.id });
  await erase(last);

  const story = await storyOf(first);
  expect(story.at(-1).action).toBe('traces_erased');
  expect(JSON.stringify(story)).toMatch(/Coffee.*Torn/);
  expect(JSON.stringify(story)).not.toContain('QZDENT');
  expect(await hook.deliveries()).toMatchObject([
    { shipmentId: first.id },
    { shipmentId: bystander.id },
  ]);
  const { rows } = await server.pool.query(
    'select key from former_files where shipment_id = $1',
    [first.id],
  );
  expect(rows).toEqual([{ key: deleted.storagePath }]);
});

test('a photo that was moved out and back is erased where it has been', async () => {
  const [home, away] = [await org.draft(), await org.draft()];
  const photo = await org.upload(home, { tags: { 'Pallet ID': 'QZBACK' } });
  for (const to of [away, home]) await move(photo, to);
  await erase(home);
  expect(JSON.stringify(await storyOf(away))).not.toContain('QZBACK');
});

test("a neighbour's history loses only the numbers that an erased photo had, and that are no longer its own", async () => {
  const [donor, taker] = [await org.draft(), await org.draft()];
  for (const edit of [
    { reference: 'LOT1' },
    ...['SL1111', 'SL2222', 'SL3333', 'SL4444'].map(sealNo => ({ sealNo })),
  ])
    await operator.call('updateShipment', { id: donor.id, ...edit });
  await org.upload(donor, { step: 'Seal', tags: { 'Seal number': 'SL1111' } });
  const photo = await org.upload(donor);
  for (const value of ['LOT1', 'SL1111', 'SL2222', 'SL4444'])
    await org.tag(photo, { 'Pallet ID': value });
  await move(photo, taker);
  await erase(taker);

  const edits = (await storyOf(donor)).filter(
    ({ action }) => action === 'shipment_edited',
  );
  expect(edits.flatMap(({ changes }) => changes)).toMatchObject([
    { to: 'LOT1' },
    { from: null, to: 'SL1111' },
    { from: 'SL3333', to: 'SL4444' },
  ]);
});

test("a link's visitor and a customer's viewer cannot tell an erasure from a withdrawal", async () => {
  const customer = await admin.call('createCustomer', { name: 'Own Cargo' });
  const viewer = await org.customersViewer(customer);
  async function seenAfter(
    end: (id: string, linkId: string) => Promise<unknown>,
  ) {
    const { id } = await operator.call(
      'submitShipment',
      await org.completeDraft(),
    );
    await admin.call('updateShipment', { id, customerId: customer.id });
    const link = await admin.call('createLink', { shipmentId: id });
    const before = await viewer.call('listChanges', { cursor: 'now' });
    await end(id, link.id);
    const { nextCursor, ...news } = await viewer.call('listChanges', {
      cursor: before.nextCursor,
    });
    const refusals = [
      await refusalOf(anyone('getShared', { token: link.token })),
      await refusalOf(viewer.call('getShipment', { id })),
      await refusalOf(viewer.call('getErasure', { id })),
    ];
    return JSON.stringify([news, refusals]).replaceAll(id, 'its id');
  }
  expect(await seenAfter(id => erase({ id }))).toBe(
    await seenAfter(async (id, linkId) => {
      await admin.call('revokeLink', { id: linkId });
      await admin.call('updateShipment', { id, customerId: null });
    }),
  );
});

test('the question before Erase is told what other shipments would lose, also once this one is deleted', async () => {
  const [donor, taker] = [
    await org.draft({ reference: 'Donor' }),
    await org.draft(),
  ];
  const unaffected = await report(donor);
  const { id } = await org.upload(donor);
  await report(donor);
  await move({ id }, taker);
  const told = [{ reference: 'Donor', reportCount: 1 }];
  expect(await neighboursOf(donor)).toEqual([]);
  expect(await neighboursOf(taker)).toEqual(told);

  await operator.call('deleteShipment', { id: taker.id });
  expect(await neighboursOf(taker)).toEqual(told);
  expect(await codeOf(operator.call('getStakes', { id: taker.id }))).toBe(
    'not_found',
  );
  await erase(taker);
  expect(
    (await admin.call('listReports', { shipmentId: donor.id })).items,
  ).toMatchObject([{ id: unaffected.id }]);
});

test('the question before Delete is told of a past submission, the photos and the live links', async () => {
  const { id } = await org.completeDraft();
  const stakes = () => operator.call('getStakes', { id });
  expect(await stakes()).toEqual({
    wasSubmitted: false,
    photoCount: 2,
    liveLinkCount: 0,
    neighbours: [],
  });
  await operator.call('submitShipment', { id });
  await admin.call('createLink', { shipmentId: id });
  await admin.call(
    'revokeLink',
    await admin.call('createLink', { shipmentId: id }),
  );
  const expired = await admin.call('createLink', { shipmentId: id });
  await server.pool.query(
    `update links set expires_at = now() - interval '1 s' where id = $1`,
    [expired.id],
  );
  await admin.call('reopenShipment', { id });
  expect(await stakes()).toEqual({
    wasSubmitted: true,
    photoCount: 2,
    liveLinkCount: 1,
    neighbours: [],
  });
  await operator.call('deleteShipment', { id });
});

test('a deletion that was meant for a plain draft stops at a submission, even a reopened one', async () => {
  const remove = ({ id }) =>
    operator.call('deleteShipment', { id, unlessSubmitted: true });
  const { id } = await org.completeDraft();
  for (const action of ['submitShipment', 'reopenShipment'] as const) {
    await admin.call(action, { id });
    expect(await codeOf(remove({ id }))).toBe('changed_meanwhile');
  }
  const draft = await org.draft();
  await remove(draft);
  expect(await codeOf(admin.call('getShipment', draft))).toBe('not_found');
});
