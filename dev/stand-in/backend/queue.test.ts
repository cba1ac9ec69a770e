import { afterEach, expect, test, vi } from 'vitest';

import { passThrough } from './queue';

afterEach(() => vi.useRealTimers());

test.each([
  ['fail', 0],
  ['loseReply', 1],
])(
  'set to %s, the caller hears nothing and the call is made %i times',
  async (fault, times) => {
    const deliver = vi.fn(async () => 'reply');
    const call = passThrough(
      { faultFor: () => fault, delayMs: 0 },
      'uploadPhoto',
      deliver,
    );
    await expect(call).rejects.toMatchObject({
      problem: { code: 'unreachable' },
    });
    expect(deliver).toHaveBeenCalledTimes(times);
  },
);

test('a delayed call shows its progress, then arrives', async () => {
  vi.useFakeTimers();
  const [deliver, onProgress] = [vi.fn(async () => 'reply'), vi.fn()];
  const call = passThrough(
    { faultFor: () => 'none', delayMs: 3000 },
    'uploadPhoto',
    deliver,
    onProgress,
  );
  await vi.advanceTimersByTimeAsync(1500);
  expect(onProgress).toHaveBeenLastCalledWith(0.5);
  expect(deliver).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1500);
  expect(await call).toBe('reply');
});
