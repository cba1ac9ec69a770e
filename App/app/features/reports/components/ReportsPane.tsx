import type { ReactElement } from 'react';

import { Screen } from '@app/components/Screen';
import { useHasUploads, useServerList } from '@app/data';
import { OfflineBanner } from '@app/features/sync/components/OfflineBanner';
import { UploadsButton } from '@app/features/uploads/components/UploadsButton';

import { EarlierReports } from './EarlierReports';
import { GenerateGroup } from './GenerateGroup';

/** The Reports tab, which on a desk stays beside the open report. */
export function ReportsPane({
  openReportId,
}: {
  openReportId?: string;
}): ReactElement {
  const reports = useServerList('listReports', {});
  const uploads = useHasUploads() && <UploadsButton />;
  return (
    <Screen
      title="Reports"
      back={false}
      actions={uploads}
      onRefresh={reports.refresh}
    >
      <OfflineBanner message="Reports need a connection." />
      <GenerateGroup />
      <EarlierReports reports={reports} openReportId={openReportId} />
    </Screen>
  );
}
