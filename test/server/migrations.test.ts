import { randomUUID } from 'node:crypto';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { shipmentSchema } from '@stowshot/data';
import { createLogger } from '@stowshot/server';

import { createDatabase, openPool } from '../../Server/src/db/database';
import { createMigrator, migrate } from '../../Server/src/db/migrate';
import { asServer } from '../../Server/src/db/principal';
import { scopeTo } from '../../Server/src/db/scope';
import { listHistory } from '../../Server/src/features/history/queries';
import { currentOrganisation } from '../../Server/src/features/organisations/queries';
import { photosOfShipment } from '../../Server/src/features/photos/queries';
import { listShownReports } from '../../Server/src/features/reports/shown';
import { requireShipment } from '../../Server/src/features/shipments/queries';
import { listInvitations } from '../../Server/src/features/users/invitation-queries';
import { requireMember } from '../../Server/src/features/users/queries';
import { onlyOnce } from '../../Server/src/http/idempotency';
import { createTestDatabase } from '../support/database';

// Rows are written in the shape that the seventh migration left, and read by today's queries.

const database = await createTestDatabase();
const db = createDatabase(openPool(database.url, 2, createLogger('silent')));
afterAll(() => db.destroy().then(database.drop));
await createMigrator(db).migrateTo('007-printed-text');

const orgId = randomUUID();
const scoped = scopeTo(db, asServer(orgId));
const onDay = (day: number) => `2026-03-0${day}T12:00:00.000Z`;

async function insert(table: string, fields: object, into = scoped) {
  const row = { id: randomUUID(), ...fields };
  await into.insertInto(table).values(row).execute();
  return row.id;
}

/** A member who has invited someone. */
async function addInviter(name: string, role: string, active: boolean) {
  const person = { email: `${name}@old.test`, displayName: name };
  const id = await insert('accounts', { ...person, passwordHash: '' }, db);
  await insert('members', { id, ...person, role, active });
  await insert('invitations', {
    email: `guest-of-${name}@old.test`,
    role: 'admin',
    invitedBy: id,
    expiresAt: onDay(9),
  });
  return id;
}

await insert(
  'organisations',
  { id: orgId, name: 'Old Freight', qrSplitLength: 11, timeZone: 'UTC' },
  db,
);
const adminId = await addInviter('admin', 'admin', true);
await addInviter('demoted', 'operator', true);
await addInviter('removed', 'admin', false);
const masterId = await insert('masters', { name: 'Stuffing' });
const stepId = await insert('steps', { masterId, name: 'Seal', position: 0 });

/** A shipment with a photo from day 1, a report from day 3 and a photo from day 5. A third left on the given day. */
async function addReported(action: string, day: number) {
  const shipmentId = await insert('shipments', {
    masterId,
    reference: 'R1',
    sealNo: 'SL1234',
    status: 'draft',
    createdBy: adminId,
    createdAt: onDay(1),
    updatedAt: onDay(5),
    revision: 1,
    photoCount: 2,
    coverPhotoIds: [],
    coverage: {},
    taggedNumbers: ['SL1234'],
    searchText: 'R1 SL1234',
  });
  const addPhoto = (at: string) =>
    insert('photos', {
      shipmentId,
      stepId,
      storagePath: 'photo.jpg',
      sha256: '',
      mediaType: 'image/jpeg',
      width: 4,
      height: 3,
      origin: 'camera',
      takenBy: adminId,
      takenAt: at,
      imported: false,
      receivedAt: at,
      addedAfterSubmission: false,
      rejectedTags: '[]',
    });
  const shownId = await addPhoto(onDay(1));
  const laterId = await addPhoto(onDay(5));
  await insert('reportRuns', {
    templateId: randomUUID(),
    templateName: 'Report',
    shipmentId,
    shipmentReference: 'R1',
    generatedBy: adminId,
    generatedAt: onDay(3),
    pdfPath: 'report.pdf',
    fileName: 'report.pdf',
    pageCount: 1,
    sizeBytes: 1,
  });
  await insert('history', {
    shipmentId,
    at: onDay(day),
    by: adminId,
    byName: 'admin',
    action,
    photoId: randomUUID(),
    changes: '[]',
  });
  return { id: shipmentId, shownId, laterId };
}

const intact = await addReported('photo_deleted', 2);
const outdated = [
  await addReported('photo_deleted', 4),
  await addReported('photo_moved_out', 4),
];

const replyTo = (key: string, work?: () => Promise<unknown>) =>
  onlyOnce(db, { key, userId: adminId, route: '', input: {} }, work);
// A reply began with the id.
await replyTo('edit', () =>
  scoped.selectFrom('shipments').select('id').selectAll().executeTakeFirst(),
);
const OTHER_REPLY = { id: intact.shownId, note: '\0 "coverPhotoIds":' };
await replyTo('other', async () => OTHER_REPLY);

await migrate(db);

test("a shipment's numbers count as typed", async () => {
  expect(await requireShipment(scoped, intact.id)).toMatchObject({
    sealNo: 'SL1234',
    numbersFromTags: [],
  });
});

test('photos keep their order, and nothing counts as retaken or as sent for a colleague', async () => {
  const [{ id, shownId, laterId }] = outdated;
  expect(await photosOfShipment(scoped, id)).toMatchObject(
    [shownId, laterId].map(id => ({ id, replaces: null, inPlaceOf: null })),
  );
  expect(await requireShipment(scoped, id)).toMatchObject({
    creationSentBy: null,
    submissionSentBy: null,
  });
  const reader = { db: scoped, user: { role: 'viewer' } };
  expect((await listHistory(reader, { id, limit: 10 })).items).toMatchObject([
    { byName: 'admin', sentBy: null, sentByName: null, replaced: null },
  ]);
});

test('stored times stand undoubted, and no location is recorded', async () => {
  const [{ id }] = outdated;
  const [photo] = await photosOfShipment(scoped, id);
  expect(photo).toMatchObject({
    clockDoubtful: false,
    notBefore: null,
    location: null,
  });
  expect(await requireShipment(scoped, id)).toMatchObject({
    creationDoneAt: null,
  });
  expect(await currentOrganisation(scoped)).toMatchObject({
    recordLocation: false,
  });
});

test("an organisation's camera keeps its full size", async () => {
  expect((await currentOrganisation(scoped)).photoSize).toBe('full');
});

test('a report has lost a photo if one that it shows has left, then or later', async () => {
  const isWhole = async ({ id }) =>
    !(
      await listShownReports(
        { db: scoped, principal: asServer(orgId) },
        { shipmentId: id, limit: 1 },
      )
    ).items[0].lostPhoto;
  const erase = id =>
    scoped.deleteFrom('photos').where('id', '=', id).execute();
  expect(await Promise.all(outdated.map(isWhole))).toEqual([false, false]);

  await erase(intact.laterId);
  expect(await isWhole(intact)).toBe(true);
  await erase(intact.shownId);
  expect(await isWhole(intact)).toBe(false);
});

test('only the invitations of those who are still admins stay open', async () => {
  expect((await listInvitations(scoped, { limit: 10 })).items).toMatchObject([
    { email: 'guest-of-admin@old.test' },
  ]);
});

test('a device that lost a reply before the upgrade accepts it when it asks again', async () => {
  expect(shipmentSchema.parse(await replyTo('edit')).sealNo).toBe('SL1234');
  expect(await replyTo('other')).toEqual(OTHER_REPLY);
});

test("an old member has no PIN, and their name still follows their account's", async () => {
  await db
    .updateTable('accounts')
    .set({ displayName: 'Renamed' })
    .where('id', '=', adminId)
    .execute();
  expect(await requireMember(scoped, adminId)).toMatchObject({
    displayName: 'Renamed',
    pinState: 'none',
  });
});

test('a database that a newer release has migrated is refused in plain words', async () => {
  const newer = await createTestDatabase();
  const pool = openPool(newer.url, 2, createLogger('silent'));
  const ahead = createDatabase(pool);
  onTestFinished(() => ahead.destroy().then(newer.drop));
  await createMigrator(ahead).migrateTo('001-accounts');
  await pool.query(`insert into kysely_migration values ('999-later', '2099')`);

  await expect(migrate(ahead)).rejects.toThrow('a newer release has migrated');
});
