import { text } from 'node:stream/consumers';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  openList,
  type Problem,
  type ProblemError,
  refuseBadRows,
  writeCell,
} from '@stowshot/data';

import { toCsv } from '../../utils/csv';
import { parseText } from './parse-text';

const OFFICE = {
  timeZone: 'UTC',
  today: '2027-01-09',
  customers: [],
  sites: [],
  masters: [],
  tags: new Map(),
  layouts: [],
  masterId: '',
  siteId: null,
};

/** As a program's import reads it. */
function shipmentsIn(csv: string) {
  const table = { rows: parseText(csv, OFFICE), sheet: null, sheets: [] };
  const { body, read } = openList(table, OFFICE, { asking: false });
  const rows = body.map(read).filter(row => !row.leftOut);
  refuseBadRows(
    rows.map(({ row, faults }) => ({
      row,
      faults: faults.map(fault => fault.message),
    })),
  );
  return rows.map(row => row.values);
}

const HEADER = 'Reference,Container,Booking,Seal';
const ROWS = 'São Paulo 1,CSQU3054383,0012345,000123\n007,,RTM4471902,\n';
const LIST = `${HEADER}\n${ROWS}`;
const SHIPMENTS = [
  {
    reference: 'São Paulo 1',
    containerNo: 'CSQU3054383',
    bookingNo: '0012345',
    sealNo: '000123',
  },
  {
    reference: '007',
    bookingNo: 'RTM4471902',
  },
];

const eachLine = (change: (cells: string[], line: number) => string[]) =>
  LIST.trim()
    .split('\n')
    .map((line, index) => change(line.split(','), index).join())
    .join('\n');

function refusalOf(csv: string): Problem {
  try {
    shipmentsIn(csv);
  } catch (error) {
    return (error as ProblemError).problem;
  }
  throw new Error('The list was not refused');
}

test.each(
  Object.entries({
    commas: LIST,
    semicolons: LIST.replaceAll(',', ';'),
    'tabs, as pasted': LIST.replaceAll(',', '\t').replaceAll('\n', '\r\n'),
    'a sep= line': `sep=|\r\n${LIST.replaceAll(',', '|')}`,
    'mixed line ends': LIST.replace('\n', '\r'),
    'spaces round quoted cells': eachLine(cells => cells.map(c => ` "${c}" `)),
    'columns in another order': eachLine(cells => cells.reverse()),
    'usual wordings': `Our Ref.,CONTAINER #,Booking Ref,seal_no\n${ROWS}`,
    'terse wordings': `PO #,Cntr Nr.,BKG No,Seal No(s)\n${ROWS}`,
    "the API's names": `reference,containerNo,bookingNo,sealNo\n${ROWS}`,
    'extra columns of like names': eachLine((cells, line) => [
      line ? '4711,40" HC,2,"a, b\nc"' : 'Order No,Container type,Seal 2,Notes',
      ...cells,
    ]),
    'a title with commas above semicolons': `Week 2, Rotterdam, export\nBooking No:;RTM1\n\n${LIST.replaceAll(',', ';')}`,
    'empty rows and rules': LIST.replaceAll('\n', '\n\n , ,,\n---,---\n'),
    'a repeated header and a total': `${LIST}${HEADER}\nTotal,2,12345,123\n`,
    'a week and a footer': `${HEADER}\nWeek 3\n${ROWS}Printed by Anna, 9 Jan,,Page 1 of 1`,
    'German headings': `Referenz,Containernummer,Buchungs-Nr.,Plombe\n${ROWS}`,
    'Vietnamese headings': `Số tham chiếu,Số container,Số booking,Số seal\n${ROWS}`,
    "a sales order's reference too": eachLine((cells, line) => [
      line ? '4711' : 'SO Ref',
      ...cells,
    ]),
    'a title that names customer, site and dates': `Customer:,Acme,Job type:,FCL,Order:,4711,Due:,1 Feb\n${LIST}`,
    'remarks that start like a footer': eachLine((cells, line) => [
      line ? 'Updated 5 Jan' : 'Remarks',
      ...cells,
    ]),
    'a dash in a booking': LIST.replace('RTM', 'RTM-'),
    'numbers as people type them': LIST.replace('CSQU3054383', 'csqu 305438-3'),
    'a container still to be named': LIST.replace('007,', '007,TBA'),
    'a seal still to be named': LIST.replace(
      'RTM4471902,',
      'RTM4471902,Pending',
    ),
    'guarded zeros': LIST.replace('0012345', '="0012345"').replace(
      '007',
      "'007",
    ),
    'text from a Mac or a web page': LIST.normalize('NFD').replaceAll(
      ' ',
      '\u00a0',
    ),
  }),
)('a list with %s gives the same shipments', (_, csv) => {
  expect(shipmentsIn(csv)).toEqual(SHIPMENTS);
});

test('each bad row is named by the number that the spreadsheet shows', () => {
  const { detail, fields } = refusalOf(
    [
      'sep=;',
      'Bookings',
      '',
      'Reference;Container;Booking;Seal;Notes',
      'R1;;;;"two\n\nlines"',
      'R2;CSQU3054384',
      '',
      ';;;SL9999',
      'R3;;1,23E+11;1E+15',
      '#REF!',
      'R4;;;"SL1234\nSL5678"',
      'R5;;;SL1234;fragile; keep dry',
      'R6;;12E3456',
    ].join('\r\n'),
  );
  expect(fields).toEqual({
    'Row 5': '“CSQU3054384”: Container number check digit does not match.',
    'Row 7': 'A row needs a reference, a booking or a container.',
    'Row 8': expect.stringMatching(/1,23E\+11.*spreadsheet.*\n“1E\+15/),
    'Row 9': '“#REF!”: Reference is a spreadsheet error.',
    'Row 10': '“SL1234 SL5678”: Seal number must be one number, on one line.',
    'Row 11': 'This row has more cells than the header.',
  });
  expect(detail).toMatch(/^Nothing was imported\. Row 5: .* And 1 more\.$/);
});

test.each([
  ['nothing', ' \n', /is empty/],
  ['a zero byte', 'Ref\nR\x001', /Row 2.*cannot be stored/],
  ['no header', ROWS, /No header row/],
  [
    'a range of bookings',
    'Ref,Booking\nR1,2547001-2547002',
    /only letters and digits/,
  ],
  ['two references', 'Order No,Job,Seal\n1,2,', /“Order No” and “Job”/],
  ['two containers', 'Ref,Container 1,Container 2', /the container column/],
  ['a reference cut short', 'Reference\n1.23E+11', /Row 2.*scientific/],
  ['a word before a number', 'Ref,Booking\nR1,about 254788999', /a word in it/],
  ['a doubt after a number', 'Ref,Booking\nR1,254788999 TBC', /a word in it/],
  ['a word for a number', 'Ref,Seal\nR1,Broken', /a word in it/],
  ['two short seals', 'Ref,Seal\nR1,73061 73062', /must be one number/],
  ['an open quote', `${LIST}\n"R3,\n\nR4,`, /^Row 5 has a quotation mark/],
  [
    'a quote that swallows rows',
    'Reference,Notes\nR1,"dry\nR2,\nR3,"wet"',
    /^Row 2 has a quotation mark/,
  ],
])('a list with %s is refused, and told why', (_, csv, reason) => {
  expect(refusalOf(csv).detail).toMatch(reason);
});

test('whatever reference is exported is imported again as it was', async () => {
  const piece = fc.constantFrom(...`'=+-@＝",; 0aé`, '1.2E+11', '#N/A', 'Ref');
  const reference = fc
    .string({ unit: piece, minLength: 1, maxLength: 4 })
    .filter(value => value === value.trim());
  await fc.assert(
    fc.asyncProperty(
      fc.array(reference),
      fc.boolean(),
      async (references, keepDigits) => {
        const rows = references.map(r => [writeCell(r, keepDigits), 'Draft']);
        const csv = await text(toCsv(['Reference', 'Status'], rows));
        const shipments = shipmentsIn(csv);
        expect(shipments.map(row => row.reference)).toEqual(references);
      },
    ),
  );
});
