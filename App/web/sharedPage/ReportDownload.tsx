import { type MouseEvent, type ReactElement, useState } from 'react';
import { mdiTrayArrowDown } from '@mdi/js';

import { describeFile, i18n, type SharedShipment } from '@stowshot/data';

import { Glyph } from './Glyph';
import { reloadIfEnded } from './reloadIfEnded';

const NOTES = {
  unmade: () => i18n.t('PDF · prepared when you download it'),
  preparing: () => i18n.t('This can take a minute.'),
  made: () => i18n.t('PDF · ready'),
  failed: () => i18n.t('The report could not be prepared. Try again.'),
  ended: () => i18n.t('This link no longer offers the report.'),
};

/** A report that is not ready is made by asking for it. The page waits for that, since a browser would show nothing meanwhile. */
export function ReportDownload({
  report,
}: {
  report: NonNullable<SharedShipment['report']>;
}): ReactElement {
  const [state, setState] = useState<keyof typeof NOTES>('unmade');

  async function prepareFirst(event: MouseEvent): Promise<void> {
    if (report.ready || state === 'made') return reloadIfEnded();
    event.preventDefault();
    if (state === 'preparing') return;
    setState('preparing');
    const reply = await fetch(report.pdfUrl, { method: 'HEAD' }).catch(
      () => null,
    );
    if (!reply?.ok) return setState(reply?.status === 404 ? 'ended' : 'failed');
    setState('made');
    Object.assign(document.createElement('a'), {
      href: report.pdfUrl,
      download: '',
    }).click();
  }

  const hasFailed = state === 'failed' || state === 'ended';
  return (
    <div className="report">
      <a
        className="action"
        href={report.pdfUrl}
        download
        onClick={event => void prepareFirst(event)}
      >
        <Glyph path={mdiTrayArrowDown} />
        {state === 'preparing'
          ? i18n.t('Preparing the report…')
          : i18n.t('Download report')}
      </a>
      <p className={hasFailed ? 'caption wrong' : 'caption'} role="status">
        {report.ready
          ? ['PDF', describeFile(report)].join(' · ')
          : NOTES[state]()}
      </p>
    </div>
  );
}
