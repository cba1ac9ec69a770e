import type { ReactElement } from 'react';

import { i18n, type ReportRun } from '@stowshot/data';

import { Screen } from '@app/components/Screen';
import { type ServerList, useHasUploads } from '@app/data';
import { OutageBanner } from '@app/features/uploads/components/OutageBanner';
import { UploadsButton } from '@app/features/uploads/components/UploadsButton';

import { EarlierReports } from './EarlierReports';
import { GenerateGroup } from './GenerateGroup';

interface ReportsPaneProps {
  reports: ServerList<ReportRun>;
  openReportId?: string;
}

/** The Reports tab, which on a desk stays beside the open report. */
export function ReportsPane({
  reports,
  openReportId,
}: ReportsPaneProps): ReactElement {
  const uploads = useHasUploads() && <UploadsButton />;
  return (
    <Screen
      title={i18n.t('Reports')}
      width="wide"
      back={false}
      actions={uploads}
      onRefresh={reports.refresh}
    >
      <OutageBanner message={i18n.t('Reports have to wait.')} />
      <GenerateGroup />
      <EarlierReports reports={reports} openReportId={openReportId} />
    </Screen>
  );
}
