// react-native-fs on a real folder. The space in its name catches paths that are confused with addresses.
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';

const home = mkdtempSync(`${tmpdir()}/stowshot phone-`);
export const DocumentDirectoryPath = `${home}/Documents`;
export const CachesDirectoryPath = `${home}/Caches`;
export const TemporaryDirectoryPath = `${home}/tmp/`;

export const exists = async path => existsSync(path);
export const mkdir = path => fs.mkdir(path, { recursive: true });
export const copyFile = (from, to) => fs.copyFile(from, to);
export const moveFile = jest.fn(fs.rename);
export const stat = path => fs.stat(path);
/** Like the library's, it takes whole folders, and rejects if there is nothing there. */
export const unlink = path => fs.rm(path, { recursive: true });
export const downloadFile = jest.fn();

export const readDir = async folder =>
  readdirSync(folder).map(name => {
    const path = `${folder}/${name}`;
    const file = statSync(path);
    return {
      name,
      path,
      size: file.size,
      isDirectory: () => file.isDirectory(),
    };
  });

export async function read(path, length, position) {
  const bytes = await fs.readFile(path);
  return bytes.toString('latin1', position, position + length);
}

export async function hash(path, algorithm) {
  return createHash(algorithm)
    .update(await fs.readFile(path))
    .digest('hex');
}

export async function writeTemporaryFile(bytes) {
  const path = `${CachesDirectoryPath}/${randomUUID()}.jpg`;
  await mkdir(CachesDirectoryPath);
  await fs.writeFile(path, bytes);
  return path;
}

export const erasePhone = () => unlink(home);
