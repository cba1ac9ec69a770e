import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import { DAY } from '../seconds';
import type { FileStore } from './file-store';

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

async function syncToDisk(path: string): Promise<void> {
  const handle = await fs.open(path);
  await handle.sync().finally(() => handle.close());
}

/** A file is durable only once its content, its name, and the name of every new folder above it are. */
async function moveDurably(from: string, to: string): Promise<void> {
  await syncToDisk(from);
  const firstMade = await fs.mkdir(dirname(to), { recursive: true });
  await fs.rename(from, to);
  const existing = dirname(firstMade ?? to);
  for (let named = to; named !== existing; named = dirname(named))
    await syncToDisk(dirname(named));
}

export async function openFolderStore(folder: string): Promise<FileStore> {
  const root = resolve(folder);
  // Inside the store, so that keeping a file is a rename.
  const staging = join(root, 'staging');
  await fs.mkdir(staging, { recursive: true, mode: 0o750 });

  return {
    async stage(source) {
      const path = join(staging, randomUUID());
      const discard = (): Promise<void> => fs.rm(path, { force: true });
      try {
        await fs.writeFile(path, source);
        return {
          path,
          sizeBytes: (await fs.stat(path)).size,
          keep: key => moveDurably(path, join(root, key)),
          discard,
        };
      } catch (error) {
        await discard();
        throw error;
      }
    },

    async open(key) {
      const handle = await fs.open(join(root, key)).catch(nullIfMissing);
      if (!handle) return null;
      const { size } = await handle.stat();
      return { stream: handle.createReadStream(), sizeBytes: size };
    },

    async has(key) {
      return (await fs.stat(join(root, key)).catch(nullIfMissing)) !== null;
    },

    async remove(keys) {
      for (const key of keys) await fs.rm(join(root, key), { force: true });
    },

    async sweep() {
      for (const name of await fs.readdir(staging)) {
        const path = join(staging, name);
        const file = await fs.stat(path).catch(nullIfMissing);
        if (file && Date.now() - file.mtimeMs > DAY * 1000)
          await fs.rm(path, { force: true });
      }
    },
  };
}
