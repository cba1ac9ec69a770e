import { afterAll, expect, test } from 'vitest';

import {
  createOrganisation,
  type TestOrganisation,
} from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);

/** The ids of all matching photos, read two at a time. */
async function search(
  org: TestOrganisation,
  filters: object,
  cursor?: string,
): Promise<string[]> {
  const page = await org.viewer.call('listPhotos', {
    ...filters,
    limit: 2,
    cursor,
  });
  const rest = page.nextCursor
    ? await search(org, filters, page.nextCursor)
    : [];
  return [...page.items.map(photo => photo.id), ...rest];
}

test('photos are filtered by shipment, step, taker and tag, last taken first', async () => {
  const org = await createOrganisation(server);
  const tiles = await org.draft({
    reference: 'Tiles',
    containerNo: 'CSQU3054383',
    sealNo: 'SL-7788',
  });
  const wine = await org.draft();
  const at = (hour: number) => `2027-01-05T0${hour}:00:00Z`;
  const { id: third } = await org.upload(tiles, {
    takenAt: at(3),
    step: 'Seal',
    by: org.admin,
  });
  const { id: first } = await org.upload(tiles, {
    takenAt: at(1),
    tags: { 'Order number': 'PO-55 01' },
  });
  const { id: fourth } = await org.upload(wine, {
    takenAt: at(4),
    tags: { 'Pallet ID': 'po5502', 'Order number': 'PO5502' },
  });
  const { id: second } = await org.upload(wine, {
    takenAt: at(2),
    tags: { 'Pallet ID': 'PO5503 305438' },
  });

  expect(await search(org, {})).toEqual([fourth, third, second, first]);
  expect(
    (await org.viewer.call('listPhotos', { limit: 2 })).items,
  ).toMatchObject([
    { shipmentReference: 'R1' },
    { shipmentReference: 'Tiles' },
  ]);
  expect(await search(org, { shipmentId: wine.id })).toEqual([fourth, second]);
  expect(await search(org, { stepId: org.stepId('Seal') })).toEqual([third]);
  expect(await search(org, { takenBy: org.admin.id })).toEqual([third]);
  expect(await search(org, { tag: 'po 55-0' })).toEqual([
    fourth,
    second,
    first,
  ]);
  expect(await search(org, { tag: 'po55', shipmentId: tiles.id })).toEqual([
    first,
  ]);
  expect(await search(org, { tag: '305438' })).toEqual([third, second, first]);
  expect(await search(org, { tag: 'sl77' })).toEqual([third, first]);
  expect(await search(org, { tag: 'Tiles' })).toEqual([]);
  expect(await search(org, { tag: '%' })).toEqual([]);
});

/** Copies a row 1,600 times, which is more than a search walks through before it turns to the index. */
async function bury(table: 'photos' | 'shipments', id: string) {
  const { rows } = await server.pool.query(
    `select string_agg(column_name, ', ') as names from information_schema.columns
     where table_name = $1 and column_name <> 'id' and is_generated = 'NEVER'`,
    [table],
  );
  await server.pool.query(
    `insert into ${table} (id, ${rows[0].names})
     select gen_random_uuid(), ${rows[0].names} from ${table}, generate_series(1, 1600) where id = $1`,
    [id],
  );
}

test('a search finds what lies behind a long run of other records', async () => {
  const org = await createOrganisation(server);
  const old = await org.draft({ reference: 'Quartz', sealNo: 'QZ-7788' });
  const other = await org.draft();
  const at = (year: number, more = {}) => ({
    takenAt: `${year}-01-05T01:00:00Z`,
    ...more,
  });
  const tags = { 'Pallet ID': 'QZ77', 'Order number': 'qz-77' };
  const { id: numbered } = await org.upload(old, at(2020, { step: 'Seal' }));
  const { id: both } = await org.upload(old, at(2021, { tags }));
  const { id: tagged } = await org.upload(other, at(2022, { tags }));
  const { id: recent } = await org.upload(other, at(2026, { tags }));
  await bury('photos', (await org.upload(other, at(2025))).id);
  await bury('shipments', other.id);

  for (const tag of ['qz77', 'qz'])
    expect(await search(org, { tag })).toEqual([
      recent,
      tagged,
      both,
      numbered,
    ]);
  expect(
    await search(org, {
      tag: 'qz77',
      stepId: org.stepId('Loading'),
      from: '2022-01-01',
    }),
  ).toEqual([recent, tagged]);
  for (const q of ['quartz', 'tz'])
    expect((await org.viewer.call('listShipments', { q })).items).toMatchObject(
      [{ id: old.id }],
    );
});

test('paging loses none of the photos taken in one instant', async () => {
  const org = await createOrganisation(server);
  const shipment = await org.draft();
  const options = {
    takenAt: '2027-01-05T01:00:00.123456Z',
    tags: { Packages: '12' },
  };
  const photos = await Promise.all(
    [1, 2, 3, 4, 5].map(() => org.upload(shipment, options)),
  );
  const ids = photos
    .map(photo => photo.id)
    .sort()
    .reverse();
  expect(await search(org, {})).toEqual(ids);
  expect(await search(org, { tag: '12' })).toEqual(ids);
});

test.each([
  [
    'Asia/Calcutta',
    '2027-01-05',
    '2027-01-04T18:30:00Z',
    '2027-01-05T18:30:00Z',
  ],
  // A day of 25 hours, and one whose midnight is skipped.
  [
    'Europe/Amsterdam',
    '2026-10-25',
    '2026-10-24T22:00:00Z',
    '2026-10-25T23:00:00Z',
  ],
  [
    'America/Santiago',
    '2024-09-08',
    '2024-09-08T04:00:00Z',
    '2024-09-09T03:00:00Z',
  ],
])(
  'a day runs from midnight to midnight in %s',
  async (zone, day, start, end) => {
    const org = await createOrganisation(server, zone);
    const shipment = await org.draft();
    const ids = [];
    for (const time of [end, start]
      .map(Date.parse)
      .flatMap(edge => [edge, edge - 1]))
      ids.push(
        (await org.upload(shipment, { takenAt: new Date(time).toISOString() }))
          .id,
      );
    expect(await search(org, { from: day, to: day })).toEqual(ids.slice(1, 3));
  },
);
