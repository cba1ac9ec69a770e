import { randomUUID } from 'node:crypto';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createLogger } from '@stowshot/server';

import { createDatabase, openPool } from '../../Server/src/db/database';
import { createMigrator, migrate } from '../../Server/src/db/migrate';
import { asServer } from '../../Server/src/db/principal';
import { scopeTo } from '../../Server/src/db/scope';
import { formerLabels } from '../../Server/src/features/masters/step-queries';
import { requireTemplate } from '../../Server/src/features/templates/queries';
import { createTestDatabase } from '../support/database';
import { bearerOf } from '../support/http';
import { addMaster } from '../support/masters';
import { createOrganisation } from '../support/organisation';
import { readPdf } from '../support/read-pdf';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);

test('a column keeps its value when its tag is renamed in either master, or deleted and added again', async () => {
  const org = await createOrganisation(server);
  const { call } = org.admin;
  const unstuffing = await addMaster(org, 'unstuffing');
  const { id: templateId } = await call('createTemplate', {
    name: 'Count',
    header: '',
    columns: [org.itemId('Packages')],
    photosPerRow: 2,
  });
  const shipment = await unstuffing.draft();
  await unstuffing.upload(shipment, 'Unloading', {
    Packages: '36',
    'Pallet ID': 'UNCHOSEN',
  });
  const loading = org.steps.find(step => step.name === 'Loading');
  const unloading = unstuffing.steps.find(step => step.name === 'Unloading');
  const changePackages = ({ id, items }, changes) =>
    call('updateStep', {
      id,
      items: items.map(item =>
        item.label === 'Packages' ? { ...item, ...changes } : item,
      ),
    });
  async function reportText() {
    const { pdfUrl, outdated } = await call('generateReport', {
      templateId,
      shipmentId: shipment.id,
    });
    expect(outdated).toBe(false);
    const response = await fetch(server.url + pdfUrl, {
      headers: bearerOf(org.admin),
    });
    return (await readPdf(await response.arrayBuffer())).text;
  }

  await changePackages(loading, { label: 'Cartons' });
  expect(await reportText()).toContain('Packages 36');
  await changePackages(unloading, { label: 'Pieces' });
  expect(await reportText()).toContain('Pieces 36');

  const { items } = await changePackages(unloading, {
    id: undefined,
    label: 'Pieces',
  });
  await org.upload(shipment, {
    stepId: unloading.id,
    tags: JSON.stringify([{ tagItemId: items.at(-1).id, value: '12' }]),
  });
  const text = await reportText();
  expect(text).toMatch(/Pieces 36 .* Pieces 12/);
  expect(text).not.toContain('UNCHOSEN');
});

test('an old template is Columns on A4, and an old tag is known by the labels that it was submitted under', async () => {
  const database = await createTestDatabase();
  const db = createDatabase(openPool(database.url, 2, createLogger('silent')));
  onTestFinished(() => db.destroy().then(database.drop));
  await createMigrator(db).migrateTo('012-crossing-work');
  const id = randomUUID();
  const scoped = scopeTo(db, asServer(id));
  const insert = (table, fields, into = scoped) =>
    into
      .insertInto(table)
      .values({ id, ...fields })
      .execute();
  await insert(
    'organisations',
    { name: 'Old', qrSplitLength: 11, timeZone: 'UTC' },
    db,
  );
  await insert('masters', { name: 'Stuffing' });
  await insert('steps', { masterId: id, name: 'Loading', position: 0 });
  await insert('tagItems', {
    stepId: id,
    kind: 'number',
    label: 'Cartons',
    required: false,
    position: 0,
  });
  await insert('stepSnapshots', {
    hash: '',
    steps: JSON.stringify([{ items: [{ id, label: 'Packages' }] }]),
  });
  await insert('reportTemplates', {
    name: 'Claim',
    header: '',
    columns: [id],
    photosPerRow: 2,
  });

  await migrate(db);

  expect(await requireTemplate(scoped, id)).toMatchObject({
    layout: 'columns',
    paper: 'a4',
  });
  expect(await formerLabels(scoped, [{ id }])).toEqual({ [id]: ['Packages'] });
});
