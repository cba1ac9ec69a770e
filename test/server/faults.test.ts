import { hash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { utimes } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';

import fc from 'fast-check';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { endpoints, isRetryable } from '@stowshot/data';

import { apiClient, toRequest } from '../../dev/api-client';
import { createPhone, sha256 } from '../outbox/phone';
import { inPlaceOfStandIn } from '../outbox/real-server';
import { layCable } from '../support/cable';
import { bearerOf, send } from '../support/http';
import { createInstallation, onObjectStore } from '../support/installation';
import {
  createOrganisation,
  plainPicture,
  refusalOf,
} from '../support/organisation';
import { buildServer } from '../support/server-process';

const { startServerProcess } = await buildServer();
const { settings, mailbox, pool, storedFiles, remove } =
  await createInstallation();
afterAll(remove);
const database = await layCable(settings.DATABASE_URL, 5432);
const mail = await layCable(settings.SMTP_URL, 25);
const store = onObjectStore && (await layCable(settings.S3_URL, 80));
const start = () =>
  startServerProcess({
    ...settings,
    DATABASE_URL: database.url,
    SMTP_URL: mail.url,
    S3_URL: store ? store.url : '',
    LOG_LEVEL: 'debug',
  });

let server = await start();
const org = await createOrganisation({ url: server.url, mailbox });
const session = await apiClient(server.url)('signIn', org.admin);
const bearer = bearerOf(session);
const call = (name, input, { url } = server) =>
  apiClient(url, session.accessToken)(name, input);
const draft = () => call('createShipment', { reference: 'R1' });
const jpeg = await plainPicture().jpeg().toBuffer();

function takePhoto(shipment: { id: string }) {
  const id = randomUUID();
  const bytes = Buffer.concat([jpeg, Buffer.from(id)], 100_000);
  return {
    id,
    shipmentId: shipment.id,
    stepId: org.stepId('Loading'),
    takenAt: new Date().toISOString(),
    sha256: hash('sha256', bytes),
    image: new Blob([bytes]),
  };
}

async function hashOfOriginal({ id }: { id: string }, as = bearer) {
  const response = await send(server, 'getPhotoOriginal', { id }, as);
  return hash('sha256', Buffer.from(await response.arrayBuffer()));
}

const countJobs = async (condition = 'true') =>
  (await pool.query(`select from graphile_worker.jobs where ${condition}`))
    .rowCount;

/** Catches the server with an upload between its file and its record, and with every worker inside a job. */
async function holdUp(photo: ReturnType<typeof takePhoto>) {
  const holder = await pool.connect();
  await holder.query(`begin; lock table idempotency_keys in share mode`);
  await pool.query(
    `select graphile_worker.add_job('tidyUp', priority => -1) from generate_series(1, 4)`,
  );
  await vi.waitUntil(
    () => countJobs(`task_identifier = 'tidyUp' and locked_at is not null`),
    30_000,
  );
  await holder.query('select from shipments where id = $1 for update', [
    photo.shipmentId,
  ]);
  void call('uploadPhoto', photo).catch(() => undefined);
  await expect.poll(() => storedFiles(photo.id)).toHaveLength(1);
  return () => holder.release(true);
}

/** Ages whatever a fault left behind, and runs the jobs that the clock would. */
async function letADayPass() {
  const day = `interval '25 hours'`;
  await pool.query(`
    update new_files set noted_at = noted_at - ${day};
    update graphile_worker._private_jobs set locked_at = locked_at - ${day}, run_at = now();
    select graphile_worker.add_job('freeAbandonedJobs')`);
  await expect.poll(() => countJobs()).toBe(0);
  for (const path of await storedFiles('staging/'))
    await utimes(join(settings.MEDIA_DIR, path), 0, 0);
  await pool.query(`select graphile_worker.add_job('tidyUp')`);
  await expect.poll(() => countJobs()).toBe(0);
}

/** Three operators keep photographing, and send each photo until it is acknowledged, as the app does. */
function startShift(shipment: { id: string }) {
  const acknowledged = [];
  const failures = new Set<string>();
  let isOver = false;
  const operators = [1, 2, 3].map(async () => {
    while (!isOver) {
      const photo = takePhoto(shipment);
      const attempt = () =>
        call('uploadPhoto', photo).catch(error => {
          failures.add(error.problem?.code ?? 'unreachable');
        });
      await vi.waitUntil(attempt, { timeout: 50_000, interval: 200 });
      acknowledged.push(photo);
    }
  });
  return {
    failures,
    async end() {
      isOver = true;
      await Promise.all(operators);
      return acknowledged;
    },
  };
}

const FAULTS = [
  {
    fault: 'the server is killed',
    strike: () => server.end('SIGKILL'),
    mend: async () => (server = await start()),
    told: 'unreachable',
  },
  {
    fault: 'PostgreSQL is cut off',
    strike: database.cut,
    mend: database.mend,
    told: 'unavailable',
  },
  store && {
    fault: 'the object store is cut off',
    strike: store.cut,
    mend: store.mend,
    told: 'unavailable',
  },
].filter(Boolean);

test.each(FAULTS)(
  '$fault during uploads and a delete: each photo is there once, and no other file stays',
  async ({ strike, mend, told }) => {
    const [loading, held, doomed] = await Promise.all([1, 2, 3].map(draft));
    await call('uploadPhoto', takePhoto(doomed));
    const caught = takePhoto(held);
    const letGo = await holdUp(caught);
    const shift = startShift(loading);
    const first = takePhoto(loading);
    await call('uploadPhoto', first);
    await call('deleteShipment', doomed);

    await strike();
    letGo();
    await expect.poll(() => shift.failures.size).toBeGreaterThan(0);
    await expect(call('checkHealth', {})).rejects.toThrow();
    const ending = shift.end();
    await mend();
    const sent = [first, caught, ...(await ending)];
    await call('uploadPhoto', caught);
    expect([...shift.failures]).toEqual([told]);

    await letADayPass();
    const { items } = await call('listPhotos', { limit: 200 });
    expect(
      items.filter(({ shipmentId }) =>
        [loading.id, held.id].includes(shipmentId),
      ),
    ).toHaveLength(sent.length);
    for (const photo of sent)
      expect(await hashOfOriginal(photo)).toBe(photo.sha256);
    const stems = items.map(photo => photo.storagePath.replace(/jpg$/, ''));
    const isStray = path => !stems.some(stem => path.startsWith(stem));
    expect((await storedFiles('')).filter(isStray)).toEqual([]);
  },
);

test('while the mail server is down, people are told so, and trying again works', async () => {
  const { email } = org.viewer;
  const invitation = { email: 'new@faults.test', role: 'viewer' };
  mail.cut();
  // More often than the rate limit allows.
  for (let attempt = 0; attempt < 6; attempt++) {
    const refusal = await refusalOf(call('requestReset', { email }));
    expect(refusal.detail).toMatch(/^Mail cannot be sent just now/);
    expect(isRetryable(refusal)).toBe(true);
    expect(await refusalOf(call('signUp', invitation))).toEqual(refusal);
    expect(await refusalOf(call('inviteUser', invitation))).toEqual(refusal);
  }
  expect((await call('listInvitations', {})).items).toEqual([]);

  mail.mend();
  await call('requestReset', { email });
  expect((await mailbox.nextMailTo(email)).subject).toContain('Reset');
});

test('the most talkative log holds no password, key, token or code', async () => {
  const { email, password } = org.viewer;
  await call('requestReset', { email });
  const { code } = await mailbox.nextMailTo(email);
  const linkToken = randomUUID();
  for (const path of [
    `/reset/confirm?code=${code}`,
    `/reset/confirm%3Fcode%3D${code}`,
    `/shared/${linkToken}`,
    `/api/shared/${linkToken}%`,
    `/API/Shared//${linkToken}/photos`,
  ])
    await fetch(server.url + path, { headers: { referer: server.url + path } });
  const { refreshToken } = await call('confirmReset', { code, password });

  database.cut();
  await refusalOf(call('signIn', { email, password }));
  await refusalOf(call('refresh', { refreshToken }));
  database.mend();

  await expect.poll(() => server.output).toContain('/api/auth/refresh');
  for (const secret of [
    password,
    code,
    linkToken,
    refreshToken,
    session.accessToken,
    settings.AUTH_SECRET,
    settings.S3_SECRET_KEY,
    database.url,
  ].filter(Boolean))
    expect(server.output).not.toContain(secret);
});

test('two servers behave as one, and one that is stopped first finishes its upload', async () => {
  const second = await start();
  const both = [server, second];

  const guess = { email: 'guessed@two.test', password: 'a wrong guess' };
  const guesses = await Promise.all(
    Array.from({ length: 14 }, (_, n) => send(both[n % 2], 'signIn', guess)),
  );
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(4);

  const invited = [0, 1, 2, 3].map(n => `viewer${n}@two.test`);
  const mailsBefore = mailbox.mails.length;
  await Promise.all(
    invited.map((email, n) =>
      call('inviteUser', { email, role: 'viewer' }, both[n % 2]),
    ),
  );
  await expect
    .poll(() => countJobs(`task_identifier = 'mailInvitation'`))
    .toBe(0);
  const recipients = mailbox.mails.slice(mailsBefore).flatMap(({ to }) => to);
  expect(recipients.sort()).toEqual(invited);

  const shipment = await draft();
  const twin = takePhoto(shipment);
  const [one, other] = await Promise.all(
    both.map(each => call('uploadPhoto', twin, each)),
  );
  expect(one).toEqual(other);

  const last = takePhoto(shipment);
  const form = toRequest(second.url, endpoints.uploadPhoto, last);
  const headers = { ...Object.fromEntries(form.headers), ...bearer };
  const slow = request(form.url, {
    method: 'POST',
    headers: { ...headers, expect: '100-continue' },
  });
  await once(slow, 'continue');
  const exitCode = second.end('SIGTERM');
  await expect.poll(() => second.output).toContain('Finishing the work');
  slow.end(Buffer.from(await form.arrayBuffer()));
  const [response] = await once(slow, 'response');
  expect([response.resume().statusCode, await exitCode]).toEqual([201, 0]);

  expect(await hashOfOriginal(last)).toBe(last.sha256);
  expect((await call('getShipment', { id: shipment.id })).photoCount).toBe(2);
});

test("the app's photos arrive whole, though connections are cut at random bytes and two servers are killed between pieces", async () => {
  const doomed = await Promise.all([start(), start()]);
  const link = await layCable(doomed[0].url, 80);
  const real = await inPlaceOfStandIn({
    url: new URL(link.url).origin,
    mailbox,
  });
  const office = bearerOf(real.logins.admin);
  const { id: shipmentId } = await real.logins.draft();
  const pictures = [1, 2, 3].map(() => randomUUID().repeat(25_000));
  /** How much the servers have said that they hold of each photo. */
  const received = new Map<string, number>();
  let resent = 0;

  function createBackend(connection) {
    const backend = real.createBackend(connection);
    async function call(name, input, options) {
      if (name !== 'uploadPiece') return backend.call(name, input, options);
      const { id, offset, image, sizeBytes } = input;
      if (offset < received.get(id) && image.size > 1) resent += 1;
      const reply = await backend.call(name, input, options);
      // Half-way through the first photo, and again through the second.
      if (
        reply.received > sizeBytes / 2 &&
        doomed.length + received.size === 3 &&
        doomed.length > 0
      ) {
        const victim = doomed.shift();
        link.leadTo((doomed[0] ?? server).url);
        await victim.end('SIGKILL');
      }
      received.set(id, Math.max(received.get(id) ?? 0, reply.received));
      return reply;
    }
    return { ...backend, call };
  }
  const phone = await createPhone({ ...real, createBackend });
  onTestFinished(phone.stop);

  link.fray(fc.sample(fc.noBias(fc.integer({ min: 1, max: 300_000 })), 1000));
  const ids = [];
  for (const picture of pictures)
    ids.push(await phone.capture(shipmentId, picture));
  while (phone.entries().length > phone.refusals().length)
    await phone.reconnect();

  expect([phone.entries(), doomed, resent]).toEqual([[], [], 0]);
  for (const [index, id] of ids.entries())
    expect(await hashOfOriginal({ id }, office)).toBe(sha256(pictures[index]));
  expect((await pool.query('select from uploads')).rowCount).toBe(0);
});
