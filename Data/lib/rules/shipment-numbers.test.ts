import { describe, expect, test } from 'vitest';

import { item, tag } from '../../../test/support/records';
import { newShipment } from './new-shipment';
import {
  mismatchWarning,
  numbersFilledByTags,
  shipmentMatches,
} from './shipment-numbers';

const draft = fields =>
  newShipment({ id: 'shipment' }, { reference: 'EX-7 Busan', ...fields });

describe('nobody types a number twice', () => {
  const items = [
    item('box', 'container'),
    item('booking', 'booking'),
    item('seal', 'seal'),
    item('customs', 'seal'),
    item('note'),
  ];
  const tags = [
    tag('note', 'Dry'),
    tag('box', 'CSQU3054384', { valid: false }),
    tag('booking', 'RTM0002'),
    tag('seal', 'SL1234'),
    tag('customs', 'CU5678'),
  ];

  test("the first valid tag of a kind fills a draft's empty field, and no other", () => {
    expect(
      numbersFilledByTags(draft({ bookingNo: 'RTM0001' }), tags, items),
    ).toEqual({ sealNo: 'SL1234' });
  });

  test('a submitted shipment keeps its fields', () => {
    expect(
      numbersFilledByTags({ ...draft(), status: 'submitted' }, tags, items),
    ).toEqual({});
  });
});

test.each([
  [
    'container',
    'CSQU3054300',
    "This shipment's container is CSQU 305438 3. Are you on the right shipment?",
  ],
  ['container', 'csqu 305438 3', null],
  ['container', 'CSQU30', null],
  ['booking', 'RTM0002', null],
  ['seal', 'SL9999', null],
])('tagging the %s %j warns: %j', (kind, text, warning) => {
  expect(
    mismatchWarning(
      draft({ containerNo: 'CSQU3054383', sealNo: 'SL1234' }),
      kind,
      text,
    ),
  ).toBe(warning);
});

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
