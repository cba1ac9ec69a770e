import { v4 as randomId } from 'uuid';

import type { Stopwatch } from '@app/device';

export const stopwatch: Stopwatch = {
  read: () => performance.now(),
  run: randomId(),
  // The standard asks for it, but browsers do it only on Windows.
  countsSleep: false,
};
