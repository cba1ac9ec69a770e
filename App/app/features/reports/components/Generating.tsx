import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { v7 as newId } from 'uuid';

import {
  i18n,
  isRetryable,
  type Problem,
  type ReportRun,
} from '@stowshot/data';

import { ErrorState, OutageState } from '@app/components/EmptyState';
import { notify, notifyOfError } from '@app/components/Notice';
import { useBackend, useOutage } from '@app/data';
import { problemOf } from '@app/utils/problemOf';

import { Underway } from './Underway';

interface GeneratingProps {
  /** A new report, the one to update, or the one that customers get. */
  order:
    | { templateId: string; shipmentId: string }
    | { reportId: string }
    | { customersShipmentId: string };
  detail: string;
  onReady: (report: ReportRun) => void;
}

/** Generates a report on appearing. Whoever stops watching is told the outcome by a notice. */
export function Generating({
  order,
  detail,
  onReady,
}: GeneratingProps): ReactElement {
  const backend = useBackend();
  const outage = useOutage();
  // One id for every attempt, so that trying again after a lost reply makes no second report.
  const [id] = useState(() => newId());
  const [problem, setProblem] = useState<Problem>();
  const request = useEffectEvent(() => {
    if ('reportId' in order)
      return backend.call('updateReport', { id: order.reportId });
    if ('customersShipmentId' in order)
      return backend.call('prepareCustomerReport', {
        id: order.customersShipmentId,
      });
    return backend.call('generateReport', { id, ...order });
  });
  const finish = useEffectEvent(onReady);

  useEffect(() => {
    if (problem) return;
    let watched = true;
    request().then(
      report =>
        watched
          ? finish(report)
          : notify(
              i18n.t('The report on {reference} is ready', {
                reference: report.shipmentReference,
              }),
            ),
      (error: unknown) =>
        watched ? setProblem(problemOf(error)) : notifyOfError(error),
    );
    return () => {
      watched = false;
    };
  }, [problem]);

  if (outage && !problem)
    return (
      <OutageState
        outage={outage}
        message={i18n.t('The report will open if the server finishes it.')}
      />
    );
  if (!problem)
    return <Underway label={i18n.t('Generating the report')} detail={detail} />;
  const again = (): void => setProblem(undefined);
  if (outage)
    return (
      <OutageState
        outage={{
          ...outage,
          retry: { label: i18n.t('Try again'), onPress: again },
        }}
        message={i18n.t('Reports are made on the server.')}
      />
    );
  return (
    <ErrorState
      message={problem.detail}
      onRetry={isRetryable(problem) ? again : undefined}
    />
  );
}
