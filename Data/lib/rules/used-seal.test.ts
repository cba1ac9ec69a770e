import { expect, test } from 'vitest';

import { usedSealWarning } from './used-seal';

const others = [
  { reference: 'R1', sealNo: 'SL-1234', taggedNumbers: ['SL5678'] },
  { reference: 'R2', sealNo: 'SL5678', taggedNumbers: [] },
  { reference: 'R3', bookingNo: 'AB9999', taggedNumbers: ['AB9999'] },
];

test('a used seal names its shipments, however it is typed and wherever it was recorded', () => {
  expect(usedSealWarning('sl 1234', others)).toMatch(/used on R1\./);
  expect(usedSealWarning('SL5678', others)).toMatch(/used on R1 and R2\./);
});

test('a part of a seal, or an equal booking number, is no reason to warn', () => {
  expect(usedSealWarning('SL12', others)).toBeNull();
  expect(usedSealWarning('AB9999', others)).toBeNull();
});
