import { hash, randomUUID } from 'node:crypto';
import { request } from 'node:http';

import { afterAll, expect, test, vi } from 'vitest';

import { LIMITS } from '@stowshot/data';

import { bearerOf, send } from '../support/http';
import {
  createOrganisation,
  plainPicture,
  refusalOf,
} from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { admin, operator } = org;
const bearer = bearerOf(operator);
const jpeg = await plainPicture().jpeg().toBuffer();

const photoCountOf = async ({ id }: { id: string }) =>
  (await operator.call('getShipment', { id })).photoCount;
const originalsOf = async (id: string) =>
  (await server.storedFiles(id)).filter(name => name.split('.').length === 3);

test('the original comes back byte for byte, and can be cached by its reader alone', async () => {
  const sha256 = hash('sha256', jpeg);
  const sentAt = Date.now();
  const photo = await org.upload(await org.draft(), {
    sha256,
    takenAt: '2026-01-31T09:30:00+07:00',
    ocrText: 'MAX GROSS',
  });
  expect(photo).toMatchObject({
    sha256,
    takenAt: '2026-01-31T02:30:00.000Z',
    takenBy: operator.id,
    ocrText: 'MAX GROSS',
    uploadState: 'uploaded',
  });
  expect(Date.parse(photo.receivedAt)).toSatisfy(
    time => sentAt <= time && time <= Date.now(),
  );

  const response = await fetch(server.url + photo.originalUrl, {
    headers: bearer,
  });
  expect(Buffer.from(await response.arrayBuffer())).toEqual(jpeg);
  expect(response.headers.get('cache-control')).toMatch(/^private, max-age/);
  const again = await send(
    server,
    'getPhotoOriginal',
    { id: photo.id },
    {
      ...bearer,
      'if-none-match': response.headers.get('etag')!,
      'cache-control': 'max-age=0',
    },
  );
  expect(again.status).toBe(304);
});

test('a deleted photo takes its original and its copies with it', async () => {
  const { id } = await org.upload(await org.draft());
  await send(server, 'getPhotoPreview', { id }, bearer);
  expect(await server.storedFiles(id)).toHaveLength(4);

  await operator.call('deletePhoto', { id });
  await expect.poll(() => server.storedFiles(id)).toEqual([]);
});

test('fields may follow the file', async () => {
  const response = await send(
    server,
    'uploadPhoto',
    {
      image: new Blob([jpeg]),
      shipmentId: (await org.draft()).id,
      stepId: org.stepId('Seal'),
      takenAt: '2026-01-31T09:30:00Z',
    },
    bearer,
  );
  expect(response.status).toBe(201);
});

test('a photo sent several times, even at once, is stored once and told the same', async () => {
  const shipment = await org.draft();
  const id = randomUUID();
  const upload = () =>
    org.upload(shipment, { id, tags: { Packages: '4', Count: 'x\0\ud800' } });
  const [first, ...others] = await Promise.all([upload(), upload(), upload()]);

  expect([...others, await upload()]).toEqual([first, first, first]);
  expect(first.rejectedTags).toMatchObject([
    { reason: 'A title takes no value' },
  ]);
  expect(await photoCountOf(shipment)).toBe(1);
  expect(await originalsOf(id)).toHaveLength(1);

  const bytes = await plainPicture(9, 9).jpeg().toBuffer();
  expect((await refusalOf(org.upload(shipment, { id, bytes }))).code).toBe(
    'id_taken',
  );
  await operator.call('deleteShipment', shipment);
  expect((await refusalOf(upload())).code).toBe('already_deleted');
});

test.each([
  'not json',
  '{}',
  '[null]',
  `[{"tagItemId":"${randomUUID()}","value":"x"}]`,
])('tags that make no sense do not cost the photo (%#)', async tags => {
  const photo = await org.upload(await org.draft(), { tags });
  expect(photo.tags).toEqual([]);
  expect(photo.rejectedTags).toHaveLength(1);
});

test('an upload that is cut short leaves no row and no file', async () => {
  const shipment = await org.draft();
  const form = new FormData();
  form.set('shipmentId', shipment.id);
  form.set('stepId', org.stepId('Seal'));
  form.set('takenAt', '2026-01-31T09:30:00Z');
  form.set('image', new Blob([jpeg, Buffer.alloc(200_000)]));
  const encoded = new Response(form);
  const headers = {
    ...bearer,
    'content-type': encoded.headers.get('content-type')!,
  };
  const half = Buffer.from(await encoded.arrayBuffer()).subarray(0, 100_000);
  const url = `${server.url}/api/photos`;

  const dropped = request(url, { method: 'POST', headers }).on(
    'error',
    () => undefined,
  );
  dropped.write(half);
  await expect.poll(() => server.storedFiles('staging')).not.toEqual([]);
  dropped.destroy();
  const ended = await fetch(url, { method: 'POST', headers, body: half });

  expect((await ended.json()).code).toBe('upload_interrupted');
  await expect.poll(() => server.storedFiles('staging')).toEqual([]);
  expect(await photoCountOf(shipment)).toBe(0);
});

test.each([
  [
    'damaged on its way',
    { bytes: jpeg.subarray(0, 99), sha256: hash('sha256', jpeg) },
    'hash_mismatch',
  ],
  ['for a step that never was', { stepId: randomUUID() }, 'not_found'],
  ['for a shipment that never was', { shipmentId: randomUUID() }, 'not_found'],
  ['without its time', { takenAt: 'yesterday' }, 'invalid'],
  ['without a file', { image: undefined }, 'invalid'],
])('a photo %s is refused and leaves nothing', async (_, fields, code) => {
  const id = randomUUID();
  const refusal = await refusalOf(
    org.upload(await org.draft(), { id, ...fields }),
  );
  expect(refusal.code).toBe(code);
  expect(await server.storedFiles(id)).toEqual([]);
  await expect.poll(() => server.storedFiles('staging')).toEqual([]);
});

test('a photo may have 50 MB, and not a byte more', async () => {
  const shipment = await org.draft();
  // Blobs share their bytes, so the test copies none of them.
  const padded = new Blob([
    jpeg,
    ...Array(220).fill(new Blob([Buffer.alloc(2 ** 18)])),
  ]);
  const upload = (size: number) =>
    org.upload(shipment, { image: padded.slice(0, size) });
  expect((await upload(LIMITS.photoBytes)).width).toBe(64);
  for (const excess of [1, 5_000_000]) {
    expect(await refusalOf(upload(LIMITS.photoBytes + excess))).toMatchObject({
      status: 413,
      detail: 'A photo may be at most 50 MB',
    });
  }
  await expect.poll(() => server.storedFiles('staging')).toEqual([]);
});

test('a full shipment takes no more photos, by upload or by move', async () => {
  const full = await org.draft();
  await server.pool.query(
    'update shipments set photo_count = 1999 where id = $1',
    [full.id],
  );
  await org.upload(full);
  const { id } = await org.upload(await org.draft());

  expect((await refusalOf(org.upload(full))).code).toBe('limit_reached');
  expect(
    (await refusalOf(operator.call('movePhoto', { id, shipmentId: full.id })))
      .code,
  ).toBe('limit_reached');
});

test('a full disk is reported as such, and the photo can be sent again', async () => {
  const shipment = await org.draft();
  const { files } = server.parts;
  const stage = files.stage;
  const fullDisk = vi.spyOn(files, 'stage').mockImplementation(async source => {
    if (source instanceof Uint8Array) return stage(source);
    for await (const chunk of source)
      throw Object.assign(new Error(`No room for ${chunk.length}`), {
        code: 'ENOSPC',
      });
  });
  const id = randomUUID();
  const bytes = Buffer.concat([jpeg], 1_000_000);
  expect((await refusalOf(org.upload(shipment, { id, bytes }))).code).toBe(
    'storage_full',
  );
  fullDisk.mockRestore();
  expect((await org.upload(shipment, { id, bytes })).id).toBe(id);
});

test("only an admin sends a colleague's waiting photo, and the colleague stays its taker", async () => {
  const shipment = await org.draft();
  const photo = await org.upload(shipment, { by: admin, takenBy: operator.id });
  expect(photo.takenBy).toBe(operator.id);
  expect(
    (await refusalOf(org.upload(shipment, { takenBy: admin.id }))).status,
  ).toBe(403);
});
