import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import {
  flagsOf,
  mismatchesOf,
  NUMBER_KINDS,
  summarisePhotos,
} from '@stowshot/data';
import { createLogger } from '@stowshot/server';

import { createDatabase, openPool } from '../../Server/src/db/database';
import { createMigrator, migrate } from '../../Server/src/db/migrate';
import { createTestDatabase } from '../support/database';

const database = await createTestDatabase();
const pool = openPool(database.url, 2, createLogger('silent'));
const db = createDatabase(pool);
afterAll(() => db.destroy().then(database.drop));

// One id serves for the organisation, its member, its master and its step.
const one = randomUUID();
const at = '2026-03-01T12:00:00.000Z';
const items = new Map(NUMBER_KINDS.map(kind => [randomUUID(), { kind }]));
const insert = (table, row) =>
  db
    .insertInto(table)
    .values({ orgId: one, ...row })
    .execute();

const value = fc.constantFrom('AB-12', 'AB12', 'CD34', 'EF56');
const oldShipment = fc.record({
  containerNo: fc.option(value),
  bookingNo: fc.option(value),
  sealNo: fc.option(value),
  numbersFromTags: fc.subarray([...NUMBER_KINDS]),
  tags: fc.uniqueArray(
    fc.record({
      tagItemId: fc.constantFrom(...items.keys()),
      value,
      valid: fc.constantFrom(true, true, false),
    }),
    { selector: tag => tag.tagItemId + tag.value, maxLength: 6 },
  ),
});

/** Stores it as the eleventh migration left the tables, with a photo for each tag. */
async function store({ tags, ...numbers }) {
  const id = randomUUID();
  await insert('shipments', {
    id,
    ...numbers,
    masterId: one,
    reference: 'R1',
    status: 'draft',
    createdBy: one,
    createdAt: at,
    updatedAt: at,
    revision: 0,
    photoCount: tags.length,
    coverPhotoIds: [],
    coverage: {},
    taggedNumbers: [],
    searchText: '',
  });
  const photos = tags.map(tag => ({
    id: randomUUID(),
    takenAt: at,
    tags: [tag],
  }));
  for (const {
    id: photoId,
    tags: [tag],
  } of photos) {
    await pool.query(
      `insert into photos values ($1, $2, $3, $1, '', '', 'image/jpeg', 4, 3, 'camera', $1, $4, false, $4, false, null, null, false, default, '[]')`,
      [one, photoId, id, at],
    );
    await insert('photoTags', {
      ...tag,
      ...items.get(tag.tagItemId),
      photoId,
      shipmentId: id,
      takenAt: at,
      searchKey: '',
      source: 'manual',
    });
  }
  const { foundNumbers } = summarisePhotos(photos, items);
  return {
    id,
    photos,
    foundNumbers,
    mismatches: mismatchesOf({ ...numbers, foundNumbers }),
  };
}

test('an upgrade finds the mismatches in what was stored before, by the same rule', async () => {
  await createMigrator(db).migrateTo('011-remembered-shipments');
  const person = { id: one, email: 'ann@old.test', displayName: 'Ann' };
  await db
    .insertInto('organisations')
    .values({ id: one, name: 'Old', qrSplitLength: 11, timeZone: 'UTC' })
    .execute();
  await db
    .insertInto('accounts')
    .values({ ...person, passwordHash: '' })
    .execute();
  await insert('members', { ...person, role: 'admin' });
  await insert('masters', { id: one, name: 'Stuffing' });
  await insert('steps', { id: one, masterId: one, name: 'All', position: 0 });
  for (const [id, { kind }] of items)
    await insert('tagItems', {
      id,
      stepId: one,
      kind,
      label: kind,
      required: false,
      position: 0,
    });
  const shipments = await Promise.all(fc.sample(oldShipment, 80).map(store));
  expect(shipments.map(({ mismatches }) => mismatches.length)).toEqual(
    expect.arrayContaining([0, 1, 2, 3]),
  );

  await migrate(db);

  const rowOf = (table, id) =>
    db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
  for (const { id, photos, foundNumbers, mismatches } of shipments) {
    const row = await rowOf('shipments', id);
    const flagged = mismatches.length > 0;
    // A higher revision is what makes a device take the shipment again.
    expect(row).toEqual({
      ...row,
      foundNumbers,
      flagged,
      mismatchCount: mismatches.length,
      revision: Number(flagged),
    });
    for (const photo of photos)
      expect((await rowOf('photos', photo.id)).flagged).toBe(
        flagsOf(photo, items, mismatches).length > 0,
      );
  }
});
