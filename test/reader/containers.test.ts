import sharp from 'sharp';
import { expect, test } from 'vitest';

import { drawDoors, photograph } from '../../dev/pictures';
import { decodePhoto } from '../../Server/src/features/reading/node-reader';
import { NOTHING, pixelsOf, read, reader } from './read';

const containerNo = 'CSQU3054383';
const LAYOUTS = ['oneLine', 'twoLines', 'stacked'];
const door = (layout, more = {}) =>
  drawDoors({ containerNo, layout, view: 'rightDoor', ...more });

test.each(LAYOUTS)(
  'a door is read from a slant, and its weights are no seal: %s',
  async layout => {
    expect(await read(door(layout), { tilt: 8, yaw: 0.12 })).toMatchObject({
      ...NOTHING,
      containerNo,
    });
  },
);

test.each([
  ['oneLine', 90, 3],
  ['twoLines', 180, 2],
  ['stacked', 270, 1],
  ['stacked', 180, 2],
])(
  '%s is read in a photo turned by %i degrees',
  async (layout, degrees, turns) => {
    const { findings } = await read(door(layout, { paint: 'grey' }), {
      degrees,
    });
    expect(findings).toMatchObject([{ value: containerNo, turns }]);
  },
);

// With every painted number invalid, any valid answer would have been forced.
test.each([
  ['oneLine', 'CSQU3054384'],

  ['twoLines', 'CSQU3054388'],
  ['stacked', 'CSQU3054389'],
])(
  'a wrong check digit comes back as painted: %s %s',
  async (layout, painted) => {
    expect(
      (await read(door(layout, { containerNo: painted }))).containerNo,
    ).toBe(painted);
  },
);

test.each(LAYOUTS)(
  'a check digit that is painted over is not made up: %s',
  async layout => {
    // This number's check digit is 1, which the edge of the empty frame resembles.
    expect(
      (await read(door(layout, { containerNo: 'CSQU305434' }))).findings,
    ).toEqual([]);
  },
);

test('the nearer of two containers wins, and each is shown where it is', async () => {
  const far = await photograph(
    door('oneLine', { containerNo: 'CSQU3054300', paint: 'green' }),
    { size: 600 },
  );
  const both = await sharp(await photograph(door('oneLine'), { size: 1000 }))
    .extend({ left: 450, background: 'grey' })
    .composite([{ input: far, left: 0, top: 0 }])
    .toBuffer();
  const { findings, aspectRatio } = await reader.readNumbers(
    await decodePhoto(both),
  );
  expect(findings.map(({ value }) => value)).toEqual([
    containerNo,
    'CSQU3054300',
  ]);
  expect(aspectRatio).toBe(1.2);

  const [near, other] = findings.map(({ region }) => region);
  const about = value => expect.closeTo(value, 1);
  expect(near).toEqual({
    x: about(0.52),
    y: about(0.22),
    width: about(0.4),
    height: about(0.08),
  });
  expect(other.x + other.width).toBeLessThan(0.375);
});

test('running out of time is a failure, not "nothing found"', async () => {
  await expect(
    reader.readNumbers(await pixelsOf(door('oneLine')), { timeLimitMs: 0 }),
  ).rejects.toThrow('time limit');
});

test.each([
  [1, 1],
  [2000, 1],
  [3, 2000],
])('a picture of %i by %i pixels holds nothing', async (width, height) => {
  const data = new Uint8Array(width * height * 4);
  expect(await reader.readNumbers({ data, width, height })).toMatchObject(
    NOTHING,
  );
});
