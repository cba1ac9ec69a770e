import {
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type { PhotoFiles } from '@app/device';

import { discard, pathOf, uriOf } from './files';

const KEPT = `${DocumentDirectoryPath}/photos`;
const ARRIVING = `${DocumentDirectoryPath}/arriving`;

export const photoFiles: PhotoFiles = {
  async keep(picture, name) {
    await Promise.all([mkdir(ARRIVING), mkdir(KEPT)]);
    // Android may turn a move out of the cache into a copy, which a crash or a full disk cuts short.
    // The second move is a plain rename, so a kept file is always whole.
    try {
      await moveFile(pathOf(picture.uri), `${ARRIVING}/${name}`);
    } catch (error) {
      discard(`${ARRIVING}/${name}`);
      throw error;
    }
    await moveFile(`${ARRIVING}/${name}`, `${KEPT}/${name}`);
  },

  async list() {
    return (await exists(KEPT)) ? readdir(KEPT) : [];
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
