// Records format-1. It runs only on the release that it records: copy it into a checkout of d2f3e09, and there run
//   npm run build && FIXTURE=/path/to/format-1 npx vitest run test/upgrade/record.test.ts

import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { chromium, expect as expectOnPage } from '@playwright/test';
import getPort from 'get-port';
import { expect, onTestFinished, test, vi } from 'vitest';

import {
  builtWebsite,
  createLogger,
  createSmtpMailer,
  startServer,
} from '@stowshot/server';

import { createHttpBackend } from '@app/data/http/createHttpBackend';
import { supersedePhoto } from '@app/features/capture/supersedePhoto';
import * as outbox from '@app/features/outbox';
import { recoverStrayPhotos } from '@app/features/outbox/recoverStrayPhotos';
import { selectEntries } from '@app/features/outbox/selectors';
import { selectPhotos } from '@app/features/records/localPhotos';
import {
  deliverSignOut,
  signOut,
  startSession,
} from '@app/features/session/actions';
import { serverChosen } from '@app/features/session/slice';
import { pullChanges } from '@app/features/sync/pullChanges';
import { connectionChanged } from '@app/features/sync/slice';
import { startSending } from '@app/features/sync/startSending';
import { openStore } from '@app/redux/openStore';
import { ProblemError } from '@stowshot/data';

import { apiClient } from '../../dev/api-client';
import { teamAt } from '../../dev/demo/accounts';
import { inCheckout } from '../../dev/environment/checkout';
import { findChromium } from '../../dev/environment/chromium';
import { drawSeal, photograph } from '../../dev/pictures';
import { goWithinApp, pickPhotos, signIn } from '../browser/support/actions';
import { button, field, row } from '../browser/support/locators';
import { captureAddress, taggingAddress } from '../browser/support/photos';
import { bearerOf } from '../support/http';
import { createInstallation } from '../support/installation';
import { createOrganisation, plainPicture } from '../support/organisation';

vi.hoisted(() => (globalThis.jest = vi));
vi.mock(
  '@dr.pogodin/react-native-fs',
  () => import('../phone/doubles/file-system'),
);
vi.mock('react-native-keychain', () => import('../phone/doubles/keychain'));
vi.mock(
  '../../App/native/specs/NativeDisk',
  () => import('../phone/doubles/disk'),
);

const FIXTURE = process.env.FIXTURE;
const CONTAINER = { 'Container number': 'CSQU3054383' };
const until = check => vi.waitUntil(check, 60_000);

let shots = 0;
const picture = () =>
  photograph(drawSeal({ sealNo: `SL${++shots}` }), {
    size: 56,
    tilt: shots - 15,
  });

let kept = 0;
async function keepFile(bytes) {
  const file = `photos/${++kept}.jpg`;
  await writeFile(`${FIXTURE}/${file}`, bytes);
  return file;
}

/** JSON with each value at that depth on one line. */
function layOut(value, depth, indent = '') {
  const flat = JSON.stringify(value);
  if (depth === 0 || typeof value !== 'object' || flat.length < 80) return flat;
  const lines = Object.entries(value).map(
    ([key, each]) =>
      `${indent}  ${Array.isArray(value) ? '' : `"${key}": `}${layOut(each, depth - 1, `${indent}  `)}`,
  );
  return `${flat[0]}\n${lines.join(',\n')}\n${indent}${flat.at(-1)}`;
}
const save = (name, value, depth) =>
  writeFile(`${FIXTURE}/${name}.json`, `${layOut(value, depth)}\n`);

function readable(text) {
  expect(JSON.stringify(JSON.parse(text))).toBe(text);
  return { json: JSON.parse(text) };
}

async function openBrowser(url, org) {
  const browser = await chromium.launch(findChromium());
  onTestFinished(() => browser.close());
  const context = await browser.newContext({
    baseURL: url,
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  let network = 'up';
  await context.route('**/api/**', async route => {
    if (network === 'losing' && route.request().method() !== 'GET') {
      await route.fetch();
      network = 'down';
    }
    await (network === 'down' ? route.abort() : route.continue());
  });
  await context.route('**/*.onnx', route => route.abort());
  const page = await context.newPage();
  page.on('dialog', dialog => dialog.accept());
  const press = name => button(page, name).click();
  const open = async ({ id }) => {
    await goWithinApp(page, `/shipments/${id}`);
    await button(page, 'More').waitFor();
  };
  const pick = async () => {
    await page.getByText('No camera found').waitFor();
    await pickPhotos(button(page, 'Gallery'), await picture());
  };
  const leaveTags = () =>
    page.waitForURL(address => !address.href.endsWith('tags'));

  return {
    setNetwork: state => (network = state),
    signIn: account =>
      page.goto('about:blank').then(() => signIn(page, account)),
    async signOut() {
      await goWithinApp(page, '/settings');
      await press('Sign out');
      await press('Sign out now');
      await button(page, 'Sign in').waitFor();
    },
    open,
    async create(reference) {
      await goWithinApp(page, '/shipments');
      await press('New shipment');
      await field(page, 'Reference').fill(reference);
      await press('Save');
      await page.waitForURL(/shipments\/[\w-]{36}$/);
      return { id: page.url().slice(-36) };
    },
    async setBooking(shipment, number) {
      await open(shipment);
      await press('Edit');
      await field(page, 'Booking number').fill(number);
      await press('Save');
      await field(page, 'Booking number').waitFor({ state: 'hidden' });
    },
    async shoot(shipment, step, tags = {}, note = '') {
      await open(shipment);
      await goWithinApp(page, captureAddress(shipment, org.stepId(step)));
      await pick();
      await page.waitForURL(/tags$/);
      const id = page.url().split('/').at(-2);
      for (const [label, value] of Object.entries(tags))
        await field(page, label).fill(value);
      if (note) {
        await page
          .getByRole('checkbox', { name: 'This photo shows damage' })
          .click();
        await field(page, 'Damage note').fill(note);
      }
      await press('Save');
      await leaveTags();
      return id;
    },
    async submit(shipment) {
      await open(shipment);
      await press('Submit');
      await press('Submit anyway');
      await button(page, 'Submit anyway').waitFor({ state: 'hidden' });
    },
    async mailLink(shipment, email) {
      await open(shipment);
      await press('More');
      await row(page, 'Send a link').click();
      await field(page, 'E-mail address').fill(email);
      await press('Send link');
      await page.getByText('Waiting to be mailed').waitFor();
    },
    async retake(photo) {
      await goWithinApp(page, taggingAddress(photo));
      await press('Retake');
      await pick();
      await page.waitForURL(address => !address.href.includes(photo.id));
      await expectOnPage(field(page, 'Damage note')).toHaveValue(/./, {
        timeout: 30_000,
      });
    },
    async move(photo, to) {
      await goWithinApp(page, taggingAddress(photo));
      await press('Move');
      await row(page.getByRole('dialog'), to.reference).click();
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
    },
    async remove(photo) {
      await goWithinApp(page, taggingAddress(photo));
      await press('Delete');
      await button(page.getByRole('dialog'), /^Delete/).click();
      await page.waitForURL(address => !address.href.includes(photo.id));
    },
    async closeAndLose(key) {
      await page.goto('/favicon.svg');
      const databases = await page.evaluate(async lost => {
        const done = request =>
          new Promise(
            resolve => (request.onsuccess = () => resolve(request.result)),
          );
        const all = {};
        for (const { name, version } of await indexedDB.databases()) {
          const database = await done(indexedDB.open(name));
          all[name] = { version, stores: {} };
          for (const storeName of database.objectStoreNames) {
            const store = () =>
              database
                .transaction(storeName, 'readwrite')
                .objectStore(storeName);
            if (store().keyPath || store().indexNames.length)
              throw new Error('Not a plain store');
            await done(store().delete(lost));
            const values = (all[name].stores[storeName] = {});
            for (const key of await done(store().getAllKeys())) {
              const value = await done(store().get(key));
              values[key] =
                value instanceof Blob
                  ? {
                      type: value.type,
                      bytes: [...new Uint8Array(await value.arrayBuffer())],
                    }
                  : value;
            }
          }
          database.close();
        }
        if (localStorage.length) throw new Error('Local storage is in use');
        return all;
      }, key);
      for (const { stores } of Object.values(databases))
        for (const values of Object.values(stores))
          for (const [key, value] of Object.entries(values))
            values[key] = value.bytes
              ? {
                  blob: await keepFile(Buffer.from(value.bytes)),
                  type: value.type,
                }
              : readable(value);
      const cookies = (await context.cookies()).map(
        ({ name, value, path, httpOnly, sameSite }) => ({
          name,
          value,
          path,
          httpOnly,
          sameSite,
        }),
      );
      await save('browser', { cookies, databases }, 5);
      return databases.stowshot.stores.entries['records/cursor'].json;
    },
    reopen: () => page.goto('/'),
  };
}

async function openPhone(url, org) {
  const disk = await import('../phone/doubles/file-system');
  const keychain = await import('../phone/doubles/keychain');
  const { photoFiles } = await import('../../App/native/photoFiles');
  const values = new Map();
  const device = {
    ...(await import('../../App/native/secrets')),
    ...(await import('../../App/native/windows')),
    photoCache: { add() {}, async clear() {} },
    // React Native's networking sends the file that an address names.
    photoFiles: {
      ...photoFiles,
      forUpload: async ({ uri }) =>
        new Blob([await readFile(fileURLToPath(uri))]),
    },
    storage: {
      getAllKeys: async () => [...values.keys()],
      getMany: async keys =>
        Object.fromEntries(keys.map(key => [key, values.get(key)])),
      setMany: async entries =>
        Object.entries(entries).forEach(entry => values.set(...entry)),
      removeMany: async keys => keys.forEach(key => values.delete(key)),
    },
  };
  let network = 'up';
  function createBackend(connection) {
    const backend = createHttpBackend(connection);
    async function call(...request) {
      const reply = network !== 'down' && (await backend.call(...request));
      if (network === 'up') return reply;
      network = 'down';
      throw new ProblemError('unreachable');
    }
    return { ...backend, call };
  }
  let store = await openStore(device, createBackend);
  let stopSending;
  onTestFinished(() => stopSending());
  const run = action => store.dispatch(action);
  async function sync() {
    run(connectionChanged(true));
    await run(pullChanges());
    await run(recoverStrayPhotos());
    stopSending = startSending(store);
  }
  async function keep(shipmentId, stepId) {
    const uri = pathToFileURL(
      await disk.writeTemporaryFile(await picture()),
    ).href;
    return run(
      outbox.keepPhoto({
        picture: { uri },
        shipmentId,
        stepId,
        origin: 'camera',
      }),
    );
  }

  return {
    setNetwork: state => run(connectionChanged((network = state) !== 'down')),
    async signIn({ email, password }) {
      run(serverChosen(url));
      await run(deliverSignOut());
      await run(startSession('signIn', { email, password }));
      await sync();
    },
    async signOut() {
      stopSending();
      run(signOut());
      await until(() => !store.getState().session.user);
    },
    open: () => run(pullChanges()),
    create: async reference => ({
      id: await run(outbox.createShipment({ reference })),
    }),
    setBooking: ({ id }, bookingNo) =>
      run(outbox.editShipment(id, { bookingNo })),
    async shoot({ id }, step, tags = {}, note = '') {
      const photoId = await keep(id, org.stepId(step));
      const edits = Object.entries(tags).map(([label, value]) => ({
        tagItemId: org.itemId(label),
        value,
        source: 'ocr',
      }));
      await run(outbox.tagPhoto(photoId, edits, edits[0]?.value));
      if (note) await run(outbox.setDamage(photoId, { note }));
      return photoId;
    },
    submit: ({ id }) => run(outbox.submitShipment(id)),
    mailLink: ({ id }, email) =>
      run(outbox.mailLink({ shipmentId: id, email, expiresInDays: 30 })),
    retake: async ({ id, shipmentId, stepId }) =>
      run(
        supersedePhoto(
          selectPhotos(store.getState()).get(id),
          await keep(shipmentId, stepId),
        ),
      ),
    move: ({ id, stepId }, to) =>
      run(outbox.movePhoto(id, { shipmentId: to.id, stepId })),
    remove: ({ id }) => run(outbox.deletePhoto(id)),
    async closeAndLose(key) {
      stopSending();
      expect(values.delete(key)).toBe(true);
      const service = 'com.stowshot.app.session';
      const documents = {};
      for (const name of await readdir(`${disk.DocumentDirectoryPath}/photos`))
        documents[`photos/${name}`] = await keepFile(
          await readFile(`${disk.DocumentDirectoryPath}/photos/${name}`),
        );
      const stowshot = Object.fromEntries(
        [...values].sort().map(([key, text]) => [key, readable(text)]),
      );
      await save(
        'phone',
        {
          keychain: {
            [service]: await keychain.getGenericPassword({ service }),
          },
          documents,
          databases: { stowshot },
        },
        3,
      );
      return stowshot['records/cursor'].json;
    },
    async reopen() {
      store = await openStore(device, createBackend);
      await sync();
    },
  };
}

const upload = async (org, shipment, step, tags = {}) =>
  org.upload(shipment, { step, tags, bytes: await picture() });

/** Leaves every kind of entry on a device, and resolves to its place in the change feed. */
async function workShift(name, device, org) {
  const draft = await org.draft({ reference: `${name} draft` });
  const other = await org.draft({ reference: `${name} other` });
  const doomed = await org.draft({ reference: `${name} deleted` });
  const blurred = await upload(org, draft, 'Container doors', CONTAINER);
  await org.operator.call('markDamage', {
    id: blurred.id,
    note: 'Left door dented',
  });
  const misplaced = await upload(org, draft, 'Loading', { Packages: '7' });
  const unwanted = await upload(org, draft, 'Paperwork');
  const stored = () => org.admin.call('getShipment', other);

  await device.signIn(org.admin);
  await device.open(other);
  device.setNetwork('down');
  const colleaguesPhotoId = await device.shoot(other, 'Empty container');
  await device.signOut();
  device.setNetwork('up');

  await device.signIn(org.operator);
  for (const shipment of [draft, other, doomed]) await device.open(shipment);
  device.setNetwork('down');
  const refusedPhotoId = await device.shoot(doomed, 'Loading');
  await org.admin.call('deleteShipment', { id: doomed.id });
  device.setNetwork('up');
  if (name === 'Browser') await device.reopen();
  await device.setBooking(other, 'BK000001');
  await until(async () => (await stored()).bookingNo === 'BK000001');
  // Two turns of the change feed, in which the device also learns of the deletion.
  await new Promise(resolve => setTimeout(resolve, 8000));
  await device.open(other);

  device.setNetwork('losing');
  await device.setBooking(other, 'BK000002');
  await until(async () => (await stored()).bookingNo === 'BK000002');
  device.setNetwork('down');
  await org.admin.call('updateShipment', {
    id: other.id,
    bookingNo: 'BK000003',
  });

  const fresh = await device.create(`${name} new`);
  await device.shoot(fresh, 'Container doors', CONTAINER);
  await device.shoot(
    fresh,
    'Seal',
    { 'Seal number': `SL900${name.length}` },
    'Seal bent',
  );
  await device.submit(fresh);
  const mailedTo = `${name.toLowerCase()}@consignee.test`;
  await device.mailLink(fresh, mailedTo);
  await device.setBooking(draft, 'BK000004');
  await device.retake(blurred);
  await device.move(misplaced, other);
  await device.remove(unwanted);
  const stray = await device.shoot(draft, 'Empty container');
  const cursor = await device.closeAndLose(`outbox/entries/${stray}`);
  return {
    name,
    device,
    cursor,
    facts: { colleaguesPhotoId, refusedPhotoId, mailedTo },
  };
}

test('record', { timeout: 900_000 }, async () => {
  await mkdir(`${FIXTURE}/photos`, { recursive: true });
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const { settings, files, mailbox, pool, remove } = await createInstallation({
    PORT: String(port),
    PUBLIC_URL: url,
  });
  const smtp = createSmtpMailer(settings);
  const mailer = { ...smtp };
  const parts = {
    settings,
    files,
    mailer,
    logger: createLogger('silent'),
    website: builtWebsite(inCheckout('App/dist')),
  };
  let server = await startServer(parts);
  onTestFinished(() => server.stop().then(remove));
  const logins = teamAt('upgrade.test');
  const org = await createOrganisation(
    { url, mailbox },
    'Europe/Amsterdam',
    logins,
  );
  const { admin, operator } = org;
  const get = async path =>
    (await fetch(url + path, { headers: bearerOf(admin) })).json();

  await admin.call('setLogo', {
    image: new Blob([await plainPicture(60, 20).png().toBuffer()]),
  });
  const template = await admin.call('createTemplate', {
    name: 'Claim',
    header: 'Demo Freight, Quay 7',
    columns: [org.itemId('Container number'), org.itemId('Seal number')],
    photosPerRow: 2,
  });
  async function submitted(reference, sealNo) {
    const shipment = await org.draft({ reference });
    const doors = await upload(org, shipment, 'Container doors', CONTAINER);
    await upload(org, shipment, 'Seal', { 'Seal number': sealNo });
    await operator.call('markDamage', {
      id: doors.id,
      note: 'Tür verbeult, 30 × 40 cm',
    });
    return operator.call('submitShipment', { id: shipment.id });
  }
  const shared = await submitted('EX-1 Busan', 'SL1001');
  const closed = await submitted('EX-2 Santos', 'SL1002');
  await admin.call('closeShipment', { id: closed.id });
  const report = await admin.call('generateReport', {
    templateId: template.id,
    shipmentId: shared.id,
  });
  const link = await operator.call('createLink', { shipmentId: shared.id });
  await admin.call('inviteUser', {
    email: 'newcomer@upgrade.test',
    role: 'operator',
  });
  const invitation = await mailbox.nextMailTo('newcomer@upgrade.test');
  const { refreshToken } = await apiClient(url)('signIn', logins.viewer);

  const renamed = await org.draft({ reference: 'EX-3' });
  const repeat = {
    method: 'PATCH',
    path: `/api/shipments/${renamed.id}`,
    key: randomUUID(),
    body: { reference: 'EX-3 Halifax' },
  };
  const first = await fetch(url + repeat.path, {
    method: repeat.method,
    body: JSON.stringify(repeat.body),
    headers: {
      ...bearerOf(admin),
      'content-type': 'application/json',
      'idempotency-key': repeat.key,
    },
  });
  expect(first.status).toBe(200);
  repeat.reply = await first.json();

  const shifts = [
    await workShift('Phone', await openPhone(url, org), org),
    await workShift('Browser', await openBrowser(url, org), org),
  ];

  // The feed waits for older transactions anywhere in the cluster.
  const { rows } = await pool.query('select pg_current_xact_id() as xid');
  await until(
    async () =>
      (
        await pool.query(
          'select where pg_snapshot_xmin(pg_current_snapshot()) > $1',
          [rows[0].xid],
        )
      ).rowCount,
  );
  const { nextCursor: cursor } = await admin.call('listChanges', {
    cursor: 'now',
  });
  await admin.call('updateShipment', {
    id: renamed.id,
    reference: 'EX-3 Montréal',
  });
  mailer.send = () => Promise.reject(new Error('The mail server is down'));
  const unmailed = await operator.call('createLink', {
    shipmentId: closed.id,
    email: 'late@consignee.test',
  });
  await until(
    async () =>
      (
        await pool.query(
          'select from graphile_worker.jobs where last_error is not null',
        )
      ).rowCount,
  );

  const replies = {};
  for (const path of [
    'orgs/current',
    'users',
    'invitations',
    'masters',
    'steps',
    'templates',
    'reports',
    'shipments',
    'photos',
    `shipments/${shared.id}/links`,
    `shipments/${closed.id}/history`,
    `shared/${link.token}`,
  ]) {
    replies[`/api/${path}`] = await get(`/api/${path}`);
    expect(replies[`/api/${path}`].code, path).toBeUndefined();
  }
  await server.stop();

  await save('replies', replies, 3);
  await save(
    'site',
    {
      recordedAt: new Date().toISOString(),
      url,
      authSecret: settings.AUTH_SECRET,
      cursors: [cursor, ...shifts.map(shift => shift.cursor)],
      logins,
      refreshToken,
      inviteCode: invitation.code,
      linkToken: link.token,
      reportUrl: report.pdfUrl,
      unmailedLink: { email: unmailed.email, url: unmailed.url },
      feed: { cursor, unseenShipmentId: renamed.id },
      repeat,
    },
    2,
  );
  const dump = execFileSync('pg_dump', [
    '--no-owner',
    '--no-privileges',
    '--no-comments',
    '--column-inserts',
    '--rows-per-insert=1000',
    settings.DATABASE_URL,
  ]);
  await writeFile(
    `${FIXTURE}/database.sql`,
    `${String(dump)
      .replace(/^(--|\\(un)?restrict).*\n/gm, '')
      .replace(/\n{3,}/g, '\n\n')
      .trim()}\n`,
  );
  await cp(`${settings.MEDIA_DIR}/${org.id}`, `${FIXTURE}/media/${org.id}`, {
    recursive: true,
  });

  // What this release itself makes of each outbox is what later ones must make of it.
  mailer.send = smtp.send;
  server = await startServer(parts);
  for (const { name, device, facts } of shifts) {
    device.setNetwork('up');
    await device.reopen();
    await mailbox.nextMailTo(facts.mailedTo);
    await new Promise(resolve => setTimeout(resolve, 8000));
    const shipments = {};
    for (const { id, reference, status, containerNo, bookingNo, sealNo } of (
      await admin.call('listShipments', { q: name })
    ).items) {
      const photos = (
        await admin.call('listPhotos', { shipmentId: id })
      ).items.map(
        ({
          id,
          stepId,
          sha256,
          origin,
          takenBy,
          takenAt,
          damage,
          ocrText,
          tags,
        }) => ({
          id,
          stepId,
          sha256,
          origin,
          takenBy,
          takenAt,
          damage,
          ocrText,
          tags: tags.map(({ tagItemId, value, source }) => ({
            tagItemId,
            value,
            source,
          })),
        }),
      );
      shipments[id] = {
        reference,
        status,
        containerNo,
        bookingNo,
        sealNo,
        photos,
      };
    }
    await save(`${name.toLowerCase()}-sent`, { ...facts, shipments }, 4);
  }
});
