import * as fs from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';

import type { FileStore } from './file-store';
import { nullIfMissing, openStaging, STAGING_FOLDER } from './staging';

// The root of a Linux disk has `lost+found`, which only root may read.
const UNLISTED = [STAGING_FOLDER, 'lost+found'];

const BYTES_PER_READ = 2 ** 18;
const REFUSALS = ['EACCES', 'EPERM', 'EROFS'];

async function syncToDisk(path: string): Promise<void> {
  const handle = await fs.open(path);
  await handle.sync().finally(() => handle.close());
}

/** A file whose content is on disk is durable only once its name, and that of every new folder above it, are too. */
async function moveDurably(from: string, to: string): Promise<void> {
  const firstMade = await fs.mkdir(dirname(to), { recursive: true });
  await fs.rename(from, to);
  const existing = dirname(firstMade ?? to);
  for (let named = to; named !== existing; named = dirname(named))
    await syncToDisk(dirname(named));
}

async function* keysUnder(root: string, prefix = ''): AsyncGenerator<string> {
  for await (const entry of await fs.opendir(join(root, prefix))) {
    const key = prefix + entry.name;
    if (!entry.isDirectory()) yield key;
    else if (!UNLISTED.includes(key)) yield* keysUnder(root, `${key}/`);
  }
}

/** It looks again until it finds none, since a photo's copy may be written meanwhile. */
async function removeStartingWith(start: string): Promise<void> {
  const folder = dirname(start);
  const names = (await fs.readdir(folder).catch(nullIfMissing)) ?? [];
  const found = names.filter(name => name.startsWith(basename(start)));
  for (const name of found) await fs.rm(join(folder, name), { force: true });
  if (found.length > 0) await removeStartingWith(start);
}

export async function openFolderStore(folder: string): Promise<FileStore> {
  const root = resolve(folder);
  // Inside the store, so that keeping a file is a rename.
  const staging = await openStaging(
    join(root, STAGING_FOLDER),
    (path, key) => moveDurably(path, join(root, key)),
    syncToDisk,
  );

  return {
    ...staging,

    async open(key) {
      const handle = await fs.open(join(root, key)).catch(nullIfMissing);
      if (!handle) return null;
      const { size } = await handle.stat();
      const stream = handle.createReadStream({
        highWaterMark: BYTES_PER_READ,
        // Knowing the end saves the stream a last, empty read.
        end: Math.max(size - 1, 0),
      });
      return { stream, sizeBytes: size };
    },

    async has(key) {
      return (await fs.stat(join(root, key)).catch(nullIfMissing)) !== null;
    },

    async sizeOf(key) {
      return (await fs.stat(join(root, key)).catch(nullIfMissing))?.size ?? 0;
    },

    pathOf: key => join(root, key),

    list: () => keysUnder(root),

    async remove(keys) {
      for (const key of keys) await fs.rm(join(root, key), { force: true });
    },

    async purge(key) {
      const path = join(root, key);
      try {
        if (key.endsWith('.')) await removeStartingWith(path);
        else await fs.rm(path, { force: true });
        return true;
      } catch (error) {
        const { code = '' } = error as NodeJS.ErrnoException;
        if (REFUSALS.includes(code)) return false;
        throw error;
      }
    },
  };
}
