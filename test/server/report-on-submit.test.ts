import { afterAll, expect, test, vi } from 'vitest';

import { templateForSubmit } from '@stowshot/data';

import { createOrganisation } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const { pool } = server;
const org = await createOrganisation(server);
const { admin, operator, viewer } = org;

const createTemplate = (name, column, fields = {}) =>
  admin.call('createTemplate', {
    name,
    header: '',
    columns: [column],
    photosPerRow: 2,
    ...fields,
  });
const submit = ({ id }) => operator.call('submitShipment', { id });

const JOBS = `graphile_worker.jobs where task_identifier = 'reportSubmission'`;
const untilJobs = (count, condition = 'true') =>
  vi.waitUntil(
    async () =>
      (await pool.query(`select from ${JOBS} and ${condition}`)).rowCount ===
      count,
    30_000,
  );

async function reportsOf(shipment) {
  await untilJobs(0);
  return (await viewer.call('listReports', { shipmentId: shipment.id })).items;
}

test('each submission gets one report, from the set template that fits its steps', async () => {
  const loading = await createTemplate('Loading', org.itemId('Packages'));
  const shipment = await submit(await org.completeDraft());
  expect(await reportsOf(shipment)).toEqual([]);

  await admin.call('updateTemplate', { id: loading.id, runOnSubmit: true });
  await admin.call('updateTemplate', { id: loading.id, header: 'Still set' });
  const { id: masterId } = await admin.call('createMaster', { name: 'Survey' });
  const { items } = await admin.call('createStep', {
    masterId,
    name: 'Roof',
    items: [{ kind: 'check', label: 'Watertight' }],
  });
  await createTemplate('Survey', items[0].id, { runOnSubmit: true });

  const made = { templateName: 'Loading', generatedBy: operator.id };
  for (const expected of [[made], [made, made]]) {
    await admin.call('reopenShipment', { id: shipment.id });
    expect(await reportsOf(await submit(shipment))).toMatchObject(expected);
  }
});

test('of equal templates the newest runs, and a device finds the same one for a link', async () => {
  const equals = [];
  for (const name of ['A', 'C', 'B']) {
    equals.push(
      await createTemplate(name, org.itemId('Packages'), { runOnSubmit: true }),
    );
  }
  const [report] = await reportsOf(await submit(await org.completeDraft()));
  const { items: steps } = await viewer.call('listSteps', {});
  expect(report.templateName).toBe('B');
  expect(templateForSubmit(equals, steps).name).toBe('B');
});

test('a report that fails does not fail Submit, and is made later unless its submission is gone', async () => {
  await createTemplate('Claim', org.itemId('Packages'), { runOnSubmit: true });
  await pool.query(
    'alter table report_runs add constraint broken check (false) not valid',
  );
  const resubmitted = await submit(await org.completeDraft());
  const deleted = await submit(await org.completeDraft());
  await untilJobs(2, 'last_error is not null');
  await admin.call('reopenShipment', { id: resubmitted.id });
  await submit(resubmitted);
  await admin.call('deleteShipment', { id: deleted.id });

  await untilJobs(0, '(locked_at is not null or attempts = 0)');
  await pool.query('alter table report_runs drop constraint broken');
  await pool.query(
    `select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from ${JOBS}`,
  );
  expect(await reportsOf(resubmitted)).toHaveLength(1);
  const { items } = await viewer.call('listReports', {});
  expect(await server.storedFiles('/reports/')).toHaveLength(items.length);
});

test('late photos renew the report, which replaces the last renewal and leaves the one from Submit', async () => {
  const shipment = await submit(await org.completeDraft());
  const [first] = await reportsOf(shipment);
  const list = async filter => (await viewer.call('listReports', filter)).items;

  for (const note of ['Wet carton', 'Bent door']) {
    const { id } = await org.upload(shipment);
    await operator.call('markDamage', { id, note });
    await expect
      .poll(() => list({ shipmentId: shipment.id }), {
        timeout: 30_000,
        interval: 250,
      })
      .toMatchObject([
        { outdated: false, automatic: true },
        { outdated: true, id: first.id },
      ]);
  }
  await expect
    .poll(() => server.storedFiles('/reports/'), { timeout: 30_000 })
    .toHaveLength((await list({})).length);
});
