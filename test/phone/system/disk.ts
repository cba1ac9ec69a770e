// The app's folders, in a real one. The space in its name catches paths that are confused with addresses.
import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';

import { isAndroid } from './platform';

const home = `${tmpdir()}/stowshot phone-${randomUUID()}`;
export const DOCUMENTS = `${home}/Documents`;
export const CACHES = `${home}/Caches`;
/** Android has no such folder apart from its cache. */
export const TEMPORARY = isAndroid ? CACHES : `${home}/tmp/`;

export const disk = { isFull: false };

export function requireSpace() {
  if (!disk.isFull) return;
  throw new Error(
    isAndroid
      ? 'write failed: ENOSPC (No space left on device)'
      : 'The operation couldn’t be completed. No space left on device',
  );
}

export async function writeTemporaryFile(bytes) {
  requireSpace();
  const path = `${CACHES}/${randomUUID()}.jpg`;
  await mkdir(CACHES, { recursive: true });
  await writeFile(path, bytes);
  return path;
}

export function eraseDisk() {
  disk.isFull = false;
  return rm(home, { recursive: true, force: true, maxRetries: 3 });
}
