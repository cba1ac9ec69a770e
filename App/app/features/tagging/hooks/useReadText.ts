import { useState } from 'react';

import { LIMITS, ProblemError, toPlainLine } from '@stowshot/data';

import { notify } from '@app/components/Notice';
import { type Picture, useDevice } from '@app/device';
import { useReadingTask } from '@app/features/reading/hooks/useReadingTask';

import type { Tool } from '../tool';
import { usePhotoFile } from './usePhotoFile';

/** As many whole lines as the server keeps. */
function toOcrText(lines: readonly string[]): string {
  const text = `${lines.join('\n')}\n`;
  return text.substring(0, text.lastIndexOf('\n', LIMITS.ocrTextLength));
}

/** `ocrText` is what was read in this photo, to be saved with its tags. */
export function useReadText(
  photoId: string,
  onLines: (lines: string[]) => void,
): Tool & { ocrText?: string } {
  const { recognition } = useDevice();
  const withFile = usePhotoFile(photoId);
  const { run, ...state } = useReadingTask(photoId);
  const [found, setFound] = useState<{ photoId: string; ocrText: string }>();

  const read = (picture: Picture): Promise<string[]> =>
    recognition
      .readText(picture)
      .catch(() => Promise.reject(new ProblemError('reading_failed')));

  function show(rawLines: string[]): void {
    const lines = rawLines.map(toPlainLine).filter(Boolean);
    if (lines.length === 0) return notify('No text found in photo', 'waiting');
    setFound({ photoId, ocrText: toOcrText(lines) });
    onLines([...new Set(lines)]);
  }

  return {
    ...state,
    start: () => run(() => withFile(read), show),
    ocrText: found?.photoId === photoId ? found.ocrText : undefined,
  };
}
