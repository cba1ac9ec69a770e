import {
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  moveFile,
  read,
  readFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';

import type { ByteRange } from '@stowshot/data';

import type { PhotoFiles } from '@app/device';

import { discard, filesIn, pathOf, uriOf } from './files';
import Disk from './specs/NativeDisk';

const KEPT = `${DocumentDirectoryPath}/photos`;

/**
 * Android may turn a move out of the cache into a copy, which a crash or a full disk cuts short. So a photo
 * stops here, named after the size that it should have, and reaches the kept ones by a plain rename.
 */
const ARRIVING = `${DocumentDirectoryPath}/arriving`;

/** The bytes reach the disk before the name, so that a loss of power leaves no kept photo without its content. */
async function admit(arriving: string, kept: string): Promise<void> {
  // The documents folder holds the name of the photos folder, which may be new.
  await Promise.all([Disk.flush(arriving), Disk.flush(DocumentDirectoryPath)]);
  await moveFile(arriving, kept);
  await Disk.flush(KEPT);
}

/** Keeps the whole photos that a crash left on their way in. Half of one never counted as saved. */
async function finishArrivals(): Promise<void> {
  for (const { name, path, size } of await filesIn(ARRIVING)) {
    const [fullSize, keptName] = name.split('+');
    if (size === Number(fullSize)) await admit(path, `${KEPT}/${keptName}`);
    else discard(path);
  }
}

/** React Native cannot send a part of a file. A data address needs no copy, for which a full phone has no room. */
async function addressOfPart(
  uri: string,
  { start, end }: ByteRange,
): Promise<string> {
  const base64 = await read(pathOf(uri), end - start, start, 'base64');
  return `data:application/octet-stream;base64,${base64}`;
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
    const kept = `${KEPT}/${name}`;
    try {
      await moveFile(source, arriving);
      await admit(arriving, kept);
    } catch (error) {
      // It is reported as not saved, so it must not come back as a stray.
      await Promise.allSettled([unlink(arriving), unlink(kept)]);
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
    if (!(await exists(path))) return;
    await unlink(path);
    // A deleted photo that a loss of power brought back would be sent as a stray.
    await Disk.flush(KEPT);
  },

  release(picture) {
    const path = pathOf(picture.uri);
    if (!path.startsWith(`${KEPT}/`)) discard(path);
  },

  read: async ({ uri }) => toByteArray(await readFile(pathOf(uri), 'base64')),

  sha256: picture => hash(pathOf(picture.uri), 'sha256'),

  sizeOf: async ({ uri }) => (await stat(pathOf(uri))).size,

  // React Native streams the file from its address. The server judges its type by its content.
  forUpload: async ({ uri }, range) => ({
    uri: range ? await addressOfPart(uri, range) : uri,
    name: 'photo.jpg',
    type: 'image/jpeg',
  }),
};
