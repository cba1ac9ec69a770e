import { type ReactElement, useState } from 'react';

import { SplitView } from '@app/components/SplitView';
import type { ScreenProps } from '@app/navigation/routes';

import { ReportPreview } from '../components/ReportPreview';
import { ReportsPane } from '../components/ReportsPane';

export function ReportPreviewScreen({
  route,
}: ScreenProps<'ReportPreview'>): ReactElement {
  const { reportId } = route.params;
  const [attempt, setAttempt] = useState(1);
  return (
    <SplitView list={<ReportsPane openReportId={reportId} />}>
      <ReportPreview
        key={`${reportId} ${attempt}`}
        reportId={reportId}
        onRetry={() => setAttempt(attempt + 1)}
      />
    </SplitView>
  );
}
