import { afterAll, expect, test } from 'vitest';

import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);

const idsIn = async (org, filter) =>
  (await org.viewer.call('listShipments', filter)).items
    .map(({ id }) => id)
    .sort();

test('a seal is found whole, in the field or in any tag, and using it again is allowed', async () => {
  const org = await createOrganisation(server);
  const typed = await org.draft({ sealNo: 'SL-1234' });
  const resealed = await org.draft({ sealNo: 'SL0001' });
  await org.upload(resealed, {
    step: 'Seal',
    tags: { 'Seal number': 'SL1234' },
  });
  await org.draft({ bookingNo: 'SL1234', sealNo: 'SL12345' });

  expect(await idsIn(org, { seal: 'sl 1234' })).toEqual(
    [typed.id, resealed.id].sort(),
  );
});

test("an admin closes exactly the named shipments of the organisation's day, or none", async () => {
  const org = await createOrganisation(server, 'Asia/Tokyo');
  async function submittedAt(time: string) {
    const { id } = await org.completeDraft();
    await org.operator.call('submitShipment', { id });
    await server.pool.query(
      'update shipments set submitted_at = $2 where id = $1',
      [id, time],
    );
    return id;
  }
  const first = await submittedAt('2027-01-05T00:00+09:00');
  const last = await submittedAt('2027-01-05T23:59+09:00');
  await submittedAt('2027-01-06T00:00+09:00');
  const ids = await idsIn(org, { submittedOn: '2027-01-05' });
  expect(ids).toEqual([first, last].sort());

  await org.admin.call('reopenShipment', { id: last });
  expect(
    await refusalOf(org.admin.call('closeShipments', { ids })),
  ).toMatchObject({
    status: 409,
    detail: 'R1 is not submitted, so nothing was closed',
  });
  expect(await idsIn(org, { status: 'closed' })).toEqual([]);

  await org.admin.call('submitShipment', { id: last });
  await org.admin.call('closeShipment', { id: first });
  await org.admin.call('closeShipments', { ids });
  expect(await idsIn(org, { status: 'closed' })).toEqual(ids);
  const { rows } = await server.pool.query(
    `select shipment_id from history where action = 'shipment_closed' order by 1`,
  );
  expect(rows.map(row => row.shipment_id)).toEqual(ids);
});
