// No name server is asked. Loopback addresses stand in for the names whose look-ups hang, and nothing connects to them.
import dns from 'node:dns/promises';

import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { lookUpInTurn } from '../../Server/src/features/webhooks/look-up';
import { createOrganisation } from '../support/organisation';
import { startReceiver } from '../support/receiver';
import { startTestServer } from '../support/server';

const server = await startTestServer({ WEBHOOK_ALLOW: '127.0.0.1' });
afterAll(server.stop);

test('look-ups that hang hold five threads at most, and delay no other organisation', async () => {
  let giveUp;
  const hanging = new Promise((_, reject) => {
    giveUp = () => reject(new Error('No answer'));
  });
  const lookup = vi
    .spyOn(dns, 'lookup')
    .mockImplementation(async host =>
      host === 'localhost' ? [{ address: '127.0.0.1', family: 4 }] : hanging,
    );
  onTestFinished(() => lookup.mockRestore());
  const asked = () => lookup.mock.calls.map(([host]) => host);

  const hosts = [1, 2, 3, 4, 5, 6, 7, 8].map(last => `127.0.0.${last}`);
  const done = vi.fn();
  for (const host of hosts.flatMap(each => [each, each]))
    lookUpInTurn('unlucky')(host, { all: true }, done);

  const { admin } = await createOrganisation(server);
  const receiver = await startReceiver();
  const { id } = await admin.call('createWebhook', {
    url: `http://localhost:${receiver.port}/`,
    events: ['report.ready'],
  });
  await admin.call('testWebhook', { id });
  await expect.poll(() => receiver.requests).toHaveLength(1);
  expect(asked()).toEqual([...hosts.slice(0, 5), 'localhost']);

  giveUp();
  await expect.poll(() => done).toHaveBeenCalledTimes(16);
  expect(done).toHaveBeenLastCalledWith(new Error('No answer'), []);
});
