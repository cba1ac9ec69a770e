import { Image } from 'react-native';
import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type { PhotoCache } from '@app/device';

import { discardIdleDownloads } from './documents/documents';
import { filesIn } from './files';
import Disk from './specs/NativeDisk';

/** iOS holds its cache's index open, and would cache nothing more if that were deleted. */
const OPEN_DATABASE = /\.db(-shm|-wal)?$/;

/** Where Android's image library, its HTTP client and iOS keep what they have fetched. */
const FETCHED = /\/(image_cache|http-cache|fsCachedData)\//;

const ignore = (): void => undefined;

/** Folders stay, since the system's caches go on writing into theirs. Some of the system's own are closed to the app. */
async function deleteFilesUnder(folder: string, only?: RegExp): Promise<void> {
  const files = await filesIn(folder);
  await Promise.allSettled(
    files
      .filter(({ name }) => !OPEN_DATABASE.test(name))
      .map(async file => {
        if (file.isDirectory()) await deleteFilesUnder(file.path, only);
        else if (!only || only.test(file.path)) await unlink(file.path);
      }),
  );
}

export const photoCache: PhotoCache = {
  // Image.prefetch takes no headers. Measuring an image downloads it into the same cache.
  add: ({ uri, headers = {} }) =>
    Image.getSizeWithHeaders(uri, headers, ignore, ignore),

  // React Native has no call that empties its image cache.
  async clear() {
    await Disk.emptyUrlCache();
    await deleteFilesUnder(CachesDirectoryPath);
    await deleteFilesUnder(TemporaryDirectoryPath);
  },

  async keepOnly() {
    await Disk.emptyUrlCache();
    await deleteFilesUnder(CachesDirectoryPath, FETCHED);
    await discardIdleDownloads();
  },
};
