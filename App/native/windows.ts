import { Mutex } from 'async-mutex';

import type { Windows } from '@app/device';

const locks = new Map<string, Mutex>();

/** A phone runs one copy of the app, so its locks live in memory. */
export const windows: Windows = {
  withLock(name, work) {
    const lock = locks.get(name) ?? new Mutex();
    locks.set(name, lock);
    return lock.runExclusive(work);
  },
};
