import { setImmediate } from 'node:timers/promises';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { openWaitingRoom } from './waiting-room';

beforeEach(
  () =>
    void vi.useFakeTimers({
      toFake: ['setTimeout', 'clearTimeout', 'performance'],
    }),
);
afterEach(() => void vi.useRealTimers());

/** The feed is a count of changes, and so is a cursor. */
function openRoom() {
  const feed = { count: 0 };
  const read = vi.fn(async ({ cursor }) => ({
    hasNews: feed.count > cursor,
    content: feed.count,
  }));
  const findMembers = vi.fn(async ids => new Map(ids.map(id => [id, { id }])));
  const onEmpty = vi.fn();
  const room = openWaitingRoom({ read, findMembers, onEmpty });
  const hold = (cursor, signal = new AbortController().signal) =>
    room
      .hold({
        question: { cursor },
        sessionId: 'a',
        me: {},
        waitMs: 55_000,
        signal,
      })
      .then(({ page }) => page.content);
  function change() {
    feed.count++;
    room.wake();
  }
  return { feed, read, findMembers, onEmpty, hold, change };
}

async function pass(milliseconds: number) {
  for (let turn = 0; turn < 3; turn++) await setImmediate();
  vi.advanceTimersByTime(milliseconds);
}

test('a change that is announced during a read is not slept through', async () => {
  const { read, hold, change } = openRoom();
  read.mockImplementationOnce(async () => {
    change();
    return { hasNews: false, content: 0 };
  });
  const reply = hold(0);
  await pass(1);
  expect(await reply).toBe(1);
});

test('a burst of 100 changes reaches 500 devices in two reads', async () => {
  const { feed, read, findMembers, hold, change } = openRoom();
  feed.count = 1;
  await hold(0);
  const devices = Array.from({ length: 500 }, () => hold(1).then(hold));
  await pass(0);
  vi.clearAllMocks();

  for (let changes = 0; changes < 100; changes++) {
    change();
    await pass(10);
  }
  for (let step = 0; step < 200; step++) await pass(100);
  expect(new Set(await Promise.all(devices))).toEqual(new Set([101]));
  expect([read, findMembers].map(({ mock }) => mock.calls.length)).toEqual([
    2, 2,
  ]);
});

test("a change whose announcement was lost is found by a later device's request", async () => {
  const { feed, hold } = openRoom();
  const first = hold(0);
  await pass(31_000);
  feed.count++;
  expect(await Promise.all([first, hold(0)])).toEqual([1, 1]);
});

test('a device that hangs up is forgotten', async () => {
  const { hold, onEmpty } = openRoom();
  const line = new AbortController();
  const reply = hold(0, line.signal);
  await pass(1);
  line.abort(new Error('Hung up'));
  await expect(reply).rejects.toThrow('Hung up');
  expect(onEmpty).toHaveBeenCalled();
});
