import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { DAY } from '../seconds';
import type { FileStore } from './file-store';

/** Its name inside MEDIA_DIR. */
export const STAGING_FOLDER = 'staging';

/** Each read or write is a trip to another thread, so a photo should take few. */
export const BYTES_AT_ONCE = 2 ** 20;

// The folder may be the system's temporary one, which other programs use too.
const PREFIX = 'stowshot-staged-';

export function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

/** Holds files in a local folder until `moveToStore` takes them away. */
export async function openStaging(
  folder: string,
  moveToStore: (path: string, key: string) => Promise<void>,
): Promise<Pick<FileStore, 'stage' | 'sweep' | 'check'>> {
  await fs.mkdir(folder, { recursive: true, mode: 0o750 });

  const stage: FileStore['stage'] = async source => {
    const path = join(folder, PREFIX + randomUUID());
    let isKept = false;
    async function discard(): Promise<void> {
      if (!isKept) await fs.rm(path, { force: true });
    }
    try {
      // Opened first, so that a source that fails at once cannot be discarded before its file exists.
      const handle = await fs.open(path, 'w', 0o640);
      const file = handle.createWriteStream({ highWaterMark: BYTES_AT_ONCE });
      await pipeline(source instanceof Uint8Array ? [source] : source, file);
      return {
        path,
        sizeBytes: file.bytesWritten,
        async keep(key) {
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

    async sweep() {
      for (const name of await fs.readdir(folder)) {
        if (!name.startsWith(PREFIX)) continue;
        const path = join(folder, name);
        const file = await fs.stat(path).catch(nullIfMissing);
        if (file && Date.now() - file.mtimeMs > DAY * 1000)
          await fs.rm(path, { force: true });
      }
    },

    async check() {
      await (await stage(Buffer.from('probe'))).discard();
    },
  };
}
