import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';

import { partition, range } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { bearerOf } from '../support/http';
import { addMaster } from '../support/masters';
import {
  createOrganisation,
  plainPicture,
  refusalOf,
} from '../support/organisation';
import { readPdf } from '../support/read-pdf';
import { startTestServer } from '../support/server';

const children = [];
subscribe('child_process', ({ process }) => children.push(process));
const printer = () =>
  children.findLast(child => child.spawnargs.join().includes('printer.child'));

/** Runs once, when the server next reads a photo's copy: that is, in the middle of a report. */
let interruption;
let hold;
const heldPhotos = new Set();
const server = await startTestServer({}, ({ files }) => ({
  files: {
    ...files,
    async open(key) {
      if (/\.(thumb|print|preview)\./.test(key)) {
        const interrupt = interruption;
        interruption = undefined;
        await interrupt?.();
        if (hold && key.startsWith(org.id)) {
          heldPhotos.add(key);
          await hold;
        }
      }
      return files.open(key);
    },
  },
}));
afterAll(server.stop);
const [org, other] = await Promise.all([
  createOrganisation(server, 'Asia/Tokyo'),
  createOrganisation(server),
]);
const { admin, operator, viewer } = org;

const createTemplate = (owner, changes = {}) =>
  owner.admin.call('createTemplate', {
    name: 'Customer report',
    header: 'Loading record',
    columns: ['Container number', 'Seal number', 'Packages'].map(owner.itemId),
    photosPerRow: 2,
    ...changes,
  });
const template = await createTemplate(org);

const generate = (shipment, changes = {}) =>
  operator.call('generateReport', {
    templateId: template.id,
    shipmentId: shipment.id,
    ...changes,
  });
const storedPdfs = () => server.storedFiles(`${org.id}/reports`);

async function download({ pdfUrl }, reader = viewer) {
  const response = await fetch(server.url + pdfUrl, {
    headers: bearerOf(reader),
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  return {
    headers: response.headers,
    bytes,
    ...(await readPdf(bytes, { withImages: true })),
  };
}

test('an admin creates a template once, changes one field and deletes it; its reports stay', async () => {
  const id = randomUUID();
  const created = await createTemplate(org, { id, name: 'Claim' });
  expect(await createTemplate(org, { id })).toEqual(created);
  expect(await admin.call('updateTemplate', { id })).toEqual(created);
  expect(await admin.call('updateTemplate', { id, photosPerRow: 4 })).toEqual({
    ...created,
    photosPerRow: 4,
  });
  expect(
    (await viewer.call('listTemplates', {})).items.map(item => item.id),
  ).toEqual([id, template.id]);
  const report = await generate(await org.draft(), { templateId: id });

  await admin.call('deleteTemplate', { id });

  expect((await viewer.call('listTemplates', {})).items).toEqual([template]);
  expect((await refusalOf(createTemplate(org, { id }))).code).toBe(
    'already_deleted',
  );
  expect((await viewer.call('getReport', report)).templateName).toBe('Claim');
});

test.each([
  ['a title', [org.itemId('Cargo label')]],
  ["another organisation's tag", [other.itemId('Packages')]],
  ['an unknown id', [org.itemId('Packages'), randomUUID()]],
  ['one tag twice', [org.itemId('Packages'), org.itemId('Packages')]],
  ['nothing', []],
])('a template refuses %s as its columns', async (_, columns) => {
  const refusal = { status: 422, fields: { columns: expect.any(String) } };
  expect(await refusalOf(createTemplate(org, { columns }))).toMatchObject(
    refusal,
  );
  expect(
    await refusalOf(admin.call('updateTemplate', { id: template.id, columns })),
  ).toMatchObject(refusal);
});

test('a viewer downloads the report that an operator generated, with its photo upright', async () => {
  const shipment = await org.draft({ reference: '東京/PO "7"' });
  await org.upload(shipment, {
    takenAt: '2027-01-01T16:30:00Z',
    tags: { Packages: '007' },
    bytes: await plainPicture(64, 48)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer(),
  });
  const first = await generate(shipment);
  const report = await generate(shipment);

  const { headers, bytes, text, pages } = await download(report);
  expect(text).toContain(
    `${operator.displayName} Taken 2 Jan 2027, 01:30 Container number Seal number Count Packages 007`,
  );
  expect(text).toContain('Times in Asia/Tokyo');
  expect(pages[0].images.map(image => image.pixels)).toEqual([
    { width: 48, height: 64 },
  ]);
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(report).toMatchObject({ pageCount: 1, sizeBytes: bytes.length });
  expect(report.fileName).toMatch(
    /^東京-PO-7 photo report \d{4}-\d\d-\d\d \d\d-\d\d .+\.pdf$/,
  );
  expect(
    (await viewer.call('listReports', { shipmentId: shipment.id })).items,
  ).toEqual([report, first]);
});

test("page one lists damage and failed checks, and another master's template finds the same tags", async () => {
  const unstuffing = await addMaster(org, 'unstuffing');
  const shipment = await unstuffing.draft();
  await unstuffing.upload(shipment, 'Seal before cutting', {
    'Seal intact': 'fail',
  });
  const { id } = await unstuffing.upload(shipment, 'Unloading', {
    Packages: '36',
  });
  await operator.call('markDamage', { id, note: 'Six cartons soaked' });
  const { id: templateId } = await createTemplate(org, {
    columns: ['Order number', 'Packages'].map(org.itemId),
  });

  const { pages, text } = await download(
    await generate(shipment, { templateId }),
  );
  expect(pages).toHaveLength(1);
  expect(text).toContain(
    'Exceptions Failed check Seal intact Photo 1 · Seal before cutting Damage Six cartons soaked Photo 2 · Unloading',
  );
  expect(text).toContain('1 damage photo, 1 failed check');
  expect(text).toContain('Damage: Six cartons soaked Packages 36');
  expect(text).not.toContain('Order number');
});

test('a closed shipment is reported as submitted, after its master changed and its operator left', async () => {
  const { id: templateId } = await createTemplate(other);
  const { id } = await other.completeDraft();
  await other.operator.call('submitShipment', { id });
  await other.upload({ id }, { tags: { Packages: '12' } });
  await other.admin.call('closeShipment', { id });
  await other.admin.call('updateStep', {
    id: other.stepId('Seal'),
    name: 'Renamed',
    items: [],
  });
  await other.admin.call('deleteStep', { id: other.stepId('Container doors') });
  await other.admin.call('removeUser', { id: other.operator.id });

  const report = await other.admin.call('generateReport', {
    templateId,
    shipmentId: id,
  });

  const { text, bookmarks } = await download(report, other.viewer);
  expect(bookmarks).toEqual(['Container doors', 'Loading', 'Seal']);
  expect(text).toMatch(
    /1 Former user .*CSQU3054383.* 2 Former user .*Added after submission.*Packages 12.* 3 Former user .*Seal number SL1234/,
  );
  expect(text).not.toContain(other.operator.displayName);
});

test("another organisation's templates, shipments and reports do not exist", async () => {
  const shipment = await org.draft();
  const report = await generate(shipment);
  const theirs = {
    templateId: (await createTemplate(other)).id,
    shipmentId: (await other.admin.call('createShipment', { reference: 'R2' }))
      .id,
  };
  const { call } = other.admin;

  const refusals = await Promise.all(
    [
      call('generateReport', { ...theirs, shipmentId: shipment.id }),
      call('generateReport', { ...theirs, templateId: template.id }),
      call('updateTemplate', template),
      call('deleteTemplate', template),
      call('getReport', report),
    ].map(refusalOf),
  );
  const pdf = await fetch(server.url + report.pdfUrl, {
    headers: bearerOf(other.admin),
  });

  expect([...refusals, pdf].map(({ status }) => status)).toEqual(
    Array(6).fill(404),
  );
});

test('asking several times under one id makes one report, which goes with its shipment', async () => {
  const before = await storedPdfs();
  const shipment = await org.completeDraft();
  const id = randomUUID();

  const [report, twin] = await Promise.all([
    generate(shipment, { id }),
    generate(shipment, { id }),
  ]);
  expect([twin, await generate(shipment, { id })]).toEqual([report, report]);
  expect(await storedPdfs()).toHaveLength(before.length + 1);

  await admin.call('deleteShipment', { id: shipment.id });
  expect((await refusalOf(viewer.call('getReport', { id }))).status).toBe(404);
  await expect.poll(storedPdfs, { timeout: 30_000 }).toEqual(before);
});

test.each([
  [
    'its shipment is deleted',
    404,
    ({ id }) => admin.call('deleteShipment', { id }),
  ],
  ['the process that draws it dies', 500, () => printer().kill('SIGKILL')],
  [
    'the disk fails',
    503,
    () => Promise.reject(Object.assign(new Error('Failed'), { code: 'EIO' })),
  ],
])(
  'a report leaves nothing behind if %s while it is made',
  async (_, status, interrupt) => {
    const before = await storedPdfs();
    const shipment = await org.completeDraft();
    interruption = () => interrupt(shipment);

    expect((await refusalOf(generate(shipment))).status).toBe(status);

    expect(
      (await viewer.call('listReports', { shipmentId: shipment.id })).items,
    ).toEqual([]);
    expect(await storedPdfs()).toEqual(before);
  },
);

/** Stops every report of the first organisation at its first photos, until the function that it gives is called. */
function holdReports() {
  let release;
  hold = new Promise(resolve => (release = resolve));
  heldPhotos.clear();
  onTestFinished(release);
  return release;
}
const isHeld = ({ doors }) =>
  [...heldPhotos].some(key => key.includes(doors.id));
const reportsOf = async ({ id }) =>
  (await viewer.call('listReports', { shipmentId: id })).items;

/** Orders a report, and gives a function that hangs up. */
function order(shipment, id?) {
  const caller = new AbortController();
  const reply = fetch(`${server.url}/api/reports`, {
    method: 'POST',
    headers: { ...bearerOf(operator), 'content-type': 'application/json' },
    body: JSON.stringify({
      id,
      shipmentId: shipment.id,
      templateId: template.id,
    }),
    signal: caller.signal,
  });
  return () => {
    caller.abort();
    return expect(reply).rejects.toThrow('aborted');
  };
}

test('a report whose connection is cut goes on, and trying again does not start it afresh', async () => {
  const shipment = await org.completeDraft();
  const id = randomUUID();
  const release = holdReports();
  const hangUp = order(shipment, id);
  await expect.poll(() => isHeld(shipment)).toBe(true);
  const cutAt = new Date().toISOString();
  await hangUp();
  // By its end, the server has seen the cut.
  await reportsOf(shipment);

  const again = generate(shipment, { id });
  release();
  expect((await again).generatedAt <= cutAt).toBe(true);
});

test("one organisation's reports leave room for another's, and those that nobody waits for are dropped", async () => {
  const before = await storedPdfs();
  const shipments = await Promise.all(range(5).map(org.completeDraft));
  const release = holdReports();
  const hangUps = new Map(shipments.map(each => [each, order(each)]));
  await expect.poll(() => shipments.filter(isHeld)).toHaveLength(3);
  const neighbour = await createOrganisation(server);
  const theirs = {
    templateId: (await createTemplate(neighbour)).id,
    shipmentId: (await neighbour.completeDraft()).id,
  };
  await neighbour.operator.call('generateReport', theirs);

  for (const leaving of partition(shipments, isHeld)) {
    for (const shipment of leaving) await hangUps.get(shipment)();
    // By its end, the server has seen them hang up.
    await neighbour.operator.call('generateReport', theirs);
  }
  release();
  await generate(await org.completeDraft());

  expect(shipments.filter(isHeld)).toHaveLength(3);
  expect((await Promise.all(shipments.map(reportsOf))).flat()).toEqual([]);
  expect(await storedPdfs()).toHaveLength(before.length + 1);
});

test('colleagues who update a report together get the same one, unless it began before a change', async () => {
  const shipment = await org.completeDraft();
  const { id } = await generate(shipment);
  await org.upload(shipment);
  const update = member => member.call('updateReport', { id });
  const [first, second] = await Promise.all([operator, admin].map(update));
  expect(second.id).toBe(first.id);

  await org.upload(shipment);
  const release = holdReports();
  const early = update(operator);
  await expect.poll(() => isHeld(shipment)).toBe(true);
  const photo = await org.upload(shipment);
  const late = update(admin);
  await expect.poll(() => isHeld({ doors: photo })).toBe(true);
  release();
  expect([await early, await late]).toMatchObject([
    { outdated: true },
    { outdated: false },
  ]);
});

test('an update after a step is renamed does not get a report that began before', async () => {
  const shipment = await org.completeDraft();
  const { id } = await generate(shipment);
  await org.upload(shipment);
  const release = holdReports();
  const early = operator.call('updateReport', { id });
  await expect.poll(() => isHeld(shipment)).toBe(true);
  await admin.call('updateStep', { id: shipment.doors.stepId, name: 'Shut' });
  heldPhotos.clear();
  const late = admin.call('updateReport', { id });
  await expect.poll(() => isHeld(shipment)).toBe(true);
  release();
  expect([await early, await late]).toMatchObject([
    { outdated: true },
    { outdated: false },
  ]);
});

test("one organisation's submissions do not take every worker", async () => {
  await createTemplate(org, { runOnSubmit: true });
  const shipments = await Promise.all(range(5).map(org.completeDraft));
  const release = holdReports();
  for (const [index, shipment] of shipments.entries()) {
    await operator.call('submitShipment', { id: shipment.id });
    if (index < 3) await expect.poll(() => isHeld(shipment)).toBe(true);
  }
  // Its mails are jobs too.
  await createOrganisation(server);
  const { rowCount } = await server.pool.query(
    `select from graphile_worker.jobs where task_identifier = 'reportSubmission' and locked_at is null`,
  );
  expect(rowCount).toBe(2);

  release();
  for (const shipment of shipments)
    await expect.poll(() => reportsOf(shipment)).toHaveLength(1);
});
