import { mdiCheckCircle, mdiClockOutline, mdiTrayArrowDown } from '@mdi/js';
import type { ReactElement } from 'react';

import {
  countOf,
  formatInZone,
  NUMBER_FIELDS,
  NUMBER_KINDS,
  NUMBER_LABELS,
  type SharedShipment,
} from '@stowshot/data';

import { describeFile } from '@app/features/reports/describe';

import { Glyph } from './Glyph';
import { Value } from './Value';

/** Which shipment this is, how far it has come, and its report. */
export function Summary({
  organisation: { timeZone },
  shipment,
  report,
}: SharedShipment): ReactElement {
  const { reference, submittedAt, photoCount } = shipment;
  const numbers = NUMBER_KINDS.flatMap(kind => {
    const value = shipment[NUMBER_FIELDS[kind]];
    return value ? { kind, value } : [];
  });

  return (
    <div className="summary stack">
      <div>
        <h1>{reference}</h1>
        <p className={`status ${submittedAt ? 'done' : 'waiting'}`}>
          <Glyph path={submittedAt ? mdiCheckCircle : mdiClockOutline} />
          <span className="muted">
            {submittedAt
              ? `Submitted ${formatInZone(submittedAt, timeZone)}`
              : 'Draft, may still change'}
            {' · '}
            <span className="unbroken">{countOf(photoCount, 'photo')}</span>
          </span>
        </p>
      </div>
      {numbers.length > 0 && (
        <dl className="card numbers">
          {numbers.map(({ kind, value }) => (
            <div key={kind}>
              <dt>{NUMBER_LABELS[kind]}</dt>
              <dd>
                <Value kind={kind} value={value} />
              </dd>
            </div>
          ))}
        </dl>
      )}
      {report && (
        <div className="report">
          <a className="action" href={report.pdfUrl} download>
            <Glyph path={mdiTrayArrowDown} />
            Download report
          </a>
          <p className="caption">
            PDF · {describeFile(report)} ·{' '}
            {formatInZone(report.generatedAt, timeZone)}
          </p>
        </div>
      )}
    </div>
  );
}
