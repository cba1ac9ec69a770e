import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ReportRun } from '@stowshot/data';

import { EmptyState, FetchState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { MoreRow, Row } from '@app/components/Row';
import {
  type ServerList,
  useFormatTime,
  useHasRole,
  useOnline,
  usePersonName,
  useTemplates,
} from '@app/data';

interface EarlierReportsProps {
  reports: ServerList<ReportRun>;
  /** Then the rows need not repeat its reference. */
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
  const navigation = useNavigation();
  const formatTime = useFormatTime();
  const nameOf = usePersonName();
  if (reports.items.length === 0) return <NoReports reports={reports} />;

  return (
    <Group
      label="Earlier reports"
      footer={
        reports.problem?.detail ??
        'A report shows its shipment as it was at that time.'
      }
    >
      {reports.items.map(
        ({
          id,
          shipmentReference,
          templateName,
          generatedAt,
          generatedBy,
          lostPhoto,
        }) => {
          const lines = [
            !ofOneShipment && templateName,
            `${formatTime(generatedAt)} · ${nameOf(generatedBy)}`,
            lostPhoto && 'Has a photo since deleted or moved',
          ];
          return (
            <Row
              key={id}
              icon="file-document-outline"
              label={ofOneShipment ? templateName : shipmentReference}
              detail={lines.filter(Boolean).join('\n')}
              selected={id === openReportId}
              onPress={() =>
                navigation.navigate('ReportPreview', { reportId: id })
              }
            />
          );
        },
      )}
      {reports.hasMore && <MoreRow label="Show older reports" list={reports} />}
    </Group>
  );
}
