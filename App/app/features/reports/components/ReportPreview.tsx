import { type ReactElement, Suspense, useState } from 'react';

import { describeFile, i18n } from '@stowshot/data';

import {
  EmptyState,
  ErrorState,
  LoadingState,
  OutageState,
} from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';
import {
  useIsCustomersViewer,
  useOutage,
  useServerData,
  useShipmentClock,
} from '@app/data';
import { useDevice } from '@app/device';
import { useWidthClass } from '@app/hooks/useWidthClass';

import { useReportFile } from '../hooks/useReportFile';
import { OutdatedBanner } from './OutdatedBanner';
import { ReportActions } from './ReportActions';
import { Underway } from './Underway';

export function ReportPreview({
  reportId,
}: {
  reportId: string;
}): ReactElement {
  const [attempt, setAttempt] = useState(1);
  return (
    <Attempt
      key={`${reportId} ${attempt}`}
      reportId={reportId}
      onRetry={() => setAttempt(attempt + 1)}
    />
  );
}

interface AttemptProps {
  reportId: string;
  onRetry: () => void;
}

function Attempt({ reportId, onRetry }: AttemptProps): ReactElement {
  const { PdfView } = useDevice().documents;
  const outage = useOutage();
  const onPhone = useWidthClass() === 'phone';
  const isCustomer = useIsCustomersViewer();
  const { data, problem } = useServerData('getReport', {
    id: reportId,
  });
  const isGone = problem?.code === 'not_found' || problem?.code === 'invalid';
  const report = isGone ? undefined : data;
  const formatTime = useShipmentClock(report?.shipmentId).format;
  const { document, progress = 0, failed } = useReportFile(report);
  const [unreadable, setUnreadable] = useState(false);

  function content(): ReactElement {
    if (unreadable)
      return (
        <ErrorState
          message={i18n.t(
            'The preview could not be drawn. You can still download the report.',
          )}
          onRetry={onRetry}
        />
      );
    if (document)
      return (
        <PdfView document={document} onError={() => setUnreadable(true)} />
      );
    if (outage)
      return (
        <OutageState
          outage={outage}
          message={i18n.t(
            'The report will open once the server can be reached.',
          )}
        />
      );
    if (isGone)
      return (
        <EmptyState
          icon="file-document-outline"
          title={i18n.t('Report not found')}
          message={
            isCustomer
              ? i18n.t(
                  'Its shipment has changed since, or is no longer shared with you. Look for the current report in the shipment.',
                )
              : i18n.t(
                  'It has been deleted with its shipment, or replaced after a late photo.',
                )
          }
        />
      );
    if (problem || failed)
      return (
        <ErrorState
          message={
            problem?.detail ?? i18n.t('The report could not be downloaded.')
          }
          onRetry={onRetry}
        />
      );
    return (
      <Underway label={i18n.t('Opening the report')} fraction={progress} />
    );
  }

  const actions = report && document && (
    <ReportActions report={report} document={document} large={onPhone} />
  );
  return (
    <Screen
      title={
        report?.shipmentReference ??
        i18n.t({ id: 'Report [noun]', message: 'Report' })
      }
      subtitle={
        report && `${formatTime(report.generatedAt)} · ${describeFile(report)}`
      }
      width="full"
      scroll={false}
      {...(onPhone ? { footer: actions } : { actions })}
    >
      {report?.outdated && <OutdatedBanner report={report} />}
      <Suspense fallback={<LoadingState />}>{content()}</Suspense>
    </Screen>
  );
}
