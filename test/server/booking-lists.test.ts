import { afterAll, expect, test } from 'vitest';

import { bearerOf, send } from '../support/http';
import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);

const LIST = [
  'Reference,Container No.,Booking,Seal',
  'EX-1,CSQU3054383,123456789012,000123',
  'EX-1,CSQU3054300,123456789012,',
  '=Müller & Söhne,,,-1234',
].join('\n');

async function office(timeZone?: string) {
  const org = await createOrganisation(server, timeZone);
  const bearer = bearerOf(org.viewer);
  return {
    ...org,
    load: (csv, query = {}) =>
      org.operator.call('importShipments', { csv, ...query }),
    shipments: async () => (await org.viewer.call('listShipments', {})).items,
    async exported(query = {}) {
      const response = await send(server, 'exportShipments', query, bearer);
      return Buffer.from(await response.arrayBuffer()).toString();
    },
  };
}

test('a preview creates nothing; two people then import at once, and each row becomes one shipment', async () => {
  const org = await office();
  const { id: masterId } = await org.admin.call('createMaster', {
    name: 'Reefer',
  });
  expect(await org.load(`\ufeff${LIST}`, { dryRun: 'true' })).toMatchObject({
    created: 3,
    skipped: 0,
    rows: [{ row: 2, sealNo: '000123' }, { row: 3 }, { row: 4 }],
  });
  expect(await org.shipments()).toEqual([]);

  const outcomes = await Promise.all(
    [1, 2, 3].map(() => org.load(LIST, { masterId })),
  );
  expect(outcomes.map(({ created }) => created).sort()).toEqual([0, 0, 3]);
  const shipments = await org.shipments();
  expect(shipments).toMatchObject([
    { containerNo: 'CSQU3054383', masterId, createdBy: org.operator.id },
    { containerNo: 'CSQU3054300' },
    { reference: '=Müller & Söhne' },
  ]);

  await org.operator.call('updateShipment', {
    id: shipments[1]!.id,
    reference: 'Renamed at the dock',
  });
  await org.draft({ reference: 'ex-2', sealNo: 'SL1234' });
  expect(await org.load(`${LIST}\nEX-2\nEX-3`)).toMatchObject({
    created: 1,
    skipped: 4,
  });
});

test('a bad row, another encoding or a mistyped dryRun imports nothing', async () => {
  const org = await office();
  for (const [attempt, reason] of [
    [() => org.load(`${LIST}\nEX-9,CSQU3054384`), /Row 5.*check digit/],
    [() => org.load(Buffer.from(LIST, 'latin1')), /not UTF-8.*workbook/],
    [() => org.load(Buffer.from(`\ufeff${LIST}`, 'utf16le')), /not UTF-8/],
    [() => org.load(`Reference${'\nR1'.repeat(10_001)}`), /at most 10,000/],
    [() => org.load(LIST, { dryRun: '' }), /dryRun must be true or false/],
  ] as const) {
    expect(await refusalOf(attempt())).toMatchObject({
      status: 422,
      detail: expect.stringMatching(reason),
    });
  }
  expect(await org.shipments()).toEqual([]);
});

test('columns that were not meant for Stowshot are ignored where it uses no customers or sites', async () => {
  const org = await office();
  const unread = ['Customer', 'Site', 'Job type', 'Due', 'Pallet ID'];
  expect(
    await org.load(
      `Reference,${unread.join()}\nEX-1,Acme,Dock 4,FCL,01/02/2027,P1`,
    ),
  ).toMatchObject({ created: 1, columnsIgnored: unread });
});

test("a program's list is read as before, after a site is added and another list's columns are chosen", async () => {
  const org = await office();
  await org.admin.call('createSite', { name: 'Rauma', timeZone: 'UTC' });
  await org.admin.call('importList', {
    text: 'Viite,No.\nEX-1,SL01',
    columns: ['reference', 'sealNo'],
    rows: [],
  });
  expect(
    await org.load('No.,Reference,Job type,Due\n1001,EX-2,FCL,ASAP'),
  ).toMatchObject({ created: 1, columnsRead: ['Reference'] });
});

test('one mistyped date does not overrule the order that a program has stated', async () => {
  const org = await office();
  const csv = 'Reference,Due\nEX-1,02/01/2027\nEX-2,22/01/2027';
  const refusal = await refusalOf(org.load(csv, { dateOrder: 'monthFirst' }));
  expect(Object.keys(refusal.fields)).toEqual(['Row 3']);
});

test('an export holds the filtered list, runs no formula, and imports again as the same shipments', async () => {
  const org = await office('Asia/Tokyo');
  await org.load(LIST);
  await server.pool.query(
    `update shipments set created_at = '2027-01-31T20:30Z' where org_id = $1`,
    [org.id],
  );

  expect((await org.exported({ q: 'müller' })).split('\r\n')).toEqual([
    expect.stringMatching(/^\ufeffReference,.*,Created \(Asia\/Tokyo\),/),
    "'=Müller & Söhne,,,'-1234,Draft,Container stuffing,0,0,0,2027-02-01 05:30,,,0",
    '',
  ]);
  expect(await org.exported({ flagged: 'true' })).not.toContain('EX-1');
  expect(await org.exported()).toContain(',123456789012,000123,');
  const forExcel = await org.exported({ keepDigits: 'true' });
  expect(forExcel).toContain(",'123456789012,'000123,");

  expect(await org.load(forExcel)).toMatchObject({ created: 0, skipped: 3 });
  const other = await office();
  const { rows } = await other.load(LIST, { dryRun: 'true' });
  expect(await other.load(forExcel)).toMatchObject({ created: 3, rows });
});

test('10,000 containers under one reference go in, and come out in their order', async () => {
  const org = await office();
  const seals = Array.from({ length: 10_000 }, (_, row) => `SL${row}X`);
  const csv = `Reference,Seal\n${seals.map(seal => `R1,${seal}\n`).join('')}`;
  expect((await org.load(csv)).created).toBe(10_000);
  expect((await org.exported()).match(/SL\d+X/g)).toEqual(seals);
});
