import { strToU8, unzipSync, zipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';

import { WORKBOOK_TYPE } from '@stowshot/data';

import { bearerOf, send } from '../support/http';
import { createOrganisation } from '../support/organisation';
import { startTestServer } from '../support/server';
import { dateCell, rowsOfWorkbook, workbookOf } from '../support/workbook';

const server = await startTestServer();
afterAll(server.stop);

async function forwarder() {
  const org = await createOrganisation(server, 'Europe/Berlin');
  const { call } = org.admin;
  return {
    ...org,
    acme: await call('createCustomer', { name: 'Acme Ltd.' }),
    tokyo: await call('createSite', { name: 'Tokyo', timeZone: 'Asia/Tokyo' }),
    lima: await call('createSite', { name: 'Lima', timeZone: 'America/Lima' }),
    shipments: async () => (await call('listShipments', {})).items,
    async load(body, query = '') {
      const headers = {
        ...bearerOf(org.operator),
        'content-type': WORKBOOK_TYPE,
      };
      const url = `${server.url}/api/shipments/import?${query}`;
      return (await fetch(url, { method: 'POST', headers, body })).json();
    },
    async exported(name, query = {}) {
      const response = await send(server, name, query, bearerOf(org.viewer));
      return Buffer.from(await response.arrayBuffer());
    },
  };
}

test("an office's workbook gives its shipments and nothing else, and both exports import again without a change", async () => {
  const org = await forwarder();
  await org.operator.call('updateMe', { homeSiteId: org.lima.id });
  const richText = {
    t: 's',
    v: 'EX-1',
    r: '<r><t>EX</t></r><r><rPr><b/></rPr><t>-1</t></r>',
  };
  const file = workbookOf({
    Cover: [['Bookings'], ['Customer', 'Acme']],
    Old: { hidden: true, rows: [['Reference', 'Seal'], ['OLD-1']] },
    Plan: {
      merges: ['A1:F1', 'A3:F3', 'B4:B5'],
      hiddenRows: [7],
      rows: [
        ['Loading plan'],
        ['Our ref', 'Booking', 'Seal', 'Customer', 'Site', 'Due'],
        ['Week 3'],
        [
          richText,
          'HAM-100200',
          { t: 'n', v: 123, z: '000000' },
          'ACME LTD',
          'tokyo',
          dateCell('2027-02-01 09:30'),
        ],
        [
          { t: 's', v: 'EX-2', f: '"EX-"&2' },
          null,
          'TBA',
          '-',
          null,
          dateCell('2027-02-01'),
        ],
        [
          '=1+1',
          { t: 'n', v: 123456789012, z: '0.00E+00' },
          { t: 'n', v: 48213, z: '#,##0' },
        ],
        ['EX-4', 'HAM100400'],
        ['Printed by Anna', null, null, null, null, dateCell('2027-01-09')],
      ],
    },
  });
  expect(await org.load(file)).toMatchObject({
    created: 3,
    leftOut: [3, 7, 8],
    sheetsIgnored: ['Cover'],
  });
  const shipments = await org.shipments();
  expect(shipments).toMatchObject([
    {
      reference: 'EX-1',
      bookingNo: 'HAM100200',
      sealNo: '000123',
      customerId: org.acme.id,
      siteId: org.tokyo.id,
      dueAt: '2027-02-01T00:30:00.000Z',
    },
    {
      reference: 'EX-2',
      bookingNo: 'HAM100200',
      sealNo: null,
      customerId: null,
      siteId: org.lima.id,
      dueAt: '2027-02-02T04:59:00.000Z',
    },
    { reference: '=1+1', bookingNo: '123456789012', sealNo: '48213' },
  ]);

  const ids = `${shipments[0].id},${shipments[2].id}`;
  expect(
    rowsOfWorkbook(await org.exported('exportWorkbook', { ids })),
  ).toMatchObject([
    {
      'Seal number': '000123',
      Customer: 'Acme Ltd.',
      Site: 'Tokyo',
      'Time zone': 'Asia/Tokyo',
      'Due (site time)': '2027-02-01 09:30',
    },
    { Reference: '=1+1' },
  ]);
  await org.draft({ siteId: null, dueAt: '2027-02-01T08:00:30Z' });
  const unchanged = { created: 0, updated: 0, skipped: 4, undecided: [] };
  expect(
    await org.load(await org.exported('exportWorkbook'), 'update=true'),
  ).toMatchObject(unchanged);
  const csv = await org.exported('exportShipments', { keepDigits: 'true' });
  expect(
    await org.operator.call('importShipments', { csv, update: 'true' }),
  ).toMatchObject(unchanged);
});

const org = await forwarder();

test('a workbook from an old Mac counts its days from 1904', async () => {
  const rows = [
    ['Reference', 'Due date', 'Time'],
    ['EX-1', { t: 'n', v: 44_957, z: 'm/d/yy' }, { t: 'n', v: 0.5, z: 'h:mm' }],
  ];
  expect(
    await org.load(workbookOf(rows, { date1904: true }), 'dryRun=true'),
  ).toMatchObject({ rows: [{ dueAt: '2027-02-01T11:00:00.000Z' }] });
});

const withCell = (heading: string, cell) =>
  workbookOf([
    ['Reference', heading],
    ['EX-1', cell],
  ]);

test.each([
  [
    'a name that the organisation lacks',
    () => withCell('Customer', 'Nobody'),
    /Row 2: “Nobody”: No customer/,
  ],
  [
    'a date that can be read both ways',
    () => withCell('Due', '01/02/2027'),
    /dateOrder=dayFirst/,
  ],
  [
    'a number too long for a spreadsheet',
    () => withCell('Seal', 1234567890123450000),
    /Row 2.*loses digits/,
  ],
  [
    'a date formatted as a number',
    () => withCell('Due', 46_419),
    /Row 2.*Format the column as dates/,
  ],
  ['no bytes', () => Buffer.alloc(0), /is no workbook/],
  [
    'an error',
    () => withCell('Seal', { t: 'e', v: 42 }),
    /Row 2.*spreadsheet error/,
  ],
  [
    'a formula that was never calculated',
    () => withCell('Seal', { t: 'n', f: 'A1' }),
    /Row 2.*without a result/,
  ],
  [
    'the old format',
    () => Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    /old \.xls.*Save it as/,
  ],
  [
    'the OpenDocument format',
    () => zipSync({ mimetype: strToU8('ods') }),
    /\.ods.*Save it as/,
  ],
  [
    'its end cut off',
    () => withCell('Seal', 'SL01').subarray(0, 900),
    /damaged/,
  ],
  [
    '300 columns',
    () => workbookOf([Array(300).fill('Reference')]),
    /at most 256 columns/,
  ],
  [
    '20,000 rows',
    () => workbookOf(Array(20_000).fill(['Reference'])),
    /at most 10,000 rows/,
  ],
  [
    'too much packed into it',
    () =>
      zipSync(
        {
          ...unzipSync(withCell('Seal', 'SL01')),
          'xl/media/image1.bmp': new Uint8Array(51 * 2 ** 20),
        },
        { level: 1 },
      ),
    /at most 50 MB once unpacked/,
  ],
])('a workbook with %s is refused, and told why', async (_, file, reason) => {
  expect(await org.load(file())).toMatchObject({
    status: 422,
    detail: expect.stringMatching(reason),
  });
  expect(await org.shipments()).toEqual([]);
});
