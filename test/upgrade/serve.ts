// Today's server on a fixture's data, as a process of its own. site-process.ts starts it.

import { once } from 'node:events';
import { get } from 'node:http';

import { Router } from 'express';

import { apiClient } from '../../dev/api-client';
import { readFixture } from './fixtures';
import { startUpgradedSite } from './upgraded-site';

const [format, websiteUrl] = process.argv.slice(2);
const testHasEnded = once(process, 'disconnect');

const website = Router().get('/arrivals', async (_request, response) => {
  const { items: photos } = await admin('listPhotos', {});
  const { items: shipments } = await admin('listShipments', {});
  const withPhotos = shipment => ({
    ...shipment,
    photos: photos.filter(photo => photo.shipmentId === shipment.id),
  });
  response.json({
    shipments: Object.fromEntries(
      shipments.map(shipment => [shipment.id, withPhotos(shipment)]),
    ),
    photoIds: photos.map(({ id }) => id),
    mailedTo: site.mailbox.mails.flatMap(({ to }) => to),
  });
});
if (websiteUrl)
  website.use((request, response) =>
    get(websiteUrl + request.url, reply =>
      reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    ),
  );

const site = await startUpgradedSite(format, website);
const { logins } = readFixture(format, 'site');
const { accessToken } = await apiClient(site.url)('signIn', logins.admin);
const admin = apiClient(site.url, accessToken);
if (process.connected) process.send({ url: site.url, swaps: site.swaps });

await Promise.race([testHasEnded, once(process, 'SIGINT')]);
await site.stop();
