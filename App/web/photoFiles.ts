import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

import type { PhotoFiles, Picture } from '@app/device';

import { blobOf, pictureOf } from './pictures';

interface PhotoSchema extends DBSchema {
  photos: { key: string; value: Blob };
}

/** A connection for each use, since Safari drops the ones that a sleeping tab holds. */
async function withDatabase<Result>(
  work: (database: IDBPDatabase<PhotoSchema>) => Promise<Result>,
): Promise<Result> {
  const database = await openDB<PhotoSchema>('stowshot-photos', 1, {
    upgrade: fresh => fresh.createObjectStore('photos'),
  });
  try {
    return await work(database);
  } finally {
    database.close();
  }
}

let persistence: Promise<boolean> | undefined;

function release(picture: Picture): void {
  URL.revokeObjectURL(picture.uri);
}

export const photoFiles: PhotoFiles = {
  async keep(picture, name) {
    const blob = await blobOf(picture);
    await withDatabase(database => {
      // Strict: done only once the bytes are on disk. A full disk aborts the transaction.
      const { store, done } = database.transaction('photos', 'readwrite', {
        durability: 'strict',
      });
      return Promise.all([store.put(blob, name), done]);
    });
    release(picture);
    // Keeps the browser from evicting the queue. Not awaited, because Firefox asks the person.
    persistence ??= navigator.storage.persist();
  },

  list: () => withDatabase(database => database.getAllKeys('photos')),

  async open(name) {
    const blob = await withDatabase(database => database.get('photos', name));
    return blob ? pictureOf(blob) : null;
  },

  remove: name => withDatabase(database => database.delete('photos', name)),

  release,

  async sha256(picture) {
    const bytes = await (await blobOf(picture)).arrayBuffer();
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
    return Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  },

  forUpload: blobOf,
};
