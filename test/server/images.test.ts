import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import sharp, { type Sharp } from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';

import { decodePhoto } from '../../Server/src/features/reading/node-reader';
import {
  keysOfPhoto,
  makeCopies,
  readSmallestCopy,
} from '../../Server/src/images/stored-photos';
import { bearerOf } from '../support/http';
import {
  createOrganisation,
  plainPicture,
  refusalOf,
} from '../support/organisation';
import { readPdf } from '../support/read-pdf';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server, 'Asia/Ho_Chi_Minh');
const shipment = await org.draft();
const headers = bearerOf(org.viewer);
const asker = { orgId: org.id, urgency: 'background' } as const;

const upload = (bytes: Buffer, fields = {}) =>
  org.upload(shipment, { bytes, ...fields });
const bytesAt = async (url: string) =>
  Buffer.from(await (await fetch(server.url + url, { headers })).arrayBuffer());
const download = async (url: string) => sharp(await bytesAt(url));

/** 128 by 64 and black, with a white top left quarter. */
const marked = await plainPicture(64, 32, 'white')
  .extend({ right: 64, bottom: 32, background: 'black' })
  .png()
  .toBuffer();
const FILES = {
  JPEG: await sharp(marked).jpeg().toBuffer(),
  'progressive JPEG': await sharp(marked)
    .jpeg({ progressive: true })
    .toBuffer(),
  PNG: marked,
  WebP: await sharp(marked).webp().toBuffer(),
  // The same picture, encoded with libheif's heif-enc.
  HEIC: await readFile(new URL('marked.heic', import.meta.url)),
};

async function expectMarked(image: Sharp) {
  expect(await image.metadata()).toMatchObject({ width: 128, height: 64 });
  const quarters = await image
    .resize(2, 2, { fit: 'fill' })
    .extractChannel(0)
    .raw()
    .toBuffer();
  expect([...quarters].map(shade => shade >> 7)).toEqual([1, 0, 0, 0]);
}

async function expectUpright(photo: { thumbUrl: string; previewUrl: string }) {
  expect(photo).toMatchObject({ width: 128, height: 64 });
  for (const url of [photo.thumbUrl, photo.previewUrl]) {
    const copy = await download(url);
    expect((await copy.metadata()).format).toBe('jpeg');
    await expectMarked(copy);
  }
}

const template = await org.admin.call('createTemplate', {
  name: 'Claim',
  header: '',
  columns: [org.itemId('Packages')],
  photosPerRow: 1,
});

/** A PDF holds each photo as a plain JPEG. */
async function firstPhotoInReport(shipmentId: string) {
  const { pdfUrl } = await org.admin.call('generateReport', {
    templateId: template.id,
    shipmentId,
  });
  const pdf = await bytesAt(pdfUrl);
  return sharp(pdf.subarray(pdf.indexOf('\n\xff\xd8\xff', 0, 'latin1') + 1));
}

test.each(Object.entries(FILES))(
  'a whole %s is taken, and a cut-off one is not',
  async (_, bytes) => {
    await expectUpright(await upload(bytes));
    expect((await refusalOf(upload(bytes.subarray(0, -14)))).code).toBe(
      'damaged_image',
    );
  },
);

// How a camera stores the upright picture under each orientation: mirrored or not, then turned.
test.each([
  [1, false, 0],
  [2, true, 0],
  [3, false, 180],
  [4, true, 180],
  [5, true, 270],
  [6, false, 270],
  [7, true, 90],
  [8, false, 90],
])(
  'a photo with EXIF orientation %i stands upright in the grid, the viewer, the reader and the report',
  async (orientation, mirrored, turn) => {
    const stored = sharp(marked)
      .flop(mirrored)
      .rotate(turn)
      .withMetadata({ orientation });
    const bytes = await stored.jpeg().toBuffer();
    const photo = await org.upload(await org.draft(), { bytes });
    await expectUpright(photo);
    await expectMarked(await firstPhotoInReport(photo.shipmentId));
    const { data, ...size } = await decodePhoto(bytes);
    await expectMarked(sharp(data, { raw: { ...size, channels: 4 } }));
  },
);

test('a motion photo, and a JPEG with stray bytes between its segments, are taken', async () => {
  const { JPEG } = FILES;
  const scan = JPEG.indexOf(Buffer.from([0xff, 0xda]));
  await expectUpright(
    await upload(Buffer.concat([JPEG, Buffer.from('ftypmp42 video')])),
  );
  await expectUpright(
    await upload(
      Buffer.concat([
        JPEG.subarray(0, scan),
        Buffer.from([1, 2, 3]),
        JPEG.subarray(scan),
      ]),
    ),
  );
});

test('a whole HEIC that does not decode is kept, is not resized again and again, and costs no report', async () => {
  const bytes = Buffer.from(FILES.HEIC);
  bytes.fill(0xff, bytes.indexOf('mdat') + 4);
  const photo = await org.upload(await org.draft(), { bytes });

  expect(await bytesAt(photo.originalUrl)).toEqual(bytes);
  // A job that fails is tried again.
  await expect(
    makeCopies(server.files, photo.storagePath, 'all', asker),
  ).resolves.toBeUndefined();
  const failing = {
    ...server.files,
    has: () => Promise.reject(new Error('EIO')),
  };
  await expect(
    makeCopies(failing, photo.storagePath, 'all', asker),
  ).rejects.toThrow('EIO');
  const report = await org.admin.call('generateReport', {
    templateId: template.id,
    shipmentId: photo.shipmentId,
  });
  expect((await readPdf(await bytesAt(report.pdfUrl))).text).toContain(
    'This photo could not be read',
  );
});

test('anything else is refused by its content', async () => {
  for (const bytes of [
    Buffer.alloc(0),
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ),
    await sharp(marked).gif().toBuffer(),
    await sharp(marked).avif().toBuffer(),
  ])
    expect((await refusalOf(upload(bytes))).status).toBe(415);
});

test('too many pixels are refused by the header alone', async () => {
  const bytes = Buffer.from(FILES.JPEG);
  const frame = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(21_000, frame + 5);
  bytes.writeUInt16BE(10_001, frame + 7);
  expect(await refusalOf(upload(bytes))).toMatchObject({
    status: 413,
    detail: 'A photo may have at most 210 megapixels',
  });
});

test('smaller copies are made unasked, carry no metadata, and are made again if one is lost', async () => {
  const large = plainPicture(2000, 1000).withExif({ IFD0: { Make: 'Camera' } });
  const photo = await upload(await large.jpeg().toBuffer());
  await expect.poll(() => server.storedFiles(photo.id)).toHaveLength(4);

  const thumb = await (await download(photo.thumbUrl)).metadata();
  const preview = await (await download(photo.previewUrl)).metadata();
  expect([thumb.width, preview.width]).toEqual([400, 1600]);
  expect([thumb.exif, preview.exif]).toEqual([undefined, undefined]);

  await server.files.remove([photo.storagePath.replace(/jpg$/, 'preview.jpg')]);
  expect((await (await download(photo.previewUrl)).metadata()).width).toBe(
    1600,
  );
});

test('a photo whose original has been lost keeps the copies that it has', async () => {
  const { files } = server;
  const name = randomUUID();
  const [original, preview] = keysOfPhoto(`${org.id}/${name}.jpg`);
  await (await files.stage(FILES.JPEG)).keep(original);
  await makeCopies(files, original, 'all', asker);
  await files.remove([original, preview]);

  await makeCopies(files, original, 'all', asker);
  expect(await server.storedFiles(name)).toHaveLength(2);
});

test.each([
  ['it is opened', 'pathOf'],
  ['its copies are written', 'stage'],
])(
  'a photo that is deleted as %s is simply gone, and leaves no copy',
  async (_, moment) => {
    const { files } = server;
    const name = randomUUID();
    const key = `${org.id}/${name}.jpg`;
    await (await files.stage(await plainPicture().jpeg().toBuffer())).keep(key);
    const deleting = {
      ...files,
      [moment](argument) {
        rmSync(files.pathOf(key), { force: true });
        return files[moment](argument);
      },
    };

    expect(
      await readSmallestCopy(deleting, key, { best: 100, least: 100 }, asker),
    ).toBeNull();
    expect(await server.storedFiles(name)).toEqual([]);
  },
);

describe('the time taken', () => {
  const SENT = '2025-02-01T00:00:00.000Z';
  const DateTimeOriginal = '2026:12:24 18:30:00';

  test.each([
    [
      "is the camera's, at its offset",
      'gallery',
      { DateTimeOriginal, OffsetTimeOriginal: '-05:00' },
      '2026-12-24T23:30:00.000Z',
      false,
    ],
    [
      "is in the organisation's zone without an offset",
      'gallery',
      { DateTimeOriginal },
      '2026-12-24T11:30:00.000Z',
      false,
    ],
    [
      'is marked as an import if the clock was never set',
      'gallery',
      { DateTimeOriginal: '0000:00:00 00:00:00' },
      SENT,
      true,
    ],
    [
      'is marked as an import if the clock had fallen back to 1970',
      'gallery',
      { DateTimeOriginal: '1970:01:02 08:00:00' },
      SENT,
      true,
    ],
    ['is marked as an import if there is none', 'gallery', {}, SENT, true],
    [
      "is the shutter's for a photo taken in the app",
      'camera',
      { DateTimeOriginal },
      SENT,
      false,
    ],
  ])('%s', async (_, origin, IFD2, takenAt, imported) => {
    const bytes = await plainPicture().withExif({ IFD2 }).jpeg().toBuffer();
    expect(await upload(bytes, { origin, takenAt: SENT })).toMatchObject({
      origin,
      takenAt,
      imported,
    });
  });
});
