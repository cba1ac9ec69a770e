import { Image } from 'react-native';
import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type { PhotoCache } from '@app/device';

import { filesIn } from './files';

/** iOS holds its cache's index open, and would cache nothing more if that were deleted. */
const OPEN_DATABASE = /\.db(-shm|-wal)?$/;

const ignore = (): void => undefined;

/** Folders stay, since the system's caches go on writing into theirs. Some of the system's own are closed to the app. */
async function deleteFilesUnder(folder: string): Promise<void> {
  const files = await filesIn(folder);
  await Promise.allSettled(
    files
      .filter(({ name }) => !OPEN_DATABASE.test(name))
      .map(file =>
        file.isDirectory() ? deleteFilesUnder(file.path) : unlink(file.path),
      ),
  );
}

export const photoCache: PhotoCache = {
  // Image.prefetch takes no headers. Measuring an image downloads it into the same cache.
  add: ({ uri, headers = {} }) =>
    Image.getSizeWithHeaders(uri, headers, ignore, ignore),

  // React Native has no call that empties its image cache.
  async clear() {
    await deleteFilesUnder(CachesDirectoryPath);
    await deleteFilesUnder(TemporaryDirectoryPath);
  },
};
