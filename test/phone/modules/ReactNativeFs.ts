import { createHash } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { existsSync, readdirSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';

import { CACHES, DOCUMENTS, requireSpace, TEMPORARY } from '../system/disk';
import { send } from '../system/network';
import { isAndroid } from '../system/platform';

const events = new EventEmitter();

export const reset = () => events.removeAllListeners();

const subscriberTo = event => listener => {
  events.on(event, listener);
  return { remove: () => events.off(event, listener) };
};

function describe(path) {
  const file = statSync(path);
  return {
    path,
    size: file.size,
    type: file.isDirectory() ? 'folder' : 'file',
  };
}

/** Android writes over a file that is in the way. iOS refuses. */
function requireVacant(path) {
  if (!isAndroid && existsSync(path))
    throw new Error('An item with the same name already exists.');
}

/** It resolves whatever the status. */
async function downloadFile({ jobId, fromUrl, headers, toFile, ...wanted }) {
  const reply = await send({ url: fromUrl, headers });
  const { status: statusCode, body } = reply;
  if (statusCode >= 300) return { jobId, statusCode, bytesWritten: 0 };

  requireSpace();
  const half = body.subarray(0, body.length / 2);
  if (isAndroid) await fs.writeFile(toFile, half);
  if (wanted.hasProgressCallback)
    events.emit('progress', {
      jobId,
      bytesWritten: half.length,
      contentLength: body.length,
    });

  if (reply.breaksOff) {
    const canResume = reply.headers.etag ?? reply.headers['last-modified'];
    if (isAndroid || !canResume) throw new Error('The connection was lost');
    // Given data to resume from, Downloader.mm neither resolves nor rejects.
    if (wanted.hasResumableCallback) events.emit('resumable', { jobId });
    return new Promise(() => {});
  }
  await fs.writeFile(toFile, body);
  return { jobId, statusCode, bytesWritten: body.length };
}

export default {
  getConstants: () => ({
    CachesDirectoryPath: CACHES,
    DocumentDirectoryPath: DOCUMENTS,
    TemporaryDirectoryPath: TEMPORARY,
    FileTypeDirectory: 'folder',
    FileTypeRegular: 'file',
  }),
  exists: async path => existsSync(path),
  stat: async path => describe(path),
  readDir: async folder =>
    readdirSync(folder).map(name => ({
      name,
      ...describe(join(folder, name)),
    })),
  read: async (path, length, position) =>
    (await fs.readFile(path)).toString('base64', position, position + length),
  readFile: path => fs.readFile(path, 'base64'),
  async appendFile(path, base64) {
    requireSpace();
    await fs.appendFile(path, base64, 'base64');
  },
  hash: async (path, algorithm) =>
    createHash(algorithm)
      .update(await fs.readFile(path))
      .digest('hex'),
  async mkdir(path) {
    if (!existsSync(path)) requireSpace();
    await fs.mkdir(path, { recursive: true });
  },
  async copyFile(from, to) {
    requireVacant(to);
    requireSpace();
    await fs.copyFile(from, to);
  },
  async moveFile(from, to) {
    requireVacant(to);
    await fs.rename(from, to);
  },
  /** It takes whole folders, and rejects if there is nothing there. */
  unlink: path => fs.rm(path, { recursive: true }),
  downloadFile,
  onDownloadProgress: subscriberTo('progress'),
  onDownloadResumable: subscriberTo('resumable'),
};
