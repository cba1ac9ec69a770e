// Files with the traits of real cameras' and editors': very large, tiled, wide in colour, or oddly dated.
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';

import { exifTime } from '../../Server/src/features/photos/exif-time';
import { inspectImage } from '../../Server/src/images/inspect';
import { GROUND, heicProperty, tiledHeic } from '../support/heic';
import { bearerOf } from '../support/http';
import { createOrganisation, plainPicture } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const shipment = await org.draft();
const { turnLeft, mirror, crop, icc, nclx } = heicProperty;

async function copyOf(bytes: Buffer, size: 'thumbUrl' | 'previewUrl') {
  const photo = await org.upload(shipment, { bytes });
  const reply = await fetch(server.url + photo[size], {
    headers: bearerOf(org.viewer),
  });
  return { photo, copy: sharp(await reply.arrayBuffer()) };
}

/** The size of the preview, and the left, top, width and height of what is white in it, to a pixel. */
async function expectPreview(bytes: Buffer, size: number[], white: number[]) {
  const { copy } = await copyOf(bytes, 'previewUrl');
  const { data, info } = await copy
    .extractChannel('green')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const isWhite = (green: number) => green > 170;
  const [left, top, right, bottom] = [
    data.findIndex(isWhite),
    data.findLastIndex(isWhite),
  ].flatMap(at => [at % info.width, Math.floor(at / info.width)]);

  expect([info.width, info.height]).toEqual(size);
  expect([left, top, right + 1 - left, bottom + 1 - top]).toEqual(
    white.map(value => expect.closeTo(value, -0.5)),
  );
  // A gap between two tiles would be black.
  expect(data.findIndex(green => green < 40)).toBe(-1);
}

test.each([
  ['as it is', [], [1200, 700], [0, 0, 256, 256]],
  ['turned left', [turnLeft(1)], [700, 1200], [0, 944, 256, 256]],
  [
    'turned right and flipped',
    [turnLeft(3), mirror(0)],
    [700, 1200],
    [444, 944, 256, 256],
  ],
  ['mirrored', [mirror(1)], [1200, 700], [944, 0, 256, 256]],
  [
    'cropped and turned',
    [crop(1100, 640), turnLeft(3)],
    [640, 1100],
    [414, 0, 226, 206],
  ],
  [
    'turned and cropped',
    [turnLeft(3), crop(640, 1100)],
    [640, 1100],
    [414, 0, 226, 206],
  ],
])("a HEIC's tiles are put together, %s", (_, properties, size, white) =>
  expectPreview(tiledHeic(1200, 700, ...properties), size, white),
);

test('a HEIC of 200 megapixels is within the limits', async () => {
  const file = await server.files.stage(tiledHeic(16_320, 12_240, turnLeft(3)));
  expect(await inspectImage(file)).toMatchObject({
    width: 12_240,
    height: 16_320,
  });
  await file.discard();
});

test("a very wide HEIC's tiles are shrunk to their places", () =>
  expectPreview(
    tiledHeic(16_320, 1020, turnLeft(3)),
    [100, 1600],
    [75, 0, 25, 25],
  ));

test('a large progressive JPEG stands upright', async () => {
  const stored = plainPicture(300, 300, 'white')
    .extend({ right: 4500, bottom: 3300, background: 'grey' })
    .withMetadata({ orientation: 6 })
    .jpeg({ progressive: true });
  await expectPreview(
    await stored.toBuffer(),
    [1200, 1600],
    [1100, 0, 100, 100],
  );
});

describe('Display P3 keeps its colours', async () => {
  // The HEIC's ground colour, read as Display P3, is this in sRGB.
  const SEEN = [217, 57, 38];
  const inP3 = () =>
    plainPicture(64, 64, `rgb(${SEEN.join()})`).withIccProfile('p3');
  const profile = (await sharp(await inP3().png().toBuffer()).metadata()).icc;

  test.each([
    ['a JPEG', await inP3().jpeg().toBuffer(), SEEN],
    ['a PNG', await inP3().png().toBuffer(), SEEN],
    [
      'a PNG of 16 bits',
      await sharp(await inP3().png().toBuffer())
        .keepIccProfile()
        .toColourspace('rgb16')
        .png()
        .toBuffer(),
      SEEN,
    ],
    ['a WebP', await inP3().webp({ lossless: true }).toBuffer(), SEEN],
    ['a HEIC with a profile', tiledHeic(600, 600, icc(profile)), SEEN],
    ['a HEIC that names its primaries', tiledHeic(600, 600, nclx(12)), SEEN],
    ['and so does sRGB', tiledHeic(600, 600, nclx(1)), GROUND],
  ])('%s', async (_, bytes, colour) => {
    const { copy } = await copyOf(bytes, 'thumbUrl');
    expect([...(await copy.raw().toBuffer()).subarray(-3)]).toEqual(
      colour.map(value => expect.closeTo(value, -0.9)),
    );
  });
});

describe("a file's time is read", () => {
  const TIME = '2012:08:05 11:39:59';
  async function exifOf(IFD2: object) {
    const jpeg = await plainPicture().withExif({ IFD2 }).jpeg().toBuffer();
    return (await sharp(jpeg).metadata()).exif.toString('latin1');
  }
  const timeOf = (exif: string) =>
    exifTime(Buffer.from(exif, 'latin1'), 'Europe/Berlin');

  test.each([
    ['behind a JPEG marker', exif => `\xff\xe1\x38\x26${exif}`],
    ['with nothing before it', exif => exif.slice(6)],
    ['with dashes', exif => exif.replace(TIME, '2012-08-05T11:39:59')],
    ['with slashes', exif => exif.replace(TIME, '2012/08/05 11:39:59')],
  ])('%s', async (_, rewrite) => {
    const exif = await exifOf({ DateTimeOriginal: TIME });
    expect(timeOf(rewrite(exif))).toBe('2012-08-05T09:39:59.000Z');
  });

  test('with padding after it and its offset', async () => {
    const exif = await exifOf({
      DateTimeOriginal: `${TIME}~~`,
      OffsetTimeOriginal: '-05:00~~',
    });
    expect(timeOf(exif.replaceAll('~~', '\0\0'))).toBe(
      '2012-08-05T16:39:59.000Z',
    );
  });

  test('but not if no such day exists, or the metadata is broken', async () => {
    const exif = await exifOf({ DateTimeOriginal: '2012:02:30 11:39:59' });
    expect([exif, exif.slice(0, 20), 'Exif'].map(timeOf)).toEqual([
      null,
      null,
      null,
    ]);
  });
});
