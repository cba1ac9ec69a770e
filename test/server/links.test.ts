import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { ProblemError } from '@stowshot/data';
import { startServer } from '@stowshot/server';

import { apiClient } from '../../dev/api-client';
import { bearerOf, send } from '../support/http';
import {
  createOrganisation,
  plainPicture,
  refusalOf,
} from '../support/organisation';
import { readPdf } from '../support/read-pdf';
import { startTestServer } from '../support/server';

let mailIsDown = false;
const server = await startTestServer({}, ({ mailer }) => ({
  mailer: {
    ...mailer,
    check: () =>
      mailIsDown
        ? Promise.reject(new ProblemError('mail_unavailable'))
        : mailer.check(),
  },
}));
afterAll(server.stop);
beforeEach(() => server.pool.query('delete from rate_limits'));
const org = await createOrganisation(server);
const { admin, operator } = org;
const visitor = apiClient(server.url);

const linkTo = (shipment, fields = {}) =>
  operator.call('createLink', { shipmentId: shipment.id, ...fields });
const linksOf = async shipment =>
  (await admin.call('listLinks', { shipmentId: shipment.id })).items;
const open = ({ token }) => visitor('getShared', { token });
const get = (path, options = {}) => fetch(server.url + path, options);
const daysOf = ({ createdAt, expiresAt }) =>
  (Date.parse(expiresAt) - Date.parse(createdAt)) / 86_400_000;

async function report(shipment, header) {
  const { id: templateId } = await admin.call('createTemplate', {
    name: 'For our eyes only',
    header,
    columns: [org.itemId('Packages')],
    photosPerRow: 2,
  });
  await operator.call('generateReport', {
    templateId,
    shipmentId: shipment.id,
  });
}

test('a link to a closed shipment shows its photos, tags, damage and latest report, and nothing else', async () => {
  const shipment = await org.completeDraft();
  const dented = await org.upload(shipment, {
    tags: { Packages: '12' },
    ocrText: 'Unreviewed text',
    bytes: await plainPicture()
      .withExif({
        IFD0: { Artist: 'Camera owner' },
        IFD3: { GPSLatitudeRef: 'N' },
      })
      .jpeg()
      .toBuffer(),
  });
  await operator.call('markDamage', { id: dented.id, note: 'Wet carton' });
  await operator.call('submitShipment', { id: shipment.id });
  await admin.call('closeShipment', { id: shipment.id });
  await report(shipment, 'Earlier edition');
  await report(shipment, 'Latest edition');

  const link = await linkTo(shipment);
  expect(link.url).toBe(`http://stowshot.test/shared/${link.token}`);
  expect(daysOf(link)).toBe(30);

  const shared = await open(link);
  expect(shared.shipment).toMatchObject({
    reference: 'R1',
    status: 'closed',
    damageCount: 1,
  });
  expect(shared.photos).toMatchObject([
    { tags: [{ label: 'Container number', value: 'CSQU3054383' }] },
    {
      damage: { note: 'Wet carton' },
      tags: [{ label: 'Packages', value: '12' }],
    },
    { tags: [{ label: 'Seal number', value: 'SL1234' }] },
  ]);
  for (const secret of [
    '@',
    org.id,
    operator.id,
    operator.displayName,
    'original',
    'Unreviewed',
    'our eyes',
  ])
    expect(JSON.stringify(shared)).not.toContain(secret);

  const { thumbUrl, mediumUrl, previewUrl } = shared.photos[1];
  for (const url of [thumbUrl, mediumUrl, previewUrl]) {
    const copy = await sharp(await (await get(url)).arrayBuffer()).metadata();
    expect([copy.format, copy.exif, copy.xmp]).toEqual([
      'jpeg',
      undefined,
      undefined,
    ]);
  }
  const pdf = await readPdf(
    await (await get(shared.report.pdfUrl)).arrayBuffer(),
  );
  expect(pdf.text).toContain('Latest edition');

  const neighbour = await org.upload(await org.draft());
  const signedIn = { headers: bearerOf(admin) };
  for (const url of [
    thumbUrl.replace(/thumb$/, 'original'),
    thumbUrl.replace(dented.id, neighbour.id),
  ])
    expect((await get(url, signedIn)).status).toBe(404);
  const asBearer = { headers: { authorization: `Bearer ${link.token}` } };
  expect((await get(dented.originalUrl, asBearer)).status).toBe(401);

  await get(`/api/shared/${link.token}`, { method: 'HEAD' });
  expect(await linksOf(shipment)).toEqual([
    { ...link, viewCount: 1, lastViewedAt: expect.any(String) },
  ]);
});

test.each([
  ['is revoked', link => operator.call('revokeLink', { id: link.id })],
  [
    'expires',
    link =>
      server.pool.query(
        `update links set expires_at = now() - interval '1 second' where id = $1`,
        [link.id],
      ),
  ],
  [
    'loses its shipment',
    link => operator.call('deleteShipment', { id: link.shipmentId }),
  ],
])(
  'a link that %s ends at once, and no cache has kept its files',
  async (_, end) => {
    const shipment = await org.completeDraft();
    await report(shipment, '');
    await admin.call('setLogo', {
      image: new Blob([await plainPicture().png().toBuffer()]),
    });
    const link = await linkTo(shipment);
    const shared = await open(link);
    const { thumbUrl, mediumUrl, previewUrl } = shared.photos[0];
    const urls = [
      `/api/shared/${link.token}`,
      thumbUrl,
      mediumUrl,
      previewUrl,
      shared.report.pdfUrl,
      shared.organisation.logoUrl,
    ];

    for (const url of urls) {
      const { status, headers } = await get(url);
      expect({ status, ...Object.fromEntries(headers) }).toMatchObject({
        status: 200,
        'cache-control': 'no-store',
        'referrer-policy': 'no-referrer',
        'x-robots-tag': expect.stringContaining('noindex'),
      });
    }
    await end(link);
    for (const url of urls)
      expect(await (await get(url)).json()).toMatchObject({
        status: 404,
        code: 'link_ended',
      });
  },
);

test('a link is mailed once however often it is asked for, and a repeat never revives it', async () => {
  const shipment = await org.draft({ reference: '<b>R7</b>' });
  const order = {
    id: randomUUID(),
    email: ' Claims@Customer.test ',
    expiresInDays: 7,
  };
  mailIsDown = true;
  expect((await refusalOf(linkTo(shipment, order))).code).toBe(
    'mail_unavailable',
  );
  const copied = await linkTo(shipment, { email: '' });
  mailIsDown = false;

  const [link, twin] = await Promise.all([
    linkTo(shipment, order),
    linkTo(shipment, order),
  ]);
  expect(twin.url).toBe(link.url);
  expect(daysOf(link)).toBe(7);
  const mail = await server.mailbox.nextMailTo('claims@customer.test');
  expect(mail.subject).toContain('<b>R7</b>');
  expect(mail.html).not.toContain('<b>');
  expect(mail.text).toContain(link.url);
  expect((await refusalOf(linkTo(await org.draft(), order))).code).toBe(
    'id_taken',
  );

  await admin.call('revokeLink', { id: link.id });
  expect((await refusalOf(linkTo(shipment, order))).code).toBe(
    'already_deleted',
  );
  expect((await open(copied)).report).toBeNull();
  const history = await admin.call('listHistory', { id: shipment.id });
  expect(history.items.map(({ action }) => action)).toEqual([
    'link_revoked',
    'link_created',
    'link_created',
    'shipment_created',
  ]);
  expect(
    server.mailbox.mails.filter(({ to }) => to.includes(link.email)),
  ).toHaveLength(1);
});

test.each([
  { expiresInDays: 0 },
  { expiresInDays: 366 },
  { email: 'nobody' },
  { message: 5 },
])('a link with %j is refused beside that field', async fields => {
  const refusal = await refusalOf(linkTo(await org.draft(), fields));
  expect(Object.keys(refusal.fields)).toEqual(Object.keys(fields));
});

test('neither the log nor the database holds a token, and another secret makes other tokens', async () => {
  const shipmentId = (await org.draft()).id;
  const response = await send(
    server,
    'createLink',
    { shipmentId, email: 'desk@customer.test' },
    { ...bearerOf(operator), 'idempotency-key': 'once' },
  );
  const link = await response.json();
  await open(link);
  await get(`/shared/${link.token}`);

  const { rows } = await server.pool.query(
    `select schema_to_xml('public', false, false, '')`,
  );
  expect(JSON.stringify(rows)).toContain(link.id);
  expect(JSON.stringify([rows, server.log])).not.toContain(
    link.token.slice(-16),
  );

  const copy = await startServer({
    ...server.parts,
    settings: { ...server.settings, AUTH_SECRET: 'another secret'.repeat(3) },
  });
  const listed = await send(
    copy,
    'listLinks',
    { shipmentId },
    bearerOf(await apiClient(copy.url)('signIn', admin)),
  );
  const [forged] = (await listed.json()).items;
  await copy.stop();
  expect((await refusalOf(open(forged))).code).toBe('link_unknown');
});

test('wrong tokens are soon refused as too many, while real links are never counted or held up', async () => {
  const shipment = await org.completeDraft();
  const [live, revoked] = [await linkTo(shipment), await linkTo(shipment)];
  await admin.call('revokeLink', { id: revoked.id });
  const statuses = token =>
    Promise.all(
      Array.from(
        { length: 40 },
        async () =>
          (
            await send(server, 'getSharedThumb', {
              token,
              id: shipment.doors.id,
            })
          ).status,
      ),
    );

  expect(await statuses(revoked.token)).toEqual(Array(40).fill(404));
  const guess = live.token.slice(0, 22) + revoked.token.slice(22);
  expect((await statuses(guess)).sort()).toEqual([
    ...Array(30).fill(404),
    ...Array(10).fill(429),
  ]);
  expect(await statuses(live.token)).toEqual(Array(40).fill(200));
});
