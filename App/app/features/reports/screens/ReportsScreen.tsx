import { type ReactElement, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { i18n } from '@stowshot/data';

import { EmptyState } from '@app/components/EmptyState';
import { SplitView } from '@app/components/SplitView';
import { useServerList } from '@app/data';
import { useWidthClass } from '@app/hooks/useWidthClass';

import { ReportPreview } from '../components/ReportPreview';
import { ReportsPane } from '../components/ReportsPane';

/** A larger report is downloaded only when someone opens it. */
const MOST_BYTES_UNASKED = 20_000_000;

/** A desk shows the latest report beside the list, until one is chosen. */
export function ReportsScreen(): ReactElement {
  const reports = useServerList('listReports', {});
  const onDesk = useWidthClass() === 'desk';
  const focused = useIsFocused();

  // It stays on one report while in view: a colleague's new one must not change what is being read.
  const [readId, setReadId] = useState<string>();
  const shown =
    reports.items.find(({ id }) => focused && id === readId) ??
    reports.items.find(({ sizeBytes }) => sizeBytes <= MOST_BYTES_UNASKED);
  if (shown?.id !== readId) setReadId(shown?.id);

  return (
    <SplitView
      main="list"
      list={
        <ReportsPane
          reports={reports}
          openReportId={onDesk ? shown?.id : undefined}
        />
      }
    >
      {shown && focused && <ReportPreview reportId={shown.id} />}
      {!shown && !reports.loading && (
        <EmptyState
          icon="eye-outline"
          tone="muted"
          title={i18n.t('Reports open here')}
          message={i18n.t('Read each one before you download or share it.')}
        />
      )}
    </SplitView>
  );
}
