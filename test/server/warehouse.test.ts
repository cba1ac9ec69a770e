import getPort from 'get-port';
import { afterAll, expect, test } from 'vitest';
import which from 'which';

import { addKey } from '../support/api-keys';
import { bearerOf } from '../support/http';
import { createInstallation } from '../support/installation';
import { createOrganisation } from '../support/organisation';
import { certifyPrivately } from '../support/private-ca';
import { readPdf } from '../support/read-pdf';
import { subscribe } from '../support/receiver';
import { buildServer } from '../support/server-process';

const { startServerProcess } = await buildServer();
const { settings, mailbox, remove } = await createInstallation({
  PORT: String(await getPort({ host: '127.0.0.1' })),
  WEBHOOK_ALLOW: '127.0.0.1',
});
afterAll(remove);

test('a warehouse system orders a job, and hears of a wrong seal and the report, though the server is killed and it is down itself', async () => {
  // Wherever a certificate can be made, the receiver speaks HTTPS.
  const tls = which.sync('openssl', { nothrow: true })
    ? await certifyPrivately()
    : undefined;
  const environment = { ...settings, NODE_EXTRA_CA_CERTS: tls?.caFile };
  const first = await startServerProcess(environment);
  const site = { url: first.url, mailbox };
  const org = await createOrganisation(site);
  await org.admin.call('createTemplate', {
    name: 'Loading report',
    header: '',
    columns: [org.itemId('Seal number')],
    photosPerRow: 2,
    runOnSubmit: true,
  });
  const key = await addKey(site, org);
  const warehouse = await subscribe(
    org,
    ['shipment.exception', 'report.ready'],
    tls,
  );

  const job = { jobNo: 'WH-1042', sealNo: 'SL1111' };
  const { shipment } = await key.call('putJob', job);

  // The server dies in the middle of a delivery, and then the receiver does.
  warehouse.answer = () => undefined;
  await org.upload(shipment, {
    step: 'Seal',
    tags: { 'Seal number': 'SL2222' },
  });
  await expect.poll(() => warehouse.requests).toHaveLength(1);
  await first.end('SIGKILL');
  warehouse.goDown();

  const second = await startServerProcess(environment);
  await org.upload(shipment, {
    step: 'Container doors',
    tags: { 'Container number': 'CSQU3054383' },
  });
  await org.operator.call('submitShipment', { id: shipment.id });
  await expect
    .poll(async () => (await warehouse.deliveries())[0])
    .toMatchObject({ type: 'report.ready', reason: 'unreachable' });

  // No clock is put forward and no job hurried.
  warehouse.answer = response => response.writeHead(204).end();
  await warehouse.comeUp();
  await expect
    .poll(warehouse.deliveries, { timeout: 45_000 })
    .toMatchObject([{ status: 'delivered' }, { status: 'delivered' }]);

  const ids = warehouse.requests.map(({ headers }) => headers['webhook-id']);
  expect(ids).toHaveLength(3);
  expect(ids.filter(id => id === ids[0])).toHaveLength(2);
  const [cutOff, ...arrived] = warehouse.verified();
  const heard = Object.fromEntries(arrived.map(each => [each.type, each]));
  expect(heard['shipment.exception']).toEqual(cutOff);
  expect(cutOff.data).toMatchObject({
    shipment: job,
    exceptions: [
      { type: 'mismatch', kind: 'seal', expected: 'SL1111', found: ['SL2222'] },
    ],
  });

  const { data } = heard['report.ready'];
  expect(data.shipment).toMatchObject({ ...job, status: 'submitted' });
  const pdf = await fetch(site.url + data.report.pdfUrl, {
    headers: bearerOf(key),
  });
  const { text } = await readPdf(Buffer.from(await pdf.arrayBuffer()));
  expect(text).toMatch(/SL1111.*SL2222/s);
  expect(first.output + second.output).not.toContain(warehouse.secret);
  await second.end('SIGTERM');
});
