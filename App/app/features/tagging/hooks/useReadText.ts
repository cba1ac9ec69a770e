import { useState } from 'react';

import { LIMITS, ProblemError, toPlainLine } from '@stowshot/data';

import { notify } from '@app/components/Notice';
import { type Picture, type RecognisedText, useDevice } from '@app/device';
import { useReadingTask } from '@app/features/reading/hooks/useReadingTask';

import type { Tool } from '../tool';
import { usePhotoFile } from './usePhotoFile';

/** As many whole lines as the server keeps. */
function toOcrText(lines: readonly string[]): string {
  const text = `${lines.join('\n')}\n`;
  return text.substring(0, text.lastIndexOf('\n', LIMITS.ocrTextLength));
}

export interface TextReading extends Tool {
  /** What was read in this photo, to be saved with its tags. */
  ocrText?: string;
  cutShort?: boolean;
}

export function useReadText(
  photoId: string,
  onLines: (lines: string[]) => void,
): TextReading {
  const { recognition } = useDevice();
  const withFile = usePhotoFile(photoId);
  const { run, ...state } = useReadingTask(photoId);
  const [found, setFound] = useState<RecognisedText & { photoId: string }>();

  const read = (picture: Picture): Promise<RecognisedText> =>
    recognition
      .readText(picture)
      .catch(() => Promise.reject(new ProblemError('reading_failed')));

  function show({ lines: rawLines, cutShort }: RecognisedText): void {
    const lines = rawLines.map(toPlainLine).filter(Boolean);
    setFound({ photoId, lines, cutShort });
    if (lines.length > 0) onLines([...new Set(lines)]);
    else if (!cutShort) notify('No text found in photo', 'waiting');
  }

  const text = found?.photoId === photoId ? found : undefined;
  return {
    ...state,
    start: () => run(() => withFile(read), show),
    ocrText: text?.lines.length ? toOcrText(text.lines) : undefined,
    cutShort: text?.cutShort && !state.busy,
  };
}
