import { sumBy } from 'es-toolkit';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';

import { ProblemError } from '@stowshot/data';

import { callBackend } from '@app/data/callBackend';
import { sendPieces } from '@app/data/operations/sendPieces';
import { aheadOfQueue } from '@app/data/sync/aheadOfQueue';
import { openUplink } from '@app/data/sync/openUplink';
import { quickerReplySeen } from '@app/data/sync/slice';

import { startTestServer } from '../support/server';
import { createShipment, deletePhoto, movePhoto } from './acts';
import { createOffice, createPhone, sha256 } from './phone';
import { inPlaceOfStandIn } from './real-server';

const server = await startTestServer();
afterAll(server.stop);
const real = await inPlaceOfStandIn(server);
const { admin } = real.logins;
const SIZE = 1_000_000;
const LARGE = '0123456789.'.repeat(SIZE / 11);

/** `link` decides what becomes of each request that carries a part of a photo. */
let phone, shipmentId, requests, link;
beforeEach(async () => {
  requests = [];
  link = pass => pass();
  phone = await createPhone({
    ...real,
    createBackend(connection) {
      const backend = real.createBackend(connection);
      async function call(name, input, options) {
        const pass = () => backend.call(name, input, options);
        if (!input.image) return pass();
        requests.push({ name, bytes: input.image.size, ...options });
        return link(pass, requests.at(-1));
      }
      return { ...backend, call };
    },
  });
  // However busy this machine is, the link starts as a quick one.
  phone.dispatch(quickerReplySeen(1));
  shipmentId = await phone.dispatch(createShipment({ reference: 'R1' }));
  await phone.settle();
});
afterEach(() => {
  phone.stop();
  vi.useRealTimers();
});

const refuse = code => Promise.reject(new ProblemError(code));
const cut = () => refuse('unreachable');
const crawl = ({ signal }) =>
  new Promise(resolve => signal.addEventListener('abort', resolve)).then(cut);
/** A whole photo never gets through. */
const weakly =
  (then = pass => pass()) =>
  (pass, request) =>
    request.bytes > SIZE ? cut() : then(pass, request);
const bytesSent = () => sumBy(requests, ({ bytes }) => bytes);
const stopTime = () =>
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });

async function expectDelivered() {
  await phone.settle();
  const { items } = await admin.call('listPhotos', { shipmentId });
  expect(items[0]?.sha256).toBe(sha256(LARGE));
  expect([phone.entries(), phone.disk.files.size]).toEqual([[], 0]);
}

test('a photo goes in one request on a quick link, in pieces once that crawls, and in one again afterwards', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval', 'Date'] });
  async function expectOneRequest() {
    requests = [];
    link = pass => pass();
    await phone.capture(shipmentId, LARGE);
    await expectDelivered();
    expect(requests).toMatchObject([{ name: 'uploadPhoto' }]);
  }
  await expectOneRequest();

  link = (pass, request) => (request.signal ? crawl(request) : pass());
  await phone.capture(shipmentId, LARGE);
  while (requests.length < 2) await new Promise(setImmediate);
  vi.advanceTimersByTime(4000);
  await expectDelivered();
  expect(requests[2].name).toBe('uploadPiece');

  await expectOneRequest();
});

test('cuts after headway are no failure, and neither is a lost receipt', async () => {
  let receipts = 0;
  link = weakly((pass, { name }) => {
    if (name === 'uploadPhoto') return receipts++ ? pass() : pass().then(cut);
    const { attempts } = phone.store.getState().sync;
    const hasHeadway = Object.values(attempts)[0].progress > 0;
    return hasHeadway && requests.length % 3 === 0 ? cut() : pass();
  });
  await phone.capture(shipmentId, LARGE);

  await expectDelivered();
  expect(phone.store.getState().sync.inDoubt).toBe(false);
});

test('after a restart, only the rest is sent', async () => {
  link = weakly(pass => (bytesSent() > 1.9 * SIZE ? cut() : pass()));
  await phone.capture(shipmentId, LARGE);
  await phone.settle();
  expect(phone.entries()).toHaveLength(1);

  requests = [];
  link = weakly();
  await phone.restart();
  await expectDelivered();
  expect(bytesSent()).toBeLessThan(0.7 * SIZE);
});

test.each([
  ['swept', 'delete from uploads'],
  ['spoiled', 'update upload_pieces set bytes = set_byte(bytes, 0, 0)'],
])('a photo whose pieces are %s goes again by itself', async (_, loss) => {
  link = weakly(async (pass, { name }) => {
    if (name === 'uploadPhoto') await server.pool.query(loss);
    return pass();
  });
  await phone.capture(shipmentId, LARGE);
  await phone.settle();
  expect([phone.entries().length, phone.refusals()]).toEqual([1, []]);

  link = weakly();
  await phone.reconnect();
  await expectDelivered();
});

test('a server that takes no pieces gets the photo whole', async () => {
  link = (pass, { name }) => {
    if (name === 'uploadPiece') return refuse('not_found');
    return requests.length === 1 ? cut() : pass();
  };
  await phone.capture(shipmentId, LARGE);
  await expectDelivered();
});

test('a photo whose shipment was deleted needs attention after a piece or two', async () => {
  await admin.call('deleteShipment', { id: shipmentId });
  link = weakly();
  await phone.capture(shipmentId, LARGE);
  await phone.settle();

  expect(phone.entries()).toMatchObject([{ refusal: { code: 'not_found' } }]);
  expect(bytesSent()).toBeLessThan(1.3 * SIZE);
});

test('a photo that is deleted between two pieces goes no further', async () => {
  link = weakly(async pass => {
    if (requests.length === 2) await phone.dispatch(deletePhoto(await id));
    return pass();
  });
  const id = phone.capture(shipmentId, LARGE);
  await id;
  await phone.settle();

  expect(phone.entries()).toEqual([]);
  expect(bytesSent()).toBeLessThan(1.3 * SIZE);
  expect(phone.store.getState().sync.attempts).toEqual({});
});

test('a photo that is moved between two pieces never reaches the shipment that it left', async () => {
  const other = await phone.dispatch(createShipment({ reference: 'R2' }));
  const place = { shipmentId: other, stepId: phone.step('Loading').id };
  link = weakly(async pass => {
    if (requests.length === 4) await phone.dispatch(movePhoto(await id, place));
    return pass();
  });
  const id = phone.capture(shipmentId, LARGE);
  await id;
  await phone.settle();

  const { items } = await admin.call('listHistory', { id: shipmentId });
  expect(items.map(({ action }) => action)).not.toContain('photo_added');
  shipmentId = other;
  await expectDelivered();
  expect(bytesSent()).toBeLessThan(2.1 * SIZE);
});

test.each([
  ['slow server', 3000, 10_000, 40],
  ['link of 100 kbit/s', 300, 6, 400],
])(
  'pieces find their size on a %s',
  async (_, waitMs, bytesPerMs, mostSeconds) => {
    stopTime();
    const courier = {
      uplink: openUplink(phone.store),
      files: { forUpload: (_picture, { start, end }) => end - start },
      call: (_name, { image: bytes }) =>
        new Promise(answer =>
          setTimeout(answer, waitMs + bytes / bytesPerMs, { received: 0 }),
        ),
      requireWanted() {},
      onHeadway() {},
      onProgress() {},
    };
    const call = vi.spyOn(courier, 'call');
    const finish = vi.fn();
    void sendPieces({}, { sizeBytes: 4 * SIZE }, courier, finish);
    await vi.advanceTimersByTimeAsync(mostSeconds * 1000);

    expect(finish).toHaveBeenCalled();
    const [, { image: bytes }] = call.mock.calls.at(-2);
    expect(bytes / bytesPerMs).toBeLessThan(3000);
  },
);

test('a photo under way leaves the link to a request that a person waits for', async () => {
  let answer;
  link = (pass, request) => {
    if (!request.signal) return pass();
    void phone.dispatch(
      aheadOfQueue(() => new Promise(done => (answer = done))),
    );
    return crawl(request);
  };
  await phone.capture(shipmentId, LARGE);
  await expect.poll(() => requests[0]?.signal.aborted).toBe(true);
  await phone.dispatch(callBackend('getMe', {}));
  expect(requests).toHaveLength(1);

  answer();
  await expectDelivered();
});

async function switchToStandIn() {
  phone.stop();
  phone = await createPhone();
  shipmentId = await phone.dispatch(createShipment({ reference: 'R1' }));
  await phone.settle();
  return createOffice(phone.standIn);
}

test('a claim on the link that is never given back holds the photos up for ten seconds', async () => {
  const office = await switchToStandIn();
  stopTime();
  const call = phone.spyOnCalls();
  void phone.dispatch(aheadOfQueue(() => new Promise(() => {})));
  await phone.capture(shipmentId, 'door');
  for (let turn = 0; turn < 100; turn++) await new Promise(setImmediate);
  expect(call).not.toHaveBeenCalled();

  vi.advanceTimersByTime(10_000);
  await phone.settle();
  expect(await office.photos()).toHaveLength(1);
});

test.each([
  ['the link failed goes', 'unreachable', 1],
  ['the server failed keeps waiting', 'server_error', 0],
])('at the first success, a photo that %s', async (_, code, arrived) => {
  const office = await switchToStandIn();
  stopTime();
  const call = phone.spyOnCalls().mockImplementation(() => refuse(code));
  await phone.capture(shipmentId, LARGE);
  for (let attempt = 0; attempt < 4; attempt++) await phone.reconnect();
  call.mockRestore();
  vi.advanceTimersByTime(60_000);
  await phone.settle();
  expect(await office.photos()).toEqual([]);

  await phone.dispatch(callBackend('getMe', {}));
  await phone.settle();
  expect(await office.photos()).toHaveLength(arrived);
});
