import { expect, test } from 'vitest';

import { nextReference, waitingOnBooking } from './next-container';

test.each([
  ['EX-2041', [], 'EX-2041 (2)'],
  ['EX-2041 (9)', [], 'EX-2041 (10)'],
  ['EX-2041', ['EX-2041 (2)', 'EX-2041 (3)'], 'EX-2041 (4)'],
  ['Harvest (2027)', [], 'Harvest (2027) (2)'],
  ['📦'.repeat(40), [], `${'📦'.repeat(36)} (2)`],
])('after %s, with %j taken, comes %s', (reference, taken, next) => {
  expect(nextReference(reference, taken)).toBe(next);
});

test('the next container is one that already waits on the booking, if this one has been begun', () => {
  const draft = (reference, fields = {}) => ({
    reference,
    bookingNo: 'RTM1',
    masterId: 'stuffing',
    status: 'draft',
    photoCount: 0,
    ...fields,
  });
  const all = [
    draft('EX-1', { photoCount: 3 }),
    draft('EX-2', { bookingNo: 'RTM2' }),
    draft('EX-3', { masterId: 'inspection' }),
    draft('EX-10'),
    draft('EX-9'),
  ];
  expect(waitingOnBooking(all[0], all).reference).toBe('EX-9');
  expect(waitingOnBooking(all[4], all)).toBeUndefined();
});
