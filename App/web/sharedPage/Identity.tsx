import type { ReactElement } from 'react';

import {
  describeWorkTime,
  FIELD_LABELS,
  i18n,
  type SharedShipment,
  zoneName,
  zoneOf,
} from '@stowshot/data';

import { ReportDownload } from './ReportDownload';
import { Value } from './Value';

/** Which shipment this is, how far it has come, and its report. */
export function Identity({
  organisation,
  customer,
  site,
  shipment,
  numbers,
  report,
}: SharedShipment): ReactElement {
  const { reference, submittedAt, submissionDoneAt } = shipment;
  const timeZone = zoneOf({ site, organisation });
  const filing = [
    { label: FIELD_LABELS.customerId(), entry: customer },
    { label: FIELD_LABELS.siteId(), entry: site },
  ];

  return (
    <div className="identity">
      <div>
        <h1>{reference}</h1>
        <p className="status muted">
          {submittedAt
            ? i18n.t('Submitted {when}', {
                when: describeWorkTime(submittedAt, submissionDoneAt, timeZone),
              })
            : i18n.t('Draft, may still change')}
          {submittedAt && site && ` ${zoneName(timeZone)}`}
        </p>
        {(customer ?? site) && (
          <dl className="filing">
            {filing.map(
              ({ label, entry }) =>
                entry && (
                  <div key={label}>
                    <dt>{label}</dt>
                    <dd>{entry.name}</dd>
                  </div>
                ),
            )}
          </dl>
        )}
      </div>
      {numbers.length > 0 && (
        <dl className="card numbers">
          {numbers.map(({ kind, label, values, more, remark }) => (
            <div key={kind}>
              <dt>{label}</dt>
              <dd>
                {remark?.isMismatch ? (
                  <strong className="wrong">{remark.text}</strong>
                ) : (
                  <>
                    {values.map(shown => (
                      <Value key={shown.text} kind={kind} shown={shown} />
                    ))}
                    {more && (
                      <p className="value caption">
                        {i18n.t(
                          {
                            id: 'and {more} [the value is “4 more”]',
                            message: 'and {more}',
                          },
                          { more },
                        )}
                      </p>
                    )}
                    {remark && <p className="caption waiting">{remark.text}</p>}
                  </>
                )}
              </dd>
            </div>
          ))}
        </dl>
      )}
      {report && <ReportDownload report={report} />}
    </div>
  );
}
