import { once } from 'node:events';

import { beforeEach, expect, test, vi } from 'vitest';

import { createLogger } from '../logger';
import { createSpareTime } from './spare-time';

const pass = (seconds: number) => vi.advanceTimersByTimeAsync(seconds * 1000);
const lasting = (seconds: number) =>
  new Promise(resolve => setTimeout(resolve, seconds * 1000));

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

test('work stops the moment something urgent begins, and goes on once all of it is over', async () => {
  const spareTime = createSpareTime(createLogger('silent'));
  const turns: AbortSignal[] = [];
  const stillOn = () => turns.map(signal => !signal.aborted);
  spareTime.fillWith(async signal => {
    turns.push(signal);
    await once(signal, 'abort');
  });
  await pass(60);
  expect(stillOn()).toEqual([true]);

  void spareTime.giveWayTo(lasting(30));
  expect(stillOn()).toEqual([false]);
  const refused = spareTime.giveWayTo(Promise.reject(new Error('Refused')));
  await expect(refused).rejects.toThrow('Refused');
  await pass(32);
  expect(stillOn()).toEqual([false]);
  await pass(2);
  expect(stillOn()).toEqual([false, true]);

  await spareTime.stop();
  await pass(60);
  expect(stillOn()).toEqual([false, false]);
});

test('work that fails gets another turn', async () => {
  const work = vi.fn().mockRejectedValue(new Error('No database'));
  createSpareTime(createLogger('silent')).fillWith(work);
  await pass(7);
  expect(work.mock.calls.map(([signal]) => signal.aborted)).toEqual([
    true,
    true,
  ]);
});
