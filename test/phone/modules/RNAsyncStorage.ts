// async-storage's table. Android uses the system's SQLite, here that of Android 8 to 11. iOS has a newer one.
import { setImmediate } from 'node:timers/promises';

import { disk } from '../system/disk';
import { isAndroid } from '../system/platform';

const MOST_VARIABLES = isAndroid ? 999 : 32_766;
/** Android reads rows through a window of this size. */
const LARGEST_ROW = isAndroid ? 2 * 1024 * 1024 : Infinity;

export const storedRows = new Map();

export const reset = () => storedRows.clear();

const sqliteError = message =>
  Object.assign(new Error(message), {
    code: 'AsyncStorageError',
    userInfo: { type: 'SqliteException' },
  });

/** Each call puts all of its keys into one `IN (…)`. */
async function bind(keys) {
  await setImmediate();
  if (keys.length > MOST_VARIABLES) throw sqliteError('too many SQL variables');
}

function read(entries) {
  if (entries.some(({ value }) => Buffer.byteLength(value ?? '') > LARGEST_ROW))
    throw sqliteError('Row too big to fit into CursorWindow');
  return entries;
}

export default {
  getKeys: async () => [...storedRows.keys()],
  async getValues(_database, keys) {
    await bind(keys);
    return read(keys.map(key => ({ key, value: storedRows.get(key) ?? null })));
  },
  /** It reads back what it wrote in the same transaction, and so has the limits of reading. */
  async setValues(_database, entries) {
    await bind(entries);
    if (disk.isFull) throw sqliteError('database or disk is full');
    for (const { key, value } of read(entries)) storedRows.set(key, value);
    return entries;
  },
  async removeValues(_database, keys) {
    await bind(keys);
    // Even a deletion is written to the log first.
    if (disk.isFull) throw sqliteError('database or disk is full');
    for (const key of keys) storedRows.delete(key);
  },
};
