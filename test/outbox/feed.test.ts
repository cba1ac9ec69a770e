import { afterAll, expect, onTestFinished, test } from 'vitest';

import { reloaded } from '@app/data/records/slice';
import { awaitChanges, pullChanges } from '@app/data/sync/pullChanges';

import { startTestServer } from '../support/server';
import { createPhone } from './phone';
import { inPlaceOfStandIn } from './real-server';

const server = await startTestServer();
afterAll(server.stop);
const backend = await inPlaceOfStandIn(server);
const org = backend.logins;
const { signal } = new AbortController();

test("a held request skips nothing that another tab's fresh start has undone", async () => {
  const shipment = await org.draft();
  const { dispatch, store, stop } = await createPhone(backend);
  onTestFinished(stop);
  const { cursor, loadKey } = store.getState().records;
  await org.admin.call('deleteShipment', { id: shipment.id });
  await dispatch(pullChanges());

  const held = dispatch(awaitChanges(signal));
  dispatch(reloaded({ cursor, loadKey, news: { shipments: [shipment] } }));
  const { id } = await org.draft();
  await held;
  await dispatch(pullChanges());
  expect(Object.keys(store.getState().records.shipments)).toEqual([id]);
});
