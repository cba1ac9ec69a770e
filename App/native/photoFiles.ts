import {
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  moveFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type { PhotoFiles } from '@app/device';

import { discard, filesIn, pathOf, uriOf } from './files';

const KEPT = `${DocumentDirectoryPath}/photos`;

/**
 * Android may turn a move out of the cache into a copy, which a crash or a full disk cuts short. So a photo
 * stops here, named after the size that it should have, and reaches the kept ones by a plain rename.
 */
const ARRIVING = `${DocumentDirectoryPath}/arriving`;

/** Keeps the whole photos that a crash left on their way in. Half of one never counted as saved. */
async function finishArrivals(): Promise<void> {
  for (const { name, path, size } of await filesIn(ARRIVING)) {
    const [fullSize, keptName] = name.split('+');
    if (size === Number(fullSize)) await moveFile(path, `${KEPT}/${keptName}`);
    else discard(path);
  }
}

export const photoFiles: PhotoFiles = {
  async keep(picture, name) {
    const source = pathOf(picture.uri);
    const [{ size }] = await Promise.all([
      stat(source),
      mkdir(ARRIVING),
      mkdir(KEPT),
    ]);
    const arriving = `${ARRIVING}/${size}+${name}`;
    try {
      await moveFile(source, arriving);
      await moveFile(arriving, `${KEPT}/${name}`);
    } catch (error) {
      discard(arriving);
      throw error;
    }
  },

  async list() {
    await finishArrivals();
    return (await filesIn(KEPT)).map(({ name }) => name);
  },

  async open(name) {
    const path = `${KEPT}/${name}`;
    return (await exists(path)) ? { uri: uriOf(path) } : null;
  },

  async remove(name) {
    const path = `${KEPT}/${name}`;
    if (await exists(path)) await unlink(path);
  },

  release(picture) {
    const path = pathOf(picture.uri);
    if (!path.startsWith(`${KEPT}/`)) discard(path);
  },

  sha256: picture => hash(pathOf(picture.uri), 'sha256'),

  // React Native streams the file from its address. The server judges its type by its content.
  forUpload: ({ uri }) =>
    Promise.resolve({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
};
