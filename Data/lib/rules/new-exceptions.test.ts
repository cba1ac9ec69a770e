import fc from 'fast-check';
import { expect, test } from 'vitest';

import { mayHaveNewException } from './new-exceptions';

const seals = fc.uniqueArray(fc.constantFrom('RIGHT', 'A', 'B', 'C'));
const shipmentWith = (seal: string[], photoCount: number, faults: number) => ({
  containerNo: null,
  bookingNo: null,
  sealNo: 'RIGHT',
  foundNumbers: { seal },
  photoCount,
  damageCount: faults,
  failedCheckCount: faults,
});

test('an upload costs a look for webhooks only if it shows a wrong seal that was not wrong before', () =>
  fc.assert(
    fc.property(seals, seals, fc.nat(2), (before, after, faults) => {
      const wrong = (found: string[]) => (found.includes('RIGHT') ? [] : found);
      expect(
        mayHaveNewException(
          shipmentWith(before, 5, faults),
          shipmentWith(after, 6, faults),
        ),
      ).toBe(wrong(after).some(seal => !wrong(before).includes(seal)));
    }),
  ));
