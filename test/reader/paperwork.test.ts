import { expect, test, vi } from 'vitest';

import {
  drawPaperwork,
  SHEET_LAYOUTS,
} from '../../bench/reader/drawn/paperwork';
import { createChance } from '../../dev/pictures/drawing/chance';
import { text } from '../../dev/pictures/drawing/lettering';
import { rect, scene } from '../../dev/pictures/drawing/svg';
import { NOTHING, pixelsOf, read, reader } from './read';

const numbers = {
  containerNo: 'CSQU3054383',
  bookingNo: 'EBKG04471203',
  sealNo: 'SL-004512',
};

test.each(SHEET_LAYOUTS.map((layout, seed) => [layout, seed]))(
  'all three numbers are found among decoys on a tilted sheet: %s',
  async (layout, seed) => {
    const sheet = drawPaperwork(
      createChance(seed),
      numbers,
      layout,
      4 * seed - 13,
    );
    expect(await read(sheet, { size: 1600 })).toMatchObject(numbers);
  },
);

test('a sheet of other numbers gives none', async () => {
  expect(
    await read(drawPaperwork(createChance(3), NOTHING, 'boxes', 92), {
      size: 1600,
    }),
  ).toMatchObject(NOTHING);
});

test('"Read text" gives the lines as printed and in order, also from a photo on its side', async () => {
  const note = scene(
    [0, 0, 900, 600],
    rect([0, 0, 900, 600], 'white'),
    text('Keep dry', [100, 450], { size: 60 }),
    text('12.5 kg', [400, 200], { size: 60 }),
    text('Weight', [100, 200], { size: 60 }),
  );
  const onTimeUp = vi.fn();
  const lines = await reader.readText(await pixelsOf(note, { degrees: 90 }), {
    onTimeUp,
  });
  expect(lines).toEqual(['Weight 12.5 kg', 'Keep dry']);
  expect(onTimeUp).not.toHaveBeenCalled();
});

test('"Read text" tells when its time is up', async () => {
  const sheet = await pixelsOf(
    scene([0, 0, 90, 60], rect([0, 0, 90, 60], 'white')),
  );
  const onTimeUp = vi.fn();
  expect(await reader.readText(sheet, { timeLimitMs: 0, onTimeUp })).toEqual(
    [],
  );
  expect(onTimeUp).toHaveBeenCalledOnce();
});
