import { lazy } from 'react';
import axios from 'axios';

import type { Documents, LocalDocument } from '@app/device';

import { blobOf, pictureOf, release } from '../pictures';
import { chooseFiles, watchDroppedFiles } from '../userFiles';

/** Safari reads the file only once the person has answered its question about the download. */
const DOWNLOAD_LIFE_MS = 5 * 60_000;
/** Chromium drops all but ten downloads in a second, and in Safari one cancels another that has not begun. */
const BETWEEN_DOWNLOADS_MS = 400;

function startDownload(href: string, download: string): void {
  Object.assign(document.createElement('a'), { href, download }).click();
}

async function save(file: LocalDocument): Promise<void> {
  // An address of its own, since the caller may release the file at once.
  const copy = pictureOf(blobOf(file));
  setTimeout(() => release(copy), DOWNLOAD_LIFE_MS);
  startDownload(copy.uri, file.fileName);
  await new Promise(resolve => setTimeout(resolve, BETWEEN_DOWNLOADS_MS));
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
    const { data } = await axios.get<Blob>(uri, {
      headers,
      responseType: 'blob',
      onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    return { ...pictureOf(data), fileName };
  },

  release,

  save,

  // The browser streams it to disk, signed in by its cookie, and shows progress or failure itself.
  saveFromServer: ({ uri }, fileName) =>
    Promise.resolve(startDownload(uri, fileName)),

  share: canShareFiles ? share : undefined,

  pickCsv: () => chooseFiles(['text/*', '.csv', '.tsv', '.txt'], false),

  watchDrops: watchDroppedFiles,

  // pdf.js is larger than the rest of the website, so only those who open a report load it.
  PdfView: lazy(async () => ({ default: (await import('./PdfView')).PdfView })),
};
