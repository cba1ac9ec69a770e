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

async function load(
  storage: KeyValueStorage,
  { name, tables }: SliceLayout,
): Promise<Fields> {
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(`${name}/`),
  );
  const state: Fields = Object.fromEntries(tables.map(table => [table, {}]));
  for (const [key, json] of Object.entries(await storage.getMany(keys))) {
    const [, field = '', id] = key.split('/');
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

async function saveDifference(
  storage: KeyValueStorage,
  layout: SliceLayout,
  before: Fields,
  after: Fields,
): Promise<void> {
  const changed: Record<string, string> = {};
  const removed: string[] = [];

  function compare(
    prefix: string,
    tables: readonly string[],
    old: Fields,
    fresh: Fields,
  ): void {
    for (const key of Object.keys(old)) {
      if (!(key in fresh)) removed.push(`${prefix}/${key}`);
    }
    for (const key of Object.keys(fresh)) {
      if (fresh[key] === old[key]) continue;
      if (tables.includes(key))
        compare(
          `${prefix}/${key}`,
          [],
          old[key] as Fields,
          fresh[key] as Fields,
        );
      else changed[`${prefix}/${key}`] = JSON.stringify(fresh[key]);
    }
  }

  compare(layout.name, layout.tables, before, after);
  // Adding comes first, so that a crash in between leaves too much rather than too little.
  if (Object.keys(changed).length > 0) await storage.setMany(changed);
  if (removed.length > 0) await storage.removeMany(removed);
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
  let lastWrite = Promise.resolve();

  function setItem(_key: string, staged: Fields): Promise<void> {
    // redux-persist goes on changing the object that it hands over.
    const state = { ...staged };
    const write = async (): Promise<void> => {
      await saveDifference(storage, layout, stored, state);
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
