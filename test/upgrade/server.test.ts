import { createHash } from 'node:crypto';

import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { endpoints } from '@stowshot/data';

import { apiClient } from '../../dev/api-client';
import { bearerOf } from '../support/http';
import { readPdf } from '../support/read-pdf';
import { buildServer } from '../support/server-process';
import { FORMATS, readFixture } from './fixtures';
import { startUpgradedSite } from './upgraded-site';

const { runProgram } = await buildServer();

/** Expiry dates move on with the calendar, and each look at a link counts as a view. */
const MOVING_FIELDS = ['expiresAt', 'viewCount', 'lastViewedAt'];

const withoutMovingFields = (reply: object) =>
  JSON.parse(JSON.stringify(reply), (key, value) =>
    MOVING_FIELDS.includes(key) ? undefined : value,
  );

describe.each(FORMATS)('after an upgrade from %s', format => {
  let site, recorded, anyone, admin, session;

  beforeAll(async () => {
    site = await startUpgradedSite(format);
    recorded = readFixture(format, 'site', site.swaps);
    anyone = apiClient(site.url);
    session = await anyone('signIn', recorded.logins.admin);
    admin = apiClient(site.url, session.accessToken);
  });
  afterAll(() => site.stop());

  async function download(path: string, headers = {}) {
    const response = await fetch(site.url + path, { headers });
    expect(response.status, path).toBe(200);
    return Buffer.from(await response.arrayBuffer());
  }
  const asAdmin = (path: string) => download(path, bearerOf(session));

  test('a program gets every reply that it got before', async () => {
    const replies = readFixture(format, 'replies', site.swaps);
    for (const [path, reply] of Object.entries(replies))
      expect(JSON.parse(await asAdmin(path)), path).toMatchObject(
        withoutMovingFields(reply),
      );
  });

  test('every password and a sign-in still work', async () => {
    for (const [role, login] of Object.entries(recorded.logins))
      expect((await anyone('signIn', login)).user).toMatchObject({ role });
    const { refreshToken } = recorded;
    expect((await anyone('refresh', { refreshToken })).user.email).toBe(
      recorded.logins.viewer.email,
    );
  });

  test('every original has its hash, and no file is missing or stray', async () => {
    const { items } = readFixture(format, 'replies')['/api/photos'];
    for (const { originalUrl, thumbUrl, sha256 } of items) {
      const original = await asAdmin(originalUrl);
      expect(createHash('sha256').update(original).digest('hex')).toBe(sha256);
      await sharp(await asAdmin(thumbUrl)).stats();
    }
    expect(await runProgram('verify', site.settings)).toMatchObject({
      code: 0,
      stdout: '',
    });
  });

  test('the old report opens, and a new one shows the same evidence', async () => {
    const [old] = (await admin('listReports', {})).items;
    const { templateId, shipmentId } = old;
    const fresh = await admin('generateReport', { templateId, shipmentId });
    const { sealNo } = await admin('getShipment', { id: shipmentId });
    const { items } = await admin('listPhotos', { shipmentId });
    for (const path of [recorded.reportUrl, fresh.pdfUrl]) {
      const { text } = await readPdf(await asAdmin(path));
      expect(text).toContain(sealNo);
      expect(text).toContain(items.find(({ damage }) => damage).damage.note);
    }
  });

  test('a link shows its photos, logo and report to a visitor', async () => {
    const { organisation, photos, report } = await anyone('getShared', {
      token: recorded.linkToken,
    });
    for (const path of [organisation.logoUrl, photos[0].previewUrl])
      await sharp(await download(path)).stats();
    const { pages } = await readPdf(await download(report.pdfUrl));
    expect(pages).toHaveLength(report.pageCount);
  });

  test('a mail that was waiting goes out', async () => {
    const { email, url } = recorded.unmailedLink;
    expect((await site.mailbox.nextMailTo(email)).text).toContain(url);
  });

  test("a request that is sent again gets its first reply, in today's shape, and changes nothing", async () => {
    const { method, path, key, body, reply } = recorded.repeat;
    const before = await asAdmin(path);
    const response = await fetch(site.url + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        ...bearerOf(session),
        'content-type': 'application/json',
        'idempotency-key': key,
      },
    });
    const repeated = await response.json();
    expect(repeated).toMatchObject(reply);
    expect(() => endpoints.updateShipment.reply.parse(repeated)).not.toThrow();
    expect(await asAdmin(path)).toEqual(before);
  });

  test('the change feed goes on from an old cursor', async () => {
    const { cursor, unseenShipmentId } = recorded.feed;
    const { id } = await admin('createShipment', { reference: 'Afterwards' });
    await expect
      .poll(() => admin('listChanges', { cursor }))
      .toMatchObject({ shipments: [{ id: unseenShipmentId }, { id }] });
  });

  test('an invitation can still be accepted', async () => {
    const { user } = await anyone('confirmSignUp', {
      code: recorded.inviteCode,
      displayName: 'Newcomer',
      password: 'long enough',
    });
    expect(user).toMatchObject({ orgId: session.user.orgId, role: 'operator' });
  });
});
