import { expect, test } from 'vitest';

import {
  drawTurnedSeal,
  LOOK_ALIKES,
} from '../../bench/reader/drawn/close-ups';
import { drawDoors } from '../../dev/pictures';
import { barcode } from '../../dev/pictures/drawing/barcode';
import { createChance } from '../../dev/pictures/drawing/chance';
import { text } from '../../dev/pictures/drawing/lettering';
import { rect, scene, transformed } from '../../dev/pictures/drawing/svg';
import { NOTHING, pixelsOf, read, reader } from './read';

const VIEW = [-800, -600, 1600, 1200];
const SEAL_STEP = { kinds: ['seal'] };

const print = (words, at, size, colour = '#1d1b18') =>
  text(words, at, { size, colour, face: 'plain', align: 'centre' });

/** A yellow bolt seal that hangs on a door, from an arm's length. */
const hanging = (...face) =>
  scene(
    VIEW,
    rect(VIEW, '#7a2e26'),
    rect([-800, -330, 1100, 150], '#a9adad'),
    transformed(
      'translate(90 120) rotate(93)',
      rect([-420, -22, 280, 44], '#c9cccd'),
      rect([-160, -115, 320, 230], '#e3df2a', { rx: 20 }),
      ...face,
    ),
  );

test.each([
  ['bolt', '0068901', 180],
  ['barcoded', 'EU40551273', 90],
  ['tag', 'SL-004512', 315],
  ['twoLines', 'ML-CN4471203', 250],
])('a %s seal %s is read at %i degrees', async (style, sealNo, degrees) => {
  expect(
    await read(drawTurnedSeal(createChance(degrees), sealNo, style, degrees)),
  ).toMatchObject({ ...NOTHING, sealNo });
});

test('a serial as short as a number plate counts only where the step asks for a seal', async () => {
  const pixels = await pixelsOf(
    drawTurnedSeal(createChance(1), 'A22458', 'bolt', 0),
  );
  expect((await reader.readNumbers(pixels)).sealNo).toBeNull();
  expect((await reader.readNumbers(pixels, { kinds: ['seal'] })).sealNo).toBe(
    'A22458',
  );
});

test('faint print on a hanging seal is read with its doubled letter', async () => {
  const seal = hanging(print('KTTA551208', [0, 20], 42, '#b3b03c'));
  expect(await read(seal, { size: 720 })).toMatchObject({
    sealNo: 'KTTA551208',
    unsure: [],
  });
});

test.each([
  ['Code128', [-130, -90, 260, 90]],
  ['QRCode', [-55, -95, 110, 110]],
])(
  'a 5 that has worn into a 6 is put right by the seal’s %s',
  async (format, area) => {
    const seal = hanging(
      await barcode('EU40551273', format, area),
      print('EU40561273', [0, 80], 42),
    );
    expect((await read(seal, { size: 1400 })).sealNo).toBe('EU40551273');
  },
);

test('print too small to tell O from Q is not guessed, and is read from closer', async () => {
  const seal = hanging(print('KTAO551208', [0, 20], 42));
  expect(await read(seal, { size: 480 })).toMatchObject({
    sealNo: null,
    unsure: ['seal'],
  });
  expect(await read(seal)).toMatchObject({ sealNo: 'KTAO551208', unsure: [] });
});

test('a serial that runs off the photo is not given without its start', async () => {
  const { data, width, height } = await pixelsOf(
    hanging(print('EU40551273', [0, 20], 42)),
    { size: 800 },
  );
  const lostRows = 322;
  const rest = {
    data: data.subarray(4 * width * lostRows),
    width,
    height: height - lostRows,
  };
  expect(await reader.readNumbers(rest, SEAL_STEP)).toMatchObject({
    sealNo: null,
    unsure: ['seal'],
  });
});

test.each(['71-4820', '714820', 'AB 48207'])(
  'a truck’s plate %s is no seal, even where the step asks for one',
  async plate => {
    const pixels = await pixelsOf(
      scene(
        VIEW,
        rect(VIEW, '#3a3d41'),
        rect([-120, 130, 240, 110], '#f0c419'),
        print(plate, [0, 200], 40),
      ),
    );
    expect((await reader.readNumbers(pixels)).sealNo).toBeNull();
    expect((await reader.readNumbers(pixels, SEAL_STEP)).sealNo).toBeNull();
  },
);

test.each(['oneLine', 'twoLines'])(
  'a container’s own digits are no seal where the step asks for one: %s',
  async layout => {
    const pixels = await pixelsOf(
      drawDoors({ containerNo: 'CSQU3054383', layout, view: 'rightDoor' }),
    );
    expect((await reader.readNumbers(pixels, SEAL_STEP)).sealNo).toBeNull();
  },
);

test('nor are they where half its owner code is hidden, beside its carrier’s name', async () => {
  const pixels = await pixelsOf(
    scene(
      VIEW,
      rect(VIEW, '#c9c8b8'),
      print('OOLU 305438', [-100, -500], 60),
      print('LU3054383', [0, 100], 70),
      print('OOCL', [-100, 260], 90, '#b3202a'),
    ),
  );
  expect((await reader.readNumbers(pixels, SEAL_STEP)).sealNo).toBeNull();
});

test.each(Object.entries(LOOK_ALIKES))(
  'no number is taken from a look-alike: %s',
  async (_, draw) => {
    expect((await read(draw(createChance(2)), { size: 800 })).findings).toEqual(
      [],
    );
  },
);
