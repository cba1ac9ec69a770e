import { type ReactElement, useState } from 'react';

import { i18n, type ReportRun, type Shipment } from '@stowshot/data';

import { EmptyState, FetchState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { MoreRow } from '@app/components/Row';
import {
  type ServerList,
  useHasRole,
  useIsCustomersViewer,
  useOnline,
  useTemplates,
} from '@app/data';

import { NoCustomerReports } from './NoCustomerReports';
import { ReportRow } from './ReportRow';
import { UpdateSheet } from './UpdateSheet';

interface EarlierReportsProps {
  reports: ServerList<ReportRun>;
  ofOneShipment?: boolean;
  /** The shipment whose reports are listed, once it is on this device. */
  shipment?: Shipment;
  openReportId?: string;
}

function NoReports({
  reports,
  shipment,
}: Pick<EarlierReportsProps, 'reports' | 'shipment'>): ReactElement | null {
  const online = useOnline();
  const mayGenerate = useHasRole('operator');
  const isCustomer = useIsCustomersViewer();
  const hasTemplates = useTemplates().length > 0;

  // An outage and having no template are both explained further up the screen.
  if (!online) return null;
  return (
    <FetchState {...reports} loadingLabel={i18n.t('Loading reports')}>
      {isCustomer && <NoCustomerReports shipment={shipment} />}
      {!isCustomer && (hasTemplates || !mayGenerate) && (
        <EmptyState
          icon="file-document-outline"
          title={i18n.t('No reports yet')}
          message={
            mayGenerate
              ? i18n.t(
                  'Generate one from a template. It stays here for everyone in your organisation.',
                )
              : i18n.t('Ask an operator or an admin to generate one.')
          }
        />
      )}
    </FetchState>
  );
}

export function EarlierReports({
  reports,
  ofOneShipment,
  shipment,
  openReportId,
}: EarlierReportsProps): ReactElement {
  const mayUpdate = useHasRole('operator');
  const isCustomer = useIsCustomersViewer();
  const [updating, setUpdating] = useState<ReportRun>();
  if (reports.items.length === 0)
    return <NoReports reports={reports} shipment={shipment} />;

  /** Of a shipment's reports from one template, only the newest offers Update. */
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
        label={
          isCustomer ? i18n.t('Current reports') : i18n.t('Earlier reports')
        }
        footer={
          reports.problem?.detail ??
          (isCustomer && !ofOneShipment
            ? i18n.t(
                'For another shipment’s report, open that shipment and choose Report.',
              )
            : i18n.t('A report shows its shipment as it was at that time.'))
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
          <MoreRow label={i18n.t('Show older reports')} list={reports} />
        )}
      </Group>
      <UpdateSheet report={updating} onClose={() => setUpdating(undefined)} />
    </>
  );
}
