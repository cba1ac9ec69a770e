import { afterAll, expect, test } from 'vitest';

import { createOrganisation } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);

const [C1, C2, C3] = ['CSQU3054383', 'CSQU3054300', 'MSKU0000006'];
const list = (...rows: string[]) =>
  ['Reference,Container,Booking,Seal,Due', ...rows].join('\n');

async function office() {
  const org = await createOrganisation(server);
  const { call } = org.operator;
  const shipments = async (q = '') =>
    (await call('listShipments', { q })).items;
  const preview = (text, choices = {}) =>
    call('previewList', { text, ...choices });
  return {
    ...org,
    call,
    shipments,
    preview,
    one: async (q: string) => (await shipments(q))[0]!,
    load: (csv, query = {}) =>
      call('importShipments', { csv, update: 'true', ...query }),
    /** Shows the preview, and gives the press on Import, with the likeliest target of each row. */
    async look(text, choices = {}, answers = {}) {
      const rows = (await preview(text, choices)).rows.flatMap(
        ({ row, leftOut, targets: [first] }) =>
          first && !leftOut ? { row, seen: first.seen, answers } : [],
      );
      return () => call('importList', { text, ...choices, rows });
    },
  };
}

test('importing again fills in a TBA and corrects a container, only if asked to, and clears nothing', async () => {
  const org = await office();
  await org.load(list('EX-1,TBA,BK01,SL01,2027-02-01', `EX-2,${C2},BK02`));
  const next = list(`EX-1,${C1},BK01,-,`, `EX-2,${C3},BK02`);

  expect(
    await org.load(list(`EX-1,${C1},BK01`), { update: undefined }),
  ).toMatchObject({ created: 0, updated: 0, skipped: 1 });
  expect(await org.load(next, { dryRun: 'true' })).toMatchObject({
    updated: 2,
    rows: [{}, { changes: [{ field: 'containerNo', from: C2, to: C3 }] }],
  });
  expect((await org.one('EX-1')).containerNo).toBeNull();

  const outcomes = await Promise.all([org.load(next), org.load(next)]);
  expect(outcomes.map(({ updated }) => updated).sort()).toEqual([0, 2]);
  expect(await org.shipments()).toHaveLength(2);
  const first = await org.one(C1);
  expect(first).toMatchObject({
    sealNo: 'SL01',
    dueAt: '2027-02-01T23:59:00.000Z',
  });
  const { items } = await org.call('listHistory', { id: first.id });
  expect(
    items.filter(({ action }) => action === 'shipment_edited'),
  ).toMatchObject([
    { changes: [{ field: 'containerNo', from: null, to: C1 }] },
  ]);
});

test("the dock's edit stands while its cell is unchanged, and is asked about once the cell changes", async () => {
  const org = await office();
  await org.load(list(`EX-1,${C1},BK01,SL01`));
  const { id } = await org.one('EX-1');
  await org.call('updateShipment', { id, reference: 'Bay 4', sealNo: 'DOCK1' });
  expect(await org.load(list(`EX-1,${C1},BK01,SL01`))).toMatchObject({
    skipped: 1,
    undecided: [],
  });

  const next = list(`EX-1,${C1},BK02,SL02`);
  expect(await org.load(next)).toMatchObject({ updated: 1, undecided: [2] });
  await (
    await org.look(next, {}, { sealNo: false })
  )();
  expect((await org.preview(next)).rows).toMatchObject([{ action: 'same' }]);
  expect(await org.shipments()).toMatchObject([
    { reference: 'Bay 4', bookingNo: 'BK02', sealNo: 'DOCK1' },
  ]);

  await (
    await org.look(list(`EX-1,${C1},BK02,SL03`), {}, { sealNo: true })
  )();
  expect(await org.shipments()).toMatchObject([{ sealNo: 'SL03' }]);
});

test('containers are dealt to drafts that are alike, and a row that fits different drafts is asked about', async () => {
  const org = await office();
  await org.load(list('EX-1,TBA,BK01', 'EX-1,TBA,BK01', 'EX-1,TBA,BK01'));
  const begun = await org.one('EX-1');
  await org.upload(begun, {
    step: 'Container doors',
    tags: { 'Container number': C1 },
  });
  expect(
    await org.load(list('EX-1,TBA,BK01', `EX-1,${C2},BK01`, `EX-1,${C1},BK01`)),
  ).toMatchObject({ created: 0, updated: 1, undecided: [] });
  expect((await org.shipments()).map(each => each.containerNo).sort()).toEqual([
    C2,
    C1,
    null,
  ]);

  await org.load(list('EX-2,,BK02,,2027-02-01', 'EX-2,,BK02,,2027-02-02'));
  const text = list(`EX-2,${C3},BK02`);
  expect(await org.load(text)).toMatchObject({
    created: 0,
    updated: 0,
    undecided: [2],
  });
  const [{ action, targets }] = (await org.preview(text)).rows;
  expect([action, targets.length]).toEqual(['choose', 3]);
  await org.call('importList', {
    text,
    rows: [{ row: 2, seen: targets[1].seen }],
  });
  expect((await org.one(C3)).dueAt).toMatch(/^2027-02-02/);
});

test('a row that shares only its reference with another job does not take that draft over', async () => {
  const org = await office();
  for (const name of ['Acme', 'Baltic'])
    await org.admin.call('createCustomer', { name });
  const load = (...rows: string[]) =>
    org.load(['Reference,Container,Booking,Customer', ...rows].join('\n'));
  await load('PO-1,TBA,,Acme', `PO-2,${C2},BK02,Acme`, 'PO-3,TBA,BK03,Acme');
  expect(
    await load(
      `PO-1,${C1},BK01,Baltic`,
      `PO-2,${C3},BK09,Acme`,
      `PO-3,${C1},BK03,Baltic`,
    ),
  ).toMatchObject({ created: 0, updated: 1, undecided: [2, 3] });

  const shared = [`,${C3},BK04,Acme`, `,${C3},BK04,Baltic`];
  expect(await load(...shared)).toMatchObject({ created: 2 });
  expect(await load(...shared.reverse())).toMatchObject({ skipped: 2 });
});

test("an archived customer's draft can still be corrected", async () => {
  const org = await office();
  const { id } = await org.admin.call('createCustomer', { name: 'Acme' });
  const load = (container: string) =>
    org.load(`Reference,Container,Customer\nEX-1,${container},Acme`);
  await load(C1);
  await org.admin.call('updateCustomer', { id, archived: true });
  expect(await load(C2)).toMatchObject({ updated: 1 });
});

test('a row that differs from a submitted shipment can be imported as a new one', async () => {
  const org = await office();
  await org.call('submitShipment', { id: (await org.completeDraft()).id });
  const text = list('R1,TBA,BK02');
  const [{ action, targets }] = (await org.preview(text)).rows;
  expect(action).toBe('locked');
  const rows = [{ row: 2, seen: targets.at(-1).seen }];
  for (const created of [1, 0])
    expect(await org.call('importList', { text, rows })).toMatchObject({
      created,
    });
});

test('a changed number or expected value is judged against the photos, like any edit', async () => {
  const org = await office();
  const withPallet = (pallet: string) =>
    `Reference,Expected Pallet ID\nEX-1,${pallet}`;
  await org.load(withPallet('P-100'));
  await org.upload(await org.one('EX-1'), { tags: { 'Pallet ID': 'P-200' } });
  expect((await org.one('EX-1')).mismatchCount).toBe(1);
  await org.load(withPallet('P-200'));
  expect(await org.one('EX-1')).toMatchObject({
    mismatchCount: 0,
    corrections: [{ from: 'P-100', to: 'P-200' }],
  });
});

test('only what the preview showed is done, once, whatever has happened since', async () => {
  const org = await office();
  const ready = await org.completeDraft();
  await org.load(list('EX-1', 'EX-2', 'EX-3'));
  const text = list(
    'EX-1,,,SL01',
    'EX-2,,,SL02',
    'EX-3,,,SL03',
    `R1,${C1},BK09`,
    'EX-4',
    'EX-5,WRONG',
  );
  const press = await org.look(text);

  await org.call('updateShipment', {
    id: (await org.one('EX-1')).id,
    sealNo: 'DOCK1',
  });
  await org.call('deleteShipment', { id: (await org.one('EX-2')).id });
  await org.call('submitShipment', { id: ready.id });
  const overtaken = [2, 3, 5];
  expect(await press()).toMatchObject({ created: 1, updated: 1, overtaken });
  expect(await press()).toMatchObject({ created: 0, updated: 0, overtaken });

  expect((await org.one('EX-1')).sealNo).toBe('DOCK1');
  expect((await org.one('R1')).bookingNo).toBeNull();
  expect((await org.preview(text)).rows.map(row => row.action)).toEqual([
    'update',
    'new',
    'same',
    'locked',
    'same',
    'bad',
  ]);
});

test('a draft of which only the reference and numbers were noted at its import is updated too', async () => {
  const org = await office();
  await org.load(list(`EX-1 İzmir,${C1},BK01`));
  await server.pool.query(
    'update shipments set imported_values = null where org_id = $1',
    [org.id],
  );
  await org.call('updateShipment', {
    id: (await org.one(C1)).id,
    reference: 'Bay 4',
  });
  await org.load(list(`EX-1 İzmir,${C2},BK01`));
  expect(await org.shipments()).toMatchObject([
    { reference: 'Bay 4', containerNo: C2 },
  ]);
});

test('a shipment that was named after its container takes its booking, and then its reference', async () => {
  const org = await office();
  for (const [row, reference] of [
    [`,${C1}`, C1],
    [`,${C1},HAM-100200`, 'HAM100200'],
    [`EX-1,${C1},HAM-100200`, 'EX-1'],
  ]) {
    await org.load(list(row));
    expect(await org.shipments()).toMatchObject([{ reference }]);
  }
});

test('columns and the order of dates that one person chose serve the whole organisation, and no other', async () => {
  const org = await office();
  const greek = (row: string) =>
    `Κρατήσεις\nΑναφορά;Κιβώτιο;Κράτηση;Προθεσμία\n${row}`;
  const text = greek(`Εβδομάδα 3\nEX-1;${C1};2547001;01/02/2027`);
  expect(await org.preview(text)).toMatchObject({
    headerRow: 2,
    columns: ['reference', 'containerNo', '', ''].map(field => ({ field })),
    rows: [{ action: 'note' }, { action: 'new' }],
  });
  const columns = ['reference', 'containerNo', 'bookingNo', 'dueAt'];
  expect(await org.preview(text, { columns })).toMatchObject({
    dateOrder: null,
    ambiguousDate: { dayFirst: '2027-02-01', monthFirst: '2027-01-02' },
  });
  await (
    await org.look(text, { columns, dateOrder: 'dayFirst' })
  )();

  const csv = greek('EX-2;;2547002;03/02/2027');
  await org.admin.call('importShipments', { csv });
  expect(await org.one('EX-2')).toMatchObject({
    bookingNo: '2547002',
    dueAt: '2027-02-03T23:59:00.000Z',
  });
  await expect((await office()).load(csv)).rejects.toThrow(/No header row/);
});

test("a dock that waits for an import's drafts does not hold up another organisation", async () => {
  const [org, other] = await Promise.all([office(), office()]);
  const { id } = await org.draft();
  const longImport = await server.pool.connect();
  await longImport.query('begin');
  await longImport.query('select from shipments where id = $1 for update', [
    id,
  ]);
  const dock = Array.from({ length: 12 }).flatMap(() => [
    org.call('updateShipment', { id, sealNo: 'DOCK1' }),
    org.upload({ id }),
  ]);
  try {
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect
      .poll(async () => (await server.pool.query(waiting)).rowCount, {
        timeout: 30_000,
      })
      .toBeGreaterThanOrEqual(8);
    await other.upload(await other.draft());
    expect(await other.shipments()).toMatchObject([{ photoCount: 1 }]);
  } finally {
    await longImport.query('commit');
    longImport.release();
  }
  await Promise.all(dock);
  expect(await org.shipments()).toMatchObject([{ photoCount: 12 }]);
});
