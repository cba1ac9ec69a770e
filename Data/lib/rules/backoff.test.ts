import { expect, test } from 'vitest';

import { retryDelayMs } from './backoff';

test('an upload is tried again after 5 s, 30 s, 2 min, then every 10 min', () => {
  const seconds = [1, 2, 3, 4, 500].map(
    failures => retryDelayMs(failures) / 1000,
  );
  expect(seconds).toEqual([5, 30, 120, 600, 600]);
});
