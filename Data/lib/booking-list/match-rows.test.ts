import fc from 'fast-check';
import { expect, test } from 'vitest';

import { knownShipments, rowKey } from './known-shipment';
import { matchRows } from './match-rows';

/** The rows that an import without updates would add. */
function newRows(rows, stored) {
  const listed = rows.map((values, index) => ({
    row: index + 1,
    values: Object.fromEntries(
      Object.entries(values).filter(([, value]) => value),
    ),
  }));
  const drafts = stored.map(each => ({
    ...each,
    status: 'draft',
    expected: [],
  }));
  const matches = [
    ...matchRows(listed, knownShipments(drafts, new Map()), 'add'),
  ].at(-1);
  return new Set(rows.filter((_, index) => !matches.has(index + 1)));
}

const row = (
  reference,
  containerNo = null,
  bookingNo = null,
  sealNo = null,
) => ({
  reference,
  containerNo,
  bookingNo,
  sealNo,
  importedAs: null,
});
const imported = listed => ({ ...listed, importedAs: rowKey(listed) });

test('several containers under one reference are all kept, named or not, but a repeated one is not', () => {
  const rows = [
    row('R1', 'C1', 'B1'),
    row('R1', 'C2', 'B1'),
    row('R1', null, 'B1'),
    row('R1', null, 'B1'),
  ];
  expect([...newRows([...rows, row('r1', 'C1', 'B1')], [])]).toEqual(rows);
});

test('a shipment stands for one row, and for the one that fits it best', () => {
  const rows = [row('R1'), row('R1', 'C1', 'B1', 'S1'), row('R2', null, 'B2')];
  const known = [row('r1', 'C1', 'B1', 'S9'), row('R2', null, 'B3')];
  expect([...newRows(rows, known)]).toEqual([rows[0], rows[2]]);
});

test('a list in which the containers have since been named adds only its further rows', () => {
  const rows = ['C1', 'C2', 'C3'].map(container => row('R1', container, 'B1'));
  const known = [row('R1', null, 'B1'), row('R1', 'C2', 'B1')];
  expect([...newRows(rows, known)]).toEqual([rows[2]]);
});

test('importing again adds nothing, whatever was there before and however the new shipments were corrected', () => {
  const number = fc.constantFrom(null, 'N1', 'N2');
  const anyRow = fc
    .tuple(fc.constantFrom('R1', 'R2'), number, number, number)
    .map(values => row(...values));
  fc.assert(
    fc.property(
      fc.array(anyRow),
      fc.array(anyRow),
      anyRow,
      (rows, known, fix) => {
        const created = [...newRows(rows, known)].map(imported);
        const corrected = created.map(({ importedAs }) => ({
          ...fix,
          importedAs,
        }));
        expect(newRows(rows, [...known, ...created]).size).toBe(0);
        expect(newRows(rows, [...corrected, ...known]).size).toBe(0);
      },
    ),
    { numRuns: 500 },
  );
});
