import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { v7 as newId } from 'uuid';

import {
  countOf,
  isRetryable,
  type Problem,
  type ReportRun,
  type ReportTemplate,
  type Shipment,
} from '@stowshot/data';

import { ErrorState, OutageState } from '@app/components/EmptyState';
import { notify, notifyOfError } from '@app/components/Notice';
import { useBackend, useOutage } from '@app/data';
import { problemOf } from '@app/utils/problemOf';

import { Underway } from './Underway';

interface GeneratingProps {
  template: ReportTemplate;
  shipment: Shipment;
  onReady: (report: ReportRun) => void;
}

/** Generates a report on appearing. Whoever stops watching is told the outcome by a notice. */
export function Generating({
  template,
  shipment,
  onReady,
}: GeneratingProps): ReactElement {
  const backend = useBackend();
  const outage = useOutage();
  // One id for every attempt, so that trying again after a lost reply makes no second report.
  const [id] = useState(() => newId());
  const [problem, setProblem] = useState<Problem>();
  const finish = useEffectEvent(onReady);

  useEffect(() => {
    if (problem) return;
    let watched = true;
    backend
      .call('generateReport', {
        id,
        templateId: template.id,
        shipmentId: shipment.id,
      })
      .then(
        report =>
          watched
            ? finish(report)
            : notify(`The report on ${report.shipmentReference} is ready`),
        (error: unknown) =>
          watched ? setProblem(problemOf(error)) : notifyOfError(error),
      );
    return () => {
      watched = false;
    };
  }, [backend, id, template.id, shipment.id, problem]);

  if (outage && !problem)
    return (
      <OutageState
        outage={outage}
        message="The report will open if the server finishes it."
      />
    );
  if (!problem)
    return (
      <Underway
        label="Generating the report"
        detail={`${shipment.reference} · ${countOf(shipment.photoCount, 'photo')}`}
      />
    );
  const again = (): void => setProblem(undefined);
  if (outage)
    return (
      <OutageState
        outage={{ ...outage, retry: { label: 'Try again', onPress: again } }}
        message="Reports are made on the server."
      />
    );
  return (
    <ErrorState
      message={problem.detail}
      onRetry={isRetryable(problem) ? again : undefined}
    />
  );
}
