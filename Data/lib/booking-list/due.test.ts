import { expect, test } from 'vitest';

import { judgeDates, readDue } from './due';

const TODAY = '2027-01-09';

test.each([
  ['2027-02-01', '2027-02-01T23:59'],
  ['20270201', '2027-02-01T23:59'],
  ['2027-02-01T14:30:00.000+01:00', '2027-02-01T14:30+01:00'],
  ['2027-02-01 14:30 UTC', '2027-02-01T14:30Z'],
  ['01.02.27 14.30 Uhr', '2027-02-01T14:30'],
  ['1/2/2027 12:05 AM', '2027-02-01T00:05'],
  ['Monday, February 1st, 2027 at 2pm', '2027-02-01T14:00'],
  ['1 févr. 2027 14h30', '2027-02-01T14:30'],
  ['mar, 2 de febrero de 2027', '2027-02-02T23:59'],
  ['2027年2月1日 9:00', '2027-02-01T09:00'],
  ['30-Dec', '2026-12-30T23:59'],
  ['30/02/2027', null],
  ['01/02/2027 25:00', null],
  ['01/02/2027 14:30 CET', null],
  ['01/02/2027 TBC', null],
  ['27-01-15', null],
  ['46419', null],
  ['Week 5', null],
])('the due cell “%s” is read as %s', (cell, clock) => {
  expect(readDue(cell, 'dayFirst', TODAY)).toBe(clock);
});

test.each([
  [['01/02/2027', '13/02/2027'], 'dayFirst'],
  [['01/02/2027', '02/13/2027 9:00'], 'monthFirst'],
  [['02/02/2027', '2027-01-02', '1 Feb', 'TBA'], 'dayFirst'],
  [['01/02/2027', '2027-01-20'], null],
  [['01/02/2027', '13/02/2027', '02/13/2027'], null],
])('the dates %j are in the order %s', (cells, order) => {
  expect(judgeDates(cells, TODAY).order).toBe(order);
});
