import { expect, test } from 'vitest';

import { item, step, tag } from '../../../test/support/records';
import { asTyped, followTags, foundAfter } from './follow-tags';
import { indexItems } from './shipment-steps';

const ITEMS = indexItems([
  step('all', [
    item('box', 'container'),
    item('booking', 'booking'),
    item('seal', 'seal'),
    item('customs', 'seal'),
    item('note'),
  ]),
]);
const EMPTY = {
  status: 'draft',
  containerNo: null,
  bookingNo: null,
  sealNo: null,
};
const FILLED = { ...EMPTY, sealNo: 'OLD', numbersFromTags: ['seal'] };
const before = [tag('seal', 'OLD')];

test("the first valid tag of a kind fills a draft's empty field, and no other", () => {
  const after = [
    tag('note', 'Dry'),
    tag('box', 'CSQU3054384', { valid: false }),
    tag('booking', 'RTM0002'),
    tag('seal', 'SL1234'),
    tag('customs', 'CU5678'),
  ];
  expect(
    followTags({ ...EMPTY, bookingNo: 'RTM0001' }, { after }, ITEMS),
  ).toEqual({
    containerNo: null,
    bookingNo: 'RTM0001',
    sealNo: 'SL1234',
    numbersFromTags: ['seal'],
  });
});

const others = [tag('booking', 'RTM0001'), tag('customs', 'OTHER')];
test.each([
  ['is corrected', 'NEW', { before, after: [tag('seal', 'NEW')], others }],
  [
    'is swapped',
    'NEW',
    { before, after: [tag('customs', 'OLD'), tag('seal', 'NEW')] },
  ],
  ['goes', null, { before }],
  [
    'turns invalid',
    null,
    { before, after: [tag('seal', '?', { valid: false })] },
  ],
  ['leaves another seal', 'OTHER', { before, others }],
  [
    'leaves its twin',
    'OLD',
    { before, others: [...others, tag('customs', 'OLD')] },
  ],
  ['is joined by another', 'OLD', { after: others }],
  [
    'meets a preferred one',
    'OTHER',
    { after: others, edits: [{ tagItemId: 'customs', preferred: true }] },
  ],
])(
  'when the tag that filled a number %s, the number is %j',
  (_, sealNo, change) => {
    expect(followTags(FILLED, change, ITEMS).sealNo).toBe(sealNo);
  },
);

test.each([
  ['was typed', { ...FILLED, ...asTyped(FILLED, { sealNo: 'OLD' }) }],
  ['has no known origin', { ...EMPTY, sealNo: 'OLD' }],
  ['is submitted', { ...FILLED, status: 'submitted' }],
])('a number that %s stays', (_, shipment) => {
  const after = [tag('seal', 'NEW', { preferred: true })];
  expect(
    followTags(shipment, { before, after, edits: after }, ITEMS).sealNo,
  ).toBe('OLD');
});

test('an empty number stays empty once submitted, or while only other tags are saved', () => {
  expect(
    followTags({ ...EMPTY, status: 'submitted' }, { after: before }, ITEMS)
      .sealNo,
  ).toBeNull();
  expect(
    followTags(
      EMPTY,
      { before, after: before, edits: [tag('note', '')] },
      ITEMS,
    ).sealNo,
  ).toBeNull();
});

test('a corrected tag leaves the numbers that other photos carry, whether or not the device has those', () => {
  const shipment = { foundNumbers: { seal: ['ELSEWHERE', 'OLD'] } };
  const change = { before: [tag('seal', 'OLD')], after: [tag('seal', 'NEW')] };
  expect(foundAfter(shipment, change, ITEMS)).toEqual({
    seal: ['ELSEWHERE', 'NEW'],
  });
  expect(
    foundAfter(shipment, { ...change, others: change.before }, ITEMS).seal,
  ).toContain('OLD');
});
