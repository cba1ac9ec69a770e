import { hash, randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { startServer } from '@stowshot/server';

import { apiClient } from '../../dev/api-client';
import { layCable } from '../support/cable';
import { mailQueueOf } from '../support/mail-queue';
import {
  createOrganisation,
  plainPicture,
  refusalOf,
} from '../support/organisation';
import { startTestServer } from '../support/server';

let smtp;
const server = await startTestServer({}, undefined, async ({ settings }) => {
  smtp = await layCable(settings.SMTP_URL, 25);
  settings.SMTP_URL = smtp.url;
});
// It competes for every job.
const second = await startServer(server.parts);
afterAll(() => second.stop().then(server.stop));
const org = await createOrganisation(server);
const { admin, operator } = org;
const anyone = apiClient(server.url);
const { mailsTo, runAgain, soon, whilePutOff } = mailQueueOf(server);

const newAddress = () => `${randomUUID()}@customer.test`;
const newCustomer = (contacts, fields = {}) =>
  admin.call('createCustomer', {
    name: randomUUID(),
    contacts,
    mailOnSubmit: true,
    ...fields,
  });
const linksOf = async ({ id }) =>
  (await admin.call('listLinks', { shipmentId: id })).items;

async function draftFor(customer, fields = {}) {
  const { id } = await org.completeDraft();
  return operator.call('updateShipment', {
    id,
    customerId: customer.id,
    ...fields,
  });
}
const submit = ({ id }) => operator.call('submitShipment', { id });
const reopen = ({ id }) => admin.call('reopenShipment', { id });

test('each contact gets a link of their own, once, which rests while the shipment is a draft again', async () => {
  const [ann, bob, newcomer] = [newAddress(), newAddress(), newAddress()];
  const customer = await newCustomer([ann, bob]);
  const site = await admin.call('createSite', {
    name: '<Tuas>',
    timeZone: 'Asia/Singapore',
  });
  const shipment = await submit(await draftFor(customer, { siteId: site.id }));

  const [mail] = await mailsTo(ann);
  const links = await linksOf(shipment);
  const [anns, bobs] = [ann, bob].map(to =>
    links.find(({ email }) => email === to),
  );
  expect(anns).toMatchObject({
    automatic: true,
    mailStatus: 'sent',
    templateId: null,
    awaitsTemplate: false,
  });
  expect(mail.text).toContain(anns.url);
  expect(mail.text).toContain('Singapore time');
  expect(mail.html).toContain('&lt;Tuas&gt;');
  expect((await mailsTo(bob))[0].text).toContain(bobs.url);
  const { items } = await admin.call('listHistory', { id: shipment.id });
  expect(items[0]).toMatchObject({
    action: 'automatic_link_created',
    byName: 'Stowshot',
  });

  const { token } = anns;
  await admin.call('revokeLink', { id: bobs.id });
  await reopen(shipment);
  expect((await refusalOf(anyone('getShared', { token }))).code).toBe(
    'link_paused',
  );

  const template = await admin.call('createTemplate', {
    name: 'For customers',
    header: '',
    columns: [org.itemId('Packages')],
    photosPerRow: 2,
  });
  await admin.call('updateOrganisation', { customerTemplateId: template.id });
  await admin.call('updateCustomer', {
    id: customer.id,
    contacts: [ann, bob, newcomer],
  });
  await submit(shipment);
  for (const address of [ann, bob, newcomer])
    expect(await mailsTo(address)).toHaveLength(1);
  expect((await anyone('getShared', { token })).photos).toHaveLength(2);
  expect((await linksOf(shipment))[0]).toMatchObject({
    email: newcomer,
    templateId: template.id,
  });
});

test('the mail tells of exceptions, and jobs that run twice send it once', async () => {
  const contact = newAddress();
  const draft = await draftFor(await newCustomer([contact]), {
    sealNo: 'SL9999',
  });
  const {
    orgId,
    id: shipmentId,
    customerId,
    submittedAt,
  } = await submit(draft);
  await runAgain('linkContacts', {
    orgId,
    shipmentId,
    customerId,
    submittedAt,
  });
  const [mail] = await mailsTo(contact);
  expect(mail.text).toContain('Exceptions: 1 mismatch');
  await runAgain('mailLink', { orgId, linkId: (await linksOf(draft))[0].id });
  expect(await mailsTo(contact)).toHaveLength(1);
});

test('the mail waits for a colleague’s photo that is still coming in', async () => {
  const contact = newAddress();
  const draft = await draftFor(await newCustomer([contact]));
  const bytes = await plainPicture().jpeg().toBuffer();
  const photo = {
    id: randomUUID(),
    shipmentId: draft.id,
    sha256: hash('sha256', bytes),
  };
  await admin.call('uploadPiece', {
    ...photo,
    sizeBytes: bytes.length,
    offset: 0,
    image: new Blob([bytes.subarray(0, 100)]),
  });
  await submit(draft);

  const waitingJob = async () => {
    const { rows } = await server.pool.query(
      `select max(id)::int from graphile_worker.jobs where task_identifier = 'linkContacts'`,
    );
    return rows[0].max;
  };
  const first = await waitingJob();
  await soon(waitingJob).not.toBe(first);
  expect(await linksOf(draft)).toEqual([]);

  await org.upload(draft, {
    ...photo,
    by: admin,
    offset: 100,
    bytes: bytes.subarray(100),
  });
  expect(await mailsTo(contact)).toHaveLength(1);
});

test.each([
  [
    'filing',
    (id, customerId) => admin.call('fileShipments', { ids: [id], customerId }),
  ],
  [
    'an edit of the reopened draft',
    (id, customerId) =>
      reopen({ id }).then(() =>
        operator.call('updateShipment', { id, customerId }),
      ),
  ],
])(
  '%s mails nobody, and revokes every link that the former customer may hold',
  async (_, refile) => {
    const [former, next] = [newAddress(), newAddress()];
    const { id } = await submit(await draftFor(await newCustomer([former])));
    await mailsTo(former);
    const [{ token }] = await linksOf({ id });
    const byHand = await operator.call('createLink', { shipmentId: id });

    await refile(id, (await newCustomer([next])).id);
    for (const link of [{ token }, { token: byHand.token }])
      expect((await refusalOf(anyone('getShared', link))).code).toBe(
        'link_ended',
      );
    expect(await mailsTo(next)).toEqual([]);
    const { items } = await admin.call('listHistory', { id });
    expect(items.slice(0, 2)).toMatchObject([
      { action: 'link_revoked' },
      { action: 'automatic_link_revoked', subject: former },
    ]);
  },
);

const changeCustomer = fields => shipment =>
  admin.call('updateCustomer', { id: shipment.customerId, ...fields });

/** A shipment to which this happens while the mail server puts its contact off. */
async function submitAndMeanwhile(change) {
  const contact = newAddress();
  const shipment = await draftFor(await newCustomer([contact]));
  await whilePutOff(contact, async () => {
    await submit(shipment);
    await soon(() => linksOf(shipment)).toMatchObject([
      { mailStatus: 'waiting', mailReason: '451 Try later' },
    ]);
    await change(shipment);
  });
  return { contact, shipment };
}

test.each([
  ['nothing happens', 1, () => undefined],
  [
    'the shipment is closed',
    1,
    ({ id }) => admin.call('closeShipment', { id }),
  ],
  [
    'the shipment is deleted',
    0,
    ({ id }) => admin.call('deleteShipment', { id }),
  ],
  [
    'the shipment is filed away',
    0,
    ({ id }) => admin.call('updateShipment', { id, customerId: null }),
  ],
  ['the contact is removed', 0, changeCustomer({ contacts: [] })],
  ['the customer is archived', 0, changeCustomer({ archived: true })],
  ['it is switched off', 0, changeCustomer({ mailOnSubmit: false })],
])('if %s while a mail waits, %i go out', async (_, count, change) => {
  const { contact } = await submitAndMeanwhile(change);
  expect(await mailsTo(contact)).toHaveLength(count);
});

test('a mail that a reopening has overtaken goes with the next Submit', async () => {
  const { contact, shipment } = await submitAndMeanwhile(reopen);
  expect(await mailsTo(contact)).toEqual([]);
  await submit(shipment);
  expect(await mailsTo(contact)).toHaveLength(1);
});

test('a mistyped contact whose link is corrected gets no second one', async () => {
  const right = newAddress();
  const shipment = await submit(
    await draftFor(await newCustomer(['ann@customer.invalid'])),
  );
  await soon(() => linksOf(shipment)).toMatchObject([{ mailStatus: 'failed' }]);
  await changeCustomer({ contacts: [right] })(shipment);
  const [{ id }] = await linksOf(shipment);
  await admin.call('resendLink', { id, email: right });
  expect(await mailsTo(right)).toHaveLength(1);
  await submit(await reopen(shipment));
  expect(await mailsTo(right)).toHaveLength(1);
});

test('a link that a person sends again goes out, although Mail on Submit is off by then', async () => {
  const contact = newAddress();
  const shipment = await submit(await draftFor(await newCustomer([contact])));
  await mailsTo(contact);
  await changeCustomer({ mailOnSubmit: false })(shipment);
  await admin.call('resendLink', { id: (await linksOf(shipment))[0].id });
  expect(await mailsTo(contact)).toHaveLength(2);
  expect(await linksOf(shipment)).toMatchObject([{ revokedAt: null }]);
});

test('Submit works while the mail server is down, and admins are shown what has not gone out', async () => {
  const [good, bad] = [newAddress(), 'bob@customer.invalid'];
  const draft = await draftFor(await newCustomer([good, bad]));
  const unsent = async () => (await admin.call('listUnsentLinks', {})).items;

  smtp.cut();
  await submit(draft);
  const waiting = { mailStatus: 'waiting', mailReason: 'unreachable' };
  await soon(() => linksOf(draft)).toMatchObject([waiting, waiting]);
  expect(await unsent()).toMatchObject([waiting, waiting]);

  smtp.mend();
  expect(await mailsTo(good)).toHaveLength(1);
  const left = await unsent();
  expect(left).toMatchObject([
    { email: bad, mailStatus: 'failed', shipmentReference: 'R1' },
  ]);
  await admin.call('revokeLink', { id: left[0].id });
  expect(await unsent()).toEqual([]);
});

test('past the organisation’s allowance a mail waits, says why, and then goes once', async () => {
  const key = `mailOnSubmit-account:${hash('sha256', JSON.stringify(org.id))}`;
  const forget = () =>
    server.pool.query('delete from rate_limits where key = $1', [key]);
  await forget();
  await server.pool.query('insert into rate_limits values ($1, 1000, $2)', [
    key,
    Date.now() + 600_000,
  ]);
  const ann = newAddress();
  const shipment = await submit(await draftFor(await newCustomer([ann])));
  await soon(() => linksOf(shipment)).toMatchObject([
    { mailStatus: 'waiting', mailReason: 'too_many' },
  ]);

  await forget();
  expect(await mailsTo(ann)).toHaveLength(1);
});
