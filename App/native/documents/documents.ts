import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  downloadFile,
  type DownloadResultT,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { fromByteArray } from 'base64-js';
import Share from 'react-native-share';
import { v4 as uuid } from 'uuid';

import { i18n, ProblemError } from '@stowshot/data';

import type { Documents, Handover, LocalDocument } from '@app/device';
import { isLackOfRoom } from '@app/utils/isLackOfRoom';

import { failedDownload } from '../../common/failedDownload';
import { discard, filesIn, pathOf, uriOf } from '../files';
import { PdfView } from './PdfView';

// On Android, the share sheet can only reach files in the cache.
const DOWNLOADS = `${CachesDirectoryPath}/downloads`;

/** The names of the folders in DOWNLOADS that have not been released. Any other was left by an earlier run. */
const inUse = new Set<string>();

export async function discardIdleDownloads(): Promise<void> {
  for (const { name, path } of await filesIn(DOWNLOADS))
    if (!inUse.has(name)) discard(path);
}

function discardFolder(name: string): void {
  inUse.delete(name);
  discard(`${DOWNLOADS}/${name}`);
}

/** Fills a new temporary file that bears the name its recipient will see, in a folder of its own. */
async function createDocument(
  fileName: string,
  write: (path: string) => Promise<void>,
): Promise<LocalDocument> {
  const name = uuid();
  const folder = `${DOWNLOADS}/${name}`;
  const path = `${folder}/${fileName.replaceAll('/', '-')}`;
  inUse.add(name);
  await mkdir(folder);
  try {
    await write(path);
  } catch (error) {
    discardFolder(name);
    throw error;
  }
  return { uri: uriOf(path), fileName };
}

function release({ uri }: LocalDocument): void {
  const path = pathOf(uri);
  if (path.startsWith(`${DOWNLOADS}/`))
    discardFolder(path.slice(DOWNLOADS.length + 1, path.lastIndexOf('/')));
}

function downloadFailure(error: unknown): ProblemError {
  return isLackOfRoom(error)
    ? new ProblemError('storage_full', {
        detail: i18n.t(
          "This device's storage is full. Free some space and try again.",
        ),
      })
    : failedDownload();
}

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

/** Asks where to keep a temporary file, and then removes it. */
async function handOver(named: LocalDocument): Promise<Handover> {
  try {
    const [saved] = await saveDocuments({
      sourceUris: [named.uri],
      fileName: named.fileName,
      // Android cannot infer a file's type. Given this one, it goes by the name's ending.
      mimeType: 'application/octet-stream',
      copy: true,
    });
    if (saved.error) throw new Error(saved.error);
    return 'saved';
  } catch (error) {
    if (!isCancellation(error)) throw error;
    return 'cancelled';
  } finally {
    release(named);
  }
}

export const documents: Documents = {
  download: ({ uri, headers }, fileName, onProgress) =>
    createDocument(fileName, async toFile => {
      const { statusCode } = await new Promise<DownloadResultT>(
        (resolve, reject) => {
          downloadFile({
            fromUrl: uri,
            headers,
            toFile,
            progressInterval: 100,
            progress: ({ bytesWritten, contentLength }) => {
              if (contentLength > 0) onProgress?.(bytesWritten / contentLength);
            },
            // When iOS could resume a broken download, the library calls only this and never settles its promise.
            resumable: () => reject(new Error('The download broke off')),
          }).promise.then(resolve, reject);
        },
      ).catch((error: unknown) => {
        throw downloadFailure(error);
      });
      if (statusCode !== 200) throw failedDownload(statusCode);
    }),

  release,

  async save({ uri, fileName }) {
    // iOS offers the name that the file has, and a waiting photo has only its id.
    const named = await createDocument(fileName, path =>
      copyFile(pathOf(uri), path),
    );
    await handOver(named);
  },

  async saveFromServer(location, fileName) {
    await handOver(await documents.download(location, fileName));
  },

  async saveInPieces(fileName, write) {
    const written = await createDocument(fileName, path =>
      write(bytes => appendFile(path, fromByteArray(bytes), 'base64')),
    );
    return handOver(written);
  },

  async share({ uri }) {
    await Share.open({ url: uri, failOnCancel: false });
  },

  async pickList() {
    try {
      const files = await pick({
        type: [types.xlsx, types.xls, types.csv, types.plainText].flat(),
      });
      return files.map(({ uri, name, size }) => ({
        name:
          name ??
          i18n.t({
            id: 'The chosen file [in place of its name]',
            message: 'The chosen file',
          }),
        size: size ?? 0,
        arrayBuffer: async () => (await fetch(uri)).arrayBuffer(),
      }));
    } catch (error) {
      if (isCancellation(error)) return [];
      throw error;
    }
  },

  PdfView,
};
