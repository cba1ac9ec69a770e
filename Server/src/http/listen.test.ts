import { expect, onTestFinished, test } from 'vitest';

import { listen } from './listen';

// Node keeps these times where fake timers cannot reach, so the settings are all that can be checked quickly.
test('a request is cut off for silence, never for the time that it takes', async () => {
  const { http, drain } = await listen(() => {}, {
    HOST: '127.0.0.1',
    PORT: 0,
  });
  onTestFinished(drain);
  expect([http.timeout, http.requestTimeout]).toEqual([600_000, 0]);
});
