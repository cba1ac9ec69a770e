import { chunk } from 'es-toolkit';
import type { Storage } from 'redux-persist';

import type { KeyValueStorage } from '@app/device';

type Fields = Record<string, unknown>;

export interface SliceLayout {
  name: string;
  /** Fields that hold records by id. Each record gets its own key: Android cannot read back a value of 2 MB. */
  tables: readonly string[];
}

export interface SliceStorage extends Storage {
  /** Settles as the latest write did. redux-persist itself swallows a failure. */
  lastWrite(): Promise<void>;
  /** Reads the slice with what other windows have written since. Rejects if this one's latest write failed. */
  reread(): Promise<Fields>;
}

/** async-storage binds every key of a call to one statement, and the SQLite of Android 8 to 11 takes no more than this. */
const MOST_KEYS = 999;

/** A key is `slice/field`, or `slice/table/id` for a record. */
function parseKey(key: string): { field: string; id: string | undefined } {
  const [, field = '', id] = key.split('/');
  return { field, id };
}

function valueAt(state: Fields, key: string): unknown {
  const { field, id } = parseKey(key);
  return id === undefined ? state[field] : (state[field] as Fields)[id];
}

async function load(
  storage: KeyValueStorage,
  { name, tables }: SliceLayout,
): Promise<Fields> {
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(`${name}/`),
  );
  const state: Fields = Object.fromEntries(tables.map(table => [table, {}]));
  const batches = await Promise.all(
    chunk(keys, MOST_KEYS).map(batch => storage.getMany(batch)),
  );
  for (const [key, json] of batches.flatMap(batch => Object.entries(batch))) {
    const { field, id } = parseKey(key);
    try {
      const value: unknown = JSON.parse(json ?? '');
      if (id === undefined) state[field] = value;
      else (state[field] as Fields)[id] = value;
    } catch {
      // One unreadable record must not lock the person out of the others. It stays where it is.
      console.warn(`Could not read ${key}`);
    }
  }
  return state;
}

function changedKeys(
  { name, tables }: SliceLayout,
  before: Fields,
  after: Fields,
): string[] {
  const changed = Object.keys(after).filter(key => before[key] !== after[key]);
  const gone = Object.keys(before).filter(key => !(key in after));
  return [...changed, ...gone].flatMap(key =>
    tables.includes(key)
      ? changedKeys(
          { name: `${name}/${key}`, tables: [] },
          before[key] as Fields,
          after[key] as Fields,
        )
      : `${name}/${key}`,
  );
}

/**
 * Stores these keys of `state`, in an order that a crash may cut short anywhere. Adding comes before removing, which
 * leaves too much rather than too little. A field may vouch for the records, as the change feed's cursor does, so it is
 * emptied before they change, and takes a new value only after they have.
 */
async function save(
  storage: KeyValueStorage,
  state: Fields,
  keys: Iterable<string>,
  onStored: (key: string) => void,
): Promise<void> {
  const emptied: string[] = [];
  const records: string[] = [];
  const removed: string[] = [];
  const fields: string[] = [];
  for (const key of keys) {
    const value = valueAt(state, key);
    if (value === undefined) removed.push(key);
    else if (parseKey(key).id !== undefined) records.push(key);
    else (value === null ? emptied : fields).push(key);
  }

  async function set(...groups: string[][]): Promise<void> {
    for (const batch of chunk(groups.flat(), MOST_KEYS)) {
      await storage.setMany(
        Object.fromEntries(
          batch.map(key => [key, JSON.stringify(valueAt(state, key))]),
        ),
      );
      batch.forEach(onStored);
    }
  }

  // Most changes are small and remove nothing, and so take one transaction.
  if (removed.length === 0) return set(emptied, records, fields);
  await set(emptied, records);
  for (const batch of chunk(removed, MOST_KEYS)) {
    await storage.removeMany(batch);
    batch.forEach(onStored);
  }
  await set(fields);
}

/**
 * A redux-persist storage that writes only the records that changed. It reads before it is handed out,
 * so a slow or failed read can never let blank state overwrite what is stored.
 */
export async function openSliceStorage(
  storage: KeyValueStorage,
  layout: SliceLayout,
): Promise<SliceStorage> {
  let stored = await load(storage, layout);
  /** What a write stored before it failed. The next write stores these keys again, which undoes a change that was taken back. */
  const halfWritten = new Set<string>();
  let lastWrite = Promise.resolve();

  function setItem(_key: string, staged: Fields): Promise<void> {
    // redux-persist goes on changing the object that it hands over.
    const state = { ...staged };
    const write = async (): Promise<void> => {
      const keys = new Set([
        ...halfWritten,
        ...changedKeys(layout, stored, state),
      ]);
      await save(storage, state, keys, key => halfWritten.add(key));
      halfWritten.clear();
      stored = state;
    };
    lastWrite = lastWrite.then(write, write);
    return lastWrite;
  }

  return {
    getItem: () => Promise.resolve(stored),
    setItem,
    removeItem: () =>
      Promise.reject(new Error(`The ${layout.name} slice is never purged`)),
    lastWrite: () => lastWrite,
    reread: () => lastWrite.then(() => load(storage, layout)),
  };
}
