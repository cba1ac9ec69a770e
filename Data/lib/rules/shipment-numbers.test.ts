import { expect, test } from 'vitest';

import { newShipment } from './new-shipment';
import { leftBehindWarning, shipmentMatches } from './shipment-numbers';

const draft = fields =>
  newShipment({ id: 'shipment' }, { reference: 'EX-7 Busan', ...fields });

test.each([
  ['SL1234', 'sl 1234', null],
  ['SL5678', 'sl 5678', null],
  [
    'SL1234',
    'SL5678',
    "The shipment's seal number stays SL1234. If that is wrong too, edit the shipment.",
  ],
  [
    'CU5678',
    '',
    "The shipment's seal number becomes CU5678, from another tag.",
  ],
  [
    null,
    '',
    "The shipment's seal number came from this tag, and becomes empty.",
  ],
])(
  'a seal that becomes %j when its tag is %j warns: %j',
  (sealNo, text, warning) => {
    expect(
      leftBehindWarning(
        [draft({ sealNo: 'SL1234' }), draft({ sealNo })],
        'seal',
        'SL1234',
        text,
      ),
    ).toBe(warning);
  },
);

test('search takes part of any number or of the reference, however it is spaced', () => {
  const shipment = {
    ...draft({
      containerNo: 'CSQU3054383',
      bookingNo: 'RTM0001',
      sealNo: 'SL-1234',
    }),
    taggedNumbers: ['CU5678'],
  };
  const finds = query => shipmentMatches(shipment, query);
  expect(
    ['busan', 'ex7', 'qu 3054', 'ｒｔｍ', 'sl1234', 'CU-56', ''].filter(
      query => !finds(query),
    ),
  ).toEqual([]);
  expect(['383RTM', '%', 'Santos'].filter(finds)).toEqual([]);
});
