import { countOf, type TimeStyle } from '@stowshot/data';

import type { SavedWork } from '@app/data';

export interface Outcome {
  tone: 'done' | 'wrong';
  message: string;
}

/** tags.csv names them all. */
const MISSING_NAMED = 10;

/** What "Save to device" has done. There is nothing to say if the person cancelled it. */
export function describeSaved(
  { fileName, handover, packed, uploaded, missing }: SavedWork,
  formatTime: (instant: string, style: TimeStyle) => string,
): Outcome | undefined {
  if (handover === 'cancelled') return undefined;
  const content = `${countOf(packed, 'photo')} and a list of tags`;
  // A phone's dialog lets the person choose another name.
  const lines = [
    handover === 'saved'
      ? `Saved ${content} in one ZIP.`
      : `Download started: ${content} in ${fileName}.`,
  ];
  if (uploaded > 0)
    lines.push(
      `Left out: ${countOf(uploaded, 'photo')} that reached the server meanwhile.`,
    );
  if (missing.length > 0)
    lines.push(
      `This device has no readable file for ${countOf(missing.length, 'photo')}:`,
      ...missing
        .slice(0, MISSING_NAMED)
        .map(
          ({ shipment, step, upload }) =>
            `${shipment} · ${step} · ${formatTime(upload.madeAt, 'exactMoment')}`,
        ),
    );
  if (missing.length > MISSING_NAMED)
    lines.push('The list of tags names the rest.');
  return {
    tone: missing.length > 0 ? 'wrong' : 'done',
    message: lines.join('\n'),
  };
}
