import { i18n, type TimeStyle } from '@stowshot/data';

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

  // A phone's dialog lets the person choose another name.
  const lines = [
    handover === 'saved'
      ? i18n.t(
          'Saved {count, plural, one {# photo} other {# photos}} and a list of tags in one ZIP.',
          { count: packed },
        )
      : i18n.t(
          'Download started: {count, plural, one {# photo} other {# photos}} and a list of tags in {fileName}.',
          { count: packed, fileName },
        ),
  ];
  if (uploaded > 0)
    lines.push(
      i18n.t(
        'Left out: {count, plural, one {# photo} other {# photos}} that reached the server meanwhile.',
        { count: uploaded },
      ),
    );
  if (missing.length > 0)
    lines.push(
      i18n.t(
        'This device has no readable file for {count, plural, one {# photo} other {# photos}}:',
        { count: missing.length },
      ),
      ...missing
        .slice(0, MISSING_NAMED)
        .map(
          ({ shipment, step, upload }) =>
            `${shipment} · ${step} · ${formatTime(upload.madeAt, 'exactMoment')}`,
        ),
    );
  if (missing.length > MISSING_NAMED)
    lines.push(i18n.t('The list of tags names the rest.'));
  return {
    tone: missing.length > 0 ? 'wrong' : 'done',
    message: lines.join('\n'),
  };
}
