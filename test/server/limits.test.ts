import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';

import { afterAll, afterEach, expect, test } from 'vitest';

import { bearerOf } from '../support/http';
import { createInstallation } from '../support/installation';
import {
  createOrganisation,
  plainPicture,
  refusalOf,
} from '../support/organisation';
import { buildServer } from '../support/server-process';

const { startServerProcess } = await buildServer();
const { settings, mailbox, pool, storedFiles, remove } =
  await createInstallation();
afterAll(remove);
const server = await startServerProcess({ ...settings, MEMORY_CAP_MB: 350 }, [
  '--max-old-space-size=128',
  `--import=${new URL('../support/memory-cap.js', import.meta.url)}`,
]);
afterEach(() => expect(server.output).not.toMatch(/above the cap|heap/));
const org = await createOrganisation({ url: server.url, mailbox });
const { call } = org.admin;
const bearer = bearerOf(org.admin);

const MEGABYTE = Buffer.alloc(2 ** 20, ' ');
const AS_JSON = { 'content-type': 'application/json' };
const BOUNDARY = 'boundary'.repeat(8);
const AS_FORM = { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` };

/** The reply to a request whose body never ends, so the server cannot have waited for it. */
async function replyToEndless(path: string, headers: object, body = []) {
  const sending = request(`${server.url}/api${path}`, {
    method: 'POST',
    headers: { ...bearer, ...headers },
  });
  sending.flushHeaders();
  Readable.from(body).pipe(sending, { end: false });
  const [response] = await once(sending, 'response');
  return json(response).finally(() => sending.destroy());
}

test.each([
  ['/photos', AS_FORM, 'A photo may be at most 50 MB'],
  ['/ai-ocr', AS_FORM, 'A photo may be at most 50 MB'],
  [
    '/shipments/import',
    { 'content-type': 'text/csv' },
    'A list may be at most 10 MB. Import it in parts.',
  ],
  ['/auth/sign-in', AS_JSON, 'A JSON body may be at most 1 MB'],
])(
  '10 GB for %s are refused before a byte is sent',
  async (path, type, detail) => {
    expect(
      await replyToEndless(path, { ...type, 'content-length': 1e10 }),
    ).toMatchObject({ status: 413, detail });
  },
);

test('five photos of unstated length are each stopped at 50 MB, and leave nothing', async () => {
  const body = [
    `--${BOUNDARY}\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\n`,
    ...Array(51).fill(MEGABYTE),
  ];
  const replies = await Promise.all(
    [1, 2, 3, 4, 5].map(() => replyToEndless('/photos', AS_FORM, body)),
  );
  expect(replies).toMatchObject(Array(5).fill({ status: 413 }));
  expect(await storedFiles('')).toEqual([]);
});

test('a small body that unpacks to 500 MB is refused', async () => {
  const response = await fetch(`${server.url}/api/auth/sign-in`, {
    method: 'POST',
    headers: { ...AS_JSON, 'content-encoding': 'gzip' },
    body: Buffer.concat(Array(500).fill(gzipSync(MEGABYTE))),
  });
  expect(response.status).toBe(413);
});

test('a small file that claims four gigapixels is neither stored nor read', async () => {
  const bytes = await plainPicture().jpeg().toBuffer();
  const frame = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  for (const side of [5, 7]) bytes.writeUInt16BE(65_000, frame + side);
  for (const attempt of [
    async () => org.upload(await org.draft(), { bytes }),
    () => call('readImage', { image: new Blob([bytes]) }),
  ])
    expect((await refusalOf(attempt())).detail).toContain('210 megapixels');
});

test.each(
  Object.entries({
    async 'at most 2000 photos'() {
      const shipment = await org.draft();
      await pool.query(
        'update shipments set photo_count = 2000 where id = $1',
        [shipment.id],
      );
      return org.upload(shipment);
    },
    'at most 2000 characters': async () =>
      org.tag(await org.upload(await org.draft()), {
        'Pallet ID': 'x'.repeat(1e6),
      }),
    async 'at most 100 steps'() {
      await pool.query(
        `insert into steps (org_id, id, master_id, name, position)
         select $1, gen_random_uuid(), $2, 'Extra', n from generate_series($3::int, 99) n`,
        [org.id, org.steps[0].masterId, org.steps.length],
      );
      return call('createStep', { name: 'One more' });
    },
    'at most 100 items': () =>
      call('createStep', { name: 'Long', items: Array(300_000).fill({}) }),
    'at most 10,000 rows': () =>
      call('importShipments', { csv: `Reference${'\nR1'.repeat(3e6)}` }),
    'from 1 to 200': () => call('listPhotos', { limit: 1e9 }),
  }),
)('a refusal states the limit: %s', async (limit, attempt) => {
  expect(await refusalOf(attempt())).toMatchObject({
    status: 422,
    detail: expect.stringContaining(limit),
  });
});
