import { afterAll, expect, test } from 'vitest';

import { photoMatches, shipmentMatches } from '@stowshot/data';

import { createDatabase } from '../../Server/src/db/database';
import { plainSearchKeys } from '../../Server/src/db/migrations/013-plain-search-keys';
import { createOrganisation } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);

const ids = async (route: string, input: object) =>
  (await org.admin.call(route, input)).items.map(({ id }) => id).sort();

const TEXT = 'Hải Phòng, Łódź: PO 4471/27 JOB_88.12';
const QUERIES = ['hai phong', 'Hải Phòng', 'lodz', '4471-27', 'job 8812'];

const named = await org.draft({ reference: TEXT });
const plain = await org.draft();
const photos = [
  await org.upload(named),
  await org.upload(plain, { tags: { 'Order number': TEXT } }),
  await org.upload(plain, { ocrText: TEXT }),
];
const gone = await org.draft({ reference: TEXT });
await org.admin.call('deleteShipment', { id: gone.id });

async function expectAllFound() {
  for (const q of QUERIES) {
    expect(await ids('listShipments', { q })).toEqual([named.id]);
    expect(await ids('listPhotos', { q })).toEqual(
      photos.map(({ id }) => id).sort(),
    );
    expect(await ids('listDeletedShipments', { q })).toHaveLength(1);
  }
}

test('references, tags, printed text and deleted shipments are found without their accents and punctuation', async () => {
  await expectAllFound();
  expect(await ids('listPhotos', { q: 'hai duong' })).toEqual([]);
});

test.each(['/', '-', '. _'])('a search for "%s" finds nothing', async q => {
  expect(await ids('listShipments', { q })).toEqual([]);
  expect(await ids('listShipments', { seal: q })).toEqual([]);
  expect(await ids('listPhotos', { q })).toEqual([]);
  expect(await ids('listPhotos', { q: 'lodz', tag: q })).toEqual([]);
  expect(await ids('listDeletedShipments', { q })).toEqual([]);
  expect(shipmentMatches(named, q)).toBe(false);
});

test("a shipment's reference and each of its seals find all its photos, on the server and on a device", async () => {
  const { id } = await org.draft({
    reference: 'İzmir 7',
    containerNo: 'KKFU9102249',
    sealNo: 'SL-1001',
  });
  const all = [
    await org.upload({ id }),
    await org.upload(
      { id },
      { step: 'Seal', tags: { 'Seal number': 'CU-2002' } },
    ),
  ];
  const shipment = await org.admin.call('getShipment', { id });

  for (const [filter, found] of [
    [{ q: 'izmir' }, all],
    [{ q: 'KKFU 910224/9' }, all],
    [{ q: 'sl1001' }, all],
    [{ q: 'cu 2002' }, all],
    [{ tag: 'cu/2002' }, all],
    [{ tag: 'izmir' }, []],
    [{ q: '1001cu' }, []],
    [{ q: '-' }, []],
  ]) {
    expect(await ids('listPhotos', filter)).toEqual(
      found.map(photo => photo.id).sort(),
    );
    expect(
      all.filter(photo =>
        photoMatches(photo, shipment, filter, 'UTC', new Map()),
      ),
    ).toEqual(found);
  }
  expect(await ids('listShipments', { seal: 'cu.2002' })).toEqual([id]);
  expect(await ids('listShipments', { seal: 'cu200' })).toEqual([]);
});

test('keys that were stored with accents and punctuation are upgraded, unnoticed by devices', async () => {
  const query = async (text: string) => (await server.pool.query(text)).rows;
  const oldKey = 'HẢIPHÒNG,ŁÓDŹ:PO4471/27JOB_88.12';
  await query(`
    update shipments set search_text = '${oldKey} SL9' where search_text like 'HAI%';
    update photo_tags set search_key = '${oldKey}' where search_key like 'HAI%';
    update photo_texts set search_key = 'HẢ1PHÒNGŁÓDŹP0447127J0B8812' where text like 'Hải%';
    alter table history disable trigger append_only;
    update history set search_text = '${oldKey}' where search_text like 'HAI%';
    alter table history enable trigger append_only;
    -- More rows than are rewritten at once.
    insert into history (org_id, shipment_id, id, by, by_name, action, changes, search_text)
    select org_id, gen_random_uuid(), gen_random_uuid(), by, by_name, action, changes, 'Ø/' || n || ' SL9'
    from history, generate_series(1, 2500) n where action = 'shipment_deleted'`);
  expect(await ids('listPhotos', { q: 'lodz' })).toEqual([]);
  const feed = () => query(`select xid from changes where id = '${named.id}'`);
  const before = await feed();

  await createDatabase(server.pool)
    .withoutPlugins()
    .transaction()
    .execute(db => plainSearchKeys.up(db));

  await expectAllFound();
  expect(
    await query(`select from history where search_text ~ '^O\\d+ SL9$'`),
  ).toHaveLength(2500);
  expect(await feed()).toEqual(before);
  await org.admin.call('updateShipment', { id: named.id, sealNo: 'SL5555' });
  expect(await feed()).not.toEqual(before);
  await expect(query('delete from history')).rejects.toThrow('only be added');
});
