import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import type { Figure } from './figures';

/** A photo's time, with all that must be said beside it. */
export function TimeLine({
  figure: { time, addedAfterSubmission },
}: {
  figure: Figure;
}): ReactElement {
  return (
    <p className="caption">
      {time.text}
      {time.note && <span className="waiting"> · {time.note}</span>}
      {addedAfterSubmission && (
        <span className="waiting"> · {i18n.t('Added after submission')}</span>
      )}
    </p>
  );
}
