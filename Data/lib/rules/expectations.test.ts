import { expect, test } from 'vitest';

import { correctionsAfter } from './corrections';
import {
  describeCorrection,
  describeMismatch,
  numberRemark,
} from './expectation-wording';
import { mismatchesOf } from './expectations';

const shipment = (foundNumbers, numbersFromTags = []) => ({
  containerNo: 'CSQU3054383',
  bookingNo: 'RTM1',
  sealNo: 'ML-1234',
  foundNumbers,
  numbersFromTags,
});

test.each([
  [{}, []],
  [{ container: ['CSQU3054383'], seal: ['CU55', 'ML1234'] }, []],
  [
    { container: ['CSQU3054300', 'CSQU3054383'] },
    ['Expected CSQU 305438 3, found CSQU 305430 0'],
  ],
  [
    { booking: ['RTM2', 'RTM3'] },
    ['Expected RTM1, found RTM2', 'Expected RTM1, found RTM3'],
  ],
  [{ seal: ['CU55', 'ML-9999'] }, ['Expected ML-1234, found CU55 and ML-9999']],
])('typed numbers and the tags %j mismatch as %j', (found, sentences) => {
  expect(mismatchesOf(shipment(found)).map(describeMismatch)).toEqual(
    sentences,
  );
});

test('a number that a tag filled is no expectation, but two containers cannot both be right', () => {
  const filled = shipment(
    {
      container: ['CSQU3054300', 'CSQU3054383'],
      booking: ['RTM1', 'RTM2'],
      seal: ['CU55'],
    },
    ['container', 'booking', 'seal'],
  );
  expect(mismatchesOf(filled).map(describeMismatch)).toEqual([
    'The photos disagree: found CSQU 305430 0 and CSQU 305438 3',
  ]);
  expect(correctionsAfter(filled, { bookingNo: 'RTM2' }, {})).toEqual([]);
});

test('a number is stated without a remark only if a photo carries it', () => {
  const seen = shipment({
    container: ['CSQU3054383'],
    booking: ['RTM2', 'RTM3'],
  });
  expect(
    ['container', 'booking', 'seal'].map(kind => numberRemark(seen, kind)),
  ).toEqual([
    null,
    { isMismatch: true, text: 'Expected RTM1, found RTM2 and RTM3' },
    { isMismatch: false, text: 'Expected, not photographed' },
  ]);
});

test.each([
  [
    { sealNo: 'CU55' },
    [
      'Expected seal number corrected from ML-1234 to CU55 by Ann on 9 Jan 2027, 08:00 (arrived 9 Jan 2027, 11:00), after a mismatch',
    ],
  ],
  [
    { sealNo: null },
    [
      'Expected seal number corrected from ML-1234 to none by Ann on 9 Jan 2027, 08:00 (arrived 9 Jan 2027, 11:00), after a mismatch',
    ],
  ],
  [{ sealNo: 'ML1234', bookingNo: 'RTM2' }, []],
  [{ reference: 'R2' }, []],
])(
  'while the seal mismatches, the edit %j is recorded as %j',
  (edit, sentences) => {
    const offline = {
      doneAt: '2027-01-09T08:00:00Z',
      at: '2027-01-09T11:00:00Z',
    };
    expect(
      correctionsAfter(shipment({ seal: ['CU55'] }), edit, offline).map(
        correction => describeCorrection(correction, 'Ann', 'UTC'),
      ),
    ).toEqual(sentences);
  },
);
