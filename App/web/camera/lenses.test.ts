import { expect, test } from 'vitest';

import { lensesOf } from './lenses';

function lensesNamed(...labels) {
  const cameras = labels.map(label => ({
    deviceId: label,
    label,
    facesBack: /back/i.test(label),
  }));
  return lensesOf(cameras).map(({ id, label }) => [label, id]);
}

test('an iPhone opens on its ultra-wide lens and lists each lens once', () => {
  expect(
    lensesNamed(
      'Front Camera',
      'Back Triple Camera',
      'Back Dual Wide Camera',
      'Back Camera',
      'Back Telephoto Camera',
      'Back Ultra Wide Camera',
    ),
  ).toEqual([
    ['0.5×', 'Back Ultra Wide Camera'],
    ['1×', 'Back Camera'],
    ['Tele', 'Back Telephoto Camera'],
  ]);
});

test('an Android phone, which does not say how wide a lens is, opens on its main one', () => {
  expect(
    lensesNamed(
      'camera2 1, facing front',
      'camera2 2, facing back',
      'camera2 0, facing back',
    ),
  ).toEqual([
    ['1×', 'camera2 0, facing back'],
    ['Lens 2', 'camera2 2, facing back'],
  ]);
});

test('a computer offers every camera', () => {
  expect(lensesNamed('Integrated Webcam', 'Document camera')).toEqual([
    ['Camera 1', 'Integrated Webcam'],
    ['Camera 2', 'Document camera'],
  ]);
});
