import { parse } from 'csv-parse/sync';
import { afterAll, expect, test } from 'vitest';

import { dayInZone, formatInZone } from '@stowshot/data';

import { apiClient } from '../../dev/api-client';
import { createOrganisation, plainPicture } from '../support/organisation';
import { outputsOf } from '../support/outputs';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server, 'Europe/Amsterdam');
const { call } = org.admin;
const { reportOf, zipOf } = outputsOf(server, org);

const SINGAPORE = 'Asia/Singapore';
/** Half past midnight on the 2nd in Singapore, and still the 1st in Amsterdam. */
const TAKEN = '2026-03-01T16:30:00.000Z';
const addSite = (name, timeZone = SINGAPORE) =>
  call('createSite', { name, timeZone });

test("a report, a link's page and the export give the site's time", async () => {
  const site = await addSite('Jurong depot');
  const customer = await call('createCustomer', {
    name: 'Halden Paper',
    contacts: ['desk@halden.test'],
  });
  const shipment = await org.draft({
    siteId: site.id,
    customerId: customer.id,
  });
  await org.upload(shipment, { origin: 'camera', takenAt: TAKEN });

  const report = await reportOf(shipment);
  for (const words of [
    'Halden Paper',
    'Jurong depot',
    '2 Mar 2026, 00:30',
    `Times in ${SINGAPORE}`,
  ])
    expect(report.text).toContain(words);
  const { fileName, generatedAt } = await call('getReport', { id: report.id });
  expect(fileName).toContain(
    formatInZone(generatedAt, SINGAPORE, 'fileMoment'),
  );

  const { token } = await call('createLink', { shipmentId: shipment.id });
  const shared = await apiClient(server.url)('getShared', { token });
  expect([shared.customer, shared.site]).toEqual([
    { name: 'Halden Paper' },
    { name: 'Jurong depot', timeZone: SINGAPORE },
  ]);

  const tags = (await zipOf(shipment)).textOf('tags.csv');
  expect(parse(tags, { bom: true, columns: true })).toMatchObject([
    { Taken: TAKEN, 'Local time': `Taken 2 Mar 2026, 00:30 ${SINGAPORE}` },
  ]);
});

test("a gallery file that names no offset is dated by the site's clock", async () => {
  const shipment = await org.draft({ siteId: (await addSite('Tuas')).id });
  const bytes = await plainPicture()
    .withExif({ IFD2: { DateTimeOriginal: '2026:03:02 00:30:00' } })
    .jpeg()
    .toBuffer();
  const photo = await org.upload(shipment, { origin: 'gallery', bytes });
  expect(photo.takenAt).toBe(TAKEN);
});

test("the day of a submission is its site's", async () => {
  // Their clocks are 25 hours apart, so they never share a day.
  const submissions = [];
  for (const zone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    const { id } = await org.completeDraft();
    await call('updateShipment', {
      id,
      siteId: (await addSite(zone, zone)).id,
    });
    const { submittedAt } = await call('submitShipment', { id });
    submissions.push({ id, submittedOn: dayInZone(submittedAt, zone) });
  }
  for (const { id, submittedOn } of submissions)
    expect((await call('listShipments', { submittedOn })).items).toMatchObject([
      { id },
    ]);
});

test('a report goes out of date with what it prints of its customer and site, and with nothing else', async () => {
  const site = await addSite('Keppel');
  const customer = await call('createCustomer', { name: 'Baltic Tiles' });
  const shipment = await org.draft({
    siteId: site.id,
    customerId: customer.id,
  });
  await org.upload(shipment);
  const { id } = await reportOf(shipment);

  for (const [name, input, outdated] of [
    ['updateShipment', { id: shipment.id, dueAt: TAKEN }, false],
    ['updateOrganisation', { timeZone: 'Europe/Paris' }, false],
    ['updateCustomer', { id: customer.id, contacts: ['a@baltic.test'] }, false],
    ['updateSite', { id: site.id, timeZone: 'Asia/Tokyo' }, true],
    ['updateSite', { id: site.id, timeZone: SINGAPORE, archived: true }, false],
    ['updateCustomer', { id: customer.id, name: 'Baltic Stone' }, true],
    ['updateCustomer', { id: customer.id, name: 'Baltic Tiles' }, false],
    ['updateShipment', { id: shipment.id, siteId: null }, true],
  ]) {
    await call(name, input);
    expect(
      await call('getReport', { id }),
      JSON.stringify(input),
    ).toMatchObject({ outdated });
  }
});
