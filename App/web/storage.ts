import {
  type AsyncStorage,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@app/device';

/**
 * async-storage hands out the same connection for the same name, even a closed one. A String object is a name that it
 * has not seen, and that IndexedDB reads as the same text.
 */
const connect = (): AsyncStorage =>
  createAsyncStorage(new String('stowshot') as string);

/** async-storage, which connects again after Safari has closed the database of a sleeping tab. */
export function createBrowserStorage(): KeyValueStorage {
  let current = connect();

  async function run<Result>(
    work: (storage: AsyncStorage) => Promise<Result>,
  ): Promise<Result> {
    const used = current;
    try {
      return await work(used);
    } catch {
      // A connection that can still read is sound, as on a full device.
      await used.getItem('').catch(() => {
        if (current === used) current = connect();
      });
      return work(current);
    }
  }

  return {
    getAllKeys: () => run(storage => storage.getAllKeys()),
    getMany: keys => run(storage => storage.getMany(keys)),
    setMany: entries => run(storage => storage.setMany(entries)),
    removeMany: keys => run(storage => storage.removeMany(keys)),
  };
}
