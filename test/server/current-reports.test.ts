import { afterAll, expect, test, vi } from 'vitest';

import { startServer } from '@stowshot/server';

import { apiClient } from '../../dev/api-client';
import { send } from '../support/http';
import {
  createOrganisation,
  plainPicture,
  refusalOf,
} from '../support/organisation';
import { readPdf } from '../support/read-pdf';
import { startTestServer } from '../support/server';

/** Runs once, while the next PDF is being written. */
let whilePrinting;
const server = await startTestServer({}, ({ files }) => ({
  files: {
    ...files,
    async stage(source) {
      const act = whilePrinting;
      if (act && !(source instanceof Uint8Array)) {
        whilePrinting = undefined;
        await act();
      }
      return files.stage(source);
    },
  },
}));
afterAll(server.stop);
const org = await createOrganisation(server);
const { admin, operator, viewer } = org;
const visitor = apiClient(server.url);

const createTemplate = (header, fields = {}) =>
  admin.call('createTemplate', {
    name: header,
    header,
    columns: [org.itemId('Packages')],
    photosPerRow: 2,
    ...fields,
  });
const generate = (shipment, template) =>
  admin.call('generateReport', {
    shipmentId: shipment.id,
    templateId: template.id,
  });
const isOutdated = async ({ id }) =>
  (await viewer.call('getReport', { id })).outdated;
const linkTo = (shipment, fields) =>
  operator.call('createLink', { shipmentId: shipment.id, ...fields });
const download = ({ token }, from = server) =>
  send(from, 'getSharedReport', { token });
const textOf = async link =>
  (await readPdf(await (await download(link)).arrayBuffer())).text;
const storedPdfs = async () => (await server.storedFiles('/reports/')).length;
/** Every PDF is noted before it is printed. */
const printedPdfs = async () =>
  (await server.pool.query(`select from new_files where key like '%.pdf'`))
    .rowCount;

async function relabel(stepName, label, newLabel) {
  const { items: steps } = await admin.call('listSteps', {});
  const { id, items } = steps.find(step => step.id === org.stepId(stepName));
  await admin.call('updateStep', {
    id,
    items: items.map(item =>
      item.id === org.itemId(label) ? { ...item, label: newLabel } : item,
    ),
  });
}

test('a report is out of date after each change to what it prints, and Update gives a current one', async () => {
  const template = await createTemplate('Claim');
  const { id, doors } = await org.completeDraft();
  const changes = {
    seal: () => operator.call('updateShipment', { id, sealNo: 'SL9999' }),
    tag: () => org.tag(doors, { 'Container number': 'MSKU9070323' }),
    damage: () => operator.call('markDamage', { id: doors.id }),
    drawing: () =>
      operator.call('setDrawing', { id: doors.id, drawing: '4x3;L1,1' }),
    label: () => relabel('Loading', 'Packages', 'Cartons'),
    taker: () => operator.call('updateMe', { displayName: 'Olga' }),
    generator: () => admin.call('updateMe', { displayName: 'Ada' }),
    zone: () => admin.call('updateOrganisation', { timeZone: 'Asia/Tokyo' }),
    logo: async () =>
      admin.call('setLogo', {
        image: new Blob([await plainPicture().png().toBuffer()]),
      }),
    paper: () =>
      admin.call('updateTemplate', { id: template.id, paper: 'letter' }),
    async submit() {
      await admin.call('deleteTemplate', { id: template.id });
      await operator.call('submitShipment', { id });
    },
  };

  let report = await generate({ id }, template);
  for (const [name, change] of Object.entries(changes)) {
    await change();
    expect(await isOutdated(report), name).toBe(true);
    report = await admin.call('updateReport', { id: report.id });
    expect(report.outdated, name).toBe(false);
  }
  const { items } = await viewer.call('listReports', { shipmentId: id });
  expect(items.filter(({ outdated }) => !outdated)).toEqual([report]);
  expect(await operator.call('updateReport', { id: items[1].id })).toEqual(
    report,
  );
  expect(new Set(items.map(({ fileName }) => fileName)).size).toBe(
    items.length,
  );
});

test('what prints nothing leaves a report current', async () => {
  const template = await createTemplate('Claim');
  const shipment = await org.completeDraft();
  const ofDraft = await generate(shipment, template);
  await operator.call('updateShipment', { id: shipment.id, reference: 'R1' });
  await admin.call('updateStep', { id: org.stepId('Seal'), hint: 'Closer' });
  await admin.call('updateTemplate', { id: template.id, name: 'Renamed' });
  await admin.call('updateOrganisation', { qrSplitLength: 9 });
  await viewer.call('updateMe', { displayName: 'Vera' });
  const { id: masterId } = await admin.call('createMaster', { name: 'Survey' });
  await admin.call('createStep', { masterId, name: 'Roof' });
  await generate(shipment, await createTemplate('Other'));
  await visitor('getShared', { token: (await linkTo(shipment, {})).token });
  expect(await isOutdated(ofDraft)).toBe(false);

  await operator.call('submitShipment', { id: shipment.id });
  const ofSubmitted = await generate(shipment, template);
  await relabel('Seal', 'Seal number', 'Bolt');
  await relabel('Loading', 'Packages', 'Pallets');
  expect(await isOutdated(ofSubmitted)).toBe(false);
});

test('a link keeps the layout that it was given, or took from a report, whatever follows', async () => {
  const shipment = await org.completeDraft();
  const [customer, internal] = [
    await createTemplate('Customer copy'),
    await createTemplate('Internal'),
  ];
  const early = await linkTo(shipment, {});
  const none = await linkTo(shipment, { templateId: null });
  const chosen = await linkTo(shipment, { templateId: customer.id });
  expect((await download(early)).status).toBe(404);
  await generate(shipment, customer);
  const unnamed = await linkTo(shipment, {});

  await generate(shipment, internal);
  await admin.call('updateTemplate', { id: customer.id, header: 'Internal' });
  await admin.call('deleteTemplate', { id: customer.id });
  await operator.call('updateShipment', { id: shipment.id, reference: 'R2' });
  for (const link of [early, chosen, unnamed])
    expect(await textOf(link)).toMatch(/Customer copy.*R2/);
  expect((await visitor('getShared', { token: none.token })).report).toBeNull();
  expect((await download(none)).status).toBe(404);
  expect(
    await refusalOf(linkTo(shipment, { templateId: customer.id })),
  ).toMatchObject({
    status: 404,
    fields: { templateId: expect.stringContaining('deleted') },
  });
});

test('visitors to two servers share one PDF of each version, and only the newest is kept', async () => {
  const second = await startServer(server.parts);
  const shipment = await org.completeDraft();
  const { id, doors } = shipment;
  const { id: templateId } = await createTemplate('Claim');
  const links = [
    await linkTo(shipment, { templateId }),
    await linkTo(shipment, { templateId }),
  ];
  const offer = async () =>
    (await visitor('getShared', { token: links[0].token })).report;
  const [stored, printed] = [await storedPdfs(), await printedPdfs()];

  for (const [index, note] of ['Dented', 'Torn'].entries()) {
    await operator.call('markDamage', { id: doors.id, note });
    expect(await offer()).toMatchObject({ ready: false });
    const copies = await Promise.all(
      [...links, ...links].flatMap(link =>
        [server, second].map(async from => (await download(link, from)).text()),
      ),
    );
    expect(new Set(copies).size).toBe(1);
    expect(await textOf(links[0])).toContain(note);
    expect(await offer()).toMatchObject({ ready: true });
    expect(await printedPdfs()).toBe(printed + index + 1);
  }
  await second.stop();

  expect((await viewer.call('listReports', { shipmentId: id })).items).toEqual(
    [],
  );
  const { items: history } = await viewer.call('listHistory', { id });
  expect(history.map(({ action }) => action)).not.toContain('report_generated');
  await vi.waitUntil(async () => (await storedPdfs()) === stored + 1, 30_000);
  await admin.call('deleteShipment', { id });
  await vi.waitUntil(async () => (await storedPdfs()) === stored, 30_000);
});

test('a visitor who is waiting gets a correction made meanwhile, and nothing once the link is revoked', async () => {
  const { id } = await org.draft();
  const { id: templateId } = await createTemplate('Claim');
  const link = await linkTo({ id }, { templateId });
  const stored = await storedPdfs();
  const correct = sealNo => operator.call('updateShipment', { id, sealNo });
  whilePrinting = () => correct('SL7777');
  expect(await textOf(link)).toContain('SL7777');

  await correct('SL8888');
  whilePrinting = () => operator.call('revokeLink', { id: link.id });
  expect((await download(link)).status).toBe(404);
  await server.pool.query(`select graphile_worker.add_job('tidyUp')`);
  await vi.waitUntil(async () => (await storedPdfs()) === stored, 30_000);
});

test('a PDF that keeps failing is not tried for every visitor', async () => {
  const { id: templateId } = await createTemplate('Claim');
  const link = await linkTo(await org.draft(), { templateId });
  const statuses = [];
  for (let visit = 0; visit < 6; visit++) {
    whilePrinting = () => Promise.reject(new Error('The disk broke'));
    statuses.push((await download(link)).status);
  }
  whilePrinting = undefined;
  expect(statuses).toEqual([500, 500, 500, 500, 500, 429]);
});
