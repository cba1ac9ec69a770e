import { expect, test } from 'vitest';

import { lensesOf } from './lenses';

const other = label => ({ deviceId: label, label, facesBack: false });
const back = (label, leastZoom?) => ({
  ...other(label),
  facesBack: true,
  leastZoom,
});

test.each([
  ['Back Dual Wide Camera', 'Back Ultra Wide Camera', 'Back Camera'],
  ['背面デュアル広角カメラ', '背面超広角カメラ', '背面カメラ'],
])('an iPhone opens on its ultra-wide lens: %s', (joined, ultraWide, main) => {
  const cameras = [back(main, 1), back(joined, 0.5), back(ultraWide, 1)];
  expect(lensesOf(cameras, joined)).toMatchObject([
    { label: '0.5×', deviceId: joined, zoom: undefined },
    { label: '1×', deviceId: joined, zoom: 1 },
  ]);
});

test('an Android phone, which does not say how wide a lens is, opens on its main one', () => {
  const cameras = [
    other('camera2 1, facing front'),
    back('camera2 2, facing back'),
    back('camera2 0, facing back'),
  ];
  expect(lensesOf(cameras, undefined)).toMatchObject([
    { label: '1×', deviceId: 'camera2 0, facing back' },
    { label: 'Lens 2', deviceId: 'camera2 2, facing back' },
  ]);
});

test('a browser that does not say which way cameras face offers them all, its own choice first', () => {
  const cameras = [other('Frontkamera'), other('Rückkamera')];
  expect(lensesOf(cameras, 'Rückkamera')).toMatchObject([
    { label: 'Camera 1', deviceId: 'Rückkamera' },
    { label: 'Camera 2', deviceId: 'Frontkamera' },
  ]);
});
