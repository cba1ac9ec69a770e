import { type ReactElement, useState } from 'react';

import type { ReportRun } from '@stowshot/data';

import { EmptyState, FetchState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { MoreRow } from '@app/components/Row';
import {
  type ServerList,
  useHasRole,
  useOnline,
  useTemplates,
} from '@app/data';

import { ReportRow } from './ReportRow';
import { UpdateSheet } from './UpdateSheet';

interface EarlierReportsProps {
  reports: ServerList<ReportRun>;
  ofOneShipment?: boolean;
  openReportId?: string;
}

function NoReports({
  reports,
}: Pick<EarlierReportsProps, 'reports'>): ReactElement | null {
  const online = useOnline();
  const mayGenerate = useHasRole('operator');
  const hasTemplates = useTemplates().length > 0;

  // An outage and having no template are both explained further up the screen.
  if (!online) return null;
  return (
    <FetchState {...reports} loadingLabel="Loading reports">
      {(hasTemplates || !mayGenerate) && (
        <EmptyState
          icon="file-document-outline"
          title="No reports yet"
          message={
            mayGenerate
              ? 'Generate one from a template. It stays here for everyone in your organisation.'
              : 'Ask an operator or an admin to generate one.'
          }
        />
      )}
    </FetchState>
  );
}

export function EarlierReports({
  reports,
  ofOneShipment,
  openReportId,
}: EarlierReportsProps): ReactElement {
  const mayUpdate = useHasRole('operator');
  const [updating, setUpdating] = useState<ReportRun>();
  if (reports.items.length === 0) return <NoReports reports={reports} />;

  /** Of a shipment's reports from one template, only the newest offers it. */
  const offersUpdate = (report: ReportRun): boolean =>
    mayUpdate &&
    report.outdated &&
    report ===
      reports.items.find(
        ({ shipmentId, templateId }) =>
          shipmentId === report.shipmentId && templateId === report.templateId,
      );

  return (
    <>
      <Group
        label="Earlier reports"
        footer={
          reports.problem?.detail ??
          'A report shows its shipment as it was at that time.'
        }
      >
        {reports.items.map(report => (
          <ReportRow
            key={report.id}
            report={report}
            ofOneShipment={ofOneShipment}
            selected={report.id === openReportId}
            onUpdate={
              offersUpdate(report) ? () => setUpdating(report) : undefined
            }
          />
        ))}
        {reports.hasMore && (
          <MoreRow label="Show older reports" list={reports} />
        )}
      </Group>
      <UpdateSheet report={updating} onClose={() => setUpdating(undefined)} />
    </>
  );
}
