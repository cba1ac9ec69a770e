import { useState } from 'react';

import {
  checkedNumbers,
  i18n,
  isNumberKind,
  LIMITS,
  MOVE_CLOSER,
  ProblemError,
  type Reading,
  toPlainLine,
} from '@stowshot/data';

import { notify } from '@app/components/Notice';
import { type Picture, type RecognisedText, useDevice } from '@app/device';
import { usePhotoFile } from '@app/features/reading/hooks/usePhotoFile';
import { usePhotoReadings } from '@app/features/reading/hooks/usePhotoReadings';
import { useReadingTask } from '@app/features/reading/hooks/useReadingTask';
import type { Subject } from '@app/features/reading/keptReadings';

import type { Tool } from '../tool';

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
  subject: Subject,
  onText: (lines: string[], numbers: Reading | undefined) => void,
): TextReading {
  const { photoId } = subject;
  const { askDevice } = usePhotoReadings();
  const { recognition } = useDevice();
  const withFile = usePhotoFile();
  const { run, ...state } = useReadingTask(photoId);
  const [found, setFound] = useState<RecognisedText & { photoId: string }>();

  const readLines = (picture: Picture): Promise<RecognisedText> =>
    recognition
      .readText(picture)
      .catch(() => Promise.reject(new ProblemError('reading_failed')));

  async function read(): Promise<[RecognisedText, Reading?]> {
    const text = await withFile(photoId, readLines);
    if (!subject.kinds.some(isNumberKind)) return [text];
    return [text, await askDevice(subject).catch(() => undefined)];
  }

  function show([{ lines: rawLines, cutShort }, numbers]: [
    RecognisedText,
    Reading?,
  ]): void {
    const lines = rawLines.map(toPlainLine).filter(Boolean);
    setFound({ photoId, lines, cutShort });
    if (lines.length > 0 || (numbers && checkedNumbers(numbers).length > 0))
      onText([...new Set(lines)], numbers);
    else if (!cutShort) notify(i18n.t('No text found in photo'), 'waiting');
    if (numbers?.unsure?.length) notify(MOVE_CLOSER(), 'waiting');
  }

  const text = found?.photoId === photoId ? found : undefined;
  return {
    ...state,
    start: () => run(read, show),
    ocrText: text?.lines.length ? toOcrText(text.lines) : undefined,
    cutShort: text?.cutShort && !state.busy,
  };
}
