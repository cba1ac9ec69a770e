import { lazy } from 'react';
import axios, { type AxiosError } from 'axios';

import { DOWNLOAD_COOKIE } from '@stowshot/data';

import type { Documents, LocalDocument } from '@app/device';

import { failedDownload } from '../../common/failedDownload';
import { blobOf, pictureOf, release } from '../pictures';
import { chooseFiles, watchDroppedFiles } from '../userFiles';

/** Safari reads the file only once the person has answered its question about the download. */
const DOWNLOAD_LIFE_MS = 5 * 60_000;

function startDownload(href: string, download: string): void {
  Object.assign(document.createElement('a'), { href, download }).click();
}

/** Gives the file an address of its own, since the caller may release theirs at once. */
function downloadBlob(blob: Blob, fileName: string): void {
  const copy = pictureOf(blob);
  setTimeout(() => release(copy), DOWNLOAD_LIFE_MS);
  startDownload(copy.uri, fileName);
}

async function share(file: LocalDocument): Promise<void> {
  const blob = blobOf(file);
  try {
    await navigator.share({
      files: [new File([blob], file.fileName, { type: blob.type })],
    });
  } catch (error) {
    const cancelled =
      error instanceof DOMException && error.name === 'AbortError';
    if (!cancelled) throw error;
  }
}

// Firefox and most desktop Linux browsers have no share sheet for files.
const canShareFiles = navigator.canShare?.({
  files: [new File([], 'report.pdf', { type: 'application/pdf' })],
});

export const documents: Documents = {
  async download({ uri, headers }, fileName, onProgress) {
    const { data } = await axios
      .get<Blob>(uri, {
        headers,
        responseType: 'blob',
        onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
      })
      .catch(({ status }: AxiosError) =>
        Promise.reject(failedDownload(status)),
      );
    return { ...pictureOf(data), fileName };
  },

  release,

  save: file => Promise.resolve(downloadBlob(blobOf(file), file.fileName)),

  // The browser streams it to disk, signed in by its cookie, and shows progress or failure itself.
  saveFromServer({ uri }, fileName) {
    const { pathname } = new URL(uri, location.href);
    document.cookie = `${DOWNLOAD_COOKIE}=1;path=${pathname};max-age=${DOWNLOAD_LIFE_MS / 1000};samesite=strict`;
    return Promise.resolve(startDownload(uri, fileName));
  },

  async saveInPieces(fileName, write) {
    const pieces: BlobPart[] = [];
    await write((bytes, allOf) => {
      // A kept photo's Blob only points to its file on disk.
      pieces.push(allOf ? blobOf(allOf) : bytes.slice());
      return Promise.resolve();
    });
    // Without a type, a browser guesses one and may change the name's ending to suit.
    const type = 'application/octet-stream';
    downloadBlob(new Blob(pieces, { type }), fileName);
    return 'downloading';
  },

  share: canShareFiles ? share : undefined,

  // An .xls or .ods file can be chosen too, so that its owner is told what to do.
  pickList: () =>
    chooseFiles(
      ['.xlsx', '.xlsm', '.xls', '.ods', 'text/*', '.csv', '.tsv', '.txt'],
      false,
    ),

  watchDrops: watchDroppedFiles,

  // pdf.js is larger than the rest of the website, so only those who open a report load it.
  PdfView: lazy(async () => ({ default: (await import('./PdfView')).PdfView })),
};
