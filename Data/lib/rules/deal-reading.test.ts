import { expect, test } from 'vitest';

import { dealReading } from './deal-reading';

const region = { x: 0, y: 0, width: 1, height: 1 };

function deal(seals, held, sealNo = seals[0] ?? null) {
  const reading = {
    containerNo: null,
    bookingNo: null,
    sealNo,
    findings: seals.map(value => ({ kind: 'seal', value, region, turns: 0 })),
    aspectRatio: 1,
  };
  const fields = held.map((value, index) => ({
    id: `${index}`,
    kind: 'seal',
    value,
  }));
  const dealt = dealReading(reading, [
    ...fields,
    { id: 'note', kind: 'text', value: '' },
  ]);
  expect(dealt.has('note')).toBe(false);
  return fields.map(({ id }) => dealt.get(id));
}

test('one seal fills only the first of two seal fields', () => {
  expect(deal(['SL1234'], ['', ''])).toEqual(['SL1234', null]);
});

test('two seals fill two fields, the most prominent first', () => {
  expect(deal(['SL1234', 'CU9999'], ['', ''])).toEqual(['SL1234', 'CU9999']);
});

test('a seal that is already typed stays where it is', () => {
  expect(deal(['SL1234', 'CU9999'], ['', 'sl 1234'])).toEqual([
    'CU9999',
    'SL1234',
  ]);
});

test('an empty field is served before one that would have to be replaced', () => {
  expect(deal(['SL1234'], ['OTHER1', ''])).toEqual([null, 'SL1234']);
  expect(deal(['SL1234'], ['OTHER1'])).toEqual(['SL1234']);
});

test('nothing is filled when the reader names no number', () => {
  expect(deal(['SL1234'], [''], null)).toEqual([null]);
});

test.each([
  [{ kind: 'text', doorSizeType: true }, '45G1'],
  [{ doorWeight: 'payloadKg', unit: 'kg' }, '28600'],
  [{ doorWeight: 'payloadKg', unit: 'lbs' }, '63052'],
  [{ doorWeight: 'tareKg', unit: 't' }, '3.9050'],
  [{ doorWeight: 'maxGrossKg', unit: 'kg' }, null],
  [{ unit: 'kg' }, undefined],
])('a door gives %j the value %j', (settings, value) => {
  const door = {
    sizeType: '45G1',
    maxGrossKg: null,
    tareKg: 3905,
    payloadKg: 28_600,
  };
  const field = { id: 'tag', kind: 'number', value: '', ...settings };
  expect(dealReading({ findings: [], door }, [field]).get('tag')).toBe(value);
});
