import { v4 as randomId } from 'uuid';

import type { Stopwatch } from '@app/device';

import NativeStopwatch from './specs/NativeStopwatch';

// Not `performance.now()`, which stands still while an Android phone sleeps.
export const stopwatch: Stopwatch = {
  read: () => NativeStopwatch.sinceBoot(),
  run: NativeStopwatch.bootId() || randomId(),
  countsSleep: true,
};
