import { expect, test } from 'vitest';

import { understand } from '../quantities/understand';
import { mismatchesOf, mismatchOfTag } from './expectations';
import { expectedRefusal } from './expected-values';
import { mismatchFlag } from './flags';
import { summarisePhotos } from './photo-summary';
import { indexItems } from './shipment-steps';
import { stopsOf, warningOf } from './stop-warnings';
import { tagMismatchesOf } from './tag-mismatches';

const steps = [
  {
    order: 0,
    archivedItems: [],
    items: [
      { id: 'Container', kind: 'container' },
      { id: 'Seal', kind: 'seal' },
      { id: 'Customs', kind: 'seal' },
      { id: 'Payload', kind: 'number', unit: 'kg' },
      {
        id: 'Weight',
        kind: 'number',
        unit: 'kg',
        max: { tagItemId: 'Payload' },
      },
      { id: 'Air', kind: 'number', unit: '°C', min: -25, max: -15 },
      { id: 'Pallets', kind: 'number', min: 1 },
      { id: 'Goods', kind: 'text' },
      { id: 'Driver', kind: 'signature' },
    ].map((item, order) => ({ ...item, label: item.id, order })),
  },
];
const items = indexItems(steps);

const tagsOf = values =>
  Object.entries(values).map(([tagItemId, value]) => {
    const { kind, unit } = items.get(tagItemId);
    const quantity = kind === 'number' ? understand(value, unit) : undefined;
    return { tagItemId, value, quantity, valid: true };
  });

function shipmentWith({ expected = {}, ...numbers }, tags) {
  const shipment = {
    ...{ containerNo: null, bookingNo: null, sealNo: null, ...numbers },
    ...summarisePhotos([{ tags }], items),
    expected: tagsOf(expected),
  };
  return { ...shipment, tagMismatches: tagMismatchesOf(shipment, tags, steps) };
}

/** What is said on saving the last of these photos. */
function said(order, ...photos) {
  const states = [photos.slice(0, -1), photos].map(saved =>
    shipmentWith(order, saved.flatMap(tagsOf)),
  );
  return stopsOf(states, tagsOf(photos.at(-1)), items)
    .flatMap(({ mismatch }) => Object.values(warningOf(mismatch)))
    .join(' ');
}

const OVERWEIGHT =
  'Overweight: the limit is 28310 kg. Do not let it leave. “Weight” is 29000 kg. The limit comes from “Payload”.';

test.each([
  [
    { sealNo: 'ML-CN4471902' },
    { Seal: 'SL1234' },
    'Expected seal ML-CN4471902. Do not cut it. This seal is SL1234.',
  ],
  [
    { containerNo: 'CSQU3054383' },
    { Container: 'MSKU9070323' },
    'Expected container CSQU 305438 3. Do not load or open it.',
  ],
  [
    { expected: { Air: '-18' } },
    { Air: '18' },
    'Expected -18 °C. Check the temperature before you go on. “Air” is +18 °C.',
  ],
  [{}, { Air: '-14.5' }, 'Too warm: the limit is -15 °C.'],
  [{}, { Air: '-30' }, 'Too cold: the limit is -25 °C.'],
  [{}, { Pallets: '0' }, 'Expected at least 1. Check before you go on.'],
  [{ expected: { Pallets: '12.5' } }, { Pallets: '125' }, 'Expected 12.5.'],
  [
    { expected: { Goods: 'Fish' } },
    { Goods: 'Meat' },
    'Expected Fish. Check before you go on. “Goods” is Meat.',
  ],
  [{ expected: { Goods: '-18 C' } }, { Goods: '+18 C' }, 'Expected -18 C.'],
  [{ expected: { Goods: '12.5 t' } }, { Goods: '125 t' }, 'Expected 12.5 t.'],
  [{ expected: { Goods: 'A+' } }, { Goods: 'A-' }, 'Expected A+.'],
])('an order of %j stops %j', (order, photo, words) => {
  expect(said(order, photo)).toContain(words);
  expect(mismatchesOf(shipmentWith(order, tagsOf(photo)))).toHaveLength(1);
  expect(said(order, photo, photo)).toBe('');
  expect(said(order, photo, { Payload: '1' })).toBe('');
});

test('the same value in another spelling, or on its limit, stops nobody', () => {
  const expected = { Air: '-15', Weight: '2180 kg', Goods: 'Crème brûlée' };
  const photo = {
    Air: '-15,0 °C',
    Weight: '2.180',
    Payload: '2180',
    Goods: 'CREME-BRULEE',
  };
  expect(said({ expected }, photo)).toBe('');
  expect(
    said(
      { expected: { Goods: 'PO-12, +2.5 to -1' } },
      { Goods: 'po 12, 2,5 to \u20131' },
    ),
  ).toBe('');
});

test('an overweight load stops once, whichever weight is recorded first', () => {
  const [weight, payload] = [{ Weight: '29000' }, { Payload: '28.310' }];
  expect(said({}, weight)).toBe('');
  expect(said({}, weight, payload)).toBe(OVERWEIGHT);
  expect(said({}, payload, weight)).toBe(OVERWEIGHT);
  expect(said({}, { ...payload, ...weight })).toBe(OVERWEIGHT);
  expect(said({}, payload, weight, payload)).toBe('');
  const shipment = shipmentWith({}, tagsOf({ ...payload, ...weight }));
  expect(mismatchFlag(mismatchesOf(shipment)[0]).detail).toBe(
    'Weight. Expected at most 28310 kg (Payload), found 29000 kg',
  );
});

test('one weight in two spellings is one mistake', () => {
  const tags = [{ Weight: '28,310' }, { Weight: '28310 kg' }].flatMap(tagsOf);
  const order = { expected: { Weight: '27000' } };
  expect(mismatchesOf(shipmentWith(order, tags))).toMatchObject([
    { found: ['28,310', '28310 kg'] },
  ]);
});

test('a load that is as ordered can still be overweight', () => {
  const order = { expected: { Weight: '29000' } };
  expect(said(order, { Payload: '28310', Weight: '29000' })).toBe(OVERWEIGHT);
});

test('a load that was accepted as not the ordered one still stops if it is overweight', () => {
  const order = { expected: { Weight: '27000' } };
  expect(said(order, { Weight: '29000' }, { Payload: '28310' })).toBe(
    OVERWEIGHT,
  );
});

test('a further seal is no mistake once the expected one is there, or if its own tag expects it', () => {
  const order = { sealNo: 'SL-1234' };
  expect(said(order, { Seal: 'SL1234' }, { Customs: 'C555' })).toBe('');
  const both = { ...order, expected: { Customs: 'C555' } };
  expect(said(both, { Customs: 'C555' })).toBe('');
  expect(said(both, { Customs: 'C556' })).toContain('Expected seal C555.');
  expect(
    said(both, { Seal: 'SL1234', Customs: 'C555' }, { Customs: 'C556' }),
  ).toBe('');
});

test("a signature is held to its signer's name", () => {
  const expected = { Driver: 'Ann Lee' };
  const signed = name => ({ Driver: `${name}|1000x500;L120,300 180,140` });
  expect(expectedRefusal([], tagsOf(expected), items)).toBeNull();
  expect(said({ expected }, signed('ann lee'))).toBe('');
  expect(said({ expected }, signed('Bo'))).toBe(
    'Expected Ann Lee. Check before you go on. “Driver” is Bo.',
  );
});

test('a seal that the shipment and its tag both expect is one mistake', () => {
  const order = { sealNo: 'SL1234', expected: { Seal: 'SL1234' } };
  expect(
    mismatchesOf(shipmentWith(order, tagsOf({ Seal: 'SL9999' }))),
  ).toHaveLength(1);
});

test('a value is judged by the quantity that it was saved with, and not at all without one', () => {
  const [payload, heavy] = tagsOf({ Payload: '100', Weight: '28.310' });
  const light = { ...heavy, quantity: { amount: 28.31, unit: 'kg' } };
  const mismatches = tagMismatchesOf({}, [payload, heavy, light], steps);
  expect(
    [heavy, light].map(tag => !!mismatchOfTag(mismatches, 'number', tag)),
  ).toEqual([true, false]);
  const old = { ...heavy, quantity: undefined };
  expect(tagMismatchesOf({}, [payload, old], steps)).toEqual([]);

  const differs = (value, tag) =>
    tagMismatchesOf(
      { expected: [{ tagItemId: 'Weight', value }] },
      [tag],
      steps,
    ).length;
  expect([differs('28.310', light), differs('28310', old)]).toEqual([1, 1]);
  expect(differs('28.310', old)).toBe(0);
});
