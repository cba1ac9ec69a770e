import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { ProblemError } from '@stowshot/data';

import { pullChanges } from '@app/data/sync/pullChanges';
import { retryRequested, sendProgressed } from '@app/data/sync/slice';
import { watchReach } from '@app/data/sync/watchReach';

import { createShipment } from './acts';
import { createPhone } from './phone';

let phone, setConnected, stopWatching;
const reach = () => phone.store.getState().sync.reach;
const log = () =>
  phone.store
    .getState()
    .syncLog.lines.map(({ event, times }) => `${event.what} ${times}`);
const setServer = fault => (phone.standIn.queue.faultFor = () => fault);

beforeEach(async () => {
  phone = await createPhone();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  stopWatching = watchReach(phone.store, {
    watch: onChange => ((setConnected = onChange), () => {}),
  });
});
afterEach(() => {
  stopWatching();
  phone.stop();
  vi.useRealTimers();
});

async function loseServer() {
  setServer('fail');
  await phone.dispatch(pullChanges());
  await phone.settle();
  expect(reach()).toBe('serverDown');
  setServer('none');
}

test('Retry asks a server that was down at once, and so does the app by itself after five seconds', async () => {
  await loseServer();
  phone.dispatch(retryRequested());
  await phone.settle();
  expect(reach()).toBe('online');

  await loseServer();
  vi.advanceTimersByTime(5000);
  await phone.settle();
  expect(reach()).toBe('online');
});

test('a question that fails because the signal went does not blame the server', async () => {
  setServer('fail');
  phone.dispatch(retryRequested());
  setConnected(false);
  await phone.settle();
  expect(reach()).toBe('offline');
  expect(log()).toEqual(['offline 1']);
});

test('a question that is stuck behind an upload blames the server only once that has stopped moving', async () => {
  setServer('fail');
  phone.dispatch(sendProgressed({ id: 'photo', progress: 0.5 }));
  await phone.dispatch(pullChanges());
  await phone.settle();
  expect(reach()).toBe('online');

  vi.advanceTimersByTime(40_000);
  await phone.settle();
  expect(reach()).toBe('serverDown');
});

test('a server that cannot store files, but serves the rest, is not down', async () => {
  const call = phone
    .spyOnCalls()
    .mockRejectedValueOnce(new ProblemError('unavailable'));
  phone.dispatch(retryRequested());
  await phone.settle();
  expect(call.mock.calls.map(([name]) => name)).toEqual([
    'checkHealth',
    'getMe',
  ]);
  expect(reach()).toBe('online');
});

test('the log counts repeats, stays short, and is not left for the next person', async () => {
  const shipmentId = await phone.dispatch(createShipment({ reference: 'R1' }));
  for (const picture of ['a', 'b', 'c'])
    await phone.capture(shipmentId, picture);
  await phone.settle();
  await loseServer();
  expect(log()).toEqual(['serverDown 1', 'pullFailed 1', 'sent 4']);

  for (let turn = 0; turn < 50; turn++) {
    setConnected(turn % 2 === 0);
    await phone.settle();
  }
  expect(log()).toHaveLength(40);

  await phone.signIn('admin');
  expect(log()).toEqual([]);
});
