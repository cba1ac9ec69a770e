import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs/promises';
import { join } from 'node:path';

import { DAY } from '../utils/seconds';
import type { FileStore } from './file-store';

/** Its name inside MEDIA_DIR. */
export const STAGING_FOLDER = 'staging';

// Each write is a trip to another thread, and the network gives at most 64 kB at a time.
const CHUNKS_PER_WRITE = 8;

// The folder may be the system's temporary one, which other programs use too.
const PREFIX = 'stowshot-staged-';

export function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

/** Returns the file's size. */
async function writeChunks(
  path: string,
  chunks: AsyncIterable<Uint8Array> | Uint8Array[],
): Promise<number> {
  const file = await fs.open(path, 'w', 0o640);
  const held: Uint8Array[] = [];
  let size = 0;
  let written = 0;
  async function flush(): Promise<void> {
    const batch = held.splice(0);
    const { bytesWritten } = await file.writev(batch);
    // `writev` reports no error if it stops part of the way, as on a full disk. Writing the rest brings the error out.
    if (written + bytesWritten < size)
      await file.writeFile(Buffer.concat(batch).subarray(bytesWritten));
    written = size;
  }

  try {
    for await (const chunk of chunks) {
      size += chunk.length;
      if (held.push(chunk) === CHUNKS_PER_WRITE) await flush();
    }
    await flush();
    return size;
  } finally {
    await file.close();
  }
}

/** Holds files in a local folder until `prepare` has readied them and `moveToStore` takes them away. */
export async function openStaging(
  folder: string,
  moveToStore: (path: string, key: string) => Promise<void>,
  prepare?: (path: string) => Promise<void>,
): Promise<Pick<FileStore, 'stage' | 'sweep' | 'check'>> {
  await fs.mkdir(folder, { recursive: true, mode: 0o750 });

  const stage: FileStore['stage'] = async source => {
    const path = join(folder, PREFIX + randomUUID());
    let isKept = false;
    async function discard(): Promise<void> {
      if (!isKept) await fs.rm(path, { force: true });
    }
    try {
      const chunks = source instanceof Uint8Array ? [source] : source;
      return {
        path,
        sizeBytes: await writeChunks(path, chunks),
        async keep(key, allowed) {
          await Promise.all([prepare?.(path), allowed]);
          await moveToStore(path, key);
          isKept = true;
        },
        discard,
      };
    } catch (error) {
      await discard();
      throw error;
    }
  };

  return {
    stage,

    async sweep(seconds = DAY) {
      for (const name of await fs.readdir(folder)) {
        if (!name.startsWith(PREFIX)) continue;
        const path = join(folder, name);
        const file = await fs.stat(path).catch(nullIfMissing);
        if (file && Date.now() - file.mtimeMs > seconds * 1000)
          await fs.rm(path, { force: true });
      }
    },

    async check() {
      await (await stage(Buffer.from('probe'))).discard();
    },
  };
}
