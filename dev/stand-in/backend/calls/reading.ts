import type { Door, Reading, ReadingKind } from '@stowshot/data';

import type { Handlers } from '../handlers';

/** The booking number is left out, so that "Not found in photo" can be seen too. */
const FIXED_READING: Reading = {
  containerNo: 'CSQU3054383',
  bookingNo: null,
  sealNo: 'SL4820917',
  findings: [
    {
      kind: 'container',
      value: 'CSQU3054383',
      region: { x: 0.25, y: 0.45, width: 0.5, height: 0.1 },
      turns: 0,
    },
  ],
  aspectRatio: 4 / 3,
};

const FIXED_DOOR: Door = {
  sizeType: '45G1',
  maxGrossKg: 32_500,
  tareKg: 3_900,
  payloadKg: 28_600,
};

export function readingOf(kinds: readonly ReadingKind[] | undefined): Reading {
  const findings = FIXED_READING.findings.filter(
    finding => kinds?.some(kind => kind === finding.kind) ?? true,
  );
  return kinds?.includes('door')
    ? { ...FIXED_READING, findings, door: FIXED_DOOR, doorFindings: [] }
    : { ...FIXED_READING, findings };
}

export const readingCalls: Handlers = {
  readImage: ({ kinds }) => readingOf(kinds),
  readStoredPhoto({ id, kinds }, { photos }) {
    photos.get(id);
    return readingOf(kinds);
  },
};
