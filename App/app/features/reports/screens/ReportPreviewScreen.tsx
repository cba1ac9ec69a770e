import type { ReactElement } from 'react';

import { SplitView } from '@app/components/SplitView';
import { useServerList } from '@app/data';
import type { ScreenProps } from '@app/navigation/routes';

import { ReportPreview } from '../components/ReportPreview';
import { ReportsPane } from '../components/ReportsPane';

export function ReportPreviewScreen({
  route,
}: ScreenProps<'ReportPreview'>): ReactElement {
  const { reportId } = route.params;
  const reports = useServerList('listReports', {});
  return (
    <SplitView list={<ReportsPane reports={reports} openReportId={reportId} />}>
      <ReportPreview reportId={reportId} />
    </SplitView>
  );
}
