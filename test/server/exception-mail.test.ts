import { afterAll, beforeEach, expect, test } from 'vitest';

import { mailQueueOf } from '../support/mail-queue';
import { addMaster } from '../support/masters';
import { createOrganisation } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { admin, operator, viewer } = org;
const unstuffing = await addMaster(org, 'unstuffing');
const { mailsTo, runAgain, soon, whilePutOff } = mailQueueOf(server);
const home = await admin.call('createSite', {
  name: 'Tuas',
  timeZone: 'Asia/Singapore',
});
const atHome = { siteId: home.id };

beforeEach(async () => {
  await admin.call('updateMe', { homeSiteId: home.id, mailOnException: true });
});

const mailsAbout = async ({ id }, { email } = admin) =>
  (await mailsTo(email)).filter(({ text }) =>
    text.includes(`/shipments/${id}`),
  );

async function damage(shipment, note = 'Dent') {
  const { id } = await org.upload(shipment);
  await operator.call('markDamage', { id, note });
  return { clear: () => operator.call('clearDamage', { id }) };
}

test('an admin gets one mail for a shipment, which says what is wrong and leads there', async () => {
  const shipment = await org.draft({ ...atHome, reference: 'EX-1' });
  const first = await damage(shipment, 'Wet <carton>');
  const [mail] = await mailsAbout(shipment);
  expect(mail.subject).toBe('Exception on shipment EX-1: 1 damage photo');
  expect(mail.text).toContain('Damage: Wet <carton>\n  Loading · Photo 1');
  expect(mail.text).toContain('Singapore time');
  expect(mail.html).toContain('Wet &lt;carton&gt;');

  await first.clear();
  await damage(shipment);
  await runAgain('mailException', {
    orgId: org.id,
    shipmentId: shipment.id,
    memberId: admin.id,
  });
  expect(await mailsAbout(shipment)).toHaveLength(1);
});

test('a failed check, a moved photo, an edited number and a narrowed range are mailed too', async () => {
  const checked = await unstuffing.draft(atHome);
  const { id } = await unstuffing.upload(checked, 'Seal before cutting', {
    'Seal intact': 'Not OK',
  });
  expect((await mailsAbout(checked))[0].text).toContain(
    'Failed check: Seal intact',
  );

  const joined = await unstuffing.draft(atHome);
  await operator.call('movePhoto', { id, shipmentId: joined.id });
  expect(await mailsAbout(joined)).toHaveLength(1);

  const sealed = await org.completeDraft();
  await admin.call('updateShipment', {
    id: sealed.id,
    ...atHome,
    sealNo: 'SL9999',
  });
  expect((await mailsAbout(sealed))[0].text).toMatch(
    /Mismatch.*SL9999.*SL1234/,
  );

  const step = await admin.call('createStep', {
    masterId: unstuffing.id,
    name: 'Scale',
    items: [{ kind: 'number', label: 'Weight', unit: 'kg' }],
  });
  const [item] = step.items;
  const weighed = await unstuffing.draft(atHome);
  await org.upload(weighed, {
    stepId: step.id,
    tags: JSON.stringify([{ tagItemId: item.id, value: '120' }]),
  });
  await admin.call('updateStep', {
    id: step.id,
    items: [{ ...item, max: 100 }],
  });
  await soon(() => admin.call('getShipment', { id: weighed.id })).toMatchObject(
    { mismatchCount: 1 },
  );
  expect((await mailsAbout(weighed))[0].text).toMatch(/Weight.*120/);
});

test('nothing is mailed of another site, of filing or from before the admin asked; without a home site, any is', async () => {
  const elsewhere = await org.draft();
  await damage(elsewhere);
  await admin.call('fileShipments', { ids: [elsewhere.id], ...atHome });
  expect(await mailsAbout(elsewhere)).toEqual([]);

  await admin.call('updateMe', { mailOnException: false });
  const earlier = await org.draft(atHome);
  await damage(earlier);
  await admin.call('updateMe', { homeSiteId: null, mailOnException: true });
  await damage(earlier);
  expect(await mailsAbout(earlier)).toEqual([]);

  const anywhere = await org.draft();
  await damage(anywhere);
  expect(await mailsAbout(anywhere)).toHaveLength(1);
});

test('an exception that is taken back before its mail goes is not mailed, and the next one is', async () => {
  const shipment = await org.draft(atHome);
  await whilePutOff(admin.email, async () => (await damage(shipment)).clear());
  expect(await mailsAbout(shipment)).toEqual([]);
  await damage(shipment, 'Hole');
  expect(await mailsAbout(shipment)).toMatchObject([
    { text: expect.stringContaining('Hole') },
  ]);
});

test.each([
  ['demoted', ({ id }) => admin.call('updateUser', { id, role: 'operator' })],
  ['removed', ({ id }) => admin.call('removeUser', { id })],
])(
  'an admin who is %s before the mail goes does not get it',
  async (_, oust) => {
    await admin.call('updateUser', { id: viewer.id, role: 'admin' });
    await viewer.call('updateMe', { mailOnException: true });
    const shipment = await org.draft(atHome);
    await whilePutOff(viewer.email, () =>
      damage(shipment).then(() => oust(viewer)),
    );
    expect(await mailsAbout(shipment, viewer)).toEqual([]);
    expect(await mailsAbout(shipment)).toHaveLength(1);
  },
);
