import type { Recognition } from '@app/device';

import { readingOf } from './backend/calls/reading';

/** A recogniser that sees the same lines and codes in every picture. */
export function createFakeRecognition(
  lines = ['CSQU 305438 3', '22G1', 'SEAL SL4820917', 'Clean and dry'],
  codes = ['PAL00412877PO-20931'],
): Recognition {
  return {
    copyForReading: () => Promise.resolve(null),
    readText: () => Promise.resolve({ lines }),
    readNumbers: (_picture, kinds) => Promise.resolve(readingOf(kinds)),
    readCodes: () =>
      Promise.resolve(
        codes.map(text => ({ symbology: 'qr', gs1: false, text })),
      ),
  };
}
