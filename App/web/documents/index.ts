import { lazy } from 'react';
import axios from 'axios';

import type { Documents, LocalDocument } from '@app/device';

import { chooseFiles, watchDroppedFiles } from '../userFiles';

function save({ uri, fileName }: LocalDocument): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: fileName,
  }).click();
  return Promise.resolve();
}

async function share({ uri, fileName }: LocalDocument): Promise<void> {
  const blob = await (await fetch(uri)).blob();
  try {
    await navigator.share({
      files: [new File([blob], fileName, { type: blob.type })],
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
    return { uri: URL.createObjectURL(data), fileName };
  },

  release: ({ uri }) => URL.revokeObjectURL(uri),

  save,

  // The browser streams it to disk, signed in by its cookie, and shows progress or failure itself.
  saveFromServer: ({ uri }, fileName) => save({ uri, fileName }),

  share: canShareFiles ? share : undefined,

  pickCsv: () => chooseFiles(['text/*', '.csv', '.tsv', '.txt'], false),

  watchDrops: watchDroppedFiles,

  // pdf.js is larger than the rest of the website, so only those who open a report load it.
  PdfView: lazy(async () => ({ default: (await import('./PdfView')).PdfView })),
};
