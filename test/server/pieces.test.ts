import { hash, randomBytes, randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { isRetryable, LIMITS } from '@stowshot/data';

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
const jpeg = await plainPicture().jpeg().toBuffer();
const SIZE = 3000;

function takePhoto(
  shipment,
  { by = org, id = randomUUID(), size = SIZE } = {},
) {
  const bytes = Buffer.concat([jpeg, randomBytes(size)], size);
  const facts = { id, shipmentId: shipment.id, sha256: hash('sha256', bytes) };
  return {
    ...facts,
    bytes,
    async send(offset, end, content = bytes.subarray(offset, end)) {
      const piece = { sizeBytes: size, offset, image: new Blob([content]) };
      const reply = await by.operator.call('uploadPiece', {
        ...facts,
        ...piece,
      });
      return reply.received;
    },
    finish: (offset, fields) =>
      by.upload(shipment, {
        ...facts,
        offset,
        bytes: bytes.subarray(offset),
        ...fields,
      }),
  };
}

async function bytesHeldOf({ id }) {
  const { rows } = await server.pool.query(
    'select coalesce(sum(length(bytes)), 0)::int as bytes from upload_pieces where upload_id = $1',
    [id],
  );
  return rows[0].bytes;
}

async function expectStored({ id, sha256 }) {
  const reply = await send(
    server,
    'getPhotoOriginal',
    { id },
    bearerOf(org.viewer),
  );
  expect(hash('sha256', Buffer.from(await reply.arrayBuffer()))).toBe(sha256);
  expect(await bytesHeldOf({ id })).toBe(0);
}

test('a retake sent in pieces gets the receipt of a whole one, as often as it is asked for', async () => {
  const shipment = await org.draft();
  const old = await org.upload(shipment, { step: 'Seal' });
  const piece = LIMITS.pieceBytes;
  const photo = takePhoto(shipment, { size: 3 * piece + 10 });
  expect(await photo.send(piece, 2 * piece)).toBe(0);
  expect(await photo.send(0, piece)).toBe(2 * piece);
  expect(await photo.send(2 * piece, 3 * piece)).toBe(3 * piece);
  expect(await server.storedFiles(photo.id)).toEqual([]);

  const fields = {
    step: 'Seal',
    tags: { 'Seal number': 'SL1234' },
    replaces: old.id,
  };
  const receipt = await photo.finish(3 * piece, fields);
  expect(receipt).toMatchObject({
    sha256: photo.sha256,
    replaces: old.id,
    tags: [{ value: 'SL1234' }],
    changed: { shipments: [{ photoCount: 1, sealNo: 'SL1234' }] },
  });
  expect(await photo.send(0, 1)).toBe(photo.bytes.length);
  expect(await photo.finish(3 * piece, fields)).toEqual(receipt);
  await expectStored(photo);
});

test('pieces that overlap, repeat and race are held once, and make the photo', async () => {
  const shipment = await org.draft();
  const byte = fc.integer({ min: 1, max: SIZE });
  const property = fc.asyncProperty(
    fc.array(fc.tuple(byte, byte)),
    byte,
    async (ranges, offset) => {
      const photo = takePhoto(shipment);
      await Promise.all(
        [...ranges, [0, offset]].map(range =>
          photo.send(Math.min(...range), Math.max(...range)),
        ),
      );
      expect(await bytesHeldOf(photo)).toBeLessThanOrEqual(SIZE);
      await photo.finish(offset);
      await expectStored(photo);
    },
  );
  await fc.assert(property, { numRuns: 6 });
});

const LOSSES = {
  'abandoned for a day': async photo => {
    await server.pool.query(`
      update uploads set expires_at = expires_at - interval '25 hours';
      select graphile_worker.add_job('tidyUp')`);
    await expect.poll(() => bytesHeldOf(photo)).toBe(0);
  },
  'spoiled on the way': photo => photo.send(1000, 2000, randomBytes(1000)),
  'followed by those of another file': ({ id, shipmentId }) =>
    takePhoto({ id: shipmentId }, { id }).send(0, 2000),
};

test.each(Object.keys(LOSSES))(
  'a photo whose pieces were %s starts afresh',
  async loss => {
    const photo = takePhoto(await org.draft());
    await photo.send(0, 1000);
    await LOSSES[loss](photo);
    await photo.send(1000, 2000);

    expect(await refusalOf(photo.finish(2000))).toSatisfy(isRetryable);
    expect(await photo.send(0, 1)).toBe(1);
    await photo.send(1, 2000);
    await photo.finish(2000);
    await expectStored(photo);
  },
);

test('the first piece meets the refusals that the photo would, and must fit', async () => {
  const closed = await org.completeDraft();
  await org.admin.call('submitShipment', closed);
  await org.admin.call('closeShipment', closed);
  const draft = await org.draft();
  const deleted = await org.upload(draft);
  await org.admin.call('deletePhoto', { id: deleted.id });
  const size = LIMITS.pieceBytes + 1;

  for (const [code, attempt] of [
    ['shipment_closed', () => takePhoto(closed).send(0, 1)],
    ['already_deleted', () => takePhoto(draft, deleted).send(0, 1)],
    ['id_taken', () => takePhoto(draft, closed.seal).send(0, 1)],
    ['too_large', () => takePhoto(draft, { size }).send(0, size)],
    ['invalid', () => takePhoto(draft).send(SIZE, SIZE, 'beyond')],
    ['invalid', () => org.upload(draft, { offset: 1 })],
  ])
    expect((await refusalOf(attempt())).code).toBe(code);
});

test("pieces are no other organisation's, and go with their shipment", async () => {
  const by = await createOrganisation(server);
  const shipment = await org.draft();
  const photo = takePhoto(shipment);
  await photo.send(0, 2000);

  const { id, sha256, bytes } = photo;
  const tail = { id, sha256, offset: 2000, bytes: bytes.subarray(2000) };
  const refusal = await refusalOf(by.upload(await by.draft(), tail));
  expect(refusal.code).toBe('upload_interrupted');
  expect(await bytesHeldOf(photo)).toBe(2000);

  await org.admin.call('deleteShipment', shipment);
  expect(await bytesHeldOf(photo)).toBe(0);
});

test('past its limit an organisation loses the upload that has rested longest, and a photo in too many pieces starts afresh', async () => {
  const by = await createOrganisation(server);
  const shipment = await by.draft();
  const size = LIMITS.photoBytes;
  const length = Math.floor(LIMITS.unfinishedBytes / size) + 1;
  const photos = Array.from({ length }, () => takePhoto(shipment, { by }));
  const sendOf = ({ id, shipmentId, sha256 }, offset) =>
    by.operator.call('uploadPiece', {
      id,
      shipmentId,
      sha256,
      sizeBytes: size,
      offset,
      image: new Blob(['x']),
    });
  for (const photo of photos) await sendOf(photo, 0);
  expect(await Promise.all(photos.slice(0, 2).map(bytesHeldOf))).toEqual([
    0, 1,
  ]);

  await server.pool.query(
    `insert into upload_pieces select $1, $2, generate_series(1, $3 - 1), 'x'`,
    [by.id, photos[1].id, LIMITS.piecesPerPhoto],
  );
  expect(await sendOf(photos[1], LIMITS.piecesPerPhoto)).toEqual({
    received: 0,
  });
  expect(await bytesHeldOf(photos[1])).toBe(1);
});
