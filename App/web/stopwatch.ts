import { v4 as randomId } from 'uuid';

import type { Stopwatch } from '@app/device';

export const stopwatch: Stopwatch = {
  read: () => performance.now(),
  run: randomId(),
  // The standard wants `performance.now()` to go on during sleep, but browsers do that only on Windows.
  countsSleep: false,
};
