import { afterAll, expect, test } from 'vitest';

import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { call } = org.admin;

test('a photo stays deleted, whether its deletion comes before, with or after its upload', async () => {
  const shipment = await org.draft();
  const cancel = id => call('deletePhoto', { id, cancelsUpload: true });
  const [before, together, after] = [1, 2, 3].map(() => crypto.randomUUID());

  await cancel(before);
  expect((await refusalOf(org.upload(shipment, { id: before }))).code).toBe(
    'already_deleted',
  );
  await Promise.allSettled([
    org.upload(shipment, { id: together }),
    cancel(together),
  ]);
  await org.upload(shipment, { id: after });
  await cancel(after);

  expect((await call('listPhotos', { shipmentId: shipment.id })).items).toEqual(
    [],
  );
});
