import {
  exists,
  readDir,
  type ReadDirResItemT,
  unlink,
} from '@dr.pogodin/react-native-fs';

// The file system takes a path literally, while images, uploads and share sheets decode an address.

export function uriOf(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function pathOf(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** Deletes a temporary file or folder. One that resists is left to the system, which clears them itself. */
export function discard(path: string): void {
  unlink(path).catch(() => undefined);
}

export async function filesIn(folder: string): Promise<ReadDirResItemT[]> {
  return (await exists(folder)) ? readDir(folder) : [];
}
