import { expect, test } from 'vitest';

import { openSliceStorage } from './sliceStorage';

const LAYOUT = { name: 'records', tables: ['photos'] };

/** A table as on Android 8 to 11, which fails once `writesLeft` have been made. */
function createTable() {
  const rows = new Map();
  const bind = keys => {
    if (keys.length > 999) throw new Error('too many SQL variables');
    return keys;
  };
  function write(keys, change) {
    if (table.writesLeft-- <= 0) throw new Error('disk is full');
    bind(keys).forEach(change);
  }
  const table = {
    writesLeft: Infinity,
    getAllKeys: async () => [...rows.keys()],
    getMany: async keys =>
      Object.fromEntries(bind(keys).map(key => [key, rows.get(key)])),
    setMany: async entries =>
      write(Object.keys(entries), key => rows.set(key, entries[key])),
    removeMany: async keys => write(keys, key => rows.delete(key)),
  };
  return table;
}

const photos = (prefix, count) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [prefix + index, { index }]),
  );

const afterRestart = async table =>
  (await openSliceStorage(table, LAYOUT)).getItem('records');

/** Stores `before`, and then as much of `after` as fits into so many writes. */
async function storeInPart(before, after, writes) {
  const table = createTable();
  const slice = await openSliceStorage(table, LAYOUT);
  await slice.setItem('records', before);
  table.writesLeft = writes;
  await expect(slice.setItem('records', after)).rejects.toThrow('disk is full');
  table.writesLeft = Infinity;
  return { table, slice };
}

const OLD = { cursor: 'old', photos: photos('a', 1500) };
const NEW = { cursor: 'new', photos: photos('b', 1500) };
const EMPTY = { cursor: null, photos: {} };

test('thousands of records are stored, read back, replaced and removed', async () => {
  const table = createTable();
  const slice = await openSliceStorage(table, LAYOUT);
  for (const state of [OLD, NEW, EMPTY]) {
    await slice.setItem('records', state);
    expect(await afterRestart(table)).toEqual(state);
  }
});

test.each([1, 2, 3, 4])(
  'a crash after %i writes leaves the old cursor, and all of the old records or all of the new',
  async writes => {
    const { table } = await storeInPart(OLD, NEW, writes);

    const { cursor, photos } = await afterRestart(table);
    const isWhole = state =>
      Object.keys(state.photos).every(id => id in photos);
    expect(cursor).toBe('old');
    expect(isWhole(OLD) || isWhole(NEW)).toBe(true);
  },
);

test('a crash while the records are being emptied leaves no cursor', async () => {
  const { table } = await storeInPart(OLD, EMPTY, 2);
  expect((await afterRestart(table)).cursor).toBeNull();
});

test.each([1, 2, 3, 4])(
  'a change that fails after %i writes and is taken back leaves no trace',
  async writes => {
    const { table, slice } = await storeInPart(OLD, NEW, writes);

    await slice.setItem('records', OLD);
    expect(await afterRestart(table)).toEqual(OLD);
  },
);

test('a small change that removes nothing is stored in one transaction', async () => {
  const table = createTable();
  const slice = await openSliceStorage(table, LAYOUT);
  const state = { cursor: 'new', organisation: null, photos: photos('a', 3) };
  table.writesLeft = 1;

  await slice.setItem('records', state);
  expect(await afterRestart(table)).toEqual(state);
});
