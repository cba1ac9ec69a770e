import { text } from 'node:stream/consumers';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { type Problem, type ProblemError, writeCell } from '@stowshot/data';

import { toCsv } from '../../utils/csv';
import { parseBookingList } from './parse-list';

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
    containerNo: null,
    bookingNo: 'RTM4471902',
    sealNo: null,
  },
];

const eachLine = (change: (cells: string[], line: number) => string[]) =>
  LIST.trim()
    .split('\n')
    .map((line, index) => change(line.split(','), index).join())
    .join('\n');

function refusalOf(csv: string): Problem {
  try {
    parseBookingList(csv);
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
  expect(parseBookingList(csv).shipments).toMatchObject(SHIPMENTS);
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
      ';CSQU3054383',
      'R3;;1,23E+11;1E+15',
      '#REF!',
      'R4;;;"SL1234\nSL5678"',
      'R5;;;SL1234;fragile; keep dry',
      'R6;;12E3456',
    ].join('\r\n'),
  );
  expect(fields).toEqual({
    'Row 5': '“CSQU3054384”: Container number check digit does not match.',
    'Row 7': 'Reference is required.',
    'Row 8': expect.stringMatching(/1,23E\+11.*spreadsheet.*\n“1E\+15/),
    'Row 9': '“#REF!”: Reference is a spreadsheet error.',
    'Row 10': '“SL1234 SL5678”: Seal number must be one number, on one line.',
    'Row 11': 'This row has more cells than the header.',
  });
  expect(detail).toMatch(/^Nothing was imported\. Row 5: .* And 1 more\.$/);
});

test.each([
  ['nothing', ' \n', /is empty/],
  ['no header', ROWS, /No header row/],
  ['no reference', 'Title\nContainer,Seal\n', /row 2 has no Reference column/],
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
  ['10,001 rows', `Reference\n${'R1\n'.repeat(10_001)}`, /at most 10,000/],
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
        const { shipments } = parseBookingList(csv);
        expect(shipments.map(row => row.reference)).toEqual(references);
      },
    ),
  );
});
