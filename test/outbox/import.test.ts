import { afterAll, expect, onTestFinished, test } from 'vitest';

import { pullChanges } from '@app/data/sync/pullChanges';

import { startTestServer } from '../support/server';
import { createPhone } from './phone';
import { inPlaceOfStandIn } from './real-server';

const server = await startTestServer();
afterAll(server.stop);

test.each([
  { bookings: 600, feedRequests: 4 },
  // One is refused, and one starts afresh.
  { bookings: 4100, feedRequests: 2 },
])(
  "an import of $bookings bookings leaves a colleague's half-done draft on every device",
  async ({ bookings, feedRequests }) => {
    const backend = await inPlaceOfStandIn(server);
    const org = backend.logins;
    const earlier = await createPhone(backend);
    onTestFinished(earlier.stop);
    const photo = await org.upload(await org.draft());
    const rows = Array.from({ length: bookings }, (_, row) => `B-${row}`);
    await org.admin.call('importShipments', {
      csv: ['Reference', ...rows].join('\n'),
    });

    const calls = earlier.spyOnCalls();
    await earlier.dispatch(pullChanges());
    const fresh = await createPhone(backend, 'viewer');
    onTestFinished(fresh.stop);

    for (const { store } of [earlier, fresh]) {
      const { shipments, photos } = store.getState().records;
      expect(shipments[photo.shipmentId]).toMatchObject({ photoCount: 1 });
      expect(Object.keys(photos)).toEqual([photo.id]);
    }
    expect(
      calls.mock.calls.filter(([name]) => name === 'listChanges'),
    ).toHaveLength(feedRequests);
  },
);
