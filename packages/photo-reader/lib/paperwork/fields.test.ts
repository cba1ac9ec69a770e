import { expect, test } from 'vitest';

import { linesOf } from '../../../../test/support/glyphs';
import { findFields } from './fields';

const fieldsOn = (...rows) =>
  findFields(linesOf(rows.join('\n')))
    .filter(({ kind }) => kind === 'booking' || kind === 'seal')
    .map(({ kind, value }) => `${kind} ${value.text}`)
    .sort();

test.each([
  'Booking No.: NAM1234567',
  'BookingNoNAM1234567',
  'Booking NAM1234567',
  'B00KING NUMBER      NAM1234567',
  'Booking Ref. No.      :      NAM1234567',
  'Bkg # NAM1234567  Vessel: Ocean 2001',
  'Booking Confirmation No. NAM1234567',
  'Booking / Release No: NAM1234567',
  'Your booking number is NAM1234567.',
  'Buchungsnummer: NAM1234567',
  '订舱号: NAM1234567',
])('"%s" gives the booking number', row => {
  expect(fieldsOn(row)).toEqual(['booking NAM1234567']);
});

test.each([
  ['Booking No: BKG4471203', 'booking BKG4471203'],
  ['Booking No      BKGA471203', 'booking BKGA471203'],
  ['Seal No: SEAL-00123', 'seal SEAL-00123'],
  ['Seal: BL-004512', 'seal BL-004512'],
  ['Seal 1: N0045123', 'seal N0045123'],
  ['SEAL N0045123', 'seal N0045123'],
])('in "%s" the start of the value is not taken for a label', (row, field) => {
  expect(fieldsOn(row)).toEqual([field]);
});

test.each([
  ['B/L No: 254788123'],
  ['Booking date: 20260314'],
  ['Booking office      0104417000'],
  ['Vessel: Sealand 2041'],
  ['Booking No:      Order No: 4500123456'],
  ['Booking No:', 'Voyage: 0412E'],
  ['Seal No:      TBA', 'Tare      3750'],
  ['BOOKING CONFIRMATION', '1200 Harbour Road'],
  ['          BOOKING CONFIRMATION', 'Please send truck 12W-04090'],
  [
    'Approved for transport under customs seal',
    '                                    GB-12345',
  ],
])('nothing is taken from "%s"', (...rows) => {
  expect(fieldsOn(...rows)).toEqual([]);
});

test('a form has its values under its labels', () => {
  expect(
    fieldsOn(
      'B/L No.         Booking No.      Seal',
      '                                 No.',
      'MAEU254788123   254788999        0012345',
    ),
  ).toEqual(['booking 254788999', 'seal 0012345']);
});

test('a table gives the seal of every row, also where cells ran together', () => {
  expect(
    fieldsOn(
      'Container    Seal      Weight',
      'CSQU3054383  A123456   21500',
      'CSQU3054300  A123457   19800',
    ),
  ).toEqual(['seal A123456', 'seal A123457']);
});

test('a joint heading shares its values out', () => {
  expect(
    fieldsOn('Container / Seal No.', 'CSQU 305438 3 / 40HC / SL1234'),
  ).toEqual(['seal SL1234']);
  expect(fieldsOn('B/L No. / Booking No.: 111222333 / 444555666')).toEqual([
    'booking 444555666',
  ]);
});
