import { expect, test } from 'vitest';

import { LIMITS } from '@stowshot/data';

import { stampOn } from '../clock/stamp';
import { fromPhotoFileName, toPhotoFileName } from './photoFileName';

const HIGHEST = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const LOW = '01a2faed-a02a-75aa-a197-7985ff3af72a';
const ids = id => ({
  photoId: id,
  shipmentId: id,
  stepId: id,
  takenBy: id,
  origin: 'camera',
});

test.each([HIGHEST, LOW])(
  'the longest name fits a disk, and gives back every fact (%s)',
  id => {
    const time = Date.parse('2999-01-01T00:00:00Z');
    const reading = {
      wall: Date.parse('1901-01-01T00:00:00Z'),
      steady: 0,
      run: '',
      countsSleep: false,
    };
    const facts = {
      ...ids(id),
      ...stampOn({
        time,
        notBefore: time - 2,
        gap: { reading, earliest: time - 1 },
      }),
      location: {
        latitude: -89.12345,
        longitude: -179.12345,
        accuracy: 20_000_000,
      },
      replaces: id,
    };
    const name = toPhotoFileName(facts);
    expect(`${LIMITS.photoBytes}+${name}`).toMatch(/^\d+\+[\w~-]+\.jpg$/);
    expect(`${LIMITS.photoBytes}+${name}`.length).toBeLessThanOrEqual(255);
    expect(fromPhotoFileName(name)).toEqual(facts);
  },
);

test('a name of the first release is read, and so is one from a device that has not heard the time', () => {
  const facts = { ...ids(LOW), madeAt: '2027-01-09T08:00:00.000Z' };
  const released = `${LOW}_${LOW}_${LOW}_${LOW}_camera_${Date.parse(facts.madeAt)}.jpg`;
  expect(fromPhotoFileName(released)).toEqual(facts);
  expect(fromPhotoFileName(toPhotoFileName(facts))).toEqual(facts);
  expect(fromPhotoFileName('.nomedia')).toBeNull();
});
