// Who waits for whose smaller copies.
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { tiledHeic } from '../support/heic';
import { bearerOf } from '../support/http';
import { createOrganisation, plainPicture } from '../support/organisation';
import { startTestServer } from '../support/server';

let beforeKeeping = async (_key: string) => {};
const server = await startTestServer({}, ({ files }) => ({
  files: {
    ...files,
    async stage(source) {
      const staged = await files.stage(source);
      const keep = (key, allowed) =>
        beforeKeeping(key).then(() => staged.keep(key, allowed));
      return { ...staged, keep };
    },
  },
}));
afterAll(server.stop);
const large = await plainPicture(2000, 1500).jpeg().toBuffer();

/** Work on these copies does not end until the test does, or lets it. */
function stall(copies: RegExp) {
  const stalled: string[] = [];
  let release;
  const released = new Promise<void>(resolve => (release = resolve));
  beforeKeeping = async key => {
    if (copies.test(key) && stalled.push(key)) await released;
  };
  onTestFinished(() => release());
  return { stalled, release };
}

async function download(org, url: string) {
  const reply = await fetch(server.url + url, { headers: bearerOf(org.admin) });
  return Buffer.from(await reply.arrayBuffer());
}

const widthOf = async (jpeg: Buffer) => (await sharp(jpeg).metadata()).width;

async function photoWidthIn(org, { pdfUrl }) {
  const pdf = await download(org, pdfUrl);
  return widthOf(pdf.subarray(pdf.indexOf('\n\xff\xd8\xff', 0, 'latin1') + 1));
}

const addTemplate = (org, fields) =>
  org.admin.call('createTemplate', {
    name: 'Claim',
    header: '',
    columns: [org.itemId('Packages')],
    photosPerRow: 2,
    ...fields,
  });

test('a report waits for a preview only if a photo has a row to itself, and uses one that is ready', async () => {
  const org = await createOrganisation(server);
  const previews = stall(/preview/);
  const { shipmentId } = await org.upload(await org.draft(), { bytes: large });
  async function widthWith(photosPerRow: number) {
    const { id: templateId } = await addTemplate(org, { photosPerRow });
    const order = { templateId, shipmentId };
    return photoWidthIn(org, await org.admin.call('generateReport', order));
  }

  expect(await widthWith(2)).toBe(800);
  const alone = widthWith(1);
  expect(await widthWith(2)).toBe(800);
  previews.release();
  expect(await alone).toBe(1600);
  expect(await widthWith(2)).toBe(1600);
});

test('a pile of HEICs holds up no JPEG, mail or Run on Submit, even in its own organisation', async () => {
  const org = await createOrganisation(server);
  const pile = await org.draft();
  const ids = range(25).map(() => crypto.randomUUID());
  const heics = stall(new RegExp(`(${ids.join('|')}).*thumb`));
  for (const id of ids)
    await org.upload(pile, { id, bytes: tiledHeic(600, 600) });
  await vi.waitUntil(() => heics.stalled.length, 30_000);

  await addTemplate(org, { runOnSubmit: true });
  const { id, seal } = await org.completeDraft();
  await expect.poll(() => server.storedFiles(seal.id)).toHaveLength(4);
  await org.operator.call('submitShipment', { id });
  await expect
    .poll(async () => (await org.admin.call('listReports', {})).items, {
      timeout: 30_000,
    })
    .toHaveLength(1);

  // Its members get their codes by mail.
  const other = await createOrganisation(server);
  expect(heics.stalled).toHaveLength(1);
  const theirs = await other.upload(await other.draft(), {
    bytes: tiledHeic(600, 600),
  });
  expect(await widthOf(await download(other, theirs.thumbUrl))).toBe(400);
  await org.admin.call('deleteShipment', pile);
});

test('a job that an earlier release queued makes all three copies', async () => {
  const name = crypto.randomUUID();
  const storagePath = `${crypto.randomUUID()}/photos/${name}.jpg`;
  await (await server.files.stage(large)).keep(storagePath);
  await server.pool.query(`select graphile_worker.add_job('makeCopies', $1)`, [
    { storagePath },
  ]);
  await expect.poll(() => server.storedFiles(name)).toHaveLength(4);
});
