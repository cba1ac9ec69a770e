import { Mutex } from 'async-mutex';
import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

import type { PhotoFiles } from '@app/device';

import { askToPersist } from './eviction/persistence';
import { blobOf, pictureOf, release } from './pictures';
import { RemoteWorker } from './RemoteWorker';
import type { ThumbMaker } from './thumbs.worker';

interface Bytes {
  bytes: ArrayBuffer;
  type: string;
}

interface PhotoSchema extends DBSchema {
  photos: { key: string; value: Bytes | Blob };
  thumbs: { key: string; value: Bytes | Blob };
}

type StoreName = 'photos' | 'thumbs';

/** A connection for each use, since Safari drops the ones that a sleeping tab holds. */
async function withDatabase<Result>(
  work: (database: IDBPDatabase<PhotoSchema>) => Promise<Result>,
): Promise<Result> {
  const database = await openDB<PhotoSchema>('stowshot-photos', 1, {
    upgrade(fresh) {
      fresh.createObjectStore('photos');
      fresh.createObjectStore('thumbs');
    },
  });
  try {
    return await work(database);
  } finally {
    database.close();
  }
}

async function put(
  storeName: StoreName,
  name: string,
  image: Bytes | Blob,
): Promise<void> {
  await withDatabase(database => {
    // Strict: done only once the bytes are on disk. A full disk aborts the transaction.
    const { store, done } = database.transaction(storeName, 'readwrite', {
      durability: 'strict',
    });
    return Promise.all([store.put(image, name), done]);
  });
}

/** A Blob is the quicker to store, and the shutter waits for it. A private Safari window takes only bytes. */
async function write(
  store: StoreName,
  name: string,
  image: Blob,
): Promise<void> {
  try {
    await put(store, name, image);
  } catch {
    const bytes = await image.arrayBuffer();
    await put(store, name, { bytes, type: image.type });
  }
}

async function read(store: StoreName, name: string): Promise<Blob | undefined> {
  const stored = await withDatabase(database => database.get(store, name));
  if (!stored || stored instanceof Blob) return stored;
  return new Blob([stored.bytes], { type: stored.type });
}

const thumbMaker = new RemoteWorker<ThumbMaker>(
  () =>
    new Worker(new URL('./thumbs.worker.ts', import.meta.url), {
      type: 'module',
    }),
);
/** A 12-megapixel photo takes 48 MB to decode, so they take turns. */
const shrinking = new Mutex();

function makeThumb(name: string): Promise<Blob | undefined> {
  return withDatabase(async database => {
    // Another tile of the same photo may have had its turn first.
    const made = await read('thumbs', name);
    if (made) return made;
    const photo = await read('photos', name);
    if (!photo) return undefined;
    try {
      const thumb = await thumbMaker.call(remote => remote.shrink(photo));
      await write('thumbs', name, thumb);
      // The photo may have been uploaded and removed meanwhile.
      if (!(await database.count('photos', name)))
        await database.delete('thumbs', name);
      return thumb;
    } catch {
      // The disk is full, or the format is one that this browser cannot decode.
      return photo;
    }
  });
}

export const photoFiles: PhotoFiles = {
  async keep(picture, name) {
    await write('photos', name, blobOf(picture));
    release(picture);
    // Keeps the browser from evicting the queue. Not awaited, because Firefox asks the person.
    void askToPersist();
  },

  list: () => withDatabase(database => database.getAllKeys('photos')),

  async open(name) {
    const blob = await read('photos', name);
    return blob ? pictureOf(blob) : null;
  },

  async openThumb(name, unwanted) {
    const blob =
      (await read('thumbs', name)) ??
      (await shrinking.runExclusive(() => {
        unwanted.throwIfAborted();
        return makeThumb(name);
      }));
    return blob ? pictureOf(blob) : null;
  },

  remove: name =>
    withDatabase(async database => {
      await database.delete('photos', name);
      await database.delete('thumbs', name);
    }),

  release,

  read: async picture => new Uint8Array(await blobOf(picture).arrayBuffer()),

  async sha256(picture) {
    const bytes = await blobOf(picture).arrayBuffer();
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
    return Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  },

  sizeOf: picture => Promise.resolve().then(() => blobOf(picture).size),

  forUpload: (picture, range) =>
    Promise.resolve(picture)
      .then(blobOf)
      .then(blob => (range ? blob.slice(range.start, range.end) : blob)),
};
