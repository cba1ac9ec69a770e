import { expect, test } from 'vitest';

import {
  drawTurnedSeal,
  LOOK_ALIKES,
} from '../../bench/reader/drawn/close-ups';
import { createChance } from '../../dev/pictures/drawing/chance';
import { NOTHING, pixelsOf, read, reader } from './read';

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

test.each(Object.entries(LOOK_ALIKES))(
  'no number is taken from a look-alike: %s',
  async (_, draw) => {
    expect((await read(draw(createChance(2)), { size: 800 })).findings).toEqual(
      [],
    );
  },
);
