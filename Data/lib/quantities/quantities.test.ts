import fc from 'fast-check';
import { expect, test } from 'vitest';

import { compareQuantities, rangeFault } from './range';
import { meaningsOf, understand, writeQuantity } from './understand';

const kg = (amount: number) => ({ amount, unit: 'kg' });
const lb = (amount: number) => ({ amount, unit: 'lb' });

test.each([
  ['2180 kg', 'kg', [2180]],
  ['2180KGS.', 'kg', [2180]],
  ['-18 °C', '°C', [-18]],
  ['\u221218C', '°C', [-18]],
  ['\u201318 °C', '°C', [-18]],
  ['- 18°', '°C', [-18]],
  ['18°', 'kg', []],
  ['2\u20138', '°C', []],
  ['28\u2019310', 'kg', [28310]],
  ['+18ºC', '°C', [18]],
  ['67,5 m³', 'm³', [67.5]],
  ['28.310', 'kg', [28310, 28.31]],
  ['28,310 lbs', 'LB', [28310, 28.31]],
  ['28.310', 't', [28.31, 28310]],
  ['28,310', null, [28.31, 28310]],
  ['28 310', 't', [28310]],
  ['0.500', 'kg', [0.5]],
  ['1234.567', 'kg', [1234.567]],
  ['1.250,5', 'kg', [1250.5]],
  ['1,250,000', null, [1250000]],
  ['2180 lb', 'kg', []],
  ['0 °F', '°C', []],
  ['12 kg', null, []],
  ['12.', null, []],
  ['kg', 'kg', []],
  ['1234567890123456', 'kg', []],
])('%j in %s means %j', (text, unit, amounts) => {
  expect(meaningsOf(text, unit).map(each => each.amount)).toEqual(amounts);
});

const quantities = fc.record({
  amount: fc
    .tuple(fc.integer({ min: -999_999, max: 999_999 }), fc.nat(8))
    .map(([digits, decimals]) => digits / 10 ** decimals),
  unit: fc.constantFrom('kg', 'lb', 't', '°C', '°F', 'm³', null),
});

test('a written quantity is understood as itself', () => {
  fc.assert(
    fc.property(quantities, quantity => {
      expect(understand(writeQuantity(quantity), quantity.unit)).toEqual(
        quantity,
      );
    }),
    { numRuns: 1000 },
  );
});

test('a whole weight is understood however its country writes it', () => {
  fc.assert(
    fc.property(
      fc.nat(2_000_000),
      fc.constantFrom('en', 'de', 'fr', 'es', 'pl'),
      fc.constantFrom('', 'kg', ' KG'),
      (amount, locale, suffix) => {
        expect(
          understand(amount.toLocaleString(locale) + suffix, 'kg'),
        ).toEqual(kg(amount));
      },
    ),
  );
});

test.each([
  [lb(62_000), kg(28_310), -1],
  [lb(62_500), kg(28_310), 1],
  [kg(28_310), { amount: 28.31, unit: 't' }, 0],
  [{ amount: -0.4, unit: '°F' }, { amount: -18, unit: '°C' }, 0],
  [kg(5), { amount: 5, unit: '°C' }, null],
  [kg(5), { amount: 5, unit: null }, null],
])('%j against %j gives %s', (a, b, order) => {
  expect(compareQuantities(a, b)).toBe(order);
});

test('a range includes its ends', () => {
  const sideOf = (amount: number) =>
    rangeFault(
      { unit: 'C', min: -20, max: 0 },
      { amount, unit: '°C' },
      () => [],
    )?.side;
  expect([-21, -20, 0, 18].map(sideOf)).toEqual([
    'min',
    undefined,
    undefined,
    'max',
  ]);
});

test('a cargo weight in pounds is held to a payload in kilograms, once there is one', () => {
  const item = { unit: 'lb', max: { tagItemId: 'payload' } };
  expect(rangeFault(item, lb(62_500), () => [])).toBeNull();
  expect(rangeFault(item, lb(62_000), () => [kg(28_310)])).toBeNull();
  expect(rangeFault(item, lb(62_500), () => [kg(28_310)])).toEqual({
    side: 'max',
    limit: kg(28_310),
    tagItemId: 'payload',
  });
});
