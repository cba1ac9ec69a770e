import { expect, test } from 'vitest';

import { drawDoors } from '../../dev/pictures';
import { pixelsOf, reader } from './read';

const containerNo = 'CSQU3054383';
const GROSS = ['MAX. GROSS', '32.500 KG', '71.650 LB'];
const TARE = ['TARE', '3.900 KG', '8.600 LB'];
const PAYLOAD = ['PAYLOAD', '28.600 KG', '63.050 LB'];
const HIGH_CUBE = {
  sizeType: '45G1',
  maxGrossKg: 32_500,
  tareKg: 3_900,
  payloadKg: 28_600,
};

async function readDoor(painted = {}, shot = {}) {
  const doors = drawDoors({
    containerNo,
    sizeType: '45G1',
    weights: [GROSS, TARE, PAYLOAD],
    view: 'rightDoor',
    ...painted,
  });
  return reader.readNumbers(await pixelsOf(doors, shot), { kinds: ['door'] });
}

test.each([
  ['oneLine', 0, 0],
  ['twoLines', 90, 3],
  ['stacked', 180, 2],
])(
  'a door with its number in %s gives four values and their crops, turned by %i degrees',
  async (layout, degrees, turns) => {
    expect(await readDoor({ layout }, { degrees, tilt: 6 })).toMatchObject({
      containerNo: null,
      door: HIGH_CUBE,
      doorFindings: Object.entries(HIGH_CUBE).map(([kind, value]) => ({
        kind,
        value: String(value),
        turns,
      })),
    });
  },
);

test('a door is read without its number', async () => {
  expect((await readDoor({ containerNo: '' })).door).toEqual(HIGH_CUBE);
});

test.each([
  ['tareKg', [GROSS, ['TARE', '', '8.600 LB'], PAYLOAD]],
  ['maxGrossKg', [['MAX. GROSS', '', '71.650 LB'], TARE, PAYLOAD]],
])('%s is not calculated when it has worn off', async (field, weights) => {
  expect((await readDoor({ weights })).door).toEqual({
    ...HIGH_CUBE,
    [field]: null,
  });
});

test('a door that does not add up is read as painted', async () => {
  const weights = [GROSS, TARE, ['NET', '26.600 KG', '58.640 LB']];
  expect((await readDoor({ weights })).door).toEqual({
    ...HIGH_CUBE,
    payloadKg: 26_600,
  });
});

test("figures that add up without pounds, as on a weighbridge ticket, are not a door's", async () => {
  const weights = [
    ['GROSS', '21.900 KG', ''],
    ['TARE', '3.900 KG', ''],
    ['NET', '18.000 KG', ''],
  ];
  expect((await readDoor({ weights, sizeType: '' })).doorFindings).toEqual([]);
});
